import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import ThemedText from './ThemedText';

type Props = { label: string; value: string; color?: ColorName };

export default function LabeledValue({ label, value, color }: Props) {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.row}>
      <ThemedText variant="detail" color="textSecondary" style={styles.text}>
        {label}
      </ThemedText>
      <ThemedText isNumeric variant="bodyStrong" color={color} style={styles.text}>
        {value}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
