import { USD } from './currencies';
import { listDailyTotals } from './dailyTotals';
import { addDays, getEarlierDate, getLaterDate } from './dates';
import { buildHolding, restoreHolding, type AssetRecords, type Holding } from './holding';
import { findFirstAffectedDate } from './invalidation';
import type { Ledger } from './ledger';
import { getDate } from './ordering';
import { buildRateHistory, hasRate, type RateHistory } from './rates';
import { getRecordKey, mapRecordKinds, RECORD_KINDS } from './records';
import type { RecordLists, RecordMaps, UserRecord } from './records';
import { createSnapshots, type ImportedSnapshot, type Snapshot } from './snapshots';

/** The user's records with everything derived from them. Immutable; unchanged parts are shared. */
export type Portfolio = {
  today: string;
  records: RecordMaps;
  /** The assets that are not deleted, by id. */
  holdings: ReadonlyMap<string, Holding>;
  rates: RateHistory;
  /** One a day, from the first trade through `getValuationDate`. */
  snapshots: readonly Snapshot[];
};

export const EMPTY_PORTFOLIO: Portfolio = {
  today: '',
  records: mapRecordKinds<RecordMaps>(() => new Map()),
  holdings: new Map(),
  rates: new Map(),
  snapshots: [],
};

/** Returns today, or the date of a later trade or split (after travel, or from another device). */
export function getValuationDate({
  today,
  holdings,
}: Pick<Portfolio, 'today' | 'holdings'>): string {
  let date = today;
  for (const { events } of holdings.values()) {
    const lastEvent = events.at(-1);
    if (lastEvent) date = getLaterDate(date, getDate(lastEvent));
  }
  return date;
}

/** Lists the holdings that count in totals: those whose currency has a rate. */
function listValuedHoldings({ holdings, rates }: Pick<Portfolio, 'holdings' | 'rates'>): Holding[] {
  return [...holdings.values()].filter(holding => hasRate(rates, holding.asset.currency));
}

export function countTrades(portfolio: Portfolio): number {
  return [...portfolio.holdings.values()].reduce(
    (count, holding) => count + holding.trades.length,
    0,
  );
}

/** Lists those of `holdings` that `otherHoldings` lacks or holds in another version. */
export function listChangedHoldings(
  holdings: Portfolio['holdings'],
  otherHoldings: Portfolio['holdings'],
): Holding[] {
  return [...holdings.values()].filter(holding => holding !== otherHoldings.get(holding.asset.id));
}

function mergeRecords(records: RecordMaps, changes: Partial<RecordLists>): RecordMaps {
  return mapRecordKinds<RecordMaps>(kind => {
    if (!changes[kind]?.length) return records[kind];
    const merged = new Map<string, UserRecord>(records[kind]);
    for (const record of changes[kind]) merged.set(getRecordKey(record), record);
    return merged;
  });
}

/** Groups the live records of those of `assetIds` that exist and are not deleted. */
function groupByAsset(records: RecordMaps, assetIds: Iterable<string>): Map<string, AssetRecords> {
  const groups = new Map<string, AssetRecords>();
  for (const assetId of assetIds) {
    const asset = records.assets.get(assetId);
    if (asset && !asset.deleted) groups.set(assetId, { asset, trades: [], prices: [], splits: [] });
  }
  if (groups.size === 0) return groups;
  records.trades.forEach(trade => trade.deleted || groups.get(trade.assetId)?.trades.push(trade));
  records.prices.forEach(price => price.deleted || groups.get(price.assetId)?.prices.push(price));
  records.splits.forEach(split => split.deleted || groups.get(split.assetId)?.splits.push(split));
  return groups;
}

function listChangedAssetIds(previous: RecordMaps, changes: Partial<RecordLists>): Set<string> {
  const assetIds = new Set(changes.assets?.map(asset => asset.id));
  for (const kind of ['trades', 'prices', 'splits'] as const) {
    for (const record of changes[kind] ?? []) {
      assetIds.add(record.assetId);
      // An imported or synced version may belong to another asset than the one it replaces.
      const replaced = 'id' in record ? previous[kind].get(record.id) : undefined;
      if (replaced) assetIds.add(replaced.assetId);
    }
  }
  return assetIds;
}

