import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { VenueSummary } from '@/api/generated';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { VenueListRow } from '@/features/search/VenueListRow';
import { VenuePickerSheet } from '@/features/search/VenuePickerSheet';

import { getVenuePosition, MAX_NAME_LENGTH } from './eventFormValues';
import { FormSection } from './FormSection';
import type { EventFormControl } from './useEventForm';
import { VenuePositionField } from './VenuePositionField';

interface VenueFieldProps {
  control: EventFormControl;
  /** The stored venue of the event that a moderator edits. */
  correctableVenueId?: string;
}

export function VenueField({ control, correctableVenueId }: VenueFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field: mode } = useController({ control, name: 'venueMode' });
  const existingVenue = useController({ control, name: 'existingVenue' });
  const { field: name } = useController({ control, name: 'venueName' });
  const position = useController({ control, name: 'position' });
  const venue = existingVenue.field.value;
  const isExisting = mode.value === 'existing';
  const openPicker = (): void => setIsPickerOpen(true);

  function selectVenue(selectedVenue: VenueSummary): void {
    mode.onChange('existing');
    existingVenue.field.onChange(selectedVenue);
  }

  function startNewVenue(typedName: string): void {
    mode.onChange('new');
    name.onChange(typedName);
  }

  function startCorrection(storedVenue: VenueSummary): void {
    mode.onChange('corrected');
    name.onChange(storedVenue.name);
    position.field.onChange(getVenuePosition(storedVenue));
  }

  return (
    <FormSection
      title={t('proposals.venue.title')}
      errorMessage={(isExisting ? existingVenue : position).fieldState.error?.message}
    >
      {isExisting ? (
        <RowGroup>
          {venue && <VenueListRow venue={venue} onPress={openPicker} />}
          <GroupRow
            icon={venue ? 'swap' : 'pin'}
            label={t(venue ? 'proposals.venue.change' : 'proposals.venue.choose')}
            onPress={openPicker}
          />
          {venue && venue.id === correctableVenueId && (
            <GroupRow
              icon="edit"
              label={t('proposals.venue.correct')}
              onPress={() => startCorrection(venue)}
            />
          )}
        </RowGroup>
      ) : (
        <>
          <FormTextField
            control={control}
            name="venueName"
            label={t('proposals.venue.name')}
            hint={mode.value === 'corrected' ? t('proposals.venue.correctionHint') : undefined}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
          />
          <VenuePositionField position={position.field.value} onChange={position.field.onChange} />
          <Button
            variant="plain"
            size="small"
            label={t('proposals.venue.chooseListed')}
            onPress={openPicker}
          />
        </>
      )}
      <VenuePickerSheet
        isOpen={isPickerOpen}
        onSelect={selectVenue}
        onSelectNewName={startNewVenue}
        onClose={() => setIsPickerOpen(false)}
      />
    </FormSection>
  );
}
