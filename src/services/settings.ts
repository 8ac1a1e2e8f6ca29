import type { Tier } from '../domain/limits';
import type { Repository, TableWrite } from '../storage/Repository';
import type { ImportUndoRow } from '../storage/tables';
import { DEFAULT_SYNC_SETTINGS, type SyncSettings } from './sync/syncSettings';

/** Stored in SQLite, so that a change commits together with the records it concerns. */
export type Settings = SyncSettings & {
  tier: Tier;
  proExpiresAt: string | null;
  refreshDate: string | null;
  refreshesUsed: number;
  lastExportAt: string | null;
  /** Describes the `importUndo` row, which is too large to keep in memory. */
  lastImport: { kind: ImportUndoRow['kind']; importedAt: string } | null;
};

const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_SYNC_SETTINGS,
  tier: 'free',
  proExpiresAt: null,
  refreshDate: null,
  refreshesUsed: 0,
  lastExportAt: null,
  lastImport: null,
};

export async function readSettings(repository: Repository): Promise<Settings> {
  const rows = await repository.readRows('settings');
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(rows.map(({ name, value }) => [name, value])),
  };
}

export function createSettingsWrite(changes: Partial<Settings>): TableWrite {
  return {
    table: 'settings',
    upsert: Object.entries(changes).map(([name, value]) => ({ name, value })),
  };
}
