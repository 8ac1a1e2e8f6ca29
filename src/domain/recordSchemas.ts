import { z } from 'zod';
import { USD } from './currencies';
import {
  anyDateSchema,
  createDateSchema,
  currencySchema,
  decimalSchema,
  idSchema,
  nameSchema,
  noteSchema,
  optionalNameSchema,
  positiveDecimalSchema,
  splitTermSchema,
  timestampSchema,
  toFieldError,
  type FieldError,
} from './fieldSchemas';
import { ASSET_CLASSES, CUSTOM_TYPES, PLAN_FREQUENCIES } from './records';
import type { RecordKind, RecordTypes } from './records';
import { fail, succeed, type Result } from './result';

export type FieldFailure = { code: 'invalidField'; field: string; reason: FieldError };
type RecordSchemas = { [Kind in RecordKind]: z.ZodType<RecordTypes[Kind]> };

const deleted = z.boolean().default(false);
const metadata = { id: idSchema, createdAt: timestampSchema, updatedAt: timestampSchema, deleted };

const assetSchema = z
  .object({
    ...metadata,
    assetClass: z.enum(ASSET_CLASSES),
    customType: z.enum(CUSTOM_TYPES).nullable().default(null),
    name: nameSchema,
    symbol: optionalNameSchema,
    currency: currencySchema,
    priceMode: z.enum(['manual', 'feed']),
    feedId: optionalNameSchema,
    isLiability: z.boolean(),
  })
  .refine(asset => asset.priceMode === 'manual' || asset.assetClass === 'crypto', {
    path: ['priceMode'],
  })
  .refine(asset => !asset.isLiability || asset.assetClass === 'custom', { path: ['isLiability'] })
  .refine(asset => asset.customType === null || asset.assetClass === 'custom', {
    path: ['customType'],
  });

const planSchema = z.object({
  ...metadata,
  assetId: idSchema,
  amount: positiveDecimalSchema,
  fee: decimalSchema,
  frequency: z.enum(PLAN_FREQUENCIES),
  startDate: anyDateSchema,
  isPaused: z.boolean().default(false),
  dueFromDate: anyDateSchema,
  skippedDates: z.array(anyDateSchema).default([]),
});

function createRecordSchemas(maxDate: string): RecordSchemas {
  const date = createDateSchema(maxDate);
  return {
    assets: assetSchema,
    plans: planSchema,
    trades: z
      .object({
        ...metadata,
        assetId: idSchema,
        side: z.enum(['buy', 'sell']),
        tradeDate: date,
        quantity: positiveDecimalSchema,
        unitPrice: decimalSchema,
        fee: decimalSchema,
        currency: currencySchema,
        usdRate: positiveDecimalSchema,
        note: noteSchema,
      })
      .refine(trade => trade.currency !== USD || Number(trade.usdRate) === 1, {
        path: ['usdRate'],
      }),
    prices: z.object({
      assetId: idSchema,
      date,
      price: decimalSchema,
      updatedAt: timestampSchema,
      deleted,
    }),
    fxRates: z.object({
      currency: currencySchema,
      date,
      usdPerUnit: positiveDecimalSchema,
      fetchedAt: timestampSchema,
      deleted,
    }),
    splits: z.object({
      ...metadata,
      assetId: idSchema,
      date,
      numerator: splitTermSchema,
      denominator: splitTermSchema,
    }),
  };
}

const schemasByMaxDate = new Map<string, RecordSchemas>();

/** Returns the one schema per record kind that forms, imports and sync share. */
export function getRecordSchemas(maxDate: string): RecordSchemas {
  const schemas = schemasByMaxDate.get(maxDate) ?? createRecordSchemas(maxDate);
  schemasByMaxDate.set(maxDate, schemas);
  return schemas;
}

/** Validates and normalizes `input`; a failure names the first invalid field. */
export function parseWithSchema<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Result<Output, FieldFailure> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return succeed(parsed.data);
  const [issue] = parsed.error.issues;
  return fail({
    code: 'invalidField',
    field: String(issue?.path[0] ?? ''),
    reason: toFieldError(issue?.message),
  });
}
