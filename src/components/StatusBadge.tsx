import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { roundedCorners, spacing, useThemeColors, type ColorName, type IconName } from '@/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface StatusBadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
  /** Fills the badge with `color`, so that it stands out over a photo. */
  isSolid?: boolean;
}

export function StatusBadge({
  label,
  color = 'secondaryText',
  icon,
  isSolid = false,
}: StatusBadgeProps): ReactNode {
  const colors = useThemeColors();
  const contentColor = isSolid ? 'onPrimary' : color;

  return (
    <View style={[styles.badge, { backgroundColor: colors[isSolid ? color : 'fill'] }]}>
      {icon && <AppIcon name={icon} size={12} color={contentColor} />}
      <AppText variant="caption" color={contentColor} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...roundedCorners.full,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
});
