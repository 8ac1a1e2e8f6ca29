import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import DayCard from '../../components/archive/DayCard';
import DayTradeList from '../../components/archive/DayTradeList';
import Caption from '../../components/common/Caption';
import Card from '../../components/common/Card';
import Heading from '../../components/common/Heading';
import LabeledValue from '../../components/common/LabeledValue';
import MissingRecordPage from '../../components/common/MissingRecordPage';
import RoundButton from '../../components/common/RoundButton';
import StackPage from '../../components/common/StackPage';
import { findArchiveDay } from '../../domain/archive';
import { addDays } from '../../domain/dates';
import type { ScreenProps } from '../../navigation/routes';
import { useLocalizer } from '../../store/FormatterContext';
import { usePortfolio } from '../../store/ServicesContext';

export default function ArchiveDayScreen({ navigation, route }: ScreenProps<'ArchiveDay'>) {
  const { date } = route.params;
  const { t, formatMoney } = useLocalizer();
  const portfolio = usePortfolio();
  const day = findArchiveDay(portfolio, date);
  if (!day) return <MissingRecordPage />;

  function getStepProps(dayCount: number) {
    const nextDate = addDays(date, dayCount);
    return {
      isDisabled: !findArchiveDay(portfolio, nextDate),
      onPress: () => navigation.setParams({ date: nextDate }),
    };
  }

  return (
    <StackPage
      title={t('tabs.archive')}
      actions={
        <>
          <RoundButton
            variant="plain"
            icon={ChevronLeft}
            label={t('archive.previousDay')}
            {...getStepProps(-1)}
          />
          <RoundButton
            variant="plain"
            icon={ChevronRight}
            label={t('archive.nextDay')}
            {...getStepProps(1)}
          />
        </>
      }
    >
      <DayTradeList
        portfolio={portfolio}
        date={date}
        emptyContent={
          <Card>
            <Caption align="center">{t('archive.noTrades')}</Caption>
          </Card>
        }
        header={
          <>
            <DayCard day={day} />
            <Card>
              <LabeledValue
                label={t('figures.netContributions')}
                value={formatMoney(day.netContributionUsd)}
              />
              <LabeledValue label={t('archive.peakToDate')} value={formatMoney(day.peakValueUsd)} />
            </Card>
            <Heading title={t('assets.lists.trades')} />
          </>
        }
      />
    </StackPage>
  );
}
