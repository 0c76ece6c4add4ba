import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupRow, RowGroup } from '@/components/RowGroup';

export function AboutRows(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <RowGroup title={t('settings.about')}>
      <GroupRow
        icon="shield"
        label={t('auth.rules.title')}
        onPress={() => router.push('/settings/rules')}
      />
      <GroupRow
        icon="globe"
        label={t('settings.credits.title')}
        onPress={() => router.push('/settings/credits')}
      />
      <GroupRow icon="info" label={t('settings.version')} value={Constants.expoConfig?.version} />
    </RowGroup>
  );
}
