import { findMilestones } from '../../src/domain/milestones';
import { savePrices } from '../../src/services/prices';
import { listDailyValues } from '../support/buildTestPortfolio';
import { getPortfolio, getTotalValue } from '../support/contextState';
import { openTestContext } from '../support/openTestContext';
import { createAsset, createBuy, createPrice, createRate } from '../support/records';

const price = createPrice('2025-06-14', 1000);
const rate = createRate('EUR', '2025-06-14', 3);

/** One unit bought on 2025-06-13 for 100 EUR at 2 USD each. */
function openWithEurAsset(records = {}) {
  const trades = [createBuy('2025-06-13', 1, 100, { currency: 'EUR', usdRate: '2' })];
  return openTestContext({
    records: { assets: [createAsset({ currency: 'EUR' })], trades, ...records },
  });
}

it('recalculates history from the date of a backdated price and rate', async () => {
  const context = await openWithEurAsset();
  await savePrices(context, { prices: [price], fxRates: [rate] });
  expect(listDailyValues(getPortfolio(context))).toEqual(['200', '3000', '3000']);
});

it('lowers the all-time high when a mistyped price is corrected', async () => {
  const context = await openWithEurAsset({ prices: [price] });
  await savePrices(context, { prices: [{ ...price, price: '110' }], replaced: price });
  expect(findMilestones(getPortfolio(context)).allTimeHigh.valueUsd).toBe('220');
});

it('moves a price to another date', async () => {
  const context = await openWithEurAsset({ prices: [price] });
  await savePrices(context, { prices: [{ ...price, date: '2025-06-15' }], replaced: price });
  expect(listDailyValues(getPortfolio(context))).toEqual(['200', '200', '2000']);
});

it("falls back to the trade's rate when a rate is deleted", async () => {
  const context = await openWithEurAsset({ fxRates: [rate] });
  await savePrices(context, { replaced: rate });
  expect(getTotalValue(context)).toBe('200');
});

it('keeps the rate when deleting a price of an asset whose id is a currency code', async () => {
  const namesakePrice = { ...price, assetId: 'EUR' };
  const context = await openTestContext({
    records: { assets: [createAsset({ id: 'EUR' })], prices: [namesakePrice], fxRates: [rate] },
  });
  await savePrices(context, { replaced: namesakePrice });
  expect(await context.repository.readRows('fxRates')).toEqual([rate]);
});

it('saves no price when a rate is invalid', async () => {
  const context = await openWithEurAsset();
  const fxRates = [{ ...rate, usdPerUnit: '0' }];
  const { failure } = await savePrices(context, { prices: [price], fxRates });
  expect(failure).toMatchObject({ field: 'usdPerUnit', reason: 'notPositive' });
  expect(getTotalValue(context)).toBe('200');
});

it('refuses a price of an unknown asset', async () => {
  const { failure } = await savePrices(await openTestContext(), { prices: [price] });
  expect(failure).toEqual({ code: 'notFound' });
});
