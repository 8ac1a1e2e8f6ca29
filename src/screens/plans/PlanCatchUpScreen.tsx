import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { withPosition, type PositionProps } from '../../components/assets/withPosition';
import Caption from '../../components/common/Caption';
import GroupedItem from '../../components/common/GroupedItem';
import LinkButton from '../../components/common/LinkButton';
import FormPage from '../../components/forms/FormPage';
import FormScroll from '../../components/forms/FormScroll';
import { useDialogs } from '../../components/overlays/useDialogs';
import CatchUpDateRow from '../../components/plans/CatchUpDateRow';
import {
  createCatchUpSchema,
  isLogged,
  type CatchUpValues,
} from '../../components/plans/catchUpSchema';
import { findRateOnOrBefore } from '../../domain/rates';
import { isAmountOnly } from '../../domain/tradeEntry';
import { useTypedNumbers } from '../../hooks/useTypedNumbers';
import type { ScreenProps } from '../../navigation/routes';
import { catchUpPlan, type CatchUp } from '../../services/plans';
import { useLocalizer } from '../../store/FormatterContext';
import { useServiceContext } from '../../store/ServicesContext';

function PlanCatchUpScreen({
  route,
  portfolio,
  position,
}: ScreenProps<'PlanCatchUp'> & PositionProps) {
  const { plan, dueDates } = route.params;
  const { name, currency } = position.asset;
  const { t, formatMoney } = useLocalizer();
  const context = useServiceContext();
  const numbers = useTypedNumbers();
  const { reportResult } = useDialogs();
  const hasPrice = !isAmountOnly(position);
  const [rows] = useState(() =>
    dueDates.map(date => {
      const rate = findRateOnOrBefore(portfolio.rates, currency, date);
      return {
        date,
        price: hasPrice ? '' : '1',
        usdRate: rate ? numbers.toText(rate.usdPerUnit) : '',
        isSkipped: false,
      };
    }),
  );
  const form = useForm<CatchUpValues, unknown, CatchUp>({
    defaultValues: { rows },
    resolver: zodResolver(createCatchUpSchema(plan, currency, numbers)),
  });
  const { control } = form;
  const { loggedCount, skippedCount } = useWatch({
    control,
    name: 'rows',
    compute: current => ({
      loggedCount: current.filter(isLogged).length,
      skippedCount: current.filter(row => row.isSkipped).length,
    }),
  });

  function skipRemainingDates(): void {
    form.setValue(
      'rows',
      form.getValues('rows').map(row => ({ ...row, isSkipped: !isLogged(row) })),
      { shouldDirty: true },
    );
  }

  async function submit({ trades, skippedDates }: CatchUp): Promise<boolean> {
    const message =
      trades.length > 0 ? t('plans.logged', { count: trades.length }) : t('plans.skipped');
    return reportResult(await catchUpPlan(context, plan.id, { trades, skippedDates }), message);
  }

  return (
    <FormPage
      form={form}
      isRecordMissing={portfolio.records.plans.get(plan.id)?.deleted}
      title={t('plans.catchUp')}
      subtitle={`${name} · ${t(`plans.schedules.${plan.frequency}`, { amount: formatMoney(plan.amount, { currency }) })}`}
      submitLabel={loggedCount > 0 ? t('plans.logCount', { count: loggedCount }) : t('common.save')}
      isSubmitDisabled={loggedCount + skippedCount === 0}
      onSubmit={submit}
    >
      <FormScroll
        items={rows}
        keyExtractor={row => row.date}
        renderItem={({ item, index }) => (
          <GroupedItem index={index} count={rows.length}>
            <CatchUpDateRow
              control={control}
              index={index}
              date={item.date}
              currency={currency}
              hasPrice={hasPrice}
            />
          </GroupedItem>
        )}
      >
        <Caption>{t(hasPrice ? 'plans.catchUpHint' : 'plans.catchUpCashHint')}</Caption>
        {hasPrice && <LinkButton label={t('plans.skipRemaining')} onPress={skipRemainingDates} />}
      </FormScroll>
    </FormPage>
  );
}

export default withPosition<ScreenProps<'PlanCatchUp'>>(PlanCatchUpScreen);
