import uniqBy from 'lodash-es/uniqBy';
import { addDays } from './dates';
import { Decimal, isAboveZero, sumDecimals, ZERO } from './decimal';
import { buildLedger, extendLedger, getOversoldIds, type Ledger, type LedgerEvent } from './ledger';
import {
  compareDates,
  compareText,
  compareTrades,
  countCommonPrefix,
  countThroughDate,
  toSortedList,
} from './ordering';
import type { Asset, PriceRecord, Split, Trade } from './records';
import { rewindLedger } from './rewindLedger';
import { getSplitEventKey, splitQuantity } from './splits';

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
  const events: LedgerEvent[] = [...trades];
  splits.forEach((split, index) => {
    events.splice(countThroughDate(trades, addDays(split.date, -1)) + index, 0, split);
  });
  return events;
}

function assembleHolding(
  records: AssetRecords,
  getLedger: (events: readonly LedgerEvent[]) => Ledger,
): Holding {
  const trades = toSortedList(records.trades, compareTrades);
  const prices = toSortedList(records.prices, compareDates);
  const splits = uniqBy(
    [...records.splits].sort(
      (left, right) => compareDates(left, right) || compareText(left.id, right.id),
    ),
    getSplitEventKey,
  );
  const events = mergeEvents(trades, splits);
  const ledger = getLedger(events);
  const oversoldIds = getOversoldIds(ledger);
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

/** Rewinds the previous ledger to the first changed event when that is the shorter way. */
function updateLedger(
  asset: Asset,
  events: readonly LedgerEvent[],
  previous: Holding | undefined,
): Ledger {
  if (previous?.asset.isLiability !== asset.isLiability) return buildLedger(asset, events);
  const keptCount = countCommonPrefix(previous.events, events);
  const rewound =
    keptCount >= previous.events.length / 2
      ? rewindLedger(previous.ledger, previous.events, keptCount, asset.isLiability)
      : null;
  return rewound ? extendLedger(asset, rewound, events, keptCount) : buildLedger(asset, events);
}

/** Builds a holding, reusing what it can of the ledger of `previous`. */
export function buildHolding(records: AssetRecords, previous: Holding | undefined): Holding {
  return assembleHolding(records, events => updateLedger(records.asset, events, previous));
}

/** Pairs records with the ledger that was stored for them. */
export function restoreHolding(records: AssetRecords, ledger: Ledger): Holding {
  return assembleHolding(records, () => ledger);
}

function getQuantityChange({ side, quantity }: Trade): string {
  return side === 'buy' ? quantity : `-${quantity}`;
}

/** Returns the quantity held at the end of `date`, replaying the shorter side of the history. */
export function getQuantityOnDate(holding: Holding, date: string): Decimal {
  const { countedTrades, splits, ledger } = holding;
  const earlierCount = countThroughDate(countedTrades, date);
  const earlierSplits = splits.slice(0, countThroughDate(splits, date));
  if (earlierSplits.length === splits.length && earlierCount >= countedTrades.length / 2) {
    const laterChange = sumDecimals(countedTrades.slice(earlierCount).map(getQuantityChange));
    return new Decimal(ledger.quantity).minus(laterChange);
  }
  return mergeEvents(countedTrades.slice(0, earlierCount), earlierSplits).reduce<Decimal>(
    (quantity, event) =>
      'side' in event ? quantity.plus(getQuantityChange(event)) : splitQuantity(quantity, event),
    ZERO,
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
