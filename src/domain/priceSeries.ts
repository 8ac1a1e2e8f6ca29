import groupBy from 'lodash-es/groupBy';
import sumBy from 'lodash-es/sumBy';
import type { DailySeries } from './chartSeries';
import { countDaysBetween, getEarlierDate } from './dates';
import { Decimal, sumDecimals } from './decimal';
import type { Holding } from './holding';
import { getDate } from './ordering';
import { getValuationDate, type Portfolio } from './portfolio';
import { findPrice } from './prices';
import { findValuationRate } from './rates';
import { parseTrade } from './tradeAmounts';

type PriceSeries = DailySeries & { sellIndexes: readonly number[] };

/** Returns the USD rate of the asset's currency at a buy, which converts that lot's cost back. */
function getRateAtBuy(
  { records, rates }: Portfolio,
  { asset }: Holding,
  buyTradeId: string,
): string {
  const buy = records.trades.get(buyTradeId);
  const rate =
    buy?.currency === asset.currency
      ? buy.usdRate
      : buy && findValuationRate(rates, asset.currency, buy.tradeDate)?.usdPerUnit;
  if (!rate) throw new Error(`No rate for currency ${asset.currency} at buyTradeId ${buyTradeId}`);
  return rate;
}

/** Returns the average cost of the open lots in the asset's currency, which must have a rate. */
export function getAverageCost(portfolio: Portfolio, holding: Holding): Decimal | null {
  const { lots, quantity, costBasisUsd } = holding.ledger;
  if (quantity === '0') return null;
  if (!portfolio.rates.has(holding.asset.currency)) return new Decimal(costBasisUsd).div(quantity);
  const costs = lots.map(lot =>
    new Decimal(lot.costUsd).div(getRateAtBuy(portfolio, holding, lot.buyTradeId)),
  );
  return sumDecimals(costs).div(quantity);
}

/**
 * Charts the price against the average cost, in the asset's currency, which must have a rate. Both
 * are in today's units, so a split leaves no cliff. Returns null before there is any price.
 */
export function createPriceSeries(portfolio: Portfolio, holding: Holding): PriceSeries | null {
  const endDate = getValuationDate(portfolio);
  const dates = [...new Set([...holding.events, ...holding.prices].map(getDate))]
    .filter(date => date <= endDate)
    .sort();
  const startDate = dates.reduce(getEarlierDate, endDate);
  if (!findPrice(holding, portfolio.rates, endDate)) return null;

  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const [values, baseline] = [new Array<number>(dayCount), new Array<number>(dayCount)];
  const sellIndexes: number[] = [];
  const tradesByDate = groupBy(holding.countedTrades, trade => trade.tradeDate);
  const entriesBySell = groupBy(holding.ledger.realizedEntries, entry => entry.sellTradeId);
  const toNativeCost = (costUsd: number, buyTradeId: string) =>
    costUsd / Number(getRateAtBuy(portfolio, holding, buyTradeId));
  let quantity = 0;
  let cost = 0;

  dates.forEach((date, dateIndex) => {
    const index = countDaysBetween(startDate, date);
    const splitFactor = holding.splits.reduce(
      (factor, split) =>
        split.date > date ? (factor * split.numerator) / split.denominator : factor,
      1,
    );
    for (const trade of tradesByDate[date] ?? []) {
      const tradeQuantity = Number(trade.quantity) * splitFactor;
      if (trade.side === 'buy') {
        quantity += tradeQuantity;
        cost += toNativeCost(parseTrade(trade, false).amountUsd.toNumber(), trade.id);
      } else {
        // Doubles leave a remainder after a full sale.
        const isFullSale = tradeQuantity >= quantity * (1 - 1e-9);
        quantity = isFullSale ? 0 : quantity - tradeQuantity;
        cost = isFullSale
          ? 0
          : cost -
            sumBy(entriesBySell[trade.id], entry =>
              toNativeCost(Number(entry.costUsd), entry.buyTradeId),
            );
        sellIndexes.push(index);
      }
    }
    const nextDate = dates[dateIndex + 1];
    const endIndex = nextDate === undefined ? dayCount : countDaysBetween(startDate, nextDate);
    values.fill(
      (findPrice(holding, portfolio.rates, date)?.value.toNumber() ?? NaN) / splitFactor,
      index,
      endIndex,
    );
    baseline.fill(cost / quantity, index, endIndex);
  });
  return { startDate, values, baseline, sellIndexes };
}
