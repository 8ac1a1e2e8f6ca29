import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';
import type { PlanStatus } from '../../domain/plans';
import { skipPlanDates } from '../../services/plans';
import { useLocalizer } from '../../store/FormatterContext';
import { useServiceContext } from '../../store/ServicesContext';
import { spacing } from '../../theme';
import Button from '../common/Button';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import { useDialogs } from '../overlays/useDialogs';

type Props = { statuses: readonly PlanStatus[] };

/** Recurring plans with what is due, or their next date. A row opens its plan. */
export default function PlanList({ statuses }: Props) {
  const { t, formatMoney, formatWeekdayDate } = useLocalizer();
  const navigation = useNavigation();
  const context = useServiceContext();
  const { reportResult } = useDialogs();
  if (statuses.length === 0) return null;

  function renderActions({ plan, dueDates }: PlanStatus, date: string) {
    const planId = plan.id;
    if (dueDates.length > 1)
      return (
        <Button
          isCompact
          label={t('plans.catchUp')}
          onPress={() =>
            navigation.navigate('PlanCatchUp', { assetId: plan.assetId, plan, dueDates })
          }
          style={styles.action}
        />
      );
    return (
      <>
        <Button
          isCompact
          variant="secondary"
          label={t('plans.skip')}
          onPress={async () =>
            reportResult(await skipPlanDates(context, planId, [date]), t('plans.skipped'))
          }
          style={styles.action}
        />
        <Button
          isCompact
          label={t('plans.log')}
          onPress={() =>
            navigation.navigate('TradeForm', { assetId: plan.assetId, planned: { planId, date } })
          }
          style={styles.action}
        />
      </>
    );
  }

  function renderPlan(status: PlanStatus) {
    const { plan, asset, dueDates, nextDate } = status;
    const [firstDueDate] = dueDates;
    const schedule = t(`plans.schedules.${plan.frequency}`, {
      amount: formatMoney(plan.amount, { currency: asset.currency }),
    });
    const date = formatWeekdayDate(firstDueDate ?? nextDate);
    const timing = firstDueDate
      ? t('plans.dueDate', { count: dueDates.length, date })
      : t('plans.nextDate', { date });
    return (
      <View key={plan.id}>
        <ListRow
          leading={<IconTile symbol={Repeat} color={plan.isPaused ? 'textSecondary' : 'accent'} />}
          title={
            firstDueDate
              ? t('plans.due', { count: dueDates.length, name: asset.name })
              : t('plans.name', { name: asset.name })
          }
          subtitle={`${schedule} · ${plan.isPaused ? t('plans.paused') : timing}`}
          hasChevron
          onPress={() => navigation.navigate('PlanForm', { assetId: asset.id, planId: plan.id })}
        />
        {firstDueDate !== undefined && (
          <View style={styles.actions}>{renderActions(status, firstDueDate)}</View>
        )}
      </View>
    );
  }

  return <RowGroup>{statuses.map(renderPlan)}</RowGroup>;
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  action: { flex: 1 },
});
