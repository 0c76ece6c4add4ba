import type { MediaEvent } from '@/api/generated';

import { createPersistedStore } from './createPersistedStore';
import { useSession } from './sessionStore';

export interface ImportPreferences {
  /** Null while auto-archive is off. */
  autoArchive: {
    enabledAt: number;
    /** True once the assets that predate `enabledAt` are recorded as seen. */
    hasBaseline: boolean;
  } | null;
  isWifiOnly: boolean;
  isPermissionPromptDismissed: boolean;
  /** A scan that is running, paused or awaiting review. */
  unfinishedScan: { isPaused: boolean; checkedCount: number; totalCount: number } | null;
  /** The shows that uploads were matched to, latest first, so that each can be undone. */
  matchedEvents: MediaEvent[];
}

interface ImportPreferencesState {
  preferencesByUserId: Partial<Record<string, ImportPreferences>>;
}

const DEFAULT_PREFERENCES: ImportPreferences = {
  autoArchive: null,
  isWifiOnly: true,
  isPermissionPromptDismissed: false,
  unfinishedScan: null,
  matchedEvents: [],
};

export const useImportPreferencesStore = createPersistedStore<ImportPreferencesState>(
  { name: 'import-preferences', version: 1 },
  { preferencesByUserId: {} },
);

export function getImportPreferences(userId: string): ImportPreferences {
  return useImportPreferencesStore.getState().preferencesByUserId[userId] ?? DEFAULT_PREFERENCES;
}

/** Returns the signed-in account's preferences, or the defaults for a guest. */
export function useImportPreferences(): ImportPreferences {
  const session = useSession();
  return useImportPreferencesStore(
    (state) => (session && state.preferencesByUserId[session.userId]) ?? DEFAULT_PREFERENCES,
  );
}

function setImportPreferences(userId: string, preferences: ImportPreferences | undefined): void {
  useImportPreferencesStore.setState(({ preferencesByUserId }) => ({
    preferencesByUserId: { ...preferencesByUserId, [userId]: preferences },
  }));
}

export function updateImportPreferences(userId: string, changes: Partial<ImportPreferences>): void {
  setImportPreferences(userId, { ...getImportPreferences(userId), ...changes });
}

export function deleteImportPreferences(userId: string): void {
  setImportPreferences(userId, undefined);
}
