import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../i18n/createI18n';
import { createFormatter } from '../i18n/formatter';
import { resolveLocale } from '../i18n/locale';
import type { Device } from '../platform/Device';
import type { Language } from '../services/preferences';
import { FormatterContext } from './FormatterContext';

type Props = {
  device: Device;
  chosenLanguage?: Language | null;
  areAmountsHidden?: boolean;
  children: ReactNode;
};

export default function LocalizationProvider({
  device,
  chosenLanguage = null,
  areAmountsHidden = false,
  children,
}: Props) {
  const locale = useMemo(
    () => resolveLocale(chosenLanguage, device.getLanguageTags()),
    [chosenLanguage, device],
  );
  const i18n = useMemo(() => createI18n(locale), [locale]);
  const formatter = useMemo(
    () => createFormatter(locale, areAmountsHidden),
    [locale, areAmountsHidden],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}
