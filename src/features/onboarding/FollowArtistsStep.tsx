import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  listFollowedArtistsOptions,
  listTrendingArtistsOptions,
  searchArtistsOptions,
} from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { EmptyView } from '@/components/EmptyView';
import { RowPlaceholders } from '@/components/Placeholder';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SearchField } from '@/components/SearchField';
import { StepHeading } from '@/components/StepHeading';
import { useSearchText } from '@/components/useSearchText';
import { ArtistListRow } from '@/features/events/ArtistListRow';
import { FollowButton } from '@/features/favorites/FollowButton';
import { spacing } from '@/theme';

const MAX_PAGE_SIZE = 100;

export function FollowArtistsStep(): ReactNode {
  const { t } = useTranslation();
  const search = useSearchText();
  const isSearching = search.query !== '';
  const trendingQuery = useScreenQuery(listTrendingArtistsOptions());
  const searchQuery = useScreenQuery({
    ...searchArtistsOptions({ query: { q: search.query } }),
    enabled: isSearching,
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });
  const followedQuery = useScreenQuery(
    listFollowedArtistsOptions({ query: { limit: MAX_PAGE_SIZE } }),
  );
  const followedIds = new Set(followedQuery.data?.items.map((artist) => artist.id));

  return (
    <ScreenScrollView isPadded={false}>
      <View style={styles.header}>
        <StepHeading
          title={t('onboarding.artists.title')}
          message={t('onboarding.artists.message')}
        />
        <SearchField label={t('onboarding.artists.search')} search={search} />
      </View>
      <QueryBoundary
        query={isSearching ? searchQuery : trendingQuery}
        placeholder={<RowPlaceholders />}
      >
        {({ items }) => (
          <>
            {items.map((artist) => (
              <ArtistListRow
                key={artist.id}
                artist={artist}
                onPress={undefined}
                action={<FollowButton artist={artist} isFollowed={followedIds.has(artist.id)} />}
              />
            ))}
            {items.length === 0 && (
              <EmptyView
                isCompact
                icon="artist"
                title={t('onboarding.artists.emptyTitle')}
                message={t('onboarding.artists.emptyMessage')}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
