import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { editEventMutation, type EventDetail } from '@/api/generated';
import { Button } from '@/components/Button';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { showToast } from '@/components/toast';
import { RequestError } from '@/features/auth/RequestError';
import { EventFields } from '@/features/proposals/EventFields';
import { buildEventRequest, convertEventToValues } from '@/features/proposals/eventFormValues';
import { useEventForm } from '@/features/proposals/useEventForm';

import { ModeratorOnly } from './ModeratorOnly';

export function EventEditForm({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, closeForm } = useEventForm(convertEventToValues(event));
  const edit = useMutation({
    ...editEventMutation(),
    meta: { hasInlineError: true },
    onSuccess() {
      closeForm();
      showToast(t('moderation.events.saved'));
    },
  });

  const submit = handleSubmit((values) =>
    edit.mutate({
      path: { event_id: event.id },
      body: { ...buildEventRequest(values), correctsVenue: values.venueMode === 'corrected' },
    }),
  );

  return (
    <>
      <ScreenHeader variant="modal" title={t('moderation.events.editTitle')} />
      <ModeratorOnly>
        <ScreenScrollView>
          <EventFields control={control} correctableVenueId={event.venue?.id} />
          <RequestError error={edit.error} />
          <Button
            label={t('common.save')}
            isLoading={edit.isPending}
            onPress={() => void submit()}
          />
        </ScreenScrollView>
      </ModeratorOnly>
    </>
  );
}
