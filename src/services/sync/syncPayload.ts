import { z } from 'zod';
import { MAX_DATE, getMaxImportDate } from '../../domain/limits';
import { getRecordSchemas } from '../../domain/recordSchemas';
import { getRecordKey, RECORD_KINDS, type RecordKind, type UserRecord } from '../../domain/records';
import { fail, succeed, type Result } from '../../domain/result';
import { SCHEMA_VERSION } from '../backup/backupFormat';

export type RecordAddress = { kind: RecordKind; key: string };
export type DecodedRecord = Result<
  RecordAddress & { record: UserRecord },
  'invalid' | 'newerFormat'
>;

const envelopeSchema = z.object({ schemaVersion: z.number(), record: z.unknown().optional() });

export function getRecordName(kind: RecordKind, key: string): string {
  return `${kind}:${key}`;
}

export function parseRecordName(recordName: string): RecordAddress | null {
  const separatorIndex = recordName.indexOf(':');
  const prefix = recordName.slice(0, Math.max(separatorIndex, 0));
  const kind = RECORD_KINDS.find(candidate => candidate === prefix);
  return kind ? { kind, key: recordName.slice(separatorIndex + 1) } : null;
}

/** Sorts the fields, so that equal records have equal payloads on every device. */
export function encodePayload(record: UserRecord): string {
  const recordJson = JSON.stringify(record, Object.keys(record).sort());
  return `{"schemaVersion":${SCHEMA_VERSION},"record":${recordJson}}`;
}

function parseEnvelope(payload: string): z.infer<typeof envelopeSchema> | undefined {
  try {
    return envelopeSchema.safeParse(JSON.parse(payload)).data;
  } catch {
    return undefined;
  }
}

function isFlaggedDeleted(input: unknown): boolean {
  return (
    typeof input === 'object' && input !== null && 'deleted' in input && input.deleted === true
  );
}

/** Returns a function that validates an iCloud record as of `today`. */
export function createPayloadDecoder(
  today: string,
): (recordName: string, payload: string) => DecodedRecord {
  const liveSchemas = getRecordSchemas(getMaxImportDate(today));
  // A deleted record counts nowhere, so it may be dated further ahead.
  const deletedSchemas = getRecordSchemas(MAX_DATE);

  return (recordName, payload) => {
    const envelope = parseEnvelope(payload);
    if (envelope && envelope.schemaVersion > SCHEMA_VERSION) return fail('newerFormat');
    const address = parseRecordName(recordName);
    if (envelope?.schemaVersion !== SCHEMA_VERSION || !address) return fail('invalid');

    const { kind, key } = address;
    const schemas = isFlaggedDeleted(envelope.record) ? deletedSchemas : liveSchemas;
    const record = schemas[kind].safeParse(envelope.record).data;
    return record && getRecordKey(record) === key
      ? succeed({ kind, key, record })
      : fail('invalid');
  };
}
