import { USD } from '../currencies';
import { Decimal, deriveQuotient } from '../decimal';
import { positiveDecimalSchema } from '../fieldSchemas';
import { getMaxImportDate } from '../limits';
import { findRateOnOrBefore } from '../rates';
import { getRecordSchemas, parseWithSchema, type FieldFailure } from '../recordSchemas';
import { succeed } from '../result';
import { rejectValue, type RowResult } from './CellReader';
import type { CsvChoices, CsvField, CsvPlanState, PlannedSplit, PlannedTrade } from './csvTypes';
import type { SourceSplit, SourceTrade } from './readSourceRows';

export type DraftTrade = {
  trade: PlannedTrade;
  secondOfDay: number;
  /** True if the fee depends on rates, and so may differ between two imports of the row. */
  isFeeConverted: boolean;
  /** The units for which neither the file nor the portfolio has a rate. */
  unitsWithoutRate: string[];
};

/** Stands in for the ids and timestamps, which the import assigns, during validation. */
const TIMESTAMP = '2000-01-01T00:00:00.000Z';
const METADATA = { id: 'draft', assetId: 'draft', createdAt: TIMESTAMP, updatedAt: TIMESTAMP };

const CSV_FIELDS_BY_PROPERTY: Record<string, CsvField> = {
  tradeDate: 'date',
  unitPrice: 'price',
  numerator: 'splitNumerator',
  denominator: 'splitDenominator',
};

function rejectRecord(input: Record<string, unknown>, { field, reason }: FieldFailure) {
  const value = input[field];
  const csvField = CSV_FIELDS_BY_PROPERTY[field] ?? (field as CsvField);
  return rejectValue(csvField, typeof value === 'string' ? value : '', reason);
}

/** Returns the valid rates among those that the user typed. */
export function readTypedRates(choices: CsvChoices): ReadonlyMap<string, string> {
  return new Map(
    Object.entries(choices.rates ?? {}).flatMap(([currency, text]) => {
      const rate = positiveDecimalSchema.safeParse(text);
      return rate.success ? [[currency, rate.data] as const] : [];
    }),
  );
}

/** Returns functions that give source rows their rates and validate them with the record schemas. */
export function createRowDrafter(state: CsvPlanState, typedRates: ReadonlyMap<string, string>) {
  const schemas = getRecordSchemas(getMaxImportDate(state.today));
  const assetResults = new Map<string, RowResult<null>>();

  function validateAsset({ asset, assetCurrency }: SourceTrade | SourceSplit): RowResult<null> {
    const { name, symbol, kind } = asset;
    const cacheKey = `${name}\0${symbol}\0${assetCurrency}`;
    const cached = assetResults.get(cacheKey);
    if (cached) return cached;
    const input = { ...METADATA, ...kind, name, symbol, currency: assetCurrency };
    const parsed = parseWithSchema(schemas.assets, { ...input, priceMode: 'manual' });
    const result = parsed.ok ? succeed(null) : rejectRecord(input, parsed.failure);
    assetResults.set(cacheKey, result);
    return result;
  }

  function draftTrade(source: SourceTrade): RowResult<DraftTrade> {
    const { date: tradeDate, side, terms } = source;
    const { quantity, unitPrice, currency, foreignFees } = terms;
    const asset = validateAsset(source);
    if (!asset.ok) return asset;

    const unitsWithoutRate: string[] = [];
    function findRate(code: string): string | null {
      const stored = findRateOnOrBefore(state.portfolio.rates, code, tradeDate);
      if (!stored) unitsWithoutRate.push(code);
      return stored?.usdPerUnit ?? typedRates.get(code) ?? null;
    }
    const usdRate = currency === USD ? '1' : (source.usdRate ?? findRate(currency));
    let { fee } = terms;
    for (const { value, code } of foreignFees) {
      const feeRate = findRate(code);
      if (!feeRate || !usdRate || usdRate === '0') continue;
      const converted = deriveQuotient(new Decimal(value).times(feeRate), usdRate);
      fee = new Decimal(fee).plus(converted).toFixed();
    }

    const input = {
      id: METADATA.id,
      assetId: METADATA.assetId,
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
      side,
      tradeDate,
      quantity,
      unitPrice,
      fee,
      currency,
      usdRate: usdRate ?? '1',
      note: source.note,
    };
    const parsed = parseWithSchema(schemas.trades, input);
    if (!parsed.ok) return rejectRecord(input, parsed.failure);
    const { line, secondOfDay } = source;
    const { note } = parsed.value;
    const assetKey = source.asset.key;
    return succeed({
      trade: { line, assetKey, side, tradeDate, quantity, unitPrice, fee, currency, usdRate, note },
      secondOfDay,
      isFeeConverted: foreignFees.length > 0,
      unitsWithoutRate,
    });
  }

  function draftSplit(source: SourceSplit): RowResult<PlannedSplit> {
    const asset = validateAsset(source);
    if (!asset.ok) return asset;
    const input = { ...METADATA, ...source };
    const parsed = parseWithSchema(schemas.splits, input);
    if (!parsed.ok) return rejectRecord(input, parsed.failure);
    const { date, numerator, denominator } = parsed.value;
    return succeed({ line: source.line, assetKey: source.asset.key, date, numerator, denominator });
  }

  return { draftTrade, draftSplit };
}
