import { SplashScreen } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { CrashScreen } from '@/screens/CrashScreen';
import type { Services } from '@/services';

import { AppProviders } from './AppProviders';
import { startApp, type AppRuntime } from './startApp';

interface AppStartupProps {
  services: Services;
  children: ReactNode;
}

/** Renders `children` once the app has started, and offers a retry if it could not. */
export function AppStartup({ services, children }: AppStartupProps): ReactNode {
  const [attemptCount, setAttemptCount] = useState(1);
  const [outcome, setOutcome] = useState<AppRuntime | Error | null>(null);

  useEffect(() => {
    const startup = startApp(services).catch(
      (cause: unknown) => new Error(`startApp failed in attempt ${attemptCount}`, { cause }),
    );
    void startup.then(setOutcome).finally(() => SplashScreen.hideAsync());
    return () => void startup.then((result) => result instanceof Error || result.stop());
  }, [services, attemptCount]);

  if (outcome === null) {
    return null;
  }
  if (outcome instanceof Error) {
    return <CrashScreen error={outcome} retry={async () => setAttemptCount(attemptCount + 1)} />;
  }
  return (
    <AppProviders services={services} queryClient={outcome.queryClient}>
      {children}
    </AppProviders>
  );
}
