import { ZERO, type Decimal } from './decimal';
import { getQuantityOnDate, type Holding } from './holding';
import { countThroughDate, getDate } from './ordering';
import { findPrice } from './prices';
import type { RateHistory } from './rates';
import { splitQuantity } from './splits';
import { getTradeAmountUsd } from './tradeAmounts';

/** What one day did to the value of one holding, in the asset's currency. */
export type ValueChange = {
  date: string;
  /** The change in the value of the units held the day before. */
  marketChange: Decimal;
  /** The value of the units bought, less those sold, at the day's price. */
  tradeChange: Decimal;
  /** The cost of the day's buys less the proceeds of its sells. */
  contributionUsd: Decimal;
};

function getPriceValue(holding: Holding, rates: RateHistory, date: string): Decimal {
  return findPrice(holding, rates, date)?.value ?? ZERO;
}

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
  const { asset, events, prices } = holding;
  const oversoldIds = new Set(holding.ledger.oversoldTrades.map(({ tradeId }) => tradeId));
  let quantity = getQuantityOnDate(holding, baseDate);
  const baseValue = quantity.times(getPriceValue(holding, rates, baseDate));
  let value = baseValue;
  let eventIndex = countThroughDate(events, baseDate);
  let priceIndex = countThroughDate(prices, baseDate);
  const changes: ValueChange[] = [];

  function getNextDate(): string | undefined {
    const event = events[eventIndex];
    const priceDate = prices[priceIndex]?.date;
    return event && (priceDate === undefined || getDate(event) < priceDate)
      ? getDate(event)
      : priceDate;
  }

  for (let date = getNextDate(); date !== undefined && date <= endDate; date = getNextDate()) {
    let openingQuantity = quantity;
    let contributionUsd = ZERO;
    for (
      let event = events[eventIndex];
      event && getDate(event) === date;
      event = events[++eventIndex]
    ) {
      if (!('side' in event)) {
        openingQuantity = quantity = splitQuantity(quantity, event);
      } else if (event.side === 'buy') {
        quantity = quantity.plus(event.quantity);
        contributionUsd = contributionUsd.plus(getTradeAmountUsd(event, asset.isLiability));
      } else if (!oversoldIds.has(event.id)) {
        quantity = quantity.minus(event.quantity);
        contributionUsd = contributionUsd.minus(getTradeAmountUsd(event, asset.isLiability));
      }
    }
    if (prices[priceIndex]?.date === date) priceIndex++;

    const price = getPriceValue(holding, rates, date);
    const openingValue = openingQuantity.times(price);
    const closingValue = quantity === openingQuantity ? openingValue : quantity.times(price);
    changes.push({
      date,
      marketChange: openingValue.minus(value),
      tradeChange: closingValue === openingValue ? ZERO : closingValue.minus(openingValue),
      contributionUsd,
    });
    value = closingValue;
  }
  return { baseValue, changes };
}
