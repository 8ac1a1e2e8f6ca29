import { addDays, addMonths, countDaysBetween } from './dates';
import type { Portfolio } from './portfolio';
import { memoizeByIdentity } from './memoize';
import { compareText } from './ordering';
import { getDatedKey, type Asset, type Plan } from './records';

export type PlanStatus = {
  plan: Plan;
  asset: Asset;
  /** Scheduled dates through today that are neither logged nor skipped, oldest first. */
  dueDates: readonly string[];
  nextDate: string;
};

const INTERVAL_DAYS = { daily: 1, weekly: 7, biweekly: 14 };
const MAX_DAYS_PER_MONTH = 31;

/** Both devices derive the same id for a plan's date, so logging it twice gives one trade. */
export function getPlannedTradeId(planId: string, date: string): string {
  return getDatedKey(planId, date);
}

function getScheduledDate({ startDate, frequency }: Plan, index: number): string {
  return frequency === 'monthly'
    ? addMonths(startDate, index)
    : addDays(startDate, index * INTERVAL_DAYS[frequency]);
}

/** Returns the dates due through today, ignoring a pause, and the first open date after today. */
export function getPlanDates(
  plan: Plan,
  portfolio: Portfolio,
): Pick<PlanStatus, 'dueDates' | 'nextDate'> {
  const skippedDates = new Set(plan.skippedDates);
  const intervalDays =
    plan.frequency === 'monthly' ? MAX_DAYS_PER_MONTH : INTERVAL_DAYS[plan.frequency];
  const firstIndex = Math.max(
    0,
    Math.floor(countDaysBetween(plan.startDate, plan.dueFromDate) / intervalDays),
  );
  const dueDates: string[] = [];
  for (let index = firstIndex; ; index++) {
    const date = getScheduledDate(plan, index);
    const trade = portfolio.records.trades.get(getPlannedTradeId(plan.id, date));
    if (date < plan.dueFromDate || skippedDates.has(date) || (trade && !trade.deleted)) continue;
    if (date > portfolio.today) return { dueDates, nextDate: date };
    dueDates.push(date);
  }
}

/** Lists the plans of live assets, the earliest open date first. A paused plan has nothing due. */
export const listPlanStatuses = memoizeByIdentity((portfolio: Portfolio): readonly PlanStatus[] =>
  [...portfolio.records.plans.values()]
    .flatMap(plan => {
      const asset = portfolio.holdings.get(plan.assetId)?.asset;
      if (plan.deleted || !asset) return [];
      const { dueDates, nextDate } = getPlanDates(plan, portfolio);
      return [{ plan, asset, dueDates: plan.isPaused ? [] : dueDates, nextDate }];
    })
    .sort((left, right) =>
      compareText(left.dueDates[0] ?? left.nextDate, right.dueDates[0] ?? right.nextDate),
    ),
);
