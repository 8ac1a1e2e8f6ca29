import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { withPosition, type PositionProps } from '../../components/assets/withPosition';
import Caption from '../../components/common/Caption';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import ListRow from '../../components/common/ListRow';
import Toggle from '../../components/common/Toggle';
import ChoiceField from '../../components/forms/ChoiceField';
import DateField from '../../components/forms/DateField';
import DecimalField from '../../components/forms/DecimalField';
import FormPage from '../../components/forms/FormPage';
import FormScroll from '../../components/forms/FormScroll';
import { useDialogs } from '../../components/overlays/useDialogs';
import { addMonths } from '../../domain/dates';
import { isAboveZero } from '../../domain/decimal';
import { PLAN_FREQUENCIES } from '../../domain/records';
import { useRecordId } from '../../hooks/useRecordId';
import { useTypedNumbers } from '../../hooks/useTypedNumbers';
import type { ScreenProps } from '../../navigation/routes';
import { deletePlan, savePlan, setPlanPaused } from '../../services/plans';
import { useLocalizer } from '../../store/FormatterContext';
import { useServiceContext } from '../../store/ServicesContext';

const MAX_MONTHS_AHEAD = 24;

function PlanFormScreen({
  route,
  portfolio,
  position: { asset },
}: ScreenProps<'PlanForm'> & PositionProps) {
  const { planId } = route.params;
  const { t } = useLocalizer();
  const context = useServiceContext();
  const { toMoneyText, positiveSchema, feeSchema } = useTypedNumbers();
  const { askConfirmation, reportResult } = useDialogs();
  const id = useRecordId(planId);
  const stored = planId === undefined ? undefined : portfolio.records.plans.get(planId);
  const form = useForm({
    defaultValues: {
      amount: stored ? toMoneyText(stored.amount) : '',
      fee: stored && isAboveZero(stored.fee) ? toMoneyText(stored.fee) : '',
      frequency: stored?.frequency ?? 'weekly',
      startDate: stored?.startDate ?? portfolio.today,
    },
    resolver: zodResolver(
      z.object({
        amount: positiveSchema,
        fee: feeSchema,
        frequency: z.enum(PLAN_FREQUENCIES),
        startDate: z.string(),
      }),
    ),
  });
  const { control } = form;

  async function confirmAndDelete(): Promise<boolean> {
    const confirmation = {
      title: t('plans.deleteTitle'),
      message: t('plans.deleteMessage'),
      confirmLabel: t('plans.delete'),
      isDestructive: true,
    };
    return (
      (await askConfirmation(confirmation)) &&
      reportResult(await deletePlan(context, id), t('plans.deleted'))
    );
  }

  async function changePaused(isPaused: boolean): Promise<void> {
    reportResult(
      await setPlanPaused(context, id, isPaused),
      t(isPaused ? 'plans.pausedToast' : 'plans.resumedToast'),
    );
  }

  return (
    <FormPage
      form={form}
      isRecordMissing={stored?.deleted}
      title={t(stored ? 'plans.edit' : 'plans.add')}
      subtitle={asset.name}
      submitLabel={t('plans.save')}
      onSubmit={async plan =>
        reportResult(await savePlan(context, { ...plan, id, assetId: asset.id }), t('plans.saved'))
      }
      deletion={stored && { label: t('plans.delete'), onDelete: confirmAndDelete }}
    >
      <FormScroll>
        <Columns>
          <DecimalField
            control={control}
            name="amount"
            label={t('trades.amount')}
            placeholder="0"
            suffix={asset.currency}
            hint={t('plans.amountHint')}
          />
          <DecimalField
            control={control}
            name="fee"
            label={t('plans.usualFee')}
            placeholder="0"
            suffix={asset.currency}
          />
        </Columns>
        <ChoiceField
          control={control}
          name="frequency"
          label={t('plans.frequency')}
          columnCount={2}
          choices={PLAN_FREQUENCIES.map(value => ({
            value,
            label: t(`plans.frequencies.${value}`),
          }))}
        />
        <DateField
          control={control}
          name="startDate"
          label={t('plans.startDate')}
          hint={t('plans.startHint')}
          maxDate={addMonths(portfolio.today, MAX_MONTHS_AHEAD)}
        />
        {stored && (
          <Card isFlush>
            <ListRow
              title={t('plans.pause')}
              subtitle={t('plans.pauseHint')}
              trailing={
                <Toggle label={t('plans.pause')} isOn={stored.isPaused} onChange={changePaused} />
              }
            />
          </Card>
        )}
        <Caption>{t('plans.explanation')}</Caption>
      </FormScroll>
    </FormPage>
  );
}

export default withPosition<ScreenProps<'PlanForm'>>(PlanFormScreen);
