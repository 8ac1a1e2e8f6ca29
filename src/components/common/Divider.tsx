import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';

type Props = { isInset?: boolean };

export default function Divider({ isInset }: Props) {
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const styles = StyleSheet.create({
  divider: { height: sizes.borderWidth, backgroundColor: colors.border, opacity: 0.7 },
  inset: { marginHorizontal: spacing.lg },
});
