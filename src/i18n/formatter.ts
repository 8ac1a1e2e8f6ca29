import type { TFunction } from 'i18next';
import { createDateFormats } from './dateFormats';
import type { Locale } from './locale';
import { createNumberFormats } from './numberFormats';

export function createFormatter(locale: Locale, areAmountsHidden: boolean) {
  return {
    areAmountsHidden,
    ...createNumberFormats(locale, areAmountsHidden),
    ...createDateFormats(locale),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;

/** What a function needs to put a value into the user's words. */
export type Localizer = Formatter & { t: TFunction };
