import { deriveQuotient } from '../../src/domain/decimal';
import { listPositions } from '../../src/domain/positions';
import { isStale, isSuspiciousChange } from '../../src/domain/prices';
import { findRateOnOrBefore, findValuationRate } from '../../src/domain/rates';
import { parseTrade } from '../../src/domain/tradeAmounts';
import {
  buildTestPortfolio,
  createCash,
  createLoan,
  describePosition,
} from '../support/buildTestPortfolio';
import { createAsset, createBuy, createPrice, createRate, createSell } from '../support/records';

const EUR_ASSET = createAsset({ currency: 'EUR' });

function buildPosition(records) {
  return describePosition(buildTestPortfolio(records));
}

describe('last known price', () => {
  it('prefers a price record to a trade of the same date', () => {
    const trades = [createBuy('2025-01-01', 1, 100)];
    expect(buildPosition({ trades, prices: [createPrice('2025-01-01', 90)] }).valueUsd).toBe('90');
  });

  it('prefers a later trade to a price record', () => {
    const trades = [createBuy('2025-01-02', 1, 100)];
    expect(buildPosition({ trades, prices: [createPrice('2025-01-01', 90)] }).valueUsd).toBe('100');
  });

  it('takes the last trade of a day', () => {
    const trades = [createSell('2025-01-01', 1, 120), createBuy('2025-01-01', 2, 100)];
    expect(buildPosition({ trades }).valueUsd).toBe('120');
  });

  it('ignores a trade at a price of zero', () => {
    const trades = [createBuy('2025-01-01', 1, 100), createBuy('2025-01-02', 1, 0)];
    expect(buildPosition({ trades }).valueUsd).toBe('200');
  });

  it('ignores a sell that exceeds holdings', () => {
    const trades = [createBuy('2025-01-01', 1, 100), createSell('2025-01-02', 2, 500)];
    expect(buildPosition({ trades }).valueUsd).toBe('100');
  });

  it('is absent without a price record or a priced trade', () => {
    const trades = [createBuy('2025-01-01', 1, 0)];
    expect(buildPosition({ trades })).toMatchObject({ price: null, valueUsd: '0' });
  });

  it('converts a trade in another currency at the rate of the trade date', () => {
    const { price } = buildPosition({
      assets: [EUR_ASSET],
      trades: [createBuy('2025-01-01', 1, 125)],
      fxRates: [createRate('EUR', '2025-01-01', 1.25), createRate('EUR', '2025-02-01', 2)],
    });
    expect(price.value.toFixed()).toBe('100');
  });

  it('is always 1 for cash', () => {
    const position = buildPosition({
      assets: [createCash({ id: 'asset' })],
      trades: [createBuy('2025-01-01', 500, 1)],
      prices: [createPrice('2025-01-02', 3)],
    });
    expect(position.valueUsd).toBe('500');
  });
});

describe('last known rate', () => {
  const eurBuy = createBuy('2025-01-10', 10, 100, { currency: 'EUR', usdRate: '1.20' });

  it('costs a buy at its own rate and values it at the latest', () => {
    const position = buildPosition({
      assets: [EUR_ASSET],
      trades: [eurBuy],
      prices: [createPrice('2025-06-01', 105)],
      fxRates: [createRate('EUR', '2025-01-10', 1.19), createRate('EUR', '2025-06-01', 1.1)],
    });
    expect(position).toMatchObject({
      costBasisUsd: '1200',
      valueUsd: '1155',
      unrealizedPnlUsd: '-45',
    });
  });

  it('prefers a rate record to a trade of the same date', () => {
    const fxRates = [createRate('EUR', '2025-01-10', 1.19)];
    expect(buildPosition({ assets: [EUR_ASSET], trades: [eurBuy], fxRates }).valueUsd).toBe('1190');
  });

  it('prefers a later trade to a rate record', () => {
    const fxRates = [createRate('EUR', '2025-01-09', 1.19)];
    expect(buildPosition({ assets: [EUR_ASSET], trades: [eurBuy], fxRates }).valueUsd).toBe('1200');
  });

  it('offers a form no rate before the first one', () => {
    const { rates } = buildTestPortfolio({ trades: [eurBuy] });
    expect(findRateOnOrBefore(rates, 'EUR', '2025-01-09')).toBeUndefined();
  });

  it('values earlier days at the earliest later rate', () => {
    const fxRates = [createRate('EUR', '2025-02-01', 1.1), createRate('EUR', '2025-03-01', 1.3)];
    const { rates } = buildTestPortfolio({ fxRates });
    expect(findValuationRate(rates, 'EUR', '2025-01-01').usdPerUnit).toBe('1.1');
  });

  it('never values a currency without a rate at 1', () => {
    const position = buildPosition({
      assets: [EUR_ASSET],
      trades: [createBuy('2025-01-01', 1, 100)],
      prices: [createPrice('2025-01-02', 90)],
    });
    expect(position).toMatchObject({ rate: null, valueUsd: '0', unrealizedPnlUsd: '0' });
  });
});

