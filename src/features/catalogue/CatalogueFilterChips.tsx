import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CatalogueYear, EventType } from '@/api/generated';
import { FilterChip, FilterChipRow } from '@/components/FilterChip';
import { OptionPickerSheet } from '@/components/pickers/OptionPickerSheet';

import type { CatalogueFilters } from './useCatalogueSummary';

const ALL_YEARS = 0;

interface CatalogueFilterChipsProps {
  filters: CatalogueFilters;
  years: CatalogueYear[];
  onChange: (filters: CatalogueFilters) => void;
}

export function CatalogueFilterChips({
  filters,
  years,
  onChange,
}: CatalogueFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const [isYearPickerOpen, setIsYearPickerOpen] = useState(false);

  function renderToggle(name: 'isVerified' | 'hasMedia', label: string): ReactNode {
    return (
      <FilterChip
        label={label}
        isSelected={filters[name]}
        onPress={() => onChange({ ...filters, [name]: filters[name] ? undefined : true })}
      />
    );
  }

  function renderType(type: EventType): ReactNode {
    const isSelected = filters.type === type;
    return (
      <FilterChip
        label={t(`catalogue.filters.${type}s`)}
        isSelected={isSelected}
        onPress={() => onChange({ ...filters, type: isSelected ? undefined : type })}
      />
    );
  }

  return (
    <>
      <FilterChipRow>
        <FilterChip
          label={filters.year ? String(filters.year) : t('catalogue.filters.allYears')}
          trailingIcon="chevronDown"
          isSelected={Boolean(filters.year)}
          onPress={() => setIsYearPickerOpen(true)}
        />
        {renderToggle('isVerified', t('catalogue.verified'))}
        {renderToggle('hasMedia', t('catalogue.filters.withPhotos'))}
        {renderType('concert')}
        {renderType('festival')}
      </FilterChipRow>
      <OptionPickerSheet
        isOpen={isYearPickerOpen}
        title={t('catalogue.filters.year')}
        options={[
          { value: ALL_YEARS, label: t('catalogue.filters.allYears') },
          ...years.map(({ year }) => ({ value: year, label: String(year) })),
        ]}
        value={filters.year ?? ALL_YEARS}
        onSelect={(year) => onChange({ ...filters, year: year === ALL_YEARS ? undefined : year })}
        onClose={() => setIsYearPickerOpen(false)}
      />
    </>
  );
}
