import { saveSettings } from '../../src/services/mutation';
import {
  createBaseRecords,
  getPhase,
  listSentBatches,
  openSyncedDevice,
  openSyncedPair,
  runDuringRequest,
  saveTestTrade,
  syncInOrder,
  waitForSync,
} from './devices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startDevice() {
  const device = await openSyncedDevice({ records: createBaseRecords() });
  const stop = device.sync.start();
  await waitForSync(device);
  return { ...device, stop };
}

/** Counts the syncs that start within `durationMs`. */
async function countSyncsWithin({ sync: { status } }, durationMs) {
  let syncCount = 0;
  const unsubscribe = status.subscribe(() => status.getState().phase === 'syncing' && syncCount++);
  await jest.advanceTimersByTimeAsync(durationMs);
  unsubscribe();
  return syncCount;
}

async function expectNextSyncAfter(device, delayMs) {
  expect(await countSyncsWithin(device, delayMs - 1)).toBe(0);
  expect(await countSyncsWithin(device, 1)).toBe(1);
}

async function failSync(device, error) {
  device.syncStore.faults.push({ method: 'fetchChanges', error });
  await syncInOrder(device);
}

test('syncs at start', async () => {
  const device = await startDevice();
  expect(device.syncStore.fetchChanges).toHaveBeenCalledTimes(1);
});

test('sends a burst of changes together, 2 seconds after the last', async () => {
  const device = await startDevice();
  await saveTestTrade(device, 'first', 1);
  await jest.advanceTimersByTimeAsync(1500);
  await saveTestTrade(device, 'second', 1);
  await expectNextSyncAfter(device, 2000);
  expect(listSentBatches(device)).toEqual([['trades:first', 'trades:second']]);
});

test('syncs again after a change made during a sync', async () => {
  const device = await startDevice();
  await saveTestTrade(device, 'first', 1);
  runDuringRequest(device, 'saveRecords', () => saveTestTrade(device, 'second', 1));
  await syncInOrder(device);
  await jest.advanceTimersByTimeAsync(2000);
  expect(listSentBatches(device)).toEqual([['trades:first'], ['trades:second']]);
});

test('does not sync after a change of settings', async () => {
  const device = await startDevice();
  await saveSettings(device.context, { tier: 'pro' });
  expect(await countSyncsWithin(device, 60_000)).toBe(0);
});

test('does not sync because of its own download', async () => {
  const [first, second] = await openSyncedPair();
  await saveTestTrade(first, 'added', 1);
  await syncInOrder(first);
  second.sync.start();
  await waitForSync(second);
  expect(await countSyncsWithin(second, 60_000)).toBe(0);
});

test('doubles the retry delay up to 15 minutes', async () => {
  const device = await startDevice();
  device.syncStore.mode = 'offline';
  await syncInOrder(device);
  for (const delaySeconds of [5, 10, 20, 40, 80, 160, 320, 640, 900, 900]) {
    await expectNextSyncAfter(device, delaySeconds * 1000);
  }
});

test('returns to the first retry delay after a success', async () => {
  const device = await startDevice();
  await failSync(device, { code: 'zoneBusy' });
  await syncInOrder(device);
  await failSync(device, { code: 'zoneBusy' });
  await expectNextSyncAfter(device, 5000);
});

test.each(['requestRateLimited', 'zoneBusy', 'serviceUnavailable'])(
  'waits retryAfterSeconds after %s, even when a record changes',
  async code => {
    const device = await startDevice();
    await failSync(device, { code, retryAfterSeconds: 42 });
    await saveTestTrade(device, 'added', 1);
    await expectNextSyncAfter(device, 42_000);
  },
);

test('does not retry while signed out', async () => {
  const device = await startDevice();
  await failSync(device, { code: 'notAuthenticated' });
  expect(await countSyncsWithin(device, 3_600_000)).toBe(0);
});

test('fails a request that has no response after 2 minutes', async () => {
  const device = await startDevice();
  device.syncStore.mode = 'stalled';
  void device.sync.syncNow();
  await jest.advanceTimersByTimeAsync(119_999);
  expect(getPhase(device)).toBe('syncing');
  await jest.advanceTimersByTimeAsync(1);
  expect(getPhase(device)).toBe('failed');
});

test('leaves no timer after stop', async () => {
  const device = await startDevice();
  await failSync(device, { code: 'unknown' });
  device.stop();
  await saveTestTrade(device, 'added', 1);
  expect(jest.getTimerCount()).toBe(0);
});

test('leaves no timer after sync is turned off', async () => {
  const device = await startDevice();
  await failSync(device, { code: 'unknown' });
  await device.sync.disable();
  expect(jest.getTimerCount()).toBe(0);
});

test('follows changes again after a second start', async () => {
  const device = await startDevice();
  device.stop();
  device.sync.start();
  await waitForSync(device);
  await saveTestTrade(device, 'added', 1);
  await expectNextSyncAfter(device, 2000);
});
