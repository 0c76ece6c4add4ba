import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCatalogueStatsOptions } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { EmptyView } from '@/components/EmptyView';
import { PlaceholderBlock, PlaceholderGroup } from '@/components/Placeholder';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { MemberOnly } from '@/features/auth/MemberOnly';
import { HistorySourceRows } from '@/features/profile/HistorySourceRows';
import { StatsContent } from '@/features/stats/StatsContent';
import { roundedCorners, spacing } from '@/theme';

function StatsPlaceholder(): ReactNode {
  return (
    <PlaceholderGroup style={{ gap: spacing.lg }}>
      {[74, 132, 236].map((height) => (
        <PlaceholderBlock key={height} height={height} style={roundedCorners.large} />
      ))}
    </PlaceholderGroup>
  );
}

function MemberStats(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const statsQuery = useScreenQuery(getCatalogueStatsOptions());

  return (
    <ScreenScrollView onRefresh={statsQuery.refetch}>
      <QueryBoundary query={statsQuery} placeholder={<StatsPlaceholder />}>
        {(stats) =>
          stats.eventCount > 0 ? (
            <StatsContent stats={stats} />
          ) : (
            <>
              <EmptyView
                isCompact
                icon="chart"
                title={t('stats.emptyTitle')}
                message={t('stats.emptyMessage')}
              />
              <HistorySourceRows onOpen={(path) => router.push(path)} />
            </>
          )
        }
      </QueryBoundary>
    </ScreenScrollView>
  );
}

export function CatalogueStatsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <ScreenHeader title={t('stats.title')} />
      <MemberOnly>
        <MemberStats />
      </MemberOnly>
    </>
  );
}
