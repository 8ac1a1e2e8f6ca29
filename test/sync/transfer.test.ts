import { openSqlJsRepository } from '../../dev/fakes/openSqlJsRepository';
import { listRecords } from '../../src/domain/records';
import { MAX_ENTRIES_WITH_SYSTEM_FIELDS } from '../../src/services/sync/SyncProgress';
import { saveSettings } from '../../src/services/mutation';
import { createAsset, createPlan, createPrice, createRate, createSplit } from '../support/records';
import {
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

function createEveryKind() {
  return {
    ...createBaseRecords(),
    prices: [createPrice('2025-02-01', 120)],
    fxRates: [createRate('EUR', '2025-02-01', 1.1)],
    splits: [createSplit('2025-03-01', 2, 1, { id: 'split' })],
    plans: [createPlan('2025-06-01', 'weekly', { id: 'plan', skippedDates: ['2025-06-08'] })],
  };
}

function createLargeRecords(tradeCount) {
  return { assets: [createAsset()], trades: createBuys(tradeCount) };
}

describe('while off', () => {
  test('is the state of a new install', async () => {
    expect(getPhase(await openDevice())).toBe('off');
  });

  test('makes no request', async () => {
    const device = await openDevice({ records: createBaseRecords() });
    const stop = device.sync.start();
    await device.sync.syncNow();
    stop();
    expect(device.syncStore.getAccount).not.toHaveBeenCalled();
    expect(device.syncStore.saveRecords).not.toHaveBeenCalled();
  });

  test('keeps changes for the next time sync is on', async () => {
    const device = await openSyncedDevice({ records: createBaseRecords() });
    await device.sync.disable();
    await saveTestTrade(device, 'later', 2);
    await enableSync(device);
    expect(listSentBatches(device)).toEqual([['trades:later']]);
  });
});

describe('upload', () => {
  test('sends user records and no derived row', async () => {
    const { zone } = await openSyncedDevice({ records: createEveryKind() });
    expect(zone.listRecordNames()).toEqual([
      'assets:asset',
      'fxRates:EUR_2025-02-01',
      'plans:plan',
      'prices:asset_2025-02-01',
      'splits:split',
      'trades:trade',
    ]);
  });

  test('writes the schema version and sorted fields', async () => {
    const price = createPrice('2025-02-01', 120, { updatedAt: '2025-02-01T09:00:00.000Z' });
    const { zone } = await openSyncedDevice({ records: { prices: [price] } });
    expect(zone.getPayload('prices:asset_2025-02-01')).toBe(
      '{"schemaVersion":1,"record":{"assetId":"asset","date":"2025-02-01","deleted":false,"price":"120","updatedAt":"2025-02-01T09:00:00.000Z"}}',
    );
  });

  test('sends only what changed', async () => {
    const device = await openSyncedDevice({ records: createEveryKind() });
    await saveTestTrade(device, 'trade', 5);
    await syncInOrder(device, device);
    expect(listSentBatches(device)).toEqual([['trades:trade']]);
  });

  test('sends nothing again after a relaunch', async () => {
    const repository = await openSqlJsRepository();
    const device = await openSyncedDevice({ repository, records: createEveryKind() });
    await syncInOrder(await relaunchDevice(device));
    expect(listSentBatches(device)).toEqual([]);
  });

  test('does not send downloaded records back', async () => {
    const [, second] = await openSyncedPair(createEveryKind());
    await syncInOrder(second);
    expect(listSentBatches(second)).toEqual([]);
  });

  test('sends batches of 200', async () => {
    const device = await openDevice({ records: createLargeRecords(449) });
    await enableSync(device);
    expect(listSentBatches(device).map(batch => batch.length)).toEqual([200, 200, 50]);
  });

  test('resumes after the last saved batch', async () => {
    const device = await openDevice({ records: createLargeRecords(449) });
    runDuringRequest(device, 'saveRecords', () => (device.syncStore.mode = 'offline'));
    await enableSync(device);
    device.syncStore.mode = 'available';
    await syncInOrder(await relaunchDevice(device));
    expect(listSentBatches(device).map(batch => batch.length)).toEqual([200, 200, 50]);
  });

  test('saves an edit of a record whose system fields were not kept', async () => {
    const device = await openSyncedDevice({
      records: createLargeRecords(MAX_ENTRIES_WITH_SYSTEM_FIELDS + 1),
    });
    await saveTestTrade(device, 'buy-5000', 7);
    await syncInOrder(device);
    expect(listSentBatches(device)).toEqual([['trades:buy-5000'], ['trades:buy-5000']]);
    expect(JSON.parse(device.zone.getPayload('trades:buy-5000')).record.quantity).toBe('7');
  });

  test('stores the time of success', async () => {
    const { context } = await openSyncedDevice({ time: '2025-06-15T10:00Z' });
    expect(context.store.getState().settings.lastSyncAt).toBe('2025-06-15T10:00:00.000Z');
  });
});

describe('download', () => {
  test('brings every kind of record unchanged', async () => {
    const records = createEveryKind();
    const [, second] = await openSyncedPair(records);
    expect(listRecords(getPortfolio(second).records)).toEqual(records);
  });

  test('rebuilds derived rows', async () => {
    const [, second] = await openSyncedPair(createEveryKind());
    expect(getPortfolio(second).holdings.get('asset').ledger.quantity).toBe('2');
    expect(getPortfolio(second).snapshots.at(-1).totalValueUsd).toBe('120');
  });

  test('never brings the tier', async () => {
    const [first, second] = await openSyncedPair();
    await saveSettings(first.context, { tier: 'pro' });
    await syncInOrder(first, second);
    expect(second.context.store.getState().settings.tier).toBe('free');
  });

  test('publishes all pages as one change', async () => {
    const { zone } = await openSyncedDevice({ records: createLargeRecords(449) });
    const device = await openDevice({ zone });
    const tradeCounts = new Set();
    device.context.store.subscribe(() => tradeCounts.add(getPortfolio(device).records.trades.size));
    await enableSync(device);
    expect(device.syncStore.fetchChanges).toHaveBeenCalledTimes(3);
    expect([...tradeCounts]).toEqual([0, 449]);
  });

  test('resumes at the next page after a relaunch', async () => {
    const { zone } = await openSyncedDevice({ records: createLargeRecords(449) });
    const device = await openDevice({ zone, repository: await openSqlJsRepository() });
    runDuringRequest(device, 'fetchChanges', () => (device.syncStore.mode = 'offline'), 1);
    await enableSync(device);
    device.syncStore.mode = 'available';
    device.syncStore.fetchChanges.mockClear();

    const relaunched = await relaunchDevice(device);
    await syncInOrder(relaunched);
    expect(device.syncStore.fetchChanges).toHaveBeenCalledTimes(1);
    expect(getPortfolio(relaunched).records.trades.size).toBe(449);
  });

  test('loses nothing to a failed write', async () => {
    const [first, second] = await openSyncedPair();
    await saveTestTrade(first, 'added', 2);
    runDuringRequest(second, 'fetchChanges', () => (second.context.repository.isFailing = true));
    await syncInOrder(first, second);
    expect(getPhase(second)).toBe('failed');

    second.context.repository.isFailing = false;
    await syncInOrder(second);
    expect(getQuantities(second)).toEqual({ trade: '1', added: '2' });
  });

  test('uploads a record again that was removed from the zone', async () => {
    const device = await openSyncedDevice({ records: createBaseRecords() });
    device.zone.writeRecord('trades:trade', null);
    await syncInOrder(device);
    expect(device.zone.listRecordNames()).toEqual(['assets:asset', 'trades:trade']);
  });
});
