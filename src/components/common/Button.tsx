import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../../theme';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

type Props = {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const VARIANTS = {
  primary: { fill: 'accent', outline: 'accent', text: 'onAccent' },
  secondary: { fill: 'surfaceInset', outline: 'border', text: 'textPrimary' },
  danger: { fill: 'loss', outline: 'loss', text: 'onAccent' },
} satisfies Record<string, Record<'fill' | 'outline' | 'text', ColorName>>;

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact,
  isBusy,
  isDisabled,
  style,
}: Props) {
  const { fill, outline, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[fill], borderColor: colors[outline] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[text]} />
      ) : (
        Icon && <Icon color={colors[text]} size={sizes.icon} />
      )}
      <ThemedText
        variant={isCompact ? 'detailStrong' : 'heading'}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: sizes.borderWidth,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
