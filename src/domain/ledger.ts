import { addDecimals, createProrater, Decimal, ZERO } from './decimal';
import type { Asset, Split, Trade } from './records';
import { splitQuantity } from './splits';
import { parseTrade } from './tradeAmounts';

export type LedgerEvent = Trade | Split;

/** The unsold part of one buy. It holds a total cost, since a unit cost would be rounded. */
export type Lot = {
  assetId: string;
  /** The index of the buy among the asset's ledger events. */
  sequence: number;
  buyTradeId: string;
  openDate: string;
  qtyRemaining: string;
  costUsd: string;
};

/** The part of one sell that was matched to one lot. */
export type RealizedEntry = {
  assetId: string;
  sequence: number;
  sellTradeId: string;
  sellDate: string;
  buyTradeId: string;
  openDate: string;
  qty: string;
  proceedsUsd: string;
  costUsd: string;
  gainUsd: string;
};

/** A sell of more than was held. It is stored, but left out of every figure. */
export type OversoldTrade = { tradeId: string; heldQuantity: string };

export type LedgerTotals = {
  assetId: string;
  quantity: string;
  costBasisUsd: string;
  realizedPnlUsd: string;
  investedUsd: string;
  oversoldTrades: readonly OversoldTrade[];
};

/** The FIFO state of one asset after a sequence of trades and splits. */
export type Ledger = LedgerTotals & {
  lots: readonly Lot[];
  realizedEntries: readonly RealizedEntry[];
};

export function getOversoldIds(ledger: Ledger | undefined): Set<string> {
  return new Set(ledger?.oversoldTrades.map(({ tradeId }) => tradeId));
}

function createEmptyLedger(assetId: string): Ledger {
  return {
    assetId,
    quantity: '0',
    costBasisUsd: '0',
    realizedPnlUsd: '0',
    investedUsd: '0',
    oversoldTrades: [],
    lots: [],
    realizedEntries: [],
  };
}

/** A lot that a builder has opened or changed. Most are sold again before they need to be text. */
type WorkingLot = Pick<Lot, 'sequence' | 'buyTradeId' | 'openDate'> & {
  quantity: Decimal;
  cost: Decimal;
};

function toWorkingLot(lot: Lot | WorkingLot): WorkingLot {
  if ('quantity' in lot) return lot;
  const { sequence, buyTradeId, openDate } = lot;
  const quantity = new Decimal(lot.qtyRemaining);
  return { sequence, buyTradeId, openDate, quantity, cost: new Decimal(lot.costUsd) };
}

function toStoredLot(lot: Lot | WorkingLot, assetId: string): Lot {
  if (!('quantity' in lot)) return lot;
  const { sequence, buyTradeId, openDate } = lot;
  const qtyRemaining = lot.quantity.toFixed();
  return { assetId, sequence, buyTradeId, openDate, qtyRemaining, costUsd: lot.cost.toFixed() };
}

/** Applies events in order to a copy of a ledger. Rows that do not change keep their identity. */
class LedgerBuilder {
  private quantity: Decimal;
  private invested: Decimal;
  /** The cost of the units sold so far. */
  private soldCost: Decimal;
  private realized: Decimal;
  private lots: (Lot | WorkingLot)[];
  private firstOpenIndex = 0;
  private readonly entries: RealizedEntry[];
  private readonly oversoldTrades: OversoldTrade[];

  constructor(
    private readonly asset: Asset,
    ledger: Ledger,
  ) {
    this.quantity = new Decimal(ledger.quantity);
    this.invested = new Decimal(ledger.investedUsd);
    this.soldCost = this.invested.minus(ledger.costBasisUsd);
    this.realized = new Decimal(ledger.realizedPnlUsd);
    this.lots = [...ledger.lots];
    this.entries = [...ledger.realizedEntries];
    this.oversoldTrades = [...ledger.oversoldTrades];
  }

  applyBuy(buy: Trade, sequence: number): void {
    const { quantity, amountUsd: cost } = parseTrade(buy, this.asset.isLiability);
    this.quantity = this.quantity.plus(quantity);
    this.invested = this.invested.plus(cost);
    this.lots.push({ sequence, buyTradeId: buy.id, openDate: buy.tradeDate, quantity, cost });
  }

