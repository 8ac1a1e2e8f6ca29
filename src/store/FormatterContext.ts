import { createContext, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Formatter, Localizer } from '../i18n/formatter';

export const FormatterContext = createContext<Formatter | null>(null);

/** Returns `t` with the number and date formats of the current language. */
export function useLocalizer(): Localizer {
  const formatter = use(FormatterContext);
  const { t } = useTranslation();
  if (!formatter) throw new Error('FormatterContext has no provider above this component');
  return useMemo(() => ({ ...formatter, t }), [formatter, t]);
}
