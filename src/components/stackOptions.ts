import type { NativeStackNavigationOptions } from 'expo-router';
import { Platform } from 'react-native';

import { fontFamilies, type ThemeColors } from '@/theme';
import { hasLiquidGlass } from '@/utils/platform';

/**
 * - `large`: a collapsing large title on iOS.
 * - `compact`: a small title.
 * - `overlay`: only buttons, over content that starts at the top of the screen.
 * - `hidden`: no header.
 */
export type HeaderVariant = 'large' | 'compact' | 'overlay' | 'hidden';

export function getHeaderOptions(
  variant: HeaderVariant,
  colors: ThemeColors,
): NativeStackNavigationOptions {
  // iOS insets scroll views under a transparent header by itself. Android needs a solid header.
  const isTransparent = variant === 'overlay' || (variant === 'large' && Platform.OS === 'ios');

  return {
    headerShown: variant !== 'hidden',
    headerLargeTitleEnabled: variant === 'large',
    headerTransparent: isTransparent,
    headerStyle: { backgroundColor: isTransparent ? 'transparent' : colors.background },
    headerBlurEffect: variant === 'large' && !hasLiquidGlass ? 'systemChromeMaterial' : 'none',
    headerLargeStyle: { backgroundColor: hasLiquidGlass ? 'transparent' : colors.background },
    headerShadowVisible: false,
    headerLargeTitleShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerTintColor: colors.text,
    headerTitleStyle: { fontFamily: fontFamilies.semiBold, color: colors.text },
    headerLargeTitleStyle: { fontFamily: fontFamilies.bold, color: colors.text },
  };
}

/** Returns the options of a root route. The route's group selects its presentation. */
export function getRootRouteOptions(
  routeName: string,
  colors: ThemeColors,
): NativeStackNavigationOptions {
  const sheetOptions: NativeStackNavigationOptions = {
    headerShown: false,
    presentation: 'formSheet',
    sheetGrabberVisible: true,
    sheetCornerRadius: 28,
    contentStyle: { backgroundColor: colors.background },
  };

  switch (routeName.split('/')[0]) {
    case '(sheets)':
      return { ...sheetOptions, sheetAllowedDetents: 'fitToContents' };
    case '(tall-sheets)':
      return { ...sheetOptions, sheetAllowedDetents: [0.9] };
    case '(modals)':
      return { ...getHeaderOptions('compact', colors), title: '', presentation: 'modal' };
    case '(overlays)':
      return {
        headerShown: false,
        presentation: 'transparentModal',
        animation: 'fade',
        contentStyle: { backgroundColor: 'transparent' },
      };
    default:
      return { headerShown: false };
  }
}
