import { StyleSheet, View } from 'react-native';
import type { RealizedTotals } from '../../domain/sales';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLocalizer } from '../../store/FormatterContext';
import { spacing } from '../../theme';
import Caption from '../common/Caption';
import Card from '../common/Card';
import Figure from '../common/Figure';
import { getGainColor } from '../common/getGainColor';
import HeroAmount from '../common/HeroAmount';

type Props = { label: string; totals: RealizedTotals; countLabel: string; count: number };

export default function RealizedCard({ label, totals, countLabel, count }: Props) {
  const { t, formatGain, formatMoney, formatCount } = useLocalizer();
  const isStacked = useIsLargeText();
  return (
    <Card isHighlighted>
      <View>
        <Caption>{label}</Caption>
        <HeroAmount text={formatGain(totals.gainUsd)} color={getGainColor(totals.gainUsd)} />
      </View>
      <View style={[styles.figures, !isStacked && styles.row]}>
        <View style={!isStacked && styles.narrow}>
          <Figure label={countLabel} value={formatCount(count)} />
        </View>
        <View style={!isStacked && styles.wide}>
          <Figure label={t('tax.proceeds')} value={formatMoney(totals.proceedsUsd)} />
        </View>
        <View style={!isStacked && styles.wide}>
          <Figure label={t('tax.cost')} value={formatMoney(totals.costUsd)} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  narrow: { flex: 1 },
  wide: { flex: 2 },
});
