import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { spacing } from '@/theme';

import { InlineMessage } from './InlineMessage';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <InlineMessage
      tone="warning"
      icon="offline"
      message={t('common.offlineBanner')}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm, alignItems: 'center' },
});
