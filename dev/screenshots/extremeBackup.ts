import { PREVIEW_TODAY } from '../browser/PhoneDriver';

const TIMESTAMP = '2026-01-01T00:00:00.000Z';
const METADATA = { createdAt: TIMESTAMP, updatedAt: TIMESTAMP };

export const LONG_NAME =
  'Intercontinental Sustainable Infrastructure and Dividend Growth Fund, Class A';

function createAsset(id: string, name: string, fields: object = {}) {
  return {
    ...METADATA,
    id,
    name,
    assetClass: 'crypto',
    currency: 'USD',
    priceMode: 'manual',
    isLiability: false,
    ...fields,
  };
}

function createTrade(
  assetId: string,
  side: string,
  tradeDate: string,
  quantity: string,
  unitPrice: string,
) {
  return {
    ...METADATA,
    id: `${assetId}-${tradeDate}`,
    assetId,
    side,
    tradeDate,
    quantity,
    unitPrice,
    fee: '0',
    currency: 'USD',
    usdRate: '1',
  };
}

/** Ten assets with long names, tiny and huge numbers, a negative total and every warning. */
export const EXTREME_BACKUP = JSON.stringify({
  schemaVersion: 1,
  exportedAt: TIMESTAMP,
  assets: [
    createAsset('fund', LONG_NAME, { assetClass: 'stock', symbol: 'LONGSYMBOL.DE' }),
    createAsset('token', 'Micro token', { symbol: 'MICRO', priceMode: 'feed', feedId: 'micro' }),
    createAsset('loan', 'Bridge loan', { assetClass: 'custom', isLiability: true }),
    createAsset('yen', 'Tokyo listing', { assetClass: 'stock', currency: 'JPY' }),
    createAsset('gift', 'Airdrop'),
    ...[1, 2, 3, 4, 5].map(number => createAsset(`empty-${number}`, `Watchlist ${number}`)),
  ],
  trades: [
    createTrade('fund', 'buy', '2024-02-01', '9000000000', '120'),
    createTrade('fund', 'sell', '2026-03-02', '4000000000', '410.55'),
    createTrade('token', 'buy', '2025-06-01', '500000000000.12345678', '0.00000001'),
    createTrade('token', 'sell', '2026-02-01', '900000000000', '0.00000002'),
    createTrade('loan', 'buy', '2026-05-01', '3500000000000', '1'),
    createTrade('yen', 'buy', '2026-05-01', '100', '15'),
    createTrade('gift', 'buy', '2026-05-01', '0.00004321', '0'),
  ],
  prices: [{ assetId: 'token', date: PREVIEW_TODAY, price: '0.00000003', updatedAt: TIMESTAMP }],
  plans: [
    {
      ...METADATA,
      id: 'plan',
      assetId: 'fund',
      amount: '250',
      fee: '1',
      frequency: 'monthly',
      startDate: '2026-05-31',
      dueFromDate: '2026-05-31',
    },
  ],
});
