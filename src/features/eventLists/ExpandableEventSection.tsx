import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { Fragment, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ViewerEventCard } from '@/api/generated';
import { getPageItems } from '@/api/queries';
import { Button } from '@/components/Button';
import { RowPlaceholders } from '@/components/Placeholder';
import { QueryBoundary } from '@/components/QueryBoundary';
import { SectionHeader } from '@/components/SectionHeader';

import { SectionNote } from './SectionNote';

export type EventListQuery = UseInfiniteQueryResult<
  InfiniteData<{ items: ViewerEventCard[] }>,
  unknown
>;

const COLLAPSED_ROW_COUNT = 5;

interface ExpandableEventSectionProps {
  title: string;
  query: EventListQuery;
  renderEvent: (event: ViewerEventCard) => ReactElement;
  emptyText: string;
  emptyAction: ComponentProps<typeof SectionHeader>['action'];
}

/** A list above another list. It grows on request, so that the rows below stay within reach. */
export function ExpandableEventSection({
  title,
  query,
  renderEvent,
  emptyText,
  emptyAction,
}: ExpandableEventSectionProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const events = getPageItems(query.data);
  const visibleEvents = isExpanded ? events : events.slice(0, COLLAPSED_ROW_COUNT);
  const hasHiddenEvents = visibleEvents.length < events.length;
  const isEmpty = query.data !== undefined && events.length === 0;

  function showMore(): void {
    setIsExpanded(true);
    if (!hasHiddenEvents) {
      void query.fetchNextPage();
    }
  }

  return (
    <>
      <SectionHeader title={title} action={isEmpty ? emptyAction : undefined} />
      <QueryBoundary query={query} placeholder={<RowPlaceholders rowCount={2} />}>
        {() =>
          visibleEvents.map((event) => <Fragment key={event.id}>{renderEvent(event)}</Fragment>)
        }
      </QueryBoundary>
      {isEmpty && <SectionNote text={emptyText} />}
      {(hasHiddenEvents || query.hasNextPage) && (
        <Button
          variant="plain"
          size="small"
          label={t(query.isFetchNextPageError ? 'common.retry' : 'saved.lists.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={showMore}
        />
      )}
    </>
  );
}
