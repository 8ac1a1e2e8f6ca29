import { sumDecimals } from './decimal';
import type { Ledger, LedgerEvent, Lot, RealizedEntry } from './ledger';
import type { Trade } from './records';
import { parseTrade } from './tradeAmounts';

/** Puts the units and cost of undone entries back in front of the open lots. */
function reopenLots(
  lots: readonly Lot[],
  entries: readonly RealizedEntry[],
  events: readonly LedgerEvent[],
): Lot[] {
  if (entries.length === 0) return [...lots];
  const sequenceById = new Map(events.map((event, sequence) => [event.id, sequence]));
  const soldParts = entries.map(({ assetId, buyTradeId, openDate, qty, costUsd }): Lot => {
    const sequence = sequenceById.get(buyTradeId) as number;
    return { assetId, sequence, buyTradeId, openDate, qtyRemaining: qty, costUsd };
  });
  const merged: Lot[] = [];
  for (const part of [...soldParts, ...lots]) {
    const last = merged[merged.length - 1];
    if (last?.sequence !== part.sequence) {
      merged.push(part);
      continue;
    }
    merged[merged.length - 1] = {
      ...last,
      qtyRemaining: sumDecimals([last.qtyRemaining, part.qtyRemaining]).toFixed(),
      costUsd: sumDecimals([last.costUsd, part.costUsd]).toFixed(),
    };
  }
  return merged;
}

/**
 * Returns the exact state of `ledger`, which reflects all of `events`, after only the first
 * `keptCount` of them. Returns null if a later event is a split, whose rounding has no inverse.
 */
export function rewindLedger(
  ledger: Ledger,
  events: readonly LedgerEvent[],
  keptCount: number,
  isLiability: boolean,
): Ledger | null {
  if (keptCount === events.length) return ledger;
  const undoneTrades = events.slice(keptCount);
  if (!undoneTrades.every((event): event is Trade => 'side' in event)) return null;

  const undoneIds = new Set(undoneTrades.map(trade => trade.id));
  const entries = ledger.realizedEntries.filter(entry => undoneIds.has(entry.sellTradeId));
  const buys = undoneTrades
    .filter(trade => trade.side === 'buy')
    .map(trade => parseTrade(trade, isLiability));
  const boughtQuantity = sumDecimals(buys.map(buy => buy.quantity));
  const boughtCost = sumDecimals(buys.map(buy => buy.amountUsd));
  const sumEntries = (field: 'qty' | 'costUsd' | 'gainUsd') =>
    sumDecimals(entries.map(entry => entry[field]));
  return {
    assetId: ledger.assetId,
    quantity: sumEntries('qty').minus(boughtQuantity).plus(ledger.quantity).toFixed(),
    costBasisUsd: sumEntries('costUsd').minus(boughtCost).plus(ledger.costBasisUsd).toFixed(),
    realizedPnlUsd: sumEntries('gainUsd').negated().plus(ledger.realizedPnlUsd).toFixed(),
    investedUsd: boughtCost.negated().plus(ledger.investedUsd).toFixed(),
    oversoldTrades: ledger.oversoldTrades.filter(({ tradeId }) => !undoneIds.has(tradeId)),
    lots: reopenLots(ledger.lots, entries, events).filter(lot => lot.sequence < keptCount),
    realizedEntries: ledger.realizedEntries.slice(
      0,
      ledger.realizedEntries.length - entries.length,
    ),
  };
}
