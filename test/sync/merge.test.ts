import { getPlannedTradeId } from '../../src/domain/plans';
import { deleteAsset } from '../../src/services/assets';
import { importBackup, undoBackupImport } from '../../src/services/backup/importBackup';
import { eraseAllData } from '../../src/services/eraseAllData';
import { deleteLedgerEvent } from '../../src/services/trades';
import { createAsset, createBuy, createPlan } from '../support/records';
import {
  createBackup,
  createBaseRecords,
  getPhase,
  getPortfolio,
  getQuantities,
  openSyncedDevice,
  openSyncedPair,
  saveTestTrade,
  storeRecords,
  syncInOrder,
} from './devices';

const SYNC_ORDERS = [
  ['first', [0, 1, 0]],
  ['second', [1, 0, 1]],
];

describe.each(SYNC_ORDERS)('when the %s device syncs first', (_, order) => {
  async function syncAndListQuantities(devices) {
    await syncInOrder(...order.map(index => devices[index]));
    return devices.map(getQuantities);
  }

  test('the later edit wins', async () => {
    const [first, second] = await openSyncedPair();
    first.clock.advance(1000);
    await saveTestTrade(first, 'trade', 2);
    await saveTestTrade(second, 'trade', 3);
    expect(await syncAndListQuantities([first, second])).toEqual([{ trade: '2' }, { trade: '2' }]);
  });

  test('the greater payload wins at equal times', async () => {
    const [first, second] = await openSyncedPair();
    await saveTestTrade(first, 'trade', 2);
    await saveTestTrade(second, 'trade', 3);
    expect(await syncAndListQuantities([first, second])).toEqual([{ trade: '3' }, { trade: '3' }]);
  });

  test('a deletion wins over an edit at the same time', async () => {
    const [first, second] = await openSyncedPair();
    await deleteLedgerEvent(first.context, 'trades', 'trade');
    await saveTestTrade(second, 'trade', 3);
    expect(await syncAndListQuantities([first, second])).toEqual([{}, {}]);
  });

  test('a deletion at 10:05 wins over the 10:00 copy', async () => {
    const [first, second] = await openSyncedPair();
    await saveTestTrade(second, 'trade', 3);
    first.clock.setTime('2025-06-15T10:05Z');
    await deleteLedgerEvent(first.context, 'trades', 'trade');
    expect(await syncAndListQuantities([first, second])).toEqual([{}, {}]);
  });

  test('a plan date logged on both devices gives one trade', async () => {
    const devices = await openSyncedPair({
      assets: [createAsset()],
      plans: [createPlan('2025-01-10', 'weekly', { id: 'plan' })],
    });
    await saveTestTrade(devices[0], getPlannedTradeId('plan', '2025-01-10'), 0.5);
    devices[1].clock.advance(1000);
    await saveTestTrade(devices[1], getPlannedTradeId('plan', '2025-01-10'), 0.4);
    expect(await syncAndListQuantities(devices)).toEqual([
      { 'plan_2025-01-10': '0.4' },
      { 'plan_2025-01-10': '0.4' },
    ]);
  });

  test('two sells of the same units are kept and the later one is flagged', async () => {
    const devices = await openSyncedPair();
    await saveTestTrade(devices[0], 'early', 1, { side: 'sell', tradeDate: '2025-02-01' });
    await saveTestTrade(devices[1], 'late', 1, { side: 'sell', tradeDate: '2025-03-01' });
    const quantities = { trade: '1', early: '1', late: '1' };
    expect(await syncAndListQuantities(devices)).toEqual([quantities, quantities]);
    for (const device of devices) {
      expect(getPortfolio(device).holdings.get('asset').ledger.oversoldTrades).toEqual([
        { tradeId: 'late', heldQuantity: '0' },
      ]);
    }
  });
});

test('turning sync on merges both sides', async () => {
  const first = await openSyncedDevice({ records: createBaseRecords() });
  const second = await openSyncedDevice({
    zone: first.zone,
    records: { assets: [createAsset()], trades: [createBuy('2025-02-01', 2, 90, { id: 'other' })] },
  });
  await syncInOrder(first);
  expect(getQuantities(first)).toEqual({ trade: '1', other: '2' });
  expect(getQuantities(second)).toEqual({ trade: '1', other: '2' });
});

test('an edit on a slow clock wins over the version it replaces', async () => {
  const [first, second] = await openSyncedPair();
  await saveTestTrade(first, 'trade', 9);
  await syncInOrder(first, second);
  second.clock.setTime('2025-06-14T10:00Z');
  await saveTestTrade(second, 'trade', 3);
  await syncInOrder(second, first);
  expect(getQuantities(first)).toEqual({ trade: '3' });
});

test('a trade counts once its asset arrives', async () => {
  const [first, second] = await openSyncedPair({ trades: createBaseRecords().trades });
  expect(getQuantities(second)).toEqual({});
  await storeRecords(first, { assets: [createAsset()] });
  await syncInOrder(first, second);
  expect(getQuantities(second)).toEqual({ trade: '1' });
});

test('a trade added elsewhere does not bring back a deleted asset', async () => {
  const [first, second] = await openSyncedPair();
  await deleteAsset(first.context, 'asset');
  second.clock.advance(1000);
  await saveTestTrade(second, 'added', 2);
  await syncInOrder(first, second, first);
  expect([first, second].map(device => getPortfolio(device).holdings.size)).toEqual([0, 0]);
});

describe('restore', () => {
  test('brings a trade back on both devices after its deletion has synced', async () => {
    const [first, second] = await openSyncedPair();
    first.clock.setTime('2025-06-15T09:00Z');
    const backup = await createBackup(first);
    first.clock.setTime('2025-06-15T10:05Z');
    await deleteLedgerEvent(first.context, 'trades', 'trade');
    await syncInOrder(first, second);

    await importBackup(first.context, backup);
    await syncInOrder(first, second);
    expect([first, second].map(getQuantities)).toEqual([{ trade: '1' }, { trade: '1' }]);
  });

  test('gets back the records that only iCloud has', async () => {
    const device = await openSyncedDevice({ records: createBaseRecords() });
    const backup = await createBackup(device);
    await saveTestTrade(device, 'added', 2);
    await syncInOrder(device);
    await importBackup(device.context, backup);
    await syncInOrder(device);
    expect(getQuantities(device)).toEqual({ trade: '1', added: '2' });
  });

  test('can be undone on both devices', async () => {
    const [first, second] = await openSyncedPair();
    const backup = await createBackup(first);
    await saveTestTrade(first, 'trade', 5);
    await importBackup(first.context, backup);
    await syncInOrder(first, second);
    await undoBackupImport(first.context);
    await syncInOrder(first, second);
    expect([first, second].map(getQuantities)).toEqual([{ trade: '5' }, { trade: '5' }]);
  });
});

test('erasing all data turns sync off and keeps the iCloud copy', async () => {
  const device = await openSyncedDevice({ records: createBaseRecords() });
  await eraseAllData(device.context);
  await syncInOrder(device);
  expect(getPhase(device)).toBe('off');
  expect(device.zone.listRecordNames()).toEqual(['assets:asset', 'trades:trade']);
});
