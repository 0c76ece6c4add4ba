import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LocationCount } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { applyOpacity, roundedCorners, spacing, useThemeColors } from '@/theme';
import { formatNumber, joinDetails } from '@/utils/text';

import { ChartCard } from './ChartCard';

interface RankedBarsProps {
  title: string;
  /** The most visited first. */
  locations: LocationCount[];
  totalCount: number;
}

/** A card of the most visited venues, cities or countries. Renders nothing without any. */
export function RankedBars({ title, locations, totalCount }: RankedBarsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const maxEventCount = locations[0]?.eventCount;

  if (maxEventCount === undefined) {
    return null;
  }
  return (
    <ChartCard
      title={joinDetails([
        title,
        totalCount > locations.length && t('stats.ofTotal', { total: totalCount }),
      ])}
    >
      {locations.map(({ name, detail, eventCount }, index) => (
        <View
          key={index}
          accessible
          aria-label={joinDetails([name, detail, t('stats.showCount', { count: eventCount })])}
          style={styles.entry}
        >
          <View style={styles.line}>
            <AppText variant="detailStrong" numberOfLines={1} style={styles.name}>
              {name}
              {detail !== null && (
                <AppText variant="detail" color="secondaryText">{`  ${detail}`}</AppText>
              )}
            </AppText>
            <AppText variant="detailStrong">{formatNumber(eventCount)}</AppText>
          </View>
          <View
            style={[
              styles.bar,
              {
                width: `${(eventCount / maxEventCount) * 100}%`,
                backgroundColor: applyOpacity(colors.primary, index === 0 ? 1 : 0.38),
              },
            ]}
          />
        </View>
      ))}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.xs },
  line: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
  bar: { ...roundedCorners.full, height: 6, minWidth: 6 },
});
