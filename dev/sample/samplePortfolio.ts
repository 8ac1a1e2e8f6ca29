/** A seven-year portfolio for the preview and screenshots. Every price is synthetic. */
import { addDays, getYear } from '../../src/domain/dates';
import { PortfolioBuilder } from './PortfolioBuilder';

/** A whole number of weeks, so that the weekly plan falls due today. */
const HISTORY_DAY_COUNT = 365 * 7;
const STALE_PRICE_AGE_DAYS = 14;

/** One a quarter, in thousands of US dollars. */
const BITCOIN_ANCHORS = [
  8, 6.4, 9.5, 11.5, 27, 54, 35, 59, 46, 39, 21, 19, 17, 27, 30, 28, 42, 63, 57, 62, 84, 71, 88, 82,
  64, 55, 61, 68, 76,
];

function addBitcoin(builder: PortfolioBuilder, today: string): void {
  const { lastDay } = builder;
  const asset = builder.addAsset({
    name: 'Bitcoin',
    symbol: 'BTC',
    assetClass: 'crypto',
    priceMode: 'feed',
    feedId: 'bitcoin',
  });
  const getPrice = builder.createCurve(
    BITCOIN_ANCHORS.map(thousands => thousands * 1000),
    0.017,
  );
  const plan = { amount: '50', fee: '0.5', frequency: 'weekly' } as const;
  for (const day of builder.listDays(0, lastDay - 7, 7)) {
    const quantity = (Number(plan.amount) / getPrice(day)).toFixed(8);
    const unitPrice = getPrice(day).toFixed(2);
    const note = day === 0 ? 'First weekly buy' : null;
    builder.addTrade(asset, 'buy', day, { quantity, unitPrice, fee: plan.fee, note });
  }
  const sells = [
    { day: 640, quantity: '0.05', note: 'Took back the first year of buys' },
    { day: 1560, quantity: '0.04', note: null },
    { day: builder.getDay(`${getYear(today) - 1}-02-12`), quantity: '0.03', note: 'New kitchen' },
    { day: builder.getDay(`${getYear(today) - 1}-10-21`), quantity: '0.02', note: null },
  ];
  for (const { day, ...sell } of sells) {
    builder.addTrade(asset, 'sell', day, {
      ...sell,
      unitPrice: getPrice(day).toFixed(2),
      fee: '6',
    });
  }
  builder.addPrices(asset, builder.listDays(0, lastDay, 1), getPrice);
  builder.addPlan(asset, lastDay, plan);
}

function addIndexFund(builder: PortfolioBuilder): void {
  const asset = builder.addAsset({ name: 'World Index Fund', symbol: 'WRLD', assetClass: 'stock' });
  const anchors = [74, 68, 86, 98, 103, 86, 88, 97, 102, 112, 119, 121, 134, 131, 142];
  const getPrice = builder.createCurve(anchors, 0.006);
  for (const day of builder.listMonthlyDays(3)) {
    const quantity = (350 / getPrice(day)).toFixed(4);
    builder.addTrade(asset, 'buy', day, { quantity, unitPrice: getPrice(day).toFixed(2) });
  }
  builder.addPrices(asset, builder.listDays(0, builder.lastDay, 7), getPrice);
}

function addSplitStock(builder: PortfolioBuilder, today: string): void {
  const asset = builder.addAsset({
    name: 'Northwind Robotics',
    symbol: 'NWRB',
    assetClass: 'stock',
  });
  const splitDay = 1290;
  const getAdjustedPrice = builder.createCurve([41, 58, 77, 63, 96, 118, 109, 131], 0.011);
  const getPrice = (day: number) => getAdjustedPrice(day) * (day < splitDay ? 4 : 1);
  const trades = [
    { side: 'buy', day: 130, quantity: '12', note: null },
    { side: 'buy', day: 560, quantity: '8', note: null },
    { side: 'buy', day: 1075, quantity: '6', note: 'Year-end bonus' },
    { side: 'buy', day: 1700, quantity: '16', note: null },
    {
      side: 'sell',
      day: builder.getDay(`${getYear(today) - 1}-06-17`),
      quantity: '20',
      note: null,
    },
  ] as const;
  for (const { side, day, ...trade } of trades) {
    builder.addTrade(asset, side, day, { ...trade, unitPrice: getPrice(day).toFixed(2), fee: '1' });
  }
  builder.addSplit(asset, splitDay, 4, 1);
  const priceDays = builder.listDays(133, builder.lastDay - STALE_PRICE_AGE_DAYS, 7);
  builder.addPrices(asset, priceDays, getPrice);
}

