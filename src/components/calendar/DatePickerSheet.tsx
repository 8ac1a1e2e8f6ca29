import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMonth } from '../../domain/dates';
import { MIN_DATE } from '../../domain/limits';
import { useLocalizer } from '../../store/FormatterContext';
import { sizes, spacing } from '../../theme';
import Button from '../common/Button';
import SheetBody from '../overlays/SheetBody';
import MonthGrid from './MonthGrid';
import MonthPager from './MonthPager';

type Props = {
  title: string;
  selectedDate: string;
  today: string;
  maxDate: string;
  onSelect: (date: string) => void;
};

export default function DatePickerSheet({ title, selectedDate, today, maxDate, onSelect }: Props) {
  const { t } = useLocalizer();
  const [month, setMonth] = useState(getMonth(selectedDate));
  const range = { month, minDate: MIN_DATE, maxDate };
  return (
    <SheetBody title={title}>
      <View style={styles.calendar}>
        <MonthPager {...range} onChange={setMonth}>
          <MonthGrid
            {...range}
            selectedDate={selectedDate}
            getMarking={date => ({
              tint: date === selectedDate ? 'accent' : undefined,
              hasDot: date === today,
            })}
            onSelect={onSelect}
          />
        </MonthPager>
      </View>
      <Button variant="secondary" label={t('common.today')} onPress={() => onSelect(today)} />
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  // Room for six weeks, so that the arrows stay under the thumb from month to month.
  calendar: {
    minHeight: sizes.touchTarget * 7.5,
    marginHorizontal: -spacing.sm,
    marginTop: -spacing.md,
  },
});
