import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { View } from 'react-native';
import type { Holding } from '../../domain/holding';
import { isMonetary, type Trade } from '../../domain/records';
import { getTradeAmount } from '../../domain/tradeAmounts';
import { useLocalizer } from '../../store/FormatterContext';
import { getWording } from '../assets/assetPresentation';
import Caption from '../common/Caption';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

type Props = {
  trade: Trade;
  holding: Holding;
  /** Names the asset instead of the date, in a list of one day's trades. */
  showsAsset?: boolean;
  onPress: () => void;
};

export default function TradeRow({
  trade,
  holding: { asset, ledger },
  showsAsset,
  onPress,
}: Props) {
  const { t, formatDate, formatMoney, formatPrice, formatQuantity } = useLocalizer();
  const { side, currency } = trade;
  const amount = getTradeAmount(trade, asset.isLiability);
  const isOversold = ledger.oversoldTrades.some(({ tradeId }) => tradeId === trade.id);
  const hasUnitPrice = !isMonetary(asset) || Number(trade.unitPrice) !== 1;
  return (
    <ListRow
      leading={
        <IconTile
          symbol={side === 'buy' ? ArrowDownLeft : ArrowUpRight}
          color={side === 'buy' ? 'gain' : 'stock'}
        />
      }
      title={t(`trades.sides.${getWording(asset)}.${side}`)}
      subtitle={
        <View>
          <Caption numberOfLines={2}>
            {showsAsset ? asset.name : formatDate(trade.tradeDate)}
          </Caption>
          {trade.note !== null && <Caption numberOfLines={1}>{trade.note}</Caption>}
          {isOversold && <Caption color="loss">{t('trades.oversoldFlag')}</Caption>}
        </View>
      }
      value={formatMoney(asset.isLiability ? amount.negated() : amount, { currency })}
      detail={
        hasUnitPrice
          ? t('trades.quantityAtPrice', {
              quantity: formatQuantity(trade.quantity),
              price: formatPrice(trade.unitPrice, currency),
            })
          : undefined
      }
      onPress={onPress}
    />
  );
}
