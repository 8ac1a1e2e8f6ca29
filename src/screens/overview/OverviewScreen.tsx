import { useNavigation, useScrollToTop } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useRef } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { createAssetOption } from '../../components/assets/createAssetOption';
import PositionWarnings from '../../components/assets/PositionWarnings';
import { useAssetActions } from '../../components/assets/useAssetActions';
import Button from '../../components/common/Button';
import EmptyCard from '../../components/common/EmptyCard';
import IconTile from '../../components/common/IconTile';
import { pageStyles } from '../../components/common/pageStyles';
import RoundButton from '../../components/common/RoundButton';
import TabPage from '../../components/common/TabPage';
import { useDialogs } from '../../components/overlays/useDialogs';
import AllocationCard from '../../components/overview/AllocationCard';
import EmptyOverview from '../../components/overview/EmptyOverview';
import EquityCard from '../../components/overview/EquityCard';
import HabitCard from '../../components/overview/HabitCard';
import SummaryFigures from '../../components/overview/SummaryFigures';
import UpdatePricesCard from '../../components/overview/UpdatePricesCard';
import PlanList from '../../components/plans/PlanList';
import RefreshBanner from '../../components/prices/RefreshBanner';
import { useImports } from '../../components/settings/useImports';
import { listPlanStatuses } from '../../domain/plans';
import { listPositions } from '../../domain/positions';
import { summarizePortfolio } from '../../domain/summary';
import { savePreferences } from '../../services/preferences';
import { useLocalizer } from '../../store/FormatterContext';
import { usePortfolio, useServiceContext } from '../../store/ServicesContext';
import { colors } from '../../theme';
import { usePriceRefresh } from './usePriceRefresh';

export default function OverviewScreen() {
  const { t, areAmountsHidden } = useLocalizer();
  const navigation = useNavigation();
  const context = useServiceContext();
  const portfolio = usePortfolio();
  const { chooseOption, reportResult } = useDialogs();
  const { addAsset } = useAssetActions();
  const { restoreBackup, pickCsv } = useImports();
  const { byButton, byPull, problem, dismissProblem } = usePriceRefresh();
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
  useEffect(() => {
    if (problem) scrollView.current?.scrollTo({ y: 0 });
  }, [problem]);

  const positions = listPositions(portfolio);
  const summary = summarizePortfolio(portfolio);
  const plans = listPlanStatuses(portfolio).filter(({ plan }) => !plan.isPaused);
  const duePlans = plans.filter(({ dueDates }) => dueDates.length > 0);

  async function logTrade(): Promise<void> {
    const options = positions.map(({ asset }) =>
      createAssetOption(t, asset, () => navigation.navigate('TradeForm', { assetId: asset.id })),
    );
    const addOption = {
      title: t('assets.add'),
      leading: <IconTile symbol={Plus} color="textPrimary" />,
      value: addAsset,
    };
    const chosen =
      options.length === 1
        ? options[0]?.value
        : await chooseOption({
            title: t('overview.chooseAsset'),
            options: [...options, addOption],
          });
    chosen?.();
  }

  if (positions.length === 0) {
    return (
      <TabPage title={t('tabs.overview')}>
        <EmptyOverview
          onAddAsset={addAsset}
          onImportCsv={pickCsv}
          onRestoreBackup={restoreBackup}
        />
      </TabPage>
    );
  }

  return (
    <TabPage
      title={t('tabs.overview')}
      actions={
        <>
          <RoundButton
            icon={RefreshCw}
            label={t('refresh.action')}
            isBusy={byButton.isBusy}
            isDisabled={byPull.isBusy}
            onPress={byButton.run}
          />
          <RoundButton variant="accent" icon={Plus} label={t('trades.log')} onPress={logTrade} />
        </>
      }
    >
      <ScrollView
        ref={scrollView}
        contentContainerStyle={pageStyles.scrollContent}
        refreshControl={
          <RefreshControl
            refreshing={byPull.isBusy}
            onRefresh={byPull.run}
            tintColor={colors.accent}
          />
        }
      >
        {problem && <RefreshBanner outcome={problem} onDismiss={dismissProblem} />}
        <PositionWarnings positions={positions} />
        <EquityCard
          summary={summary}
          snapshots={portfolio.snapshots}
          onToggleHidden={async () =>
            reportResult(await savePreferences(context, { areAmountsHidden: !areAmountsHidden }))
          }
        />
        <PlanList statuses={duePlans} />
        {portfolio.snapshots.length === 0 ? (
          <EmptyCard
            icon={ChartLine}
            title={t('overview.noTradesTitle')}
            message={t('overview.noTradesMessage')}
            action={<Button label={t('overview.logFirstBuy')} onPress={logTrade} />}
          />
        ) : (
          <>
            <SummaryFigures summary={summary} />
            <HabitCard habit={summary.habit} />
            <AllocationCard summary={summary} />
          </>
        )}
        <PlanList statuses={plans.filter(status => !duePlans.includes(status))} />
        <UpdatePricesCard
          positions={positions}
          onPress={() => navigation.navigate('UpdatePrices')}
        />
      </ScrollView>
    </TabPage>
  );
}
