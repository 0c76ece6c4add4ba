import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { searchVenuesOptions, type VenueSummary } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';

import { NamePickerResults, NamePickerSheet, type NamePickerProps } from './NamePickerSheet';
import { VenueListRow } from './VenueListRow';

export function VenuePickerSheet(props: NamePickerProps<VenueSummary>): ReactNode {
  const { t } = useTranslation();

  return (
    <NamePickerSheet
      {...props}
      icon="pin"
      title={props.title ?? t('search.picker.venueTitle')}
      fieldLabel={t('search.picker.venueFieldLabel')}
      Results={VenueSearchList}
    />
  );
}

interface VenueSearchListProps {
  query: string;
  onSelect: (venue: VenueSummary) => void;
}

function VenueSearchList({ query, onSelect }: VenueSearchListProps): ReactNode {
  const venuesQuery = useScreenQuery({
    ...searchVenuesOptions({ query: { q: query } }),
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });

  return (
    <NamePickerResults
      query={venuesQuery}
      renderItem={(venue) => (
        <VenueListRow key={venue.id} venue={venue} onPress={() => onSelect(venue)} />
      )}
    />
  );
}
