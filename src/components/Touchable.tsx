import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { applyOpacity, useThemeColors } from '@/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` button with each platform's feedback: a ripple on Android, dimming on iOS. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactNode {
  const colors = useThemeColors();

  return (
    <Pressable
      role="button"
      android_ripple={{ color: applyOpacity(colors.text, 0.12), foreground: true }}
      style={({ pressed }) => [
        Platform.OS === 'android' ? { overflow: 'hidden' } : pressed && { opacity: 0.6 },
        style,
      ]}
      {...pressableProps}
    />
  );
}
