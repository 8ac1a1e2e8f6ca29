import type { FieldError } from '../domain/fieldSchemas';
import type { FieldFailure } from '../domain/recordSchemas';
import type { Trade } from '../domain/records';

export type WriteFailure = { code: 'writeFailed' };

export type HoldingsFailure = { code: 'exceedsHoldings'; sell: Trade; heldQuantity: string };

export type FileFailure = { code: 'fileTooLarge' | 'fileUnreadable' };

export type BackupFailure =
  | { code: 'malformedJson' | 'notBackup' | 'tradeLimit' }
  | { code: 'unsupportedVersion'; version: string }
  /** `recordNumber` counts from 1 within `collection`. */
  | {
      code: 'invalidRecord';
      collection: string;
      recordNumber: number;
      field: string;
      reason: FieldError;
    };

/** Every expected failure that `describeFailure` can put into the user's words. */
export type Failure =
  | WriteFailure
  | FieldFailure
  | HoldingsFailure
  | FileFailure
  | BackupFailure
  | { code: 'rateRequired'; currency: string }
  | { code: 'assetLimit' | 'assetLocked' | 'notFound' | 'proRequired' | 'shareFailed' };
