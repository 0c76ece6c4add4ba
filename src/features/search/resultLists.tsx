import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  searchArtistsInfiniteOptions,
  searchEventsInfiniteOptions,
  searchVenuesInfiniteOptions,
} from '@/api/generated';
import { getPageItems, usePagedQuery } from '@/api/queries';
import { PagedList } from '@/components/PagedList';
import { SectionHeader } from '@/components/SectionHeader';
import { ArtistListRow } from '@/features/events/ArtistListRow';
import { EventRow } from '@/features/events/EventRow';

import { EventFilterChips, NoFilteredEvents } from './EventFilterChips';
import { hasEventFilters, type EventFilters } from './eventFilters';
import { NoSearchResults } from './NoSearchResults';
import { VenueListRow } from './VenueListRow';

const TRANSIENT = { meta: { isTransient: true } };

interface ResultListProps {
  query: string;
}

function QueryHeader({ query }: ResultListProps): ReactNode {
  const { t } = useTranslation();
  return <SectionHeader title={t('search.resultsFor', { query })} />;
}

export function ArtistResultList({ query }: ResultListProps): ReactNode {
  const artistsQuery = usePagedQuery({
    ...searchArtistsInfiniteOptions({ query: { q: query } }),
    ...TRANSIENT,
  });

  return (
    <PagedList
      query={artistsQuery}
      items={getPageItems(artistsQuery.data)}
      getKey={(artist) => artist.id}
      renderItem={(artist) => <ArtistListRow artist={artist} />}
      header={<QueryHeader query={query} />}
      emptyView={<NoSearchResults query={query} />}
    />
  );
}

export function VenueResultList({ query }: ResultListProps): ReactNode {
  const venuesQuery = usePagedQuery({
    ...searchVenuesInfiniteOptions({ query: { q: query } }),
    ...TRANSIENT,
  });

  return (
    <PagedList
      query={venuesQuery}
      items={getPageItems(venuesQuery.data)}
      getKey={(venue) => venue.id}
      renderItem={(venue) => <VenueListRow venue={venue} />}
      header={<QueryHeader query={query} />}
      emptyView={<NoSearchResults query={query} />}
    />
  );
}

interface EventResultListProps extends ResultListProps {
  initialFilters: EventFilters;
}

export function EventResultList({ query, initialFilters }: EventResultListProps): ReactNode {
  const [filters, setFilters] = useState(initialFilters);
  const eventsQuery = usePagedQuery({
    ...searchEventsInfiniteOptions({ query: { q: query, ...filters } }),
    ...TRANSIENT,
  });

  return (
    <PagedList
      query={eventsQuery}
      items={getPageItems(eventsQuery.data)}
      getKey={(event) => event.id}
      renderItem={(event) => <EventRow event={event} />}
      header={
        <>
          <QueryHeader query={query} />
          <EventFilterChips filters={filters} onChange={setFilters} />
        </>
      }
      emptyView={
        hasEventFilters(filters) ? (
          <NoFilteredEvents onClear={() => setFilters({})} />
        ) : (
          <NoSearchResults query={query} />
        )
      }
    />
  );
}
