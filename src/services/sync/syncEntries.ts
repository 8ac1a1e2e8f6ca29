/**
 * A `SyncEntry` has one of two forms:
 * - merged: `skipReason` is null, and `version` is the `updatedAt` of the local record that iCloud
 *   also holds, or null when iCloud holds a version that lost to the local one;
 * - unmerged: `skipReason` is set, and `version` is the whole iCloud payload, which every sync tries
 *   to merge. The local record is not uploaded meanwhile.
 */

import { getUpdatedAt, type RecordMaps, type UserRecord } from '../../domain/records';
import type { SyncRecord } from '../../platform/SyncStore';
import type { SyncEntry } from '../../storage/tables';
import { encodePayload, parseRecordName } from './syncPayload';
import type { SyncStatus } from './syncStatus';

/** `staged` marks a downloaded record that has not been validated yet. */
export type SkipReason = 'staged' | 'invalid' | 'newerFormat' | 'tradeLimit';
export type SkipCounts = Omit<SyncStatus, 'phase'>;

type EntryIdentity = Pick<SyncEntry, 'recordName' | 'systemFields'>;

export function createMergedEntry(
  { recordName, systemFields }: EntryIdentity,
  sharedRecord: UserRecord | null,
): SyncEntry {
  const version = sharedRecord && getUpdatedAt(sharedRecord);
  return { recordName, systemFields, version, skipReason: null };
}

export function createUnmergedEntry(
  { recordName, systemFields }: EntryIdentity,
  payload: string,
  skipReason: SkipReason,
): SyncEntry {
  return { recordName, systemFields, version: payload, skipReason };
}

/** Stages `remote`, unless it equals the local record, as this device's own uploads do. */
export function createReceivedEntry(remote: SyncRecord, records: RecordMaps): SyncEntry {
  const address = parseRecordName(remote.recordName);
  const local = address && records[address.kind].get(address.key);
  return local && encodePayload(local) === remote.payload
    ? createMergedEntry(remote, local)
    : createUnmergedEntry(remote, remote.payload, 'staged');
}

export function isSameEntry(entry: SyncEntry, stored: SyncEntry | undefined): boolean {
  return (
    entry.version === stored?.version &&
    entry.systemFields === stored.systemFields &&
    entry.skipReason === stored.skipReason
  );
}

/** Every local change moves `updatedAt` forward or clears the entries, so it identifies a version. */
export function isPending(record: UserRecord, entry: SyncEntry | undefined): boolean {
  return !entry || (entry.skipReason === null && entry.version !== getUpdatedAt(record));
}

export function countSkipped(unmergedEntries: readonly SyncEntry[]): SkipCounts {
  const countEntries = (reason: SkipReason) =>
    unmergedEntries.filter(entry => entry.skipReason === reason).length;
  return {
    invalidCount: countEntries('invalid') + countEntries('tradeLimit'),
    newerFormatCount: countEntries('newerFormat'),
  };
}
