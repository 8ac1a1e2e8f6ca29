import { createAsset } from '../support/records';
import {
  createBaseRecords,
  createBuys,
  enableSync,
  getPhase,
  getQuantities,
  listSentBatches,
  openDevice,
  openSyncedDevice,
  openSyncedPair,
  relaunchDevice,
  runDuringRequest,
  saveTestTrade,
  syncInOrder,
  waitForSync,
} from './devices';

const BASE_RECORD_NAMES = ['assets:asset', 'trades:trade'];

describe.each(['getAccount', 'createZone', 'fetchChanges', 'saveRecords'])('%s', method => {
  test.each([
    ['networkUnavailable', 'offline'],
    ['networkFailure', 'offline'],
    ['notAuthenticated', 'notSignedIn'],
    ['accountTemporarilyUnavailable', 'notSignedIn'],
    ['quotaExceeded', 'quotaExceeded'],
    ['requestRateLimited', 'failed'],
    ['zoneBusy', 'failed'],
    ['serviceUnavailable', 'failed'],
    ['unknown', 'failed'],
  ])('failing with %s shows %s and keeps changes pending', async (code, phase) => {
    const device = await openDevice({ records: createBaseRecords() });
    device.syncStore.faults.push({ method, error: { code } });
    await enableSync(device);
    expect(getPhase(device)).toBe(phase);
    expect(device.context.store.getState().settings.lastSyncAt).toBeNull();
    await syncInOrder(device);
    expect(device.zone.listRecordNames()).toEqual(BASE_RECORD_NAMES);
  });
});

test.each([
  ['noAccount', 'notSignedIn'],
  ['restricted', 'notSignedIn'],
  ['temporarilyUnavailable', 'notSignedIn'],
  ['couldNotDetermine', 'failed'],
])('the account status %s shows %s and keeps the data', async (status, phase) => {
  const device = await openSyncedDevice({ records: createBaseRecords() });
  device.syncStore.getAccount.mockResolvedValueOnce({ value: { status, accountId: null } });
  await syncInOrder(device);
  expect(getPhase(device)).toBe(phase);
  expect(getQuantities(device)).toEqual({ trade: '1' });
});

test.each([
  ['available', 'upToDate'],
  ['offline', 'offline'],
  ['noAccount', 'notSignedIn'],
  ['quotaExceeded', 'quotaExceeded'],
  ['failure', 'failed'],
])('the mode %s shows %s', async (mode, phase) => {
  const device = await openDevice({ records: createBaseRecords() });
  device.syncStore.mode = mode;
  await enableSync(device);
  expect(getPhase(device)).toBe(phase);
});

test('without a connection no request is made', async () => {
  const device = await openDevice();
  device.context.dependencies.network.isConnected = false;
  await enableSync(device);
  expect(getPhase(device)).toBe('offline');
  expect(device.syncStore.getAccount).not.toHaveBeenCalled();
});

test('a defect is recorded and shown as a failure', async () => {
  const device = await openSyncedDevice();
  const recordError = jest.spyOn(device.context.dependencies.crashReporter, 'recordError');
  device.syncStore.fetchChanges.mockRejectedValueOnce(new TypeError('defect'));
  await syncInOrder(device);
  expect(getPhase(device)).toBe('failed');
  expect(recordError).toHaveBeenCalledWith(new TypeError('defect'));
});

test('a save whose response was lost is not repeated', async () => {
  const device = await openDevice({ records: createBaseRecords() });
  const error = { code: 'networkFailure' };
  device.syncStore.faults.push({ method: 'saveRecords', error, isResponseLost: true });
  await enableSync(device);
  await syncInOrder(device);
  expect(listSentBatches(device)).toEqual([BASE_RECORD_NAMES]);
  expect(getPhase(device)).toBe('upToDate');
});

test('one refused record does not block later batches', async () => {
  const device = await openDevice({ records: { trades: createBuys(250) } });
  device.syncStore.recordErrors.set('trades:buy-0', { code: 'unknown' });
  await enableSync(device);
  expect(device.zone.listRecordNames()).toHaveLength(249);
  expect(getPhase(device)).toBe('failed');
});

test('quotaExceeded within a batch leaves only the unsaved records pending', async () => {
  const device = await openDevice({ records: createBaseRecords() });
  device.zone.maxRecordCount = 1;
  await enableSync(device);
  expect(getPhase(device)).toBe('quotaExceeded');
  device.zone.maxRecordCount = Infinity;
  await syncInOrder(device);
  expect(listSentBatches(device)).toEqual([BASE_RECORD_NAMES, ['trades:trade']]);
});

describe('limitExceeded', () => {
  test('halves the batch', async () => {
    const device = await openDevice({ records: { trades: createBuys(200) } });
    device.zone.maxBatchSize = 60;
    await enableSync(device);
    expect(listSentBatches(device).map(batch => batch.length)).toEqual([200, 100, 50, 50, 50, 50]);
  });

  test('fails for a batch of one', async () => {
    const device = await openDevice({ records: createBaseRecords() });
    device.zone.maxBatchSize = 0;
    await enableSync(device);
    expect(getPhase(device)).toBe('failed');
  });
});

