import type { TableWrite } from '../../storage/Repository';

/** A condition under which nothing is sent until the user agrees to upload. */
export type SyncQuestion = 'accountChanged' | 'dataRemoved';

export type SyncSettings = {
  syncEnabled: boolean;
  lastSyncAt: string | null;
  syncChangeToken: string | null;
  syncAccountId: string | null;
  /** While false, a sync creates the zone first, even one that the user deleted. */
  syncZoneCreated: boolean;
  syncQuestion: SyncQuestion | null;
  /** Identifies the `syncEntries` held in memory. Setting it to null cancels a sync in flight. */
  syncProgressId: string | null;
};

export const DEFAULT_SYNC_SETTINGS: SyncSettings = {
  syncEnabled: false,
  lastSyncAt: null,
  syncChangeToken: null,
  syncAccountId: null,
  syncZoneCreated: false,
  syncQuestion: null,
  syncProgressId: null,
};

/** Part of a mutation that replaces all records: the next sync then refetches the whole zone. */
export const SYNC_PROGRESS_RESET: { settings: Partial<SyncSettings>; writes: TableWrite[] } = {
  settings: { syncChangeToken: null, syncProgressId: null },
  writes: [{ table: 'syncEntries', clear: true }],
};

export function canSync({ syncEnabled, syncQuestion }: SyncSettings): boolean {
  return syncEnabled && syncQuestion === null;
}
