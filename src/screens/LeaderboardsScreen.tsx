import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HeaderButton } from '@/components/HeaderButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ArtistLeaderboard } from '@/features/leaderboards/ArtistLeaderboard';
import { FanLeaderboard } from '@/features/leaderboards/FanLeaderboard';
import { spacing } from '@/theme';

const SEGMENTS = ['artists', 'fans'] as const;

/** `/leaderboards?artistId=` opens that artist's fans. */
export function LeaderboardsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const params = useLocalSearchParams<{ segment?: (typeof SEGMENTS)[number]; artistId?: string }>();
  const segment = params.segment ?? (params.artistId === undefined ? 'artists' : 'fans');

  const segmentedControl = (
    <SegmentedControl
      segments={SEGMENTS.map((value) => ({ value, label: t(`leaderboards.${value}`) }))}
      value={segment}
      onChange={(value) => router.setParams({ segment: value })}
      style={styles.segments}
    />
  );

  return (
    <>
      <ScreenHeader
        title={t('common.tabs.leaderboards')}
        actions={
          <HeaderButton
            icon="info"
            label={t('leaderboards.rules.title')}
            onPress={() => router.push('/points')}
          />
        }
      />
      {segment === 'fans' ? (
        <FanLeaderboard
          artistId={params.artistId}
          onSelectArtist={(artistId) => router.setParams({ artistId })}
          header={segmentedControl}
        />
      ) : (
        <ArtistLeaderboard header={segmentedControl} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
