import type { Language } from '../services/preferences';

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  ja: '日本語',
};

/** `tag` joins the app's language to the device's region, which decides number and date order. */
export type Locale = { language: Language; tag: string };

function matchLanguage(tag: string): Language | null {
  const [code, ...subtags] = tag.split('-');
  if (code === 'en' || code === 'ja') return code;
  if (code !== 'zh') return null;
  const isTraditional =
    !subtags.includes('Hans') &&
    subtags.some(subtag => ['Hant', 'TW', 'HK', 'MO'].includes(subtag));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** Uses the chosen language, else the device's first supported one, else English. */
export function resolveLocale(
  chosenLanguage: Language | null,
  deviceTags: readonly string[],
): Locale {
  const language =
    chosenLanguage ?? deviceTags.map(matchLanguage).find(match => match !== null) ?? 'en';
  const region = deviceTags[0]?.split('-').find(subtag => /^[A-Z]{2}$/.test(subtag));
  return { language, tag: region ? `${language}-${region}` : language };
}
