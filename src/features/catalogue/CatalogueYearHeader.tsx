import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CatalogueYear } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { applyOpacity, roundedCorners, spacing, useThemeColors } from '@/theme';
import { formatInstant, type DateFormat } from '@/utils/dates';

const MONTH_INDEXES = Array.from({ length: 12 }, (_, index) => index);
/** The opacity of a month's dot by its number of events. Higher counts are opaque. */
const DOT_OPACITIES = [0.14, 0.55, 0.78];
const EMPTY_DOT_SIZE = 6;
const DOT_SIZE = 10;

function formatMonth(monthIndex: number, format: DateFormat): string {
  return formatInstant(Date.UTC(2000, monthIndex), format, 'UTC');
}

function MonthDot({ monthIndex, count }: { monthIndex: number; count: number }): ReactNode {
  const colors = useThemeColors();
  const size = count > 0 ? DOT_SIZE : EMPTY_DOT_SIZE;
  const backgroundColor = applyOpacity(colors.primary, DOT_OPACITIES[count] ?? 1);

  return (
    <View style={styles.month}>
      <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.5}>
        {formatMonth(monthIndex, 'narrowMonth')}
      </AppText>
      <View style={styles.dotFrame}>
        <View style={[roundedCorners.full, { width: size, height: size, backgroundColor }]} />
      </View>
    </View>
  );
}

interface CatalogueYearHeaderProps {
  year: number;
  /** Undefined until the summary has loaded. */
  counts: CatalogueYear | undefined;
}

export function CatalogueYearHeader({ year, counts }: CatalogueYearHeaderProps): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const monthCounts = counts?.monthCounts ?? [];
  const countText = counts && t('catalogue.showCount', { count: counts.eventCount });
  const monthTexts = monthCounts.map(
    (count, index) =>
      count > 0 && t('catalogue.monthSummary', { month: formatMonth(index, 'month'), count }),
  );

  return (
    <View
      accessible
      role="heading"
      aria-label={[year, countText, ...monthTexts].filter(Boolean).join(', ')}
      style={styles.header}
    >
      <View style={styles.titleRow}>
        <AppText variant="display" style={{ color: applyOpacity(colors.secondaryText, 0.75) }}>
          {year}
        </AppText>
        <AppText variant="label" color="secondaryText">
          {countText}
        </AppText>
      </View>
      <View style={styles.months}>
        {MONTH_INDEXES.map((index) => (
          <MonthDot key={index} monthIndex={index} count={monthCounts[index] ?? 0} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  months: { flexDirection: 'row', justifyContent: 'space-between' },
  month: { width: 22, alignItems: 'center', gap: spacing.xs },
  dotFrame: { height: DOT_SIZE, justifyContent: 'center' },
});
