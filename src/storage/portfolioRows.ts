import { getLastPriceFields, type Holding } from '../domain/holding';
import type { Ledger, Lot, RealizedEntry } from '../domain/ledger';
import { compareDates, toSortedList } from '../domain/ordering';
import { listChangedHoldings, restorePortfolio, type Portfolio } from '../domain/portfolio';
import { RECORD_KINDS, type RecordLists } from '../domain/records';
import type { Repository, TableWrite } from './Repository';
import type { PositionRow } from './tables';

const DERIVED_TABLES = ['positions', 'lots', 'realizedEntries', 'snapshots'] as const;

export const CLEAR_PORTFOLIO_WRITES: readonly TableWrite[] = [
  ...RECORD_KINDS,
  ...DERIVED_TABLES,
].map(table => ({
  table,
  clear: true,
}));

function compareSequences(left: { sequence: number }, right: { sequence: number }): number {
  return left.sequence - right.sequence;
}

async function readLedgers(repository: Repository): Promise<Map<string, Ledger>> {
  const ledgers = new Map<string, Ledger & { lots: Lot[]; realizedEntries: RealizedEntry[] }>();
  for (const row of await repository.readRows('positions')) {
    const { assetId, quantity, costBasisUsd, realizedPnlUsd, investedUsd, oversoldTrades } = row;
    const totals = { assetId, quantity, costBasisUsd, realizedPnlUsd, investedUsd, oversoldTrades };
    ledgers.set(assetId, { ...totals, lots: [], realizedEntries: [] });
  }
  for (const lot of await repository.readRows('lots')) ledgers.get(lot.assetId)?.lots.push(lot);
  for (const entry of await repository.readRows('realizedEntries')) {
    ledgers.get(entry.assetId)?.realizedEntries.push(entry);
  }
  for (const { lots, realizedEntries } of ledgers.values()) {
    lots.sort(compareSequences);
    realizedEntries.sort(compareSequences);
  }
  return ledgers;
}

export async function readPortfolio(repository: Repository, today: string): Promise<Portfolio> {
  const records: RecordLists = {
    assets: await repository.readRows('assets'),
    trades: await repository.readRows('trades'),
    prices: await repository.readRows('prices'),
    fxRates: await repository.readRows('fxRates'),
    splits: await repository.readRows('splits'),
    plans: await repository.readRows('plans'),
  };
  const snapshots = toSortedList(await repository.readRows('snapshots'), compareDates);
  return restorePortfolio(records, await readLedgers(repository), snapshots, today);
}

/** Rows are immutable, so a row that is the same object in both lists needs no write. */
function diffRows<Row>(
  previous: readonly Row[],
  next: readonly Row[],
  getKey: (row: Row) => string | number,
): { remove: Row[]; upsert: Row[] } {
  if (previous === next) return { remove: [], upsert: [] };
  const unmatched = new Map(previous.map(row => [getKey(row), row]));
  const upsert = next.filter(row => {
    const isChanged = unmatched.get(getKey(row)) !== row;
    unmatched.delete(getKey(row));
    return isChanged;
  });
  return { remove: [...unmatched.values()], upsert };
}

function toPositionRow(holding: Holding): PositionRow {
  const { assetId, quantity, costBasisUsd, realizedPnlUsd, investedUsd, oversoldTrades } =
    holding.ledger;
  return {
    assetId,
    quantity,
    costBasisUsd,
    realizedPnlUsd,
    investedUsd,
    oversoldTrades,
    ...getLastPriceFields(holding),
  };
}

/** Lists the writes that turn the stored `previous` into `next`, which has `changes` applied. */
export function listPortfolioWrites(
  previous: Portfolio,
  next: Portfolio,
  changes: Partial<RecordLists>,
): TableWrite[] {
  const replaced = listChangedHoldings(previous.holdings, next.holdings);
  const updated = listChangedHoldings(next.holdings, previous.holdings);
  const assetIds = new Set([...replaced, ...updated].map(holding => holding.asset.id));
  const ledgerWrites = [...assetIds].flatMap((assetId): TableWrite[] => {
    const before = previous.holdings.get(assetId)?.ledger;
    const after = next.holdings.get(assetId)?.ledger;
    return [
      { table: 'lots', ...diffRows(before?.lots ?? [], after?.lots ?? [], lot => lot.sequence) },
      {
        table: 'realizedEntries',
        ...diffRows(
          before?.realizedEntries ?? [],
          after?.realizedEntries ?? [],
          entry => entry.sequence,
        ),
      },
    ];
  });
  return [
    ...RECORD_KINDS.map(kind => ({ table: kind, upsert: changes[kind] }) as TableWrite),
    { table: 'positions', remove: replaced.map(toPositionRow), upsert: updated.map(toPositionRow) },
    ...ledgerWrites,
    {
      table: 'snapshots',
      ...diffRows(previous.snapshots, next.snapshots, snapshot => snapshot.date),
    },
  ];
}
