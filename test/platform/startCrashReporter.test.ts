import { inspect } from 'node:util';
import { SENSITIVE_ERRORS, SENSITIVE_PATTERN } from './sensitiveErrors';

const DEFAULT_FIREBASE_APP = { appConfig: { name: '[DEFAULT]' }, options: {} };

/** Starts the reporter on a fresh copy of the Firebase libraries, which keep module state. */
function startApp({ firebaseApps = [DEFAULT_FIREBASE_APP], isCollectionEnabled = true } = {}) {
  jest.resetModules();
  const { nativeCrashlytics, nativeFirebaseApp } = require('./mockNativeModules');
  nativeFirebaseApp.NATIVE_FIREBASE_APPS = firebaseApps;
  nativeCrashlytics.isCrashlyticsCollectionEnabled = isCollectionEnabled;

  const reactNativeHandler = jest.fn();
  ErrorUtils.setGlobalHandler(reactNativeHandler);
  global.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };

  const reporter = require('../../src/platform/ios/startCrashReporter').startCrashReporter();
  return { reporter, nativeCrashlytics, reactNativeHandler };
}

function rejectWithoutHandler(reason: unknown) {
  const [{ onUnhandled }] = HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
  onUnhandled(0, reason);
}

function flushPromises() {
  return new Promise(resolve => setTimeout(resolve));
}

function serializeNativeCalls({ nativeCrashlytics, reactNativeHandler }) {
  const { logPromise, setAttribute, recordErrorPromise } = nativeCrashlytics;
  const mocks = [logPromise, setAttribute, recordErrorPromise, reactNativeHandler];
  return inspect(
    mocks.map(({ mock }) => mock.calls),
    { depth: null },
  );
}

describe.each([
  ['recordError', (error, app) => app.reporter.recordError(error)],
  ['an uncaught error', error => ErrorUtils.reportFatalError(error)],
  ['an unhandled rejection', rejectWithoutHandler],
])('%s', (_path, raiseError) => {
  test.each(SENSITIVE_ERRORS)('is reported without the data in %s', async (_description, error) => {
    const app = startApp();

    raiseError(error, app);
    await flushPromises();

    expect(app.nativeCrashlytics.recordErrorPromise).toHaveBeenCalledTimes(1);
    expect(serializeNativeCalls(app)).not.toMatch(SENSITIVE_PATTERN);
  });
});

test('a report has the type of the error and the function that created it', async () => {
  const { reporter, nativeCrashlytics } = startApp();
  function saveTrade() {
    return new TypeError('quantity is undefined');
  }

  reporter.recordError(saveTrade());
  await flushPromises();

  const [report] = nativeCrashlytics.recordErrorPromise.mock.lastCall;
  expect(report.message).toBe('TypeError');
  expect(report.frames[0].fn).toBe('saveTrade');
});

test('a fatal error still reaches React Native as fatal', async () => {
  const { reactNativeHandler } = startApp();

  ErrorUtils.reportFatalError(new TypeError('quantity is undefined'));
  await flushPromises();

  expect(reactNativeHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
});

test.each([
  ['without GoogleService-Info.plist', { firebaseApps: [] }],
  ['with collection disabled', { isCollectionEnabled: false }],
])('a build %s reports nothing and leaves uncaught errors intact', async (_build, options) => {
  const { reporter, nativeCrashlytics, reactNativeHandler } = startApp(options);
  const error = new Error('quantity is undefined');

  reporter.recordError(error);
  ErrorUtils.reportFatalError(error);
  await flushPromises();

  expect(nativeCrashlytics.recordErrorPromise).not.toHaveBeenCalled();
  expect(reactNativeHandler).toHaveBeenCalledWith(error, true);
});
