import { createPersistedStore } from './createPersistedStore';

export const useDiscoverStore = createPersistedStore({ name: 'discover', version: 1 }, {});
