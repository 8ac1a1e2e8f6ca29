import { getLocalEndOfDay, DAY_MS } from './dates';
import { Decimal, ONE, type DecimalValue } from './decimal';
import type { Holding } from './holding';
import { findLatest } from './ordering';
import { findValuationRate, type RateHistory } from './rates';
import { isCash, type Asset, type PriceRecord, type Trade } from './records';
import { splitPrice } from './splits';
import { parseTrade } from './tradeAmounts';

export type KnownPrice = {
  /** In the asset's currency, adjusted for splits since `date`. */
  value: Decimal;
  date: string;
  /** When the source record was entered; null for cash, whose price is fixed. */
  enteredAt: string | null;
};

const CASH_PRICE: KnownPrice = { value: ONE, date: '', enteredAt: null };
const SUSPICIOUS_PRICE_FACTOR = 10;

function getTradePrice(trade: Trade, asset: Asset, rates: RateHistory): KnownPrice | null {
  let value = parseTrade(trade, asset.isLiability).unitPrice;
  if (trade.currency !== asset.currency) {
    const rate = findValuationRate(rates, asset.currency, trade.tradeDate);
    if (!rate) return null;
    value = value.times(trade.usdRate).div(rate.usdPerUnit);
  }
  return { value, date: trade.tradeDate, enteredAt: trade.createdAt };
}

/** Chooses the price on `date` from the latest price record and priced trade through that date. */
export function selectPrice(
  { asset, splits }: Holding,
  rates: RateHistory,
  date: string,
  record: PriceRecord | undefined,
  trade: Trade | undefined,
): KnownPrice | null {
  if (isCash(asset)) return CASH_PRICE;
  const price =
    record && (!trade || record.date >= trade.tradeDate)
      ? { value: new Decimal(record.price), date: record.date, enteredAt: record.updatedAt }
      : trade && getTradePrice(trade, asset, rates);
  if (!price || splits.length === 0) return price ?? null;
  const laterSplits = splits.filter(split => split.date > price.date && split.date <= date);
  return { ...price, value: laterSplits.reduce<Decimal>(splitPrice, price.value) };
}

/** Returns the last known price on `date`, from price records and trades; null without either. */
export function findPrice(holding: Holding, rates: RateHistory, date: string): KnownPrice | null {
  const record = findLatest(holding.prices, date);
  return selectPrice(holding, rates, date, record, findLatest(holding.pricedTrades, date));
}

/** Returns when a price or rate was current: its entry time, or the end of its date if backdated. */
export function getEffectiveTime(source: { date: string; enteredAt: string | null }): Date | null {
  if (source.enteredAt === null) return null;
  return new Date(Math.min(Date.parse(source.enteredAt), getLocalEndOfDay(source.date).getTime()));
}

export function isStale(effectiveTime: Date | null, now: Date): boolean {
  return effectiveTime !== null && now.getTime() - effectiveTime.getTime() > DAY_MS;
}

/** Detects a probable typing error: a value ten times above or below the last one. */
export function isSuspiciousChange(lastValue: DecimalValue, newValue: DecimalValue): boolean {
  const last = new Decimal(lastValue);
  const next = new Decimal(newValue);
  if (last.isZero()) return false;
  return (
    next.gte(last.times(SUSPICIOUS_PRICE_FACTOR)) || last.gte(next.times(SUSPICIOUS_PRICE_FACTOR))
  );
}
