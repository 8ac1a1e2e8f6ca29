import { z } from 'zod';
import { USD } from '../../domain/currencies';
import type { DecimalValue } from '../../domain/decimal';
import type { Portfolio } from '../../domain/portfolio';
import { listPositions } from '../../domain/positions';
import { getEffectiveTime } from '../../domain/prices';
import { ASSET_CLASSES, type Asset } from '../../domain/records';
import { isAmountOnly } from '../../domain/tradeEntry';
import type { TypedNumbers } from '../../hooks/useTypedNumbers';

/** One field of the screen: an asset's price, or without `asset` the USD rate of `currency`. */
export type UpdateRow = {
  asset?: Asset;
  currency: string;
  lastValue: DecimalValue | undefined;
  time: Date | null;
};

/** One typed text per row, in the order of the rows. */
export type UpdatePricesValues = { texts: string[] };

export type RowUpdate = UpdateRow & { newValue: string };

/** Lists the price of every asset that is not sold out, by class, and then their currencies. */
export function listUpdateRows(portfolio: Portfolio): UpdateRow[] {
  const positions = ASSET_CLASSES.flatMap(assetClass =>
    listPositions(portfolio).filter(
      ({ asset, isClosed }) => !isClosed && asset.assetClass === assetClass,
    ),
  );
  const ratesByCurrency = new Map(positions.map(({ asset, rate }) => [asset.currency, rate]));
  ratesByCurrency.delete(USD);
  return [
    ...positions
      .filter(position => !isAmountOnly(position))
      .map(({ asset, price, priceTime }) => ({
        asset,
        currency: asset.currency,
        lastValue: price?.value,
        time: priceTime,
      })),
    ...[...ratesByCurrency].map(([currency, rate]) => ({
      currency,
      lastValue: rate?.usdPerUnit,
      time: rate && getEffectiveTime(rate),
    })),
  ];
}

/** Reads the rows that have text; those that are invalid come back as issues. */
export function readUpdates(
  rows: readonly UpdateRow[],
  texts: readonly string[],
  numbers: TypedNumbers,
) {
  const updates: RowUpdate[] = [];
  const issues: { index: number; message: string | undefined }[] = [];
  rows.forEach((row, index) => {
    if (!texts[index]?.trim()) return;
    const parsed = (row.asset ? numbers.numberSchema : numbers.positiveSchema).safeParse(
      texts[index],
    );
    if (parsed.success) updates.push({ ...row, newValue: parsed.data });
    else issues.push({ index, message: parsed.error.issues[0]?.message });
  });
  return { updates, issues };
}

export function createUpdatePricesSchema(rows: readonly UpdateRow[], numbers: TypedNumbers) {
  return z.custom<UpdatePricesValues>().transform(({ texts }, context) => {
    const { updates, issues } = readUpdates(rows, texts, numbers);
    for (const { index, message } of issues)
      context.addIssue({ code: 'custom', path: ['texts', index], message });
    return { updates };
  });
}

/** Splits updates into prices by asset id and rates by currency. */
export function indexUpdates(updates: readonly RowUpdate[]) {
  return {
    prices: new Map(
      updates.flatMap(({ asset, newValue }) => (asset ? [[asset.id, newValue] as const] : [])),
    ),
    rates: new Map(
      updates.flatMap(({ asset, currency, newValue }) =>
        asset ? [] : [[currency, newValue] as const],
      ),
    ),
  };
}
