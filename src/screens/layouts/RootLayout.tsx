import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { RootSiblingParent } from 'react-native-root-siblings';

import { getRootRouteOptions } from '@/components/stackOptions';
import { useExpiredSessionRedirect } from '@/features/auth/useExpiredSessionRedirect';
import { CheckInTasks } from '@/features/checkins/CheckInTasks';
import { LibraryTasks } from '@/features/library/LibraryTasks';
import { NotificationTasks } from '@/features/notifications/NotificationTasks';
import { useOfflineSavedEvents } from '@/features/saved/useOfflineSavedEvents';
import { useServices } from '@/services';
import { useIsDarkTheme, useThemeColors } from '@/theme';

export function RootLayout(): ReactNode {
  const { StackNavigator } = useServices().navigation;
  const colors = useThemeColors();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...baseTheme.colors,
    primary: colors.primary,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.separator,
  };
  useExpiredSessionRedirect();
  useOfflineSavedEvents();

  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <RootSiblingParent>
        <StatusBar style="auto" />
        <StackNavigator screenOptions={({ route }) => getRootRouteOptions(route.name, colors)} />
        <CheckInTasks />
        <LibraryTasks />
        <NotificationTasks />
      </RootSiblingParent>
    </ThemeProvider>
  );
}
