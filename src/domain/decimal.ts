import BigNumber from 'bignumber.js';

const DECIMAL_PLACES = 28;

/** Exact decimal arithmetic. Records hold decimals as plain strings; `toFixed()` produces one. */
export const Decimal = BigNumber.clone({
  DECIMAL_PLACES,
  ROUNDING_MODE: BigNumber.ROUND_HALF_UP,
});
export type Decimal = BigNumber;
export type DecimalValue = Decimal | string;

export const ZERO = new Decimal(0);
export const ONE = new Decimal(1);

/** Enough digits that quantity × price restores an amount of up to a trillion to the cent. */
const DERIVED_SIGNIFICANT_DIGITS = 16;

/** Skips the addition when a term is the shared `ZERO`, as most terms of a sweep are. */
export function addDecimals(left: Decimal, right: Decimal): Decimal {
  return left === ZERO ? right : right === ZERO ? left : left.plus(right);
}

export function sumDecimals(values: readonly DecimalValue[]): Decimal {
  return values.reduce<Decimal>((sum, value) => sum.plus(value), ZERO);
}

/**
 * Returns a function that gives `total` × part ÷ `whole` for any part of `whole`. It divides once,
 * with enough guard digits that the error of a share stays below the last decimal place.
 */
export function createProrater(total: Decimal, whole: Decimal): (part: Decimal) => Decimal {
  const guardDigitCount = Math.max(whole.e ?? 0, 0) + 3;
  const totalPerUnit = total.shiftedBy(guardDigitCount).div(whole).shiftedBy(-guardDigitCount);
  return part => totalPerUnit.times(part).decimalPlaces(DECIMAL_PLACES);
}

/** Tests an unsigned decimal string without parsing it. */
export function isAboveZero(text: string): boolean {
  return /[1-9]/.test(text);
}

/** Divides for a value that is stored in a record, such as a unit price derived from a total. */
export function deriveQuotient(dividend: DecimalValue, divisor: DecimalValue): string {
  return new Decimal(dividend).div(divisor).precision(DERIVED_SIGNIFICANT_DIGITS).toFixed();
}
