import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTransitionMs } from '../../store/MotionContext';
import { colors, durations, radii, sizes, spacing } from '../../theme';
import ThemedText from '../common/ThemedText';

type Props = { message: string; onHidden: () => void };

export default function Toast({ message, onHidden }: Props) {
  const { bottom } = useSafeAreaInsets();
  const duration = useTransitionMs();
  const [opacity] = useState(() => new Animated.Value(0));
  useAnnouncement(message);
  const notifyHidden = useEffectEvent(onHidden);

  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration, useNativeDriver: true });
    fadeTo(1).start();
    const timer = setTimeout(
      () => fadeTo(0).start(({ finished }) => finished && notifyHidden()),
      durations.toastMs,
    );
    return () => clearTimeout(timer);
  }, [opacity, duration]);

  return (
    <Animated.View style={[styles.toast, { opacity, bottom: bottom + sizes.button + spacing.xxl }]}>
      <CircleCheck color={colors.gain} size={sizes.icon} />
      <ThemedText variant="detailStrong" style={styles.message}>
        {message}
      </ThemedText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.border,
    borderColor: colors.inputBorder,
    borderRadius: radii.round,
    borderWidth: sizes.borderWidth,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
