import { useWatch } from 'react-hook-form';
import { USD } from '../../domain/currencies';
import { findRateOnOrBefore, type RateHistory } from '../../domain/rates';
import { useTypedNumbers } from '../../hooks/useTypedNumbers';
import { useLocalizer } from '../../store/FormatterContext';
import Caption from '../common/Caption';
import Columns from '../common/Columns';
import CurrencyField from '../forms/CurrencyField';
import DecimalField from '../forms/DecimalField';
import type { TradeForm } from './tradeFormSchema';

type Props = {
  form: TradeForm;
  rates: RateHistory;
  isCurrencyFixed: boolean;
  onChangeCurrency: () => void;
};

export default function TradeCurrencyFields({
  form: { control },
  rates,
  isCurrencyFixed,
  onChangeCurrency,
}: Props) {
  const { t, formatDate } = useLocalizer();
  const { toText } = useTypedNumbers();
  const [currency, tradeDate, usdRate] = useWatch({
    control,
    name: ['currency', 'tradeDate', 'usdRate'],
  });
  const savedRate = findRateOnOrBefore(rates, currency, tradeDate);
  const isSavedRate = savedRate !== undefined && toText(savedRate.usdPerUnit) === usdRate;
  if (currency === USD && isCurrencyFixed) return null;
  return (
    <>
      <Columns>
        {!isCurrencyFixed && (
          <CurrencyField control={control} name="currency" onChange={onChangeCurrency} />
        )}
        {currency !== USD && (
          <DecimalField
            control={control}
            name="usdRate"
            label={t('rates.usdRate')}
            isMasked={false}
          />
        )}
      </Columns>
      {currency !== USD && (
        <Caption>
          {isSavedRate
            ? t('trades.savedRate', { date: formatDate(savedRate.date) })
            : t('rates.hint', { currency })}
        </Caption>
      )}
    </>
  );
}
