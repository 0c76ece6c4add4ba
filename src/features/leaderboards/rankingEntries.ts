import type { Picture, RankedArtist, RankedFan } from '@/api/generated';
import { i18n } from '@/i18n';

/** An artist or a fan, as the podium and the rows show them. */
export interface RankingEntry {
  id: string;
  rank: number;
  name: string;
  details: string | null;
  picture: Picture | null;
  score: number;
  /** The score with its unit, such as "12 check-ins". */
  scoreText: string;
  isViewer: boolean;
}

export function buildArtistEntry({ rank, checkinCount, artist }: RankedArtist): RankingEntry {
  return {
    id: artist.id,
    rank,
    name: artist.name,
    details: artist.disambiguation,
    picture: artist.picture,
    score: checkinCount,
    scoreText: i18n.t('leaderboards.checkinCount', { count: checkinCount }),
    isViewer: false,
  };
}

export function buildFanEntry(fan: RankedFan, viewerId: string | undefined): RankingEntry {
  return {
    id: fan.userId,
    rank: fan.rank,
    name: fan.displayName,
    details: null,
    picture: null,
    score: fan.points,
    scoreText: i18n.t('leaderboards.points', { points: fan.points }),
    isViewer: fan.userId === viewerId,
  };
}

export function getEntryTitle(entry: RankingEntry): string {
  return entry.isViewer ? i18n.t('leaderboards.you') : entry.name;
}

/** Lists each entry once: a score that changes between two pages can put it on both. */
export function removeDuplicateEntries(entries: RankingEntry[]): RankingEntry[] {
  return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
}
