import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { textStyles, useThemeColors, type ColorName, type TextVariant } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const MAX_SCALED_FONT_SIZE = 56;
export const MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useThemeColors();
  const textStyle = textStyles[variant];

  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / textStyle.fontSize)}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
