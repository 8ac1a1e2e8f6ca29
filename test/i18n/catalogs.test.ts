import { CATALOGS } from '../../src/i18n/catalogs';
import { createI18n } from '../../src/i18n/createI18n';
import { LANGUAGES } from '../../src/services/preferences';

/** Returns each text of `node` under its dotted key, such as `tabs.overview`. */
function flattenTexts(node: object, prefix = ''): Record<string, string> {
  const entries = Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : Object.entries(flattenTexts(value, `${prefix}${name}.`)),
  );
  return Object.fromEntries(entries);
}

/** Returns the sorted placeholders of `text` with their formats, joined for comparison. */
function getPlaceholders(text = ''): string {
  return (text.match(/{{.*?}}/g) ?? []).sort().join(' ');
}

const englishTexts = flattenTexts(CATALOGS.en);

/** A `_one` key may also use the placeholders of its `_other` key. */
function getAllowedPlaceholders(key: string): string[] {
  const otherKey = key.replace(/_one$/, '_other');
  return [getPlaceholders(englishTexts[key]), getPlaceholders(englishTexts[otherKey])];
}

describe.each(LANGUAGES.filter(language => language !== 'en'))('the %s translation', language => {
  const texts = flattenTexts(CATALOGS[language]);

  test('has exactly the English keys', () => {
    expect(Object.keys(texts).sort()).toEqual(Object.keys(englishTexts).sort());
  });

  test('has the English placeholders in every text', () => {
    const mismatches = Object.entries(texts).filter(
      ([key, text]) => !getAllowedPlaceholders(key).includes(getPlaceholders(text)),
    );

    expect(mismatches).toEqual([]);
  });
});

test.each(LANGUAGES)('the %s catalog has no empty text', language => {
  const texts = flattenTexts(CATALOGS[language]);

  expect(Object.keys(texts).filter(key => texts[key]?.trim() === '')).toEqual([]);
});

describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;

  beforeEach(() => {
    Object.assign(Intl, { PluralRules: undefined });
  });

  afterEach(() => {
    Object.assign(Intl, { PluralRules });
  });

  test.each([
    ['en', 'Bitcoin buy due'],
    ['ja', '未記録の積立 · Bitcoin'],
    ['zh-Hans', '定投待记录 · Bitcoin'],
    ['zh-Hant', '本期待記錄 · Bitcoin'],
  ] as const)('%s renders the _one form for a count of 1', (language, expected) => {
    const { t } = createI18n({ language, tag: `${language}-US` });

    expect(t('plans.due', { count: 1, name: 'Bitcoin' })).toBe(expected);
  });

  test.each([
    ['en', '1,200 buys due · Bitcoin'],
    ['ja', '未記録1,200回 · Bitcoin'],
    ['zh-Hans', '待记录 1,200 期 · Bitcoin'],
    ['zh-Hant', '待記錄 1,200 期 · Bitcoin'],
  ] as const)('%s renders the _other form for a count above 1', (language, expected) => {
    const { t } = createI18n({ language, tag: `${language}-US` });

    expect(t('plans.due', { count: 1200, name: 'Bitcoin' })).toBe(expected);
  });
});
