import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserResponse } from '@/api/generated';
import { GroupRow, RowGroup } from '@/components/RowGroup';

import { HomeCityRow } from './HomeCityRow';

export function AccountRows({ user }: { user: UserResponse }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <RowGroup title={t('settings.account')} footnote={t('settings.homeCityFootnote')}>
      <GroupRow icon="mail" label={t('settings.email')} description={user.email} />
      <GroupRow
        icon="person"
        label={t('settings.displayName')}
        value={user.displayName}
        onPress={() => router.push('/settings/name')}
      />
      <GroupRow
        icon="key"
        label={t('settings.password')}
        value={user.hasPassword ? t('settings.changePassword') : t('settings.notSet')}
        onPress={() => router.push('/settings/password')}
      />
      <HomeCityRow homeCity={user.homeCity} />
    </RowGroup>
  );
}
