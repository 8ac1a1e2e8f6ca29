import { Children, createContext, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';

type Props = {
  /** Relative widths; equal by default. */
  weights?: readonly number[];
  children: ReactNode;
};

/** A figure calls this when it does not fit its column even at the smallest size. */
export const ReportOverflowContext = createContext<() => void>(() => undefined);

/** Columns that become rows at large text sizes, or when a figure needs the whole width. */
export default function Columns({ weights, children }: Props) {
  const [hasOverflow, setHasOverflow] = useState(false);
  const reportOverflow = useCallback(() => setHasOverflow(true), []);
  const isStacked = useIsLargeText() || hasOverflow;
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      <ReportOverflowContext value={reportOverflow}>
        {Children.map(Children.toArray(children), (child, index) => (
          <View style={!isStacked && { flex: weights?.[index] ?? 1 }}>{child}</View>
        ))}
      </ReportOverflowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: 'row' },
});
