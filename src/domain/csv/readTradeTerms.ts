import { Decimal, deriveQuotient, isAboveZero, sumDecimals } from '../decimal';
import type { TradeSide } from '../records';
import { fail, succeed } from '../result';
import {
  truncateCell,
  rejectValue,
  type Amount,
  type CellReader,
  type RowResult,
} from './CellReader';
import type { CsvField, CsvRow } from './csvTypes';
import { shiftDecimal } from './numberText';
import type { SourceAsset } from './readSourceAsset';
import { normalizeSymbol, readUnit, type Unit } from './units';

/** An amount in a currency, or in a coin for a fee. */
export type Money = { value: string; code: string };

export type RowAmounts = Record<'quantity' | 'price' | 'total' | 'subtotal', Amount | null>;

export type SourceTerms = {
  quantity: string;
  unitPrice: string;
  fee: string;
  currency: string;
  /** Fees in other units, which only their USD rates can convert. */
  foreignFees: Money[];
};

type RowContext = { reader: CellReader; row: CsvRow; asset: SourceAsset; side: TradeSide };

/** A total is rounded to the cent, so a smaller difference from quantity × price keeps the price. */
const ROUNDING_TOLERANCE = 0.01;
/** A spread or an unlisted fee explains a difference up to this share of the total. */
const MAX_TOTAL_DEVIATION = 0.15;
const COUNT_WORDS = /^(shares?|shs?|units?|pcs|stk\.?|stück|x|株|股|枚|份|個)$/i;
const INCLUSIVE_TOTAL_HEADER = /net|incl|paid|spent|perperiod|受渡|支払|发生/;

function sumValues(amounts: readonly Money[]): string {
  if (amounts.length <= 1) return amounts[0]?.value ?? '0';
  return sumDecimals(amounts.map(({ value }) => value)).toFixed();
}

function removeFee(total: string, fee: string, side: TradeSide): string {
  if (fee === '0') return total;
  return (side === 'buy' ? new Decimal(total).minus(fee) : new Decimal(total).plus(fee)).toFixed();
}

function namesAsset(unitText: string, asset: SourceAsset): boolean {
  return unitText !== '' && normalizeSymbol(unitText) === asset.symbol;
}

function readQuantity({ reader, row, asset }: RowContext, amount: Amount): RowResult<string> {
  const { value, unitText } = amount;
  if (!unitText || COUNT_WORDS.test(unitText) || namesAsset(unitText, asset)) return succeed(value);
  const unit = reader.parseCached(readUnit, unitText);
  const isAssetUnit = unit?.code === asset.symbol || reader.choices.defaultAsset !== undefined;
  return unit && !unit.isCurrency && isAssetUnit
    ? succeed(shiftDecimal(value, unit.exponent))
    : rejectValue('quantity', row.cells[amount.columnIndex] ?? '', 'notNumber');
}

function toMoney(
  { reader, row }: RowContext,
  field: CsvField,
  amount: Amount,
  rowUnit: Unit | null,
): RowResult<Money> {
  const unit = reader.resolveUnit(row, amount, rowUnit);
  if (!unit) return rejectValue(field, row.cells[amount.columnIndex] ?? '', 'invalidCurrency');
  if (!unit.isCurrency && field !== 'fee') return fail({ code: 'pricedInCoin', coin: unit.code });
  return succeed({ value: shiftDecimal(amount.value, unit.exponent), code: unit.code });
}

/** Finds the unit of amounts that name none: the currency column, the pair, or another amount. */
function findRowUnit(context: RowContext, amounts: readonly Amount[]): RowResult<Unit | null> {
  const { reader, row, asset } = context;
  const text = reader.getCell(row, 'currency') || asset.quoteText;
  if (text) {
    const unit = reader.parseCached(readUnit, text);
    const signAmount = { value: '', isNegative: false, unitText: text };
    const columnIndex = reader.getColumnIndex('currency');
    const resolved = unit?.isCurrency
      ? unit
      : reader.resolveUnit(row, { ...signAmount, columnIndex }, null);
    return resolved ? succeed(resolved) : rejectValue('currency', text, 'invalidCurrency');
  }
  const named = amounts.find(({ unitText }) => unitText !== '');
  const unit = named ? reader.resolveUnit(row, named, null) : null;
  // A price in pence does not put the total or the fee in pence.
  return succeed(unit?.isCurrency ? { ...unit, exponent: 0 } : null);
}

