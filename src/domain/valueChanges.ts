import { getEarlierDate } from './dates';
import { addDecimals, ZERO, type Decimal } from './decimal';
import { getQuantityOnDate, type Holding } from './holding';
import { getOversoldIds } from './ledger';
import { countThroughDate, getDate } from './ordering';
import { selectPrice } from './prices';
import type { RateHistory } from './rates';
import type { Trade } from './records';
import { splitQuantity } from './splits';
import { parseTrade } from './tradeAmounts';

/** What one day did to the value of one holding, in the asset's currency. */
type ValueChange = {
  date: string;
  /** The change in the value of the units held the day before. */
  marketChange: Decimal;
  /** The value of the units bought, less those sold, at the day's price. */
  tradeChange: Decimal;
  /** The cost of the day's buys less the proceeds of its sells. */
  contributionUsd: Decimal;
};

/**
 * Values a holding at the end of `baseDate`, and lists the change on each later day through
 * `endDate` that has a trade, split or price. Values are unsigned, also for a liability.
 */
export function listValueChanges(
  holding: Holding,
  rates: RateHistory,
  baseDate: string,
  endDate: string,
): { baseValue: Decimal; changes: ValueChange[] } {
  const { asset, events, prices, pricedTrades } = holding;
  const oversoldIds = getOversoldIds(holding.ledger);
  // Each index is that of the first item not yet applied.
  let eventIndex = countThroughDate(events, baseDate);
  let priceIndex = countThroughDate(prices, baseDate);
  let pricedTradeIndex = countThroughDate(pricedTrades, baseDate);

  function getPrice(date: string): Decimal {
    const trade = pricedTrades[pricedTradeIndex - 1];
    return selectPrice(holding, rates, date, prices[priceIndex - 1], trade)?.value ?? ZERO;
  }

  function getNextDate(): string | undefined {
    const event = events[eventIndex];
    const eventDate = event && getDate(event);
    const priceDate = prices[priceIndex]?.date;
    return eventDate && priceDate ? getEarlierDate(eventDate, priceDate) : (eventDate ?? priceDate);
  }

  let quantity = getQuantityOnDate(holding, baseDate);
  let price = getPrice(baseDate);
  const baseValue = quantity.times(price);
  const changes: ValueChange[] = [];
  for (let date = getNextDate(); date !== undefined && date <= endDate; date = getNextDate()) {
    const previousQuantity = quantity;
    const previousPrice = price;
    const dayTrades: Trade[] = [];
    for (
      let event = events[eventIndex];
      event && getDate(event) === date;
      event = events[++eventIndex]
    ) {
      if (!('side' in event)) quantity = splitQuantity(quantity, event);
      else if (!oversoldIds.has(event.id)) dayTrades.push(event);
      if (event === pricedTrades[pricedTradeIndex]) pricedTradeIndex++;
    }
    if (prices[priceIndex]?.date === date) priceIndex++;
    price = getPrice(date);

    const marketChange =
      quantity === previousQuantity
        ? quantity.times(price.minus(previousPrice))
        : quantity.times(price).minus(previousQuantity.times(previousPrice));
    let tradeChange = ZERO;
    let contributionUsd = ZERO;
    for (const trade of dayTrades) {
      const parsed = parseTrade(trade, asset.isLiability);
      // A trade usually sets the day's price, and its value is then already known.
      const value = price === parsed.unitPrice ? parsed.gross : parsed.quantity.times(price);
      const isBuy = trade.side === 'buy';
      quantity = isBuy ? quantity.plus(parsed.quantity) : quantity.minus(parsed.quantity);
      tradeChange = addDecimals(tradeChange, isBuy ? value : value.negated());
      contributionUsd = addDecimals(
        contributionUsd,
        isBuy ? parsed.amountUsd : parsed.amountUsd.negated(),
      );
    }
    changes.push({ date, marketChange, tradeChange, contributionUsd });
  }
  return { baseValue, changes };
}
