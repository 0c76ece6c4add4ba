import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services';
import type { ReminderPermission } from '@/services/reminders';

/** The permission is read again on each return to the app, since Settings can change it. */
export function useReminderPermission(): ReminderPermission | undefined {
  const { reminders } = useServices();
  return useQuery({
    queryKey: ['reminder-permission'],
    queryFn: () => reminders.getPermission(),
    staleTime: 0,
    meta: { isTransient: true },
  }).data;
}
