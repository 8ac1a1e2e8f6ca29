import { CURRENCY_CODES, USD } from '../../domain/currencies';
import { useLocalizer } from '../../store/FormatterContext';
import { usePortfolio } from '../../store/ServicesContext';
import { useDialogs } from '../overlays/useDialogs';

const COMMON_CURRENCIES = ['EUR', 'GBP', 'JPY', 'CNY', 'HKD', 'TWD', 'CHF', 'CAD', 'AUD'];

/** Returns a function that opens the ISO 4217 list, with the currencies in use first. */
export function useCurrencyPicker() {
  const { t, formatCurrencyName } = useLocalizer();
  const { rates } = usePortfolio();
  const { chooseOption } = useDialogs();
  return ({ selectedValue, excludesUsd }: { selectedValue?: string; excludesUsd?: boolean }) => {
    const codes = [...new Set([USD, ...rates.keys(), ...COMMON_CURRENCIES, ...CURRENCY_CODES])];
    const options = codes
      .slice(excludesUsd ? 1 : 0)
      .map(code => ({ value: code, title: code, subtitle: formatCurrencyName(code) }));
    return chooseOption({ title: t('common.currency'), options, selectedValue });
  };
}
