import { StyleSheet } from 'react-native';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing, typography } from '../../theme';

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surfaceInset,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    borderWidth: sizes.borderWidth,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.loss },
  text: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    color: colors.textPrimary,
    fontVariant: ['tabular-nums'],
  },
});

export const TEXT_INPUT_PROPS = {
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  placeholderTextColor: colors.textSecondary,
  selectionColor: colors.accent,
} as const;
