import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { EventDetail } from '@/api/generated';
import { showToast } from '@/components/toast';
import { useMemberAction } from '@/features/auth/useMemberAction';
import { locateDevice } from '@/features/location/locateDevice';
import { useServices } from '@/services';
import { removeQueuedCheckIn } from '@/stores/checkInQueueStore';
import { useSession, type Session } from '@/stores/sessionStore';
import { playSuccessHaptic } from '@/utils/haptics';

import { CHECK_IN_MUTATION_OPTIONS, enqueueCheckIn, sendQueuedCheckIn } from './checkInQueue';
import { useCheckInResultStore } from './checkInResultStore';

export type CheckInFailure =
  | { type: 'permissionDenied' | 'approximatePermission' | 'noPosition' }
  | { type: 'refused'; message: string };

interface CheckInControls {
  checkIn: () => void;
  isPending: boolean;
  /** Why the last press did not check in. A queued check-in is not a failure. */
  failure: CheckInFailure | null;
}

export function useCheckIn(event: EventDetail): CheckInControls {
  const { t } = useTranslation();
  const { location } = useServices();
  const router = useRouter();
  const queryClient = useQueryClient();
  const session = useSession();

  async function sendCheckIn(memberSession: Session): Promise<CheckInFailure | null> {
    const outcome = await sendQueuedCheckIn(memberSession, event.id);
    switch (outcome?.type) {
      case 'refused':
        // The member sees this refusal at once, so it does not have to be kept.
        removeQueuedCheckIn({ userId: memberSession.userId, eventId: event.id });
        return outcome;
      case 'duplicate':
        void queryClient.invalidateQueries();
        showToast(t('checkins.alreadyCheckedIn'));
        break;
      case 'created':
        void queryClient.invalidateQueries();
        playSuccessHaptic();
        useCheckInResultStore.setState({ result: { event, response: outcome.response } });
        router.push('/checked-in');
        break;
    }
    return null;
  }

  async function captureAndSend(memberSession: Session): Promise<CheckInFailure | null> {
    const permission = await location.requestPermission();
    if (permission !== 'precise') {
      return { type: permission === 'approximate' ? 'approximatePermission' : 'permissionDenied' };
    }
    const position = await locateDevice(location);
    if (!position) {
      return { type: 'noPosition' };
    }
    const { lat, lng, isMocked, timestamp } = position;
    enqueueCheckIn(memberSession, event, {
      lat,
      lng,
      isMocked,
      capturedAt: new Date(timestamp).toISOString(),
    });
    return sendCheckIn(memberSession);
  }

  const mutation = useMutation({ ...CHECK_IN_MUTATION_OPTIONS, mutationFn: captureAndSend });
  const checkIn = useMemberAction(() => {
    if (session) {
      mutation.mutate(session);
    }
  });

  return { checkIn, isPending: mutation.isPending, failure: mutation.data ?? null };
}
