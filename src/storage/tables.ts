import type { LedgerTotals, Lot, RealizedEntry } from '../domain/ledger';
import type { RecordTypes } from '../domain/records';
import type { Snapshot } from '../domain/snapshots';

/** `lastPrice` and `lastPriceAt` mirror the asset's newest price record. */
export type PositionRow = LedgerTotals & { lastPrice: string | null; lastPriceAt: string | null };

export type SettingRow = { name: string; value: unknown };

/** What this device knows of one record in iCloud. */
export type SyncEntry = {
  recordName: string;
  systemFields: string | null;
  /**
   * Identifies the version that iCloud holds; a local record with another version is pending. While
   * `skipReason` is set, it is the whole payload.
   */
  version: string | null;
  /** Set when the iCloud record was skipped, so that it is reported and never overwritten. */
  skipReason: string | null;
};

/** A JSON document that reverses the last import. The table holds at most one row. */
export type ImportUndoRow = { kind: 'backup' | 'csv'; document: string };

export type TableRows = RecordTypes & {
  positions: PositionRow;
  lots: Lot;
  realizedEntries: RealizedEntry;
  snapshots: Snapshot;
  settings: SettingRow;
  syncEntries: SyncEntry;
  importUndo: ImportUndoRow;
};
export type TableName = keyof TableRows;

/** `json` columns hold JSON text, which also keeps every digit of a double. */
export type ColumnType = 'text' | 'integer' | 'boolean' | 'json';

type TableDefinition<Row> = {
  key: readonly (keyof Row & string)[];
  columns: Record<keyof Row, ColumnType>;
};

const METADATA = { id: 'text', createdAt: 'text', updatedAt: 'text', deleted: 'boolean' } as const;

/** Row properties by table. SQL names are the same in snake case. */
export const TABLES: { [Name in TableName]: TableDefinition<TableRows[Name]> } = {
  assets: {
    key: ['id'],
    columns: {
      ...METADATA,
      assetClass: 'text',
      customType: 'text',
      name: 'text',
      symbol: 'text',
      currency: 'text',
      priceMode: 'text',
      feedId: 'text',
      isLiability: 'boolean',
    },
  },
  trades: {
    key: ['id'],
    columns: {
      ...METADATA,
      assetId: 'text',
      side: 'text',
      tradeDate: 'text',
      quantity: 'text',
      unitPrice: 'text',
      fee: 'text',
      currency: 'text',
      usdRate: 'text',
      note: 'text',
    },
  },
  prices: {
    key: ['assetId', 'date'],
    columns: {
      assetId: 'text',
      date: 'text',
      price: 'text',
      updatedAt: 'text',
      deleted: 'boolean',
    },
  },
  fxRates: {
    key: ['currency', 'date'],
    columns: {
      currency: 'text',
      date: 'text',
      usdPerUnit: 'text',
      fetchedAt: 'text',
      deleted: 'boolean',
    },
  },
  splits: {
    key: ['id'],
    columns: {
      ...METADATA,
      assetId: 'text',
      date: 'text',
      numerator: 'integer',
      denominator: 'integer',
    },
  },
  plans: {
    key: ['id'],
    columns: {
      ...METADATA,
      assetId: 'text',
      amount: 'text',
      fee: 'text',
      frequency: 'text',
      startDate: 'text',
      isPaused: 'boolean',
      dueFromDate: 'text',
      skippedDates: 'json',
    },
  },
  positions: {
    key: ['assetId'],
    columns: {
      assetId: 'text',
      quantity: 'text',
      costBasisUsd: 'text',
      realizedPnlUsd: 'text',
      investedUsd: 'text',
      oversoldTrades: 'json',
      lastPrice: 'text',
      lastPriceAt: 'text',
    },
  },
  lots: {
    key: ['assetId', 'sequence'],
    columns: {
      assetId: 'text',
      sequence: 'integer',
      buyTradeId: 'text',
      openDate: 'text',
      qtyRemaining: 'text',
      costUsd: 'text',
    },
  },
  realizedEntries: {
    key: ['assetId', 'sequence'],
    columns: {
      assetId: 'text',
      sequence: 'integer',
      sellTradeId: 'text',
      sellDate: 'text',
      buyTradeId: 'text',
      openDate: 'text',
      qty: 'text',
      proceedsUsd: 'text',
      costUsd: 'text',
      gainUsd: 'text',
    },
  },
  snapshots: {
    key: ['date'],
    columns: {
      date: 'text',
      totalValueUsd: 'text',
      netContributionUsd: 'text',
      pnlUsd: 'text',
      contributionUsd: 'text',
      peakValueUsd: 'text',
      drawdownPct: 'json',
      marketIndex: 'json',
      source: 'text',
    },
  },
  settings: { key: ['name'], columns: { name: 'text', value: 'json' } },
  syncEntries: {
    key: ['recordName'],
    columns: { recordName: 'text', systemFields: 'text', version: 'text', skipReason: 'text' },
  },
  importUndo: { key: ['kind'], columns: { kind: 'text', document: 'text' } },
};
