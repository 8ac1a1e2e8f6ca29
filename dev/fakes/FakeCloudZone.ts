import type { SyncPage, SyncRecord, SyncResult } from '../../src/platform/SyncStore';

/** `payload` is null for a removed record. The change tag is the index in the change log. */
type Change = { recordName: string; payload: string | null; changeTag: number };

/** The server side of one account's CloudKit zone. Several `FakeSyncStore`s can share it. */
export class FakeCloudZone {
  pageSize = 200;
  maxBatchSize = 400;
  /** Saving a new record beyond this count fails with `quotaExceeded`. */
  maxRecordCount = Infinity;

  private absenceCode: 'zoneNotFound' | 'userDeletedZone' | null = 'zoneNotFound';
  private tokenGeneration = 0;
  private readonly changeLog: Change[] = [];
  private readonly latestChanges = new Map<string, Change>();

  constructor(readonly accountId = 'account') {}

  create(): void {
    this.absenceCode = null;
  }

  /** Removes the zone, as the user does in Settings or as a reset of the encryption keys does. */
  delete(absenceCode: 'zoneNotFound' | 'userDeletedZone'): void {
    this.absenceCode = absenceCode;
    this.latestChanges.clear();
    this.expireTokens();
  }

  expireTokens(): void {
    this.tokenGeneration++;
  }

  getPayload(recordName: string): string | null {
    return this.latestChanges.get(recordName)?.payload ?? null;
  }

  listRecordNames(): string[] {
    return [...this.latestChanges.keys()].filter(name => this.getPayload(name) !== null).sort();
  }

  /** Stores `payload` without a conflict check; null removes the record. */
  writeRecord(recordName: string, payload: string | null): SyncRecord {
    const change = { recordName, payload, changeTag: this.changeLog.length };
    this.changeLog.push(change);
    this.latestChanges.set(recordName, change);
    return this.toSyncRecord(change);
  }

  fetchChanges(changeToken: string | null): SyncResult<SyncPage> {
    if (this.absenceCode) return { error: { code: this.absenceCode } };
    const tokenPrefix = `${this.accountId}/${this.tokenGeneration}/`;
    if (changeToken !== null && !changeToken.startsWith(tokenPrefix))
      return { error: { code: 'changeTokenExpired' } };

    const changes: Change[] = [];
    let index = changeToken === null ? 0 : Number(changeToken.slice(tokenPrefix.length));
    while (index < this.changeLog.length && changes.length < this.pageSize) {
      const change = this.changeLog[index++];
      if (change && change === this.latestChanges.get(change.recordName)) changes.push(change);
    }
    return {
      value: {
        records: changes
          .filter(change => change.payload !== null)
          .map(change => this.toSyncRecord(change)),
        deletedRecordNames: changes
          .filter(change => change.payload === null)
          .map(change => change.recordName),
        changeToken: `${tokenPrefix}${index}`,
        moreComing: index < this.changeLog.length,
      },
    };
  }

  /** Saves under CloudKit's `ifServerRecordUnchanged` policy. */
  saveRecord({ recordName, payload, systemFields }: SyncRecord): SyncResult<SyncRecord> {
    if (this.absenceCode) return { error: { code: this.absenceCode } };
    const stored = this.latestChanges.get(recordName);
    if (stored && stored.payload !== null) {
      const serverRecord = this.toSyncRecord(stored);
      if (serverRecord.systemFields !== systemFields)
        return { error: { code: 'serverRecordChanged', serverRecord } };
    } else if (systemFields !== null) {
      return { error: { code: 'unknownItem' } };
    } else if (this.latestChanges.size >= this.maxRecordCount) {
      return { error: { code: 'quotaExceeded' } };
    }
    return { value: this.writeRecord(recordName, payload) };
  }

  private toSyncRecord({ recordName, payload, changeTag }: Change): SyncRecord {
    return { recordName, payload: payload ?? '', systemFields: `${this.accountId}#${changeTag}` };
  }
}
