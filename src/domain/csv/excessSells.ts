import { Decimal, ZERO } from '../decimal';
import type { Holding } from '../holding';
import { getOversoldIds, type LedgerEvent } from '../ledger';
import { compareText, getDate } from '../ordering';
import { splitQuantity } from '../splits';
import type { PlannedSplit, PlannedTrade } from './csvTypes';

type Event = LedgerEvent | PlannedTrade | PlannedSplit;

/** Splits, then buys, then sells. The sort is stable, so stored events precede imported ones. */
function compareEvents(left: Event, right: Event): number {
  const getSide = (event: Event) => ('side' in event ? event.side : '');
  return compareText(getDate(left), getDate(right)) || compareText(getSide(left), getSide(right));
}

/** Returns, per event, the quantity that must remain after it for the stored sells to stay valid. */
function listReservedQuantities(events: readonly Event[], holding: Holding): Decimal[] {
  const oversoldIds = getOversoldIds(holding.ledger);
  let reserved = ZERO;
  return events
    .toReversed()
    .map(event => {
      const reservedAfter = reserved;
      if (!('side' in event)) reserved = reserved.times(event.denominator).div(event.numerator);
      else if (event.side === 'buy') reserved = Decimal.max(ZERO, reserved.minus(event.quantity));
      else if ('id' in event && !oversoldIds.has(event.id))
        reserved = reserved.plus(event.quantity);
      return reservedAfter;
    })
    .reverse();
}

/**
 * Finds the imported sells of one asset that exceed holdings, or that would make a later stored sell
 * do so, with the quantity available to each. `trades` are oldest first.
 */
export function findExcessSells(
  holding: Holding | undefined,
  trades: readonly PlannedTrade[],
  splits: readonly PlannedSplit[],
): Map<PlannedTrade, string> {
  const excessSells = new Map<PlannedTrade, string>();
  if (trades.every(({ side }) => side === 'buy')) return excessSells;
  const events = [...(holding?.events ?? []), ...splits, ...trades].sort(compareEvents);
  const reservedQuantities = holding ? listReservedQuantities(events, holding) : [];
  let held = ZERO;
  events.forEach((event, index) => {
    if (!('side' in event)) held = splitQuantity(held, event);
    else if (event.side === 'buy') held = held.plus(event.quantity);
    else {
      const isImported = 'line' in event;
      const available = isImported ? held.minus(reservedQuantities[index] ?? ZERO) : held;
      if (available.gte(event.quantity)) held = held.minus(event.quantity);
      else if (isImported) excessSells.set(event, Decimal.max(ZERO, available).toFixed());
    }
  });
  return excessSells;
}
