import { StyleSheet, View } from 'react-native';
import { createDate, getMonth, getYear } from '../../domain/dates';
import { useLocalizer } from '../../store/FormatterContext';
import { spacing } from '../../theme';
import ChoiceChips from '../common/ChoiceChips';

type Props = {
  month: string;
  minDate: string;
  maxDate: string;
  onChangeYear: (month: string) => void;
  onSelect: (month: string) => void;
};

/** Jumps to a year and a month. `month` is `YYYY-MM`. */
export default function MonthPicker({ month, minDate, maxDate, onChangeYear, onSelect }: Props) {
  const { formatMonthName } = useLocalizer();
  const year = getYear(month);
  const years = Array.from(
    { length: getYear(maxDate) - getYear(minDate) + 1 },
    (_, index) => getYear(maxDate) - index,
  );
  const months = Array.from({ length: 12 }, (_, index) =>
    getMonth(createDate(year, index + 1, 1)),
  ).filter(candidate => candidate >= getMonth(minDate) && candidate <= getMonth(maxDate));
  return (
    <View style={styles.picker}>
      <ChoiceChips
        choices={years.map(value => ({ value, label: String(value) }))}
        value={year}
        onChange={nextYear => onChangeYear(nextYear + month.slice(4))}
      />
      <ChoiceChips
        columnCount={4}
        choices={months.map(value => ({ value, label: formatMonthName(value) }))}
        value={month}
        onChange={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.lg, paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
});
