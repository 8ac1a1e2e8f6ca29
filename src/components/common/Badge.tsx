import { StyleSheet, View } from 'react-native';
import { radii, spacing, tintColor, type ColorName } from '../../theme';
import ThemedText from './ThemedText';

type Props = { label: string; color: ColorName };

export default function Badge({ label, color }: Props) {
  return (
    <View style={[styles.badge, { backgroundColor: tintColor(color) }]}>
      <ThemedText variant="captionStrong" color={color}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.badge, paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
});
