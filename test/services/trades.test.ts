import { saveSplit } from '../../src/services/splits';
import { deleteLedgerEvent, saveTrade } from '../../src/services/trades';
import { getLedger } from '../support/buildTestPortfolio';
import { getPortfolio, getTotalValue, SUCCESS } from '../support/contextState';
import { openTestContext } from '../support/openTestContext';
import { createAsset, createBuy, createPrice, createSell, createSplit } from '../support/records';

const buy = createBuy('2025-06-01', 1, 100);
const sell = createSell('2025-06-10', 1, 150);

function openWithTrades(trades, records = {}) {
  const assets = [createAsset(), createAsset({ id: 'other' })];
  return openTestContext({ records: { assets, trades, ...records } });
}

describe('saving', () => {
  it('publishes the new total', async () => {
    const context = await openWithTrades([]);
    await saveTrade(context, buy);
    expect(getTotalValue(context)).toBe('100');
  });

  it('keeps the creation time of an edited trade', async () => {
    const context = await openWithTrades([buy]);
    await saveTrade(context, { ...buy, fee: '1' });
    expect(getPortfolio(context).records.trades.get(buy.id)).toMatchObject({
      createdAt: '2020-01-01T00:00:00.000Z',
      updatedAt: new Date('2025-06-15T12:00').toISOString(),
    });
  });

  it('refuses a date after today', async () => {
    const { failure } = await saveTrade(await openWithTrades([]), createBuy('2025-06-16', 1, 1));
    expect(failure).toEqual({ code: 'invalidField', field: 'tradeDate', reason: 'dateInFuture' });
  });

  it('keeps a stored trade dated after today editable', async () => {
    const laterBuy = createBuy('2025-06-16', 1, 1);
    const context = await openWithTrades([laterBuy]);
    expect(await saveTrade(context, { ...laterBuy, fee: '1' })).toEqual(SUCCESS);
  });

  it('refuses a trade of an unknown asset', async () => {
    const { failure } = await saveTrade(await openWithTrades([]), { ...buy, assetId: 'unknown' });
    expect(failure).toEqual({ code: 'notFound' });
  });

  it('keeps a manual price when an earlier trade moves', async () => {
    const oldBuy = createBuy('2024-01-10', 1, 100);
    const context = await openTestContext({
      time: '2024-12-01T12:00',
      records: {
        assets: [createAsset()],
        trades: [oldBuy],
        prices: [createPrice('2024-02-10', 130)],
      },
    });
    await saveTrade(context, { ...oldBuy, tradeDate: '2024-01-11' });
    const { snapshots } = getPortfolio(context);
    const laterSnapshots = snapshots.filter(({ date }) => date >= '2024-02-10');
    expect(snapshots.find(({ date }) => date === '2024-02-09').totalValueUsd).toBe('100');
    expect(new Set(laterSnapshots.map(day => day.totalValueUsd))).toEqual(new Set(['130']));
  });
});

describe('holdings rule', () => {
  it('refuses a sell of more than is held', async () => {
    const { failure } = await saveTrade(await openWithTrades([buy]), { ...sell, quantity: '2' });
    expect(failure).toMatchObject({ code: 'exceedsHoldings', heldQuantity: '1' });
  });

  it.each([
    { quantity: '0.5' },
    { tradeDate: '2025-06-11' },
    { side: 'sell' },
    { assetId: 'other' },
  ])('refuses the edit %j of a buy that a later sell needs', async change => {
    const { failure } = await saveTrade(await openWithTrades([buy, sell]), { ...buy, ...change });
    expect(failure.code).toBe('exceedsHoldings');
  });

  it('names the later sell that a deletion would break', async () => {
    const { failure } = await deleteLedgerEvent(
      await openWithTrades([buy, sell]),
      'trades',
      buy.id,
    );
    expect(failure).toEqual({ code: 'exceedsHoldings', sell, heldQuantity: '0' });
  });

  it('allows other edits while a sell is flagged', async () => {
    const context = await openWithTrades([buy, { ...sell, quantity: '5' }]);
    expect(await saveTrade(context, { ...buy, fee: '1' })).toEqual(SUCCESS);
  });

  it('refuses an edit that leaves the flagged sell too large', async () => {
    const context = await openWithTrades([buy, { ...sell, quantity: '5' }]);
    const { failure } = await saveTrade(context, { ...sell, quantity: '4' });
    expect(failure.code).toBe('exceedsHoldings');
  });

  it('clears the flag once the missing buy is added', async () => {
    const context = await openWithTrades([sell]);
    await saveTrade(context, buy);
    const ledger = getLedger(getPortfolio(context));
    expect(ledger).toMatchObject({ oversoldTrades: [], realizedPnlUsd: '50' });
  });
});

it('keeps a deleted trade as a flag and reopens its lot', async () => {
  const context = await openWithTrades([buy, sell]);
  await deleteLedgerEvent(context, 'trades', sell.id);
  expect(getPortfolio(context).records.trades.get(sell.id).deleted).toBe(true);
  expect(await context.repository.readRows('lots')).toMatchObject([{ buyTradeId: buy.id }]);
});

describe('splits', () => {
  const split = createSplit('2025-06-05', 4, 1);

  it('changes the quantity without rewriting the trade', async () => {
    const context = await openWithTrades([buy]);
    await saveSplit(context, split);
    expect(getLedger(getPortfolio(context)).quantity).toBe('4');
    expect(await context.repository.readRows('trades')).toEqual([buy]);
  });

  it('refuses a second split on one date', async () => {
    const context = await openWithTrades([buy], { splits: [split] });
    const { failure } = await saveSplit(context, createSplit('2025-06-05', 2, 1));
    expect(failure).toEqual({ code: 'invalidField', field: 'date', reason: 'duplicate' });
  });

  it('refuses a reverse split that would break a later sell', async () => {
    const context = await openWithTrades([buy, sell]);
    const { failure } = await saveSplit(context, createSplit('2025-06-05', 1, 2));
    expect(failure).toMatchObject({ code: 'exceedsHoldings', heldQuantity: '0.5' });
  });

  it('refuses to delete a split that a later sell needs', async () => {
    const context = await openWithTrades([buy, { ...sell, quantity: '4' }], { splits: [split] });
    const { failure } = await deleteLedgerEvent(context, 'splits', split.id);
    expect(failure.code).toBe('exceedsHoldings');
  });
});
