import fc from 'fast-check';
import { createReport } from '../../dev/report/createReport';
import { buildPortfolio } from '../../src/domain/portfolio';
import { getUpdatedAt, listRecords, RECORD_KINDS } from '../../src/domain/records';
import { deleteAsset, saveAsset } from '../../src/services/assets';
import { deletePlan, savePlan } from '../../src/services/plans';
import { savePrices } from '../../src/services/prices';
import { saveSplit } from '../../src/services/splits';
import { deleteLedgerEvent } from '../../src/services/trades';
import { createAsset, createBuy, createPlan, createRate, createSplit } from '../support/records';
import {
  enableSync,
  getPhase,
  getPortfolio,
  openSyncedDevice,
  relaunchDevice,
  runDuringRequest,
  saveTestTrade,
  syncInOrder,
} from './devices';

const START_TIME_MS = new Date('2025-06-15T12:00').getTime();
const HOUR_MS = 3_600_000;

const deviceIndex = fc.nat(2);
const assetId = fc.constantFrom('coin', 'stock');
const tradeId = fc.constantFrom('t1', 't2', 't3', 't4', 't5');
const date = fc.constantFrom('2025-06-01', '2025-06-05', '2025-06-10');
const amount = fc.integer({ min: 1, max: 9 }).map(String);

function createStep(type, fields = {}, weight = 1) {
  const elapsedMs = fc.constantFrom(0, 0, 1, 1000);
  const arbitrary = fc.record({ type: fc.constant(type), deviceIndex, elapsedMs, ...fields });
  return { arbitrary, weight };
}

const edit = fc.oneof(
  createStep('trade', { tradeId, assetId, date, amount, side: fc.constantFrom('buy', 'sell') }, 10),
  createStep('deleteTrade', { tradeId }, 4),
  createStep('price', { assetId, date, amount }, 2),
  createStep('rate', { date, amount }),
  createStep('split', { assetId, date }),
  createStep('plan', { assetId, amount }),
  createStep('deletePlan'),
  createStep('asset', { assetId, amount }, 2),
  createStep('deleteAsset', { assetId }),
);
const fault = fc.record({
  method: fc.constantFrom('getAccount', 'createZone', 'fetchChanges', 'saveRecords'),
  error: fc.record({
    code: fc.constantFrom(
      'networkFailure',
      'zoneBusy',
      'limitExceeded',
      'quotaExceeded',
      'unknown',
    ),
  }),
  isResponseLost: fc.boolean(),
});
const requestMethod = fc.constantFrom('fetchChanges', 'saveRecords');
const step = fc.oneof(
  { arbitrary: edit, weight: 16 },
  createStep('sync', {}, 6),
  createStep('syncWithFault', { fault }, 4),
  createStep('syncWithEdit', { requestMethod, edit }, 3),
  createStep('syncWithFailedWrite', { requestMethod }),
  createStep('syncAll', {}, 2),
  createStep('toggle'),
  createStep('relaunch'),
  createStep('expireTokens'),
  createStep('resetZone'),
);

function createTestAsset(id, name = id) {
  return createAsset({ id, name, currency: id === 'coin' ? 'USD' : 'EUR' });
}

const EDITS = {
  trade: (device, { tradeId, amount, assetId, date, side }) =>
    saveTestTrade(device, tradeId, amount, { assetId, side, tradeDate: date }),
  deleteTrade: ({ context }, { tradeId }) => deleteLedgerEvent(context, 'trades', tradeId),
  price: ({ context }, { assetId, date, amount }) =>
    savePrices(context, { prices: [{ assetId, date, price: amount }] }),
  rate: ({ context }, { date, amount }) =>
    savePrices(context, { fxRates: [{ currency: 'EUR', date, usdPerUnit: amount }] }),
  split: ({ context }, { assetId, date }) =>
    saveSplit(context, createSplit(date, 2, 1, { id: 'split', assetId })),
  plan: ({ context }, { assetId, amount }) =>
    savePlan(context, createPlan('2025-06-01', 'weekly', { id: 'plan', assetId, amount })),
  deletePlan: ({ context }) => deletePlan(context, 'plan'),
  asset: ({ context }, { assetId, amount }) =>
    saveAsset(context, createTestAsset(assetId, `${assetId} ${amount}`)),
  deleteAsset: ({ context }, { assetId }) => deleteAsset(context, assetId),
};

