import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { EmptyView } from '@/components/EmptyView';
import { ScreenList } from '@/components/ScreenList';
import { confirmMatches, useScanStore } from '@/features/library/scan/scanSession';
import { useImportAction } from '@/features/library/useImportAction';
import { spacing } from '@/theme';

import { FLOATING_ACTION_INSET, FloatingAction } from './FloatingAction';
import { MatchCard } from './MatchCard';
import { PermissionNotice } from './PermissionNotice';
import { ScanProgressCard } from './ScanProgressCard';

/** The shows that a scan has found: a growing list while it runs, then the list to confirm. */
export function ScanReview(): ReactNode {
  const { t } = useTranslation();
  const status = useScanStore((state) => state.status);
  const matches = useScanStore((state) => state.matches);
  const deselectedEventIds = useScanStore((state) => state.deselectedEventIds);
  const confirmation = useImportAction(confirmMatches);
  const isUnderReview = status === 'review';
  const selectedCount = matches.filter(
    ({ event }) => !deselectedEventIds.includes(event.eventId),
  ).length;

  const header = (
    <View style={styles.header}>
      <PermissionNotice />
      <ScanProgressCard />
      {isUnderReview && (
        <View style={styles.summary}>
          <AppText role="heading" aria-live="polite" variant="subtitle">
            {t('library.review.title', { count: matches.length })}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {t('library.review.message')}
          </AppText>
        </View>
      )}
    </View>
  );

  return (
    <>
      <ScreenList
        header={header}
        items={matches}
        getKey={({ event }) => event.eventId}
        renderItem={(match) => (
          <Animated.View entering={isUnderReview ? undefined : FadeInDown}>
            <MatchCard match={match} />
          </Animated.View>
        )}
        estimatedItemSize={184}
        bottomInset={FLOATING_ACTION_INSET}
        emptyView={
          status === 'scanning' && (
            <EmptyView
              isCompact
              icon="ticket"
              title={t('library.scan.waitingTitle')}
              message={t('library.scan.waiting')}
            />
          )
        }
      />
      {isUnderReview && (
        <FloatingAction
          label={
            selectedCount > 0
              ? t('library.review.confirm', { count: selectedCount })
              : t('library.review.confirmNone')
          }
          isLoading={confirmation.isPending}
          onPress={confirmation.mutate}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  summary: { gap: spacing.xs },
});
