import type { YearCount } from '@/api/generated';

const JULY = 6;

/** Returns the years that have an event, the latest first. */
export function listReviewYears(years: YearCount[]): number[] {
  return years
    .filter(({ eventCount }) => eventCount > 0)
    .map(({ year }) => year)
    .reverse();
}

/** Returns the latest year with an event. Until July, an earlier year goes before the current one. */
export function chooseReviewYear(years: YearCount[], now: number): number {
  const today = new Date(now);
  const [latestYear = today.getFullYear(), previousYear] = listReviewYears(years);
  const hasJustStarted = latestYear === today.getFullYear() && today.getMonth() < JULY;
  return hasJustStarted ? (previousYear ?? latestYear) : latestYear;
}
