import { ExpoRoot, SplashScreen } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import type { Services } from '@/services';

import { AppProviders } from './AppProviders';
import { startApp, type AppRuntime } from './startApp';

const routeContext = require.context('../app');

void SplashScreen.preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }): ReactNode {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    const startup = startApp(services);
    void startup.then(setRuntime).finally(() => SplashScreen.hideAsync());
    return () => void startup.then(({ stop }) => stop());
  }, [services]);

  if (!runtime) {
    return null;
  }
  return (
    <AppProviders services={services} queryClient={runtime.queryClient}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
