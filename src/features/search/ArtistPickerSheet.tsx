import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { searchArtistsOptions, type ArtistCard } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { ArtistListRow } from '@/features/events/ArtistListRow';

import { NamePickerResults, NamePickerSheet, type NamePickerProps } from './NamePickerSheet';

export function ArtistPickerSheet(props: NamePickerProps<ArtistCard>): ReactNode {
  const { t } = useTranslation();

  return (
    <NamePickerSheet
      {...props}
      icon="artist"
      title={props.title ?? t('search.picker.artistTitle')}
      fieldLabel={t('search.picker.artistFieldLabel')}
      Results={ArtistSearchList}
    />
  );
}

interface ArtistSearchListProps {
  query: string;
  onSelect: (artist: ArtistCard) => void;
}

/** The best 20 artists for a non-empty query, as rows for the caller's scroll view. */
function ArtistSearchList({ query, onSelect }: ArtistSearchListProps): ReactNode {
  const artistsQuery = useScreenQuery({
    ...searchArtistsOptions({ query: { q: query } }),
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });

  return (
    <NamePickerResults
      query={artistsQuery}
      renderItem={(artist) => (
        <ArtistListRow key={artist.id} artist={artist} onPress={() => onSelect(artist)} />
      )}
    />
  );
}
