import { createUnmergedEntry } from '../../src/services/sync/syncEntries';
import { encodePayload } from '../../src/services/sync/syncPayload';
import { deleteLedgerEvent } from '../../src/services/trades';
import { createBuy } from '../support/records';
import {
  createBaseRecords,
  getQuantities,
  openSyncedDevice,
  openSyncedPair,
  relaunchDevice,
  runDuringRequest,
  saveTestTrade,
  syncInOrder,
} from './devices';

jest.mock('../../src/domain/limits', () => ({
  ...jest.requireActual('../../src/domain/limits'),
  MAX_TRADE_COUNT: 3,
}));

const NEWER_PAYLOAD = '{"schemaVersion":2,"record":{"units":"4"}}';

function encodeBuy(id, overrides = {}) {
  return encodePayload(createBuy('2025-01-10', 4, 100, { id, ...overrides }));
}

async function receiveRecord(recordName, payload) {
  const device = await openSyncedDevice({ records: createBaseRecords() });
  device.zone.writeRecord(recordName, payload);
  await syncInOrder(device);
  return device;
}

function getStatus({ sync }) {
  return sync.status.getState();
}

test.each([
  ['an empty payload', 'trades:added', ''],
  ['malformed JSON', 'trades:added', '{"schemaVersion":1,'],
  ['JSON null', 'trades:added', 'null'],
  ['no record', 'trades:added', '{"schemaVersion":1}'],
  ['a negative quantity', 'trades:added', encodeBuy('added', { quantity: '-1' })],
  ['an id that differs from the record name', 'trades:added', encodeBuy('trade')],
  ['an unknown kind', 'dividends:added', encodeBuy('added')],
  ['a name without a kind', 'trades', encodeBuy('added')],
  ['a date 8 days ahead', 'trades:added', encodeBuy('added', { tradeDate: '2025-06-24' })],
])('skips and reports a record with %s', async (_, recordName, payload) => {
  const device = await receiveRecord(recordName, payload);
  expect(getStatus(device)).toEqual({ phase: 'upToDate', invalidCount: 1, newerFormatCount: 0 });
  expect(getQuantities(device)).toEqual({ trade: '1' });
});

test.each(['trades:trade', 'dividends:added'])('reports %s in a newer format', async recordName => {
  const device = await receiveRecord(recordName, NEWER_PAYLOAD);
  expect(getStatus(device)).toEqual({ phase: 'upToDate', invalidCount: 0, newerFormatCount: 1 });
});

test('still reports a skipped record after a relaunch', async () => {
  const device = await relaunchDevice(await receiveRecord('trades:added', ''));
  await syncInOrder(device);
  expect(getStatus(device).invalidCount).toBe(1);
});

test.each([
  ['an invalid', ''],
  ['a newer-format', NEWER_PAYLOAD],
])('never overwrites %s record', async (_, payload) => {
  const device = await receiveRecord('trades:trade', payload);
  await saveTestTrade(device, 'trade', 2);
  await syncInOrder(device);
  expect(device.zone.getPayload('trades:trade')).toBe(payload);
  expect(getQuantities(device)).toEqual({ trade: '2' });
});

test('never overwrites a newer-format record that arrives as a conflict', async () => {
  const device = await openSyncedDevice({ records: createBaseRecords() });
  await saveTestTrade(device, 'trade', 2);
  runDuringRequest(device, 'fetchChanges', () =>
    device.zone.writeRecord('trades:trade', NEWER_PAYLOAD),
  );
  await syncInOrder(device);
  expect(device.zone.getPayload('trades:trade')).toBe(NEWER_PAYLOAD);
  expect(getStatus(device).newerFormatCount).toBe(1);
});

test('applies a valid version that replaces a skipped one', async () => {
  const device = await receiveRecord('trades:added', '');
  device.zone.writeRecord('trades:added', encodeBuy('added'));
  await syncInOrder(device);
  expect(getQuantities(device)).toEqual({ trade: '1', added: '4' });
  expect(getStatus(device).invalidCount).toBe(0);
});

test('applies a record dated ahead once its date is near', async () => {
  const device = await receiveRecord(
    'trades:added',
    encodeBuy('added', { tradeDate: '2025-07-01' }),
  );
  device.clock.setTime('2025-06-28T10:00Z');
  await syncInOrder(device);
  expect(getQuantities(device)).toEqual({ trade: '1', added: '4' });
});

test('accepts the deletion of a record dated ahead', async () => {
  const overrides = { tradeDate: '2030-01-01', updatedAt: '2030-01-01T00:00:00.000Z' };
  const device = await receiveRecord(
    'trades:trade',
    encodeBuy('trade', { ...overrides, deleted: true }),
  );
  expect(getQuantities(device)).toEqual({});
});

test('applies a record that an older version of the app skipped', async () => {
  const device = await openSyncedDevice({ records: createBaseRecords() });
  const identity = { recordName: 'trades:added', systemFields: null };
  const entry = createUnmergedEntry(identity, encodeBuy('added'), 'newerFormat');
  await device.context.repository.commit([{ table: 'syncEntries', upsert: [entry] }]);
  const updated = await relaunchDevice(device);
  await syncInOrder(updated);
  expect(getQuantities(updated)).toEqual({ trade: '1', added: '4' });
});

describe('with a trade limit of 3', () => {
  async function mergePastLimit() {
    const [first, second] = await openSyncedPair();
    await saveTestTrade(first, 'first-1', 1);
    await saveTestTrade(first, 'first-2', 1);
    await saveTestTrade(second, 'second-1', 1);
    await syncInOrder(first, second);
    return [first, second];
  }

  test('skips and reports the trades that do not fit', async () => {
    const [, second] = await mergePastLimit();
    expect(getQuantities(second)).toEqual({ trade: '1', 'first-1': '1', 'second-1': '1' });
    expect(getStatus(second).invalidCount).toBe(1);
  });

  test('keeps every trade in iCloud', async () => {
    const [{ zone }] = await mergePastLimit();
    expect(zone.listRecordNames().filter(name => name.startsWith('trades:'))).toHaveLength(4);
  });

  test('still applies edits', async () => {
    const [first, second] = await mergePastLimit();
    await saveTestTrade(first, 'trade', 8);
    await syncInOrder(first, second);
    expect(getQuantities(second).trade).toBe('8');
  });

  test('converges once a deletion makes room', async () => {
    const [first, second] = await mergePastLimit();
    await deleteLedgerEvent(first.context, 'trades', 'trade');
    await syncInOrder(first, second);
    const quantities = { 'first-1': '1', 'first-2': '1', 'second-1': '1' };
    expect([first, second].map(getQuantities)).toEqual([quantities, quantities]);
  });
});
