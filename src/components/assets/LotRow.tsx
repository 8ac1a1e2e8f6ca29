import { Decimal } from '../../domain/decimal';
import type { Lot } from '../../domain/ledger';
import { getValueUsd, type Position } from '../../domain/positions';
import { useLocalizer } from '../../store/FormatterContext';
import { getGainColor } from '../common/getGainColor';
import ListRow from '../common/ListRow';
import { describeQuantity } from './assetPresentation';

type Props = { lot: Lot; position: Position; onPress: () => void };

export default function LotRow({ lot, position: { asset, price, rate }, onPress }: Props) {
  const localizer = useLocalizer();
  const { t, formatDate, formatMoney, formatGain } = localizer;
  const gainUsd =
    price &&
    rate &&
    getValueUsd(asset, new Decimal(lot.qtyRemaining), price.value, rate.usdPerUnit).minus(
      lot.costUsd,
    );
  return (
    <ListRow
      title={formatDate(lot.openDate)}
      subtitle={describeQuantity(localizer, asset, lot.qtyRemaining)}
      value={gainUsd ? formatGain(gainUsd) : '–'}
      valueColor={gainUsd ? getGainColor(gainUsd) : undefined}
      detail={t('assets.lotCost', { amount: formatMoney(lot.costUsd) })}
      onPress={onPress}
    />
  );
}
