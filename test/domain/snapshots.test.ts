import { findMilestones } from '../../src/domain/milestones';
import { updatePortfolio } from '../../src/domain/portfolio';
import { summarizePortfolio } from '../../src/domain/summary';
import { buildTestPortfolio, createLoan, listDailyValues } from '../support/buildTestPortfolio';
import {
  createAsset,
  createBuy,
  createPrice,
  createRate,
  createSell,
  createSplit,
} from '../support/records';

/** Holds one unit from 2025-01-01, priced at each of `values` on consecutive days. */
function buildValueHistory(...values) {
  const prices = values.map((value, index) => createPrice(`2025-01-0${index + 1}`, value));
  const trades = [createBuy('2025-01-01', 1, values[0])];
  return buildTestPortfolio({ trades, prices }, prices.at(-1).date);
}

function listSources(portfolio) {
  return portfolio.snapshots.map(snapshot => snapshot.source);
}

describe('daily snapshots', () => {
  const trades = [createBuy('2025-01-01', 2, 100)];

  it('has none without a trade', () => {
    expect(buildTestPortfolio({ prices: [createPrice('2025-01-01', 5)] }).snapshots).toEqual([]);
  });

  it('carries the last known price through the days without one', () => {
    const prices = [createPrice('2025-01-03', 110)];
    const portfolio = buildTestPortfolio({ trades, prices }, '2025-01-04');
    expect(listDailyValues(portfolio)).toEqual(['200', '200', '220', '220']);
  });

  it('follows a change of rate alone', () => {
    const records = {
      assets: [createAsset({ currency: 'EUR' })],
      trades: [createBuy('2025-01-01', 1, 100, { currency: 'EUR', usdRate: '1.2' })],
      fxRates: [createRate('EUR', '2025-01-02', 1.1)],
    };
    expect(listDailyValues(buildTestPortfolio(records, '2025-01-02'))).toEqual(['120', '110']);
  });

  it('runs through a trade dated after today', () => {
    const records = { trades: [...trades, createBuy('2025-01-03', 1, 100)] };
    const portfolio = buildTestPortfolio(records, '2025-01-02');
    expect(listDailyValues(portfolio)).toEqual(['200', '200', '300']);
  });

  it('keeps the value through a split, however often it is rebuilt', () => {
    const records = {
      trades: [createBuy('2025-01-01', 6, 90)],
      splits: [createSplit('2025-01-02', 3, 1)],
      prices: [createPrice('2025-01-03', 30)],
    };
    const portfolio = buildTestPortfolio(records, '2025-01-03');
    const rebuilt = updatePortfolio(
      portfolio,
      { trades: [{ ...records.trades[0] }] },
      '2025-01-03',
    );
    expect(listDailyValues(portfolio)).toEqual(['540', '540', '540']);
    expect(listDailyValues(rebuilt)).toEqual(['540', '540', '540']);
  });

  it('marks missed days as backfill and keeps the days written on their date', () => {
    const portfolio = updatePortfolio(
      buildTestPortfolio({ trades }, '2025-01-01'),
      {},
      '2025-01-03',
    );
    expect(listSources(portfolio)).toEqual(['auto', 'backfill', 'auto']);
  });

  it('marks a recalculated day as backfill', () => {
    const portfolio = buildTestPortfolio({ trades }, '2025-01-01');
    const prices = [createPrice('2025-01-01', 90)];
    expect(listSources(updatePortfolio(portfolio, { prices }, '2025-01-02'))).toEqual([
      'backfill',
      'auto',
    ]);
  });

  it('drops the later days when the clock goes back', () => {
    const portfolio = updatePortfolio(
      buildTestPortfolio({ trades }, '2025-01-05'),
      {},
      '2025-01-02',
    );
    expect(portfolio.snapshots.map(({ date }) => date)).toEqual(['2025-01-01', '2025-01-02']);
  });

  it('returns the same portfolio when nothing changed', () => {
    const portfolio = buildTestPortfolio({ trades }, '2025-01-05');
    expect(updatePortfolio(portfolio, {}, '2025-01-05')).toBe(portfolio);
  });
});

describe('drawdown', () => {
  it('is 40% for the values 100, 150 and 90', () => {
    expect(summarizePortfolio(buildValueHistory(100, 150, 90)).maxDrawdown).toEqual({
      drawdownPct: 40,
      peakDate: '2025-01-02',
      troughDate: '2025-01-03',
    });
  });

  it('dates the peak and the trough by the first day that reached each', () => {
    expect(summarizePortfolio(buildValueHistory(150, 150, 90, 90)).maxDrawdown).toMatchObject({
      peakDate: '2025-01-01',
      troughDate: '2025-01-03',
    });
  });

  it('dates the all-time high by the first day that reached it', () => {
    expect(findMilestones(buildValueHistory(100, 150, 90, 150)).allTimeHigh).toEqual({
      date: '2025-01-02',
      valueUsd: '150',
    });
  });

  it('is zero while net worth is negative', () => {
    const records = {
      assets: [createAsset(), createLoan()],
      trades: [
        createBuy('2025-01-01', 300, 1, { assetId: 'loan' }),
        createBuy('2025-01-02', 1, 100),
      ],
    };
    expect(buildTestPortfolio(records, '2025-01-02').snapshots).toMatchObject([
      { totalValueUsd: '-300', drawdownPct: 0, marketIndex: 1 },
      { totalValueUsd: '-200', drawdownPct: 0, marketIndex: 1 },
    ]);
  });

  it('shows a market fall that a contribution masks', () => {
    const trades = [createBuy('2025-01-01', 10, 100), createBuy('2025-01-02', 5, 70)];
    const summary = summarizePortfolio(buildTestPortfolio({ trades }, '2025-01-02'));
    expect(summary.maxDrawdown).toBeNull();
    expect(summary.marketDrawdown.drawdownPct).toBeCloseTo(30, 10);
  });

  it('does not count a withdrawal as a market fall', () => {
    const trades = [createBuy('2025-01-01', 10, 100), createSell('2025-01-02', 5, 100)];
    const summary = summarizePortfolio(buildTestPortfolio({ trades }, '2025-01-02'));
    expect(summary).toMatchObject({ maxDrawdown: { drawdownPct: 50 }, marketDrawdown: null });
  });

  it('compounds the market index into the time-weighted return', () => {
    const { timeWeightedReturn } = summarizePortfolio(buildValueHistory(100, 150, 120));
    expect(timeWeightedReturn).toBeCloseTo(0.2, 12);
  });
});
