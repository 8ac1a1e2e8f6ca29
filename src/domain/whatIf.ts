import { buildHolding, type Holding } from './holding';
import type { Lot } from './ledger';
import { getValueUsd, type Position } from './positions';
import { Decimal, sumDecimals } from './decimal';

/** Returns `holding` as if the trade or split `excludedId` did not exist. */
export function excludeEvent(holding: Holding, excludedId: string): Holding {
  const records = {
    asset: holding.asset,
    trades: holding.trades.filter(({ id }) => id !== excludedId),
    splits: holding.splits.filter(({ id }) => id !== excludedId),
    prices: [...holding.prices],
  };
  return buildHolding(records, holding);
}

/** Returns the total value with new prices (by asset id) and rates (by currency) in place. */
export function previewTotalValue(
  positions: readonly Position[],
  newPrices: ReadonlyMap<string, string>,
  newRates: ReadonlyMap<string, string>,
): Decimal {
  return sumDecimals(
    positions.map(({ asset, quantity, price, rate, valueUsd }) => {
      const [newPrice, newRate] = [newPrices.get(asset.id), newRates.get(asset.currency)];
      const usdPerUnit = newRate ?? rate?.usdPerUnit;
      if (usdPerUnit === undefined || (newPrice ?? newRate) === undefined) return valueUsd;
      return getValueUsd(asset, quantity, new Decimal(newPrice ?? price?.value ?? 0), usdPerUnit);
    }),
  );
}

/** Returns the gain of selling `lot` at the last known price; null without a price or rate. */
export function getLotGainUsd({ asset, price, rate }: Position, lot: Lot): Decimal | null {
  if (!price || !rate) return null;
  return getValueUsd(asset, new Decimal(lot.qtyRemaining), price.value, rate.usdPerUnit).minus(
    lot.costUsd,
  );
}
