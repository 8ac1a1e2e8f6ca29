import { createFakeDependencies, createIdGenerator } from '../../dev/fakes/createFakeDependencies';
import { FakeCloudZone } from '../../dev/fakes/FakeCloudZone';
import { FakeSyncStore } from '../../dev/fakes/FakeSyncStore';
import { InMemoryRepository } from '../../dev/fakes/InMemoryRepository';
import { succeed } from '../../src/domain/result';
import { serializeBackup } from '../../src/services/backup/backupFormat';
import { parseBackup } from '../../src/services/backup/parseBackup';
import { runMutation } from '../../src/services/mutation';
import { openServiceContext } from '../../src/services/openServiceContext';
import { createSyncController } from '../../src/services/sync/syncController';
import { saveTrade } from '../../src/services/trades';
import { ASSET_ID, createAsset, createBuy } from '../support/records';

const generateId = createIdGenerator('progress');

async function launchDevice(dependencies) {
  const context = await openServiceContext(dependencies);
  const sync = createSyncController(context);
  const { clock, syncStore } = dependencies;
  return { context, sync, clock, syncStore, zone: syncStore.ownZone };
}

/** Opens a device whose sync is off and whose `syncStore` methods are spies. */
export async function openDevice({
  zone = new FakeCloudZone(),
  time = '2025-06-15T10:00Z',
  repository = new InMemoryRepository(),
  records = {},
} = {}) {
  const syncStore = new FakeSyncStore(zone);
  for (const method of ['getAccount', 'createZone', 'fetchChanges', 'saveRecords']) {
    syncStore[method] = jest.fn(syncStore[method].bind(syncStore));
  }
  const dependencies = { ...createFakeDependencies(repository, time), syncStore, generateId };
  const device = await launchDevice(dependencies);
  await storeRecords(device, records);
  return device;
}

export function relaunchDevice(device) {
  return launchDevice(device.context.dependencies);
}

/** Turns sync on and waits for exactly one sync. */
export async function enableSync({ sync }) {
  await sync.enable();
  await waitForSync({ sync });
}

export function waitForSync({ sync: { status } }) {
  return new Promise(resolve => {
    const resolveIfIdle = () => status.getState().phase !== 'syncing' && resolve();
    status.subscribe(resolveIfIdle);
    resolveIfIdle();
  });
}

export async function openSyncedDevice(options) {
  const device = await openDevice(options);
  await enableSync(device);
  device.syncStore.fetchChanges.mockClear();
  device.syncStore.saveRecords.mockClear();
  return device;
}

/** One asset with the buy `trade` of quantity 1. */
export function createBaseRecords() {
  return { assets: [createAsset()], trades: [createBuy('2025-01-10', 1, 100, { id: 'trade' })] };
}

export function createBuys(count) {
  return Array.from({ length: count }, (_, index) =>
    createBuy('2025-06-10', 1, 100, { id: `buy-${index}` }),
  );
}

/** Opens two devices that have both synced `records`. */
export async function openSyncedPair(records = createBaseRecords()) {
  const first = await openSyncedDevice({ records });
  return [first, await openSyncedDevice({ zone: first.zone })];
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.sync.syncNow();
}

export function storeRecords({ context }, records) {
  return runMutation(context, () => succeed({ records }));
}

export function saveTestTrade({ context }, id, quantity, overrides = {}) {
  const input = createBuy('2025-01-10', quantity, 100, { id, ...overrides });
  return saveTrade(context, input);
}

export function getPortfolio({ context }) {
  return context.store.getState().portfolio;
}

export function getPhase({ sync }) {
  return sync.status.getState().phase;
}

/** Returns the quantity of each live trade, by id. */
export function getQuantities(device) {
  const trades = getPortfolio(device).holdings.get(ASSET_ID)?.trades ?? [];
  return Object.fromEntries(trades.map(trade => [trade.id, trade.quantity]));
}

export function listSentBatches({ syncStore }) {
  return syncStore.saveRecords.mock.calls.map(([batch]) => batch.map(record => record.recordName));
}

export async function createBackup(device) {
  const portfolio = getPortfolio(device);
  const text = serializeBackup(portfolio, null, device.clock.getNow().toISOString());
  return (await parseBackup(text, portfolio.today)).value;
}

/** Runs `action` after the server has executed a call of `method`, before the response arrives. */
export function runDuringRequest({ syncStore }, method, action, skippedCallCount = 0) {
  const execute = syncStore[method].getMockImplementation();
  for (let index = 0; index < skippedCallCount; index++) {
    syncStore[method].mockImplementationOnce(execute);
  }
  syncStore[method].mockImplementationOnce(async (...parameters) => {
    const response = await execute(...parameters);
    await action();
    return response;
  });
}
