import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listNotificationsInfiniteOptions } from '@/api/generated';
import { getPageItems, usePagedQuery } from '@/api/queries';
import { EmptyView } from '@/components/EmptyView';
import { HeaderButton } from '@/components/HeaderButton';
import { PagedList } from '@/components/PagedList';
import { ScreenHeader } from '@/components/ScreenHeader';
import { MemberOnly } from '@/features/auth/MemberOnly';
import { NotificationRow } from '@/features/notifications/NotificationRow';
import { useMarkAsRead } from '@/features/notifications/useMarkAsRead';

function InboxList(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const inboxQuery = usePagedQuery({ ...listNotificationsInfiniteOptions(), staleTime: 0 });
  const notifications = getPageItems(inboxQuery.data);
  useMarkAsRead(notifications);

  return (
    <PagedList
      query={inboxQuery}
      items={notifications}
      getKey={(notification) => notification.id}
      renderItem={(notification) => <NotificationRow notification={notification} />}
      estimatedItemSize={100}
      emptyView={
        <EmptyView
          icon="bell"
          title={t('notifications.inbox.emptyTitle')}
          message={t('notifications.inbox.emptyMessage')}
          action={{
            label: t('notifications.inbox.emptyAction'),
            onPress: () => router.navigate('/search'),
          }}
        />
      }
    />
  );
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <>
      <ScreenHeader
        title={t('notifications.inbox.title')}
        actions={
          <HeaderButton
            icon="settings"
            label={t('notifications.inbox.settings')}
            onPress={() => router.push('/settings/notifications')}
          />
        }
      />
      <MemberOnly>
        <InboxList />
      </MemberOnly>
    </>
  );
}
