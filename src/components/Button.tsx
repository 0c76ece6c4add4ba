import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import {
  MIN_TARGET_SIZE,
  roundedCorners,
  spacing,
  useThemeColors,
  type ColorName,
  type IconName,
} from '@/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'fill', content: 'text' },
  success: { background: 'fill', content: 'success' },
  destructive: { background: 'fill', content: 'error' },
  plain: { background: null, content: 'primary' },
} as const satisfies Record<string, { background: ColorName | null; content: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const colors = useThemeColors();
  const { background, content } = VARIANT_COLORS[variant];
  const contentColor = isDisabled ? 'secondaryText' : content;

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background ? { backgroundColor: colors[isDisabled ? 'fill' : background] } : styles.plain,
        // The outline keeps a filled button visible on a tinted background.
        background === 'fill' && { borderWidth: 1, borderColor: colors.separator },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[contentColor]} />}
      {!isLoading && icon && (
        <AppIcon name={icon} size={size === 'large' ? 19 : 16} color={contentColor} />
      )}
      <AppText
        variant={size === 'large' ? 'bodyStrong' : 'detailStrong'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...roundedCorners.full,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: MIN_TARGET_SIZE,
    paddingVertical: spacing.sm,
  },
  large: { minHeight: 52, paddingHorizontal: spacing.xl },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.lg },
  plain: { paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
