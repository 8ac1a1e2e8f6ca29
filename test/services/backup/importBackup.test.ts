import { generateBackup } from '../../../dev/sample/generateBackup';
import { createReport } from '../../../dev/report/createReport';
import { listPlanStatuses } from '../../../src/domain/plans';
import { listRecords } from '../../../src/domain/records';
import { exportBackup } from '../../../src/services/backup/exportBackup';
import { countRecords, undoBackupImport } from '../../../src/services/backup/importBackup';
import { eraseAllData } from '../../../src/services/eraseAllData';
import { savePreferences } from '../../../src/services/preferences';
import { savePrices } from '../../../src/services/prices';
import { getLedger, listDailyValues } from '../../support/buildTestPortfolio';
import {
  createBackupText,
  exportText,
  getPortfolio,
  getSettings,
  getTotalValue,
  importText,
} from '../../support/contextState';
import { openTestContext } from '../../support/openTestContext';
import { createAsset, createBuy, createPrice, createRate, createSell } from '../../support/records';

const buy = createBuy('2025-06-13', 1, 100);
const records = { assets: [createAsset()], trades: [buy] };

describe('export', () => {
  it('names the file by date and records the time', async () => {
    const context = await openTestContext({ records });
    await exportBackup(context);
    expect(context.dependencies.files.sharedFiles[0].name).toBe('evenpace-backup-2025-06-15.json');
    expect(getSettings(context).lastExportAt).toBe(new Date('2025-06-15T12:00').toISOString());
  });

  it.each([
    ['cancelled', { ok: true, value: 'cancelled' }],
    ['failure', { ok: false, failure: { code: 'shareFailed' } }],
  ])('records no time when sharing ends in %s', async (shareOutcome, expected) => {
    const context = await openTestContext({ records });
    context.dependencies.files.shareOutcome = shareOutcome;
    expect(await exportBackup(context)).toEqual(expected);
    expect(getSettings(context).lastExportAt).toBeNull();
  });

  it('holds no deleted record and no tier', async () => {
    const context = await openTestContext({
      settings: { tier: 'pro' },
      records: {
        assets: [createAsset(), createAsset({ id: 'removed', deleted: true })],
        trades: [{ ...buy, deleted: true }, createBuy('2025-06-13', 1, 1, { assetId: 'removed' })],
      },
    });
    const file = JSON.parse(await exportText(context));
    expect(file).toMatchObject({ assets: [{ id: 'asset' }], trades: [] });
    expect(file.settings).toEqual({ language: null });
  });
});

describe('round trip', () => {
  it('keeps the value of an asset in another currency', async () => {
    const context = await openTestContext({
      records: {
        assets: [createAsset({ currency: 'EUR' })],
        trades: [createBuy('2025-06-01', 10, 100, { currency: 'EUR', usdRate: '1.20' })],
        fxRates: [createRate('EUR', '2025-06-15', '1.10')],
      },
    });
    const text = await exportText(context);
    expect(getTotalValue(context)).toBe('1100');
    await eraseAllData(context);
    await importText(context, text);
    expect(getTotalValue(context)).toBe('1100');
  });

  it('keeps the order of a sell listed before the buy of its day', async () => {
    const context = await openTestContext();
    const trades = [createSell('2024-05-06', 4, 12), createBuy('2024-05-06', 4, 10)];
    await importText(context, createBackupText({ trades }));
    await importText(context, await exportText(context));
    expect(getLedger(getPortfolio(context)).realizedPnlUsd).toBe('8');
  });

  it("keeps the sample portfolio's report and its due plan", async () => {
    const [source, target] = [await openTestContext(), await openTestContext()];
    await importText(source, generateBackup('sample', 1, '2025-06-15'));
    await importText(target, await exportText(source));
    expect(createReport(getPortfolio(target))).toEqual(createReport(getPortfolio(source)));
    expect(listPlanStatuses(getPortfolio(target))).toMatchObject([{ dueDates: ['2025-06-15'] }]);
  });
});

