import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { USD } from '../../domain/currencies';
import { ZERO } from '../../domain/decimal';
import type { Asset } from '../../domain/records';
import { getTradeAmount } from '../../domain/tradeAmounts';
import { useTypedNumbers } from '../../hooks/useTypedNumbers';
import { useLocalizer } from '../../store/FormatterContext';
import { describeQuantity, getWording } from '../assets/assetPresentation';
import Card from '../common/Card';
import LabeledValue from '../common/LabeledValue';
import { createTradeTermsSchema, type TradeForm } from './tradeFormSchema';

type Props = { form: TradeForm; asset: Asset };

/** The live total. It alone re-renders while the user types. */
export default function TradeTotal({ form, asset }: Props) {
  const localizer = useLocalizer();
  const { t, formatMoney, formatPrice } = localizer;
  const numbers = useTypedNumbers();
  const termsSchema = useMemo(() => createTradeTermsSchema(numbers), [numbers]);
  const values = useWatch({ control: form.control, compute: formValues => formValues });
  const { side, currency, derivedField } = values;
  const terms = termsSchema.safeParse(values).data;
  const usdRate = numbers.positiveSchema.safeParse(values.usdRate).data;
  const amount = terms
    ? getTradeAmount(terms, asset.isLiability).times(asset.isLiability ? -1 : 1)
    : ZERO;
  return (
    <Card>
      {derivedField === 'quantity' && (
        <LabeledValue
          label={t('trades.quantity')}
          value={terms ? describeQuantity(localizer, asset, terms.quantity) : '–'}
        />
      )}
      {derivedField === 'unitPrice' && (
        <LabeledValue
          label={t('trades.unitPrice')}
          value={terms ? formatPrice(terms.unitPrice, currency) : '–'}
        />
      )}
      <LabeledValue
        label={t(`trades.totals.${getWording(asset)}.${side}`)}
        value={formatMoney(amount, { currency })}
      />
      {currency !== USD && (
        <LabeledValue
          label={t('trades.inUsd')}
          value={usdRate ? formatMoney(amount.times(usdRate)) : '–'}
        />
      )}
    </Card>
  );
}
