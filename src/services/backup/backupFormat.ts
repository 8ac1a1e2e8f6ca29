import { getLastPriceFields } from '../../domain/holding';
import { compareDates } from '../../domain/ordering';
import type { Portfolio } from '../../domain/portfolio';
import type { RecordLists } from '../../domain/records';
import type { ImportedSnapshot } from '../../domain/snapshots';
import type { Language } from '../preferences';

/** The version of the backup file and of sync payloads. */
export const SCHEMA_VERSION = 1;

export type PortfolioContents = { records: RecordLists; snapshots: readonly ImportedSnapshot[] };

/** A validated backup file. */
export type Backup = PortfolioContents & { exportedAt: string | null; language: Language | null };

/** Serializes the live records and the history. Deleted records never leave the device in a file. */
export function serializeBackup(
  portfolio: Portfolio,
  language: Language | null,
  exportedAt: string,
): string {
  const holdings = [...portfolio.holdings.values()];
  return JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    assets: holdings.map(holding => ({ ...holding.asset, ...getLastPriceFields(holding) })),
    trades: holdings.flatMap(holding => holding.trades),
    prices: holdings.flatMap(holding => holding.prices),
    fxRates: [...portfolio.records.fxRates.values()]
      .filter(rate => !rate.deleted)
      .sort(compareDates),
    splits: holdings.flatMap(holding => holding.splits),
    plans: [...portfolio.records.plans.values()].filter(
      plan => !plan.deleted && portfolio.holdings.has(plan.assetId),
    ),
    snapshots: portfolio.snapshots.map(
      ({ date, totalValueUsd, netContributionUsd, pnlUsd, peakValueUsd, drawdownPct, source }) => ({
        date,
        totalValueUsd,
        netContributionUsd,
        pnlUsd,
        peakValueUsd,
        drawdownPct,
        source,
      }),
    ),
    settings: { language },
  });
}
