import type { TableName, TableRows } from './tables';

/** Applied in this order: `clear`, `remove` (matched by key), `upsert`. */
export type TableWrite = {
  [Name in TableName]: {
    table: Name;
    clear?: boolean;
    remove?: readonly TableRows[Name][];
    upsert?: readonly TableRows[Name][];
  };
}[TableName];

export interface Repository {
  /** Resolves every row of `table`, in no guaranteed order. */
  readRows<Name extends TableName>(table: Name): Promise<TableRows[Name][]>;
  /** Applies all of `writes` in order, or rejects and applies none. */
  commit(writes: readonly TableWrite[]): Promise<void>;
}

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`storedVersion ${storedVersion} is above supportedVersion ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}