async function runStep(devices, step) {
  const device = devices[step.deviceIndex];
  const { repository } = device.context;
  for (const { clock } of devices) clock.advance(step.elapsedMs);
  switch (step.type) {
    case 'sync':
      return device.sync.syncNow();
    case 'syncWithFault':
      device.syncStore.faults.push(step.fault);
      return device.sync.syncNow();
    case 'syncWithEdit':
      // The request may first be made after a relaunch, which replaces the device.
      runDuringRequest(device, step.requestMethod, () =>
        EDITS[step.edit.type](devices[step.deviceIndex], step.edit),
      );
      return device.sync.syncNow();
    case 'syncWithFailedWrite':
      runDuringRequest(device, step.requestMethod, () => (repository.isFailing = true));
      return device.sync.syncNow();
    case 'syncAll':
      return Promise.all(devices.map(({ sync }) => sync.syncNow()));
    case 'toggle':
      return device.sync.disable().then(() => enableSync(device));
    case 'relaunch':
      return (devices[step.deviceIndex] = await relaunchDevice(device));
    case 'expireTokens':
      return device.zone.expireTokens();
    case 'resetZone':
      return device.zone.delete('zoneNotFound');
    default:
      return EDITS[step.type](device, step);
  }
}

/** Collects every version that any device commits, by kind and key. */
function recordVersions({ context: { repository } }, versionsByName) {
  const commit = repository.commit.bind(repository);
  repository.commit = async writes => {
    await commit(writes);
    for (const { table, upsert = [] } of writes) {
      if (!RECORD_KINDS.includes(table)) continue;
      for (const record of upsert) {
        const name = `${table}:${record.id ?? `${record.assetId ?? record.currency}_${record.date}`}`;
        versionsByName.set(name, [...(versionsByName.get(name) ?? []), record]);
      }
    }
  };
}

async function openThreeDevices(clockOffsetsMs) {
  const records = {
    assets: [createTestAsset('coin'), createTestAsset('stock')],
    trades: [createBuy('2025-05-30', 10, 100, { id: 'opening', assetId: 'coin' })],
    fxRates: [createRate('EUR', '2025-05-30', 1.1)],
  };
  const devices = [];
  for (const offsetMs of clockOffsetsMs) {
    const time = new Date(START_TIME_MS + offsetMs).toISOString();
    const device = await openSyncedDevice({ zone: devices[0]?.zone, time, records });
    Object.assign(device.zone, { pageSize: 3, maxBatchSize: 4 });
    devices.push(device);
  }
  return devices;
}

function clearFaults({ context, syncStore }) {
  context.repository.isFailing = false;
  syncStore.faults.length = 0;
  for (const method of ['fetchChanges', 'saveRecords']) {
    syncStore[method] = syncStore[method].getMockImplementation();
  }
}

test('three devices converge on the latest edits under random failures', async () => {
  const clockOffsetMs = fc.constantFrom(0, 0, 1, -1000, -3 * HOUR_MS, 5 * HOUR_MS);
  const property = fc.asyncProperty(
    fc.tuple(clockOffsetMs, clockOffsetMs, clockOffsetMs),
    fc.array(step, { minLength: 20, maxLength: 60, size: 'max' }),
    async (clockOffsetsMs, steps) => {
      const devices = await openThreeDevices(clockOffsetsMs);
      const versionsByName = new Map();
      for (const device of devices) recordVersions(device, versionsByName);
      for (const step of steps) {
        await runStep(devices, step);
        for (const { context } of devices) context.repository.isFailing = false;
      }
      devices.forEach(clearFaults);
      await syncInOrder(...devices, ...devices);

      const { records, today } = getPortfolio(devices[0]);
      const rebuiltReport = createReport(buildPortfolio(listRecords(records), today));
      for (const device of devices) {
        expect(getPhase(device)).toBe('upToDate');
        expect(getPortfolio(device).records).toEqual(records);
        expect(createReport(getPortfolio(device))).toEqual(rebuiltReport);
      }
      for (const [name, versions] of versionsByName) {
        const [kind, key] = name.split(':');
        const latestTime = versions.map(getUpdatedAt).sort().at(-1);
        const latestVersions = versions.filter(version => getUpdatedAt(version) === latestTime);
        expect(latestVersions).toContainEqual(records[kind].get(key));
      }
    },
  );
  await fc.assert(property, { seed: 20250615, numRuns: 100 });
});
