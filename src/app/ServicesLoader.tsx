import { useEffect, useState } from 'react';
import LoadingScreen from '../screens/launch/LoadingScreen';
import StartupErrorScreen from '../screens/launch/StartupErrorScreen';
import type { Dependencies } from '../services/Dependencies';
import { openServiceContext } from '../services/openServiceContext';
import { createSyncController } from '../services/sync/syncController';
import { NewerDatabaseError } from '../storage/Repository';
import { ServicesContext, type Services } from '../store/ServicesContext';
import LoadedApp from './LoadedApp';

type Props = { dependencies: Dependencies };

type LoadOutcome = { services: Services } | { failure: 'newerDatabase' | 'unreadableDatabase' };

async function loadServices(dependencies: Dependencies): Promise<LoadOutcome> {
  try {
    const context = await openServiceContext(dependencies);
    return { services: { context, syncController: createSyncController(context) } };
  } catch (error) {
    dependencies.crashReporter.recordError(error);
    return {
      failure: error instanceof NewerDatabaseError ? 'newerDatabase' : 'unreadableDatabase',
    };
  }
}

/** Opens the database. One that cannot be opened is left as it is, and the user may retry. */
export default function ServicesLoader({ dependencies }: Props) {
  const [outcome, setOutcome] = useState<LoadOutcome | null>(null);
  useEffect(() => {
    if (!outcome) void loadServices(dependencies).then(setOutcome);
  }, [dependencies, outcome]);

  if (!outcome) return <LoadingScreen />;
  if ('failure' in outcome)
    return <StartupErrorScreen cause={outcome.failure} onRetry={() => setOutcome(null)} />;
  return (
    <ServicesContext value={outcome.services}>
      <LoadedApp />
    </ServicesContext>
  );
}
