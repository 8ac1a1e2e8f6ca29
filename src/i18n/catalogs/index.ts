import type { Language } from '../../services/preferences';
import type { Catalog } from './Catalog';
import { en } from './en';
import { ja } from './ja';
import { zhHans } from './zh-Hans';
import { zhHant } from './zh-Hant';

export const CATALOGS: Record<Language, Catalog> = { en, 'zh-Hans': zhHans, 'zh-Hant': zhHant, ja };
