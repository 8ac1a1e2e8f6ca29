import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tintColor } from '../../theme';
import type { ChoiceProps } from './choices';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

type Props<Value> = ChoiceProps<Value> & {
  /** One row that scrolls to the screen's edges, instead of wrapping rows. */
  isScrollable?: boolean;
  columnCount?: number;
};

export default function ChoiceChips<Value extends string | number | boolean>({
  choices,
  value,
  onChange,
  isDisabled,
  isScrollable,
  columnCount = 3,
}: Props<Value>) {
  const columnStyle = { flexGrow: 1, minWidth: `${100 / (columnCount + 1) + 1}%` } as const;
  const chips = choices.map(choice => {
    const isSelected = choice.value === value;
    return (
      <Touchable
        key={choice.label}
        role="radio"
        aria-checked={isSelected}
        disabled={isDisabled && !isSelected}
        onPress={() => onChange(choice.value)}
        style={[
          styles.chip,
          isScrollable ? styles.scrollingChip : columnStyle,
          isSelected && styles.selected,
        ]}
      >
        <ThemedText
          variant="detailStrong"
          color={isSelected ? 'accent' : 'textSecondary'}
          align="center"
        >
          {choice.label}
        </ThemedText>
      </Touchable>
    );
  });
  if (!isScrollable)
    return (
      <View role="radiogroup" style={styles.grid}>
        {chips}
      </View>
    );
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.input,
    borderWidth: sizes.borderWidth,
  },
  scrollingChip: { paddingHorizontal: spacing.lg },
  selected: { backgroundColor: tintColor('accent'), borderColor: colors.accent },
});