describe('serverRecordChanged', () => {
  async function createConflict(firstTime) {
    const [first, second] = await openSyncedPair();
    first.clock.setTime(firstTime);
    await saveTestTrade(first, 'trade', 2);
    await saveTestTrade(second, 'trade', 3);
    runDuringRequest(first, 'fetchChanges', () => syncInOrder(second));
    await syncInOrder(first);
    return [first, second];
  }

  test('resends a later local version', async () => {
    const [, second] = await createConflict('2025-06-15T10:01Z');
    await syncInOrder(second);
    expect(getQuantities(second)).toEqual({ trade: '2' });
  });

  test('applies a later server version', async () => {
    const [first] = await createConflict('2025-06-15T09:59Z');
    expect(getQuantities(first)).toEqual({ trade: '3' });
    expect(listSentBatches(first)).toEqual([['trades:trade']]);
  });
});

describe('unknownItem', () => {
  test('resends without system fields', async () => {
    const device = await openSyncedDevice({ records: createBaseRecords() });
    await saveTestTrade(device, 'trade', 2);
    runDuringRequest(device, 'fetchChanges', () => device.zone.writeRecord('trades:trade', null));
    await syncInOrder(device);
    expect(device.zone.listRecordNames()).toEqual(BASE_RECORD_NAMES);
  });

  test('fails after three resends', async () => {
    const device = await openDevice({ records: { assets: [createAsset()] } });
    device.syncStore.recordErrors.set('assets:asset', { code: 'unknownItem' });
    await enableSync(device);
    expect(listSentBatches(device)).toHaveLength(4);
    expect(getPhase(device)).toBe('failed');
  });
});

describe('changeTokenExpired', () => {
  test('refetches the zone and sends nothing again', async () => {
    const [first, second] = await openSyncedPair();
    await saveTestTrade(first, 'added', 2);
    await syncInOrder(first);
    first.zone.expireTokens();
    await syncInOrder(second);
    expect(getQuantities(second)).toEqual({ trade: '1', added: '2' });
    expect(listSentBatches(second)).toEqual([]);
  });

  test('uploads what a zone recreated by another device lacks', async () => {
    const [first, second] = await openSyncedPair();
    await saveTestTrade(second, 'added', 2);
    await syncInOrder(second);
    first.zone.delete('zoneNotFound');
    await syncInOrder(first, second, first);
    expect(getQuantities(first)).toEqual({ trade: '1', added: '2' });
  });
});

describe('zoneNotFound', () => {
  test('creates the zone and uploads everything', async () => {
    const device = await openSyncedDevice({ records: createBaseRecords() });
    device.zone.delete('zoneNotFound');
    await syncInOrder(device);
    expect(device.zone.listRecordNames()).toEqual(BASE_RECORD_NAMES);
  });

  test('fails if the zone stays missing', async () => {
    const device = await openSyncedDevice();
    device.syncStore.fetchChanges.mockResolvedValue({ error: { code: 'zoneNotFound' } });
    await syncInOrder(device);
    expect(getPhase(device)).toBe('failed');
  });
});

describe.each([
  ['zoneDeleted', 'dataRemoved', 'ownZone'],
  ['otherAccount', 'accountChanged', 'otherZone'],
])('in mode %s', (mode, phase, zoneName) => {
  async function openAskingDevice() {
    const device = await openSyncedDevice({ records: createBaseRecords() });
    device.syncStore.mode = mode;
    await syncInOrder(device);
    return device;
  }

  function listUploadedNames({ syncStore }) {
    return syncStore[zoneName].listRecordNames();
  }

  test(`shows ${phase} and keeps the local data`, async () => {
    const device = await openAskingDevice();
    expect(getPhase(device)).toBe(phase);
    expect(getQuantities(device)).toEqual({ trade: '1' });
  });

  test('still asks and uploads nothing after a relaunch', async () => {
    const device = await relaunchDevice(await openAskingDevice());
    await syncInOrder(device);
    expect(getPhase(device)).toBe(phase);
    expect(listSentBatches(device)).toEqual([]);
  });

  test('uploads everything after yes', async () => {
    const device = await openAskingDevice();
    await device.sync.confirmUpload();
    await waitForSync(device);
    expect(listUploadedNames(device)).toEqual(BASE_RECORD_NAMES);
  });

  test('turns off after no', async () => {
    const device = await openAskingDevice();
    await device.sync.disable();
    expect(getPhase(device)).toBe('off');
    expect(listUploadedNames(device)).toEqual([]);
  });

  test('does not ask again when turned on after no', async () => {
    const device = await openAskingDevice();
    await device.sync.disable();
    await enableSync(device);
    expect(listUploadedNames(device)).toEqual(BASE_RECORD_NAMES);
  });

  test('stops an upload that is in progress', async () => {
    const device = await openDevice({ records: { trades: createBuys(250) } });
    device.syncStore.otherZone.create();
    runDuringRequest(device, 'saveRecords', () => (device.syncStore.mode = mode));
    await enableSync(device);
    expect(getPhase(device)).toBe(phase);
    expect(listUploadedNames(device)).toEqual([]);
  });
});

test('a yes applies only to the account that was asked about', async () => {
  const device = await openSyncedDevice({ records: createBaseRecords() });
  device.syncStore.mode = 'otherAccount';
  await syncInOrder(device);
  device.syncStore.mode = 'available';
  await device.sync.confirmUpload();
  await waitForSync(device);
  expect(getPhase(device)).toBe('accountChanged');
});
