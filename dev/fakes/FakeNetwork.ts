import type { Network } from '../../src/platform/Network';

export class FakeNetwork implements Network {
  isConnected = true;

  isOffline(): Promise<boolean> {
    return Promise.resolve(!this.isConnected);
  }
}
