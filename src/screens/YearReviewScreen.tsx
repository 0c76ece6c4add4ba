import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import { getCatalogueStatsOptions, getYearReviewOptions, type YearReview } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { Button } from '@/components/Button';
import { FilterChip, FilterChipRow } from '@/components/FilterChip';
import { InlineMessage } from '@/components/InlineMessage';
import { PlaceholderBlock, PlaceholderGroup } from '@/components/Placeholder';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { MemberOnly } from '@/features/auth/MemberOnly';
import { listReviewYears } from '@/features/stats/reviewYears';
import { YearReviewCard } from '@/features/stats/YearReviewCard';
import { useServices } from '@/services';
import { roundedCorners, spacing } from '@/theme';

function ShareableReview({ review }: { review: YearReview }): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const cardRef = useRef<ViewInstance>(null);
  const shareMutation = useMutation({
    mutationFn: (card: ViewInstance) => system.shareViewAsImage(card),
    meta: { hasInlineError: true, isReadOnly: true },
  });

  return (
    <>
      <View style={styles.frame}>
        <YearReviewCard ref={cardRef} review={review} />
      </View>
      {shareMutation.isError && (
        <InlineMessage tone="error" message={t('stats.review.shareFailed')} />
      )}
      <Button
        icon="share"
        label={t('stats.review.share')}
        isLoading={shareMutation.isPending}
        onPress={() => cardRef.current && shareMutation.mutate(cardRef.current)}
      />
    </>
  );
}

function MemberYearReview(): ReactNode {
  const router = useRouter();
  const selectedYear = Number(useLocalSearchParams<{ year: string }>().year);
  const years = listReviewYears(useScreenQuery(getCatalogueStatsOptions()).data?.years ?? []);
  const reviewQuery = useScreenQuery(getYearReviewOptions({ path: { year: selectedYear } }));

  return (
    <ScreenScrollView isPadded={false}>
      <FilterChipRow>
        {years.map((year) => (
          <FilterChip
            key={year}
            label={String(year)}
            isSelected={year === selectedYear}
            onPress={() => router.setParams({ year })}
          />
        ))}
      </FilterChipRow>
      <View style={styles.content}>
        <QueryBoundary
          query={reviewQuery}
          placeholder={
            <PlaceholderGroup>
              <PlaceholderBlock height={500} style={styles.frame} />
            </PlaceholderGroup>
          }
        >
          {(review) => <ShareableReview review={review} />}
        </QueryBoundary>
      </View>
    </ScreenScrollView>
  );
}

export function YearReviewScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <ScreenHeader variant="modal" title={t('stats.review.title')} />
      <MemberOnly>
        <MemberYearReview />
      </MemberOnly>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  frame: { ...roundedCorners.large, overflow: 'hidden' },
});