describe('import', () => {
  it('counts the live records and the days for the preview', () => {
    const trades = [buy, createBuy('2020-01-01', 1, 1, { deleted: true })];
    const counts = countRecords({ ...records, trades }, '2025-06-15');
    expect(counts).toEqual({ assetCount: 1, tradeCount: 1, dayCount: 3 });
  });

  it('replaces the stored records', async () => {
    const context = await openTestContext({ records });
    const trades = [createBuy('2025-06-15', 1, 7)];
    await importText(context, createBackupText({ trades }));
    expect(await context.repository.readRows('trades')).toEqual(trades);
  });

  it('never takes the tier, the refresh counter or the sync switch from a file', async () => {
    const context = await openTestContext({ settings: { refreshesUsed: 5 } });
    const settings = {
      tier: 'pro',
      proExpiresAt: '2099-01-01',
      refreshesUsed: 0,
      syncEnabled: true,
    };
    await importText(context, createBackupText({ settings }));
    expect(getSettings(context)).toMatchObject({
      tier: 'free',
      proExpiresAt: null,
      refreshesUsed: 5,
      syncEnabled: false,
    });
  });

  it.each([
    [null, 'ja'],
    ['en', 'en'],
  ])('with the language %s and a Japanese file, uses %s', async (language, expected) => {
    const context = await openTestContext();
    await savePreferences(context, { language });
    await importText(context, createBackupText({ settings: { language: 'ja' } }));
    expect(context.store.getState().preferences.language).toBe(expected);
  });

  it('keeps and flags a sell that exceeds holdings', async () => {
    const context = await openTestContext();
    await importText(context, createBackupText({ trades: [createSell('2025-06-01', 1, 5)] }));
    expect(getLedger(getPortfolio(context)).oversoldTrades).toHaveLength(1);
  });

  it('stamps a restored record after its deletion while sync is on', async () => {
    const trades = [{ ...buy, deleted: true, updatedAt: '2025-07-01T00:00:00.000Z' }];
    const settings = { syncEnabled: true };
    const context = await openTestContext({ records: { ...records, trades }, settings });
    await importText(context, createBackupText(records));
    expect(await context.repository.readRows('trades')).toMatchObject([
      { deleted: false, updatedAt: '2025-07-01T00:00:00.001Z' },
    ]);
  });
});

describe("a file's snapshots", () => {
  const snapshots = ['2025-06-14', '2025-06-15'].map(date => ({
    date,
    totalValueUsd: 150,
    netContributionUsd: '100',
    source: 'auto',
  }));

  let context;
  beforeEach(async () => {
    context = await openTestContext();
    await importText(context, createBackupText({ ...records, snapshots }));
  });

  it('are kept for past days, and the missing days and today are calculated', () => {
    expect(getPortfolio(context).snapshots).toMatchObject([
      { totalValueUsd: '100', source: 'backfill' },
      { totalValueUsd: '150', pnlUsd: '50', source: 'auto' },
      { totalValueUsd: '100', peakValueUsd: '150' },
    ]);
  });

  it('outlast a change with a later date', async () => {
    await savePrices(context, { prices: [createPrice('2025-06-15', 120)] });
    expect(listDailyValues(getPortfolio(context))).toEqual(['100', '150', '120']);
  });
});

describe('undo', () => {
  it('restores the replaced records and history', async () => {
    const context = await openTestContext({ records });
    const before = getPortfolio(context);
    await importText(context, createBackupText({ assets: [] }));
    await undoBackupImport(context);
    expect(listRecords(getPortfolio(context).records)).toEqual(listRecords(before.records));
    expect(getPortfolio(context).snapshots).toEqual(before.snapshots);
  });

  it('is available once', async () => {
    const context = await openTestContext({ records });
    await importText(context, createBackupText());
    await undoBackupImport(context);
    expect(getSettings(context).lastImport).toBeNull();
    expect((await undoBackupImport(context)).failure).toEqual({ code: 'notFound' });
  });
});
