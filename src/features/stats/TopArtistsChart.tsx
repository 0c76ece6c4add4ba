import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Line, Polyline } from 'react-native-svg';

import type { TopArtist } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Artwork } from '@/components/Artwork';
import { Touchable } from '@/components/Touchable';
import {
  MIN_TARGET_SIZE,
  roundedCorners,
  spacing,
  useThemeColors,
  type ThemeColors,
} from '@/theme';
import { formatNumber } from '@/utils/text';

import { ChartCanvas, ChartLabel } from './ChartCanvas';

const HEIGHT = 176;
const PLOT_TOP = 8;
const PLOT_BOTTOM = HEIGHT - 24;
/** Room for the total at the end of each line. */
const TOTAL_LABEL_WIDTH = 32;

interface TopArtistsChartProps {
  /** The most seen first. */
  artists: TopArtist[];
  /** Consecutive years. */
  years: number[];
}

function getSeriesColor(colors: ThemeColors, index: number): string {
  return [colors.primary, colors.live, colors.award, colors.success][index] ?? colors.secondaryText;
}

function countEventsUntil(artist: TopArtist, lastYear: number): number {
  return artist.years
    .filter(({ year }) => year <= lastYear)
    .reduce((total, { eventCount }) => total + eventCount, 0);
}

function CumulativeLines({ artists, years }: TopArtistsChartProps): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const maxEventCount = Math.max(...artists.map((artist) => artist.eventCount));
  const firstYear = Math.min(...years);
  const lastYear = Math.max(...years);

  function getY(eventCount: number): number {
    return PLOT_BOTTOM - (eventCount / maxEventCount) * (PLOT_BOTTOM - PLOT_TOP);
  }

  function renderLines(width: number): ReactNode {
    const right = width - TOTAL_LABEL_WIDTH;
    const lines = artists.map((artist, index) => {
      const color = getSeriesColor(colors, index);
      const points = years.map(
        (year, yearIndex) =>
          `${(yearIndex / (years.length - 1)) * right},${getY(countEventsUntil(artist, year))}`,
      );
      return (
        <G key={artist.id}>
          <Polyline
            points={points.join(' ')}
            fill="none"
            stroke={color}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          <Circle cx={right} cy={getY(artist.eventCount)} r={4} fill={color} />
        </G>
      );
    });

    return (
      <>
        {[PLOT_TOP, (PLOT_TOP + PLOT_BOTTOM) / 2, PLOT_BOTTOM].map((y) => (
          <Line key={y} x1={0} x2={right} y1={y} y2={y} stroke={colors.separator} />
        ))}
        {/* Reversed, so that the top artist's line is drawn over the others. */}
        {lines.reverse()}
        <ChartLabel x={right + 9} y={PLOT_TOP + 4} anchor="start" color={colors.secondaryText}>
          {formatNumber(maxEventCount)}
        </ChartLabel>
        <ChartLabel x={0} y={HEIGHT - 3} anchor="start" color={colors.secondaryText}>
          {String(firstYear)}
        </ChartLabel>
        <ChartLabel x={right} y={HEIGHT - 3} anchor="end" color={colors.secondaryText}>
          {String(lastYear)}
        </ChartLabel>
      </>
    );
  }

  return (
    <ChartCanvas height={HEIGHT} label={t('stats.topArtistsChart', { firstYear, lastYear })}>
      {renderLines}
    </ChartCanvas>
  );
}

/** The top artists with their totals, under a chart of them if the shows span several years. */
export function TopArtistsChart({ artists, years }: TopArtistsChartProps): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const router = useRouter();
  const hasChart = years.length > 1;

  return (
    <>
      {hasChart && <CumulativeLines artists={artists} years={years} />}
      {artists.map((artist, index) => (
        <Touchable
          key={artist.id}
          style={styles.legendRow}
          onPress={() =>
            router.push({
              pathname: '/catalogue/shows',
              params: { artistId: artist.id, title: artist.name },
            })
          }
        >
          {hasChart && (
            <View style={[styles.swatch, { backgroundColor: getSeriesColor(colors, index) }]} />
          )}
          <Artwork
            image={artist.picture}
            seed={artist.id}
            name={artist.name}
            size={32}
            shape="circle"
          />
          <AppText variant="detailStrong" numberOfLines={1} style={styles.name}>
            {artist.name}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {t('stats.showCount', { count: artist.eventCount })}
          </AppText>
        </Touchable>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  legendRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -6,
  },
  swatch: { ...roundedCorners.full, width: 4, height: 24 },
  name: { flex: 1, marginRight: spacing.xs },
});
