import type { SyncPhase, SyncStatus } from '../../services/sync/syncStatus';

const BLOCKED_PHASES = [
  'notSignedIn',
  'quotaExceeded',
  'accountChanged',
  'dataRemoved',
  'failed',
] as const;

/** True when sync is on but will not succeed until the user does something. */
export function isSyncBlocked(
  status: SyncStatus,
): status is SyncStatus & { phase: (typeof BLOCKED_PHASES)[number] } {
  return (BLOCKED_PHASES as readonly SyncPhase[]).includes(status.phase);
}
