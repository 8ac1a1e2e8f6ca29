import type { SqlDriver } from '../platform/SqlDriver';
import { NewerDatabaseError } from './Repository';

/** The statements that produce one schema version from the one before. */
type Migration = readonly string[];

// There are no foreign keys: sync may deliver a trade before its asset.
const VERSION_1: Migration = [
  `CREATE TABLE assets (
    id TEXT PRIMARY KEY, asset_class TEXT NOT NULL, custom_type TEXT, name TEXT NOT NULL,
    symbol TEXT, currency TEXT NOT NULL, price_mode TEXT NOT NULL, feed_id TEXT,
    is_liability INTEGER NOT NULL,
    created_at TEXT NOT NULL, updated_at TEXT NOT NULL, deleted INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE trades (
    id TEXT PRIMARY KEY, asset_id TEXT NOT NULL, side TEXT NOT NULL, trade_date TEXT NOT NULL,
    quantity TEXT NOT NULL, unit_price TEXT NOT NULL, fee TEXT NOT NULL, currency TEXT NOT NULL,
    usd_rate TEXT NOT NULL, note TEXT,
    created_at TEXT NOT NULL, updated_at TEXT NOT NULL, deleted INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE prices (
    asset_id TEXT, date TEXT, price TEXT NOT NULL, updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL, PRIMARY KEY (asset_id, date)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE fx_rates (
    currency TEXT, date TEXT, usd_per_unit TEXT NOT NULL, fetched_at TEXT NOT NULL,
    deleted INTEGER NOT NULL, PRIMARY KEY (currency, date)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE splits (
    id TEXT PRIMARY KEY, asset_id TEXT NOT NULL, date TEXT NOT NULL,
    numerator INTEGER NOT NULL, denominator INTEGER NOT NULL,
    created_at TEXT NOT NULL, updated_at TEXT NOT NULL, deleted INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE plans (
    id TEXT PRIMARY KEY, asset_id TEXT NOT NULL, amount TEXT NOT NULL, fee TEXT NOT NULL,
    frequency TEXT NOT NULL, start_date TEXT NOT NULL, is_paused INTEGER NOT NULL,
    due_from_date TEXT NOT NULL, skipped_dates TEXT NOT NULL,
    created_at TEXT NOT NULL, updated_at TEXT NOT NULL, deleted INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE positions (
    asset_id TEXT PRIMARY KEY, quantity TEXT NOT NULL, cost_basis_usd TEXT NOT NULL,
    realized_pnl_usd TEXT NOT NULL, invested_usd TEXT NOT NULL, oversold_trades TEXT NOT NULL,
    last_price TEXT, last_price_at TEXT
  ) STRICT`,
  `CREATE TABLE lots (
    asset_id TEXT, sequence INTEGER, buy_trade_id TEXT NOT NULL, open_date TEXT NOT NULL,
    qty_remaining TEXT NOT NULL, cost_usd TEXT NOT NULL, PRIMARY KEY (asset_id, sequence)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE realized_entries (
    asset_id TEXT, sequence INTEGER, sell_trade_id TEXT NOT NULL, sell_date TEXT NOT NULL,
    buy_trade_id TEXT NOT NULL, open_date TEXT NOT NULL, qty TEXT NOT NULL,
    proceeds_usd TEXT NOT NULL, cost_usd TEXT NOT NULL, gain_usd TEXT NOT NULL,
    PRIMARY KEY (asset_id, sequence)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE snapshots (
    date TEXT PRIMARY KEY, total_value_usd TEXT NOT NULL, net_contribution_usd TEXT NOT NULL,
    pnl_usd TEXT NOT NULL, contribution_usd TEXT NOT NULL, peak_value_usd TEXT NOT NULL,
    drawdown_pct TEXT NOT NULL, market_index TEXT NOT NULL, source TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,
  'CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT',
  `CREATE TABLE sync_entries (
    record_name TEXT PRIMARY KEY, system_fields TEXT, version TEXT, skip_reason TEXT
  ) STRICT`,
  'CREATE TABLE import_undo (kind TEXT PRIMARY KEY, document TEXT NOT NULL) STRICT',
];

/** The migration at index n produces schema version n + 1. A released one is never edited. */
const MIGRATIONS: readonly Migration[] = [VERSION_1];

/** Applies the pending migrations in one transaction. Leaves a newer database untouched. */
export async function migrateDatabase(driver: SqlDriver, migrations = MIGRATIONS): Promise<void> {
  const [row] = await driver.query('PRAGMA user_version');
  const storedVersion = Number(row?.user_version);
  if (storedVersion > migrations.length)
    throw new NewerDatabaseError(storedVersion, migrations.length);
  if (storedVersion === migrations.length) return;
  const statements = [
    ...migrations.slice(storedVersion).flat(),
    `PRAGMA user_version = ${migrations.length}`,
  ];
  await driver.executeBatch(statements.map(sql => ({ sql })));
}
