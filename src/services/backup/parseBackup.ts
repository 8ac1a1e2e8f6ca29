import { z } from 'zod';
import { getEarlierDate, toLocalDate } from '../../domain/dates';
import { Decimal } from '../../domain/decimal';
import {
  anyDateSchema,
  decimalSchema,
  idSchema,
  timestampSchema,
  type FieldError,
} from '../../domain/fieldSchemas';
import { getMaxImportDate, MAX_TRADE_COUNT, MIN_DATE } from '../../domain/limits';
import { getRecordSchemas, parseWithSchema } from '../../domain/recordSchemas';
import {
  getRecordKey,
  RECORD_KINDS,
  type PriceRecord,
  type RecordKind,
  type RecordLists,
  type UserRecord,
} from '../../domain/records';
import { fail, succeed, type Result } from '../../domain/result';
import type { BackupFailure } from '../failures';
import { languageSchema } from '../preferences';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { SCHEMA_VERSION, type Backup } from './backupFormat';

const ROWS_PER_PROGRESS_STEP = 5000;

const rowsSchema = z.custom<unknown[]>(Array.isArray);
const envelopeSchema = z.object({
  exportedAt: timestampSchema.nullable().catch(null),
  assets: rowsSchema,
  trades: rowsSchema,
  snapshots: rowsSchema.nullish(),
  prices: rowsSchema.nullish(),
  fxRates: rowsSchema.nullish(),
  splits: rowsSchema.nullish(),
  plans: rowsSchema.nullish(),
  settings: z.object({ language: languageSchema }).catch({ language: null }),
});

/** A total is a product of several inputs, so it has a sign and more digits than any of them. */
const totalSchema = z
  .union([z.string(), z.number().transform(total => new Decimal(String(total)).toFixed())])
  .refine(total => /^-?\d{1,200}(\.\d{1,500})?$/.test(total), 'notNumber');
const snapshotSchema = z.object({
  date: anyDateSchema,
  totalValueUsd: totalSchema,
  netContributionUsd: totalSchema,
  source: z.enum(['auto', 'backfill']),
});
const lastPriceSchema = z.object({
  id: idSchema,
  lastPrice: decimalSchema.nullish(),
  lastPriceAt: timestampSchema.nullish(),
});

function rejectRow(
  collection: string,
  index: number,
  field: string,
  reason: FieldError,
): Result<never, BackupFailure> {
  return fail({ code: 'invalidRecord', collection, recordNumber: index + 1, field, reason });
}

async function parseRows<Row>(
  collection: string,
  rows: readonly unknown[],
  schema: z.ZodType<Row>,
  onStep: () => void,
): Promise<Result<Row[], BackupFailure>> {
  const parsedRows: Row[] = [];
  for (let index = 0; index < rows.length; index++) {
    const parsed = parseWithSchema(schema, rows[index]);
    if (!parsed.ok)
      return rejectRow(collection, index, parsed.failure.field, parsed.failure.reason);
    parsedRows.push(parsed.value);
    if ((index + 1) % ROWS_PER_PROGRESS_STEP === 0) {
      onStep();
      await yieldToEventLoop();
    }
  }
  return succeed(parsedRows);
}

/** Rejects a repeated key, and a record whose asset is not in the file. */
function checkReferences(records: RecordLists): Result<null, BackupFailure> {
  const assetIds = new Set(records.assets.map(asset => asset.id));
  for (const kind of RECORD_KINDS) {
    const keys = new Set<string>();
    for (const record of records[kind]) {
      const index = keys.size;
      if (keys.add(getRecordKey(record)).size === index)
        return rejectRow(kind, index, 'id' in record ? 'id' : 'date', 'duplicate');
      if ('assetId' in record && !assetIds.has(record.assetId))
        return rejectRow(kind, index, 'assetId', 'unknownAsset');
    }
  }
  return succeed(null);
}

/** Turns each asset's `lastPrice` into a price record, for a file that has no `prices`. */
function readLastPrices(
  assets: readonly unknown[],
  today: string,
): Result<PriceRecord[], BackupFailure> {
  const prices: PriceRecord[] = [];
  for (const [index, asset] of assets.entries()) {
    const parsed = parseWithSchema(lastPriceSchema, asset);
    if (!parsed.ok) return rejectRow('assets', index, parsed.failure.field, parsed.failure.reason);
    const { id, lastPrice, lastPriceAt } = parsed.value;
    if (!lastPrice) continue;
    if (!lastPriceAt) return rejectRow('assets', index, 'lastPriceAt', 'required');
    const date = toLocalDate(new Date(lastPriceAt));
    if (lastPriceAt < MIN_DATE || date < MIN_DATE)
      return rejectRow('assets', index, 'lastPriceAt', 'dateTooEarly');
    if (date > getMaxImportDate(today))
      return rejectRow('assets', index, 'lastPriceAt', 'dateInFuture');
    prices.push({
      assetId: id,
      date: getEarlierDate(date, today),
      price: lastPrice,
      updatedAt: lastPriceAt,
      deleted: false,
    });
  }
  return succeed(prices);
}

function parseEnvelope(text: string): Result<z.infer<typeof envelopeSchema>, BackupFailure> {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return fail({ code: 'malformedJson' });
  }
  const header = z.object({ schemaVersion: z.union([z.number(), z.string()]) }).safeParse(json);
  if (!header.success) return fail({ code: 'notBackup' });
  if (header.data.schemaVersion !== SCHEMA_VERSION) {
    return fail({
      code: 'unsupportedVersion',
      version: JSON.stringify(header.data.schemaVersion).slice(0, 20),
    });
  }
  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) return fail({ code: 'notBackup' });
  return envelope.data.trades.length > MAX_TRADE_COUNT
    ? fail({ code: 'tradeLimit' })
    : succeed(envelope.data);
}

/** Validates a backup file. `onProgress` receives the share of records read, from 0 to 1. */
export async function parseBackup(
  text: string,
  today: string,
  onProgress?: (fraction: number) => void,
): Promise<Result<Backup, BackupFailure>> {
  const envelope = parseEnvelope(text);
  if (!envelope.ok) return envelope;
  const file = envelope.value;
  const rowCount = [...RECORD_KINDS, 'snapshots' as const].reduce(
    (count, name) => count + (file[name]?.length ?? 0),
    0,
  );
  let stepCount = 0;
  const reportStep = () => onProgress?.((++stepCount * ROWS_PER_PROGRESS_STEP) / rowCount);

  const schemas = getRecordSchemas(getMaxImportDate(today));
  const lists: Partial<Record<RecordKind, UserRecord[]>> = {};
  for (const kind of RECORD_KINDS) {
    const parsed =
      kind === 'prices' && !file.prices
        ? readLastPrices(file.assets, today)
        : await parseRows<UserRecord>(kind, file[kind] ?? [], schemas[kind], reportStep);
    if (!parsed.ok) return parsed;
    lists[kind] = parsed.value;
  }
  const records = lists as RecordLists;
  const references = checkReferences(records);
  if (!references.ok) return references;
  const snapshots = await parseRows('snapshots', file.snapshots ?? [], snapshotSchema, reportStep);
  if (!snapshots.ok) return snapshots;
  return succeed({
    records,
    snapshots: snapshots.value,
    exportedAt: file.exportedAt,
    language: file.settings.language,
  });
}
