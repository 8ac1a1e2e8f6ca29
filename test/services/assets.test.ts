import { deleteAsset, saveAsset } from '../../src/services/assets';
import { getPortfolio, getTotalValue, SUCCESS } from '../support/contextState';
import { openTestContext } from '../support/openTestContext';
import { ASSET_ID, createAsset, createBuy, createPrice, createRate } from '../support/records';

function createAssets(length) {
  return Array.from({ length }, (_, index) => createAsset({ id: `asset-${index}` }));
}

function getHolding(context) {
  return getPortfolio(context).holdings.get(ASSET_ID);
}

describe('adding', () => {
  it("records a typed price as today's price", async () => {
    const context = await openTestContext();
    await saveAsset(context, { ...createAsset(), price: '42' });
    expect(getHolding(context).prices).toMatchObject([{ date: '2025-06-15', price: '42' }]);
  });

  it('saves nothing when the price is invalid', async () => {
    const context = await openTestContext();
    const { failure } = await saveAsset(context, { ...createAsset(), price: '-1' });
    expect(failure).toEqual({ code: 'invalidField', field: 'price', reason: 'negative' });
    expect(getHolding(context)).toBeUndefined();
  });

  it('refuses the price feed for a stock', async () => {
    const asset = createAsset({ assetClass: 'stock', priceMode: 'feed' });
    expect((await saveAsset(await openTestContext(), asset)).failure.field).toBe('priceMode');
  });

  it('requires a rate for a currency that has none', async () => {
    const { failure } = await saveAsset(await openTestContext(), createAsset({ currency: 'EUR' }));
    expect(failure).toEqual({ code: 'rateRequired', currency: 'EUR' });
  });

  it("records a typed rate as today's rate", async () => {
    const context = await openTestContext();
    await saveAsset(context, { ...createAsset({ currency: 'EUR' }), usdPerUnit: '1.1' });
    const rates = getPortfolio(context).rates.get('EUR');
    expect(rates).toMatchObject([{ date: '2025-06-15', usdPerUnit: '1.1' }]);
  });
});

describe('asset limit', () => {
  it('refuses the eleventh asset on the free tier', async () => {
    const context = await openTestContext({ records: { assets: createAssets(10) } });
    expect((await saveAsset(context, createAsset())).failure).toEqual({ code: 'assetLimit' });
  });

  it('does not count a deleted asset', async () => {
    const context = await openTestContext({ records: { assets: createAssets(10) } });
    await deleteAsset(context, 'asset-0');
    expect(await saveAsset(context, createAsset())).toEqual(SUCCESS);
  });

  it('does not apply to Pro', async () => {
    const records = { assets: createAssets(10) };
    const context = await openTestContext({ records, settings: { tier: 'pro' } });
    expect(await saveAsset(context, createAsset())).toEqual(SUCCESS);
  });

  it('keeps assets editable after a downgrade', async () => {
    const context = await openTestContext({ records: { assets: createAssets(12) } });
    expect(await saveAsset(context, createAsset({ id: 'asset-11', name: 'New' }))).toEqual(SUCCESS);
  });

  it('admits only one of two overlapping additions at nine assets', async () => {
    const context = await openTestContext({ records: { assets: createAssets(9) } });
    const results = await Promise.all(
      ['a', 'b'].map(id => saveAsset(context, createAsset({ id }))),
    );
    expect(results.map(result => result.ok)).toEqual([true, false]);
  });
});

describe('editing and deleting', () => {
  const asset = createAsset({ assetClass: 'custom' });
  const records = { assets: [asset], trades: [createBuy('2025-06-01', 1, 100)] };

  it.each([{ currency: 'EUR' }, { isLiability: true }, { customType: 'cash' }])(
    'refuses the change %j once there are trades',
    async change => {
      const { failure } = await saveAsset(await openTestContext({ records }), {
        ...asset,
        ...change,
      });
      expect(failure).toEqual({ code: 'assetLocked' });
    },
  );

  it('deletes the prices in the old currency when the currency changes', async () => {
    const prices = [createPrice('2025-06-01', 100)];
    const fxRates = [createRate('JPY', '2025-06-01', 0.007)];
    const context = await openTestContext({ records: { assets: [asset], prices, fxRates } });
    await saveAsset(context, { ...asset, currency: 'JPY' });
    expect(getHolding(context).prices).toEqual([]);
  });

  it("removes a deleted asset's trades from totals and history", async () => {
    const context = await openTestContext({ records });
    await deleteAsset(context, ASSET_ID);
    expect(getTotalValue(context)).toBe('0');
    expect(await context.repository.readRows('snapshots')).toEqual([]);
  });

  it('reports the deletion of an unknown asset', async () => {
    const { failure } = await deleteAsset(await openTestContext(), 'unknown');
    expect(failure).toEqual({ code: 'notFound' });
  });
});
