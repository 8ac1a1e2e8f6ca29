import { nativeSyncStore } from './mockNativeModules';
import { syncStore } from '../../src/platform/ios/syncStore';

function createRecord(recordName: string) {
  return { recordName, payload: '{}', systemFields: null };
}

function createSavedResult(record) {
  return { value: { ...record, systemFields: 'c2F2ZWQ=' } };
}

beforeEach(() => {
  nativeSyncStore.saveRecords.mockImplementation(async recordsJson => ({
    value: JSON.parse(recordsJson).map(createSavedResult),
  }));
});

test('fetches the page that follows the change token', async () => {
  const page = { records: [], deletedRecordNames: [], changeToken: 'Mg==', moreComing: false };
  nativeSyncStore.fetchChanges.mockResolvedValue({ value: page });

  expect(await syncStore.fetchChanges('MQ==')).toEqual({ value: page });
  expect(nativeSyncStore.fetchChanges).toHaveBeenCalledWith('MQ==');
});

test.each([
  ['empty', ''],
  ['reserved', '_trade'],
  ['non-ASCII', 'trade:金'],
  ['256-character', 'a'.repeat(256)],
])(
  'fails the record with the %s name and saves the others in order',
  async (_description, name) => {
    const records = [createRecord('trade:1'), createRecord(name), createRecord('trade:2')];

    expect(await syncStore.saveRecords(records)).toEqual({
      value: [
        createSavedResult(records[0]),
        { error: { code: 'unknown' } },
        createSavedResult(records[2]),
      ],
    });
  },
);

test('returns an error of the whole request with its retry delay', async () => {
  const error = { code: 'requestRateLimited', retryAfterSeconds: 30 };
  nativeSyncStore.saveRecords.mockResolvedValue({ error });

  expect(await syncStore.saveRecords([createRecord('trade:1')])).toEqual({ error });
});

test.each(['getAccount', 'createZone', 'fetchChanges', 'saveRecords'])(
  '%s resolves an unknown error when the native call rejects',
  async methodName => {
    nativeSyncStore[methodName].mockRejectedValue(new Error('Exception in HostFunction'));

    expect(await syncStore[methodName]([])).toEqual({ error: { code: 'unknown' } });
  },
);