function addSoldOutCoin(builder: PortfolioBuilder): void {
  const asset = builder.addAsset({ name: 'Polkadot', symbol: 'DOT', assetClass: 'crypto' });
  const getPrice = builder.createCurve([4, 5, 22, 34, 26, 9, 5, 5, 7, 6, 6, 5, 4, 4, 3], 0.025);
  const trades = [
    { side: 'buy', day: 470, quantity: '40', note: null },
    { side: 'buy', day: 600, quantity: '25', note: null },
    { side: 'sell', day: 1060, quantity: '65', note: 'Back to the plan' },
  ] as const;
  for (const { side, day, ...trade } of trades) {
    builder.addTrade(asset, side, day, { ...trade, unitPrice: getPrice(day).toFixed(2), fee: '3' });
  }
  builder.addPrices(asset, builder.listDays(476, 1057, 7), getPrice);
}

function addGold(builder: PortfolioBuilder): void {
  builder.addMonthlyRates('EUR', builder.createCurve([1.11, 1.2, 1.13, 1.04, 1.09, 1.14], 0.003));
  const asset = builder.addAsset({
    name: 'Gold',
    symbol: 'XAU',
    assetClass: 'custom',
    customType: 'other',
    currency: 'EUR',
  });
  const getPrice = builder.createCurve([1400, 1560, 1610, 1720, 1880, 2350, 2700, 2860], 0.005);
  for (const day of builder.listDays(280, builder.lastDay - 200, 364)) {
    const unitPrice = getPrice(day).toFixed(2);
    builder.addTrade(asset, 'buy', day, { quantity: '0.5', unitPrice, fee: '12' });
  }
  const priceDays = builder.listDays(287, builder.lastDay - STALE_PRICE_AGE_DAYS, 14);
  builder.addPrices(asset, priceDays, getPrice);
}

function addEmergencyFund(builder: PortfolioBuilder): void {
  const asset = builder.addAsset({
    name: 'Emergency fund',
    assetClass: 'custom',
    customType: 'cash',
  });
  for (const day of builder.listDays(0, builder.lastDay - 100, 182)) {
    builder.addTrade(asset, 'buy', day, { quantity: day === 0 ? '2000' : '600', unitPrice: '1' });
  }
}

function addCarLoan(builder: PortfolioBuilder): void {
  const asset = builder.addAsset({ name: 'Car loan', assetClass: 'custom', isLiability: true });
  const borrowDay = builder.lastDay - 800;
  const note = 'Four years, fixed rate';
  builder.addTrade(asset, 'buy', borrowDay, { quantity: '9600', unitPrice: '1', note });
  for (const day of builder.listMonthlyDays(25).filter(day => day > borrowDay)) {
    builder.addTrade(asset, 'sell', day, { quantity: '200', unitPrice: '1' });
  }
}

export function buildSamplePortfolio(seed: number, today: string): PortfolioBuilder {
  const builder = new PortfolioBuilder(seed, addDays(today, -HISTORY_DAY_COUNT), today);
  addBitcoin(builder, today);
  addIndexFund(builder);
  addSplitStock(builder, today);
  addSoldOutCoin(builder);
  addGold(builder);
  addEmergencyFund(builder);
  addCarLoan(builder);
  return builder;
}
