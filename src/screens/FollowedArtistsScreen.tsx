import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listFollowedArtistsInfiniteOptions } from '@/api/generated';
import { getPageItems, usePagedQuery } from '@/api/queries';
import { AppIcon } from '@/components/AppIcon';
import { PagedList } from '@/components/PagedList';
import { ScreenHeader } from '@/components/ScreenHeader';
import { MemberOnly } from '@/features/auth/MemberOnly';
import { ArtistListRow } from '@/features/events/ArtistListRow';
import { FollowPrompt } from '@/features/saved/FollowPrompt';
import { joinDetails } from '@/utils/text';

function FollowedArtistList(): ReactNode {
  const { t } = useTranslation();
  const artistsQuery = usePagedQuery(listFollowedArtistsInfiniteOptions());

  return (
    <PagedList
      query={artistsQuery}
      items={getPageItems(artistsQuery.data)}
      getKey={(artist) => artist.id}
      estimatedItemSize={64}
      renderItem={({ upcomingEventCount: count, source, ...artist }) => (
        <ArtistListRow
          artist={artist}
          details={joinDetails([
            count > 0 && t('saved.artists.upcomingDetails', { count }),
            source === 'spotify' && t('saved.artists.fromSpotify'),
          ])}
          trailing={<AppIcon name="chevronRight" size={16} color="secondaryText" />}
        />
      )}
      emptyView={<FollowPrompt />}
    />
  );
}

export function FollowedArtistsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <ScreenHeader title={t('saved.artists.screenTitle')} />
      <MemberOnly>
        <FollowedArtistList />
      </MemberOnly>
    </>
  );
}
