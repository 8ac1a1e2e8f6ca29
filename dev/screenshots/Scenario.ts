import type { PhoneDriver } from '../browser/PhoneDriver';
import { PREVIEW_TODAY } from '../browser/PhoneDriver';
import { durations } from '../../src/theme/metrics';
import { generateBackup } from '../sample/generateBackup';

/** Walks through screens from a fresh install, calling `capture` on each state. */
export type Scenario = (
  phone: PhoneDriver,
  capture: (name: string) => Promise<void>,
) => Promise<void>;

/** Restores a backup, the sample by default, and waits for its toast to leave. */
export async function startWithPortfolio(
  phone: PhoneDriver,
  backupText = generateBackup('sample', 1, PREVIEW_TODAY),
): Promise<void> {
  await phone.startWithBackup(backupText);
  await phone.page.waitForTimeout(durations.toastMs);
}
