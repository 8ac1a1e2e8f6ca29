import Pencil from 'lucide-react-native/icons/pencil';
import { FlatList } from 'react-native';
import LotRow from '../../components/assets/LotRow';
import GroupedItem from '../../components/common/GroupedItem';
import Heading from '../../components/common/Heading';
import MissingRecordPage from '../../components/common/MissingRecordPage';
import { pageStyles } from '../../components/common/pageStyles';
import RoundButton from '../../components/common/RoundButton';
import Stack from '../../components/common/Stack';
import StackPage from '../../components/common/StackPage';
import EstimateBanner from '../../components/tax/EstimateBanner';
import RealizedCard from '../../components/tax/RealizedCard';
import { listSales, sumRealizedEntries } from '../../domain/sales';
import type { ScreenProps } from '../../navigation/routes';
import { useLocalizer } from '../../store/FormatterContext';
import { usePortfolio } from '../../store/ServicesContext';

export default function SaleDetailScreen({ navigation, route }: ScreenProps<'SaleDetail'>) {
  const { t, formatFullDate, formatQuantity } = useLocalizer();
  const sale = listSales(usePortfolio()).find(({ trade }) => trade.id === route.params.tradeId);
  if (!sale) return <MissingRecordPage />;
  const { asset, trade, entries } = sale;
  const openTrade = (tradeId: string) =>
    navigation.navigate('TradeForm', { assetId: asset.id, tradeId });
  return (
    <StackPage
      title={t('tax.sold', {
        quantity: formatQuantity(trade.quantity),
        name: asset.symbol ?? asset.name,
      })}
      subtitle={formatFullDate(trade.tradeDate)}
      actions={
        <RoundButton icon={Pencil} label={t('trades.edit')} onPress={() => openTrade(trade.id)} />
      }
    >
      <EstimateBanner />
      <FlatList
        data={entries}
        contentContainerStyle={pageStyles.listContent}
        ListHeaderComponent={
          <Stack edge="header">
            <RealizedCard
              label={t('figures.realized')}
              totals={sumRealizedEntries(entries)}
              countLabel={t('tax.lots')}
              count={entries.length}
            />
            <Heading title={t('tax.matchedLots')} detail={t('tax.oldestFirst')} />
          </Stack>
        }
        renderItem={({ item, index }) => (
          <GroupedItem index={index} count={entries.length}>
            <LotRow asset={asset} lot={item} onPress={() => openTrade(item.buyTradeId)} />
          </GroupedItem>
        )}
      />
    </StackPage>
  );
}
