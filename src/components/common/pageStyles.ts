import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../theme';

export const pageStyles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  /** The round buttons' touch targets extend past their circles, hence the smaller padding. */
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
  },
  /** The content of a list, whose rows touch. */
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  /** The content of a scroll view of cards. */
  scrollContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl, gap: spacing.md },
  centeredContent: { flexGrow: 1, justifyContent: 'center' },
});
