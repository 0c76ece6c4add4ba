import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { blockUserMutation, type MediaOwner } from '@/api/generated';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { RequestError } from '@/features/auth/RequestError';
import { useServices } from '@/services';

export function BlockMemberRow({ member }: { member: MediaOwner }): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const blocking = useMutation({ ...blockUserMutation(), meta: { hasInlineError: true } });
  const name = member.displayName;

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('moderation.report.blockTitle', { name }),
      message: t('moderation.report.blockMessage'),
      confirmLabel: t('moderation.report.blockConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      blocking.mutate({ path: { user_id: member.id } });
    }
  }

  return (
    <>
      <RowGroup>
        {blocking.isSuccess ? (
          <GroupRow icon="checkCircle" label={t('moderation.report.blocked', { name })} />
        ) : (
          <GroupRow
            isDestructive
            icon="block"
            label={t('moderation.report.block', { name })}
            accessory={null}
            isLoading={blocking.isPending}
            onPress={() => void confirmBlock()}
          />
        )}
      </RowGroup>
      <RequestError error={blocking.error} />
    </>
  );
}
