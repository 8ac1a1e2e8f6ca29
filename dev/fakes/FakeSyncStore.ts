import type {
  SyncAccount,
  SyncError,
  SyncPage,
  SyncRecord,
  SyncResult,
  SyncStore,
} from '../../src/platform/SyncStore';
import { FakeCloudZone } from './FakeCloudZone';

/**
 * Selecting `zoneDeleted` deletes the zone once, so it can be created again. `stalled` answers no
 * request until another mode is selected.
 */
export const SYNC_MODES = [
  'available',
  'offline',
  'noAccount',
  'quotaExceeded',
  'otherAccount',
  'zoneDeleted',
  'failure',
  'stalled',
] as const;
type SyncMode = (typeof SYNC_MODES)[number];

type SyncMethod = keyof SyncStore;

type SyncFault = {
  method: SyncMethod;
  error: SyncError;
  /** The server executes the request, and only the response is lost. */
  isResponseLost?: boolean;
};

/** One device's connection to CloudKit. Pass the same `ownZone` to devices that share an account. */
export class FakeSyncStore implements SyncStore {
  readonly otherZone = new FakeCloudZone('other-account');
  /** Each fault fails the next request of its method. */
  readonly faults: SyncFault[] = [];
  /** Errors by record name, returned for that record of every save. */
  readonly recordErrors = new Map<string, SyncError>();

  private selectedMode: SyncMode = 'available';
  private readonly stalledRequests: (() => void)[] = [];

  constructor(readonly ownZone = new FakeCloudZone()) {}

  get mode(): SyncMode {
    return this.selectedMode;
  }

  set mode(mode: SyncMode) {
    if (mode === this.selectedMode) return;
    if (mode === 'zoneDeleted') this.ownZone.delete('userDeletedZone');
    this.selectedMode = mode;
    this.stalledRequests.splice(0).forEach(resumeRequest => resumeRequest());
  }

  getAccount(): Promise<SyncResult<SyncAccount>> {
    return this.respond<SyncAccount>('getAccount', ({ accountId }) => ({
      value:
        this.mode === 'noAccount'
          ? { status: 'noAccount', accountId: null }
          : { status: 'available', accountId },
    }));
  }

  createZone(): Promise<SyncResult<null>> {
    return this.respond('createZone', zone => {
      zone.create();
      return { value: null };
    });
  }

  fetchChanges(changeToken: string | null): Promise<SyncResult<SyncPage>> {
    return this.respond('fetchChanges', zone => zone.fetchChanges(changeToken));
  }

  saveRecords(records: SyncRecord[]): Promise<SyncResult<SyncResult<SyncRecord>[]>> {
    return this.respond<SyncResult<SyncRecord>[]>('saveRecords', zone =>
      records.length > zone.maxBatchSize
        ? { error: { code: 'limitExceeded' } }
        : { value: records.map(record => this.saveRecord(zone, record)) },
    );
  }

  private saveRecord(zone: FakeCloudZone, record: SyncRecord): SyncResult<SyncRecord> {
    if (this.mode === 'quotaExceeded') return { error: { code: 'quotaExceeded' } };
    const error = this.recordErrors.get(record.recordName);
    return error ? { error } : zone.saveRecord(record);
  }

  private findModeError(method: SyncMethod): SyncError | null {
    if (this.mode === 'offline') return { code: 'networkUnavailable' };
    if (this.mode === 'failure') return { code: 'unknown' };
    if (this.mode === 'noAccount' && method !== 'getAccount') return { code: 'notAuthenticated' };
    return null;
  }

  private async respond<Value>(
    method: SyncMethod,
    executeRequest: (zone: FakeCloudZone) => SyncResult<Value>,
  ): Promise<SyncResult<Value>> {
    if (this.mode === 'stalled')
      await new Promise<void>(resolve => this.stalledRequests.push(resolve));
    const modeError = this.findModeError(method);
    if (modeError) return { error: modeError };

    const zone = this.mode === 'otherAccount' ? this.otherZone : this.ownZone;
    const fault = this.faults.find(candidate => candidate.method === method);
    if (!fault) return executeRequest(zone);
    this.faults.splice(this.faults.indexOf(fault), 1);
    if (fault.isResponseLost) executeRequest(zone);
    return { error: fault.error };
  }
}
