import type { ReactNode } from 'react';

import type { EventCard } from '@/api/generated';
import { Artwork } from '@/components/Artwork';

type EventIdentity = Pick<EventCard, 'id' | 'title' | 'type' | 'artists' | 'cover'>;

/** The headliner's ID, so that an artist's shows share one gradient. */
export function getEventArtworkSeed(event: EventIdentity): string {
  return event.artists[0]?.id ?? event.id;
}

export function EventArtwork({ event, size }: { event: EventIdentity; size?: number }): ReactNode {
  return (
    <Artwork
      image={event.cover}
      seed={getEventArtworkSeed(event)}
      name={event.type === 'concert' ? (event.artists[0]?.name ?? event.title) : event.title}
      size={size}
    />
  );
}
