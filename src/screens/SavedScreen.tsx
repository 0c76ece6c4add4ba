import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listSavedEventsInfiniteOptions, type ViewerEventCard } from '@/api/generated';
import { getPageItems, usePagedQuery } from '@/api/queries';
import { ErrorView } from '@/components/ErrorView';
import { PagedList } from '@/components/PagedList';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SectionHeader } from '@/components/SectionHeader';
import { MemberOnly } from '@/features/auth/MemberOnly';
import { ExpandableEventSection } from '@/features/eventLists/ExpandableEventSection';
import { useRefreshScreen } from '@/features/eventLists/useRefreshScreen';
import { EventRow } from '@/features/events/EventRow';
import { ReminderPermissionPrompt } from '@/features/notifications/ReminderPermissionPrompt';
import { FollowedArtistsSection } from '@/features/saved/FollowedArtistsSection';
import { MissedEventsSection } from '@/features/saved/MissedEventsSection';
import { spacing } from '@/theme';

function renderEvent(event: ViewerEventCard): ReactElement {
  return <EventRow event={event} />;
}

function SavedLists(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const refreshScreen = useRefreshScreen();
  const upcomingQuery = usePagedQuery(
    listSavedEventsInfiniteOptions({ query: { segment: 'upcoming' } }),
  );
  const pastQuery = usePagedQuery(listSavedEventsInfiniteOptions({ query: { segment: 'past' } }));
  const nextEvents = upcomingQuery.data?.pages[0]?.items;
  const pastEvents = getPageItems(pastQuery.data);

  if (upcomingQuery.isLoadingError) {
    return (
      <ScreenScrollView>
        <ErrorView error={upcomingQuery.error} onRetry={() => void refreshScreen()} />
      </ScreenScrollView>
    );
  }
  return (
    <PagedList
      query={pastQuery}
      items={pastEvents}
      getKey={(event) => event.id}
      renderItem={renderEvent}
      onRefresh={refreshScreen}
      placeholder={null}
      header={
        <>
          <FollowedArtistsSection />
          <ExpandableEventSection
            title={t('saved.upcomingEvents')}
            query={upcomingQuery}
            renderEvent={renderEvent}
            emptyText={t('saved.noUpcomingEvents')}
            emptyAction={{
              label: t('saved.findEvents'),
              onPress: () => router.navigate('/discover'),
            }}
          />
          {Boolean(nextEvents?.length) && <ReminderPermissionPrompt style={styles.prompt} />}
          <MissedEventsSection />
          {pastEvents.length > 0 && <SectionHeader title={t('saved.pastEvents')} />}
        </>
      }
    />
  );
}

export function SavedScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <ScreenHeader title={t('saved.title')} />
      <MemberOnly>
        <SavedLists />
      </MemberOnly>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
