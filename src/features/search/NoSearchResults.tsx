import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { useMemberAction } from '@/features/auth/useMemberAction';

export function NoSearchResults({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const openCreateEvent = useMemberAction(() => router.push('/create-event'));

  return (
    <EmptyView
      icon="search"
      title={t('search.emptyTitle', { query })}
      message={t('search.empty')}
      action={{ label: t('search.addEvent'), onPress: openCreateEvent }}
    />
  );
}
