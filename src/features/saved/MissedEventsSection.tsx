import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { listMissedEventsOptions, type EventCard } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { PhotoCard } from '@/components/PhotoCard';
import { SectionHeader } from '@/components/SectionHeader';
import { EventArtwork } from '@/features/events/EventArtwork';
import { formatEventDate } from '@/features/events/eventText';
import { spacing } from '@/theme';
import { joinDetails } from '@/utils/text';
import { useCurrentTime } from '@/utils/useCurrentTime';

const CARD_COUNT = 8;

function MissedEventCard({ event }: { event: EventCard }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useCurrentTime();
  const { mediaCount } = event;

  return (
    <PhotoCard
      artwork={<EventArtwork event={event} />}
      overline={formatEventDate(event, now)}
      title={event.title}
      details={joinDetails([
        event.venue?.city,
        mediaCount > 0 && t('events.photoCount', { count: mediaCount }),
      ])}
      onPress={() => router.push(`/events/${event.id}`)}
      style={styles.card}
    />
  );
}

/** Renders nothing while the member has missed no show. */
export function MissedEventsSection(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const eventsQuery = useScreenQuery(listMissedEventsOptions({ query: { limit: CARD_COUNT } }));
  const events = eventsQuery.data?.items ?? [];

  if (events.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('saved.missed.title')}
        action={{
          label: t('common.seeAll'),
          accessibilityLabel: t('saved.missed.seeAll'),
          onPress: () => router.push('/missed-shows'),
        }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      >
        {events.map((event) => (
          <MissedEventCard key={event.id} event={event} />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  card: { width: 248, minHeight: 200 },
});
