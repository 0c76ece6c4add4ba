import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, roundedCorners, spacing, useThemeColors, type IconName } from '@/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function FilterChip({
  label,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel,
}: FilterChipProps): ReactNode {
  const colors = useThemeColors();
  const contentColor = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: colors[isSelected ? 'primary' : 'fill'] }]}>
        {icon && <AppIcon name={icon} size={14} color={contentColor} />}
        <AppText variant="detailStrong" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <AppIcon name={trailingIcon} size={14} color={contentColor} />}
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips, inset by the screen margin. */
export function FilterChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rowFrame}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    ...roundedCorners.full,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    flexShrink: 1,
  },
  chip: {
    ...roundedCorners.full,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
  rowFrame: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
