import { addDays, countDaysBetween } from './dates';
import { Decimal } from './decimal';
import type { Holding } from './holding';
import { compareTrades, countThroughDate } from './ordering';
import type { Portfolio } from './portfolio';
import type { Trade } from './records';
import type { Snapshot } from './snapshots';

export type ArchiveDay = Snapshot & { pnlChangeUsd: Decimal };

/** Returns the snapshot of `date` with its change in profit since the day before. */
export function findArchiveDay({ snapshots }: Portfolio, date: string): ArchiveDay | undefined {
  const index = countDaysBetween(snapshots[0]?.date ?? date, date);
  const snapshot = snapshots[index];
  return (
    snapshot && {
      ...snapshot,
      pnlChangeUsd: new Decimal(snapshot.pnlUsd).minus(snapshots[index - 1]?.pnlUsd ?? 0),
    }
  );
}

/** Lists the trades of `date` across all assets, in trade order. */
export function listDayTrades(
  { holdings }: Portfolio,
  date: string,
): { trade: Trade; holding: Holding }[] {
  const previousDate = addDays(date, -1);
  return [...holdings.values()]
    .flatMap(holding => {
      const { trades } = holding;
      return trades
        .slice(countThroughDate(trades, previousDate), countThroughDate(trades, date))
        .map(trade => ({ trade, holding }));
    })
    .sort((left, right) => compareTrades(left.trade, right.trade));
}
