import { focusManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { configureApiClient } from '@/api/client';
import { getErrorMessage } from '@/api/errors';
import { persistCache } from '@/api/persistedCache';
import { createQueryClient } from '@/api/queryClient';
import { showToast } from '@/components/toast';
import type { Services } from '@/services';
import { useDiscoverStore } from '@/stores/discoverStore';
import { hydrateStores } from '@/stores/hydrateStores';
import { clearRecentSearches } from '@/stores/recentSearchesStore';
import { expireSession, getSession, useSessionStore } from '@/stores/sessionStore';
import { loadFonts } from '@/theme/fonts';

export interface AppRuntime {
  queryClient: QueryClient;
  stop: () => void;
}

/** Removes what the next user of the phone must not see. Queued work stays with its account. */
function clearPrivateData(queryClient: QueryClient, services: Services): void {
  // A write that waits for its turn would otherwise be sent with the next account's token.
  queryClient.getMutationCache().clear();
  void queryClient.resetQueries();
  clearRecentSearches();
  useDiscoverStore.setState(useDiscoverStore.getInitialState());
  void services.system.clearImageCache();
  services.fileDownloader.deleteDownloads();
}

/** Persists the cache of the current account, and switches it when the account changes. */
async function startAccountCache(
  queryClient: QueryClient,
  services: Services,
): Promise<() => void> {
  const storage = services.keyValueStorage;
  let persistence = persistCache(queryClient, storage, getSession()?.userId);
  // A corrupt cache is discarded by the persister, and the app starts without it.
  await Promise.allSettled([persistence.restoration]);

  const unsubscribe = useSessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (session?.userId === previousSession?.userId) {
      return;
    }
    persistence.discard();
    persistence = persistCache(queryClient, storage, session?.userId);
    if (previousSession) {
      clearPrivateData(queryClient, services);
    } else {
      // A guest's data is public. Keeping it keeps the screen that resumes after sign-in mounted.
      void queryClient.invalidateQueries();
    }
  });

  return () => {
    unsubscribe();
    persistence.stop();
  };
}

/** Loads what the first screen needs: fonts, stored state, the API client and the cache. */
export async function startApp(services: Services): Promise<AppRuntime> {
  await Promise.all([loadFonts(), hydrateStores(services)]);
  configureApiClient({
    transport: services.http,
    getToken: () => getSession()?.token,
    onUnauthorized: expireSession,
  });

  const queryClient = createQueryClient((error) => showToast(getErrorMessage(error)));
  const stopAccountCache = await startAccountCache(queryClient, services);
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );

  return {
    queryClient,
    stop() {
      stopAccountCache();
      appStateSubscription.remove();
    },
  };
}
