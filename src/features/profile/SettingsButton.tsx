import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '@/components/HeaderButton';

export function SettingsButton(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <HeaderButton
      icon="settings"
      label={t('profile.settings')}
      onPress={() => router.push('/settings')}
    />
  );
}
