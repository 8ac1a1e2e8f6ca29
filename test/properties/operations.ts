import fc from 'fast-check';
import { openSqlJsRepository } from '../../dev/fakes/openSqlJsRepository';
import { addDays, DAY_MS } from '../../src/domain/dates';
import { markDeleted } from '../../src/domain/records';
import { succeed } from '../../src/domain/result';
import { deleteAsset, saveAsset } from '../../src/services/assets';
import { runMutation, writeSnapshots } from '../../src/services/mutation';
import { openServiceContext } from '../../src/services/openServiceContext';
import { savePrices } from '../../src/services/prices';
import { getToday } from '../../src/services/ServiceContext';
import { saveSplit } from '../../src/services/splits';
import { deleteLedgerEvent, saveTrade } from '../../src/services/trades';
import { createCash, createLoan } from '../support/buildTestPortfolio';
import { getPortfolio } from '../support/contextState';
import { openTestContext } from '../support/openTestContext';
import { createAsset, createBuy, createSplit } from '../support/records';

export const SEED = 20250615;

export const ASSETS = [
  createAsset({ id: 'coin', name: 'Coin', priceMode: 'feed', feedId: 'bitcoin' }),
  createAsset({ id: 'stock', name: 'Stock', assetClass: 'stock', currency: 'EUR' }),
  createCash({ name: 'Cash', currency: 'JPY' }),
  createLoan({ name: 'Loan', currency: 'EUR' }),
];

// Few ids and dates make edits, deletions and same-day collisions frequent.
const assetId = fc.constantFrom('coin', 'coin', 'coin', 'stock', 'stock', 'cash', 'loan');
const tradeId = fc.nat(15).map(index => `trade-${index}`);
const splitId = fc.nat(2).map(index => `split-${index}`);
const ageDays = fc.nat(8);
const amount = fc.constantFrom('0', '0.07', '1', '3.50', '99.99', '1234.5');
const usdPerUnit = fc.constantFrom('0.007', '0.9', '1', '1.1', '1.30');
const foreignCurrency = fc.constantFrom('EUR', 'JPY');
const splitTerm = fc.integer({ min: 1, max: 4 });
const tradeFields = {
  id: tradeId,
  assetId,
  ageDays,
  side: fc.constantFrom('buy', 'buy', 'sell'),
  quantity: fc.constantFrom('0.1', '0.70', '1', '3', '7'),
  unitPrice: amount,
  fee: fc.constantFrom('0', '0.3', '2'),
  currency: fc.constantFrom('USD', 'USD', 'EUR', 'JPY'),
  usdRate: usdPerUnit,
};

function getPastDate(context, dayCount) {
  return addDays(getToday(context), -dayCount);
}

function createTrade(context, { ageDays, usdRate, ...fields }) {
  const overrides = { ...fields, usdRate: fields.currency === 'USD' ? '1' : usdRate };
  return createBuy(getPastDate(context, ageDays), 1, 1, overrides);
}

function pickRecord(context, kind, index) {
  const records = [...getPortfolio(context).records[kind].values()];
  return records[index % records.length];
}

/** Writes without the forms' rules, as sync does. */
function writeUnchecked(context, createRecords) {
  return runMutation(context, ({ now }) => succeed({ records: createRecords(now) }));
}

/** Each entry has a weight, the arbitraries of its fields, and the function that runs it. */
const OPERATIONS = {
  saveTrade: [
    10,
    tradeFields,
    (context, fields) => saveTrade(context, createTrade(context, fields)),
  ],
  receiveTrade: [
    3,
    { ...tradeFields, ageDays: fc.integer({ min: -2, max: 8 }) },
    (context, fields) =>
      writeUnchecked(context, () => ({ trades: [createTrade(context, fields)] })),
  ],
  deleteTrade: [2, { id: tradeId }, (context, { id }) => deleteLedgerEvent(context, 'trades', id)],
  receiveDeletion: [
    1,
    { index: fc.nat() },
    (context, { index }) => {
      const trade = pickRecord(context, 'trades', index);
      return writeUnchecked(context, now => ({ trades: trade ? [markDeleted(trade, now)] : [] }));
    },
  ],
  savePrice: [
    3,
    { assetId, ageDays, price: amount },
    (context, { ageDays, ...price }) =>
      savePrices(context, { prices: [{ ...price, date: getPastDate(context, ageDays) }] }),
  ],
  saveRate: [
    2,
    { currency: foreignCurrency, ageDays, usdPerUnit },
    (context, { ageDays, ...rate }) =>
      savePrices(context, { fxRates: [{ ...rate, date: getPastDate(context, ageDays) }] }),
  ],
  deletePriceOrRate: [
    2,
    { kind: fc.constantFrom('prices', 'fxRates'), index: fc.nat() },
    (context, { kind, index }) =>
      savePrices(context, { replaced: pickRecord(context, kind, index) }),
  ],
  saveSplit: [
    2,
    {
      id: splitId,
      assetId: fc.constantFrom('coin', 'stock'),
      ageDays,
      numerator: splitTerm,
      denominator: splitTerm,
    },
    (context, { ageDays, ...fields }) =>
      saveSplit(context, createSplit(getPastDate(context, ageDays), 1, 1, fields)),
  ],
  deleteSplit: [1, { id: splitId }, (context, { id }) => deleteLedgerEvent(context, 'splits', id)],
  toggleAsset: [
    1,
    { index: fc.nat(ASSETS.length - 1) },
    (context, { index }) =>
      getPortfolio(context).holdings.has(ASSETS[index].id)
        ? deleteAsset(context, ASSETS[index].id)
        : saveAsset(context, ASSETS[index]),
  ],
  changeDay: [
    3,
    { dayCount: fc.integer({ min: -1, max: 3 }) },
    (context, { dayCount }) => {
      context.dependencies.clock.advance(dayCount * DAY_MS);
      return writeSnapshots(context);
    },
  ],
  reopen: [
    2,
    { dayCount: fc.integer({ min: -1, max: 2 }) },
    async (context, { dayCount }) => {
      context.dependencies.clock.advance(dayCount * DAY_MS);
      Object.assign(context, await openServiceContext(context.dependencies));
    },
  ],
};

export const operationsArbitrary = fc.array(
  fc.oneof(
    ...Object.entries(OPERATIONS).map(([name, [weight, fields]]) => ({
      weight,
      arbitrary: fc.record({ name: fc.constant(name), fields: fc.record(fields) }),
    })),
  ),
  { maxLength: 40, size: 'max' },
);

/** Runs one operation. It may be refused, but a failed write means that the services threw. */
export async function runOperation(context, { name, fields }) {
  const [, , run] = OPERATIONS[name];
  const result = await run(context, fields);
  expect(result?.failure?.code).not.toBe('writeFailed');
}

/** Opens the services on SQLite with `ASSETS`, and runs `operations`. */
export async function openAfterOperations(operations, hooks) {
  const repository = await openSqlJsRepository(hooks);
  const context = await openTestContext({ repository, records: { assets: ASSETS } });
  for (const operation of operations) await runOperation(context, operation);
  return context;
}
