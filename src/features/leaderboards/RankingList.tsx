import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { PagedList } from '@/components/PagedList';
import { RowPlaceholders } from '@/components/Placeholder';

import { Podium, PODIUM_SIZE, PodiumPlaceholder } from './Podium';
import { removeDuplicateEntries, type RankingEntry } from './rankingEntries';
import { RANKING_ROW_HEIGHT, RankingRow } from './RankingRow';

interface RankingListProps {
  query: UseInfiniteQueryResult<unknown, unknown>;
  entries: RankingEntry[];
  header: ReactNode;
  emptyView: ReactNode;
  bottomInset?: number;
  onPressEntry?: (entry: RankingEntry) => void;
}

export function RankingPlaceholder(): ReactNode {
  return (
    <>
      <PodiumPlaceholder />
      <RowPlaceholders rowCount={4} />
    </>
  );
}

/** The first three entries on a podium, and the rest as rows. */
export function RankingList({
  entries,
  header,
  emptyView,
  onPressEntry,
  ...listProps
}: RankingListProps): ReactNode {
  const uniqueEntries = removeDuplicateEntries(entries);
  const hasEntries = uniqueEntries.length > 0;

  return (
    <PagedList
      {...listProps}
      items={uniqueEntries.slice(PODIUM_SIZE)}
      getKey={(entry) => entry.id}
      renderItem={(entry) => <RankingRow entry={entry} onPress={onPressEntry} />}
      estimatedItemSize={RANKING_ROW_HEIGHT}
      placeholder={<RankingPlaceholder />}
      emptyView={!hasEntries && emptyView}
      header={
        <>
          {header}
          {hasEntries && <Podium entries={uniqueEntries} onPress={onPressEntry} />}
        </>
      }
    />
  );
}
