import isEqual from 'lodash-es/isEqual';
import { succeed, type Result } from '../../domain/result';
import type { WriteFailure } from '../failures';
import { runMutation, saveSettings } from '../mutation';
import { createObservableStore, type ObservableStore } from '../observableStore';
import type { ServiceContext } from '../ServiceContext';
import { countSkipped, type SkipCounts } from './syncEntries';
import { getErrorPhase } from './syncErrors';
import { SyncProgress } from './SyncProgress';
import { syncRecords, type SyncOutcome } from './syncRecords';
import { createSyncScheduler } from './syncScheduler';
import { canSync, DEFAULT_SYNC_SETTINGS, type SyncSettings } from './syncSettings';
import type { SyncPhase, SyncStatus } from './syncStatus';

export type SyncController = {
  /** The time of the last success is `settings.lastSyncAt`. */
  status: ObservableStore<SyncStatus>;
  /** Syncs now, then shortly after each change and on retry timers. Returns a function that stops. */
  start: () => () => void;
  /** Resolves after a sync that began after the call. Does nothing while off. Never rejects. */
  syncNow: () => Promise<void>;
  /** Resolves once the switch is stored, and starts a merge. */
  enable: () => Promise<Result<null, WriteFailure>>;
  /** Also answers `accountChanged` and `dataRemoved` with no. */
  disable: () => Promise<Result<null, WriteFailure>>;
  /** Answers `accountChanged` and `dataRemoved` with yes. */
  confirmUpload: () => Promise<Result<null, WriteFailure>>;
};

const NO_SKIPS: SkipCounts = { invalidCount: 0, newerFormatCount: 0 };

/** After a refusal the account is forgotten, so turning sync on again does not repeat the question. */
function getDisabledSettings({ syncQuestion }: SyncSettings): Partial<SyncSettings> {
  return syncQuestion ? DEFAULT_SYNC_SETTINGS : { syncEnabled: false, syncProgressId: null };
}

/** Create one per `context`: it follows the store for as long as the context exists. */
export function createSyncController(context: ServiceContext): SyncController {
  const getSettings = () => context.store.getState().settings;
  let phase: SyncPhase = 'syncing';
  let skipCounts = NO_SKIPS;
  let progress: SyncProgress | null = null;
  let activeSync: Promise<void> | null = null;
  let isSyncRequested = false;

  const status = createObservableStore(getStatus());
  const scheduler = createSyncScheduler(context, () => void syncNow());

  function getStatus(): SyncStatus {
    const { syncEnabled, syncQuestion } = getSettings();
    if (!syncEnabled) return { phase: 'off', ...NO_SKIPS };
    return syncQuestion ? { phase: syncQuestion, ...NO_SKIPS } : { phase, ...skipCounts };
  }

  function publishStatus(): void {
    if (!canSync(getSettings())) {
      // Turning sync on or answering yes starts a sync, so an earlier result must not reappear.
      phase = 'syncing';
      skipCounts = NO_SKIPS;
      progress = null;
    }
    const nextStatus = getStatus();
    if (!isEqual(nextStatus, status.getState())) status.setState(nextStatus);
  }

  async function loadProgress(): Promise<SyncProgress> {
    if (!progress?.isCurrent()) progress = await SyncProgress.load(context);
    return progress;
  }

  async function runRequestedSyncs(): Promise<void> {
    scheduler.suspend();
    let outcome: SyncOutcome;
    do {
      isSyncRequested = false;
      outcome = await syncRecords(loadProgress).catch((error: unknown): SyncOutcome => {
        context.dependencies.crashReporter.recordError(error);
        return { error: { code: 'unknown' } };
      });
    } while (isSyncRequested && canSync(getSettings()));

    activeSync = null;
    phase = 'error' in outcome ? getErrorPhase(outcome.error) : 'upToDate';
    skipCounts = countSkipped(progress?.listUnmergedEntries() ?? []);
    scheduler.resume(canSync(getSettings()) ? outcome : null);
    publishStatus();
  }

  function syncNow(): Promise<void> {
    if (!canSync(getSettings())) return Promise.resolve();
    isSyncRequested = true;
    const sync = (activeSync ??= runRequestedSyncs());
    phase = 'syncing';
    publishStatus();
    return sync;
  }

  async function saveAndSync(settings: Partial<SyncSettings>): Promise<Result<null, WriteFailure>> {
    const result = await saveSettings(context, settings);
    if (result.ok) void syncNow();
    return result;
  }

  context.store.subscribe(publishStatus);
  return {
    status,
    syncNow,
    start() {
      const stop = scheduler.start();
      void syncNow();
      return stop;
    },
    enable: () => saveAndSync({ syncEnabled: true }),
    confirmUpload: () => saveAndSync({ syncQuestion: null }),
    disable: () =>
      runMutation(context, ({ settings }) => succeed({ settings: getDisabledSettings(settings) })),
  };
}
