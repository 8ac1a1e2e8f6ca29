import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../CrashReporter';
import { sanitizeError } from '../sanitizeError';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, reason: unknown) => void;
  }): void;
};

const DISABLED_REPORTER: CrashReporter = { recordError: () => {} };

/**
 * Routes uncaught errors and unhandled rejections to Crashlytics through `sanitizeError`.
 * Reports nothing in a debug build or a build without GoogleService-Info.plist.
 */
export function startCrashReporter(): CrashReporter {
  if (getApps().length === 0) {
    return DISABLED_REPORTER;
  }
  const crashlytics = getCrashlytics();
  if (!crashlytics.isCrashlyticsCollectionEnabled) {
    return DISABLED_REPORTER;
  }

  const reporter: CrashReporter = {
    recordError: error => recordError(crashlytics, sanitizeError(error)),
  };

  // `getCrashlytics` has installed a global handler that uploads the message of what it receives.
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => crashlyticsHandler(sanitizeError(error), isFatal));

  // The tracker that `getCrashlytics` installs watches the `promise` polyfill, unused on Hermes.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => reporter.recordError(reason),
  });

  return reporter;
}
