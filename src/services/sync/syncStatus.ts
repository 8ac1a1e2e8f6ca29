export type SyncPhase =
  | 'off'
  | 'syncing'
  | 'upToDate'
  | 'offline'
  | 'notSignedIn'
  | 'quotaExceeded'
  | 'accountChanged'
  | 'dataRemoved'
  | 'failed';

export type SyncStatus = {
  phase: SyncPhase;
  /** iCloud records skipped as malformed, dated too far ahead, or beyond `MAX_TRADE_COUNT`. */
  invalidCount: number;
  /** iCloud records skipped because a newer version of the app wrote them. */
  newerFormatCount: number;
};
