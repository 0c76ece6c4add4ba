import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { EmptyView } from '@/components/EmptyView';
import { FilterChip, FilterChipRow } from '@/components/FilterChip';
import { DateTimePickerSheet } from '@/components/pickers/DateTimePickerSheet';
import { formatInstant } from '@/utils/dates';

import type { EventFilters } from './eventFilters';

const EVENT_TYPES = ['concert', 'festival'] as const;
const DATE_FIELDS = ['dateFrom', 'dateTo'] as const;

type DateField = (typeof DATE_FIELDS)[number];

interface EventFilterChipsProps {
  filters: EventFilters;
  onChange: (filters: EventFilters) => void;
}

/** Each chip sets its filter, and removes it when pressed again. */
export function EventFilterChips({ filters, onChange }: EventFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const [editedField, setEditedField] = useState<DateField | null>(null);

  function openDatePicker(field: DateField): void {
    Keyboard.dismiss();
    setEditedField(field);
  }

  function renderDateChip(field: DateField): ReactNode {
    const date = filters[field];
    if (date === undefined) {
      return (
        <FilterChip
          key={field}
          label={t(`search.filters.${field}`)}
          accessibilityLabel={t(`search.filters.${field}Title`)}
          trailingIcon="chevronDown"
          onPress={() => openDatePicker(field)}
        />
      );
    }
    const label = t(`search.filters.${field}Value`, { date: formatInstant(date, 'date', 'UTC') });
    return (
      <FilterChip
        key={field}
        label={label}
        accessibilityLabel={t('search.filters.remove', { label })}
        trailingIcon="close"
        isSelected
        onPress={() => onChange({ ...filters, [field]: undefined })}
      />
    );
  }

  return (
    <>
      <FilterChipRow>
        {EVENT_TYPES.map((type) => (
          <FilterChip
            key={type}
            label={t(`search.filters.${type}`)}
            isSelected={filters.type === type}
            onPress={() => onChange({ ...filters, type: filters.type === type ? undefined : type })}
          />
        ))}
        {DATE_FIELDS.map(renderDateChip)}
      </FilterChipRow>
      {editedField && (
        <DateTimePickerSheet
          isOpen
          mode="date"
          title={t(`search.filters.${editedField}Title`)}
          value={filters.dateFrom ?? filters.dateTo ?? null}
          minDate={filters.dateFrom}
          maxDate={filters.dateTo}
          onSelect={(date) => onChange({ ...filters, [editedField]: date })}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}

export function NoFilteredEvents({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyView
      isCompact
      icon="filter"
      title={t('search.filters.emptyTitle')}
      action={{ label: t('search.filters.clear'), onPress: onClear }}
    />
  );
}
