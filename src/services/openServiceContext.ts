import { toLocalDate } from '../domain/dates';
import { readPortfolio } from '../storage/portfolioRows';
import type { Dependencies } from './Dependencies';
import { writeSnapshots } from './mutation';
import { createObservableStore } from './observableStore';
import { readPreferences } from './preferences';
import type { ServiceContext } from './ServiceContext';
import { readSettings } from './settings';

function createTaskQueue(): ServiceContext['runExclusive'] {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/** Loads the stored state and writes today's snapshot. Rejects if the database cannot be read. */
export async function openServiceContext(dependencies: Dependencies): Promise<ServiceContext> {
  const repository = await dependencies.openRepository();
  const context: ServiceContext = {
    dependencies,
    repository,
    store: createObservableStore({
      portfolio: await readPortfolio(repository, toLocalDate(dependencies.clock.getNow())),
      settings: await readSettings(repository),
      preferences: await readPreferences(dependencies.keyValueStore),
    }),
    runExclusive: createTaskQueue(),
  };
  // On a full disk this fails, and the user can still read and export the records.
  await writeSnapshots(context);
  return context;
}
