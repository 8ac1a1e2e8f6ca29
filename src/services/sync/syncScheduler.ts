import { RECORD_KINDS, type RecordMaps } from '../../domain/records';
import type { ServiceContext } from '../ServiceContext';
import { getRetryDelayMs } from './syncErrors';
import type { SyncOutcome } from './syncRecords';
import { canSync } from './syncSettings';

const CHANGE_DELAY_MS = 2000;

type SyncScheduler = {
  /** Starts watching for changes. Returns a function that stops all timers. */
  start: () => () => void;
  /** Suspends the timers while a sync runs. */
  suspend: () => void;
  /** Schedules what `outcome` calls for; null stands for a sync that was turned off or paused. */
  resume: (outcome: SyncOutcome | null) => void;
};

function hasSameRecords(left: RecordMaps, right: RecordMaps): boolean {
  return RECORD_KINDS.every(kind => left[kind] === right[kind]);
}

/** Calls `requestSync` shortly after a change of records, and after a failure. */
export function createSyncScheduler(
  { store }: ServiceContext,
  requestSync: () => void,
): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStarted = false;
  let ignoresChanges = false;
  let failureCount = 0;
  let seenRecords = store.getState().portfolio.records;

  function scheduleSync(delayMs: number | null): void {
    clearTimeout(timer);
    if (isStarted && delayMs !== null) timer = setTimeout(requestSync, delayMs);
  }

  function scheduleIfChanged(): void {
    const { portfolio, settings } = store.getState();
    const hasChanged = !hasSameRecords(seenRecords, portfolio.records);
    seenRecords = portfolio.records;
    if (!canSync(settings)) scheduleSync(null);
    else if (hasChanged && !ignoresChanges) scheduleSync(CHANGE_DELAY_MS);
  }

  return {
    start() {
      isStarted = true;
      const unsubscribe = store.subscribe(scheduleIfChanged);
      return () => {
        isStarted = false;
        unsubscribe();
        scheduleSync(null);
      };
    },

    suspend() {
      ignoresChanges = true;
      scheduleSync(null);
    },

    resume(outcome) {
      if (outcome && 'error' in outcome) {
        // A change must not shorten a delay that the server asked for.
        ignoresChanges = Boolean(outcome.error.retryAfterSeconds);
        scheduleSync(getRetryDelayMs(outcome.error, ++failureCount));
        return;
      }
      ignoresChanges = false;
      failureCount = 0;
      if (outcome) seenRecords = outcome.uploadedRecords;
      scheduleIfChanged();
    },
  };
}
