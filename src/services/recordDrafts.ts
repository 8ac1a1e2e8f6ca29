import { getLaterDate } from '../domain/dates';
import { getDate } from '../domain/ordering';
import { getRecordSchemas, parseWithSchema, type FieldFailure } from '../domain/recordSchemas';
import {
  getRecordKey,
  stampRecord,
  type RecordKind,
  type RecordTypes,
  type UserRecord,
} from '../domain/records';
import { succeed, type Result } from '../domain/result';
import type { MutationBase } from './mutation';

/** The fields of a record that a user supplies. */
export type RecordInput<Kind extends RecordKind> = Omit<
  RecordTypes[Kind],
  'createdAt' | 'updatedAt' | 'fetchedAt' | 'deleted'
>;

/** Dates end at today, but a stored record that is already later stays editable. */
export function getMaxDate(stored: UserRecord | undefined, today: string): string {
  return stored && ('date' in stored || 'tradeDate' in stored)
    ? getLaterDate(today, getDate(stored))
    : today;
}

/** Validates `input` and returns it as a live record, stamped later than the version it replaces. */
export function draftRecord<Kind extends RecordKind>(
  { portfolio, now, today }: MutationBase,
  kind: Kind,
  input: RecordInput<Kind>,
): Result<RecordTypes[Kind], FieldFailure> {
  const stored: UserRecord | undefined = portfolio.records[kind].get(
    getRecordKey(input as RecordTypes[Kind]),
  );
  const createdAt = stored && 'createdAt' in stored ? stored.createdAt : now;
  const schema = getRecordSchemas(getMaxDate(stored, today))[kind];
  const parsed = parseWithSchema(schema, {
    ...input,
    createdAt,
    updatedAt: now,
    fetchedAt: now,
    deleted: false,
  });
  return parsed.ok ? succeed(stampRecord(parsed.value, now, stored)) : parsed;
}

/** Drafts every input, or returns the first failure. */
export function draftRecords<Kind extends RecordKind>(
  base: MutationBase,
  kind: Kind,
  inputs: readonly RecordInput<Kind>[],
): Result<RecordTypes[Kind][], FieldFailure> {
  const records: RecordTypes[Kind][] = [];
  for (const input of inputs) {
    const drafted = draftRecord(base, kind, input);
    if (!drafted.ok) return drafted;
    records.push(drafted.value);
  }
  return succeed(records);
}
