import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getGalleryCountsOptions } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { FilterChip, FilterChipRow } from '@/components/FilterChip';

const CHIP_FILTERS = ['all', 'shared', 'videos', 'unmatched'] as const;

export type ChipFilter = (typeof CHIP_FILTERS)[number];

interface GalleryFiltersProps {
  value: ChipFilter;
  onChange: (filter: ChipFilter) => void;
}

export function GalleryFilters({ value, onChange }: GalleryFiltersProps): ReactNode {
  const { t } = useTranslation();
  const { data: counts } = useScreenQuery(getGalleryCountsOptions());

  if (counts?.all === 0 && value === 'all') {
    return null;
  }
  return (
    <FilterChipRow>
      {CHIP_FILTERS.map((filter) => (
        <FilterChip
          key={filter}
          label={
            filter === 'unmatched' && counts?.unmatched
              ? t('media.gallery.unmatchedFilter', { count: counts.unmatched })
              : t(`media.gallery.filters.${filter}`)
          }
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </FilterChipRow>
  );
}
