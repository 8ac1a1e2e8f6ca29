import type { RecordLists, RecordMaps } from '../../domain/records';
import { fail, succeed } from '../../domain/result';
import type { SyncResult, SyncStore } from '../../platform/SyncStore';
import type { SyncEntry } from '../../storage/tables';
import { runMutation, type Mutation, type MutationBase } from '../mutation';
import type { ServiceContext } from '../ServiceContext';
import { isSameEntry } from './syncEntries';
import { SyncCancelledError, SyncFailedError } from './syncErrors';
import { canSync, SYNC_PROGRESS_RESET, type SyncSettings } from './syncSettings';

const REQUEST_TIMEOUT_MS = 120_000;

/**
 * System fields are archives several times the size of a record, so later entries do not keep them.
 * An edit of such a record gets them from a `serverRecordChanged` error, at the cost of one request.
 */
export const MAX_ENTRIES_WITH_SYSTEM_FIELDS = 5000;

type ProgressChange = {
  records?: Partial<RecordLists>;
  settings?: Partial<SyncSettings>;
  entries?: readonly SyncEntry[];
  removedEntries?: readonly SyncEntry[];
};

/** Runs a mutation, or throws if `isAllowed` rejects the settings that it would start from. */
async function runGuardedMutation(
  context: ServiceContext,
  isAllowed: (settings: SyncSettings) => boolean,
  createMutation: (base: MutationBase) => Mutation<never> | Promise<Mutation<never>>,
): Promise<void> {
  const result = await runMutation<'cancelled'>(context, async base =>
    isAllowed(base.settings) ? succeed(await createMutation(base)) : fail('cancelled'),
  );
  if (result.ok) return;
  throw result.failure === 'cancelled'
    ? new SyncCancelledError()
    : new SyncFailedError({ code: 'unknown' });
}

/**
 * The `syncEntries` table in memory, and the only way for a sync to reach iCloud or the database.
 * Once `syncProgressId` changes, every request and commit throws `SyncCancelledError`.
 */
export class SyncProgress {
  private readonly entries = new Map<string, SyncEntry>();
  private readonly unmergedEntries = new Map<string, SyncEntry>();

  private constructor(
    readonly context: ServiceContext,
    private readonly id: string,
  ) {}

  static async load(context: ServiceContext): Promise<SyncProgress> {
    const progress = new SyncProgress(context, context.dependencies.generateId());
    await runGuardedMutation(context, canSync, async () => {
      progress.cacheEntries(await context.repository.readRows('syncEntries'));
      return { settings: { syncProgressId: progress.id } };
    });
    return progress;
  }

  getSettings(): SyncSettings {
    return this.context.store.getState().settings;
  }

  getRecords(): RecordMaps {
    return this.context.store.getState().portfolio.records;
  }

  getEntry(recordName: string): SyncEntry | undefined {
    return this.entries.get(recordName);
  }

  listUnmergedEntries(): SyncEntry[] {
    return [...this.unmergedEntries.values()];
  }

  isCurrent(): boolean {
    const settings = this.getSettings();
    return canSync(settings) && settings.syncProgressId === this.id;
  }

  /** Calls iCloud. Stops waiting for the response on cancellation and after the timeout. */
  sendRequest<Value>(
    callStore: (syncStore: SyncStore) => Promise<SyncResult<Value>>,
  ): Promise<SyncResult<Value>> {
    if (!this.isCurrent()) return Promise.reject(new SyncCancelledError());
    let timer: ReturnType<typeof setTimeout>;
    let unsubscribe: () => void;
    return new Promise<SyncResult<Value>>((resolve, reject) => {
      timer = setTimeout(() => resolve({ error: { code: 'unknown' } }), REQUEST_TIMEOUT_MS);
      unsubscribe = this.context.store.subscribe(() => {
        if (!this.isCurrent()) reject(new SyncCancelledError());
      });
      callStore(this.context.dependencies.syncStore).then(resolve, reject);
    }).finally(() => {
      clearTimeout(timer);
      unsubscribe();
    });
  }

  /** Like `sendRequest`, but throws `SyncFailedError` for an error response. */
  async requestValue<Value>(
    callStore: (syncStore: SyncStore) => Promise<SyncResult<Value>>,
  ): Promise<Value> {
    const response = await this.sendRequest(callStore);
    if ('error' in response) throw new SyncFailedError(response.error);
    return response.value;
  }

  /** Commits records, settings and the entries that differ in one transaction. */
  async commit(createChange: (base: MutationBase) => ProgressChange): Promise<void> {
    let upsert: readonly SyncEntry[] = [];
    let remove: readonly SyncEntry[] = [];
    await this.mutate(base => {
      const { records, settings, entries = [], removedEntries = [] } = createChange(base);
      upsert = entries
        .map(entry => this.limitSystemFields(entry))
        .filter(entry => !isSameEntry(entry, this.getEntry(entry.recordName)));
      remove = removedEntries;
      return { records, settings, writes: [{ table: 'syncEntries', remove, upsert }] };
    });
    for (const { recordName } of remove) {
      this.entries.delete(recordName);
      this.unmergedEntries.delete(recordName);
    }
    this.cacheEntries(upsert);
  }

  /** Discards the change token and the entries, which cancels this instance. */
  reset(settings: Partial<SyncSettings> = {}): Promise<void> {
    return this.mutate(() => ({
      settings: { ...SYNC_PROGRESS_RESET.settings, ...settings },
      writes: SYNC_PROGRESS_RESET.writes,
    }));
  }

  private mutate(createMutation: (base: MutationBase) => Mutation<never>): Promise<void> {
    return runGuardedMutation(this.context, () => this.isCurrent(), createMutation);
  }

  private limitSystemFields(entry: SyncEntry): SyncEntry {
    const keepsSystemFields =
      entry.systemFields === null ||
      this.entries.size < MAX_ENTRIES_WITH_SYSTEM_FIELDS ||
      this.entries.get(entry.recordName)?.systemFields;
    return keepsSystemFields ? entry : { ...entry, systemFields: null };
  }

  private cacheEntries(entries: readonly SyncEntry[]): void {
    for (const entry of entries) {
      this.entries.set(entry.recordName, entry);
      if (entry.skipReason === null) this.unmergedEntries.delete(entry.recordName);
      else this.unmergedEntries.set(entry.recordName, entry);
    }
  }
}
