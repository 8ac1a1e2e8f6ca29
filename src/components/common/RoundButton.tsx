import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../theme';
import Touchable from './Touchable';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  /** `plain` has no circle; `subtle` is also smaller and muted. */
  variant?: 'outlined' | 'accent' | 'plain' | 'subtle';
  isBusy?: boolean;
  isDisabled?: boolean;
};

const ICON_COLORS = {
  outlined: colors.textPrimary,
  accent: colors.onAccent,
  plain: colors.textPrimary,
  subtle: colors.textSecondary,
};

export default function RoundButton({
  icon: Icon,
  label,
  onPress,
  variant = 'outlined',
  isBusy,
  isDisabled,
}: Props) {
  const color = ICON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.circle,
          variant === 'outlined' && styles.outlined,
          variant === 'accent' && styles.accent,
        ]}
      >
        {isBusy ? (
          <ActivityIndicator color={color} />
        ) : (
          <Icon color={color} size={variant === 'subtle' ? sizes.smallIcon : sizes.icon} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: sizes.roundButton,
    height: sizes.roundButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  outlined: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: sizes.borderWidth,
  },
  accent: { backgroundColor: colors.accent },
});
