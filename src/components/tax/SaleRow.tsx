import { StyleSheet, View } from 'react-native';
import { sumRealizedEntries, type Sale } from '../../domain/sales';
import { useLocalizer } from '../../store/FormatterContext';
import { spacing } from '../../theme';
import AssetBadge from '../assets/AssetBadge';
import LotRow from '../assets/LotRow';
import Caption from '../common/Caption';
import Divider from '../common/Divider';
import LinkButton from '../common/LinkButton';
import ExpandableRow from './ExpandableRow';

type Props = { sale: Sale; isInitiallyExpanded: boolean; onOpen: () => void };

const PREVIEW_LOT_COUNT = 3;

export default function SaleRow({
  sale: { asset, trade, entries },
  isInitiallyExpanded,
  onOpen,
}: Props) {
  const { t, formatMonthDay, formatMoney, formatQuantity } = useLocalizer();
  const { proceedsUsd, gainUsd } = sumRealizedEntries(entries);
  return (
    <ExpandableRow
      leading={<AssetBadge asset={asset} />}
      title={t('tax.sold', {
        quantity: formatQuantity(trade.quantity),
        name: asset.symbol ?? asset.name,
      })}
      subtitle={`${formatMonthDay(trade.tradeDate)} · ${formatMoney(proceedsUsd)}`}
      gainUsd={gainUsd}
      isInitiallyExpanded={isInitiallyExpanded}
    >
      <View style={[styles.inset, styles.header]}>
        <Caption>{t('tax.bought')}</Caption>
        <Caption>{t('tax.gain')}</Caption>
      </View>
      {entries.slice(0, PREVIEW_LOT_COUNT).map(entry => (
        <View key={entry.sequence}>
          <LotRow asset={asset} lot={entry} />
          <Divider isInset />
        </View>
      ))}
      <View style={styles.inset}>
        <LinkButton
          label={
            entries.length > PREVIEW_LOT_COUNT
              ? t('tax.showAllLots', { total: entries.length })
              : t('tax.openSell')
          }
          onPress={onOpen}
        />
      </View>
    </ExpandableRow>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    marginBottom: -spacing.xs,
  },
});
