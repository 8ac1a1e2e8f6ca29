import type { RecordMaps } from '../../domain/records';
import type { SyncError, SyncErrorCode } from '../../platform/SyncStore';
import { downloadChanges } from './downloadChanges';
import { mergeDownloads } from './mergeDownloads';
import { SyncCancelledError, SyncFailedError } from './syncErrors';
import type { SyncProgress } from './SyncProgress';
import type { SyncSettings } from './syncSettings';
import { uploadChanges } from './uploadChanges';
import { verifyAccount } from './verifyAccount';

/** `uploadedRecords` is the state that iCloud has; a later state needs another sync. */
export type SyncOutcome = { uploadedRecords: RecordMaps } | { error: SyncError };

const MAX_ATTEMPT_COUNT = 3;

/**
 * The errors after which the entries no longer describe the zone, with the settings to store. A
 * token also expires when another device has recreated the zone.
 */
const RESETS_BY_ERROR_CODE: Partial<Record<SyncErrorCode, Partial<SyncSettings>>> = {
  changeTokenExpired: {},
  zoneNotFound: { syncZoneCreated: false },
  userDeletedZone: { syncZoneCreated: false, syncQuestion: 'dataRemoved', lastSyncAt: null },
};

async function exchangeRecords(progress: SyncProgress): Promise<RecordMaps> {
  if (await progress.context.dependencies.network.isOffline())
    throw new SyncFailedError({ code: 'networkUnavailable' });
  await verifyAccount(progress);
  if (!progress.getSettings().syncZoneCreated) {
    await progress.requestValue(syncStore => syncStore.createZone());
    await progress.commit(() => ({ settings: { syncZoneCreated: true } }));
  }

  await downloadChanges(progress);
  await mergeDownloads(progress);
  const records = progress.getRecords();
  await uploadChanges(progress, records);
  // Conflicts during the upload stage records too.
  await mergeDownloads(progress);
  await progress.commit(({ now }) => ({ settings: { lastSyncAt: now } }));
  return records;
}

async function attemptSync(progress: SyncProgress): Promise<RecordMaps> {
  try {
    return await exchangeRecords(progress);
  } catch (error) {
    const settings = error instanceof SyncFailedError && RESETS_BY_ERROR_CODE[error.syncError.code];
    if (!settings) throw error;
    await progress.reset(settings);
    throw new SyncCancelledError();
  }
}

/**
 * Downloads, merges and uploads. A cancelled attempt starts again from the stored progress, which
 * `loadProgress` refuses while sync is off or awaits an answer. Rejects only on a defect.
 */
export async function syncRecords(loadProgress: () => Promise<SyncProgress>): Promise<SyncOutcome> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    try {
      return { uploadedRecords: await attemptSync(await loadProgress()) };
    } catch (error) {
      if (error instanceof SyncFailedError) return { error: error.syncError };
      if (!(error instanceof SyncCancelledError)) throw error;
    }
  }
  return { error: { code: 'unknown' } };
}
