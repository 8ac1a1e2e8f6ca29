import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { findArchiveDay } from '../../domain/archive';
import { addDays, countDaysInMonth } from '../../domain/dates';
import type { Portfolio } from '../../domain/portfolio';
import { useLocalizer } from '../../store/FormatterContext';
import { spacing } from '../../theme';
import Divider from '../common/Divider';
import { getGainColor } from '../common/getGainColor';
import ListRow from '../common/ListRow';

type Props = {
  portfolio: Portfolio;
  month: string;
  buyDates: ReadonlySet<string>;
  onSelect: (date: string) => void;
};

/** The days of one month, newest first. */
export default function MonthDayList({ portfolio, month, buyDates, onSelect }: Props) {
  const { t, formatWeekdayDate, formatMoney, formatGain } = useLocalizer();
  const firstDate = `${month}-01`;
  const days = Array.from({ length: countDaysInMonth(firstDate) }, (_, index) =>
    findArchiveDay(portfolio, addDays(firstDate, index)),
  )
    .filter(day => day !== undefined)
    .reverse();
  return (
    <View style={styles.list}>
      {days.map(({ date, totalValueUsd, pnlChangeUsd }) => (
        <Fragment key={date}>
          <Divider isInset />
          <ListRow
            title={formatWeekdayDate(date)}
            subtitle={buyDates.has(date) ? t('archive.buyDay') : undefined}
            value={formatMoney(totalValueUsd)}
            detail={pnlChangeUsd.isZero() ? undefined : formatGain(pnlChangeUsd)}
            detailColor={getGainColor(pnlChangeUsd, 'textSecondary')}
            hasChevron
            onPress={() => onSelect(date)}
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.sm, marginBottom: -spacing.sm },
});
