import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { searchCitiesOptions, type CitySummary } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { AppText } from '@/components/AppText';
import { EmptyView } from '@/components/EmptyView';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SearchSheet } from '@/components/pickers/SearchSheet';
import { RowPlaceholders } from '@/components/Placeholder';
import { QueryBoundary } from '@/components/QueryBoundary';
import { spacing } from '@/theme';
import { joinDetails } from '@/utils/text';

interface CityPickerSheetProps {
  isOpen: boolean;
  title?: string;
  onSelect: (city: CitySummary) => void;
  /** Called whenever the sheet closes, before `onSelect` if there is a choice. */
  onClose: () => void;
  /** Rows to show before anything is typed. */
  shortcuts?: ReactNode;
}

export function CityPickerSheet({
  isOpen,
  title,
  onSelect,
  onClose,
  shortcuts,
}: CityPickerSheetProps): ReactNode {
  const { t } = useTranslation();

  function selectCity(city: CitySummary): void {
    onClose();
    onSelect(city);
  }

  return (
    <SearchSheet
      isOpen={isOpen}
      title={title ?? t('cities.title')}
      fieldLabel={t('cities.fieldLabel')}
      onClose={onClose}
    >
      {(query) => (
        <>
          {query === '' && shortcuts}
          {query === '' ? (
            <EmptyView
              isCompact
              icon="city"
              title={t('cities.hintTitle')}
              message={t('cities.hint')}
            />
          ) : (
            <CityResults query={query} onSelect={selectCity} />
          )}
          <AppText
            variant="footnote"
            color="secondaryText"
            align="center"
            style={{ padding: spacing.lg }}
          >
            {t('cities.credit')}
          </AppText>
        </>
      )}
    </SearchSheet>
  );
}

interface CityResultsProps {
  query: string;
  onSelect: (city: CitySummary) => void;
}

function CityResults({ query, onSelect }: CityResultsProps): ReactNode {
  const { t } = useTranslation();
  const citiesQuery = useScreenQuery({
    ...searchCitiesOptions({ query: { q: query } }),
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });

  return (
    <QueryBoundary query={citiesQuery} placeholder={<RowPlaceholders rowCount={4} />}>
      {({ items }) => (
        <>
          {items.map((city) => (
            <ListRow
              key={city.id}
              leading={<IconTile icon="city" />}
              title={city.name}
              details={joinDetails([city.region !== city.name && city.region, city.countryName])}
              onPress={() => onSelect(city)}
            />
          ))}
          {items.length === 0 && (
            <EmptyView
              isCompact
              icon="search"
              title={t('cities.emptyTitle')}
              message={t('cities.empty')}
            />
          )}
        </>
      )}
    </QueryBoundary>
  );
}
