import DatedValueForm from '../../components/prices/DatedValueForm';
import { USD } from '../../domain/currencies';
import { findValuationRate } from '../../domain/rates';
import { getDatedKey } from '../../domain/records';
import type { ScreenProps } from '../../navigation/routes';
import { useLocalizer } from '../../store/FormatterContext';
import { usePortfolio } from '../../store/ServicesContext';

export default function RateFormScreen({ route }: ScreenProps<'RateForm'>) {
  const { currency } = route.params;
  const { t, formatCurrencyName } = useLocalizer();
  const { records, rates } = usePortfolio();
  const findRecord = (date = '') => records.fxRates.get(getDatedKey(currency, date));
  const stored = findRecord(route.params.date);
  const otherRates = new Map([
    [currency, rates.get(currency)?.filter(rate => rate.date !== stored?.date) ?? []],
  ]);
  return (
    <DatedValueForm
      kind="rates"
      name={formatCurrencyName(currency)}
      currency={USD}
      hint={t('rates.hint', { currency })}
      stored={stored}
      findLastValue={date => findValuationRate(otherRates, currency, date)?.usdPerUnit}
      hasRecordOn={date => findRecord(date)?.deleted === false}
      toChanges={(date, usdPerUnit) => ({ fxRates: [{ currency, date, usdPerUnit }] })}
    />
  );
}
