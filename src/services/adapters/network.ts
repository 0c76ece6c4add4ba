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
    const subscription = Network.addNetworkStateListener((state) => listener(convertState(state)));
    return () => subscription.remove();
  },
};
