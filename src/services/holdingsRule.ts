import { listChangedHoldings, type Portfolio } from '../domain/portfolio';
import type { HoldingsFailure } from './failures';

/**
 * Finds a sell of `assetId` that exceeds holdings in `next` because of the change. One that already
 * did in `previous` (brought by sync or a backup) blocks nothing unless it is itself being saved.
 */
export function findHoldingsViolation(
  previous: Portfolio,
  next: Portfolio,
  assetId: string,
): HoldingsFailure | null {
  const oversoldBefore = new Set(
    previous.holdings.get(assetId)?.ledger.oversoldTrades.map(({ tradeId }) => tradeId),
  );
  for (const { tradeId, heldQuantity } of next.holdings.get(assetId)?.ledger.oversoldTrades ?? []) {
    const sell = next.records.trades.get(tradeId);
    if (sell && (!oversoldBefore.has(tradeId) || sell !== previous.records.trades.get(tradeId))) {
      return { code: 'exceedsHoldings', sell, heldQuantity };
    }
  }
  return null;
}

/** Checks every asset that changed, since an edit can also move a trade or split out of one. */
export function findAnyHoldingsViolation(
  previous: Portfolio,
  next: Portfolio,
): HoldingsFailure | null {
  for (const { asset } of listChangedHoldings(next.holdings, previous.holdings)) {
    const violation = findHoldingsViolation(previous, next, asset.id);
    if (violation) return violation;
  }
  return null;
}
