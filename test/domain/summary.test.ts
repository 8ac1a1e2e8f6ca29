import { summarizePortfolio } from '../../src/domain/summary';
import {
  buildTestPortfolio,
  createCash,
  createLoan,
  formatDecimals,
} from '../support/buildTestPortfolio';
import { createAsset, createBuy, createPrice, createSell } from '../support/records';

function buildSummary(records, today) {
  return formatDecimals(summarizePortfolio(buildTestPortfolio(records, today)));
}

describe('totals', () => {
  it('has no percentage, return or drawdown without trades', () => {
    expect(buildSummary({ assets: [] })).toMatchObject({
      totalValueUsd: '0',
      pnlPct: null,
      xirr: null,
      maxDrawdown: null,
      allocation: [],
    });
  });

  it('splits P&L into realized and unrealized', () => {
    const trades = [createBuy('2025-01-01', 2, 100), createSell('2025-01-02', 1, 150)];
    expect(buildSummary({ trades, prices: [createPrice('2025-01-03', 130)] })).toMatchObject({
      totalInvestedUsd: '200',
      netContributionUsd: '50',
      realizedPnlUsd: '50',
      unrealizedPnlUsd: '30',
      pnlUsd: '80',
      pnlPct: 40,
    });
  });

  it('leaves out the records of a deleted asset', () => {
    const assets = [createAsset({ deleted: true })];
    const trades = [createBuy('2025-01-01', 2, 100)];
    expect(buildSummary({ assets, trades }).totalInvestedUsd).toBe('0');
  });

  it('leaves out an asset whose currency has no rate', () => {
    const assets = [createAsset({ currency: 'JPY' })];
    const trades = [createBuy('2025-01-01', 2, 100)];
    expect(buildSummary({ assets, trades })).toMatchObject({ totalInvestedUsd: '0', pnlUsd: '0' });
  });

  it('allocates by class, largest first', () => {
    const { allocation } = buildSummary({
      assets: [createAsset(), createCash()],
      trades: [createBuy('2025-01-01', 1, 25), createBuy('2025-01-01', 75, 1, { assetId: 'cash' })],
    });
    expect(allocation).toMatchObject([
      { assetClass: 'custom', sharePct: 75 },
      { assetClass: 'crypto', sharePct: 25 },
    ]);
  });
});

describe('liabilities', () => {
  const records = {
    assets: [createAsset(), createLoan(), createLoan({ id: 'second-loan' })],
    trades: [
      createBuy('2025-06-01', 2000, 1, { assetId: 'loan' }),
      createBuy('2025-06-02', 500, 1, { assetId: 'second-loan' }),
      createBuy('2025-06-15', 1, 9000),
    ],
  };

  it('subtracts them in both the summary and the snapshot', () => {
    expect(buildSummary(records)).toMatchObject({ totalValueUsd: '6500', liabilitiesUsd: '-2500' });
    expect(buildTestPortfolio(records).snapshots.at(-1).totalValueUsd).toBe('6500');
  });

  it('leaves them out of total invested, the habit and the allocation', () => {
    expect(buildSummary(records)).toMatchObject({
      totalInvestedUsd: '9000',
      habit: { dcaDayCount: 1, buyDates: new Set(['2025-06-15']) },
      allocation: [{ assetClass: 'crypto', sharePct: 100 }],
    });
  });
});

describe('XIRR', () => {
  const buy = createBuy('2024-01-01', 1, 100);

  it('needs more than one trade date', () => {
    expect(
      buildSummary({ trades: [buy], prices: [createPrice('2025-01-01', 200)] }).xirr,
    ).toBeNull();
  });

  it('needs 30 days between the first and the last trade', () => {
    expect(buildSummary({ trades: [buy, createSell('2024-01-30', 1, 300)] }).xirr).toBeNull();
  });

  it('reports a tripling in 30 days, which is far above 9,999%', () => {
    const { xirr } = buildSummary({ trades: [buy, createSell('2024-01-31', 1, 300)] });
    expect(xirr).toBeCloseTo(3 ** (365 / 30) - 1, 3);
  });

  it('counts the value held today as a final cash flow', () => {
    const trades = [createBuy('2023-01-01', 1, 100), createBuy('2024-01-01', 1, 110)];
    expect(buildSummary({ trades }, '2024-01-01').xirr).toBeCloseTo(0.1, 10);
  });
});

describe('habit', () => {
  function buildHabit(...dates) {
    return buildSummary({ trades: dates.map(date => createBuy(date, 1, 10)) }, '2025-06-15').habit;
  }

  it('counts DCA days from the first buy through today', () => {
    expect(buildHabit('2025-06-06').dcaDayCount).toBe(10);
  });

  it('counts a date with two buys once', () => {
    expect(buildHabit('2025-06-06', '2025-06-06', '2025-06-07').buyDates.size).toBe(2);
  });

  it('keeps a streak that has no buy yet this month', () => {
    expect(buildHabit('2025-02-01', '2025-04-30', '2025-05-01').streakMonthCount).toBe(2);
  });

  it('ends a streak after a month without a buy', () => {
    expect(buildHabit('2025-03-01', '2025-04-01').streakMonthCount).toBe(0);
  });

  it('sums the buys of each of the last twelve months', () => {
    const { monthlyBuys } = buildHabit('2024-06-30', '2024-07-01', '2024-07-31');
    expect(monthlyBuys).toHaveLength(12);
    expect(formatDecimals(monthlyBuys[0])).toEqual({ month: '2024-07', costUsd: '20' });
  });
});
