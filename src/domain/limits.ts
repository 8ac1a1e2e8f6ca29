import { addDays } from './dates';

export const MAX_FILE_BYTES = 64 * 1024 * 1024;
export const MAX_TRADE_COUNT = 250_000;
export const MIN_DATE = '1950-01-01';
/** Bounds timestamps and plans, whose arithmetic must keep a four-digit year. */
export const MAX_DATE = '2999-12-31';
/** A file may come from a device in another time zone or with a fast clock. */
const MAX_FILE_DAYS_AHEAD = 7;
export const MAX_INTEGER_DIGITS = 18;
export const MAX_DECIMAL_PLACES = 100;
export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_SPLIT_TERM = 1_000_000;

export type Tier = 'free' | 'pro';

export const FREE_ASSET_LIMIT = 10;
export const DAILY_REFRESH_LIMITS: Record<Tier, number> = { free: 5, pro: 50 };

export function canAddAssets(tier: Tier, assetCount: number, addedCount: number): boolean {
  return addedCount === 0 || tier === 'pro' || assetCount + addedCount <= FREE_ASSET_LIMIT;
}

/** Returns the latest date that a record from a file or from iCloud may have. */
export function getMaxImportDate(today: string): string {
  return addDays(today, MAX_FILE_DAYS_AHEAD);
}
