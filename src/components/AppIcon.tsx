import Ionicons from '@expo/vector-icons/Ionicons';
import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { icons, useThemeColors, type ColorName, type IconName } from '@/theme';

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A literal colour that replaces `color`, for an icon over a photo. */
  tintColor?: string;
}

/** A decorative icon. The control or row around it carries the accessibility label. */
export function AppIcon({ name, size = 20, color = 'text', tintColor }: AppIconProps): ReactNode {
  const colors = useThemeColors();
  const iconColor = tintColor ?? colors[color];

  if (Platform.OS === 'ios') {
    return <SymbolView aria-hidden name={icons[name].symbol} size={size} tintColor={iconColor} />;
  }
  return <Ionicons aria-hidden name={icons[name].ionicon} size={size} color={iconColor} />;
}
