import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { searchEventsOptions, type EventCard } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { EmptyView } from '@/components/EmptyView';
import { SearchSheet } from '@/components/pickers/SearchSheet';
import { RowPlaceholders } from '@/components/Placeholder';
import { QueryBoundary } from '@/components/QueryBoundary';
import { EventRow } from '@/features/events/EventRow';
import { formatInstant } from '@/utils/dates';

interface TargetListProps {
  source: EventCard;
  query: string;
  onSelect: (target: EventCard) => void;
}

function TargetList({ source, query, onSelect }: TargetListProps): ReactNode {
  const { t } = useTranslation();
  const eventsQuery = useScreenQuery({
    ...searchEventsOptions({ query: { q: query } }),
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });

  function renderTargets({ items }: { items: EventCard[] }): ReactNode {
    const targets = items.filter(({ id, status }) => id !== source.id && status === 'published');
    if (targets.length === 0) {
      return <EmptyView isCompact icon="search" title={t('moderation.events.mergeEmpty')} />;
    }
    return targets.map((target) => (
      <EventRow key={target.id} event={target} onPress={() => onSelect(target)} />
    ));
  }

  return (
    <QueryBoundary query={eventsQuery} placeholder={<RowPlaceholders rowCount={4} />}>
      {renderTargets}
    </QueryBoundary>
  );
}

interface MergeTargetSheetProps extends Omit<TargetListProps, 'query'> {
  isOpen: boolean;
  onClose: () => void;
}

/** Until something is typed, it lists the headliner's events in the source's year. */
export function MergeTargetSheet({
  isOpen,
  onClose,
  ...listProps
}: MergeTargetSheetProps): ReactNode {
  const { t } = useTranslation();
  const { artists, title, startsAt, timeZone } = listProps.source;
  const defaultQuery = `${artists[0]?.name ?? title} ${formatInstant(startsAt, 'year', timeZone)}`;

  return (
    <SearchSheet
      isOpen={isOpen}
      title={t('moderation.events.mergeTargetTitle')}
      fieldLabel={t('moderation.events.mergeFieldLabel')}
      onClose={onClose}
    >
      {(query) => <TargetList {...listProps} query={query || defaultQuery} />}
    </SearchSheet>
  );
}
