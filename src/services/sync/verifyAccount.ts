import type { SyncAccount, SyncErrorCode } from '../../platform/SyncStore';
import { SyncCancelledError, SyncFailedError } from './syncErrors';
import type { SyncProgress } from './SyncProgress';

const ERROR_CODES_BY_STATUS: Record<SyncAccount['status'], SyncErrorCode> = {
  available: 'unknown',
  couldNotDetermine: 'unknown',
  noAccount: 'notAuthenticated',
  restricted: 'notAuthenticated',
  temporarilyUnavailable: 'accountTemporarilyUnavailable',
};

/** Throws unless the signed-in account is the stored one. The first account seen is stored. */
export async function verifyAccount(progress: SyncProgress): Promise<void> {
  const { status, accountId } = await progress.requestValue(syncStore => syncStore.getAccount());
  if (status !== 'available' || accountId === null)
    throw new SyncFailedError({ code: ERROR_CODES_BY_STATUS[status] });

  const { syncAccountId } = progress.getSettings();
  if (syncAccountId === null) {
    await progress.commit(() => ({ settings: { syncAccountId: accountId } }));
  } else if (syncAccountId !== accountId) {
    await progress.reset({
      syncQuestion: 'accountChanged',
      syncAccountId: accountId,
      syncZoneCreated: false,
      lastSyncAt: null,
    });
    throw new SyncCancelledError();
  }
}
