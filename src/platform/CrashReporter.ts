export interface CrashReporter {
  /** Records a non-fatal error. Only its type and stack frames leave the device. Never throws. */
  recordError(error: unknown): void;
}
