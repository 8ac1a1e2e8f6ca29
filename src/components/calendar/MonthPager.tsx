import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addMonths, getEarlierDate, getLaterDate, getMonth } from '../../domain/dates';
import { useLocalizer } from '../../store/FormatterContext';
import { colors, sizes, spacing } from '../../theme';
import RoundButton from '../common/RoundButton';
import ThemedText from '../common/ThemedText';
import Touchable from '../common/Touchable';
import MonthPicker from './MonthPicker';

type Props = {
  /** `YYYY-MM`. */
  month: string;
  minDate: string;
  maxDate: string;
  onChange: (month: string) => void;
  /** The month's content; the month and year jump replaces it while open. */
  children?: ReactNode;
};

export default function MonthPager({ month, minDate, maxDate, onChange, children }: Props) {
  const { t, formatMonth } = useLocalizer();
  const [isJumping, setIsJumping] = useState(false);
  const [minMonth, maxMonth] = [getMonth(minDate), getMonth(maxDate)];
  const changeMonth = (next: string) =>
    onChange(getEarlierDate(getLaterDate(next, minMonth), maxMonth));
  const stepMonth = (monthCount: number) =>
    changeMonth(getMonth(addMonths(`${month}-01`, monthCount)));
  const Chevron = isJumping ? ChevronUp : ChevronDown;

  function selectMonth(next: string): void {
    changeMonth(next);
    setIsJumping(false);
  }

  return (
    <View>
      <View style={styles.header}>
        <Touchable
          aria-expanded={isJumping}
          accessibilityHint={t('calendar.jump')}
          onPress={() => setIsJumping(!isJumping)}
          style={styles.title}
        >
          <ThemedText variant="heading" style={styles.titleText}>
            {formatMonth(month)}
          </ThemedText>
          <Chevron color={colors.textSecondary} size={sizes.icon} />
        </Touchable>
        <RoundButton
          variant="plain"
          icon={ChevronLeft}
          label={t('calendar.previousMonth')}
          isDisabled={month <= minMonth}
          onPress={() => stepMonth(-1)}
        />
        <RoundButton
          variant="plain"
          icon={ChevronRight}
          label={t('calendar.nextMonth')}
          isDisabled={month >= maxMonth}
          onPress={() => stepMonth(1)}
        />
      </View>
      {isJumping ? (
        <MonthPicker
          month={month}
          minDate={minDate}
          maxDate={maxDate}
          onChangeYear={changeMonth}
          onSelect={selectMonth}
        />
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
  },
  titleText: { flexShrink: 1 },
});
