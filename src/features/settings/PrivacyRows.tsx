import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserResponse } from '@/api/generated';
import { GroupRow, RowGroup, SwitchRow } from '@/components/RowGroup';

import { useUpdateUser } from './useUpdateUser';

export function PrivacyRows({ user }: { user: UserResponse }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const updateUser = useUpdateUser();
  const pendingChanges = updateUser.isPending ? updateUser.variables : undefined;

  return (
    <RowGroup title={t('settings.privacy')}>
      <SwitchRow
        icon="trophy"
        label={t('settings.appearInRankings')}
        description={t('settings.appearInRankingsDescription')}
        value={pendingChanges?.appearsInRankings ?? user.appearsInRankings}
        onChange={(appearsInRankings) => updateUser.mutate({ appearsInRankings })}
      />
      <GroupRow
        icon="block"
        label={t('settings.blocked.title')}
        onPress={() => router.push('/settings/blocked')}
      />
      <GroupRow
        icon="download"
        label={t('account.export.title')}
        onPress={() => router.push('/settings/export')}
      />
    </RowGroup>
  );
}
