import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import {
  createPrivateEvent,
  updatePrivateEvent,
  type PrivateEvent,
  type PrivateEventRequest,
} from '@/api/generated';
import { AppText } from '@/components/AppText';
import { FormTextField } from '@/components/FormTextField';
import { HeaderButton } from '@/components/HeaderButton';
import { InlineMessage } from '@/components/InlineMessage';
import { DateTimeField } from '@/components/pickers/DateTimeField';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SegmentedControl } from '@/components/SegmentedControl';
import { showToast } from '@/components/toast';
import { useCurrentTime } from '@/utils/useCurrentTime';
import { formatWallClock } from '@/utils/wallClock';

import { ActFields } from './ActFields';
import {
  buildFormValues,
  buildRequestBody,
  getLatestEndDate,
  MAX_NAME_LENGTH,
  privateEventSchema,
} from './privateEventValues';
import { useSaveAndClose } from './useSaveAndClose';

const NAME_FIELD_PROPS = { autoCapitalize: 'words', maxLength: MAX_NAME_LENGTH } as const;

/** Edits `event`, or adds a private event without one. */
export function PrivateEventForm({ event }: { event?: PrivateEvent }): ReactNode {
  const { t } = useTranslation();
  const today = formatWallClock(new Date(useCurrentTime()), 'date');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(privateEventSchema),
    // A cached `event` can be refreshed while the form is open.
    values: buildFormValues(event),
    resetOptions: { keepDirtyValues: true },
  });
  const [type, firstDate] = useWatch({ control, name: ['type', 'date'] });
  const isFestival = type === 'festival';
  const closeAfterSave = useSaveAndClose(formState.isDirty);
  const saveMutation = useMutation({
    mutationFn: (body: PrivateEventRequest) =>
      event
        ? updatePrivateEvent({ path: { event_id: event.id }, body })
        : createPrivateEvent({ body }),
    meta: { hasInlineError: true },
  });

  function handleSaved(): void {
    closeAfterSave();
    if (!event) {
      showToast(t('attendance.privateShow.added'));
    }
  }

  const submitForm = handleSubmit((values) =>
    saveMutation.mutate(buildRequestBody(values), { onSuccess: handleSaved }),
  );

  function renderDateField(name: 'date' | 'endDate', label: string, minDate?: string): ReactNode {
    return (
      <Controller
        control={control}
        name={name}
        render={({ field, fieldState }) => (
          <DateTimeField
            mode="date"
            label={label}
            placeholder={t('attendance.privateShow.chooseDate')}
            value={field.value}
            minDate={minDate}
            maxDate={minDate ? getLatestEndDate(minDate) : today}
            errorMessage={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    );
  }

  return (
    <>
      <ScreenHeader
        variant="modal"
        title={t(`attendance.privateShow.${event ? 'editTitle' : 'addTitle'}`)}
        actions={
          <HeaderButton
            label={t('common.save')}
            isDisabled={saveMutation.isPending}
            onPress={() => void submitForm()}
          />
        }
      />
      <ScreenScrollView>
        {saveMutation.error ? (
          <InlineMessage tone="error" message={getErrorMessage(saveMutation.error)} />
        ) : (
          <AppText variant="detail" color="secondaryText">
            {t('attendance.privateShow.message')}
          </AppText>
        )}
        <Controller
          control={control}
          name="type"
          render={({ field }) => (
            <SegmentedControl
              segments={[
                { value: 'concert', label: t('attendance.privateShow.concert') },
                { value: 'festival', label: t('attendance.privateShow.festival') },
              ]}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {renderDateField('date', t(`attendance.privateShow.${isFestival ? 'firstDay' : 'date'}`))}
        {isFestival && renderDateField('endDate', t('attendance.privateShow.lastDay'), firstDate)}
        <ActFields control={control} />
        <FormTextField
          control={control}
          name="venueName"
          label={t('attendance.privateShow.venue')}
          {...NAME_FIELD_PROPS}
        />
        <FormTextField
          control={control}
          name="location"
          label={t('attendance.privateShow.city')}
          hint={t('attendance.privateShow.cityHint')}
          {...NAME_FIELD_PROPS}
        />
        <FormTextField
          control={control}
          name="title"
          label={t(`attendance.privateShow.${isFestival ? 'festivalName' : 'showTitle'}`)}
          {...NAME_FIELD_PROPS}
        />
      </ScreenScrollView>
    </>
  );
}
