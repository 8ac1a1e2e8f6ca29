import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

type Props = {
  children: ReactNode;
  /** Adds the same gap before the rows of a list that follow, or after those that precede. */
  edge?: 'header' | 'footer' | 'both';
};

/** Lays out cards at the standard distance. */
export default function Stack({ children, edge }: Props) {
  return <View style={[styles.stack, edge && styles[edge]]}>{children}</View>;
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
  both: { paddingVertical: spacing.md },
});
