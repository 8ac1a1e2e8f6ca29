import type { SyncAccount, SyncPage, SyncRecord, SyncResult, SyncStore } from '../SyncStore';
import NativeSyncStore from './specs/NativeSyncStore';

/** Printable ASCII without a leading underscore. `CKRecord.ID` raises on an invalid name. */
const RECORD_NAME_PATTERN = /^(?!_)[ -~]{1,255}$/;

const UNKNOWN_ERROR: SyncResult<never> = { error: { code: 'unknown' } };

function hasValidName(record: SyncRecord): boolean {
  return RECORD_NAME_PATTERN.test(record.recordName);
}

async function callNativeModule<Value>(call: () => Promise<object>): Promise<SyncResult<Value>> {
  try {
    return (await call()) as SyncResult<Value>;
  } catch {
    return UNKNOWN_ERROR;
  }
}

export const syncStore: SyncStore = {
  getAccount: () => callNativeModule<SyncAccount>(() => NativeSyncStore.getAccount()),

  createZone: () => callNativeModule<null>(() => NativeSyncStore.createZone()),

  fetchChanges: changeToken =>
    callNativeModule<SyncPage>(() => NativeSyncStore.fetchChanges(changeToken)),

  async saveRecords(records) {
    const validRecords = records.filter(hasValidName);
    const result = await callNativeModule<SyncResult<SyncRecord>[]>(() =>
      NativeSyncStore.saveRecords(JSON.stringify(validRecords)),
    );
    if ('error' in result) {
      return result;
    }
    const resultsByRecord = new Map(
      validRecords.map((record, index) => [record, result.value[index]]),
    );
    return { value: records.map(record => resultsByRecord.get(record) ?? UNKNOWN_ERROR) };
  },
};
