import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  listBlockedUsersInfiniteOptions,
  unblockUserMutation,
  type BlockedUser,
} from '@/api/generated';
import { getPageItems, usePagedQuery } from '@/api/queries';
import { Artwork } from '@/components/Artwork';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { showToast } from '@/components/toast';

function BlockedMemberRow({ member }: { member: BlockedUser }): ReactNode {
  const { t } = useTranslation();
  const name = member.displayName;
  const unblock = useMutation({
    ...unblockUserMutation(),
    onSuccess: () => showToast(t('settings.blocked.unblocked', { name })),
  });

  return (
    <ListRow
      title={name}
      leading={<Artwork image={null} seed={member.id} name={name} size={44} shape="circle" />}
      action={
        <Button
          variant="secondary"
          size="small"
          label={t('settings.blocked.unblock')}
          accessibilityLabel={t('settings.blocked.unblockMember', { name })}
          isLoading={unblock.isPending}
          onPress={() => unblock.mutate({ path: { user_id: member.id } })}
        />
      }
    />
  );
}

export function BlockedMemberList(): ReactNode {
  const { t } = useTranslation();
  const blocksQuery = usePagedQuery(listBlockedUsersInfiniteOptions());

  return (
    <PagedList
      query={blocksQuery}
      items={getPageItems(blocksQuery.data)}
      getKey={(member) => member.id}
      renderItem={(member) => <BlockedMemberRow member={member} />}
      emptyView={
        <EmptyView
          icon="block"
          title={t('settings.blocked.emptyTitle')}
          message={t('settings.blocked.emptyMessage')}
        />
      }
    />
  );
}
