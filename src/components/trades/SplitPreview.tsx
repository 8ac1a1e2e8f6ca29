import { useMemo } from 'react';
import { addDays } from '../../domain/dates';
import { getQuantityOnDate, type Holding } from '../../domain/holding';
import { findPrice } from '../../domain/prices';
import type { RateHistory } from '../../domain/rates';
import type { Split } from '../../domain/records';
import { splitPrice, splitQuantity } from '../../domain/splits';
import { useLocalizer } from '../../store/FormatterContext';
import ComparisonTable from '../common/ComparisonTable';

type Props = {
  /** Without the split that is being edited. */
  holding: Holding;
  rates: RateHistory;
  date: string;
  /** Undefined while the typed ratio is invalid. */
  ratio: Pick<Split, 'numerator' | 'denominator'> | undefined;
};

export default function SplitPreview({ holding, rates, date, ratio }: Props) {
  const { t, formatQuantity, formatPrice, formatMoney } = useLocalizer();
  const { currency } = holding.asset;
  const previousDate = addDays(date, -1);
  const quantity = useMemo(() => getQuantityOnDate(holding, previousDate), [holding, previousDate]);
  const price = findPrice(holding, rates, previousDate)?.value;
  const value = price ? formatMoney(quantity.times(price), { currency }) : '';
  return (
    <ComparisonTable
      leftTitle={t('splits.before')}
      rightTitle={t('splits.after')}
      rows={[
        {
          label: t('splits.shares'),
          left: formatQuantity(quantity),
          right: ratio ? formatQuantity(splitQuantity(quantity, ratio)) : '',
        },
        {
          label: t('prices.price'),
          left: price ? formatPrice(price, currency) : '',
          right: price && ratio ? formatPrice(splitPrice(price, ratio), currency) : '',
        },
        { label: t('figures.value'), left: value, right: ratio ? value : '' },
      ]}
    />
  );
}
