import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CatalogueStats } from '@/api/generated';
import { Artwork } from '@/components/Artwork';
import { CountTiles } from '@/components/CountTiles';
import { PhotoCard } from '@/components/PhotoCard';
import { formatInstant } from '@/utils/dates';
import { useCurrentTime } from '@/utils/useCurrentTime';

import { ChartCard } from './ChartCard';
import { ColumnChart, findTallestColumn, type ChartColumn } from './ColumnChart';
import { RankedBars } from './RankedBars';
import { chooseReviewYear } from './reviewYears';
import { TopArtistsChart } from './TopArtistsChart';

function buildWeekdayColumn(eventCount: number, weekdayIndex: number): ChartColumn {
  // 1 January 2024 was a Monday.
  const sampleDate = Date.UTC(2024, 0, 1 + weekdayIndex);
  return {
    name: formatInstant(sampleDate, 'weekday', 'UTC'),
    shortName: formatInstant(sampleDate, 'shortWeekday', 'UTC'),
    eventCount,
  };
}

/** The Stats screen of a member with at least one show. */
export function StatsContent({ stats }: { stats: CatalogueStats }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const reviewYear = chooseReviewYear(stats.years, useCurrentTime());
  const weekdayColumns = stats.weekdayCounts.map(buildWeekdayColumn);
  const yearColumns = stats.years.map(({ year, eventCount }) => ({
    name: String(year),
    shortName: `’${String(year).slice(-2)}`,
    eventCount,
  }));

  return (
    <>
      <CountTiles
        tiles={[
          { count: stats.eventCount, label: t('stats.shows', { count: stats.eventCount }) },
          { count: stats.artistCount, label: t('stats.artists', { count: stats.artistCount }) },
          { count: stats.venueCount, label: t('stats.venues', { count: stats.venueCount }) },
        ]}
      />
      <PhotoCard
        artwork={<Artwork seed={String(reviewYear)} name="" />}
        title={t('stats.review.open', { year: reviewYear })}
        details={t('stats.review.description')}
        onPress={() => router.push({ pathname: '/year-review', params: { year: reviewYear } })}
      />
      <ChartCard
        title={t('stats.showsPerYear')}
        summary={
          yearColumns.length > 1
            ? t('stats.busiestYear', { year: findTallestColumn(yearColumns).name })
            : undefined
        }
      >
        <ColumnChart columns={yearColumns} />
      </ChartCard>
      {stats.topArtists.length > 0 && (
        <ChartCard title={t('stats.topArtists')}>
          <TopArtistsChart artists={stats.topArtists} years={stats.years.map(({ year }) => year)} />
        </ChartCard>
      )}
      <ChartCard
        title={t('stats.weekdays')}
        summary={t('stats.busiestWeekday', { weekday: findTallestColumn(weekdayColumns).name })}
      >
        <ColumnChart columns={weekdayColumns} />
      </ChartCard>
      <RankedBars
        title={t('stats.topVenues')}
        locations={stats.topVenues}
        totalCount={stats.venueCount}
      />
      <RankedBars
        title={t('stats.topCities')}
        locations={stats.topCities}
        totalCount={stats.cityCount}
      />
      <RankedBars
        title={t('stats.topCountries')}
        locations={stats.topCountries}
        totalCount={stats.countryCount}
      />
    </>
  );
}
