import { addMonths, countDaysBetween, getEarlierDate, getMonth } from './dates';
import { ZERO, type Decimal } from './decimal';
import type { Holding } from './holding';
import { parseTrade } from './tradeAmounts';

export type Habit = {
  firstBuyDate: string | null;
  dcaDayCount: number;
  buyDates: ReadonlySet<string>;
  /** Consecutive months with a buy, through this month or, while it has none yet, the last. */
  streakMonthCount: number;
  /** The last twelve months, oldest first. */
  monthlyBuys: readonly { month: string; costUsd: Decimal }[];
};

const CHARTED_MONTH_COUNT = 12;

function countStreakMonths(buyDates: ReadonlySet<string>, today: string): number {
  const buyMonths = new Set([...buyDates].map(getMonth));
  const startOffset = buyMonths.has(getMonth(today)) ? 0 : 1;
  let monthCount = 0;
  while (buyMonths.has(getMonth(addMonths(today, -startOffset - monthCount)))) monthCount++;
  return monthCount;
}

/** Summarizes the buys of every holding that is not a liability. */
export function calculateHabit(holdings: readonly Holding[], today: string): Habit {
  const months = Array.from({ length: CHARTED_MONTH_COUNT }, (_, index) =>
    getMonth(addMonths(today, index + 1 - CHARTED_MONTH_COUNT)),
  );
  const firstChartedDate = `${months[0]}-01`;
  const costByMonth = new Map<string, Decimal>();
  const buyDates = new Set<string>();
  for (const holding of holdings) {
    if (holding.asset.isLiability) continue;
    for (const trade of holding.trades) {
      if (trade.side !== 'buy') continue;
      buyDates.add(trade.tradeDate);
      if (trade.tradeDate < firstChartedDate) continue;
      const month = getMonth(trade.tradeDate);
      costByMonth.set(
        month,
        parseTrade(trade, false).amountUsd.plus(costByMonth.get(month) ?? ZERO),
      );
    }
  }
  const firstBuyDate = buyDates.size > 0 ? [...buyDates].reduce(getEarlierDate) : null;
  return {
    firstBuyDate,
    dcaDayCount: firstBuyDate === null ? 0 : countDaysBetween(firstBuyDate, today) + 1,
    buyDates,
    streakMonthCount: countStreakMonths(buyDates, today),
    monthlyBuys: months.map(month => ({ month, costUsd: costByMonth.get(month) ?? ZERO })),
  };
}
