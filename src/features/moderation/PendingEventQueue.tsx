import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listPendingEventsInfiniteOptions, type PendingEvent } from '@/api/generated';
import { getPageItems, usePagedQuery } from '@/api/queries';
import { AppText } from '@/components/AppText';
import { EmptyView } from '@/components/EmptyView';
import { IconButton } from '@/components/IconButton';
import { IconLine } from '@/components/IconLine';
import { PagedList } from '@/components/PagedList';
import { Touchable } from '@/components/Touchable';
import { EventArtwork } from '@/features/events/EventArtwork';
import {
  formatEventSchedule,
  formatSupportingArtists,
  formatVenue,
} from '@/features/events/eventText';
import { spacing } from '@/theme';
import { joinDetails } from '@/utils/text';

import { ApprovalButtons } from './ApprovalButtons';
import { QueueCard, QueuePlaceholder, type QueueProps } from './QueueCard';

function PendingEventCard({ event }: { event: PendingEvent }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const supportingArtists = formatSupportingArtists(event);
  const proposerName = event.proposer?.displayName ?? t('moderation.deletedMember');

  return (
    <QueueCard>
      <View style={styles.heading}>
        <Touchable onPress={() => router.push(`/events/${event.id}`)} style={styles.link}>
          <EventArtwork event={event} size={56} />
          <View style={styles.titles}>
            <AppText variant="label" color="primary">
              {t(`proposals.form.types.${event.type}`)}
            </AppText>
            <AppText variant="bodyStrong">{event.title}</AppText>
            {supportingArtists !== null && (
              <AppText variant="detail" color="secondaryText">
                {supportingArtists}
              </AppText>
            )}
          </View>
        </Touchable>
        <IconButton
          icon="edit"
          color="primary"
          label={t('moderation.events.edit')}
          onPress={() => router.push(`/edit-event?eventId=${event.id}`)}
        />
      </View>
      <View style={styles.facts}>
        <IconLine icon="pin" text={joinDetails([formatVenue(event.venue), event.venue?.country])} />
        <IconLine icon="clock" text={formatEventSchedule(event)} />
        <IconLine icon="person" text={t('moderation.events.proposedBy', { name: proposerName })} />
      </View>
      <ApprovalButtons event={event} />
    </QueueCard>
  );
}

export function PendingEventQueue({ header }: QueueProps): ReactNode {
  const { t } = useTranslation();
  const eventsQuery = usePagedQuery({ ...listPendingEventsInfiniteOptions(), staleTime: 0 });

  return (
    <PagedList
      query={eventsQuery}
      items={getPageItems(eventsQuery.data)}
      getKey={(event) => event.id}
      renderItem={(event) => <PendingEventCard event={event} />}
      estimatedItemSize={260}
      header={header}
      placeholder={<QueuePlaceholder />}
      emptyView={
        <EmptyView
          icon="calendar"
          title={t('moderation.events.emptyTitle')}
          message={t('moderation.events.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  facts: { gap: spacing.sm },
});
