import { getOversoldIds } from '../domain/ledger';
import { listChangedHoldings, type Portfolio } from '../domain/portfolio';
import type { HoldingsFailure } from './failures';

/**
 * Finds a sell that exceeds holdings in `next` because of the change. One that already did in
 * `previous` (brought by sync or a backup) blocks nothing unless it is itself being saved.
 */
export function findHoldingsViolation(
  previous: Portfolio,
  next: Portfolio,
): HoldingsFailure | null {
  for (const { asset, ledger } of listChangedHoldings(next.holdings, previous.holdings)) {
    const oversoldBefore = getOversoldIds(previous.holdings.get(asset.id)?.ledger);
    for (const { tradeId, heldQuantity } of ledger.oversoldTrades) {
      const sell = next.records.trades.get(tradeId);
      if (sell && (!oversoldBefore.has(tradeId) || sell !== previous.records.trades.get(tradeId))) {
        return { code: 'exceedsHoldings', sell, heldQuantity };
      }
    }
  }
  return null;
}
