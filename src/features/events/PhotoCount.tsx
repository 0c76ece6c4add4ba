import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { spacing, useThemeColors } from '@/theme';
import { formatNumber } from '@/utils/text';

export function PhotoCount({ count, tintColor }: { count: number; tintColor?: string }): ReactNode {
  const colors = useThemeColors();
  const color = tintColor ?? colors.secondaryText;

  return (
    <View style={styles.count}>
      <AppIcon name="photos" size={14} tintColor={color} />
      <AppText variant="footnote" style={{ color }}>
        {formatNumber(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
