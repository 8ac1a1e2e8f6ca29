import type { DailyTotals } from './dailyTotals';
import { Decimal } from './decimal';
import { getDrawdownPct } from './drawdown';

export type Snapshot = Omit<DailyTotals, 'marketFactor'> & {
  peakValueUsd: string;
  drawdownPct: number;
  marketIndex: number;
  /** `auto` when written on its own date, `backfill` when filled in or recalculated later. */
  source: 'auto' | 'backfill';
};

/** The part of a backup's snapshot that an import keeps; the rest follows from it. */
export type ImportedSnapshot = Pick<
  Snapshot,
  'date' | 'totalValueUsd' | 'netContributionUsd' | 'source'
>;

type SnapshotSources = {
  today: string;
  /** The snapshot of the day before the first of `days`. */
  preceding: Snapshot | undefined;
  /** Stored snapshots, by date. One that does not change is reused. */
  existing: ReadonlyMap<string, Snapshot>;
  /** Snapshots from a backup, by date. They take precedence on days before today. */
  imported: ReadonlyMap<string, ImportedSnapshot>;
};

type Totals = Pick<Snapshot, 'totalValueUsd' | 'netContributionUsd'>;

function hasSameTotals(left: Totals, right: Totals): boolean {
  return (
    left.totalValueUsd === right.totalValueUsd &&
    left.netContributionUsd === right.netContributionUsd
  );
}

function applyImportedValues(day: DailyTotals, imported: ImportedSnapshot): DailyTotals {
  if (hasSameTotals(day, imported)) return day;
  const { totalValueUsd, netContributionUsd } = imported;
  const pnlUsd = new Decimal(totalValueUsd).minus(netContributionUsd).toFixed();
  return { ...day, totalValueUsd, netContributionUsd, pnlUsd };
}

function isSameSnapshot(left: Snapshot, right: Snapshot): boolean {
  return (
    hasSameTotals(left, right) &&
    left.contributionUsd === right.contributionUsd &&
    left.peakValueUsd === right.peakValueUsd &&
    left.marketIndex === right.marketIndex &&
    left.source === right.source
  );
}

/** Adds the running peak, drawdown and market index to consecutive days. */
export function createSnapshots(
  days: readonly DailyTotals[],
  sources: SnapshotSources,
): Snapshot[] {
  const { today, preceding } = sources;
  let peakValueUsd = preceding?.peakValueUsd;
  let peakValue = Number(peakValueUsd);
  let marketIndex = preceding?.marketIndex ?? 1;

  return days.map(calculatedDay => {
    const imported =
      calculatedDay.date < today ? sources.imported.get(calculatedDay.date) : undefined;
    const day = imported ? applyImportedValues(calculatedDay, imported) : calculatedDay;
    const existing = sources.existing.get(day.date);
    const keptSource =
      imported?.source ?? (existing && hasSameTotals(existing, day) ? existing.source : 'backfill');
    const value = Number(day.totalValueUsd);
    if (peakValueUsd === undefined || value > peakValue) {
      peakValueUsd = day.totalValueUsd;
      peakValue = value;
    }
    // JSON cannot store Infinity.
    marketIndex = Math.min(marketIndex * day.marketFactor, Number.MAX_VALUE);

    const snapshot: Snapshot = {
      date: day.date,
      totalValueUsd: day.totalValueUsd,
      netContributionUsd: day.netContributionUsd,
      pnlUsd: day.pnlUsd,
      contributionUsd: day.contributionUsd,
      peakValueUsd,
      drawdownPct: getDrawdownPct(peakValue, value),
      marketIndex,
      source: day.date === today ? 'auto' : keptSource,
    };
    return existing && isSameSnapshot(existing, snapshot) ? existing : snapshot;
  });
}
