import { focusManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { configureApiClient } from '@/api/client';
import { getErrorMessage } from '@/api/errors';
import { persistCache } from '@/api/persistedCache';
import { createQueryClient } from '@/api/queryClient';
import { showToast } from '@/components/toast';
import type { Services } from '@/services';
import { hydrateStores } from '@/stores/hydrateStores';
import { expireSession, getSession, useSessionStore } from '@/stores/sessionStore';
import { loadFonts } from '@/theme/fonts';

export interface AppRuntime {
  queryClient: QueryClient;
  stop: () => void;
}

/** Persists the cache of the current account, and switches it when the account changes. */
async function startAccountCache(
  queryClient: QueryClient,
  services: Services,
): Promise<() => void> {
  const storage = services.keyValueStorage;
  const [stopInitialCache, restoration] = persistCache(queryClient, storage, getSession()?.userId);
  let stopPersisting = stopInitialCache;
  // A corrupt cache is discarded by the persister, and the app starts without it.
  await Promise.allSettled([restoration]);

  const unsubscribe = useSessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (session?.userId === previousSession?.userId) {
      return;
    }
    stopPersisting();
    if (previousSession) {
      void queryClient.resetQueries();
      void services.system.clearImageCache();
    } else {
      // A guest's data is public. Keeping it keeps the screen that resumes after sign-in mounted.
      void queryClient.invalidateQueries();
    }
    [stopPersisting] = persistCache(queryClient, storage, session?.userId);
  });

  return () => {
    unsubscribe();
    stopPersisting();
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
