import { version } from '../../package.json';
import type { Dependencies } from '../../src/services/Dependencies';
import { NewerDatabaseError } from '../../src/storage/Repository';
import { SqliteRepository } from '../../src/storage/SqliteRepository';
import { FakeBilling, FREE_ENTITLEMENT, PRO_ENTITLEMENT } from '../fakes/FakeBilling';
import { FakePriceFeed } from '../fakes/FakePriceFeed';
import { FakeSyncStore } from '../fakes/FakeSyncStore';
import { openBrowserDriver } from './browserDatabase';
import { browserFiles } from './browserFiles';
import { readSwitch, writeSwitch } from './switches';

const clock = { getNow: () => new Date() };
const billing = new FakeBilling(() => writeSwitch('subscription', 'active'));
const priceFeed = new FakePriceFeed(clock);
const syncStore = new FakeSyncStore();

export function applySwitches(): void {
  billing.mode = readSwitch('store');
  billing.entitlement =
    readSwitch('subscription') === 'active' ? PRO_ENTITLEMENT : FREE_ENTITLEMENT;
  priceFeed.mode = readSwitch('feed');
  syncStore.mode = readSwitch('network') === 'offline' ? 'offline' : readSwitch('iCloud');
}

async function openRepository(): Promise<SqliteRepository> {
  const mode = readSwitch('database');
  if (mode === 'unreadable')
    throw new Error('Injected failure because the database switch is unreadable');
  if (mode === 'newer') throw new NewerDatabaseError(2, 1);
  if (mode === 'loading') return new Promise(() => undefined);
  return SqliteRepository.open(
    await openBrowserDriver(() => readSwitch('database') === 'writesFail'),
  );
}

export const previewDependencies: Dependencies = {
  openRepository,
  generateId: () => crypto.randomUUID(),
  billing,
  clock,
  crashReporter: { recordError: error => console.warn('Crash report:', error) },
  device: {
    appVersion: version,
    getLanguageTags: () => [...navigator.languages],
    getDecimalSeparator: () => (0.5).toLocaleString(navigator.language).charAt(1),
  },
  files: browserFiles,
  keyValueStore: {
    getItem: key => Promise.resolve(localStorage.getItem(key)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  },
  network: {
    isOffline: () => Promise.resolve(readSwitch('network') === 'offline' || !navigator.onLine),
  },
  priceFeed,
  syncStore,
};
