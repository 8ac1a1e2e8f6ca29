import { data } from './data';
import { general } from './general';
import { legal } from './legal';
import { portfolio } from './portfolio';
import { records } from './records';

export const en = { ...general, ...portfolio, ...records, ...data, ...legal };
