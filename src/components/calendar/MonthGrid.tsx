import chunk from 'lodash-es/chunk';
import { StyleSheet, View } from 'react-native';
import { addDays, countDaysInMonth, getWeekday } from '../../domain/dates';
import { useLocalizer } from '../../store/FormatterContext';
import {
  colors,
  MAX_BOXED_FONT_SCALE,
  radii,
  sizes,
  spacing,
  tintColor,
  type ColorName,
} from '../../theme';
import ThemedText from '../common/ThemedText';
import Touchable from '../common/Touchable';

export type DayMarking = { tint?: ColorName; hasDot?: boolean; spokenDetail?: string };

type Props = {
  /** `YYYY-MM`. */
  month: string;
  selectedDate: string;
  minDate: string;
  maxDate: string;
  getMarking: (date: string) => DayMarking;
  onSelect: (date: string) => void;
};

const DAYS_PER_WEEK = 7;

export default function MonthGrid({
  month,
  selectedDate,
  minDate,
  maxDate,
  getMarking,
  onSelect,
}: Props) {
  const { formatFullDate, formatWeekdayInitial } = useLocalizer();
  const firstDate = `${month}-01`;
  const leadingDayCount = getWeekday(firstDate);
  const cellCount =
    Math.ceil((leadingDayCount + countDaysInMonth(firstDate)) / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  const weeks = chunk(
    Array.from({ length: cellCount }, (_, index) => addDays(firstDate, index - leadingDayCount)),
    DAYS_PER_WEEK,
  );

  function renderDay(date: string) {
    if (!date.startsWith(month)) return <View key={date} style={styles.cell} />;
    const isDisabled = date < minDate || date > maxDate;
    const isSelected = date === selectedDate;
    const { tint, hasDot, spokenDetail } = isDisabled ? ({} as DayMarking) : getMarking(date);
    return (
      <Touchable
        key={date}
        aria-label={[formatFullDate(date), spokenDetail].filter(Boolean).join(', ')}
        aria-selected={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(date)}
        style={styles.cell}
      >
        <View
          style={[
            styles.day,
            tint && { backgroundColor: tintColor(tint) },
            isSelected && styles.selected,
          ]}
        >
          <ThemedText
            variant={isSelected ? 'detailStrong' : 'detail'}
            color={tint ?? (isDisabled ? 'textSecondary' : 'textPrimary')}
            maxFontSizeMultiplier={MAX_BOXED_FONT_SCALE}
          >
            {Number(date.slice(8))}
          </ThemedText>
          {hasDot && <View style={styles.dot} />}
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(date => (
          <ThemedText
            key={date}
            variant="micro"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_BOXED_FONT_SCALE}
            style={styles.weekday}
          >
            {formatWeekdayInitial(date)}
          </ThemedText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center', paddingBottom: spacing.xs },
  cell: { flex: 1, height: sizes.touchTarget, padding: spacing.xxs },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
  selected: { borderColor: colors.accent, borderWidth: sizes.borderWidth },
  dot: {
    position: 'absolute',
    bottom: spacing.xs,
    width: spacing.xs,
    height: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
