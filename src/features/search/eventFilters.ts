import type { EventType } from '@/api/generated';

/** The query parameters of a search for events. Dates are `YYYY-MM-DD`, local to the venue. */
export type EventFilters = {
  type?: EventType;
  dateFrom?: string;
  dateTo?: string;
};

export type SearchGroup = 'artists' | 'events' | 'venues';

export function hasEventFilters(filters: EventFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}
