import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import type { YearReview } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Artwork } from '@/components/Artwork';
import { useAuthorizationHeaders } from '@/features/auth/useAuthorizationHeaders';
import { applyOpacity, darkColors, spacing } from '@/theme';
import { formatInstant } from '@/utils/dates';
import { formatNumber } from '@/utils/text';

const TOP_ARTIST_COUNT = 3;
const MONTH_BAR_HEIGHT = 28;

function MonthBars({ monthCounts }: { monthCounts: number[] }): ReactNode {
  const maxCount = Math.max(...monthCounts, 1);

  return (
    <View aria-hidden style={styles.months}>
      {monthCounts.map((count, monthIndex) => (
        <View key={monthIndex} style={styles.month}>
          <View
            style={[
              styles.monthBar,
              { height: 3 + (count / maxCount) * MONTH_BAR_HEIGHT, opacity: count > 0 ? 1 : 0.25 },
            ]}
          />
          <AppText variant="caption" align="center" style={styles.secondaryText}>
            {formatInstant(Date.UTC(2024, monthIndex), 'narrowMonth', 'UTC')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function ReviewFact({ title, lines }: { title: string; lines: string[] }): ReactNode {
  return (
    lines.length > 0 && (
      <View accessible style={styles.column}>
        <AppText variant="overline" style={styles.factTitle}>
          {title}
        </AppText>
        {lines.map((line, index) => (
          <AppText
            key={index}
            variant={index === 0 ? 'bodyStrong' : 'detail'}
            numberOfLines={2}
            style={styles.text}
          >
            {line}
          </AppText>
        ))}
      </View>
    )
  );
}

/** The image that a member shares. It is dark in both themes. */
export function YearReviewCard({
  review,
  ref,
}: {
  review: YearReview;
  ref: Ref<ViewInstance>;
}): ReactNode {
  const { t } = useTranslation();
  const headers = useAuthorizationHeaders();
  const { topVenue } = review;
  const totals = [
    { count: review.eventCount, label: t('stats.shows', { count: review.eventCount }) },
    { count: review.artistCount, label: t('stats.artists', { count: review.artistCount }) },
    { count: review.newArtistCount, label: t('stats.review.newArtists') },
  ];

  return (
    // Android removes a view that only lays out its children, and then has nothing to capture.
    <View ref={ref} collapsable={false} style={styles.card}>
      <View style={styles.cover}>
        <Artwork image={review.cover} headers={headers} seed={String(review.year)} name="" />
        <LinearGradient
          colors={[applyOpacity(darkColors.card, 0), darkColors.card]}
          locations={[0.2, 1]}
          style={styles.fade}
        />
        <AppText variant="overline" style={styles.text}>
          {t('stats.review.heading')}
        </AppText>
        <AppText role="heading" variant="display" style={styles.text}>
          {review.year}
        </AppText>
      </View>
      <View style={styles.body}>
        <View style={styles.row}>
          {totals.map(({ count, label }) => (
            <View key={label} accessible style={styles.column}>
              <AppText variant="largeTitle" style={styles.total}>
                {formatNumber(count)}
              </AppText>
              <AppText variant="footnote" style={styles.secondaryText}>
                {label}
              </AppText>
            </View>
          ))}
        </View>
        <MonthBars monthCounts={review.monthCounts} />
        <View style={styles.row}>
          <ReviewFact
            title={t('stats.review.topArtists')}
            lines={review.topArtists.slice(0, TOP_ARTIST_COUNT).map((artist) => artist.name)}
          />
          <ReviewFact
            title={t('stats.review.topVenue')}
            lines={
              topVenue ? [topVenue.name, t('stats.showCount', { count: topVenue.eventCount })] : []
            }
          />
        </View>
        <AppText variant="label" align="right" style={styles.secondaryText}>
          {t('common.appName')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: darkColors.card },
  cover: { minHeight: 210, justifyContent: 'flex-end', paddingHorizontal: 20 },
  fade: { position: 'absolute', top: 0, right: 0, bottom: -1, left: 0 },
  body: {
    gap: spacing.lg,
    paddingHorizontal: 20,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  months: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  month: { flex: 1, gap: spacing.xs },
  monthBar: { borderRadius: 3, backgroundColor: darkColors.primary },
  total: { color: darkColors.primary },
  factTitle: { color: darkColors.award, marginBottom: spacing.xxs },
  text: { color: darkColors.text },
  secondaryText: { color: darkColors.secondaryText },
});
