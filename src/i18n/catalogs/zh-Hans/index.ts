// The Simplified Chinese catalog is machine-written from the English one.
import type { Catalog } from '../Catalog';
import { data } from './data';
import { general } from './general';
import { legal } from './legal';
import { portfolio } from './portfolio';
import { records } from './records';

export const zhHans: Catalog = { ...general, ...portfolio, ...records, ...data, ...legal };
