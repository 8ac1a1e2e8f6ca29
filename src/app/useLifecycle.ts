import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { refreshEntitlement } from '../services/billing';
import { writeSnapshots } from '../services/mutation';
import { useServiceContext, useSyncController } from '../store/ServicesContext';

const MINUTE_MS = 60_000;

/** Runs the work that launch, the foreground and midnight trigger. Returns the current minute. */
export function useLifecycle(): Date {
  const context = useServiceContext();
  const syncController = useSyncController();
  const { clock } = context.dependencies;
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => syncController.start(), [syncController]);

  useEffect(() => {
    void refreshEntitlement(context);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') return;
      setNow(clock.getNow());
      void refreshEntitlement(context);
      void syncController.syncNow();
    });
    return () => subscription.remove();
  }, [context, clock, syncController]);

  useEffect(() => {
    // This writes nothing unless the date has changed.
    void writeSnapshots(context);
    const timer = setInterval(
      () => setNow(clock.getNow()),
      MINUTE_MS - (now.getTime() % MINUTE_MS),
    );
    return () => clearInterval(timer);
  }, [context, clock, now]);

  return now;
}
