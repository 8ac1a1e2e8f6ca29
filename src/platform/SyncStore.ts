/** `systemFields` is CloudKit's base64 record metadata; null for a record never saved. */
export type SyncRecord = { recordName: string; payload: string; systemFields: string | null };

/** `CKError.Code` case names; any other error is `unknown`. */
export type SyncErrorCode =
  | 'serverRecordChanged'
  | 'unknownItem'
  | 'changeTokenExpired'
  | 'zoneNotFound'
  | 'userDeletedZone'
  | 'quotaExceeded'
  | 'requestRateLimited'
  | 'zoneBusy'
  | 'serviceUnavailable'
  | 'limitExceeded'
  | 'notAuthenticated'
  | 'accountTemporarilyUnavailable'
  | 'networkUnavailable'
  | 'networkFailure'
  | 'unknown';

export type SyncError = {
  code: SyncErrorCode;
  retryAfterSeconds?: number;
  /** The stored version, with `serverRecordChanged`. */
  serverRecord?: SyncRecord;
};

export type SyncResult<Value> = { value: Value } | { error: SyncError };

export type SyncAccount = {
  status: 'available' | 'noAccount' | 'restricted' | 'couldNotDetermine' | 'temporarilyUnavailable';
  accountId: string | null;
};

export type SyncPage = {
  records: SyncRecord[];
  deletedRecordNames: string[];
  changeToken: string;
  moreComing: boolean;
};

/** One zone of the user's CloudKit private database. No method rejects. */
export interface SyncStore {
  getAccount(): Promise<SyncResult<SyncAccount>>;
  createZone(): Promise<SyncResult<null>>;
  fetchChanges(changeToken: string | null): Promise<SyncResult<SyncPage>>;
  /** Resolves one result per record, in input order. */
  saveRecords(records: SyncRecord[]): Promise<SyncResult<SyncResult<SyncRecord>[]>>;
}
