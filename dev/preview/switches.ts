import { BILLING_MODES } from '../fakes/FakeBilling';
import { FEED_MODES } from '../fakes/FakePriceFeed';
import { SYNC_MODES } from '../fakes/FakeSyncStore';

/** The outcomes of the stand-ins. The first option of each is its default. */
export const SWITCH_OPTIONS = {
  network: ['online', 'offline'],
  feed: FEED_MODES,
  store: BILLING_MODES,
  subscription: ['none', 'active'],
  iCloud: SYNC_MODES,
  database: ['working', 'writesFail', 'unreadable', 'newer', 'loading'],
} as const;

export type SwitchName = keyof typeof SWITCH_OPTIONS;

/** Switches are kept in local storage, so that they survive a reload. */
export function readSwitch<Name extends SwitchName>(
  name: Name,
): (typeof SWITCH_OPTIONS)[Name][number] {
  const options: readonly (typeof SWITCH_OPTIONS)[Name][number][] = SWITCH_OPTIONS[name];
  return (
    options.find(option => option === localStorage.getItem(`switch.${name}`)) ??
    SWITCH_OPTIONS[name][0]
  );
}

export function writeSwitch(name: SwitchName, value: string): void {
  localStorage.setItem(`switch.${name}`, value);
}
