import { Decimal } from './decimal';
import type { Holding } from './holding';
import type { Position } from './positions';
import { findPrice } from './prices';
import { findValuationRate, type RateHistory } from './rates';
import { isCash, type TradeSide } from './records';
import { fail, succeed, type Result } from './result';

const SUGGESTED_PRICE_DIGITS = 10;
const MIN_SUGGESTED_DECIMAL_PLACES = 2;

/** Cash, and a liability at price 1, have no unit price: their quantity is an amount of money. */
export function isAmountOnly({ asset, price }: Position): boolean {
  return isCash(asset) || (asset.isLiability && (!price || price.value.eq(1)));
}

/** Returns quantity × unit price for a trade in which `amount`, fee included, changed hands. */
export function getGrossAmount(
  side: TradeSide,
  amount: string,
  fee: string,
): Result<Decimal, 'feeExceedsAmount'> {
  const gross = side === 'buy' ? new Decimal(amount).minus(fee) : new Decimal(amount).plus(fee);
  return gross.gt(0) ? succeed(gross) : fail('feeExceedsAmount');
}

/** Returns the last known price on `date` in `currency`, for prefilling a trade. */
export function suggestUnitPrice(
  holding: Holding,
  rates: RateHistory,
  date: string,
  currency: string,
): Decimal | null {
  const price = findPrice(holding, rates, date)?.value;
  if (!price) return null;
  const [assetRate, tradeRate] = [holding.asset.currency, currency].map(
    code => findValuationRate(rates, code, date)?.usdPerUnit,
  );
  if (!assetRate || !tradeRate) return null;
  const converted = price.times(assetRate).div(tradeRate);
  const decimalPlaces = SUGGESTED_PRICE_DIGITS - 1 - (converted.e ?? 0);
  return converted.decimalPlaces(Math.max(decimalPlaces, MIN_SUGGESTED_DECIMAL_PLACES));
}
