import type { NativeStackNavigationOptions } from 'expo-router';
import type { ComponentType } from 'react';

import type { IconName } from '@/theme';

export interface TabDefinition {
  routeName: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  materialIcon: 'local_fire_department' | 'explore' | 'search' | 'trophy' | 'person';
}

export interface TabNavigatorProps {
  tabs: TabDefinition[];
}

export interface StackNavigatorProps {
  screenOptions: (context: { route: { name: string } }) => NativeStackNavigationOptions;
}

export interface NavigationService {
  TabNavigator: ComponentType<TabNavigatorProps>;
  StackNavigator: ComponentType<StackNavigatorProps>;
}
