import type { TradeFormValues } from '../../components/trades/tradeFormSchema';
import { Decimal, isAboveZero } from '../../domain/decimal';
import type { Portfolio } from '../../domain/portfolio';
import type { Position } from '../../domain/positions';
import { findRateOnOrBefore } from '../../domain/rates';
import type { Plan, Trade } from '../../domain/records';
import { isAmountOnly, suggestUnitPrice } from '../../domain/tradeEntry';
import type { TypedNumbers } from '../../hooks/useTypedNumbers';

type DefaultsSource = {
  portfolio: Portfolio;
  position: Position;
  numbers: TypedNumbers;
};

/** Returns the price and rate to prefill; each is empty when none is known on `date`. */
export function suggestPriceAndRate(
  { portfolio, position, numbers }: DefaultsSource,
  date: string,
  currency: string,
) {
  const price = isAmountOnly(position)
    ? '1'
    : suggestUnitPrice(position.holding, portfolio.rates, date, currency);
  const rate = findRateOnOrBefore(portfolio.rates, currency, date);
  return {
    unitPrice: price ? numbers.toMoneyText(price) : '',
    usdRate: rate ? numbers.toText(rate.usdPerUnit) : '',
  };
}

function toFeeText(fee: string, { numbers }: DefaultsSource): string {
  return isAboveZero(fee) ? numbers.toMoneyText(fee) : '';
}

export function getNewTradeValues(source: DefaultsSource, tradeDate: string): TradeFormValues {
  const { asset, holding } = source.position;
  const isSingleUnit = holding.trades.length === 0 && asset.customType === 'property';
  return {
    side: 'buy',
    derivedField: 'amount',
    tradeDate,
    quantity: isSingleUnit ? '1' : '',
    amount: '',
    fee: '',
    currency: asset.currency,
    note: '',
    ...suggestPriceAndRate(source, tradeDate, asset.currency),
  };
}

/** A plan fills in everything but the price, which only the user knows. */
export function getPlannedTradeValues(
  source: DefaultsSource,
  plan: Plan,
  tradeDate: string,
): TradeFormValues {
  const values = { ...getNewTradeValues(source, tradeDate), fee: toFeeText(plan.fee, source) };
  if (isAmountOnly(source.position))
    return { ...values, quantity: source.numbers.toMoneyText(plan.amount) };
  return {
    ...values,
    derivedField: 'quantity',
    amount: source.numbers.toMoneyText(new Decimal(plan.amount).plus(plan.fee)),
    unitPrice: '',
  };
}

export function getStoredTradeValues(source: DefaultsSource, trade: Trade): TradeFormValues {
  const { toText, toMoneyText } = source.numbers;
  return {
    side: trade.side,
    derivedField: 'amount',
    tradeDate: trade.tradeDate,
    quantity: toText(trade.quantity),
    unitPrice: toMoneyText(trade.unitPrice),
    amount: '',
    fee: toFeeText(trade.fee, source),
    currency: trade.currency,
    usdRate: toText(trade.usdRate),
    note: trade.note ?? '',
  };
}
