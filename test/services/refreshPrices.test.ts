import { deleteAsset, saveAsset } from '../../src/services/assets';
import { FEED_TIMEOUT_MS, refreshPrices } from '../../src/services/refreshPrices';
import { getPortfolio, getSettings, getTotalValue } from '../support/contextState';
import { openTestContext } from '../support/openTestContext';
import { ASSET_ID, createAsset, createBuy, createRate } from '../support/records';

const bitcoin = createAsset({ priceMode: 'feed', feedId: 'bitcoin' });

function openWithBitcoin({ records, ...settings } = {}) {
  return openTestContext({
    records: { assets: [bitcoin], trades: [createBuy('2025-06-14', 1, 100)], ...records },
    settings: { refreshDate: '2025-06-15', ...settings },
  });
}

/** Runs `interrupt` between the request for a quote and its answer. */
function interruptFeed({ dependencies: { priceFeed } }, interrupt) {
  const fetchQuote = priceFeed.fetch.bind(priceFeed);
  priceFeed.fetch = feedId => interrupt().then(() => fetchQuote(feedId));
}

afterEach(() => jest.useRealTimers());

it('updates the price and uses one refresh', async () => {
  const context = await openWithBitcoin();
  const outcome = await refreshPrices(context);
  expect(outcome).toEqual({ status: 'completed', updatedCount: 1, failedAssets: [] });
  expect(getTotalValue(context)).toBe('80000');
  expect(getSettings(context).refreshesUsed).toBe(1);
});

it("converts a quote to the asset's currency", async () => {
  const fxRates = [createRate('EUR', '2025-06-01', 1.25)];
  const assets = [{ ...bitcoin, currency: 'EUR' }];
  const context = await openWithBitcoin({ records: { assets, fxRates } });
  await refreshPrices(context);
  expect(await context.repository.readRows('prices')).toMatchObject([{ price: '64000' }]);
});

describe('daily limit', () => {
  it.each([
    ['free', 5],
    ['pro', 50],
  ])('on the %s tier is %i', async (tier, limit) => {
    const context = await openWithBitcoin({ tier, refreshesUsed: limit - 1 });
    expect((await refreshPrices(context)).status).toBe('completed');
    expect(await refreshPrices(context)).toEqual({ status: 'limitReached', limit });
  });

  it('is checked before the connection', async () => {
    const context = await openWithBitcoin({ refreshesUsed: 5 });
    context.dependencies.network.isConnected = false;
    expect((await refreshPrices(context)).status).toBe('limitReached');
  });

  it('resets on the next local day', async () => {
    const context = await openWithBitcoin({ refreshesUsed: 5 });
    context.dependencies.clock.setTime('2025-06-16T00:01');
    await refreshPrices(context);
    expect(getSettings(context)).toMatchObject({ refreshDate: '2025-06-16', refreshesUsed: 1 });
  });

  it('admits only one of two overlapping refreshes when one is left', async () => {
    const context = await openWithBitcoin({ refreshesUsed: 4 });
    const outcomes = await Promise.all([refreshPrices(context), refreshPrices(context)]);
    expect(outcomes.map(({ status }) => status)).toEqual(['completed', 'limitReached']);
  });
});

describe('failures', () => {
  function expectNoChange(context) {
    expect(getTotalValue(context)).toBe('100');
    expect(getSettings(context).refreshesUsed).toBe(0);
  }

  it('does not ask the feed while offline', async () => {
    const context = await openWithBitcoin();
    context.dependencies.network.isConnected = false;
    expect(await refreshPrices(context)).toEqual({ status: 'offline' });
    expectNoChange(context);
  });

  it("writes today's snapshot even while offline", async () => {
    const context = await openWithBitcoin();
    context.dependencies.network.isConnected = false;
    context.dependencies.clock.setTime('2025-06-16T08:00');
    await refreshPrices(context);
    expect(getPortfolio(context).snapshots.at(-1).date).toBe('2025-06-16');
  });

  it('reports that no asset uses the feed', async () => {
    const context = await openWithBitcoin({ records: { assets: [createAsset()] } });
    expect(await refreshPrices(context)).toEqual({ status: 'noFeedAssets' });
  });

  it('names the failed coin and updates the others', async () => {
    const unlisted = { ...bitcoin, id: 'other', feedId: 'unlisted' };
    const context = await openWithBitcoin({ records: { assets: [bitcoin, unlisted] } });
    expect(await refreshPrices(context)).toMatchObject({
      updatedCount: 1,
      failedAssets: [unlisted],
    });
  });

  it('gives up on the feed after the timeout', async () => {
    const context = await openWithBitcoin();
    context.dependencies.priceFeed.mode = 'timeout';
    jest.useFakeTimers();
    const outcome = refreshPrices(context);
    await jest.advanceTimersByTimeAsync(FEED_TIMEOUT_MS);
    expect(await outcome).toMatchObject({ updatedCount: 0, failedAssets: [bitcoin] });
    expectNoChange(context);
  });

  it.each(['0', '-5', 'NaN', '1e40'])('ignores the quoted price %s', async price => {
    const context = await openWithBitcoin();
    context.dependencies.priceFeed.prices.set('bitcoin', price);
    expect((await refreshPrices(context)).updatedCount).toBe(0);
    expectNoChange(context);
  });

  it('uses no refresh when the write fails', async () => {
    const context = await openWithBitcoin();
    context.repository.isFailing = true;
    expect(await refreshPrices(context)).toEqual({ status: 'writeFailed' });
    expectNoChange(context);
  });

  it.each([
    ['deleted', context => deleteAsset(context, ASSET_ID)],
    ['given another feed id', context => saveAsset(context, { ...bitcoin, feedId: 'ethereum' })],
    ['switched to manual', context => saveAsset(context, { ...bitcoin, priceMode: 'manual' })],
  ])('drops the quote of an asset that was %s meanwhile', async (_, changeAsset) => {
    const context = await openWithBitcoin();
    interruptFeed(context, () => changeAsset(context));
    await refreshPrices(context);
    expect(await context.repository.readRows('prices')).toEqual([]);
  });
});
