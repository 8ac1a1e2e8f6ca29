import omit from 'lodash-es/omit';
import { exportTradesCsv, shareCsvTemplate } from '../../src/services/csv/exportCsv';
import { importCsv } from '../../src/services/csv/importCsv';
import { openTestContext } from '../support/openTestContext';
import { createAsset, createBuy, createRate, createSell, createSplit } from '../support/records';
import { readTable } from './planText';

const CUSTOM = { assetClass: 'custom', symbol: null };
const IN_EUR = { assetId: 'stock', currency: 'EUR' };
const RECORDS = {
  assets: [
    createAsset({ id: 'cold' }),
    createAsset({ id: 'hot' }),
    createAsset({ id: 'stock', assetClass: 'stock', name: '=Acme', currency: 'EUR' }),
    createAsset({ ...CUSTOM, id: 'cash', customType: 'cash', name: 'Savings', symbol: 'USD' }),
    createAsset({
      ...CUSTOM,
      id: 'loan',
      customType: 'other',
      name: 'Mortgage',
      isLiability: true,
    }),
  ],
  trades: [
    createBuy('2024-01-15', 1, 300, { assetId: 'cold', note: '=1+1, "quoted"\nsecond line' }),
    createBuy('2024-01-15', 1, 200, { assetId: 'cold' }),
    createSell('2024-02-15', 1, 400, { assetId: 'cold', fee: '1.125' }),
    createBuy('2024-01-15', 1, 300, { assetId: 'hot' }),
    createBuy('2024-03-01', 6, 90, { ...IN_EUR, usdRate: '1.085' }),
    createSell('2024-04-01', 15, 35, { ...IN_EUR, usdRate: '1.125' }),
    createBuy('2024-05-01', 500, 1, { assetId: 'cash', fee: '2' }),
    createBuy('2024-06-01', 1000, 1, { assetId: 'loan' }),
  ],
  splits: [createSplit('2024-04-01', 3, 1, { assetId: 'stock' })],
};

async function exportFile(context) {
  await exportTradesCsv(context);
  return context.dependencies.files.sharedFiles.at(-1);
}

async function exportTable(records) {
  const context = await openTestContext({ records });
  return { context, table: readTable([(await exportFile(context)).text]) };
}

function describePortfolio(context) {
  const { holdings, snapshots } = context.store.getState().portfolio;
  const omitIdentity = record => omit(record, 'id', 'assetId', 'createdAt', 'updatedAt');
  const assets = [...holdings.values()].map(({ asset, events, ledger }) => ({
    asset: omitIdentity(asset),
    events: events.map(omitIdentity),
    realizedPnlUsd: ledger.realizedPnlUsd,
  }));
  return { assets, snapshots };
}

test('an export recreates the assets, trades, splits and history', async () => {
  const { context, table } = await exportTable(RECORDS);
  const restored = await openTestContext();
  const result = await importCsv(restored, table, {});
  expect(result.value).toEqual({ tradeCount: 8, assetCount: 5, skippedCount: 0 });
  expect(describePortfolio(restored)).toEqual(describePortfolio(context));
});

test('an export adds nothing to its own portfolio', async () => {
  const { context, table } = await exportTable(RECORDS);
  expect((await importCsv(context, table, {})).failure).toEqual({ code: 'csvNothingToImport' });
});

test('an export adds nothing to a portfolio that already imported it', async () => {
  const { table } = await exportTable(RECORDS);
  const restored = await openTestContext();
  await importCsv(restored, table, {});
  expect((await importCsv(restored, table, {})).failure).toEqual({ code: 'csvNothingToImport' });
});

test('stores the typed rate of an asset whose trades are in another currency', async () => {
  const { table } = await exportTable({
    assets: [createAsset({ currency: 'EUR' })],
    trades: [createBuy('2024-01-15', 1, 100)],
    fxRates: [createRate('EUR', '2024-01-01', 1.25)],
  });
  const restored = await openTestContext();
  await importCsv(restored, table, { rates: { EUR: '1.25' } });
  expect(restored.store.getState().portfolio.snapshots.at(-1).totalValueUsd).toBe('100');
});

test('the export is named by its date and holds no formula', async () => {
  const file = await exportFile(await openTestContext({ records: RECORDS }));
  expect(file.name).toBe('evenpace-trades-2025-06-15.csv');
  expect(file.text).toContain(`"'=Acme"`);
});

test('the template imports without questions', async () => {
  const context = await openTestContext();
  await shareCsvTemplate(context);
  const table = readTable([context.dependencies.files.sharedFiles[0].text]);
  expect((await importCsv(context, table, {})).value.tradeCount).toBe(2);
});
