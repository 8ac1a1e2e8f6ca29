import { StyleSheet, View } from 'react-native';
import type { Decimal } from '../../domain/decimal';
import { useLocalizer } from '../../store/FormatterContext';
import { spacing } from '../../theme';
import Badge from './Badge';
import Caption from './Caption';
import { getGainColor } from './getGainColor';
import ThemedText from './ThemedText';

type Props = { gainUsd: Decimal; percentage: number | null; label: string };

export default function GainLine({ gainUsd, percentage, label }: Props) {
  const { formatGain, formatPercent } = useLocalizer();
  const color = getGainColor(gainUsd, 'textSecondary');
  return (
    <View style={styles.line}>
      <ThemedText variant="detailStrong" color={color} style={styles.amount}>
        {formatGain(gainUsd)}
      </ThemedText>
      {percentage !== null && (
        <Badge label={formatPercent(percentage, { isSigned: true })} color={color} />
      )}
      <Caption>{label}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  amount: { flexShrink: 1 },
});
