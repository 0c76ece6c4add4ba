import { createPersistedStore } from './createPersistedStore';

export const useCheckInQueueStore = createPersistedStore(
  { name: 'check-in-queue', version: 1 },
  {},
);
