import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { showToast } from '@/components/toast';
import { useCheckInQueueStore, useQueuedCheckInCount } from '@/stores/checkInQueueStore';
import { useSession, type Session } from '@/stores/sessionStore';

import { CHECK_IN_MUTATION_OPTIONS, sendQueuedCheckIn } from './checkInQueue';

const RETRY_INTERVAL_MS = 15_000;

/** Sends the signed-in member's queued check-ins whenever the server can be reached. */
export function CheckInTasks(): null {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const session = useSession();
  const isOnline = useIsOnline();
  const hasQueuedCheckIns = useQueuedCheckInCount() > 0;

  async function replayQueue(memberSession: Session): Promise<void> {
    for (const { userId, eventId, eventTitle } of useCheckInQueueStore.getState().checkIns) {
      const outcome =
        userId === memberSession.userId ? await sendQueuedCheckIn(memberSession, eventId) : null;
      if (outcome?.type === 'refused') {
        showToast(t('checkins.queue.refusedTitle', { title: eventTitle }));
      } else if (outcome?.type === 'created' || outcome?.type === 'duplicate') {
        // A duplicate means that an earlier attempt succeeded and its response was lost.
        showToast(t('checkins.queue.sent', { title: eventTitle }));
        void queryClient.invalidateQueries();
      }
    }
  }

  const replay = useMutation({ ...CHECK_IN_MUTATION_OPTIONS, mutationFn: replayQueue });
  const replayIfIdle = useEffectEvent(() => {
    if (
      session &&
      queryClient.isMutating({ mutationKey: CHECK_IN_MUTATION_OPTIONS.mutationKey }) === 0
    ) {
      replay.mutate(session);
    }
  });

  useEffect(() => {
    if (!isOnline || !hasQueuedCheckIns) {
      return;
    }
    replayIfIdle();
    const timer = setInterval(() => replayIfIdle(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [session, isOnline, hasQueuedCheckIns]);

  return null;
}
