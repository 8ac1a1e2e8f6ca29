import { toLocalDate } from '../domain/dates';
import type { Portfolio } from '../domain/portfolio';
import type { Repository } from '../storage/Repository';
import type { Dependencies } from './Dependencies';
import type { ObservableStore } from './observableStore';
import type { Preferences } from './preferences';
import type { Settings } from './settings';

/** What the screens show. It changes only after a write has committed. */
export type PublishedState = { portfolio: Portfolio; settings: Settings; preferences: Preferences };

/** The first argument of every service. */
export type ServiceContext = {
  dependencies: Dependencies;
  repository: Repository;
  store: ObservableStore<PublishedState>;
  /** Runs `task` after all earlier tasks have settled. Nesting two calls deadlocks. */
  runExclusive: <Value>(task: () => Promise<Value>) => Promise<Value>;
};

export function getToday(context: ServiceContext): string {
  return toLocalDate(context.dependencies.clock.getNow());
}
