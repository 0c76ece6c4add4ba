import { Stack, usePathname, type NativeStackNavigationOptions } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { StackNavigatorProps } from '@/services/navigation';

import { HOME_INDICATOR_HEIGHT, STATUS_BAR_HEIGHT } from './metrics';
import { PreviewHeader } from './PreviewHeader';
import { PreviewSheet } from './PreviewSheet';
import { useStatusBarStore } from './PreviewStatusBar';

function convertOptions(options: NativeStackNavigationOptions): NativeStackNavigationOptions {
  if (options.presentation === 'formSheet') {
    return {
      ...options,
      presentation: 'transparentModal',
      contentStyle: { backgroundColor: 'transparent' },
    };
  }
  return { ...options, header: (props) => <PreviewHeader {...props} /> };
}

/** The app's stack with imitations of the native header, form sheets and safe areas. */
export function PreviewStack({ screenOptions }: StackNavigatorProps): ReactNode {
  const parentInsets = useSafeAreaInsets();
  const insets = {
    ...parentInsets,
    top: STATUS_BAR_HEIGHT,
    bottom: Math.max(parentInsets.bottom, HOME_INDICATOR_HEIGHT),
  };
  const isOverViewer = usePathname() === '/viewer';
  useEffect(() => useStatusBarStore.setState({ isOverViewer }), [isOverViewer]);

  return (
    <SafeAreaInsetsContext value={insets}>
      <Stack
        screenOptions={(context) => convertOptions(screenOptions(context))}
        screenLayout={({ options, children }) =>
          options.sheetAllowedDetents ? (
            <PreviewSheet detents={options.sheetAllowedDetents}>{children}</PreviewSheet>
          ) : (
            children
          )
        }
      />
    </SafeAreaInsetsContext>
  );
}
