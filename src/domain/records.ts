/**
 * The records that a user enters. They are immutable: an edit is a new object.
 * Decimals are plain strings, dates `YYYY-MM-DD`, and timestamps ISO 8601 in UTC with milliseconds.
 */

export const ASSET_CLASSES = ['crypto', 'stock', 'custom'] as const;
export const CUSTOM_TYPES = ['cash', 'fund', 'property', 'privateEquity', 'other'] as const;
export const PLAN_FREQUENCIES = ['daily', 'weekly', 'biweekly', 'monthly'] as const;

export type AssetClass = (typeof ASSET_CLASSES)[number];
export type CustomType = (typeof CUSTOM_TYPES)[number];
export type PlanFrequency = (typeof PLAN_FREQUENCIES)[number];
export type TradeSide = 'buy' | 'sell';

export type RecordMetadata = { id: string; createdAt: string; updatedAt: string; deleted: boolean };

export type Asset = RecordMetadata & {
  assetClass: AssetClass;
  customType: CustomType | null;
  name: string;
  symbol: string | null;
  currency: string;
  priceMode: 'manual' | 'feed';
  feedId: string | null;
  isLiability: boolean;
};

export type Trade = RecordMetadata & {
  assetId: string;
  side: TradeSide;
  tradeDate: string;
  quantity: string;
  unitPrice: string;
  fee: string;
  currency: string;
  usdRate: string;
  note: string | null;
};

export type PriceRecord = {
  assetId: string;
  date: string;
  price: string;
  updatedAt: string;
  deleted: boolean;
};

export type FxRate = {
  currency: string;
  date: string;
  usdPerUnit: string;
  fetchedAt: string;
  deleted: boolean;
};

export type Split = RecordMetadata & {
  assetId: string;
  date: string;
  numerator: number;
  denominator: number;
};

export type Plan = RecordMetadata & {
  assetId: string;
  /** In the asset's currency, before `fee`. */
  amount: string;
  fee: string;
  frequency: PlanFrequency;
  startDate: string;
  isPaused: boolean;
  /** Scheduled dates before this one are never due. */
  dueFromDate: string;
  skippedDates: string[];
};

export type RecordTypes = {
  assets: Asset;
  trades: Trade;
  prices: PriceRecord;
  fxRates: FxRate;
  splits: Split;
  plans: Plan;
};
export type RecordKind = keyof RecordTypes;
export type UserRecord = RecordTypes[RecordKind];
export type RecordLists = { [Kind in RecordKind]: readonly RecordTypes[Kind][] };
/** Every record, deleted ones included, by `getRecordKey`. */
export type RecordMaps = { [Kind in RecordKind]: ReadonlyMap<string, RecordTypes[Kind]> };

export const RECORD_KINDS = ['assets', 'trades', 'prices', 'fxRates', 'splits', 'plans'] as const;

/** Builds an object with one value per record kind. */
export function mapRecordKinds<Output extends Record<RecordKind, unknown>>(
  createValue: (
    kind: RecordKind,
  ) => Output[RecordKind] | ReadonlyMap<string, UserRecord> | readonly UserRecord[],
): Output {
  return Object.fromEntries(RECORD_KINDS.map(kind => [kind, createValue(kind)])) as Output;
}

export function listRecords(records: RecordMaps): RecordLists {
  return mapRecordKinds<RecordLists>(kind => [...records[kind].values()]);
}

/** Returns the key of a price (by asset id) or of a rate (by currency) on `date`. */
export function getDatedKey(ownerId: string, date: string): string {
  return `${ownerId}_${date}`;
}

/** Returns the key that identifies `record` among the records of its kind. */
export function getRecordKey(record: UserRecord): string {
  if ('id' in record) return record.id;
  return getDatedKey('assetId' in record ? record.assetId : record.currency, record.date);
}

export function getUpdatedAt(record: UserRecord): string {
  return 'fetchedAt' in record ? record.fetchedAt : record.updatedAt;
}

/** Stamps `record` with `now`, or 1 ms after the version it replaces if the clock is behind that. */
export function stampRecord<Type extends UserRecord>(
  record: Type,
  now: string,
  replaced: UserRecord | undefined,
): Type {
  const isClockBehind = replaced !== undefined && getUpdatedAt(replaced) >= now;
  const stamp = isClockBehind
    ? new Date(Date.parse(getUpdatedAt(replaced)) + 1).toISOString()
    : now;
  return 'fetchedAt' in record ? { ...record, fetchedAt: stamp } : { ...record, updatedAt: stamp };
}

export function markDeleted<Type extends UserRecord>(record: Type, now: string): Type {
  return stampRecord({ ...record, deleted: true }, now, record);
}

export function isCash(asset: Asset): boolean {
  return asset.customType === 'cash';
}

/** Cash and liabilities are entered as amounts of money and are left out of tax figures. */
export function isMonetary(asset: Asset): boolean {
  return asset.isLiability || isCash(asset);
}
