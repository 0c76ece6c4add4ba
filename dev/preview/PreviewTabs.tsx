import { LinearGradient } from 'expo-linear-gradient';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { TabNavigatorProps } from '@/services/navigation';
import { applyOpacity, createThemedStyles, roundedCorners, spacing, useThemeColors } from '@/theme';

import { HOME_INDICATOR_HEIGHT, STATUS_BAR_HEIGHT, TAB_BAR_HEIGHT } from './metrics';

const TAB_INSETS = {
  top: STATUS_BAR_HEIGHT,
  bottom: HOME_INDICATOR_HEIGHT + TAB_BAR_HEIGHT,
  left: 0,
  right: 0,
};

function PreviewTabBar({
  tabs,
  state,
  emitter,
  navigateToTab,
}: TabNavigatorProps & BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { background } = useThemeColors();

  function pressTab(routeKey: string): void {
    // The stack of the focused tab answers this event by returning to its first screen.
    emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigateToTab(routeKey);
  }

  return (
    <>
      <LinearGradient
        colors={[applyOpacity(background, 0), background]}
        locations={[0, 0.7]}
        style={styles.scrollEdge}
      />
      <View role="tablist" testID="system-bar" style={styles.bar}>
        {state.routes.map((route, index) => {
          const tab = tabs.find(({ routeName }) => routeName === route.name);
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'text';
          return (
            tab && (
              <Touchable
                key={route.key}
                role="tab"
                aria-selected={isSelected}
                onPress={() => pressTab(route.key)}
                style={[styles.tab, isSelected && styles.selectedTab]}
              >
                <AppIcon name={isSelected ? tab.selectedIcon : tab.icon} size={23} color={color} />
                <AppText variant="caption" color={color} style={styles.label}>
                  {tab.label}
                </AppText>
              </Touchable>
            )
          );
        })}
      </View>
    </>
  );
}

/** Imitates the floating tab bar of iOS. */
export function PreviewTabs({ tabs }: TabNavigatorProps): ReactNode {
  return (
    <SafeAreaInsetsContext value={TAB_INSETS}>
      <Tabs
        backBehavior="initialRoute"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <PreviewTabBar tabs={tabs} {...props} />}
      >
        {tabs.map((tab) => (
          <Tabs.Screen key={tab.routeName} name={tab.routeName} />
        ))}
      </Tabs>
    </SafeAreaInsetsContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollEdge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: TAB_INSETS.bottom,
    pointerEvents: 'none',
  },
  bar: {
    ...roundedCorners.full,
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: HOME_INDICATOR_HEIGHT - spacing.xs,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
    boxShadow: '0 6px 24px #00000029',
  },
  tab: { ...roundedCorners.full, flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  selectedTab: { backgroundColor: colors.fill },
  label: { fontSize: 10 },
}));
