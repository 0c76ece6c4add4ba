import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EventCard } from '@/api/generated';
import { PhotoCard } from '@/components/PhotoCard';
import { PlaceholderBlock } from '@/components/Placeholder';
import { overlayColors, roundedCorners, spacing } from '@/theme';
import { joinDetails } from '@/utils/text';
import { useCurrentTime } from '@/utils/useCurrentTime';

import { EventArtwork } from './EventArtwork';
import { formatEventDate, formatEventTitle, formatVenue, isEventLive } from './eventText';
import { LiveBadge } from './LiveBadge';
import { PhotoCount } from './PhotoCount';
import { useEventMenu } from './useEventMenu';

export function FeaturedEventCard({ event }: { event: EventCard }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useCurrentTime();
  const showMenu = useEventMenu(event);
  const isLive = isEventLive(event, now);
  const hasPhotos = event.mediaCount > 0;

  return (
    <PhotoCard
      artwork={<EventArtwork event={event} />}
      badge={isLive && <LiveBadge />}
      overline={isLive ? undefined : formatEventDate(event, now)}
      title={formatEventTitle(event)}
      details={formatVenue(event.venue)}
      trailing={hasPhotos && <PhotoCount count={event.mediaCount} tintColor={overlayColors.text} />}
      accessoryLabel={joinDetails([
        isLive && t('events.liveNow'),
        hasPhotos && t('events.photoCount', { count: event.mediaCount }),
      ])}
      onPress={() => router.push(`/events/${event.id}`)}
      onLongPress={showMenu}
      style={styles.card}
    />
  );
}

export function FeaturedEventPlaceholder(): ReactNode {
  return (
    <PlaceholderBlock
      width="auto"
      style={[styles.card, roundedCorners.large, { marginBottom: spacing.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 232, marginHorizontal: spacing.lg },
});
