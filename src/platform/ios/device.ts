import { getLocales, getNumberFormatSettings } from 'react-native-localize';
import { version } from '../../../package.json';
import type { Device } from '../Device';

export const device: Device = {
  appVersion: version,
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getDecimalSeparator: () => getNumberFormatSettings().decimalSeparator,
};
