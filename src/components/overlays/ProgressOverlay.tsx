import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, opacities, radii, spacing, tintColor } from '../../theme';
import Card from '../common/Card';
import ThemedText from '../common/ThemedText';

/** `fraction` is null while the share done is unknown. */
export type Progress = { label: string; fraction: number | null };

export default function ProgressOverlay({ label, fraction }: Progress) {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Card accessible role="progressbar" aria-label={label} style={styles.card}>
        <ActivityIndicator color={colors.accent} size="large" />
        <ThemedText variant="bodyStrong" align="center">
          {label}
        </ThemedText>
        {fraction !== null && (
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${fraction * 100}%` }]} />
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tintColor('background', opacities.backdrop),
  },
  card: { width: '66%', padding: spacing.xl },
  track: { height: spacing.xs, borderRadius: radii.round, backgroundColor: colors.border },
  bar: { height: spacing.xs, borderRadius: radii.round, backgroundColor: colors.accent },
});
