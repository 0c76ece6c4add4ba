import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import {
  applyOpacity,
  createThemedStyles,
  MIN_TARGET_SIZE,
  roundedCorners,
  spacing,
  transparentToTouches,
  useThemeColors,
} from '@/theme';

interface OriginControlsProps {
  name: string;
  isLocating: boolean;
  top: number;
  onChooseCity: () => void;
  onLocate: () => void;
}

/** The two buttons that float over the map. */
export function OriginControls({
  name,
  isLocating,
  top,
  onChooseCity,
  onLocate,
}: OriginControlsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useThemeColors();

  return (
    <View style={[styles.controls, transparentToTouches, { top }]}>
      <Touchable
        aria-label={t('discover.origin.change', { name })}
        onPress={() => onChooseCity()}
        style={styles.cityButton}
      >
        {isLocating ? (
          <ActivityIndicator size="small" color={colors.text} />
        ) : (
          <AppIcon name="pin" size={16} />
        )}
        <AppText
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {name}
        </AppText>
        <AppIcon name="chevronDown" size={14} />
      </Touchable>
      <IconButton icon="locate" label={t('discover.origin.useMyLocation')} onPress={onLocate} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    position: 'absolute',
    right: spacing.lg,
    left: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  cityButton: {
    ...roundedCorners.full,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    backgroundColor: applyOpacity(colors.card, 0.88),
  },
  name: { flexShrink: 1 },
}));
