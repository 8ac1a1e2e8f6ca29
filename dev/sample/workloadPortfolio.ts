import { USD } from '../../src/domain/currencies';
import { addDays, addMonths } from '../../src/domain/dates';
import { ASSET_CLASSES, type Asset, type AssetClass } from '../../src/domain/records';
import { PortfolioBuilder } from './PortfolioBuilder';
import type { PriceCurve } from './priceCurve';
import { drawNormal } from './random';

type WorkloadSize = { assetCount: number; yearCount: number; tradeCount: number };

const QUANTITY_DECIMALS: Record<AssetClass, number> = { crypto: 8, stock: 4, custom: 2 };
const ASSETS_PER_EUR_ASSET = 5;
const SELL_PROBABILITY = 0.08;
const MAX_SOLD_SHARE = 0.2;

function createYearlyCurve(builder: PortfolioBuilder, yearCount: number): PriceCurve {
  let price = 50 + builder.random() * 400;
  const anchors = Array.from({ length: yearCount + 1 }, () => {
    price *= Math.exp(0.07 + 0.2 * drawNormal(builder.random));
    return price;
  });
  return builder.createCurve(anchors, 0.01);
}

/** Adds evenly spaced buys of a fixed amount; a few of the trades sell part of the holding. */
function addTrades(
  builder: PortfolioBuilder,
  asset: Asset,
  tradeCount: number,
  getPrice: PriceCurve,
): void {
  const { random, lastDay } = builder;
  const decimalCount = QUANTITY_DECIMALS[asset.assetClass];
  const buyAmount = 50 + random() * 450;
  const phase = random();
  let heldQuantity = 0;
  for (let index = 0; index < tradeCount; index++) {
    const day = Math.floor(((index + phase) / tradeCount) * (lastDay + 1));
    const isSell = heldQuantity > 1 && random() < SELL_PROBABILITY;
    const exactQuantity = isSell
      ? heldQuantity * MAX_SOLD_SHARE * (0.1 + 0.9 * random())
      : Math.max(buyAmount / getPrice(day), 0.01);
    const quantity = exactQuantity.toFixed(decimalCount);
    heldQuantity += isSell ? -Number(quantity) : Number(quantity);
    builder.addTrade(asset, isSell ? 'sell' : 'buy', day, {
      quantity,
      unitPrice: getPrice(day).toFixed(2),
      fee: ((exactQuantity * getPrice(day)) / 1000).toFixed(2),
    });
  }
}

/** Builds a uniform portfolio of the given size, with monthly prices and rates. */
export function buildWorkloadPortfolio(
  { assetCount, yearCount, tradeCount }: WorkloadSize,
  seed: number,
  today: string,
): PortfolioBuilder {
  const builder = new PortfolioBuilder(seed, addDays(addMonths(today, -12 * yearCount), 1), today);
  builder.addMonthlyRates('EUR', builder.createCurve([1.05, 1.3, 1.1], 0.004));
  const priceDays = builder.listMonthlyDays(28);
  for (let index = 0; index < assetCount; index++) {
    const number = index + 1;
    const asset = builder.addAsset({
      name: `Holding ${number}`,
      symbol: `H${number}`,
      assetClass: ASSET_CLASSES[index % ASSET_CLASSES.length] as AssetClass,
      currency: number % ASSETS_PER_EUR_ASSET === 0 ? 'EUR' : USD,
    });
    const getPrice = createYearlyCurve(builder, yearCount);
    addTrades(builder, asset, tradeCount / assetCount, getPrice);
    builder.addPrices(asset, priceDays, getPrice);
  }
  return builder;
}
