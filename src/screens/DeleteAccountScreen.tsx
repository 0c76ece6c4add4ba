import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { useAccountDeletion } from '@/features/account/useAccountDeletion';
import { RequestError } from '@/features/auth/RequestError';
import { MemberPage } from '@/features/settings/MemberPage';

const CONSEQUENCES = [
  { key: 'immediate', icon: 'eyeOff' },
  { key: 'purge', icon: 'trash' },
  { key: 'kept', icon: 'phone' },
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { requestDeletion, isDeleting, error } = useAccountDeletion();

  return (
    <MemberPage title={t('account.deletion.title')}>
      <InlineMessage tone="warning" message={t('account.deletion.warning')} />
      <RowGroup>
        {CONSEQUENCES.map(({ key, icon }) => (
          <GroupRow
            key={key}
            icon={icon}
            label={t(`account.deletion.${key}Title`)}
            description={t(`account.deletion.${key}Description`)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <GroupRow
          icon="download"
          label={t('account.deletion.exportFirst')}
          onPress={() => router.push('/settings/export')}
        />
      </RowGroup>
      <RequestError error={error} />
      <Button
        variant="destructive"
        label={t('account.deletion.submit')}
        isLoading={isDeleting}
        onPress={() => void requestDeletion()}
      />
    </MemberPage>
  );
}
