import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../../theme';
import Caption from './Caption';
import FittedText from './FittedText';
import Touchable from './Touchable';

type Props = {
  label: string;
  labelColor?: ColorName;
  value: string;
  color?: ColorName;
  footnote?: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Without an `icon`, the tile shows ⓘ and this opens the explanation. */
  onPress?: () => unknown;
};

export default function FigureTile({
  label,
  labelColor = 'textSecondary',
  value,
  color,
  footnote,
  icon: Icon,
  iconColor = color,
  onPress,
}: Props) {
  const accessibilityLabel = [label, value, footnote].filter(Boolean).join(', ');
  const content = (
    <>
      <View style={[styles.heading, footnote === undefined && styles.growing]}>
        {Icon && <Icon color={colors[iconColor ?? 'accent']} size={sizes.smallIcon} />}
        <Caption color={labelColor} style={styles.label}>
          {label}
        </Caption>
        {onPress && !Icon && <Info color={colors.textSecondary} size={sizes.smallIcon} />}
      </View>
      <FittedText variant="figure" text={value} color={color} />
      {footnote !== undefined && <Caption numberOfLines={3}>{footnote}</Caption>}
    </>
  );
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.tile}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel} style={styles.tile}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: spacing.xxs,
    padding: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.tile,
    borderWidth: sizes.borderWidth,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // Keeps the values of two tiles on one line when only one label wraps.
  growing: { flexGrow: 1 },
  label: { flex: 1 },
});
