import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listRankedArtistsInfiniteOptions } from '@/api/generated';
import { getPageItems, usePagedQuery } from '@/api/queries';
import { EmptyView } from '@/components/EmptyView';
import { SectionHeader } from '@/components/SectionHeader';

import { buildArtistEntry } from './rankingEntries';
import { RankingList } from './RankingList';

export function ArtistLeaderboard({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const rankingQuery = usePagedQuery(listRankedArtistsInfiniteOptions());

  return (
    <RankingList
      query={rankingQuery}
      entries={getPageItems(rankingQuery.data).map(buildArtistEntry)}
      onPressEntry={(entry) => router.push(`/artists/${entry.id}`)}
      header={
        <>
          {header}
          <SectionHeader title={t('leaderboards.artistsCaption')} />
        </>
      }
      emptyView={
        <EmptyView
          icon="trophy"
          title={t('leaderboards.emptyArtists.title')}
          message={t('leaderboards.emptyArtists.message')}
          action={{
            label: t('leaderboards.findShow'),
            onPress: () => router.navigate('/discover'),
          }}
        />
      }
    />
  );
}
