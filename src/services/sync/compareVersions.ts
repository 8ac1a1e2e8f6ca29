import { compareText } from '../../domain/ordering';
import { getUpdatedAt, type UserRecord } from '../../domain/records';
import { encodePayload } from './syncPayload';

/**
 * Orders two versions of one record; the greater one wins. The order is total and depends on
 * content alone, so every device picks the same winner. Zero means that the versions are equal.
 */
export function compareVersions(left: UserRecord, right: UserRecord): number {
  return (
    compareText(getUpdatedAt(left), getUpdatedAt(right)) ||
    Number(left.deleted) - Number(right.deleted) ||
    compareText(encodePayload(left), encodePayload(right))
  );
}
