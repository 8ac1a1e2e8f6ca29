import { StyleSheet, View } from 'react-native';
import { sumRealizedEntries, type Sale } from '../../domain/sales';
import { useLocalizer } from '../../store/FormatterContext';
import { MAX_BOXED_FONT_SCALE, spacing, type ColorName } from '../../theme';
import AssetBadge from '../assets/AssetBadge';
import Caption from '../common/Caption';
import { getGainColor } from '../common/getGainColor';
import LinkButton from '../common/LinkButton';
import ExpandableRow from './ExpandableRow';

type Props = { sale: Sale; isInitiallyExpanded: boolean; onOpen: () => void };

const PREVIEW_LOT_COUNT = 3;

function TableRow({
  cells,
  lastColor = 'textSecondary',
}: {
  cells: readonly string[];
  lastColor?: ColorName;
}) {
  return (
    <View accessible style={styles.tableRow}>
      {cells.map((cell, index) => (
        <Caption
          key={index}
          color={index === cells.length - 1 ? lastColor : 'textSecondary'}
          maxFontSizeMultiplier={MAX_BOXED_FONT_SCALE}
          style={index === 0 ? styles.firstCell : styles.cell}
        >
          {cell}
        </Caption>
      ))}
    </View>
  );
}

export default function SaleRow({
  sale: { asset, trade, entries },
  isInitiallyExpanded,
  onOpen,
}: Props) {
  const { t, formatMonthDay, formatDate, formatMoney, formatGain, formatQuantity } = useLocalizer();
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
      <TableRow cells={[t('tax.bought'), t('tax.cost'), t('tax.gain')]} />
      {entries.slice(0, PREVIEW_LOT_COUNT).map(entry => (
        <TableRow
          key={entry.sequence}
          cells={[
            `${formatDate(entry.openDate)}\n${formatQuantity(entry.qty)}`,
            formatMoney(entry.costUsd),
            formatGain(entry.gainUsd),
          ]}
          lastColor={getGainColor(entry.gainUsd)}
        />
      ))}
      <View style={styles.link}>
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
  tableRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  firstCell: { flex: 1.1 },
  cell: { flex: 1, textAlign: 'right' },
  link: { marginBottom: -spacing.sm },
});
