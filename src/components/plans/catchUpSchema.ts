import { z } from 'zod';
import { parseFields } from '../forms/parseFields';
import { deriveQuotient } from '../../domain/decimal';
import { getPlannedTradeId } from '../../domain/plans';
import type { Plan } from '../../domain/records';
import type { TypedNumbers } from '../../hooks/useTypedNumbers';
import type { CatchUp } from '../../services/plans';
import type { TradeInput } from '../../services/trades';

/** One row per missed date. A row without a price stays due, unless it is skipped. */
export type CatchUpRow = { date: string; price: string; usdRate: string; isSkipped: boolean };
export type CatchUpValues = { rows: CatchUpRow[] };

export function isLogged(row: CatchUpRow): boolean {
  return !row.isSkipped && row.price.trim() !== '';
}

export function createCatchUpSchema(
  plan: Plan,
  currency: string,
  { positiveSchema }: TypedNumbers,
) {
  const rowSchema = z
    .object({ date: z.string(), price: positiveSchema, usdRate: positiveSchema })
    .optional();
  return z.custom<CatchUpValues>().transform(({ rows }, context): CatchUp => {
    // A row that is not logged becomes undefined, which keeps the indexes in the issues' paths.
    const parsed = parseFields(
      z.object({ rows: z.array(rowSchema) }),
      { rows: rows.map(row => (isLogged(row) ? row : undefined)) },
      context,
    );
    if (!parsed) return z.NEVER;
    const trades = parsed.rows
      .filter(row => row !== undefined)
      .map(({ date, price, usdRate }): TradeInput => ({
        id: getPlannedTradeId(plan.id, date),
        assetId: plan.assetId,
        side: 'buy',
        tradeDate: date,
        quantity: deriveQuotient(plan.amount, price),
        unitPrice: price,
        fee: plan.fee,
        currency,
        usdRate,
        note: null,
      }));
    return { trades, skippedDates: rows.filter(row => row.isSkipped).map(row => row.date) };
  });
}
