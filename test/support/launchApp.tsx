import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PRO_ENTITLEMENT } from '../../dev/fakes/FakeBilling';
import App from '../../src/app/App';
import { acceptDisclaimer, savePreferences } from '../../src/services/preferences';
import { createSyncController } from '../../src/services/sync/syncController';
import { openTestContext } from './openTestContext';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};
const SETTLE_STEP_COUNT = 4;
const SETTLE_STEP_MS = 60;

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(() => {
  jest.clearAllTimers();
  expect([...console.error.mock.calls, ...console.warn.mock.calls]).toEqual([]);
});

export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs pending work on fake timers, in steps because React renders only between them. */
export async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) await advanceTimers(SETTLE_STEP_MS);
}

/** Returns fakes that hold `records` and `settings`, with the disclaimer accepted. */
export async function createDependencies({ preferences, isPro, settings, ...options } = {}) {
  const context = await openTestContext({
    ...options,
    settings: { ...(isPro && PRO_ENTITLEMENT), ...settings },
  });
  if (isPro) context.dependencies.billing.entitlement = PRO_ENTITLEMENT;
  await acceptDisclaimer(context);
  await savePreferences(context, { ...preferences });
  return { ...context.dependencies, repository: context.repository };
}

export async function renderApp(dependencies) {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App dependencies={dependencies} />
    </SafeAreaProvider>,
  );
  await settleApp();
  return dependencies;
}

/** Opens the app on Overview, at noon on 2025-06-15 unless `options.time` is given. */
export async function launchApp(options) {
  return renderApp(await createDependencies(options));
}

export function relaunchApp(dependencies) {
  screen.unmount();
  return renderApp(dependencies);
}

export async function returnToForeground() {
  await act(async () => appStateListeners.forEach(listener => listener('active')));
  await settleApp();
}

/** Runs `change(context)` on a second device of the same iCloud account, and syncs both devices. */
export async function changeOnOtherDevice({ syncStore }, change) {
  const context = await openTestContext({ settings: { syncEnabled: true } });
  context.dependencies.syncStore = syncStore;
  const controller = createSyncController(context);
  const syncDevice = () => Promise.all([controller.syncNow(), settleApp()]);
  await syncDevice();
  await change(context);
  await syncDevice();
  await returnToForeground();
}
