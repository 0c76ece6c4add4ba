import { keepPreviousData } from '@tanstack/react-query';

import {
  getCatalogueSummaryOptions,
  type CatalogueSummary,
  type GetCatalogueSummaryData,
} from '@/api/generated';
import { useScreenQuery } from '@/api/queries';

export type CatalogueFilters = NonNullable<GetCatalogueSummaryData['query']>;

export function hasFilters(filters: CatalogueFilters): boolean {
  return Object.values(filters).some(Boolean);
}

/** Returns the counts of the events that match `filters`, or undefined until they have loaded. */
export function useCatalogueSummary(filters: CatalogueFilters = {}): CatalogueSummary | undefined {
  return useScreenQuery({
    ...getCatalogueSummaryOptions({ query: filters }),
    placeholderData: keepPreviousData,
    meta: { isTransient: hasFilters(filters) },
  }).data;
}
