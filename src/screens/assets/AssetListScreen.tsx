import { useNavigation, useScrollToTop } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import { useRef, useState } from 'react';
import { SectionList } from 'react-native';
import PositionRow from '../../components/assets/PositionRow';
import { useAssetActions } from '../../components/assets/useAssetActions';
import Button from '../../components/common/Button';
import Caption from '../../components/common/Caption';
import EmptyCard from '../../components/common/EmptyCard';
import GroupedItem from '../../components/common/GroupedItem';
import Heading from '../../components/common/Heading';
import { pageStyles } from '../../components/common/pageStyles';
import RoundButton from '../../components/common/RoundButton';
import Stack from '../../components/common/Stack';
import TabPage from '../../components/common/TabPage';
import SearchField, { matchesQuery } from '../../components/forms/SearchField';
import { sumDecimals } from '../../domain/decimal';
import { FREE_ASSET_LIMIT } from '../../domain/limits';
import { listPositions, type Position } from '../../domain/positions';
import { ASSET_CLASSES } from '../../domain/records';
import type { Localizer } from '../../i18n/formatter';
import { useLocalizer } from '../../store/FormatterContext';
import { usePortfolio, useSettings } from '../../store/ServicesContext';

function groupPositions(positions: readonly Position[], { t, formatMoney, formatGain }: Localizer) {
  const closed = positions.filter(position => position.isClosed);
  return [
    ...ASSET_CLASSES.map(assetClass => {
      const data = positions.filter(
        ({ asset, isClosed }) => !isClosed && asset.assetClass === assetClass,
      );
      return {
        key: assetClass,
        title: t(`assets.classes.${assetClass}`),
        total: formatMoney(sumDecimals(data.map(position => position.valueUsd))),
        data,
      };
    }),
    {
      key: 'closed',
      title: t('assets.soldOut'),
      total: formatGain(sumDecimals(closed.map(position => position.realizedPnlUsd))),
      data: closed,
    },
  ].filter(section => section.data.length > 0);
}

export default function AssetListScreen() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const positions = listPositions(usePortfolio());
  const { tier } = useSettings();
  const { addAsset, confirmAndDelete } = useAssetActions();
  const [query, setQuery] = useState('');
  const list = useRef<SectionList<Position, { title: string; total: string }>>(null);
  useScrollToTop(list);
  const hasAssets = positions.length > 0;
  const matches = positions.filter(({ asset }) => matchesQuery(query, [asset.name, asset.symbol]));

  return (
    <TabPage
      title={t('tabs.assets')}
      actions={
        <>
          {hasAssets && (
            <RoundButton
              icon={Tag}
              label={t('prices.updateAll')}
              onPress={() => navigation.navigate('UpdatePrices')}
            />
          )}
          <RoundButton variant="accent" icon={Plus} label={t('assets.add')} onPress={addAsset} />
        </>
      }
    >
      <SectionList
        ref={list}
        sections={groupPositions(matches, localizer)}
        keyExtractor={position => position.asset.id}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageStyles.listContent}
        ListHeaderComponent={
          hasAssets ? (
            <SearchField label={t('assets.search')} query={query} onChange={setQuery} />
          ) : null
        }
        renderSectionHeader={({ section }) => (
          <Stack edge="both">
            <Heading title={section.title} detail={section.total} />
          </Stack>
        )}
        renderItem={({ item, index, section }) => (
          <GroupedItem index={index} count={section.data.length}>
            <PositionRow
              position={item}
              onOpen={() => navigation.navigate('AssetDetail', { assetId: item.asset.id })}
              onDelete={() => confirmAndDelete(item.holding)}
            />
          </GroupedItem>
        )}
        ListEmptyComponent={
          hasAssets ? (
            <Stack edge="footer">
              <EmptyCard
                icon={Search}
                title={t('common.noMatches')}
                message={t('assets.noMatchesMessage')}
              />
            </Stack>
          ) : (
            <EmptyCard
              icon={Wallet}
              title={t('assets.emptyTitle')}
              message={t('assets.emptyMessage')}
              action={<Button icon={Plus} label={t('assets.addFirst')} onPress={addAsset} />}
            />
          )
        }
        ListFooterComponent={
          hasAssets && tier === 'free' ? (
            <Stack edge="footer">
              <Caption align="center">
                {t(
                  positions.length > FREE_ASSET_LIMIT ? 'assets.overFreeLimit' : 'assets.freeUsage',
                  { used: positions.length, limit: FREE_ASSET_LIMIT },
                )}
              </Caption>
            </Stack>
          ) : null
        }
      />
    </TabPage>
  );
}
