import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listTrendingArtistsOptions } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { AppIcon } from '@/components/AppIcon';
import { EmptyView } from '@/components/EmptyView';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { ArtistListRow } from '@/features/events/ArtistListRow';
import {
  clearRecentSearches,
  removeRecentSearch,
  useRecentSearchesStore,
} from '@/stores/recentSearchesStore';

const TRENDING_ARTIST_COUNT = 8;

/** What Search shows before anything is typed. */
export function SearchSuggestions({ onSelect }: { onSelect: (query: string) => void }): ReactNode {
  const { t } = useTranslation();
  const recentQueries = useRecentSearchesStore((state) => state.queries);
  const artistsQuery = useScreenQuery(
    listTrendingArtistsOptions({ query: { limit: TRENDING_ARTIST_COUNT } }),
  );
  const artists = artistsQuery.data?.items ?? [];

  return (
    <>
      {recentQueries.length === 0 ? (
        <EmptyView
          isCompact
          icon="search"
          title={t('search.introTitle')}
          message={t('search.intro')}
        />
      ) : (
        <SectionHeader
          title={t('search.recent')}
          action={{
            label: t('search.clearRecent'),
            accessibilityLabel: t('search.clearRecentLabel'),
            onPress: clearRecentSearches,
          }}
        />
      )}
      {recentQueries.map((query) => (
        <ListRow
          key={query}
          leading={<AppIcon name="history" color="secondaryText" />}
          title={query}
          onPress={() => onSelect(query)}
          action={
            <IconButton
              icon="close"
              label={t('search.removeRecent', { query })}
              color="secondaryText"
              hasBackground={false}
              onPress={() => removeRecentSearch(query)}
            />
          }
        />
      ))}
      {artists.length > 0 && <SectionHeader title={t('search.trending')} />}
      {artists.map((artist) => (
        <ArtistListRow key={artist.id} artist={artist} />
      ))}
    </>
  );
}
