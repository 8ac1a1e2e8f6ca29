import { toLocalDate } from '../domain/dates';
import { EMPTY_PORTFOLIO, updatePortfolio, type Portfolio } from '../domain/portfolio';
import type { RecordLists } from '../domain/records';
import { fail, succeed, type Result } from '../domain/result';
import type { ImportedSnapshot } from '../domain/snapshots';
import { CLEAR_PORTFOLIO_WRITES, listPortfolioWrites } from '../storage/portfolioRows';
import type { TableWrite } from '../storage/Repository';
import type { WriteFailure } from './failures';
import type { PublishedState, ServiceContext } from './ServiceContext';
import { createSettingsWrite, type Settings } from './settings';

/** The committed state that a mutation starts from. `now` is an ISO timestamp. */
export type MutationBase = PublishedState & { now: string; today: string };

export type Mutation<Failure> = {
  /** New records and new versions of records. */
  records?: Partial<RecordLists>;
  /** Discards every stored record first, and keeps these snapshots. */
  replaceAll?: { snapshots: readonly ImportedSnapshot[] };
  settings?: Partial<Settings>;
  /** Rows of other tables that commit in the same transaction. */
  writes?: readonly TableWrite[];
  /** Inspects the recalculated portfolio; a failure cancels the mutation. */
  findViolation?: (next: Portfolio) => Failure | null;
};

type MutationResult<Failure> = Result<Mutation<Failure>, Failure>;

/**
 * The only path by which records and settings change: `createMutation` validates against the latest
 * state, the derived rows are recalculated, one transaction commits all, and then the state is
 * published. Mutations run one at a time.
 */
export function runMutation<Failure = never>(
  context: ServiceContext,
  createMutation: (
    base: MutationBase,
  ) => MutationResult<Failure> | Promise<MutationResult<Failure>>,
): Promise<Result<null, Failure | WriteFailure>> {
  const { dependencies, repository, store } = context;
  return context.runExclusive(async () => {
    const state = store.getState();
    const now = dependencies.clock.getNow();
    const today = toLocalDate(now);
    let nextState: PublishedState;
    try {
      const created = await createMutation({ ...state, now: now.toISOString(), today });
      if (!created.ok) return created;

      const { records = {}, replaceAll, settings, writes = [], findViolation } = created.value;
      const previous = replaceAll ? EMPTY_PORTFOLIO : state.portfolio;
      const portfolio = updatePortfolio(previous, records, today, replaceAll?.snapshots);
      const violation = findViolation?.(portfolio);
      if (violation) return fail(violation);

      await repository.commit([
        ...(replaceAll ? CLEAR_PORTFOLIO_WRITES : []),
        ...listPortfolioWrites(previous, portfolio, records),
        createSettingsWrite(settings ?? {}),
        ...writes,
      ]);
      nextState = {
        ...state,
        portfolio,
        settings: settings ? { ...state.settings, ...settings } : state.settings,
      };
    } catch (error) {
      dependencies.crashReporter.recordError(error);
      return fail({ code: 'writeFailed' });
    }
    store.setState(nextState);
    return succeed(null);
  });
}

/** Writes today's snapshot and backfills the days since the last one. */
export function writeSnapshots(context: ServiceContext): Promise<Result<null, WriteFailure>> {
  return runMutation(context, () => succeed({}));
}

export function saveSettings(
  context: ServiceContext,
  settings: Partial<Settings>,
): Promise<Result<null, WriteFailure>> {
  return runMutation(context, () => succeed({ settings }));
}
