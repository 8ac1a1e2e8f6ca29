import type { SyncStore } from '../../src/platform/SyncStore';

/** A device that is not signed in to iCloud. */
export class FakeSyncStore implements SyncStore {
  getAccount: SyncStore['getAccount'] = () =>
    Promise.resolve({ value: { status: 'noAccount', accountId: null } });
  createZone: SyncStore['createZone'] = () =>
    Promise.resolve({ error: { code: 'notAuthenticated' } });
  fetchChanges: SyncStore['fetchChanges'] = () =>
    Promise.resolve({ error: { code: 'notAuthenticated' } });
  saveRecords: SyncStore['saveRecords'] = () =>
    Promise.resolve({ error: { code: 'notAuthenticated' } });
}
