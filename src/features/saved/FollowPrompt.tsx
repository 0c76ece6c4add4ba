import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listTrendingArtistsOptions } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { EmptyView } from '@/components/EmptyView';
import { SectionHeader } from '@/components/SectionHeader';
import { ArtistListRow } from '@/features/events/ArtistListRow';
import { FollowButton } from '@/features/favorites/FollowButton';

const SUGGESTION_COUNT = 4;

/** Asks the member to follow artists, and suggests trending ones. */
export function FollowPrompt(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const trendingQuery = useScreenQuery(
    listTrendingArtistsOptions({ query: { limit: SUGGESTION_COUNT } }),
  );
  const artists = trendingQuery.data?.items ?? [];

  return (
    <>
      <EmptyView
        isCompact
        icon="heart"
        title={t('saved.artists.promptTitle')}
        message={t('saved.artists.promptMessage')}
        action={{ label: t('saved.artists.search'), onPress: () => router.navigate('/search') }}
      />
      {artists.length > 0 && <SectionHeader title={t('saved.artists.trending')} />}
      {artists.map((artist) => (
        <ArtistListRow
          key={artist.id}
          artist={artist}
          action={<FollowButton artist={artist} isFollowed={artist.isFollowed} />}
        />
      ))}
    </>
  );
}
