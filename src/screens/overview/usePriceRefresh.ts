import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useBusyAction } from '../../hooks/useBusyAction';
import { getRefreshUsage, refreshPrices, type RefreshOutcome } from '../../services/refreshPrices';
import { useLocalizer } from '../../store/FormatterContext';
import { useOverlays } from '../../store/OverlayContext';
import { usePortfolio, useServiceContext, useSettings } from '../../store/ServicesContext';

type Trigger = 'button' | 'pull';

/** Runs a refresh. `problem` holds an outcome that needs explaining, until it is dismissed. */
export function usePriceRefresh() {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const context = useServiceContext();
  const { showToast } = useOverlays();
  const { usedCount, limit } = getRefreshUsage(useSettings(), usePortfolio().today);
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

  // One action serves both triggers, so that they cannot overlap and count twice.
  const action = useBusyAction(refresh);
  const [activeTrigger, setActiveTrigger] = useState<Trigger>('button');

  function bindTrigger(trigger: Trigger) {
    return {
      isBusy: action.isBusy && activeTrigger === trigger,
      run: () => {
        setActiveTrigger(trigger);
        action.run();
      },
    };
  }

  const isLimitLifted = problem?.status === 'limitReached' && usedCount < limit;
  return {
    byButton: bindTrigger('button'),
    byPull: bindTrigger('pull'),
    problem: isLimitLifted ? null : problem,
    dismissProblem: () => setProblem(null),
  };
}
