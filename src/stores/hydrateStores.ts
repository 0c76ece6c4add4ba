import type { Services } from '@/services';

import { useCheckInQueueStore } from './checkInQueueStore';
import { hydrateStore } from './createPersistedStore';
import { useDiscoverStore } from './discoverStore';
import { useImportPreferencesStore } from './importPreferencesStore';
import { useRecentSearchesStore } from './recentSearchesStore';
import { useSessionStore } from './sessionStore';

export async function hydrateStores({ keyValueStorage, secureStorage }: Services): Promise<void> {
  await Promise.all([
    hydrateStore(useSessionStore, secureStorage),
    hydrateStore(useCheckInQueueStore, keyValueStorage),
    hydrateStore(useDiscoverStore, keyValueStorage),
    hydrateStore(useImportPreferencesStore, keyValueStorage),
    hydrateStore(useRecentSearchesStore, keyValueStorage),
  ]);
}
