import * as Network from 'expo-network';

import type { NetworkService, NetworkStatus } from '@/services/network';

function convertState(state: Network.NetworkState): NetworkStatus {
  return {
    // An unknown state counts as connected: the next request settles it.
    isConnected: state.isConnected ?? true,
    isWifi: state.type === Network.NetworkStateType.WIFI,
  };
}

export const deviceNetwork: NetworkService = {
  async getStatus() {
    return convertState(await Network.getNetworkStateAsync());
  },
  subscribe(listener) {
    let previousStatus: NetworkStatus | undefined;
    const subscription = Network.addNetworkStateListener((state) => {
      const status = convertState(state);
      // Android also reports each change of signal strength, which would end the offline state.
      if (
        status.isConnected !== previousStatus?.isConnected ||
        status.isWifi !== previousStatus.isWifi
      ) {
        previousStatus = status;
        listener(status);
      }
    });
    return () => subscription.remove();
  },
};
