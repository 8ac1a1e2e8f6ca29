import type { TableWrite } from '../../storage/Repository';

export type SyncSettings = {
  syncEnabled: boolean;
  lastSyncAt: string | null;
  syncChangeToken: string | null;
  syncAccountId: string | null;
};

export const DEFAULT_SYNC_SETTINGS: SyncSettings = {
  syncEnabled: false,
  lastSyncAt: null,
  syncChangeToken: null,
  syncAccountId: null,
};

/** Part of a mutation that replaces all records: the next sync then refetches the whole zone. */
export const SYNC_PROGRESS_RESET: { settings: Partial<SyncSettings>; writes: TableWrite[] } = {
  settings: { syncChangeToken: null },
  writes: [{ table: 'syncEntries', clear: true }],
};
