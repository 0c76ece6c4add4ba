import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listRankedFansInfiniteOptions, type ArtistCard } from '@/api/generated';
import { getPageItems, usePagedQuery } from '@/api/queries';
import { EmptyView } from '@/components/EmptyView';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useSession } from '@/stores/sessionStore';

import { ArtistPicker } from './ArtistPicker';
import { PinnedViewerRow } from './PinnedViewerRow';
import { buildFanEntry } from './rankingEntries';
import { RankingList, RankingPlaceholder } from './RankingList';
import { useArtistChoices } from './useArtistChoices';

interface FanRankingProps {
  artistId: string;
  choices: ArtistCard[];
  header: ReactNode;
  onSelectArtist: (artistId: string) => void;
}

function FanRanking({ artistId, choices, header, onSelectArtist }: FanRankingProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const session = useSession();
  const [pinnedRowHeight, setPinnedRowHeight] = useState(0);
  const fansQuery = usePagedQuery(listRankedFansInfiniteOptions({ query: { artistId } }));
  const firstPage = fansQuery.data?.pages[0];
  const artist = firstPage?.artist ?? choices.find(({ id }) => id === artistId);
  const entries = getPageItems(fansQuery.data).map((fan) => buildFanEntry(fan, session?.userId));
  const hasPinnedRow = entries.length > 0 || Boolean(firstPage?.viewer?.rank);

  return (
    <>
      <RankingList
        query={fansQuery}
        entries={entries}
        bottomInset={pinnedRowHeight}
        header={
          <>
            {header}
            <ArtistPicker artist={artist} choices={choices} onSelect={onSelectArtist} />
          </>
        }
        emptyView={
          <EmptyView
            icon="trophy"
            title={t('leaderboards.emptyFans.title')}
            message={t('leaderboards.emptyFans.message', { name: artist?.name ?? '' })}
            action={{
              label: t('leaderboards.emptyFans.action'),
              onPress: () => router.push(`/artists/${artistId}`),
            }}
          />
        }
      />
      {hasPinnedRow && (
        <PinnedViewerRow
          artistId={artistId}
          standing={firstPage?.viewer ?? null}
          onLayout={(event) => setPinnedRowHeight(event.nativeEvent.layout.height)}
        />
      )}
    </>
  );
}

interface FanLeaderboardProps {
  /** Without it, an artist is chosen for the member. */
  artistId: string | undefined;
  header: ReactNode;
  onSelectArtist: (artistId: string) => void;
}

export function FanLeaderboard({
  artistId,
  header,
  onSelectArtist,
}: FanLeaderboardProps): ReactNode {
  const { t } = useTranslation();
  const { artists, defaultArtist, status } = useArtistChoices();
  const shownArtistId = artistId ?? defaultArtist?.id;

  if (shownArtistId !== undefined) {
    return (
      <FanRanking
        artistId={shownArtistId}
        choices={artists}
        header={header}
        onSelectArtist={onSelectArtist}
      />
    );
  }
  return (
    <ScreenScrollView isPadded={false}>
      {header}
      <ArtistPicker artist={undefined} choices={artists} onSelect={onSelectArtist} />
      <QueryBoundary query={status} placeholder={<RankingPlaceholder />}>
        {() => (
          <EmptyView
            icon="artist"
            title={t('leaderboards.noArtist.title')}
            message={t('leaderboards.noArtist.message')}
          />
        )}
      </QueryBoundary>
    </ScreenScrollView>
  );
}
