import { createContext, use, useSyncExternalStore } from 'react';
import type { Portfolio } from '../domain/portfolio';
import type { ServiceContext } from '../services/ServiceContext';
import type { Settings } from '../services/settings';
import type { Preferences } from '../services/preferences';
import type { SyncController } from '../services/sync/syncController';
import type { SyncStatus } from '../services/sync/syncStatus';

export type Services = { context: ServiceContext; syncController: SyncController };

export const ServicesContext = createContext<Services | null>(null);

function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('ServicesContext has no provider above this component');
  return services;
}

export function useServiceContext(): ServiceContext {
  return useServices().context;
}

export function useSyncController(): SyncController {
  return useServices().syncController;
}

export function usePortfolio(): Portfolio {
  const { store } = useServiceContext();
  return useSyncExternalStore(store.subscribe, () => store.getState().portfolio);
}

export function useSettings(): Settings {
  const { store } = useServiceContext();
  return useSyncExternalStore(store.subscribe, () => store.getState().settings);
}

export function usePreferences(): Preferences {
  const { store } = useServiceContext();
  return useSyncExternalStore(store.subscribe, () => store.getState().preferences);
}

export function useSyncStatus(): SyncStatus {
  const { status } = useSyncController();
  return useSyncExternalStore(status.subscribe, status.getState);
}
