import { keepPreviousData } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { listCatalogueArtistsInfiniteOptions, type CatalogueArtist } from '@/api/generated';
import { getPageItems, usePagedQuery } from '@/api/queries';
import { AppText } from '@/components/AppText';
import { Artwork } from '@/components/Artwork';
import { PagedList } from '@/components/PagedList';
import { PlaceholderBlock, PlaceholderGroup } from '@/components/Placeholder';
import { Touchable } from '@/components/Touchable';
import { useAuthorizationHeaders } from '@/features/auth/useAuthorizationHeaders';
import { createThemedStyles, roundedCorners, spacing } from '@/theme';
import { formatNumber } from '@/utils/text';

const COLUMN_COUNT = 3;
const PAGE_SIZE = 60;
const PLACEHOLDER_COUNT = 9;

function CatalogueArtistCell({
  artist,
  size,
}: {
  artist: CatalogueArtist;
  size: number;
}): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const headers = useAuthorizationHeaders();
  const countText = t('catalogue.showCount', { count: artist.eventCount });

  function openEvents(): void {
    const params = { artistId: artist.id, title: artist.name, isPublic: String(artist.isPublic) };
    router.push({ pathname: '/catalogue/shows', params });
  }

  return (
    <Touchable
      aria-label={[artist.name, artist.disambiguation, countText].filter(Boolean).join(', ')}
      onPress={openEvents}
      style={{ width: size }}
    >
      <View style={styles.picture}>
        <Artwork
          image={artist.picture}
          seed={artist.id}
          name={artist.name}
          size={size}
          // Any other picture can be on a third party's host, which must not receive the token.
          headers={artist.isOwnPicture ? headers : undefined}
          style={roundedCorners.large}
        />
        {artist.eventCount > 1 && (
          <View style={styles.badge}>
            <AppText variant="label">{formatNumber(artist.eventCount)}</AppText>
          </View>
        )}
      </View>
      <AppText variant="detailStrong" numberOfLines={2}>
        {artist.name}
      </AppText>
      {artist.disambiguation !== null && (
        <AppText variant="footnote" color="secondaryText" numberOfLines={1}>
          {artist.disambiguation}
        </AppText>
      )}
    </Touchable>
  );
}

interface CatalogueArtistGridProps {
  searchText: string;
  header: ReactNode;
  emptyView: ReactNode;
}

export function CatalogueArtistGrid({
  searchText,
  header,
  emptyView,
}: CatalogueArtistGridProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const size = Math.floor(
    (width - 2 * spacing.lg - (COLUMN_COUNT - 1) * spacing.md) / COLUMN_COUNT,
  );
  const artistsQuery = usePagedQuery({
    ...listCatalogueArtistsInfiniteOptions({ query: { q: searchText, limit: PAGE_SIZE } }),
    placeholderData: keepPreviousData,
    meta: { isTransient: searchText !== '' },
  });
  const artists = getPageItems(artistsQuery.data);
  const rows = Array.from({ length: Math.ceil(artists.length / COLUMN_COUNT) }, (_, index) =>
    artists.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT),
  );

  return (
    <PagedList
      query={artistsQuery}
      items={rows}
      getKey={(row) => row.map((artist) => artist.id).join()}
      renderItem={(row) => (
        <View style={styles.row}>
          {row.map((artist) => (
            <CatalogueArtistCell key={artist.id} artist={artist} size={size} />
          ))}
        </View>
      )}
      estimatedItemSize={size + 48}
      header={header}
      placeholder={
        <PlaceholderGroup style={[styles.row, styles.placeholder]}>
          {Array.from({ length: PLACEHOLDER_COUNT }, (_, index) => (
            <PlaceholderBlock key={index} width={size} height={size} style={roundedCorners.large} />
          ))}
        </PlaceholderGroup>
      }
      emptyView={emptyView}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  placeholder: { flexWrap: 'wrap', rowGap: 42 },
  picture: { marginBottom: 6 },
  badge: {
    ...roundedCorners.full,
    position: 'absolute',
    right: 6,
    bottom: 6,
    minWidth: 26,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    backgroundColor: colors.card,
  },
}));
