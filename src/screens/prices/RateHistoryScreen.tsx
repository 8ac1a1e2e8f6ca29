import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { FlatList } from 'react-native';
import Button from '../../components/common/Button';
import EmptyCard from '../../components/common/EmptyCard';
import GroupedItem from '../../components/common/GroupedItem';
import ListRow from '../../components/common/ListRow';
import { pageStyles } from '../../components/common/pageStyles';
import StackPage from '../../components/common/StackPage';
import { listDayTrades } from '../../domain/archive';
import type { KnownRate } from '../../domain/rates';
import { getDatedKey } from '../../domain/records';
import type { ScreenProps } from '../../navigation/routes';
import { useLocalizer } from '../../store/FormatterContext';
import { usePortfolio } from '../../store/ServicesContext';

export default function RateHistoryScreen({ navigation, route }: ScreenProps<'RateHistory'>) {
  const { currency } = route.params;
  const { t, formatCurrencyName, formatFullDate, formatRate } = useLocalizer();
  const portfolio = usePortfolio();
  const rates = [...(portfolio.rates.get(currency) ?? [])].reverse();
  const isRecorded = ({ date }: KnownRate) =>
    portfolio.records.fxRates.get(getDatedKey(currency, date))?.deleted === false;

  /** A rate that comes from a trade is corrected in that trade. */
  function openRate(rate: KnownRate): void {
    const source = isRecorded(rate)
      ? undefined
      : listDayTrades(portfolio, rate.date).findLast(({ trade }) => trade.currency === currency);
    if (source)
      navigation.navigate('TradeForm', { assetId: source.trade.assetId, tradeId: source.trade.id });
    else navigation.navigate('RateForm', { currency, date: rate.date });
  }

  return (
    <StackPage
      title={formatCurrencyName(currency)}
      subtitle={t('rates.unit', { currency })}
      footer={
        <Button
          label={t('rates.add')}
          onPress={() => navigation.navigate('RateForm', { currency })}
        />
      }
    >
      <FlatList
        data={rates}
        keyExtractor={rate => rate.date}
        initialNumToRender={14}
        contentContainerStyle={pageStyles.listContent}
        renderItem={({ item, index }) => (
          <GroupedItem index={index} count={rates.length}>
            <ListRow
              title={formatFullDate(item.date)}
              subtitle={isRecorded(item) ? undefined : t('rates.fromTrade')}
              value={formatRate(item.usdPerUnit)}
              hasChevron
              onPress={() => openRate(item)}
            />
          </GroupedItem>
        )}
        ListEmptyComponent={
          <EmptyCard
            icon={ArrowLeftRight}
            title={t('assets.noRate', { currency })}
            message={t('rates.noHistoryMessage')}
          />
        }
      />
    </StackPage>
  );
}
