import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsTooWide } from '../../hooks/useIsTooWide';
import { colors, sizes, spacing, type ColorName } from '../../theme';
import Caption from './Caption';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

type Props = AccessibilityProps & {
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  /** A tile or badge; it makes the title semibold. */
  leading?: ReactNode;
  /** A bare icon, as in Settings. */
  icon?: LucideIcon;
  value?: string;
  valueColor?: ColorName;
  /** Shown under `value`, or alone as a muted status. */
  detail?: string;
  detailColor?: ColorName;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => unknown;
};

/** A figure wider than this share of the screen goes under the title. */
const MAX_VALUE_SHARE = 0.35;

export default function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  icon: Icon,
  value,
  valueColor,
  detail,
  detailColor = 'textSecondary',
  trailing,
  hasChevron,
  onPress,
  ...accessibilityProps
}: Props) {
  const isTooWide = useIsTooWide(MAX_VALUE_SHARE);
  const isStacked =
    useIsLargeText() || isTooWide(value, 'bodyStrong') || isTooWide(detail, 'caption');
  const align = isStacked ? 'left' : 'right';
  const content = (
    <>
      {leading ??
        (Icon && <Icon color={colors[titleColor ?? 'textSecondary']} size={sizes.icon} />)}
      <View style={[styles.body, isStacked && styles.stackedBody]}>
        <View style={!isStacked && styles.labels}>
          <ThemedText
            variant={leading ? 'bodyStrong' : 'body'}
            color={titleColor}
            numberOfLines={2}
          >
            {title}
          </ThemedText>
          {typeof subtitle === 'string' ? <Caption>{subtitle}</Caption> : subtitle}
        </View>
        {(value ?? detail) !== undefined && (
          <View style={!isStacked && styles.values}>
            {value !== undefined && (
              <ThemedText isNumeric variant="bodyStrong" color={valueColor} align={align}>
                {value}
              </ThemedText>
            )}
            {detail !== undefined && (
              <ThemedText
                variant={value === undefined ? 'detail' : 'caption'}
                color={detailColor}
                align={align}
              >
                {detail}
              </ThemedText>
            )}
          </View>
        )}
      </View>
      {trailing}
      {hasChevron && <ChevronRight color={colors.textSecondary} size={sizes.icon} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedBody: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.xs },
  labels: { flex: 1, minWidth: sizes.rowLabel },
  values: { flexShrink: 1 },
});
