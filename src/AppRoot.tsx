import { ExpoRoot, SplashScreen } from 'expo-router';
import type { ReactNode } from 'react';

import type { Services } from '@/services';

import { AppStartup } from './AppStartup';

const routeContext = require.context('../app');

void SplashScreen.preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <AppStartup services={services}>
      <ExpoRoot context={routeContext} />
    </AppStartup>
  );
}
