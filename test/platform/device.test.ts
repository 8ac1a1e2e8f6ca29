import { nativeLocalize } from './mockNativeModules';
import { device } from '../../src/platform/ios/device';

test('lists the language tags in order of preference', () => {
  nativeLocalize.getLocales.mockReturnValue([
    { languageTag: 'zh-Hant-TW' },
    { languageTag: 'en-TW' },
  ]);

  expect(device.getLanguageTags()).toEqual(['zh-Hant-TW', 'en-TW']);
});

test("returns the region's decimal separator", () => {
  nativeLocalize.getNumberFormatSettings.mockReturnValue({
    decimalSeparator: ',',
    groupingSeparator: '.',
  });

  expect(device.getDecimalSeparator()).toBe(',');
});
