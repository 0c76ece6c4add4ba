import {
  listFollowedArtistsOptions,
  listRankedArtistsInfiniteOptions,
  type ArtistCard,
} from '@/api/generated';
import { usePagedQuery, useScreenQuery } from '@/api/queries';
import { useSession } from '@/stores/sessionStore';

const MAX_FOLLOWED_CHOICE_COUNT = 100;

interface ArtistChoices {
  /** The followed artists, then the top ones. */
  artists: ArtistCard[];
  /** The best-ranked followed artist, else the first in the ranking. Undefined while loading. */
  defaultArtist: ArtistCard | undefined;
  /** For a `QueryBoundary` that stands in until there is an artist to show. */
  status: { data: unknown; error: unknown; refetch: () => unknown };
}

export function useArtistChoices(): ArtistChoices {
  const isSignedIn = useSession() !== null;
  const rankingQuery = usePagedQuery(listRankedArtistsInfiniteOptions());
  const followedQuery = useScreenQuery({
    ...listFollowedArtistsOptions({ query: { limit: MAX_FOLLOWED_CHOICE_COUNT } }),
    enabled: isSignedIn,
  });
  const isLoading = rankingQuery.isPending || (isSignedIn && followedQuery.isPending);

  const followedArtists = followedQuery.data?.items ?? [];
  const followedIds = new Set(followedArtists.map((artist) => artist.id));
  const topArtists = rankingQuery.data?.pages[0]?.items.map((item) => item.artist) ?? [];
  const defaultArtist =
    topArtists.find((artist) => followedIds.has(artist.id)) ?? topArtists[0] ?? followedArtists[0];

  return {
    artists: [...followedArtists, ...topArtists.filter((artist) => !followedIds.has(artist.id))],
    defaultArtist: isLoading ? undefined : defaultArtist,
    status: {
      data: isLoading ? undefined : rankingQuery.data,
      error: rankingQuery.error,
      refetch: rankingQuery.refetch,
    },
  };
}
