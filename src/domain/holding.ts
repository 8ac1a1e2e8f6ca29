import { Decimal, isAboveZero } from './decimal';
import { buildLedger, extendLedger, type Ledger, type LedgerEvent } from './ledger';
import {
  compareDates,
  compareText,
  compareTrades,
  countCommonPrefix,
  countThroughDate,
  getDate,
} from './ordering';
import type { Asset, PriceRecord, Split, Trade } from './records';

/** The live records of one asset, in any order. */
export type AssetRecords = {
  asset: Asset;
  trades: Trade[];
  prices: PriceRecord[];
  splits: Split[];
};

/** One asset with its records in date order and its FIFO state. */
export type Holding = {
  asset: Asset;
  trades: readonly Trade[];
  prices: readonly PriceRecord[];
  splits: readonly Split[];
  /** Trades and splits; a split precedes the trades of its date. */
  events: readonly LedgerEvent[];
  ledger: Ledger;
  /** `trades` without the sells that exceed holdings. */
  countedTrades: readonly Trade[];
  /** `countedTrades` with a unit price above zero. */
  pricedTrades: readonly Trade[];
};

function mergeEvents(trades: readonly Trade[], splits: readonly Split[]): readonly LedgerEvent[] {
  if (splits.length === 0) return trades;
  return [...splits, ...trades]
    .map((event, index) => ({ event, index }))
    .sort(
      (left, right) =>
        compareText(getDate(left.event), getDate(right.event)) || left.index - right.index,
    )
    .map(({ event }) => event);
}

function assembleHolding(
  records: AssetRecords,
  getLedger: (events: readonly LedgerEvent[]) => Ledger,
): Holding {
  const trades = [...records.trades].sort(compareTrades);
  const prices = [...records.prices].sort(compareDates);
  const splits = [...records.splits].sort(
    (left, right) => compareDates(left, right) || compareText(left.id, right.id),
  );
  const events = mergeEvents(trades, splits);
  const ledger = getLedger(events);
  const oversoldIds = new Set(ledger.oversoldTrades.map(({ tradeId }) => tradeId));
  const countedTrades =
    oversoldIds.size === 0 ? trades : trades.filter(trade => !oversoldIds.has(trade.id));
  const pricedTrades = countedTrades.filter(trade => isAboveZero(trade.unitPrice));
  return {
    asset: records.asset,
    trades,
    prices,
    splits,
    events,
    ledger,
    countedTrades,
    pricedTrades,
  };
}

/** Builds a holding. When events were only appended since `previous`, its ledger is continued. */
export function buildHolding(records: AssetRecords, previous: Holding | undefined): Holding {
  const { asset } = records;
  return assembleHolding(records, events =>
    previous?.asset.isLiability === asset.isLiability &&
    countCommonPrefix(previous.events, events) === previous.events.length
      ? extendLedger(asset, previous.ledger, events, previous.events.length)
      : buildLedger(asset, events),
  );
}

/** Pairs records with the ledger that was stored for them. */
export function restoreHolding(records: AssetRecords, ledger: Ledger): Holding {
  return assembleHolding(records, () => ledger);
}

/** Returns the quantity held at the end of `date`, replaying the shorter side of the history. */
export function getQuantityOnDate(holding: Holding, date: string): Decimal {
  const earlierCount = countThroughDate(holding.events, date);
  const hasLaterSplit = holding.splits.some(split => split.date > date);
  if (hasLaterSplit || earlierCount < holding.events.length / 4) {
    return new Decimal(buildLedger(holding.asset, holding.events.slice(0, earlierCount)).quantity);
  }
  return holding.countedTrades
    .slice(countThroughDate(holding.countedTrades, date))
    .reduce(
      (quantity, trade) =>
        trade.side === 'buy' ? quantity.minus(trade.quantity) : quantity.plus(trade.quantity),
      new Decimal(holding.ledger.quantity),
    );
}

/** Returns the asset's `lastPrice` and `lastPriceAt`, which mirror its newest price record. */
export function getLastPriceFields({ prices }: Holding): {
  lastPrice: string | null;
  lastPriceAt: string | null;
} {
  const newest = prices.at(-1);
  return { lastPrice: newest?.price ?? null, lastPriceAt: newest?.updatedAt ?? null };
}
