import { InMemoryRepository } from '../../dev/fakes/InMemoryRepository';
import { importCsv, undoCsvImport } from '../../src/services/csv/importCsv';
import { openServiceContext } from '../../src/services/openServiceContext';
import { saveTrade } from '../../src/services/trades';
import { openTestContext } from '../support/openTestContext';
import { createAsset, createBuy, createSell } from '../support/records';
import { HEADER, readTable } from './planText';

const BUY = '2024-01-15,buy,BTC,1,25,0,USD';

function importRows(context, rows, choices = {}) {
  return importCsv(context, readTable([HEADER, ...rows]), choices);
}

function listHoldings(context) {
  return [...context.store.getState().portfolio.holdings.values()];
}

async function importLedger(rows, choices) {
  const context = await openTestContext();
  await importRows(context, rows, choices);
  return listHoldings(context)[0].ledger;
}

describe('importCsv', () => {
  test('commits the trades, and reports what it added', async () => {
    const context = await openTestContext();
    const result = await importRows(context, [BUY, '2024-01-16,Deposit,,,,,USD']);
    expect(result.value).toEqual({ tradeCount: 1, assetCount: 1, skippedCount: 1 });
    const reopened = await openServiceContext(context.dependencies);
    expect(listHoldings(reopened)[0].ledger.investedUsd).toBe('25');
  });

  test('two identical rows give two trades, also after two overlapping imports', async () => {
    const context = await openTestContext();
    const results = await Promise.all([1, 2].map(() => importRows(context, [BUY, BUY])));
    expect(results[1].failure).toEqual({ code: 'csvNothingToImport' });
    expect(listHoldings(context).map(({ trades }) => trades.length)).toEqual([2]);
  });

  test('accepts a sell listed before the buy of its day', async () => {
    const rows = ['2024-05-06,sell,ACME,4,12,0,USD', '2024-05-06,buy,ACME,4,10,0,USD'];
    expect((await importLedger(rows)).realizedPnlUsd).toBe('8');
  });

  test('matches lots of one day in the order of the file, whatever their ids', async () => {
    const context = await openTestContext();
    let idCount = 9;
    context.dependencies.generateId = () => `id${idCount--}`;
    await importRows(context, [
      BUY,
      '2024-01-15,buy,BTC,1,30,0,USD',
      '2024-01-16,sell,BTC,1,40,0,USD',
    ]);
    expect(listHoldings(context)[0].ledger.realizedPnlUsd).toBe('15');
  });

  test('a fee paid in the asset reduces the quantity, not the cost', async () => {
    const ledger = await importLedger(['2024-01-15,buy,XYZ,2,500,0.002 XYZ,USD']);
    expect(ledger).toMatchObject({ quantity: '1.998', costBasisUsd: '1000' });
  });

  test('values pence as hundredths of a pound', async () => {
    const ledger = await importLedger(['2024-01-15,buy,ACME,40,250,0,GBp'], {
      rates: { GBP: '1.25' },
    });
    expect(ledger.costBasisUsd).toBe('125');
  });

  test('a price derived from a total restores that total', async () => {
    const context = await openTestContext();
    await importCsv(context, readTable(['Date,Amount paid,BTC bought', '2024-01-15,$100,7']), {});
    expect(Number(listHoldings(context)[0].ledger.investedUsd).toFixed(8)).toBe('100.00000000');
  });

  test.each([
    ['04/05/2024,buy,BTC,1,25,0,USD', { code: 'csvOpenQuestions' }],
    ['2024-01-15,buy,BTC,1,25,0,EUR', { code: 'rateRequired', currency: 'EUR' }],
  ])('refuses %s with %j', async (row, failure) => {
    expect((await importRows(await openTestContext(), [row])).failure).toEqual(failure);
  });

  test('a failed commit changes nothing', async () => {
    const repository = new InMemoryRepository();
    const context = await openTestContext({ repository });
    const before = context.store.getState();
    repository.isFailing = true;
    expect((await importRows(context, [BUY])).failure).toEqual({ code: 'writeFailed' });
    expect(context.store.getState()).toBe(before);
  });
});

describe('with 21,000 notes of 1,000 characters', () => {
  async function importBesideNotes(character) {
    const note = character.repeat(1000);
    const trades = Array.from({ length: 21_000 }, () => createBuy('2025-06-15', 1, 1, { note }));
    const context = await openTestContext({ records: { assets: [createAsset()], trades } });
    return importRows(context, [BUY]);
  }

  test('imports while the backup fits in a file', async () => {
    expect((await importBesideNotes('a')).ok).toBe(true);
  });

  test('refuses when three bytes a character make the backup too large', async () => {
    expect((await importBesideNotes('株')).failure).toEqual({ code: 'csvBackupTooLarge' });
  });
});

describe('undoCsvImport', () => {
  async function openImportedContext() {
    const context = await openTestContext();
    await importRows(context, [BUY]);
    return { context, assetId: listHoldings(context)[0].asset.id };
  }

  test('flags the imported trades and the created asset as deleted', async () => {
    const { context } = await openImportedContext();
    await undoCsvImport(context);
    const { assets, trades } = context.store.getState().portfolio.records;
    expect([...assets.values(), ...trades.values()].map(({ deleted }) => deleted)).toEqual([
      true,
      true,
    ]);
  });

  test('keeps a created asset that has another trade', async () => {
    const { context, assetId } = await openImportedContext();
    await saveTrade(context, createBuy('2024-02-01', 3, 10, { assetId }));
    await undoCsvImport(context);
    expect(listHoldings(context).map(({ ledger }) => ledger.quantity)).toEqual(['3']);
  });

  test('refuses when a later sell needs the imported buy', async () => {
    const { context, assetId } = await openImportedContext();
    await saveTrade(context, createSell('2024-02-01', 1, 10, { assetId }));
    expect((await undoCsvImport(context)).failure.code).toBe('exceedsHoldings');
  });

  test('works once', async () => {
    const { context } = await openImportedContext();
    expect(context.store.getState().settings.lastImport.kind).toBe('csv');
    await undoCsvImport(context);
    expect(context.store.getState().settings.lastImport).toBeNull();
    expect((await undoCsvImport(context)).failure).toEqual({ code: 'notFound' });
  });

  test('the file imports again afterwards', async () => {
    const { context } = await openImportedContext();
    await undoCsvImport(context);
    expect((await importRows(context, [BUY])).value.tradeCount).toBe(1);
  });
});
