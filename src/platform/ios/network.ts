import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import type { Network } from '../Network';

// By default NetInfo polls a Google server to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  async isOffline() {
    // `fetch` returns a cached state, which misses changes made while the app was suspended.
    const { type } = await NetInfo.refresh();
    return type === NetInfoStateType.none;
  },
};
