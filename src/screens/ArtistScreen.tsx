import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { getArtistOptions, listArtistEventsInfiniteOptions } from '@/api/generated';
import { usePagedQuery, useScreenQuery } from '@/api/queries';
import { DetailBoundary } from '@/components/DetailBoundary';
import { DetailHero } from '@/components/DetailHero';
import { ArtistEventRow } from '@/features/artists/ArtistEventRow';
import { ArtistHeading } from '@/features/artists/ArtistHeading';
import { FanPhotos } from '@/features/artists/FanPhotos';
import { TopFans } from '@/features/artists/TopFans';
import { EventListPage } from '@/features/eventLists/EventListPage';

export function ArtistScreen(): ReactNode {
  const { artistId } = useLocalSearchParams<{ artistId: string }>();
  const path = { artist_id: artistId };
  const artistQuery = useScreenQuery(getArtistOptions({ path }));
  const upcomingQuery = usePagedQuery(
    listArtistEventsInfiniteOptions({ path, query: { segment: 'upcoming' } }),
  );
  const pastQuery = usePagedQuery(
    listArtistEventsInfiniteOptions({ path, query: { segment: 'past' } }),
  );

  return (
    <DetailBoundary query={artistQuery}>
      {(artist) => (
        <EventListPage
          subject={artist}
          upcomingQuery={upcomingQuery}
          pastQuery={pastQuery}
          renderEvent={(event) => <ArtistEventRow artistId={artist.id} event={event} />}
          header={
            <>
              <DetailHero image={artist.picture} seed={artist.id} name={artist.name}>
                <ArtistHeading artist={artist} />
              </DetailHero>
              {artist.shareUrl !== null && <TopFans artistId={artist.id} />}
            </>
          }
        >
          <FanPhotos artistId={artist.id} />
        </EventListPage>
      )}
    </DetailBoundary>
  );
}
