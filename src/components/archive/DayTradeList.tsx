import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { listDayTrades } from '../../domain/archive';
import type { Portfolio } from '../../domain/portfolio';
import GroupedItem from '../common/GroupedItem';
import { pageStyles } from '../common/pageStyles';
import Stack from '../common/Stack';
import TradeRow from '../trades/TradeRow';

type Props = {
  portfolio: Portfolio;
  date: string;
  header: ReactNode;
  emptyContent?: ReactElement;
  footer?: ReactNode;
};

/** Scrolls the trades of one day between a header and a footer. */
export default function DayTradeList({ portfolio, date, header, emptyContent, footer }: Props) {
  const navigation = useNavigation();
  const list = useRef<FlatList>(null);
  useScrollToTop(list);
  const items = listDayTrades(portfolio, date);
  return (
    <FlatList
      ref={list}
      data={items}
      keyExtractor={({ trade }: (typeof items)[number]) => trade.id}
      contentContainerStyle={pageStyles.listContent}
      ListHeaderComponent={<Stack edge="header">{header}</Stack>}
      renderItem={({ item: { trade, holding }, index }) => (
        <GroupedItem index={index} count={items.length}>
          <TradeRow
            showsAsset
            trade={trade}
            holding={holding}
            onPress={() =>
              navigation.navigate('TradeForm', { assetId: trade.assetId, tradeId: trade.id })
            }
          />
        </GroupedItem>
      )}
      ListEmptyComponent={emptyContent}
      ListFooterComponent={<Stack edge={items.length > 0 ? 'footer' : undefined}>{footer}</Stack>}
    />
  );
}
