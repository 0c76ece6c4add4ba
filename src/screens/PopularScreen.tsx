import { useRouter } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listEventsInfiniteOptions, type EventCard, type Segment } from '@/api/generated';
import { getPageItems, usePagedQuery } from '@/api/queries';
import { EmptyView } from '@/components/EmptyView';
import { HeaderButton } from '@/components/HeaderButton';
import { PagedList } from '@/components/PagedList';
import { RowPlaceholders } from '@/components/Placeholder';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useMemberAction } from '@/features/auth/useMemberAction';
import { EventRow } from '@/features/events/EventRow';
import { FeaturedEventCard, FeaturedEventPlaceholder } from '@/features/events/FeaturedEventCard';
import { spacing } from '@/theme';

export function PopularScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const [segment, setSegment] = useState<Segment>('upcoming');
  const eventsQuery = usePagedQuery(listEventsInfiniteOptions({ query: { segment } }));
  const events = getPageItems(eventsQuery.data);
  const openCreateEvent = useMemberAction(() => router.push('/create-event'));
  const isUpcoming = segment === 'upcoming';

  function renderEvent(event: EventCard, index: number): ReactElement {
    if (index === 0) {
      return <FeaturedEventCard event={event} />;
    }
    return (
      <>
        {index === 1 && <SectionHeader title={t(`events.popular.${segment}Heading`)} />}
        <EventRow event={event} />
      </>
    );
  }

  return (
    <>
      <ScreenHeader
        title={t('common.tabs.popular')}
        actions={
          <HeaderButton icon="add" label={t('events.popular.addEvent')} onPress={openCreateEvent} />
        }
      />
      <PagedList
        query={eventsQuery}
        items={events}
        getKey={(event) => event.id}
        renderItem={renderEvent}
        header={
          <SegmentedControl
            segments={[
              { value: 'upcoming', label: t('events.popular.upcoming') },
              { value: 'past', label: t('events.popular.past') },
            ]}
            value={segment}
            onChange={setSegment}
            style={styles.segments}
          />
        }
        placeholder={
          <>
            <FeaturedEventPlaceholder />
            <RowPlaceholders rowCount={4} />
          </>
        }
        emptyView={
          <EmptyView
            icon="ticket"
            title={t(
              isUpcoming ? 'events.popular.emptyUpcomingTitle' : 'events.popular.emptyPastTitle',
            )}
            message={t('events.popular.emptyMessage')}
            action={{ label: t('events.popular.addEvent'), onPress: openCreateEvent }}
            secondaryAction={
              isUpcoming
                ? { label: t('events.popular.browsePast'), onPress: () => setSegment('past') }
                : undefined
            }
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.lg },
});
