import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  applyOpacity,
  MIN_TARGET_SIZE,
  roundedCorners,
  useThemeColors,
  type ColorName,
  type IconName,
} from '@/theme';

import { AppIcon } from './AppIcon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  hasBackground?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  hasBackground = true,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const colors = useThemeColors();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        hasBackground && { backgroundColor: applyOpacity(colors.card, 0.88) },
        isDisabled && styles.disabled,
      ]}
    >
      <AppIcon name={icon} size={21} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...roundedCorners.full,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
