import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useBusyAction } from '../../hooks/useBusyAction';
import { refreshPrices, type RefreshOutcome } from '../../services/refreshPrices';
import { useLocalizer } from '../../store/FormatterContext';
import { useOverlays } from '../../store/OverlayContext';
import { useServiceContext } from '../../store/ServicesContext';

/** Runs a refresh. `problem` holds an outcome that needs explaining, until it is dismissed. */
export function usePriceRefresh() {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const context = useServiceContext();
  const { showToast } = useOverlays();
  const [problem, setProblem] = useState<RefreshOutcome | null>(null);

  async function refresh(): Promise<void> {
    const outcome = await refreshPrices(context);
    const isCompleted = outcome.status === 'completed';
    if (isCompleted && outcome.updatedCount > 0)
      showToast(t('refresh.updated', { count: outcome.updatedCount }));
    if (outcome.status === 'noFeedAssets') navigation.navigate('UpdatePrices');
    const isFine =
      outcome.status === 'noFeedAssets' || (isCompleted && outcome.failedAssets.length === 0);
    setProblem(isFine ? null : outcome);
  }

  return {
    byButton: useBusyAction(refresh),
    byPull: useBusyAction(refresh),
    problem,
    dismissProblem: () => setProblem(null),
  };
}
