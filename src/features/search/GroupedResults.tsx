import { keepPreviousData } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { searchArchiveOptions, type SearchResults } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { RowPlaceholders } from '@/components/Placeholder';
import { QueryBoundary } from '@/components/QueryBoundary';
import { SectionHeader } from '@/components/SectionHeader';
import { ArtistListRow } from '@/features/events/ArtistListRow';
import { EventRow } from '@/features/events/EventRow';

import { EventFilterChips, NoFilteredEvents } from './EventFilterChips';
import { hasEventFilters, type EventFilters, type SearchGroup } from './eventFilters';
import { NoSearchResults } from './NoSearchResults';
import { VenueListRow } from './VenueListRow';

/** The best artists, events and venues for a non-empty query. */
export function GroupedResults({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const [filters, setFilters] = useState<EventFilters>({});
  // Each query has its own cache entry, so a slow response cannot replace a newer one.
  const resultsQuery = useScreenQuery({
    ...searchArchiveOptions({ query: { q: query, ...filters } }),
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });

  function renderHeader(group: SearchGroup, hasMore: boolean): ReactNode {
    const params = { q: query, group, ...(group === 'events' && filters) };
    const action = {
      label: t('common.seeAll'),
      accessibilityLabel: t(`search.seeAll.${group}`),
      onPress: () => router.push({ pathname: '/search-results', params }),
    };
    return (
      <SectionHeader title={t(`search.groups.${group}`)} action={hasMore ? action : undefined} />
    );
  }

  function renderResults({ artists, events, venues, ...results }: SearchResults): ReactNode {
    const hasEventGroup = events.length > 0 || hasEventFilters(filters);
    if (!hasEventGroup && artists.length === 0 && venues.length === 0) {
      return <NoSearchResults query={query} />;
    }
    return (
      <View
        aria-busy={resultsQuery.isPlaceholderData}
        style={resultsQuery.isPlaceholderData && styles.outdated}
      >
        {artists.length > 0 && renderHeader('artists', results.hasMoreArtists)}
        {artists.map((artist) => (
          <ArtistListRow key={artist.id} artist={artist} />
        ))}
        {hasEventGroup && (
          <>
            {renderHeader('events', results.hasMoreEvents)}
            <EventFilterChips filters={filters} onChange={setFilters} />
            {events.length === 0 && <NoFilteredEvents onClear={() => setFilters({})} />}
          </>
        )}
        {events.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
        {venues.length > 0 && renderHeader('venues', results.hasMoreVenues)}
        {venues.map((venue) => (
          <VenueListRow key={venue.id} venue={venue} />
        ))}
      </View>
    );
  }

  return (
    <QueryBoundary query={resultsQuery} placeholder={<RowPlaceholders />}>
      {renderResults}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({ outdated: { opacity: 0.6 } });
