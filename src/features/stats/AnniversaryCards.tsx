import { format } from 'date-fns/format';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { listAnniversaryEventsOptions, type AnniversaryEvent } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { Artwork } from '@/components/Artwork';
import { PhotoCard } from '@/components/PhotoCard';
import { useAuthorizationHeaders } from '@/features/auth/useAuthorizationHeaders';
import { getEventArtworkSeed } from '@/features/events/EventArtwork';
import { formatVenue } from '@/features/events/eventText';
import { PhotoCount } from '@/features/events/PhotoCount';
import { overlayColors, spacing } from '@/theme';
import { useCurrentTime } from '@/utils/useCurrentTime';

function AnniversaryCard({
  anniversary,
  width,
}: {
  anniversary: AnniversaryEvent;
  width: number;
}): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const headers = useAuthorizationHeaders();
  const { event, ownMedia, yearsAgo, isSameDay } = anniversary;
  const [ownPhoto] = ownMedia.thumbnails;

  return (
    <PhotoCard
      artwork={
        <Artwork
          image={ownPhoto ?? event.cover}
          headers={ownPhoto && headers}
          seed={getEventArtworkSeed(event)}
          name={event.title}
        />
      }
      overline={t(isSameDay ? 'stats.anniversary.sameDay' : 'stats.anniversary.sameWeek', {
        count: yearsAgo,
      })}
      title={event.title}
      details={formatVenue(event.venue)}
      trailing={ownPhoto && <PhotoCount count={ownMedia.count} tintColor={overlayColors.text} />}
      onPress={() => router.push(`/events/${event.id}`)}
      style={{ width }}
    />
  );
}

/** "On this day": the member's shows of this week in earlier years. Renders nothing without any. */
export function AnniversaryCards(): ReactNode {
  const today = format(useCurrentTime(), 'yyyy-MM-dd');
  const anniversaries =
    useScreenQuery(listAnniversaryEventsOptions({ query: { today } })).data?.items ?? [];
  const contentWidth = useWindowDimensions().width - 2 * spacing.lg;
  // With several cards, the edge of the next one shows that the row scrolls.
  const cardWidth = anniversaries.length > 1 ? contentWidth - spacing.xl : contentWidth;

  if (anniversaries.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + spacing.sm}
      decelerationRate="fast"
      style={styles.frame}
      contentContainerStyle={styles.row}
    >
      {anniversaries.map((anniversary) => (
        <AnniversaryCard key={anniversary.event.id} anniversary={anniversary} width={cardWidth} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
