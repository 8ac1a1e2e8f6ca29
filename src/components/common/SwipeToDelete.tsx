import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useLocalizer } from '../../store/FormatterContext';
import { useTransitionMs } from '../../store/MotionContext';
import { colors, sizes, spacing } from '../../theme';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

type Props = {
  onDelete: () => unknown;
  onPress: () => void;
  /** Receives a press handler that ignores the end of a swipe, and closes an open row. */
  renderRow: (onPress: () => void) => ReactNode;
};

const ACTION_WIDTH = 76;
const GESTURE_SLOP = 12;

export default function SwipeToDelete({ onDelete, onPress, renderRow }: Props) {
  const { t } = useLocalizer();
  const duration = useTransitionMs();
  const [offset] = useState(() => new Animated.Value(0));
  const [isOpen, setIsOpen] = useState(false);
  const [isMoving, setIsMoving] = useState(false);
  const [hasSwiped, setHasSwiped] = useState(false);
  const restingOffset = isOpen ? -ACTION_WIDTH : 0;

  function animateTo(shouldOpen: boolean): void {
    setIsOpen(shouldOpen);
    setIsMoving(true);
    const toValue = shouldOpen ? -ACTION_WIDTH : 0;
    Animated.timing(offset, { toValue, duration, useNativeDriver: true }).start(
      ({ finished }) => finished && setIsMoving(false),
    );
  }

  const pan = usePanGesture({
    testID: 'swipeToDelete',
    runOnJS: true,
    activeOffsetX: [-GESTURE_SLOP, GESTURE_SLOP],
    failOffsetY: [-GESTURE_SLOP, GESTURE_SLOP],
    onBegin: () => setHasSwiped(false),
    onActivate: () => {
      setHasSwiped(true);
      setIsMoving(true);
    },
    onUpdate: ({ translationX }) =>
      offset.setValue(Math.min(0, Math.max(-ACTION_WIDTH, restingOffset + translationX))),
    onDeactivate: ({ translationX }) => animateTo(restingOffset + translationX < -ACTION_WIDTH / 2),
  });

  function pressRow(): void {
    if (hasSwiped) return;
    if (isOpen) animateTo(false);
    else onPress();
  }

  return (
    <View>
      {(isOpen || isMoving) && (
        <Touchable
          onPress={() => {
            animateTo(false);
            onDelete();
          }}
          style={styles.action}
        >
          <Trash color={colors.onAccent} size={sizes.icon} />
          <ThemedText variant="captionStrong" color="onAccent" allowFontScaling={false}>
            {t('common.delete')}
          </ThemedText>
        </Touchable>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.content, { transform: [{ translateX: offset }] }]}>
          {renderRow(pressRow)}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { backgroundColor: colors.surface },
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    backgroundColor: colors.loss,
  },
});
