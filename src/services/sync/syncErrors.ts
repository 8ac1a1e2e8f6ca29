import type { SyncError, SyncErrorCode } from '../../platform/SyncStore';
import type { SyncPhase } from './syncStatus';

/** Ends a sync because of an expected failure. It never leaves `syncRecords`. */
export class SyncFailedError extends Error {
  constructor(readonly syncError: SyncError) {
    super(`Sync failed with code ${syncError.code}`);
    this.name = 'SyncFailedError';
  }
}

/** Ends a sync whose progress was reset or whose switch was turned off. */
export class SyncCancelledError extends Error {
  constructor() {
    super('Sync cancelled because syncProgressId changed');
    this.name = 'SyncCancelledError';
  }
}

const PHASES_BY_ERROR_CODE: Partial<Record<SyncErrorCode, SyncPhase>> = {
  networkUnavailable: 'offline',
  networkFailure: 'offline',
  notAuthenticated: 'notSignedIn',
  accountTemporarilyUnavailable: 'notSignedIn',
  quotaExceeded: 'quotaExceeded',
};

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

export function getErrorPhase({ code }: SyncError): SyncPhase {
  return PHASES_BY_ERROR_CODE[code] ?? 'failed';
}

/**
 * Returns the delay after `failureCount` consecutive failures, or null when the user has to sign in:
 * that happens outside the app, and the return to the foreground starts a sync.
 */
export function getRetryDelayMs(error: SyncError, failureCount: number): number | null {
  if (getErrorPhase(error) === 'notSignedIn') return null;
  if (error.retryAfterSeconds) return error.retryAfterSeconds * 1000;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}
