import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormBoundary } from '@/features/attendance/FormBoundary';
import { EventEditForm } from '@/features/moderation/EventEditForm';
import { useEventToEdit } from '@/features/proposals/useEventToEdit';

export function EditEventScreen(): ReactNode {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const eventQuery = useEventToEdit(eventId);

  return (
    <FormBoundary title={t('moderation.events.editTitle')} query={eventQuery}>
      {(event) => <EventEditForm event={event} />}
    </FormBoundary>
  );
}
