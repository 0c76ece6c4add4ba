import { createPersistedStore } from './createPersistedStore';

export const useImportPreferencesStore = createPersistedStore(
  { name: 'import-preferences', version: 1 },
  {},
);
