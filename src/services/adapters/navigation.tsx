import { Stack } from 'expo-router';
import { NativeTabs } from 'expo-router/native-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { NavigationService, TabNavigatorProps } from '@/services/navigation';
import { fontFamilies, icons, useThemeColors } from '@/theme';

function NativeTabNavigator({ tabs }: TabNavigatorProps): ReactNode {
  const colors = useThemeColors();

  return (
    <NativeTabs
      minimizeBehavior="onScrollDown"
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
      tintColor={colors.primary}
      indicatorColor={colors.fill}
      backgroundColor={Platform.select({ android: colors.card })}
      labelStyle={{ fontFamily: fontFamilies.semiBold }}
    >
      {tabs.map((tab) => (
        <NativeTabs.Trigger
          key={tab.routeName}
          name={tab.routeName}
          // On iOS each screen sets its own inset behaviour, so that a photo can run under the header.
          disableAutomaticContentInsets={Platform.OS === 'ios'}
        >
          <NativeTabs.Trigger.Label>{tab.label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon
            sf={{ default: icons[tab.icon].symbol, selected: icons[tab.selectedIcon].symbol }}
            md={tab.materialIcon}
          />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}

export const deviceNavigation: NavigationService = {
  TabNavigator: NativeTabNavigator,
  StackNavigator: Stack,
};
