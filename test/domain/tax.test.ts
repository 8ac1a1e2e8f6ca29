import { findMilestones } from '../../src/domain/milestones';
import { calculateTaxYear, isLongTerm, listTaxYears } from '../../src/domain/tax';
import {
  buildTestPortfolio,
  createCash,
  createLoan,
  formatDecimals,
} from '../support/buildTestPortfolio';
import { createAsset, createBuy, createPrice, createSell } from '../support/records';

function buildTaxYear(records, year) {
  return formatDecimals(calculateTaxYear(buildTestPortfolio(records), year));
}

it.each([
  ['2023-06-15', '2024-06-15', false],
  ['2023-06-15', '2024-06-16', true],
  ['2024-02-29', '2025-02-28', false],
  ['2024-02-29', '2025-03-01', true],
])('a lot bought %s and sold %s is long-term: %s', (openDate, sellDate, expected) => {
  expect(isLongTerm({ openDate, sellDate })).toBe(expected);
});

it('measures a gain from the cost, not from the price at the start of the year', () => {
  const trades = [createBuy('2022-03-01', 2, 30), createSell('2024-03-01', 2, 45)];
  const prices = [createPrice('2023-12-31', 90)];
  expect(buildTaxYear({ trades, prices }, 2024).gainUsd).toBe('30');
});

it('counts a sell once and splits its lots by term', () => {
  const trades = [
    createBuy('2022-03-01', 1, 10),
    createBuy('2024-01-01', 1, 40),
    createSell('2024-03-01', 2, 50),
  ];
  expect(buildTaxYear({ trades }, 2024)).toMatchObject({
    sellCount: 1,
    proceedsUsd: '100',
    costUsd: '50',
    longTermGainUsd: '40',
    shortTermGainUsd: '10',
  });
});

it.each([
  ['cash', createCash],
  ['a liability', createLoan],
])('leaves %s out of tax years and milestones', (_, create) => {
  const portfolio = buildTestPortfolio({
    assets: [create({ id: 'asset' })],
    trades: [createBuy('2024-01-01', 100, 1), createSell('2024-02-01', 50, 1, { fee: '1' })],
  });
  expect(listTaxYears(portfolio)).toEqual([]);
  expect(findMilestones(portfolio)).toMatchObject({ bestTrade: null, worstTrade: null });
});

describe('with sells of two assets in two years', () => {
  const portfolio = buildTestPortfolio({
    assets: [createAsset(), createAsset({ id: 'other' })],
    trades: [
      createBuy('2022-01-01', 2, 100),
      createBuy('2022-01-01', 1, 100, { assetId: 'other' }),
      createSell('2022-05-01', 1, 110),
      createSell('2024-05-01', 1, 70, { id: 'loss' }),
      createSell('2024-06-01', 1, 180, { id: 'gain', assetId: 'other' }),
    ],
  });

  it('lists the years newest first', () => {
    expect(listTaxYears(portfolio)).toEqual([2024, 2022]);
  });

  it('lists the assets of a year by gain', () => {
    expect(calculateTaxYear(portfolio, 2024).assets.map(formatDecimals)).toMatchObject([
      { asset: { id: 'other' }, gainUsd: '80' },
      { asset: { id: 'asset' }, gainUsd: '-30' },
    ]);
  });

  it('has zero totals in a year without a sell', () => {
    const taxYear = formatDecimals(calculateTaxYear(portfolio, 2023));
    expect(taxYear).toMatchObject({ sellCount: 0, gainUsd: '0' });
  });

  it('ranks the best and worst trade by gain', () => {
    expect(findMilestones(portfolio)).toMatchObject({
      bestTrade: { trade: { id: 'gain' } },
      worstTrade: { trade: { id: 'loss' } },
    });
  });
});
