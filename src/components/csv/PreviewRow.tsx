import type { PlannedSplit, PlannedTrade, SkippedRow } from '../../domain/csv/csvTypes';
import { getTradeAmount } from '../../domain/tradeAmounts';
import { describeSkipReason } from '../../i18n/describeCsv';
import { useLocalizer } from '../../store/FormatterContext';
import ListRow from '../common/ListRow';

export type PreviewItem = PlannedTrade | PlannedSplit | SkippedRow;

type Props = { item: PreviewItem; assetNames: ReadonlyMap<string, string> };

export default function PreviewRow({ item, assetNames }: Props) {
  const localizer = useLocalizer();
  const { t, formatDate, formatQuantity, formatPrice, formatMoney } = localizer;
  if ('reason' in item)
    return (
      <ListRow
        title={t('csv.line', { line: item.line })}
        subtitle={describeSkipReason(localizer, item.reason)}
      />
    );
  const name = assetNames.get(item.assetKey);
  if ('numerator' in item) {
    const { numerator, denominator } = item;
    return (
      <ListRow
        title={`${t('splits.split')} · ${name}`}
        subtitle={formatDate(item.date)}
        value={t('splits.ratio', { numerator, denominator })}
      />
    );
  }
  const { currency } = item;
  return (
    <ListRow
      title={`${t(`trades.sides.default.${item.side}`)} · ${name}`}
      subtitle={formatDate(item.tradeDate)}
      value={formatMoney(getTradeAmount(item, false), { currency })}
      detail={t('trades.quantityAtPrice', {
        quantity: formatQuantity(item.quantity),
        price: formatPrice(item.unitPrice, currency),
      })}
    />
  );
}
