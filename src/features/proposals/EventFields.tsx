import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EventType } from '@/api/generated';
import { FormTextField } from '@/components/FormTextField';
import { InlineMessage } from '@/components/InlineMessage';
import { SegmentedControl } from '@/components/SegmentedControl';

import { MAX_NAME_LENGTH } from './eventFormValues';
import { LineUpField } from './LineUpField';
import { ScheduleFields } from './ScheduleFields';
import type { EventFormControl } from './useEventForm';
import { VenueField } from './VenueField';

const EVENT_TYPES: EventType[] = ['concert', 'festival'];

interface EventFieldsProps {
  control: EventFormControl;
  correctableVenueId?: string;
}

/** The fields that a proposal and a moderator's edit share. */
export function EventFields({ control, correctableVenueId }: EventFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field: type } = useController({ control, name: 'type' });
  const { field: endDate } = useController({ control, name: 'endDate' });
  const { isSubmitted, isValid } = useFormState({ control });
  const isFestival = type.value === 'festival';

  function changeType(nextType: EventType): void {
    type.onChange(nextType);
    if (isFestival && nextType === 'concert') {
      endDate.onChange('');
    }
  }

  return (
    <>
      <SegmentedControl
        segments={EVENT_TYPES.map((value) => ({
          value,
          label: t(`proposals.form.types.${value}`),
        }))}
        value={type.value}
        onChange={changeType}
      />
      {isFestival && (
        <FormTextField
          control={control}
          name="title"
          label={t('proposals.form.festivalTitle')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
        />
      )}
      <LineUpField control={control} />
      <VenueField control={control} correctableVenueId={correctableVenueId} />
      <ScheduleFields control={control} />
      {!isFestival && (
        <FormTextField
          control={control}
          name="title"
          label={t('proposals.form.concertTitle')}
          hint={t('proposals.form.concertTitleHint')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
        />
      )}
      {isSubmitted && !isValid && (
        <InlineMessage tone="warning" message={t('proposals.form.invalid')} />
      )}
    </>
  );
}