  applySell(sell: Trade): void {
    const { quantity: soldQuantity, amountUsd: proceeds } = parseTrade(
      sell,
      this.asset.isLiability,
    );
    if (soldQuantity.gt(this.quantity)) {
      this.oversoldTrades.push({ tradeId: sell.id, heldQuantity: this.quantity.toFixed() });
      return;
    }
    const prorateProceeds = createProrater(proceeds, soldQuantity);
    let unmatchedQuantity = soldQuantity;
    let unmatchedProceeds = proceeds;
    let sellCost = ZERO;
    while (!unmatchedQuantity.isZero()) {
      const { buyTradeId, openDate, quantity, cost } = this.consumeOldestLot(unmatchedQuantity);
      unmatchedQuantity = unmatchedQuantity.minus(quantity);
      const share = unmatchedQuantity.isZero() ? unmatchedProceeds : prorateProceeds(quantity);
      unmatchedProceeds = unmatchedProceeds.minus(share);
      sellCost = addDecimals(sellCost, cost);
      this.entries.push({
        assetId: this.asset.id,
        sequence: this.entries.length,
        sellTradeId: sell.id,
        sellDate: sell.tradeDate,
        buyTradeId,
        openDate,
        qty: quantity.toFixed(),
        proceedsUsd: share.toFixed(),
        costUsd: cost.toFixed(),
        gainUsd: share.minus(cost).toFixed(),
      });
    }
    this.quantity = this.quantity.minus(soldQuantity);
    this.soldCost = this.soldCost.plus(sellCost);
    this.realized = this.realized.plus(proceeds).minus(sellCost);
  }

  applySplit(split: Split): void {
    this.quantity = splitQuantity(this.quantity, split);
    let unassignedQuantity = this.quantity;
    this.lots = this.lots
      .slice(this.firstOpenIndex)
      .map(toWorkingLot)
      .map((lot, index, lots) => {
        const quantity =
          index === lots.length - 1
            ? unassignedQuantity
            : Decimal.min(splitQuantity(lot.quantity, split), unassignedQuantity);
        unassignedQuantity = unassignedQuantity.minus(quantity);
        return { ...lot, quantity };
      });
    this.firstOpenIndex = 0;
  }

  toLedger(): Ledger {
    return {
      assetId: this.asset.id,
      quantity: this.quantity.toFixed(),
      costBasisUsd: this.invested.minus(this.soldCost).toFixed(),
      realizedPnlUsd: this.realized.toFixed(),
      investedUsd: this.invested.toFixed(),
      oversoldTrades: this.oversoldTrades,
      lots: this.lots.slice(this.firstOpenIndex).map(lot => toStoredLot(lot, this.asset.id)),
      realizedEntries: this.entries,
    };
  }

  /** Removes and returns up to `maxQuantity` units of the oldest open lot, with their cost. */
  private consumeOldestLot(maxQuantity: Decimal): WorkingLot {
    const oldest = this.lots[this.firstOpenIndex];
    if (!oldest)
      throw new Error(
        `No open lot for maxQuantity ${maxQuantity.toFixed()} of asset ${this.asset.id}`,
      );
    const lot = toWorkingLot(oldest);
    if (lot.quantity.lte(maxQuantity)) {
      this.firstOpenIndex++;
      return lot;
    }
    const cost = lot.cost.times(maxQuantity).div(lot.quantity);
    this.lots[this.firstOpenIndex] = {
      ...lot,
      quantity: lot.quantity.minus(maxQuantity),
      cost: lot.cost.minus(cost),
    };
    return { ...lot, quantity: maxQuantity, cost };
  }
}

/** Continues `ledger`, which reflects the events before `startIndex`, through the rest. */
export function extendLedger(
  asset: Asset,
  ledger: Ledger,
  events: readonly LedgerEvent[],
  startIndex: number,
): Ledger {
  if (startIndex === events.length) return ledger;
  const builder = new LedgerBuilder(asset, ledger);
  events.slice(startIndex).forEach((event, offset) => {
    if (!('side' in event)) builder.applySplit(event);
    else if (event.side === 'buy') builder.applyBuy(event, startIndex + offset);
    else builder.applySell(event);
  });
  return builder.toLedger();
}

export function buildLedger(asset: Asset, events: readonly LedgerEvent[]): Ledger {
  return extendLedger(asset, createEmptyLedger(asset.id), events, 0);
}
