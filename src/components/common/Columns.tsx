import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';

type Props = { children: ReactNode };

/** Equal columns that become rows at large text sizes. */
export default function Columns({ children }: Props) {
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      {Children.map(Children.toArray(children), child => (
        <View style={!isStacked && styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
