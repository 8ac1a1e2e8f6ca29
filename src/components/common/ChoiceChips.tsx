import chunk from 'lodash-es/chunk';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { colors, MAX_BOXED_FONT_SCALE, radii, sizes, spacing, tintColor } from '../../theme';
import type { Choice, ChoiceProps } from './choices';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

type Props<Value> = ChoiceProps<Value> & {
  /** Without it, the chips form one row that scrolls to the screen's edges. */
  columnCount?: number;
};

export default function ChoiceChips<Value>({
  choices,
  value,
  onChange,
  isDisabled,
  columnCount,
}: Props<Value>) {
  const scroller = useRef<ScrollView>(null);

  /** Brings the selected chip of a scrolling row into view when the row first appears. */
  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scroller.current?.scrollTo({ x: Math.max(0, layout.x - layout.width * 2), animated: false });
  }

  function renderChip(choice: Choice<Value>) {
    const isSelected = choice.value === value;
    return (
      <Touchable
        key={choice.label}
        role="radio"
        onLayout={isSelected ? revealChip : undefined}
        aria-checked={isSelected}
        disabled={isDisabled && !isSelected}
        onPress={() => onChange(choice.value)}
        style={[styles.chip, !columnCount && styles.scrollingChip, isSelected && styles.selected]}
      >
        <ThemedText
          variant="detailStrong"
          color={isSelected ? 'accent' : 'textSecondary'}
          align="center"
          maxFontSizeMultiplier={MAX_BOXED_FONT_SCALE}
        >
          {choice.label}
        </ThemedText>
      </Touchable>
    );
  }

  if (!columnCount) {
    return (
      <ScrollView
        ref={scroller}
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.scrollerContent}
      >
        {choices.map(renderChip)}
      </ScrollView>
    );
  }
  return (
    <View role="radiogroup" style={styles.grid}>
      {chunk(choices, columnCount).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_, column) => (
            <View key={column} style={styles.cell}>
              {row[column] && renderChip(row[column])}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.xs,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.input,
    borderWidth: sizes.borderWidth,
  },
  scrollingChip: { paddingHorizontal: spacing.lg },
  selected: { backgroundColor: tintColor('accent'), borderColor: colors.accent },
});
