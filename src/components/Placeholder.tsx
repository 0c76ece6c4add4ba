import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { roundedCorners, spacing, useThemeColors } from '@/theme';

interface PlaceholderBlockProps {
  width?: DimensionValue;
  height?: DimensionValue;
  style?: StyleProp<ViewStyle>;
}

export function PlaceholderBlock({
  width = '100%',
  height,
  style,
}: PlaceholderBlockProps): ReactNode {
  const colors = useThemeColors();
  return (
    <View style={[roundedCorners.small, { width, height, backgroundColor: colors.fill }, style]} />
  );
}

interface PlaceholderGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Groups `PlaceholderBlock`s into one "Loading" element for screen readers. */
export function PlaceholderGroup({ children, style }: PlaceholderGroupProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      {children}
    </View>
  );
}

export function RowPlaceholders({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  return (
    <PlaceholderGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <PlaceholderBlock width={60} height={60} style={roundedCorners.medium} />
          <View style={styles.lines}>
            <PlaceholderBlock width="35%" height={11} />
            <PlaceholderBlock width={index % 2 === 0 ? '70%' : '55%'} height={15} />
            <PlaceholderBlock width="50%" height={12} />
          </View>
        </View>
      ))}
    </PlaceholderGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  lines: { flex: 1, gap: spacing.sm },
});
