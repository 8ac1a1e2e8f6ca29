import { createIdGenerator } from '../../dev/fakes/createFakeDependencies';

const generateId = createIdGenerator('record');
const TIMESTAMP = '2020-01-01T00:00:00.000Z';

function createMetadata() {
  return { id: generateId(), createdAt: TIMESTAMP, updatedAt: TIMESTAMP, deleted: false };
}

/** Records belong to this asset unless `overrides` names another. */
export const ASSET_ID = 'asset';

export function createAsset(overrides = {}) {
  return {
    ...createMetadata(),
    id: ASSET_ID,
    assetClass: 'crypto',
    customType: null,
    name: 'Bitcoin',
    symbol: 'BTC',
    currency: 'USD',
    priceMode: 'manual',
    feedId: null,
    isLiability: false,
    ...overrides,
  };
}

function createTrade(side, tradeDate, quantity, unitPrice, overrides) {
  return {
    ...createMetadata(),
    assetId: ASSET_ID,
    side,
    tradeDate,
    quantity: String(quantity),
    unitPrice: String(unitPrice),
    fee: '0',
    currency: 'USD',
    usdRate: '1',
    note: null,
    ...overrides,
  };
}

export function createBuy(tradeDate, quantity, unitPrice, overrides = {}) {
  return createTrade('buy', tradeDate, quantity, unitPrice, overrides);
}

export function createSell(tradeDate, quantity, unitPrice, overrides = {}) {
  return createTrade('sell', tradeDate, quantity, unitPrice, overrides);
}

export function createPrice(date, price, overrides = {}) {
  const updatedAt = new Date(`${date}T09:00`).toISOString();
  return { assetId: ASSET_ID, date, price: String(price), updatedAt, deleted: false, ...overrides };
}

export function createRate(currency, date, usdPerUnit) {
  const fetchedAt = new Date(`${date}T09:00`).toISOString();
  return { currency, date, usdPerUnit: String(usdPerUnit), fetchedAt, deleted: false };
}

export function createSplit(date, numerator, denominator, overrides = {}) {
  return { ...createMetadata(), assetId: ASSET_ID, date, numerator, denominator, ...overrides };
}

export function createPlan(startDate, frequency, overrides = {}) {
  return {
    ...createMetadata(),
    assetId: ASSET_ID,
    amount: '50',
    fee: '0',
    frequency,
    startDate,
    isPaused: false,
    dueFromDate: startDate,
    skippedDates: [],
    ...overrides,
  };
}
