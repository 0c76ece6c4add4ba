import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { NetworkService } from '@/services/network';

import { client } from './generated/client.gen';

const PROBE_INTERVAL_MS = 10_000;

function probeServer(): void {
  if (!onlineManager.isOnline()) {
    // The client's interceptors record the outcome.
    void client.get({ url: '/health', throwOnError: false });
  }
}

/**
 * Keeps `onlineManager` equal to "the server answers". The device's network state and every
 * request update it. While it is false, a periodic request detects recovery, because Wi-Fi
 * without internet recovers with no network event. Returns the function that stops monitoring.
 */
export function monitorConnectivity(network: NetworkService): () => void {
  const unsubscribers = [
    network.subscribe((status) => onlineManager.setOnline(status.isConnected)),
    // Both systems cut off the requests of an app in the background.
    focusManager.subscribe((isFocused) => isFocused && probeServer()),
  ];
  const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    clearInterval(probeTimer);
  };
}

function subscribeToConnectivity(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => onlineManager.isOnline());
}
