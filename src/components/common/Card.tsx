import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, opacities, radii, sizes, spacing, tintColor } from '../../theme';

type Props = ViewProps & {
  /** A gold border and glow, for the main card of a screen. */
  isHighlighted?: boolean;
  /** Drops the padding, for rows that bring their own. */
  isFlush?: boolean;
};

const GLOW_OPACITY = 0.1;

function Glow() {
  const gradientId = useId();
  return (
    <View style={styles.glow}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.3" y2="0.6">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={GLOW_OPACITY} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export default function Card({ isHighlighted, isFlush, style, children, ...viewProps }: Props) {
  return (
    <View
      style={[styles.card, !isFlush && styles.padded, isHighlighted && styles.highlighted, style]}
      {...viewProps}
    >
      {isHighlighted && <Glow />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: sizes.borderWidth,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  highlighted: { borderColor: tintColor('accent', opacities.outline) },
  glow: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
