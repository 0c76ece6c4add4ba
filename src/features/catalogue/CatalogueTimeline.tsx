import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listCatalogueEntriesInfiniteOptions, type CatalogueEntry } from '@/api/generated';
import { getPageItems, usePagedQuery } from '@/api/queries';
import { PagedList } from '@/components/PagedList';
import { PlaceholderBlock, PlaceholderGroup } from '@/components/Placeholder';
import { spacing } from '@/theme';

import { CatalogueEntryRow } from './CatalogueEntryRow';
import { CatalogueYearHeader } from './CatalogueYearHeader';
import { hasFilters, useCatalogueSummary, type CatalogueFilters } from './useCatalogueSummary';

const PLACEHOLDER_TITLE_WIDTHS = ['60%', '45%', '70%', '50%'] as const;

function TimelinePlaceholder(): ReactNode {
  return (
    <PlaceholderGroup style={styles.placeholder}>
      <PlaceholderBlock width={132} height={46} />
      <PlaceholderBlock height={14} />
      {PLACEHOLDER_TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.placeholderRow}>
          <PlaceholderBlock width="20%" height={11} />
          <PlaceholderBlock width={width} height={15} />
          <PlaceholderBlock width="40%" height={12} />
        </View>
      ))}
    </PlaceholderGroup>
  );
}

interface CatalogueTimelineProps {
  filters: CatalogueFilters;
  header: ReactNode;
  emptyView: ReactNode;
}

export function CatalogueTimeline({
  filters,
  header,
  emptyView,
}: CatalogueTimelineProps): ReactNode {
  const queryClient = useQueryClient();
  const summary = useCatalogueSummary(filters);
  const entriesQuery = usePagedQuery({
    ...listCatalogueEntriesInfiniteOptions({ query: filters }),
    placeholderData: keepPreviousData,
    meta: { isTransient: hasFilters(filters) },
  });
  // The server orders by instant, so around New Year two time zones can interleave their years.
  const entries = getPageItems(entriesQuery.data).sort((first, second) => second.year - first.year);

  function renderEntry(entry: CatalogueEntry, index: number): ReactElement {
    const isFirstOfYear = entries[index - 1]?.year !== entry.year;
    return (
      <>
        {isFirstOfYear && (
          <CatalogueYearHeader
            year={entry.year}
            counts={summary?.years.find(({ year }) => year === entry.year)}
          />
        )}
        <CatalogueEntryRow entry={entry} isFirstOfYear={isFirstOfYear} />
      </>
    );
  }

  return (
    <PagedList
      query={entriesQuery}
      items={entries}
      getKey={(entry) => entry.event.id}
      renderItem={renderEntry}
      estimatedItemSize={120}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      header={header}
      placeholder={<TimelinePlaceholder />}
      emptyView={emptyView}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { padding: spacing.lg, gap: spacing.xl },
  placeholderRow: { marginLeft: 34, gap: spacing.sm },
});
