import { useSyncExternalStore } from 'react';

const UPDATE_INTERVAL_MS = 15_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, UPDATE_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getRoundedTime(): number {
  return Math.ceil(Date.now() / UPDATE_INTERVAL_MS) * UPDATE_INTERVAL_MS;
}

/** Returns the epoch time in milliseconds, rounded up to 15 s, and re-renders when it changes. */
export function useCurrentTime(): number {
  return useSyncExternalStore(subscribeToClock, getRoundedTime);
}
