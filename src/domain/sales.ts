import { sumDecimals, type Decimal } from './decimal';
import type { Holding } from './holding';
import type { RealizedEntry } from './ledger';
import { memoizeByIdentity } from './memoize';
import { compareTrades } from './ordering';
import type { Portfolio } from './portfolio';
import { isMonetary, type Asset, type Trade } from './records';

/** One sell with the lots that it consumed, oldest first. */
export type Sale = { asset: Asset; trade: Trade; entries: RealizedEntry[] };

export type RealizedTotals = { proceedsUsd: Decimal; costUsd: Decimal; gainUsd: Decimal };

const listHoldingSales = memoizeByIdentity(({ asset, countedTrades, ledger }: Holding): Sale[] => {
  const sales = new Map<string, Sale>();
  for (const trade of countedTrades) {
    if (trade.side === 'sell') sales.set(trade.id, { asset, trade, entries: [] });
  }
  for (const entry of ledger.realizedEntries) sales.get(entry.sellTradeId)?.entries.push(entry);
  return [...sales.values()];
});

/** Lists the sells of everything but cash and liabilities, in trade order. */
export const listSales = memoizeByIdentity((portfolio: Portfolio): readonly Sale[] =>
  [...portfolio.holdings.values()]
    .filter(holding => !isMonetary(holding.asset))
    .flatMap(listHoldingSales)
    .sort((left, right) => compareTrades(left.trade, right.trade)),
);

export function sumRealizedEntries(entries: readonly RealizedEntry[]): RealizedTotals {
  const proceedsUsd = sumDecimals(entries.map(entry => entry.proceedsUsd));
  const costUsd = sumDecimals(entries.map(entry => entry.costUsd));
  return { proceedsUsd, costUsd, gainUsd: proceedsUsd.minus(costUsd) };
}
