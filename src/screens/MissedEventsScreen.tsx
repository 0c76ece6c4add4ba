import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listMissedEventsInfiniteOptions } from '@/api/generated';
import { getPageItems, usePagedQuery } from '@/api/queries';
import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { ScreenHeader } from '@/components/ScreenHeader';
import { MemberOnly } from '@/features/auth/MemberOnly';
import { SectionNote } from '@/features/eventLists/SectionNote';
import { EventRow } from '@/features/events/EventRow';

function MissedEventList(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const eventsQuery = usePagedQuery(listMissedEventsInfiniteOptions());
  const events = getPageItems(eventsQuery.data);

  return (
    <PagedList
      query={eventsQuery}
      items={events}
      getKey={(event) => event.id}
      // Without `viewer`, a row shows its photo count instead of the same badge as every other.
      renderItem={(event) => <EventRow event={{ ...event, viewer: null }} />}
      header={events.length > 0 && <SectionNote text={t('saved.missed.introduction')} />}
      emptyView={
        <EmptyView
          icon="photos"
          title={t('saved.missed.emptyTitle')}
          message={t('saved.missed.emptyMessage')}
          action={{ label: t('saved.artists.search'), onPress: () => router.navigate('/search') }}
        />
      }
    />
  );
}

export function MissedEventsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <ScreenHeader title={t('saved.missed.title')} />
      <MemberOnly>
        <MissedEventList />
      </MemberOnly>
    </>
  );
}
