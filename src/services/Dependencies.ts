import type { Billing } from '../platform/Billing';
import type { Clock } from '../platform/Clock';
import type { CrashReporter } from '../platform/CrashReporter';
import type { Device } from '../platform/Device';
import type { Files } from '../platform/Files';
import type { KeyValueStore } from '../platform/KeyValueStore';
import type { Network } from '../platform/Network';
import type { PriceFeed } from '../platform/PriceFeed';
import type { SyncStore } from '../platform/SyncStore';
import type { Repository } from '../storage/Repository';

/** Everything outside the JavaScript runtime. An entry point passes it to the root component. */
export type Dependencies = {
  /** Rejects when the database cannot be opened. May be called again to retry. */
  openRepository: () => Promise<Repository>;
  generateId: () => string;
  billing: Billing;
  clock: Clock;
  crashReporter: CrashReporter;
  device: Device;
  files: Files;
  keyValueStore: KeyValueStore;
  network: Network;
  priceFeed: PriceFeed;
  syncStore: SyncStore;
};
