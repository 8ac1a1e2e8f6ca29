import { Decimal } from './decimal';
import { memoizeByIdentity } from './memoize';
import type { Trade } from './records';

type TradeTerms = Pick<Trade, 'side' | 'quantity' | 'unitPrice' | 'fee'>;

/** A stored trade's decimals, which the ledger and the daily totals both need. */
type ParsedTrade = {
  quantity: Decimal;
  unitPrice: Decimal;
  /** Quantity × unit price. */
  gross: Decimal;
  /** A buy's cost or a sell's proceeds; negative for a liability. */
  amountUsd: Decimal;
};

function applyFee(
  gross: Decimal,
  { side, fee }: Pick<Trade, 'side' | 'fee'>,
  isLiability: boolean,
): Decimal {
  const signedGross = isLiability ? gross.negated() : gross;
  if (fee === '0') return signedGross;
  return side === 'buy' ? signedGross.plus(fee) : signedGross.minus(fee);
}

export function convertToUsd(amount: Decimal, usdPerUnit: string): Decimal {
  return usdPerUnit === '1' ? amount : amount.times(usdPerUnit);
}

/** Returns a buy's cost or a sell's proceeds in the trade's currency; negative for a liability. */
export function getTradeAmount(trade: TradeTerms, isLiability: boolean): Decimal {
  return applyFee(new Decimal(trade.quantity).times(trade.unitPrice), trade, isLiability);
}

function createTradeParser(isLiability: boolean): (trade: Trade) => ParsedTrade {
  return memoizeByIdentity((trade: Trade) => {
    const quantity = new Decimal(trade.quantity);
    const unitPrice = new Decimal(trade.unitPrice);
    const gross = quantity.times(unitPrice);
    const amount = applyFee(gross, trade, isLiability);
    return { quantity, unitPrice, gross, amountUsd: convertToUsd(amount, trade.usdRate) };
  });
}

const parseOwnedTrade = createTradeParser(false);
const parseLiabilityTrade = createTradeParser(true);

/** Parses a stored trade once; later calls return the same decimals. */
export function parseTrade(trade: Trade, isLiability: boolean): ParsedTrade {
  return isLiability ? parseLiabilityTrade(trade) : parseOwnedTrade(trade);
}
