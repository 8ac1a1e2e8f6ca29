import { resolveLocale } from '../../src/i18n/locale';

test.each([
  [['en-US'], 'en', 'en-US'],
  [['de-DE'], 'en', 'en-DE'],
  [['de-DE', 'ja-DE'], 'ja', 'ja-DE'],
  [['zh-CN'], 'zh-Hans', 'zh-Hans-CN'],
  [['zh-TW'], 'zh-Hant', 'zh-Hant-TW'],
  [['zh-Hant-US'], 'zh-Hant', 'zh-Hant-US'],
  [['zh-Hans-HK'], 'zh-Hans', 'zh-Hans-HK'],
  [['ja'], 'ja', 'ja'],
  [[], 'en', 'en'],
])('the device languages %j give %s with the tag %s', (deviceTags, language, tag) => {
  expect(resolveLocale(null, deviceTags)).toEqual({ language, tag });
});

test('a chosen language keeps the region of the device', () => {
  expect(resolveLocale('ja', ['en-GB'])).toEqual({ language: 'ja', tag: 'ja-GB' });
});
