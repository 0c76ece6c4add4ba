import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { useAccountDeletion } from '@/features/account/useAccountDeletion';
import { RequestError } from '@/features/auth/RequestError';
import { MemberPage } from '@/features/settings/MemberPage';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { requestDeletion, isDeleting, error } = useAccountDeletion();

  return (
    <MemberPage title={t('account.deletion.title')}>
      <InlineMessage tone="warning" message={t('account.deletion.warning')} />
      <RowGroup>
        <GroupRow
          icon="eyeOff"
          label={t('account.deletion.immediateTitle')}
          description={t('account.deletion.immediateDescription')}
        />
        <GroupRow
          icon="trash"
          label={t('account.deletion.purgeTitle')}
          description={t('account.deletion.purgeDescription')}
        />
        <GroupRow
          icon="phone"
          label={t('account.deletion.keptTitle')}
          description={t('account.deletion.keptDescription')}
        />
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
