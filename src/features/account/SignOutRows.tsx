import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { revokeAllSessionsMutation, revokeSession } from '@/api/generated';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { useAuthorizationHeaders } from '@/features/auth/useAuthorizationHeaders';
import { useServices } from '@/services';
import { useQueuedCheckInCount } from '@/stores/checkInQueueStore';
import { getPendingUploadCount } from '@/stores/uploadQueueStore';

import { useLeaveAccount } from './useLeaveAccount';

export function SignOutRows(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { dialogs } = useServices();
  const headers = useAuthorizationHeaders();
  const leaveAccount = useLeaveAccount();
  const queuedCheckInCount = useQueuedCheckInCount();
  const revokeAllSessions = useMutation({
    ...revokeAllSessionsMutation(),
    onSuccess: leaveAccount,
    meta: { isReadOnly: true },
  });

  function confirmSignOut(title: string): Promise<boolean> {
    const queuedUploadCount = getPendingUploadCount();
    const warnings = [
      queuedCheckInCount > 0 && t('account.signOut.queuedCheckIns', { count: queuedCheckInCount }),
      queuedUploadCount > 0 && t('account.signOut.queuedUploads', { count: queuedUploadCount }),
    ].filter(Boolean);
    const message =
      warnings.length > 0
        ? [...warnings, t('account.signOut.queuedWork')].join(' ')
        : t('account.signOut.message');
    return dialogs.confirm({
      title,
      message,
      confirmLabel: t('account.signOut.label'),
      isDestructive: true,
    });
  }

  async function signOut(): Promise<void> {
    if (await confirmSignOut(t('account.signOut.title'))) {
      leaveAccount();
      // Signing out must work offline too. The phone has already deleted its only copy of the token.
      await revokeSession({ headers, throwOnError: false });
    }
  }

  async function signOutEverywhere(): Promise<void> {
    if (await confirmSignOut(t('account.signOut.everywhereTitle'))) {
      revokeAllSessions.mutate({});
    }
  }

  return (
    <RowGroup>
      <GroupRow
        icon="signOut"
        label={t('account.signOut.label')}
        accessory={null}
        onPress={() => void signOut()}
      />
      <GroupRow
        icon="phone"
        label={t('account.signOut.everywhereLabel')}
        accessory={null}
        isLoading={revokeAllSessions.isPending}
        onPress={() => void signOutEverywhere()}
      />
      <GroupRow
        isDestructive
        icon="trash"
        label={t('account.deletion.title')}
        onPress={() => router.push('/settings/delete-account')}
      />
    </RowGroup>
  );
}
