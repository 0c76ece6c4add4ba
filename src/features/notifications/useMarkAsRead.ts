import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import {
  getInboxSummaryQueryKey,
  listNotificationsInfiniteQueryKey,
  markNotificationsReadMutation,
  type InboxNotification,
} from '@/api/generated';

/** Marks the shown notifications as read. They keep their unread dot until the next visit. */
export function useMarkAsRead(notifications: InboxNotification[]): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const createdUntil = notifications.find((notification) => !notification.isRead)?.createdAt;
  const { mutate: markAsRead } = useMutation({
    ...markNotificationsReadMutation(),
    // After a failure the notifications stay unread, and the next visit tries again.
    meta: { isReadOnly: true, hasInlineError: true },
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: getInboxSummaryQueryKey() });
      void queryClient.invalidateQueries({
        queryKey: listNotificationsInfiniteQueryKey(),
        refetchType: 'none',
      });
    },
  });

  useEffect(() => {
    if (isFocused && createdUntil !== undefined) {
      markAsRead({ body: { createdUntil } });
    }
  }, [isFocused, createdUntil, markAsRead]);
}
