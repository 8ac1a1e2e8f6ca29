import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import ThemedText from '../common/ThemedText';
import DecimalField from '../forms/DecimalField';
import type { TextFieldProps } from '../forms/TextField';

type Props<Values extends FieldValues> = {
  leading?: ReactNode;
  title: string;
  subtitle: ReactNode;
  field: TextFieldProps<Values>;
};

/** A list row that ends in a number field. */
export default function PriceInputRow<Values extends FieldValues>({
  leading,
  title,
  subtitle,
  field,
}: Props<Values>) {
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      <View style={[styles.row, styles.identity, !isStacked && styles.fill]}>
        {leading}
        <View style={styles.fill}>
          <ThemedText variant="bodyStrong" numberOfLines={2}>
            {title}
          </ThemedText>
          {subtitle}
        </View>
      </View>
      <View style={!isStacked && styles.field}>
        <DecimalField {...field} isLabelHidden style={styles.input} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  identity: { gap: spacing.md },
  fill: { flex: 1 },
  field: { width: '38%', minWidth: 108 },
  input: { textAlign: 'right' },
});
