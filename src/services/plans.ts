import { addDays, getLaterDate } from '../domain/dates';
import { getPlanDates, getPlannedTradeId } from '../domain/plans';
import type { Portfolio } from '../domain/portfolio';
import { stampRecord, type Plan } from '../domain/records';
import { fail, succeed, type Result } from '../domain/result';
import type { Failure } from './failures';
import { runMutation, type MutationBase } from './mutation';
import { draftRecord } from './recordDrafts';
import type { ServiceContext } from './ServiceContext';
import { createTradesMutation, type TradeInput } from './trades';

type PlanInput = Pick<Plan, 'id' | 'assetId' | 'amount' | 'fee' | 'frequency' | 'startDate'>;

/** A changed schedule starts after the last logged date, so that it does not reopen the past. */
function getDueFromDate(input: PlanInput, stored: Plan | undefined, portfolio: Portfolio): string {
  if (!stored) return input.startDate;
  if (stored.startDate === input.startDate && stored.frequency === input.frequency)
    return stored.dueFromDate;
  const idPrefix = getPlannedTradeId(stored.id, '');
  const loggedTrades =
    portfolio.holdings.get(stored.assetId)?.trades.filter(trade => trade.id.startsWith(idPrefix)) ??
    [];
  return [
    input.startDate,
    ...(stored.startDate === input.startDate ? [stored.dueFromDate] : []),
    ...loggedTrades.map(trade => addDays(trade.id.slice(idPrefix.length), 1)),
  ].reduce(getLaterDate);
}

export function savePlan(
  context: ServiceContext,
  input: PlanInput,
): Promise<Result<null, Failure>> {
  return runMutation<Failure>(context, base => {
    if (!base.portfolio.holdings.has(input.assetId)) return fail({ code: 'notFound' });
    const stored = base.portfolio.records.plans.get(input.id);
    const plan = draftRecord(base, 'plans', {
      ...input,
      isPaused: stored?.isPaused ?? false,
      dueFromDate: getDueFromDate(input, stored, base.portfolio),
      skippedDates: stored?.skippedDates ?? [],
    });
    return plan.ok ? succeed({ records: { plans: [plan.value] } }) : plan;
  });
}

function changePlan(
  context: ServiceContext,
  planId: string,
  getNextVersion: (plan: Plan, base: MutationBase) => Plan,
): Promise<Result<null, Failure>> {
  return runMutation<Failure>(context, base => {
    const plan = base.portfolio.records.plans.get(planId);
    if (!plan || plan.deleted) return fail({ code: 'notFound' });
    return succeed({
      records: { plans: [stampRecord(getNextVersion(plan, base), base.now, plan)] },
    });
  });
}

/** The dates that pass during a pause never become due. */
export function setPlanPaused(
  context: ServiceContext,
  planId: string,
  isPaused: boolean,
): Promise<Result<null, Failure>> {
  return changePlan(context, planId, (plan, { today }) => ({
    ...plan,
    isPaused,
    dueFromDate:
      plan.isPaused && !isPaused ? getLaterDate(plan.dueFromDate, today) : plan.dueFromDate,
  }));
}

function addSkippedDates(plan: Plan, dates: readonly string[], portfolio: Portfolio): Plan {
  const skippedDates = [...new Set([...plan.skippedDates, ...dates])];
  // Moving `dueFromDate` up to the first open date keeps the list of skipped dates short.
  const { dueDates } = getPlanDates({ ...plan, skippedDates }, portfolio);
  const dueFromDate = dueDates[0] ?? addDays(portfolio.today, 1);
  return { ...plan, dueFromDate, skippedDates: skippedDates.filter(date => date >= dueFromDate) };
}

export function skipPlanDates(
  context: ServiceContext,
  planId: string,
  dates: readonly string[],
): Promise<Result<null, Failure>> {
  return changePlan(context, planId, (plan, { portfolio }) =>
    addSkippedDates(plan, dates, portfolio),
  );
}

export type CatchUp = { trades: TradeInput[]; skippedDates: string[] };

/** Logs some missed dates and skips others, in one transaction. */
export function catchUpPlan(
  context: ServiceContext,
  planId: string,
  { trades, skippedDates }: CatchUp,
): Promise<Result<null, Failure>> {
  return runMutation<Failure>(context, base => {
    const plan = base.portfolio.records.plans.get(planId);
    if (!plan || plan.deleted) return fail({ code: 'notFound' });
    const mutation = createTradesMutation(base, plan.assetId, trades);
    if (!mutation.ok || skippedDates.length === 0) return mutation;
    const plans = [
      stampRecord(addSkippedDates(plan, skippedDates, base.portfolio), base.now, plan),
    ];
    return succeed({ ...mutation.value, records: { ...mutation.value.records, plans } });
  });
}

export function deletePlan(
  context: ServiceContext,
  planId: string,
): Promise<Result<null, Failure>> {
  return changePlan(context, planId, plan => ({ ...plan, deleted: true }));
}