function readFees(context: RowContext, rowUnit: Unit): RowResult<Money[]> {
  const { reader, row, asset } = context;
  const fees: Money[] = [];
  for (const columnIndex of reader.feeColumns) {
    const amount = reader.readAmount(row, 'fee', asset.symbol, columnIndex);
    if (!amount.ok) return amount;
    if (!amount.value || !isAboveZero(amount.value.value)) continue;
    const { value, unitText } = amount.value;
    const fee = namesAsset(unitText, asset)
      ? succeed({ value, code: asset.symbol })
      : toMoney(context, 'fee', amount.value, rowUnit);
    if (!fee.ok) return fee;
    fees.push(fee.value);
  }
  return succeed(fees);
}

/** Keeps the stated price if it explains the total; otherwise the money that moved decides. */
function reconcilePrice(
  quantity: string,
  price: string,
  grossCandidates: readonly string[],
): RowResult<string> {
  // Doubles only select among exact values here.
  const calculated = Number(quantity) * Number(price);
  const getDeviation = (gross: string) => Math.abs(Number(gross) - calculated);
  const gross = grossCandidates.reduce((best, candidate) =>
    getDeviation(candidate) < getDeviation(best) ? candidate : best,
  );
  if (getDeviation(gross) <= ROUNDING_TOLERANCE) return succeed(price);
  if (getDeviation(gross) <= Number(gross) * MAX_TOTAL_DEVIATION)
    return succeed(deriveQuotient(gross, quantity));
  const exact = new Decimal(quantity).times(price).toFixed();
  return fail({ code: 'totalMismatch', calculated: exact, total: gross });
}

/** Returns a total without its fee, where no quantity × price shows whether it includes the fee. */
function getGrossOfTotal(context: RowContext, total: Money, columnIndex: number, fee: string) {
  const { reader, row, side } = context;
  if (fee === '0') return total.value;
  const isStatedInclusive = INCLUSIVE_TOTAL_HEADER.test(reader.headers[columnIndex]?.key ?? '');
  const includesFee = reader.choices.totalIncludesFee ?? (isStatedInclusive || undefined);
  if (includesFee === undefined) {
    const value = truncateCell(row.cells[columnIndex] ?? '');
    reader.addQuestion({ code: 'totalIncludesFee', line: row.line, value });
  }
  return includesFee ? removeFee(total.value, fee, side) : total.value;
}

/** Reads price, total and subtotal in their currencies, and the unit of a fee that names none. */
function readPrices(context: RowContext, amounts: RowAmounts) {
  const { asset } = context;
  const stated = (['price', 'total', 'subtotal'] as const).flatMap(field => {
    const amount = amounts[field];
    if (!amount) return [];
    // `BTC Price` names the asset, not the unit.
    const isUnitless = field === 'price' && namesAsset(amount.unitText, asset);
    return [{ field, amount: isUnitless ? { ...amount, unitText: '' } : amount }];
  });
  const rowUnit = findRowUnit(
    context,
    stated.map(({ amount }) => amount),
  );
  if (!rowUnit.ok) return rowUnit;
  const prices: Partial<Record<'price' | 'total' | 'subtotal', Money>> = {};
  for (const { field, amount } of stated) {
    const money = toMoney(context, field, amount, rowUnit.value);
    if (!money.ok) return money;
    prices[field] = money.value;
  }
  const currency = (prices.price ?? prices.total ?? prices.subtotal)?.code;
  if (!currency) return rejectValue('price', '', 'required');
  const feeUnit = rowUnit.value ?? { code: currency, exponent: 0, isCurrency: true };
  return succeed({ prices, currency, feeUnit });
}

