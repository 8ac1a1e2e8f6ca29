import { Decimal, ZERO } from './decimal';
import type { Holding } from './holding';
import { memoizeByIdentity } from './memoize';
import { getValuationDate, type Portfolio } from './portfolio';
import { findPrice, getEffectiveTime, type KnownPrice } from './prices';
import { findValuationRate, type KnownRate, type RateHistory } from './rates';
import type { Asset } from './records';

/** A holding valued at its last known price and rate. */
export type Position = {
  asset: Asset;
  holding: Holding;
  quantity: Decimal;
  price: KnownPrice | null;
  /** When the price in use was current; null without a price, or when it cannot go stale. */
  priceTime: Date | null;
  /** Null when the currency has no rate, which leaves the asset out of the portfolio's totals. */
  rate: KnownRate | null;
  /** Negative for a liability. */
  valueUsd: Decimal;
  costBasisUsd: Decimal;
  realizedPnlUsd: Decimal;
  unrealizedPnlUsd: Decimal;
  /** True once trades exist and nothing is left. */
  isClosed: boolean;
};

export function getValueUsd(
  asset: Asset,
  quantity: Decimal,
  price: Decimal,
  usdPerUnit: string,
): Decimal {
  const value = quantity.times(price).times(usdPerUnit);
  return asset.isLiability ? value.negated() : value;
}

function valueHolding(holding: Holding, rates: RateHistory, date: string): Position {
  const { asset, ledger } = holding;
  const quantity = new Decimal(ledger.quantity);
  const costBasisUsd = new Decimal(ledger.costBasisUsd);
  const price = findPrice(holding, rates, date);
  const rate = findValuationRate(rates, asset.currency, date) ?? null;
  const valueUsd =
    price && rate ? getValueUsd(asset, quantity, price.value, rate.usdPerUnit) : ZERO;
  const isLoanAtPar = asset.isLiability && price?.value.eq(1);
  return {
    asset,
    holding,
    quantity,
    price,
    priceTime: price && !isLoanAtPar ? getEffectiveTime(price) : null,
    rate,
    valueUsd,
    costBasisUsd,
    realizedPnlUsd: new Decimal(ledger.realizedPnlUsd),
    unrealizedPnlUsd: rate ? valueUsd.minus(costBasisUsd) : ZERO,
    isClosed: quantity.isZero() && holding.countedTrades.length > 0,
  };
}

/** Lists every asset's position, largest value first. */
export const listPositions = memoizeByIdentity((portfolio: Portfolio): readonly Position[] => {
  const date = getValuationDate(portfolio);
  return [...portfolio.holdings.values()]
    .map(holding => valueHolding(holding, portfolio.rates, date))
    .sort(
      (left, right) =>
        right.valueUsd.comparedTo(left.valueUsd) || (left.asset.name < right.asset.name ? -1 : 1),
    );
});

export function findPosition(portfolio: Portfolio, assetId: string): Position | undefined {
  return listPositions(portfolio).find(position => position.asset.id === assetId);
}

/** Returns `part` as a percentage of `whole`, or null unless `whole` is above zero. */
export function getPercentage(part: Decimal, whole: Decimal): number | null {
  return whole.gt(0) ? part.times(100).div(whole).toNumber() : null;
}
