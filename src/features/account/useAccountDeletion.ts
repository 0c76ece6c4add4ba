import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deleteMeMutation } from '@/api/generated';
import { showToast } from '@/components/toast';
import { deleteImportData } from '@/features/library/deleteImportData';
import { useImportContext } from '@/features/library/useImportContext';
import { useServices } from '@/services';
import { clearCheckInQueue } from '@/stores/checkInQueueStore';

import { useLeaveAccount } from './useLeaveAccount';

interface AccountDeletion {
  /** Asks for confirmation, then deletes the account and what this phone holds of it. */
  requestDeletion: () => Promise<void>;
  isDeleting: boolean;
  error: unknown;
}

export function useAccountDeletion(): AccountDeletion {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const importContext = useImportContext();
  const leaveAccount = useLeaveAccount();
  const deletion = useMutation({
    ...deleteMeMutation(),
    // Ending the session resets the cache. A refetch before that would use the revoked token.
    meta: { hasInlineError: true, isReadOnly: true },
    onSuccess: async () => {
      leaveAccount();
      showToast(t('account.deletion.deleted'));
      if (importContext) {
        clearCheckInQueue(importContext.userId);
        await deleteImportData(importContext);
      }
    },
  });

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate({});
    }
  }

  return { requestDeletion, isDeleting: deletion.isPending, error: deletion.error };
}
