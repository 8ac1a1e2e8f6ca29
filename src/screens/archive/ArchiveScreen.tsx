import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import DayCard from '../../components/archive/DayCard';
import DayTradeList from '../../components/archive/DayTradeList';
import MilestoneGrid from '../../components/archive/MilestoneGrid';
import MonthDayList from '../../components/archive/MonthDayList';
import MonthGrid, { type DayMarking } from '../../components/calendar/MonthGrid';
import MonthPager from '../../components/calendar/MonthPager';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import EmptyCard from '../../components/common/EmptyCard';
import { getGainColor } from '../../components/common/getGainColor';
import { pageStyles } from '../../components/common/pageStyles';
import SegmentedControl from '../../components/common/SegmentedControl';
import TabPage from '../../components/common/TabPage';
import { findArchiveDay } from '../../domain/archive';
import { addDays, addMonths, getEarlierDate, getMonth } from '../../domain/dates';
import { summarizePortfolio } from '../../domain/summary';
import { useFocusedPortfolio } from '../../hooks/useFocusedPortfolio';
import { useLocalizer } from '../../store/FormatterContext';
import { spacing } from '../../theme';

const VIEWS = ['calendar', 'list'] as const;

export default function ArchiveScreen() {
  const { t, formatGain } = useLocalizer();
  const navigation = useNavigation();
  const portfolio = useFocusedPortfolio();
  const [view, setView] = useState<(typeof VIEWS)[number]>('calendar');
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const minDate = portfolio.snapshots[0]?.date;
  const maxDate = portfolio.snapshots.at(-1)?.date;
  const day =
    findArchiveDay(portfolio, chosenDate ?? portfolio.today) ??
    (maxDate ? findArchiveDay(portfolio, maxDate) : undefined);

  if (!day || !minDate || !maxDate) {
    return (
      <TabPage title={t('tabs.archive')}>
        <ScrollView contentContainerStyle={pageStyles.scrollContent}>
          <EmptyCard
            icon={CalendarDays}
            title={t('archive.emptyTitle')}
            message={t('archive.emptyMessage')}
            action={
              <Button
                label={t('archive.goToAssets')}
                onPress={() => navigation.navigate('Tabs', { screen: 'Assets' })}
              />
            }
          />
        </ScrollView>
      </TabPage>
    );
  }

  const { buyDates } = summarizePortfolio(portfolio).habit;
  const range = { month: getMonth(day.date), minDate, maxDate };
  const selectMonthEnd = (month: string) =>
    setChosenDate(getEarlierDate(addDays(addMonths(`${month}-01`, 1), -1), maxDate));

  function getMarking(date: string): DayMarking {
    const change = findArchiveDay(portfolio, date)?.pnlChangeUsd ?? '0';
    const color = getGainColor(change);
    const hasDot = buyDates.has(date);
    return {
      tint: color === 'textPrimary' ? undefined : color,
      hasDot,
      spokenDetail: [formatGain(change), hasDot && t('archive.buyDay')].filter(Boolean).join(', '),
    };
  }

  const monthCard = (
    <Card isFlush style={styles.monthCard}>
      <MonthPager {...range} onChange={selectMonthEnd}>
        {view === 'calendar' ? (
          <MonthGrid
            {...range}
            selectedDate={day.date}
            getMarking={getMarking}
            onSelect={setChosenDate}
          />
        ) : (
          <MonthDayList
            portfolio={portfolio}
            month={range.month}
            buyDates={buyDates}
            onSelect={date => navigation.navigate('ArchiveDay', { date })}
          />
        )}
      </MonthPager>
    </Card>
  );

  return (
    <TabPage
      title={t('tabs.archive')}
      actions={
        <View style={styles.viewSwitch}>
          <SegmentedControl
            choices={VIEWS.map(value => ({ value, label: t(`archive.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </View>
      }
    >
      {view === 'calendar' ? (
        <DayTradeList
          portfolio={portfolio}
          date={day.date}
          header={
            <>
              {monthCard}
              <DayCard day={day} />
            </>
          }
          footer={<MilestoneGrid portfolio={portfolio} />}
        />
      ) : (
        <ScrollView contentContainerStyle={pageStyles.scrollContent}>
          {monthCard}
          <MilestoneGrid portfolio={portfolio} />
        </ScrollView>
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  viewSwitch: { width: 172, marginRight: spacing.xs },
  monthCard: { padding: spacing.sm, paddingTop: spacing.xs },
});
