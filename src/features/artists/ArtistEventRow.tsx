import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ViewerEventCard } from '@/api/generated';
import { EventRow } from '@/features/events/EventRow';
import { joinDetails } from '@/utils/text';

interface ArtistEventRowProps {
  artistId: string;
  event: ViewerEventCard;
}

/** The artist's own concerts are titled by venue, because the page already names the artist. */
export function ArtistEventRow({ artistId, event }: ArtistEventRowProps): ReactNode {
  const { t } = useTranslation();
  const { venue, viewer, mediaCount } = event;
  const isOwnConcert = event.type === 'concert' && event.artists[0]?.id === artistId;

  if (!isOwnConcert || venue === null) {
    return <EventRow event={event} />;
  }
  // A badge takes the position of the row's photo count.
  const hasBadge = viewer !== null && Object.values(viewer).some(Boolean);
  const photoCount = hasBadge && mediaCount > 0 && t('events.photoCount', { count: mediaCount });
  return (
    <EventRow event={event} title={venue.name} details={joinDetails([venue.city, photoCount])} />
  );
}