/** A fee in the asset itself changes the quantity and is valued at the trade's price. */
function applyCoinFee(terms: SourceTerms, coinFee: string, side: TradeSide): SourceTerms {
  if (coinFee === '0') return terms;
  return {
    ...terms,
    quantity: removeFee(terms.quantity, coinFee, side),
    fee: new Decimal(coinFee).times(terms.unitPrice).plus(terms.fee).toFixed(),
  };
}

/** Turns a row's quantity, price, totals and fees into the terms of a trade in one currency. */
export function readTradeTerms(context: RowContext, amounts: RowAmounts): RowResult<SourceTerms> {
  const { reader, row, asset, side } = context;
  const statedQuantity = amounts.quantity ? readQuantity(context, amounts.quantity) : succeed(null);
  if (!statedQuantity.ok) return statedQuantity;
  let quantity = statedQuantity.value;
  if (quantity === '0' || (quantity === null && reader.hasField('quantity'))) {
    const reason = quantity ? 'notPositive' : 'required';
    return rejectValue('quantity', reader.getCell(row, 'quantity'), reason);
  }
  const stated = readPrices(context, amounts);
  if (!stated.ok) return stated;
  const { prices, currency, feeUnit } = stated.value;
  const { price, total, subtotal } = prices;
  const fees = readFees(context, feeUnit);
  if (!fees.ok) return fees;
  const sumFees = (code: string) => sumValues(fees.value.filter(fee => fee.code === code));
  let fee = sumFees(currency);
  const convertedCodes = [currency];

  const statedGross = subtotal?.code === currency ? subtotal.value : undefined;
  const localTotal = total?.code === currency ? total : undefined;
  let unitPrice = price?.value;
  if (quantity && unitPrice) {
    const totals = localTotal ? [removeFee(localTotal.value, fee, side), localTotal.value] : [];
    const candidates = statedGross ? [statedGross] : totals;
    if (candidates.length > 0) {
      const reconciled = reconcilePrice(quantity, unitPrice, candidates);
      if (!reconciled.ok) return reconciled;
      unitPrice = reconciled.value;
    }
  } else {
    const totalIndex = amounts.total?.columnIndex ?? -1;
    const gross =
      statedGross ?? (localTotal && getGrossOfTotal(context, localTotal, totalIndex, fee));
    if (gross === undefined) return rejectValue('total', '', 'required');
    if (gross.startsWith('-')) return rejectValue('fee', fee, 'feeExceedsAmount');
    if (quantity) unitPrice = deriveQuotient(gross, quantity);
    else if (unitPrice && unitPrice !== '0') quantity = deriveQuotient(gross, unitPrice);
    else return rejectValue('price', reader.getCell(row, 'price'), 'notPositive');
  }

  // A total in the account's currency gives the rate at which fees in that currency convert.
  const accountFee = total && !localTotal ? sumFees(total.code) : '0';
  if (total && accountFee !== '0') {
    const accountGross = removeFee(total.value, accountFee, side);
    if (Number(accountGross) <= 0) return rejectValue('fee', accountFee, 'feeExceedsAmount');
    const scaledFee = new Decimal(quantity).times(unitPrice).times(accountFee);
    fee = new Decimal(deriveQuotient(scaledFee, accountGross)).plus(fee).toFixed();
    convertedCodes.push(total.code);
  }
  const otherFees = fees.value.filter(({ code }) => !convertedCodes.includes(code));
  const foreignFees = otherFees.filter(({ code }) => code !== asset.symbol);
  const coinFee = sumValues(otherFees.filter(({ code }) => code === asset.symbol));
  return succeed(applyCoinFee({ quantity, unitPrice, fee, currency, foreignFees }, coinFee, side));
}
