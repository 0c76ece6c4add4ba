import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, MIN_TARGET_SIZE, roundedCorners, spacing } from '@/theme';
import { formatNumber } from '@/utils/text';

const MAX_FONT_SCALE = 1.2;

interface CountPinProps {
  /** Without a name the pin is round. */
  name?: string;
  count: number;
  accessibilityLabel: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function CountPin({
  name,
  count,
  accessibilityLabel,
  isSelected = false,
  onPress,
}: CountPinProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pin, isSelected && styles.selectedPin]}>
        {name !== undefined && (
          <AppText
            variant="label"
            color={isSelected ? 'background' : 'text'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.name}
          >
            {name}
          </AppText>
        )}
        <View style={[styles.count, name === undefined && styles.clusterCount]}>
          <AppText variant="label" color="onPrimary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatNumber(count)}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    ...roundedCorners.full,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    ...roundedCorners.full,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    backgroundColor: colors.card,
    boxShadow: '0 1px 5px rgba(0, 0, 0, 0.28)',
  },
  selectedPin: { backgroundColor: colors.text },
  name: { maxWidth: 84, marginHorizontal: 6 },
  count: {
    ...roundedCorners.full,
    minWidth: 22,
    height: 22,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  clusterCount: { minWidth: 32, height: 32 },
}));