describe('positions', () => {
  it('keeps every digit of a tiny price', () => {
    const position = buildPosition({
      trades: [createBuy('2025-01-01', '500000000000', '0.00000001')],
      prices: [createPrice('2025-01-02', '0.00000003')],
    });
    expect(position).toMatchObject({ costBasisUsd: '5000', valueUsd: '15000' });
    expect(position.price.value.toFixed()).toBe('0.00000003');
  });

  it('keeps every digit of a tiny quantity', () => {
    const trades = [createBuy('2025-01-01', '0.00004321', 1)];
    expect(buildPosition({ trades }).quantity).toBe('0.00004321');
  });

  it('restores the amount paid from a derived unit price', () => {
    const buy = createBuy('2025-01-01', 7, deriveQuotient('100', '7'));
    expect(parseTrade(buy, false).amountUsd.toFixed(2)).toBe('100.00');
  });

  it('shows neither profit nor loss on a new loan', () => {
    const trades = [createBuy('2025-01-01', 1000, 1)];
    expect(buildPosition({ assets: [createLoan({ id: 'asset' })], trades })).toMatchObject({
      costBasisUsd: '-1000',
      valueUsd: '-1000',
      unrealizedPnlUsd: '0',
    });
  });

  it('is closed once everything is sold', () => {
    const trades = [createBuy('2025-01-01', 1, 5), createSell('2025-01-02', 1, 5)];
    expect(buildPosition({ trades }).isClosed).toBe(true);
  });

  it('is not closed before its first trade', () => {
    expect(buildPosition({}).isClosed).toBe(false);
  });

  it('lists the largest value first', () => {
    const portfolio = buildTestPortfolio({
      assets: [createAsset(), createCash()],
      trades: [createBuy('2025-01-01', 1, 5), createBuy('2025-01-01', 9, 1, { assetId: 'cash' })],
    });
    expect(listPositions(portfolio).map(({ asset }) => asset.id)).toEqual(['cash', 'asset']);
  });
});

describe('price age', () => {
  it.each([
    ['2025-06-15T12:00:00.000Z', false],
    ['2025-06-15T12:00:00.001Z', true],
  ])('at %s, a price from noon the day before is stale: %s', (now, expected) => {
    expect(isStale(new Date('2025-06-14T12:00:00Z'), new Date(now))).toBe(expected);
  });

  it('dates a backdated price at the end of its day', () => {
    const prices = [createPrice('2025-01-01', 5, { updatedAt: '2025-06-15T00:00:00.000Z' })];
    expect(buildPosition({ prices }).priceTime).toEqual(new Date('2025-01-01T23:59:59.999'));
  });

  it.each([
    ['cash', createCash],
    ['a loan at price 1', createLoan],
  ])('does not age %s', (_, create) => {
    const trades = [createBuy('2025-01-01', 100, 1)];
    expect(buildPosition({ assets: [create({ id: 'asset' })], trades }).priceTime).toBeNull();
  });
});

it.each([
  ['100', '1000', true],
  ['100', '999', false],
  ['100', '10', true],
  ['100', '10.1', false],
  ['0', '50', false],
])('a price change from %s to %s is suspicious: %s', (last, next, expected) => {
  expect(isSuspiciousChange(last, next)).toBe(expected);
});
