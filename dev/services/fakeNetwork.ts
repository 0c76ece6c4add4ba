import { AxiosError, type AxiosAdapter } from 'axios';

import type { NetworkService, NetworkStatus } from '@/services/network';

import { createFakeStore } from './createFakeStore';

export const FAKE_CONNECTIONS = ['wifi', 'cellular', 'wifi-without-internet', 'offline'] as const;

export const useFakeNetworkStore = createFakeStore<{
  connection: (typeof FAKE_CONNECTIONS)[number];
}>('network', { connection: 'wifi' });

function getFakeStatus(): NetworkStatus {
  const { connection } = useFakeNetworkStore.getState();
  return { isConnected: connection !== 'offline', isWifi: connection.startsWith('wifi') };
}

export function hasFakeInternet(): boolean {
  const { connection } = useFakeNetworkStore.getState();
  return connection === 'wifi' || connection === 'cellular';
}

export const fakeNetwork: NetworkService = {
  getStatus: async () => getFakeStatus(),
  subscribe: (listener) => useFakeNetworkStore.subscribe(() => listener(getFakeStatus())),
};

/** Wraps `adapter` so that its requests fail while the fake network has no internet. */
export function applyFakeNetwork(adapter: AxiosAdapter): AxiosAdapter {
  return async (config) => {
    if (!hasFakeInternet()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return adapter(config);
  };
}
