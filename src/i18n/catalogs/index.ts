import type { Language } from '../../services/preferences';
import type { Catalog } from './Catalog';
import { en } from './en';

export const CATALOGS: Record<Language, Catalog> = { en, 'zh-Hans': en, 'zh-Hant': en, ja: en };
