import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ScreenHeader } from '@/components/ScreenHeader';
import { ArtistResultList, EventResultList, VenueResultList } from '@/features/search/resultLists';

// A link can carry any parameters, so each invalid one falls back to a default.
const optionalDate = z.iso.date().optional().catch(undefined);
const paramsSchema = z.object({
  q: z.string().catch(''),
  group: z.enum(['artists', 'events', 'venues']).catch('events'),
  type: z.enum(['concert', 'festival']).optional().catch(undefined),
  dateFrom: optionalDate,
  dateTo: optionalDate,
});

/** "See all" for one group of search results. */
export function SearchResultsScreen(): ReactNode {
  const { t } = useTranslation();
  const { q: query, group, ...filters } = paramsSchema.parse(useLocalSearchParams());

  return (
    <>
      <ScreenHeader title={t(`search.groups.${group}`)} variant="compact" />
      {group === 'artists' && <ArtistResultList query={query} />}
      {group === 'events' && <EventResultList query={query} initialFilters={filters} />}
      {group === 'venues' && <VenueResultList query={query} />}
    </>
  );
}
