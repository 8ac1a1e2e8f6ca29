import { eraseAllData } from '../../src/services/eraseAllData';
import { openServiceContext } from '../../src/services/openServiceContext';
import { acceptDisclaimer, savePreferences } from '../../src/services/preferences';
import { saveTrade } from '../../src/services/trades';
import {
  createBackupText,
  getPortfolio,
  getSettings,
  getTotalValue,
  importText,
  readAllTables,
  SUCCESS,
} from '../support/contextState';
import { openTestContext } from '../support/openTestContext';
import { createAsset, createBuy } from '../support/records';

const records = { assets: [createAsset()], trades: [createBuy('2025-06-15', 1, 100)] };

describe('opening', () => {
  it('backfills the days since the last launch', async () => {
    const { dependencies } = await openTestContext({ records });
    dependencies.clock.setTime('2025-06-17T08:00');
    const { repository } = await openServiceContext(dependencies);
    expect(await repository.readRows('snapshots')).toMatchObject([
      { date: '2025-06-15', source: 'auto' },
      { date: '2025-06-16', source: 'backfill' },
      { date: '2025-06-17', source: 'auto' },
    ]);
  });

  it("shows the records when today's snapshot cannot be written", async () => {
    const { dependencies, repository } = await openTestContext({ records });
    dependencies.clock.setTime('2025-06-17T08:00');
    repository.isFailing = true;
    expect(getTotalValue(await openServiceContext(dependencies))).toBe('100');
  });
});

describe('writing', () => {
  it('publishes only after the commit', async () => {
    const context = await openTestContext({ records });
    let storedTrades;
    context.store.subscribe(() => (storedTrades = context.repository.readRows('trades')));
    await saveTrade(context, createBuy('2025-06-15', 1, 100));
    expect(await storedTrades).toHaveLength(2);
  });

  it('reports a failed commit and accepts the next write', async () => {
    const context = await openTestContext({ records });
    const recordError = jest.spyOn(context.dependencies.crashReporter, 'recordError');
    const buy = createBuy('2025-06-15', 1, 100);
    context.repository.isFailing = true;
    expect((await saveTrade(context, buy)).failure).toEqual({ code: 'writeFailed' });
    expect(recordError).toHaveBeenCalledTimes(1);
    context.repository.isFailing = false;
    expect(await saveTrade(context, buy)).toEqual(SUCCESS);
  });
});

describe('preferences', () => {
  it('keeps them across launches', async () => {
    const context = await openTestContext({ time: '2025-06-15T12:00Z' });
    await Promise.all([acceptDisclaimer(context), savePreferences(context, { language: 'ja' })]);
    const { store } = await openServiceContext(context.dependencies);
    expect(store.getState().preferences).toMatchObject({
      disclaimerAcceptedAt: '2025-06-15T12:00:00.000Z',
      language: 'ja',
    });
  });

  it.each(['{"language":', 'null'])('opens with the defaults when they are %s', async text => {
    const { dependencies } = await openTestContext();
    await dependencies.keyValueStore.setItem('preferences', text);
    const { store } = await openServiceContext(dependencies);
    expect(store.getState().preferences.language).toBeNull();
  });

  it('publishes nothing when they cannot be stored', async () => {
    const context = await openTestContext();
    context.dependencies.keyValueStore.setItem = () => Promise.reject(new Error());
    expect((await acceptDisclaimer(context)).failure).toEqual({ code: 'writeFailed' });
    expect(context.store.getState().preferences.disclaimerAcceptedAt).toBeNull();
  });
});

describe('eraseAllData', () => {
  it('empties every table but the settings, the undo copy included', async () => {
    const context = await openTestContext({ records });
    await importText(context, createBackupText(records));
    await eraseAllData(context);
    const tables = Object.entries(await readAllTables(context.repository));
    expect(tables.filter(([, rows]) => rows.length > 0).map(([name]) => name)).toEqual([
      'settings',
    ]);
    expect(getPortfolio(context).holdings.size).toBe(0);
  });

  it('turns sync off and keeps the tier and the refresh counter', async () => {
    const settings = { tier: 'pro', refreshesUsed: 3, syncEnabled: true };
    const context = await openTestContext({ records, settings });
    await eraseAllData(context);
    expect(getSettings(context)).toMatchObject({ ...settings, syncEnabled: false });
  });
});
