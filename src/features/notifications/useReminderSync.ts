import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getNotificationSettingsOptions, listSavedEventsOptions } from '@/api/generated';
import { useServices } from '@/services';
import type { Reminder } from '@/services/reminders';
import { useSession } from '@/stores/sessionStore';

import { buildReminders } from './buildReminders';
import { useReminderPermission } from './useReminderPermission';

// iOS keeps at most 64 scheduled notifications. Later events get theirs as earlier ones pass.
const MAX_REMINDER_COUNT = 60;

/** Keeps the scheduled reminders equal to the signed-in member's upcoming saved events. */
export function useReminderSync(): void {
  const { reminders } = useServices();
  const isSignedIn = useSession() !== null;
  const permission = useReminderPermission();
  const enabled = isSignedIn && permission === 'granted';
  const settings = useQuery({ ...getNotificationSettingsOptions(), enabled }).data;
  const savedEvents = useQuery({
    ...listSavedEventsOptions({ query: { segment: 'upcoming', limit: MAX_REMINDER_COUNT } }),
    enabled,
  }).data?.items;
  const isSwitchedOff = settings?.disabledKinds.includes('saved_event');

  const { mutate: replaceReminders } = useMutation({
    // In turn, so that the last list wins.
    scope: { id: 'reminders' },
    meta: { isReadOnly: true },
    mutationFn: (nextReminders: Reminder[]) => reminders.replaceAll(nextReminders),
  });

  useEffect(() => {
    if (!isSignedIn || isSwitchedOff) {
      replaceReminders([]);
    } else if (enabled && savedEvents && isSwitchedOff !== undefined) {
      replaceReminders(buildReminders(savedEvents, Date.now()));
    }
  }, [enabled, isSignedIn, isSwitchedOff, savedEvents, replaceReminders]);
}
