import fc from 'fast-check';
import { DAY_MS } from '../../src/domain/dates';
import { deleteAsset, saveAsset } from '../../src/services/assets';
import { importBackup, undoBackupImport } from '../../src/services/backup/importBackup';
import { parseBackup } from '../../src/services/backup/parseBackup';
import { eraseAllData } from '../../src/services/eraseAllData';
import { saveSettings, writeSnapshots } from '../../src/services/mutation';
import { savePlan } from '../../src/services/plans';
import { savePrices } from '../../src/services/prices';
import { refreshPrices } from '../../src/services/refreshPrices';
import { saveSplit } from '../../src/services/splits';
import { deleteLedgerEvent, saveTrade } from '../../src/services/trades';
import { readPortfolio } from '../../src/storage/portfolioRows';
import {
  createBackupText,
  getPortfolio,
  getSettings,
  importText,
  readAllTables,
} from '../support/contextState';
import {
  ASSET_ID,
  createAsset,
  createBuy,
  createPlan,
  createPrice,
  createRate,
  createSell,
  createSplit,
} from '../support/records';
import { openAfterOperations, SEED } from './operations';

const buy = createBuy('2025-06-01', 3, 100);
const sell = createSell('2025-06-10', 1, 120);
const BACKUP_TEXT = createBackupText({
  assets: [createAsset({ priceMode: 'feed', feedId: 'bitcoin' })],
  trades: [buy, sell],
});

const WRITES = {
  saveAsset: context =>
    saveAsset(context, {
      ...createAsset({ id: 'b', currency: 'EUR' }),
      price: '5',
      usdPerUnit: '2',
    }),
  deleteAsset: context => deleteAsset(context, ASSET_ID),
  saveTrade: context => saveTrade(context, { ...buy, tradeDate: '2025-06-03' }),
  deleteLedgerEvent: context => deleteLedgerEvent(context, 'trades', sell.id),
  saveSplit: context => saveSplit(context, createSplit('2025-06-05', 2, 1)),
  savePlan: context => savePlan(context, createPlan('2025-06-01', 'weekly')),
  savePrices: context =>
    savePrices(context, {
      prices: [createPrice('2025-06-05', 90)],
      fxRates: [createRate('EUR', '2025-06-05', 2)],
    }),
  refreshPrices: async context => ({ ok: (await refreshPrices(context)).status === 'completed' }),
  saveSettings: context => saveSettings(context, { tier: 'pro' }),
  writeSnapshots: context => {
    context.dependencies.clock.advance(DAY_MS);
    return writeSnapshots(context);
  },
  importBackup: context => importText(context, createBackupText({ trades: [buy] })),
  undoBackupImport,
  eraseAllData,
};

it.each(Object.keys(WRITES))('a failure at any statement of %s changes nothing', async name => {
  let remainingCount = Infinity;
  const context = await openAfterOperations([], {
    beforeStatement: () => {
      if (remainingCount-- === 0) throw new Error('Injected failure');
    },
  });
  await importText(context, BACKUP_TEXT);
  const tables = await readAllTables(context.repository);
  const state = context.store.getState();
  const stateCopy = await readPortfolio(context.repository, '2025-06-15');

  let failedIndex = 0;
  for (remainingCount = 0; !(await WRITES[name](context)).ok; remainingCount = ++failedIndex) {
    expect(remainingCount).toBe(-1);
    expect(await readAllTables(context.repository)).toEqual(tables);
    expect(context.store.getState()).toEqual({ ...state, portfolio: stateCopy });
  }
  expect(failedIndex).toBeGreaterThan(0);
  expect(await readAllTables(context.repository)).not.toEqual(tables);
});

it('overlapping saves, refreshes and an import lose nothing', () => {
  const actionsArbitrary = fc.shuffledSubarray(
    ['import', 'refresh', 'refresh', 'save', 'save', 'save', 'save', 'save'],
    { minLength: 3 },
  );
  const property = fc.asyncProperty(fc.scheduler(), actionsArbitrary, async (scheduler, names) => {
    const hooks = {};
    const context = await openAfterOperations([], hooks);
    await importText(context, BACKUP_TEXT);
    const backup = (await parseBackup(BACKUP_TEXT, '2025-06-15')).value;
    const { priceFeed } = context.dependencies;
    priceFeed.fetch = scheduler.scheduleFunction(priceFeed.fetch.bind(priceFeed));
    hooks.afterCommit = () => scheduler.schedule(Promise.resolve());

    // An import moves the trades saved before it to the undo copy.
    let savedIds = [];
    let replacedIds = [];
    const actions = {
      refresh: () => refreshPrices(context),
      import: () => {
        [replacedIds, savedIds] = [savedIds, []];
        return importBackup(context, backup);
      },
      save: () => {
        const trade = createBuy('2025-06-14', 1, 100);
        savedIds.push(trade.id);
        return saveTrade(context, trade);
      },
    };
    const tasks = names.map(name => scheduler.schedule(Promise.resolve()).then(actions[name]));
    await scheduler.waitFor(Promise.all(tasks));
    delete hooks.afterCommit;

    const listTradeIds = () => [...getPortfolio(context).records.trades.keys()];
    expect(listTradeIds()).toEqual([buy.id, sell.id, ...savedIds]);
    expect(getSettings(context).refreshesUsed).toBe(
      names.filter(name => name === 'refresh').length,
    );
    expect(await readPortfolio(context.repository, '2025-06-15')).toEqual(getPortfolio(context));
    await undoBackupImport(context);
    expect(listTradeIds()).toEqual(expect.arrayContaining(replacedIds));
  });
  return fc.assert(property, { seed: SEED, numRuns: 40 });
});
