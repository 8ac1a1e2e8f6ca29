import { createPriceSeries, getAverageCost } from '../../src/domain/priceSeries';
import { buildTestPortfolio } from '../support/buildTestPortfolio';
import {
  ASSET_ID,
  createAsset,
  createBuy,
  createPrice,
  createRate,
  createSell,
  createSplit,
} from '../support/records';

function createSeries(records) {
  const portfolio = buildTestPortfolio(records, '2025-06-15');
  return createPriceSeries(portfolio, portfolio.holdings.get(ASSET_ID));
}

test('a split leaves no cliff in the price or the average cost', () => {
  const series = createSeries({
    trades: [createBuy('2025-06-12', 6, 90)],
    splits: [createSplit('2025-06-14', 3, 1)],
    prices: [createPrice('2025-06-15', 33)],
  });

  expect(series.values).toEqual([30, 30, 30, 33]);
  expect(series.baseline).toEqual([30, 30, 30, 30]);
});

test('the average cost follows the lots that remain, and ends with the last sell', () => {
  const series = createSeries({
    trades: [
      createBuy('2025-06-12', 1, 100),
      createBuy('2025-06-13', 1, 200),
      createSell('2025-06-14', 1, 300),
      createSell('2025-06-15', 1, 300),
    ],
  });

  expect(series.baseline).toEqual([100, 150, 200, NaN]);
  expect(series.sellIndexes).toEqual([2, 3]);
});

test('an asset without a price has no series', () => {
  expect(createSeries({})).toBeNull();
});

test('the average cost in euros ignores later exchange rates', () => {
  const portfolio = buildTestPortfolio({
    assets: [createAsset({ currency: 'EUR' })],
    trades: [createBuy('2025-06-12', 10, 100, { currency: 'EUR', usdRate: '1.2' })],
    fxRates: [createRate('EUR', '2025-06-14', 1.1)],
  });

  expect(getAverageCost(portfolio, portfolio.holdings.get(ASSET_ID)).toFixed()).toBe('100');
});