function updateHoldings(
  previous: Portfolio,
  records: RecordMaps,
  changes: Partial<RecordLists>,
): Portfolio['holdings'] {
  const assetIds = listChangedAssetIds(previous.records, changes);
  const groups = groupByAsset(records, assetIds);
  const holdings = new Map(previous.holdings);
  for (const assetId of assetIds) {
    const group = groups.get(assetId);
    if (group) holdings.set(assetId, buildHolding(group, previous.holdings.get(assetId)));
    else holdings.delete(assetId);
  }
  return holdings;
}

/** Keeps the rate history unless a rate record or a holding with a trade outside USD changed. */
function updateRates(
  previous: Portfolio,
  records: RecordMaps,
  holdings: Portfolio['holdings'],
): RateHistory {
  const changedHoldings = [
    ...listChangedHoldings(previous.holdings, holdings),
    ...listChangedHoldings(holdings, previous.holdings),
  ];
  const isUnaffected =
    records.fxRates === previous.records.fxRates &&
    changedHoldings.every(({ trades }) => trades.every(trade => trade.currency === USD));
  return isUnaffected
    ? previous.rates
    : buildRateHistory(holdings.values(), records.fxRates.values());
}

function updateSnapshots(
  previous: Portfolio,
  next: Omit<Portfolio, 'snapshots'>,
  importedSnapshots: readonly ImportedSnapshot[],
): readonly Snapshot[] {
  const holdings = listValuedHoldings(next);
  const firstTradeDates = holdings.flatMap(holding => holding.countedTrades[0]?.tradeDate ?? []);
  if (firstTradeDates.length === 0) return [];

  const firstDate = firstTradeDates.reduce(getEarlierDate);
  const lastStored = previous.snapshots.at(-1);
  const firstMissingDate = lastStored ? addDays(lastStored.date, 1) : firstDate;
  const firstAffectedDate = findFirstAffectedDate(previous, next) ?? next.today;
  const startDate = getLaterDate(
    firstDate,
    [firstMissingDate, firstAffectedDate, next.today].reduce(getEarlierDate),
  );

  const kept = previous.snapshots.filter(({ date }) => date >= firstDate && date < startDate);
  const replaced = previous.snapshots.filter(({ date }) => date >= startDate);
  const days = listDailyTotals(holdings, next.rates, startDate, getValuationDate(next));
  return kept.concat(
    createSnapshots(days, {
      today: next.today,
      preceding: kept.at(-1),
      existing: new Map(replaced.map(snapshot => [snapshot.date, snapshot])),
      imported: new Map(importedSnapshots.map(snapshot => [snapshot.date, snapshot])),
    }),
  );
}

function isCurrent(portfolio: Portfolio, today: string): boolean {
  const last = portfolio.snapshots.at(-1);
  return portfolio.today === today && (!last || (last.date === today && last.source === 'auto'));
}

/**
 * Applies new versions of records and advances to `today`. Only the ledgers of the changed assets,
 * and the snapshots from the first affected date, are recalculated.
 */
export function updatePortfolio(
  previous: Portfolio,
  changes: Partial<RecordLists>,
  today: string,
  importedSnapshots: readonly ImportedSnapshot[] = [],
): Portfolio {
  if (isCurrent(previous, today) && RECORD_KINDS.every(kind => !changes[kind]?.length))
    return previous;
  const records = mergeRecords(previous.records, changes);
  const holdings = updateHoldings(previous, records, changes);
  const rates = updateRates(previous, records, holdings);
  const next = { today, records, holdings, rates };
  return { ...next, snapshots: updateSnapshots(previous, next, importedSnapshots) };
}

export function buildPortfolio(records: Partial<RecordLists>, today: string): Portfolio {
  return updatePortfolio(EMPTY_PORTFOLIO, records, today);
}

/** Reassembles a stored portfolio without recalculating it. Its snapshots may end before `today`. */
export function restorePortfolio(
  recordLists: RecordLists,
  ledgers: ReadonlyMap<string, Ledger>,
  snapshots: readonly Snapshot[],
  today: string,
): Portfolio {
  const records = mergeRecords(EMPTY_PORTFOLIO.records, recordLists);
  const holdings = new Map<string, Holding>();
  for (const [assetId, group] of groupByAsset(records, records.assets.keys())) {
    const ledger = ledgers.get(assetId);
    if (!ledger) throw new Error(`No stored ledger for assetId ${assetId}`);
    holdings.set(assetId, restoreHolding(group, ledger));
  }
  const rates = buildRateHistory(holdings.values(), records.fxRates.values());
  return { today, records, holdings, rates, snapshots };
}
