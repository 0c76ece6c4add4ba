import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { createThemedStyles, roundedCorners, spacing } from '@/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <AppIcon name="offline" size={16} color="secondaryText" />
      <AppText variant="footnote" aria-live="polite" style={styles.text}>
        {t('common.offlineBanner')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    ...roundedCorners.medium,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.fill,
  },
  text: { flexShrink: 1 },
}));
