import { Decimal } from './decimal';
import type { Trade } from './records';

export type TradeTerms = Pick<Trade, 'side' | 'quantity' | 'unitPrice' | 'fee' | 'usdRate'>;

/** Returns a buy's cost or a sell's proceeds in the trade's currency; negative for a liability. */
export function getTradeAmount(trade: Omit<TradeTerms, 'usdRate'>, isLiability: boolean): Decimal {
  const gross = new Decimal(trade.quantity).times(trade.unitPrice);
  const signedGross = isLiability ? gross.negated() : gross;
  return trade.side === 'buy' ? signedGross.plus(trade.fee) : signedGross.minus(trade.fee);
}

export function getTradeAmountUsd(trade: TradeTerms, isLiability: boolean): Decimal {
  const amount = getTradeAmount(trade, isLiability);
  return trade.usdRate === '1' ? amount : amount.times(trade.usdRate);
}
