import fc from 'fast-check';
import { importBackup } from '../../src/services/backup/importBackup';
import { eraseAllData } from '../../src/services/eraseAllData';
import { refreshPrices } from '../../src/services/refreshPrices';
import { createAsset, createBuy } from '../support/records';
import {
  createBackup,
  createBaseRecords,
  createBuys,
  enableSync,
  getPhase,
  getPortfolio,
  getQuantities,
  listSentBatches,
  openDevice,
  openSyncedDevice,
  openSyncedPair,
  relaunchDevice,
  runDuringRequest,
  saveTestTrade,
  syncInOrder,
} from './devices';

test('an edit during its own upload is sent afterwards', async () => {
  const [first, second] = await openSyncedPair();
  await saveTestTrade(first, 'trade', 2);
  runDuringRequest(first, 'saveRecords', () => saveTestTrade(first, 'trade', 3));
  await syncInOrder(first, first, second);
  expect([first, second].map(getQuantities)).toEqual([{ trade: '3' }, { trade: '3' }]);
});

test('an edit during a download is not overwritten', async () => {
  const [first, second] = await openSyncedPair();
  await saveTestTrade(second, 'trade', 9);
  first.clock.advance(1000);
  runDuringRequest(first, 'fetchChanges', () => saveTestTrade(first, 'trade', 3));
  await syncInOrder(second, first, second);
  expect([first, second].map(getQuantities)).toEqual([{ trade: '3' }, { trade: '3' }]);
});

test('overlapping calls send a record once', async () => {
  const device = await openSyncedDevice({ records: createBaseRecords() });
  await saveTestTrade(device, 'added', 2);
  await Promise.all([device.sync.syncNow(), device.sync.syncNow(), device.sync.syncNow()]);
  expect(listSentBatches(device)).toEqual([['trades:added']]);
});

test('a stalled request does not delay a sync after turning off and on', async () => {
  const device = await openSyncedDevice();
  device.syncStore.fetchChanges.mockImplementationOnce(() => {
    void device.sync.disable().then(device.sync.enable);
    return new Promise(() => undefined);
  });
  await syncInOrder(device, device);
  expect(getPhase(device)).toBe('upToDate');
});

test('turning off during an upload sends no further batch', async () => {
  const device = await openDevice({ records: { trades: createBuys(250) } });
  runDuringRequest(device, 'saveRecords', device.sync.disable);
  await enableSync(device);
  await new Promise(resolve => setTimeout(resolve, 0));
  expect(listSentBatches(device)).toHaveLength(1);
});

test.each(['getAccount', 'fetchChanges', 'saveRecords'])(
  'erasing during %s leaves no record, entry or token',
  async method => {
    const [first, second] = await openSyncedPair();
    await saveTestTrade(first, 'remote', 2);
    await saveTestTrade(second, 'local', 3);
    runDuringRequest(second, method, () => eraseAllData(second.context));
    await syncInOrder(first, second);

    const { context } = await relaunchDevice(second);
    expect(await context.repository.readRows('trades')).toEqual([]);
    expect(await context.repository.readRows('syncEntries')).toEqual([]);
    expect(context.store.getState().settings).toMatchObject({
      syncChangeToken: null,
      syncAccountId: null,
      lastSyncAt: null,
    });
  },
);

test.each(['fetchChanges', 'saveRecords'])(
  'an import during %s restarts the merge',
  async method => {
    const records = {
      assets: [createAsset()],
      trades: [createBuy('2025-02-01', 7, 90, { id: 'restored' })],
    };
    const backup = await createBackup(await openDevice({ records }));
    const [first, second] = await openSyncedPair();
    await saveTestTrade(second, 'trade', 1);
    runDuringRequest(second, method, () => importBackup(second.context, backup));
    await syncInOrder(second, first);
    const quantities = { trade: '1', restored: '7' };
    expect([first, second].map(getQuantities)).toEqual([quantities, quantities]);
  },
);

test('overlapping saves, refreshes, imports and syncs lose nothing', async () => {
  const asset = createAsset({ priceMode: 'feed', feedId: 'bitcoin' });
  const restored = createBuy('2025-02-01', 7, 90, { id: 'restored' });
  const backup = await createBackup(
    await openDevice({ records: { assets: [asset], trades: [restored] } }),
  );

  const property = fc.asyncProperty(fc.scheduler(), async scheduler => {
    const devices = await openSyncedPair({ ...createBaseRecords(), assets: [asset] });
    const [first, second] = devices;
    for (const { syncStore } of devices) {
      syncStore.fetchChanges = scheduler.scheduleFunction(syncStore.fetchChanges);
      syncStore.saveRecords = scheduler.scheduleFunction(syncStore.saveRecords);
    }
    const schedule = action => scheduler.schedule(Promise.resolve()).then(action);
    const actions = [
      schedule(first.sync.syncNow),
      schedule(first.sync.syncNow),
      schedule(second.sync.syncNow),
      schedule(second.sync.syncNow),
      schedule(() => saveTestTrade(second, 'second', 3)),
      schedule(() => refreshPrices(second.context)),
      // An import replaces earlier local saves, so this one follows it.
      schedule(() => importBackup(first.context, backup)).then(() =>
        schedule(() => saveTestTrade(first, 'first', 2)),
      ),
    ];
    await scheduler.waitFor(Promise.all(actions).then(() => syncInOrder(first, second, first)));

    for (const device of devices) {
      expect(getQuantities(device)).toEqual({ trade: '1', restored: '7', first: '2', second: '3' });
      expect(getPortfolio(device).snapshots.at(-1).totalValueUsd).toBe('1040000');
    }
  });
  await fc.assert(property, { seed: 20250615, numRuns: 40 });
});
