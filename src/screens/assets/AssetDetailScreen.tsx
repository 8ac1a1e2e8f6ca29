import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Repeat from 'lucide-react-native/icons/repeat';
import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { describeAsset } from '../../components/assets/assetPresentation';
import LotRow from '../../components/assets/LotRow';
import PositionCard from '../../components/assets/PositionCard';
import PositionFigures from '../../components/assets/PositionFigures';
import PositionWarnings from '../../components/assets/PositionWarnings';
import { withPosition, type PositionProps } from '../../components/assets/withPosition';
import Button from '../../components/common/Button';
import Caption from '../../components/common/Caption';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import GroupedItem from '../../components/common/GroupedItem';
import ListRow from '../../components/common/ListRow';
import { pageStyles } from '../../components/common/pageStyles';
import RoundButton from '../../components/common/RoundButton';
import SegmentedControl from '../../components/common/SegmentedControl';
import Stack from '../../components/common/Stack';
import StackPage from '../../components/common/StackPage';
import PlanList from '../../components/plans/PlanList';
import SplitRow from '../../components/trades/SplitRow';
import TradeRow from '../../components/trades/TradeRow';
import type { Holding } from '../../domain/holding';
import type { LedgerEvent, Lot } from '../../domain/ledger';
import { listPlanStatuses } from '../../domain/plans';
import { getLotGainUsd } from '../../domain/whatIf';
import { isCash, type PriceRecord } from '../../domain/records';
import { isAmountOnly } from '../../domain/tradeEntry';
import type { ScreenProps } from '../../navigation/routes';
import { useLocalizer } from '../../store/FormatterContext';
import { useAssetMenu } from './useAssetMenu';

const LISTS = ['trades', 'lots', 'prices'] as const;
type ListName = (typeof LISTS)[number];
type Item = LedgerEvent | Lot | PriceRecord;

/** Trades and prices are newest first; lots are oldest first, the order in which they sell. */
function listItems(holding: Holding, listName: ListName): readonly Item[] {
  if (listName === 'lots') return holding.ledger.lots;
  return [...(listName === 'trades' ? holding.events : holding.prices)].reverse();
}

function AssetDetailScreen({
  navigation,
  portfolio,
  position,
}: ScreenProps<'AssetDetail'> & PositionProps) {
  const { t, formatFullDate, formatPrice } = useLocalizer();
  const { asset, holding } = position;
  const assetId = asset.id;
  const openMenu = useAssetMenu(holding);
  const [listName, setListName] = useState<ListName>('trades');
  const items = useMemo(() => listItems(holding, listName), [holding, listName]);
  const hasPrices = !isAmountOnly(position) || (!isCash(asset) && holding.prices.length > 0);
  const planStatuses = listPlanStatuses(portfolio).filter(status => status.asset.id === assetId);
  const isBoughtRegularly = asset.assetClass !== 'custom' || asset.customType === 'fund';
  const suggestsPlan =
    isBoughtRegularly && planStatuses.length === 0 && !position.quantity.isZero();
  const openTrade = (tradeId: string) => navigation.navigate('TradeForm', { assetId, tradeId });

  function renderRow(item: Item) {
    if ('side' in item)
      return <TradeRow trade={item} holding={holding} onPress={() => openTrade(item.id)} />;
    if ('numerator' in item)
      return (
        <SplitRow
          split={item}
          onPress={() => navigation.navigate('SplitForm', { assetId, splitId: item.id })}
        />
      );
    if ('buyTradeId' in item) {
      const lot = { ...item, qty: item.qtyRemaining, gainUsd: getLotGainUsd(position, item) };
      return <LotRow asset={asset} lot={lot} onPress={() => openTrade(item.buyTradeId)} />;
    }
    return (
      <ListRow
        title={formatFullDate(item.date)}
        value={formatPrice(item.price, asset.currency)}
        hasChevron
        onPress={() => navigation.navigate('PriceForm', { assetId, date: item.date })}
      />
    );
  }

  return (
    <StackPage
      title={asset.name}
      subtitle={describeAsset(t, asset)}
      actions={<RoundButton icon={Ellipsis} label={t('common.more')} onPress={openMenu} />}
      footer={
        <Columns>
          {hasPrices && (
            <Button
              variant="secondary"
              label={t('prices.update')}
              onPress={() => navigation.navigate('PriceForm', { assetId })}
            />
          )}
          <Button
            label={t('trades.log')}
            onPress={() => navigation.navigate('TradeForm', { assetId })}
          />
        </Columns>
      }
    >
      <FlatList
        data={items}
        contentContainerStyle={pageStyles.listContent}
        ListHeaderComponent={
          <Stack edge="header">
            <PositionWarnings positions={[position]} />
            <PositionCard portfolio={portfolio} position={position} />
            <PositionFigures portfolio={portfolio} position={position} />
            <PlanList statuses={planStatuses} />
            {suggestsPlan && (
              <Card isFlush>
                <ListRow
                  icon={Repeat}
                  title={t('plans.add')}
                  hasChevron
                  onPress={() => navigation.navigate('PlanForm', { assetId })}
                />
              </Card>
            )}
            {(hasPrices || listName !== 'trades') && (
              <SegmentedControl
                choices={LISTS.map(value => ({ value, label: t(`assets.lists.${value}`) }))}
                value={listName}
                onChange={setListName}
              />
            )}
          </Stack>
        }
        renderItem={({ item, index }) => (
          <GroupedItem index={index} count={items.length}>
            {renderRow(item)}
          </GroupedItem>
        )}
        ListEmptyComponent={
          <Card>
            <Caption align="center">{t(`assets.emptyLists.${listName}`)}</Caption>
          </Card>
        }
      />
    </StackPage>
  );
}

export default withPosition<ScreenProps<'AssetDetail'>>(AssetDetailScreen);
