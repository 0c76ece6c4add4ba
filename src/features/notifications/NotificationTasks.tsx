import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import { useRealtimeConnection } from '@/features/realtime/useRealtimeConnection';
import { useServices } from '@/services';
import { useSession } from '@/stores/sessionStore';

import { useReminderSync } from './useReminderSync';

function openEvent(eventId: string): void {
  router.push(`/events/${eventId}`);
}

/** Connects push messages and reminders to the signed-in member. */
export function NotificationTasks(): null {
  const { t } = useTranslation();
  const { push, reminders } = useServices();
  const queryClient = useQueryClient();
  const token = useSession()?.token;
  useRealtimeConnection();
  useReminderSync();

  useEffect(() => (token === undefined ? undefined : push.register(token)), [push, token]);

  useEffect(() => reminders.onPress(openEvent), [reminders]);

  useEffect(
    () =>
      push.onMessage(({ title, eventId }) => {
        // A message reports a change, such as a new start time or restored points.
        void queryClient.invalidateQueries();
        showToast(title, {
          label: t('notifications.view'),
          onPress: () =>
            eventId === null ? router.push('/inbox', { withAnchor: true }) : openEvent(eventId),
        });
      }),
    [push, queryClient, t],
  );

  return null;
}
