import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Animated, Easing, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalizer } from '../../store/FormatterContext';
import { useTransitionMs } from '../../store/MotionContext';
import { colors, opacities, radii, sizes, spacing, tintColor } from '../../theme';

type Props = {
  isClosing: boolean;
  onDismiss: () => void;
  onClosed: () => void;
  children: ReactNode;
};

const DISMISS_DISTANCE = 60;

export default function SheetContainer({ isClosing, onDismiss, onClosed, children }: Props) {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const duration = useTransitionMs();
  const [offset] = useState(() => new Animated.Value(height));

  function slideTo(toValue: number, onEnd?: () => void): void {
    Animated.timing(offset, {
      toValue,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start(onEnd);
  }

  const slideInOrOut = useEffectEvent((shouldClose: boolean) =>
    shouldClose ? slideTo(height, onClosed) : slideTo(0),
  );
  useEffect(() => slideInOrOut(isClosing), [isClosing]);

  const pan = usePanGesture({
    runOnJS: true,
    onUpdate: ({ translationY }) => offset.setValue(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) =>
      translationY > DISMISS_DISTANCE ? onDismiss() : slideTo(0),
  });

  return (
    <View
      role="dialog"
      collapsable={false}
      accessibilityViewIsModal={!isClosing}
      aria-hidden={isClosing}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.backdrop,
          { opacity: offset.interpolate({ inputRange: [0, height], outputRange: [1, 0] }) },
        ]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={onDismiss}
          style={[styles.dismissArea, { minHeight: insets.top + spacing.xl }]}
        />
        <Animated.View
          style={[
            styles.sheet,
            {
              paddingBottom: Math.max(insets.bottom, spacing.lg),
              transform: [{ translateY: offset }],
            },
          ]}
        >
          <GestureDetector gesture={pan}>
            <View style={styles.handleArea}>
              <View style={styles.handle} />
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: tintColor('background', opacities.backdrop) },
  container: { flex: 1 },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: sizes.borderWidth,
    borderBottomWidth: 0,
  },
  handleArea: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.lg },
  handle: {
    width: sizes.iconTile,
    height: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
  },
});
