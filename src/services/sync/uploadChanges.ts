import { RECORD_KINDS, type RecordMaps, type UserRecord } from '../../domain/records';
import type { SyncError, SyncRecord, SyncResult } from '../../platform/SyncStore';
import type { SyncEntry } from '../../storage/tables';
import { getToday } from '../ServiceContext';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { compareVersions } from './compareVersions';
import { createMergedEntry, createReceivedEntry, isPending } from './syncEntries';
import { SyncFailedError } from './syncErrors';
import { createPayloadDecoder, encodePayload, getRecordName } from './syncPayload';
import type { SyncProgress } from './SyncProgress';
import { verifyAccount } from './verifyAccount';

const BATCH_SIZE = 200;
const MAX_RESEND_COUNT = 3;
const RECORDS_PER_SCAN_STEP = 10_000;

type Upload = {
  recordName: string;
  record: UserRecord;
  systemFields: string | null;
  resendCount: number;
};
type UploadOutcome = { entry: SyncEntry } | { resend: Upload } | { error: SyncError };

async function listPendingUploads(progress: SyncProgress, records: RecordMaps): Promise<Upload[]> {
  const uploads: Upload[] = [];
  let scannedCount = 0;
  for (const kind of RECORD_KINDS) {
    for (const [key, record] of records[kind]) {
      if (++scannedCount % RECORDS_PER_SCAN_STEP === 0) await yieldToEventLoop();
      const recordName = getRecordName(kind, key);
      const entry = progress.getEntry(recordName);
      if (!isPending(record, entry)) continue;
      uploads.push({
        recordName,
        record,
        systemFields: entry?.systemFields ?? null,
        resendCount: 0,
      });
    }
  }
  return uploads;
}

function toSyncRecord({ recordName, record, systemFields }: Upload): SyncRecord {
  return { recordName, payload: encodePayload(record), systemFields };
}

function createResend(upload: Upload, systemFields: string | null): UploadOutcome {
  return upload.resendCount < MAX_RESEND_COUNT
    ? { resend: { ...upload, systemFields, resendCount: upload.resendCount + 1 } }
    : { error: { code: 'unknown' } };
}

/** Resends a record that wins the conflict. Any other server record is handled like a download. */
function resolveConflict(
  progress: SyncProgress,
  upload: Upload,
  remote: SyncRecord,
): UploadOutcome {
  const decodePayload = createPayloadDecoder(getToday(progress.context));
  const decoded = decodePayload(remote.recordName, remote.payload);
  return decoded.ok && compareVersions(upload.record, decoded.value.record) > 0
    ? createResend(upload, remote.systemFields)
    : { entry: createReceivedEntry(remote, progress.getRecords()) };
}

function getOutcome(
  progress: SyncProgress,
  upload: Upload,
  result: SyncResult<SyncRecord> = { error: { code: 'unknown' } },
): UploadOutcome {
  if ('value' in result) return { entry: createMergedEntry(result.value, upload.record) };
  const { code, serverRecord } = result.error;
  if (code === 'serverRecordChanged' && serverRecord)
    return resolveConflict(progress, upload, serverRecord);
  return code === 'unknownItem' ? createResend(upload, null) : result;
}

/** Such an error concerns one record, so the other records can still be saved. */
function isRecordError({ code }: SyncError): boolean {
  return code === 'unknown' || code === 'limitExceeded' || code === 'serverRecordChanged';
}

/** Saves the pending ones of `records` in batches, and commits the result of each batch. */
export async function uploadChanges(progress: SyncProgress, records: RecordMaps): Promise<void> {
  const queue = await listPendingUploads(progress, records);
  let batchSize = BATCH_SIZE;
  let recordError: SyncError | undefined;

  while (queue.length > 0) {
    // A long upload must not continue into another account.
    await verifyAccount(progress);
    const batch = queue.slice(0, batchSize);
    const response = await progress.sendRequest(syncStore =>
      syncStore.saveRecords(batch.map(toSyncRecord)),
    );
    if ('error' in response) {
      if (response.error.code !== 'limitExceeded' || batch.length === 1)
        throw new SyncFailedError(response.error);
      batchSize = Math.ceil(batch.length / 2);
      continue;
    }

    const outcomes = batch.map((upload, index) =>
      getOutcome(progress, upload, response.value[index]),
    );
    const entries = outcomes.flatMap(outcome => ('entry' in outcome ? outcome.entry : []));
    const resends = outcomes.flatMap(outcome => ('resend' in outcome ? outcome.resend : []));
    const errors = outcomes.flatMap(outcome => ('error' in outcome ? outcome.error : []));
    await progress.commit(() => ({ entries }));

    const zoneError = errors.find(error => !isRecordError(error));
    if (zoneError) throw new SyncFailedError(zoneError);
    recordError ??= errors[0];
    queue.splice(0, batch.length, ...resends);
  }
  if (recordError) throw new SyncFailedError(recordError);
}
