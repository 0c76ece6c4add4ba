import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  dismissSuggestedDuplicateMutation,
  listSuggestedDuplicatesInfiniteOptions,
  type EventCard,
  type SuggestedDuplicate,
} from '@/api/generated';
import { getPageItems, usePagedQuery } from '@/api/queries';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { Touchable } from '@/components/Touchable';
import { EventArtwork } from '@/features/events/EventArtwork';
import {
  formatEventSchedule,
  formatSupportingArtists,
  formatVenue,
} from '@/features/events/eventText';
import { roundedCorners, spacing } from '@/theme';

import { QueueCard, QueuePlaceholder, type QueueProps } from './QueueCard';
import { useEventMerge } from './useEventMerge';

interface CandidateColumnProps {
  event: EventCard;
  otherEvent: EventCard;
}

function CandidateColumn({ event, otherEvent }: CandidateColumnProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { confirmMerge, isMerging } = useEventMerge();
  const venue = formatVenue(event.venue);
  const supportingArtists = formatSupportingArtists(event);
  const isPublished = event.status === 'published';
  const activity = [
    t('moderation.duplicates.checkinCount', { count: event.checkinCount }),
    t('events.photoCount', { count: event.mediaCount }),
  ].join('\n');

  return (
    <View style={styles.column}>
      <Touchable onPress={() => router.push(`/events/${event.id}`)} style={styles.details}>
        <View style={styles.artwork}>
          <EventArtwork event={event} />
        </View>
        <AppText variant="label" color="primary">
          {formatEventSchedule(event)}
        </AppText>
        <AppText variant="bodyStrong">{event.title}</AppText>
        {supportingArtists !== null && <AppText variant="footnote">{supportingArtists}</AppText>}
        <AppText variant="footnote">{venue}</AppText>
        <AppText variant="footnote" color={isPublished ? 'secondaryText' : 'award'}>
          {isPublished ? activity : t('events.status.pending')}
        </AppText>
      </Touchable>
      <Button
        size="small"
        label={t('moderation.duplicates.keep')}
        accessibilityLabel={t('moderation.duplicates.keepLabel', { title: event.title, venue })}
        isDisabled={!isPublished}
        isLoading={isMerging}
        onPress={() => void confirmMerge(otherEvent, event)}
      />
    </View>
  );
}

function DuplicateCard({ suggestion }: { suggestion: SuggestedDuplicate }): ReactNode {
  const { t } = useTranslation();
  const dismissal = useMutation(dismissSuggestedDuplicateMutation());
  const { firstEvent, secondEvent } = suggestion;

  return (
    <QueueCard>
      <AppText role="heading" variant="bodyStrong">
        {t('moderation.duplicates.question')}
      </AppText>
      <View style={styles.columns}>
        <CandidateColumn event={firstEvent} otherEvent={secondEvent} />
        <CandidateColumn event={secondEvent} otherEvent={firstEvent} />
      </View>
      <Button
        size="small"
        variant="secondary"
        label={t('moderation.duplicates.dismiss')}
        isLoading={dismissal.isPending}
        onPress={() => dismissal.mutate({ path: { suggestion_id: suggestion.id } })}
      />
    </QueueCard>
  );
}

export function DuplicateQueue({ header }: QueueProps): ReactNode {
  const { t } = useTranslation();
  const duplicatesQuery = usePagedQuery({
    ...listSuggestedDuplicatesInfiniteOptions(),
    staleTime: 0,
  });

  return (
    <PagedList
      query={duplicatesQuery}
      items={getPageItems(duplicatesQuery.data)}
      getKey={(suggestion) => suggestion.id}
      renderItem={(suggestion) => <DuplicateCard suggestion={suggestion} />}
      estimatedItemSize={400}
      header={header}
      placeholder={<QueuePlaceholder />}
      emptyView={
        <EmptyView
          icon="merge"
          title={t('moderation.duplicates.emptyTitle')}
          message={t('moderation.duplicates.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, gap: spacing.md },
  details: { flexGrow: 1, gap: spacing.xxs },
  artwork: {
    ...roundedCorners.medium,
    aspectRatio: 1.6,
    marginBottom: spacing.xs,
    overflow: 'hidden',
  },
});
