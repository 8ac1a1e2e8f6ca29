import type { DecimalValue } from '../../domain/decimal';
import type { Asset } from '../../domain/records';
import { useLocalizer } from '../../store/FormatterContext';
import { getGainColor } from '../common/getGainColor';
import ListRow from '../common/ListRow';
import { describeQuantity } from './assetPresentation';

type Props = {
  asset: Asset;
  /** An open lot, or the part of one that was sold. `gainUsd` is null without a price or rate. */
  lot: { openDate: string; qty: string; costUsd: string; gainUsd: DecimalValue | null };
  onPress?: () => void;
};

export default function LotRow({
  asset,
  lot: { openDate, qty, costUsd, gainUsd },
  onPress,
}: Props) {
  const localizer = useLocalizer();
  const { t, formatDate, formatMoney, formatGain } = localizer;
  return (
    <ListRow
      title={formatDate(openDate)}
      subtitle={describeQuantity(localizer, asset, qty)}
      value={gainUsd ? formatGain(gainUsd) : '–'}
      valueColor={gainUsd ? getGainColor(gainUsd) : undefined}
      detail={t('assets.lotCost', { amount: formatMoney(costUsd) })}
      onPress={onPress}
    />
  );
}
