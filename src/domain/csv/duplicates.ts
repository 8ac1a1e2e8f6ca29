import type { Holding } from '../holding';
import type { Trade } from '../records';
import type { DraftTrade } from './draftRows';
import { trimZeros } from './numberText';

type Fill = Pick<Trade, 'tradeDate' | 'side' | 'quantity' | 'unitPrice' | 'currency'>;

export function getFillKey({ tradeDate, side, quantity, unitPrice, currency }: Fill): string {
  return `${tradeDate} ${side} ${trimZeros(quantity)} ${trimZeros(unitPrice)} ${currency}`;
}

function getKeyWithFee(trade: Fill & { fee: string }): string {
  return `${getFillKey(trade)} ${trimZeros(trade.fee)}`;
}

/** Each stored trade accounts for one row, so identical fills in one file all count, once. */
export function findDuplicates(holding: Holding, drafts: readonly DraftTrade[]): Set<DraftTrade> {
  const dates = new Set(drafts.map(({ trade }) => trade.tradeDate));
  const counts = new Map<string, number>();
  for (const trade of holding.trades) {
    if (!dates.has(trade.tradeDate)) continue;
    for (const key of [getFillKey(trade), getKeyWithFee(trade)])
      counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  const duplicates = new Set<DraftTrade>();
  for (const draft of drafts) {
    const key = draft.isFeeConverted ? getFillKey(draft.trade) : getKeyWithFee(draft.trade);
    const count = counts.get(key) ?? 0;
    if (count === 0) continue;
    counts.set(key, count - 1);
    duplicates.add(draft);
  }
  return duplicates;
}
