import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { colors, MAX_BOXED_FONT_SCALE, radii, sizes, spacing, tintColor } from '../../theme';
import { TAB_ROLE, type ChoiceProps } from './choices';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

export default function SegmentedControl<Value extends string>({
  choices,
  value,
  onChange,
  isDisabled,
}: ChoiceProps<Value>) {
  const isLargeText = useIsLargeText();
  return (
    <View role="tablist" style={styles.track}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role={TAB_ROLE}
            aria-selected={isSelected}
            disabled={isDisabled && !isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.target, isLargeText ? styles.contentWidth : styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <ThemedText
                variant="detailStrong"
                color={isSelected ? 'accent' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={MAX_BOXED_FONT_SCALE}
              >
                {choice.label}
              </ThemedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    backgroundColor: colors.surfaceSunken,
    borderColor: colors.border,
    borderRadius: radii.tile,
    borderWidth: sizes.borderWidth,
  },
  equalWidth: { flex: 1 },
  contentWidth: { flexGrow: 1, flexShrink: 1 },
  target: { minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.tile - spacing.xs },
  selected: { backgroundColor: tintColor('accent', 0.16) },
});
