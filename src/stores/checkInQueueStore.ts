import type { CheckInRequest } from '@/api/generated';

import { createPersistedStore } from './createPersistedStore';
import { useSession } from './sessionStore';

/** A member's check-in to one event that the server has not accepted yet. */
export interface QueuedCheckIn {
  userId: string;
  eventId: string;
  eventTitle: string;
  /**
   * Each press's position and time, oldest first. An offline phone cannot know which one the
   * server will accept, so a later press adds to the earlier ones.
   */
  requests: CheckInRequest[];
  /** The server's reason, once it has refused the last request. */
  refusalMessage: string | null;
}

export type QueuedCheckInKey = Pick<QueuedCheckIn, 'userId' | 'eventId'>;

export const useCheckInQueueStore = createPersistedStore<{ checkIns: QueuedCheckIn[] }>(
  { name: 'check-in-queue', version: 1 },
  { checkIns: [] },
);

function hasKey(checkIn: QueuedCheckIn, key: QueuedCheckInKey): boolean {
  return checkIn.userId === key.userId && checkIn.eventId === key.eventId;
}

export function findQueuedCheckIn(key: QueuedCheckInKey): QueuedCheckIn | undefined {
  return useCheckInQueueStore.getState().checkIns.find((checkIn) => hasKey(checkIn, key));
}

/** Adds `checkIn`, or replaces the one for the same member and event. */
export function saveQueuedCheckIn(checkIn: QueuedCheckIn): void {
  useCheckInQueueStore.setState(({ checkIns }) => ({
    checkIns: [...checkIns.filter((other) => !hasKey(other, checkIn)), checkIn],
  }));
}

export function removeQueuedCheckIn(key: QueuedCheckInKey): void {
  useCheckInQueueStore.setState(({ checkIns }) => ({
    checkIns: checkIns.filter((checkIn) => !hasKey(checkIn, key)),
  }));
}

export function clearCheckInQueue(userId: string): void {
  useCheckInQueueStore.setState(({ checkIns }) => ({
    checkIns: checkIns.filter((checkIn) => checkIn.userId !== userId),
  }));
}

/** The signed-in member's waiting and refused check-ins. */
export function useQueuedCheckIns(): QueuedCheckIn[] {
  const session = useSession();
  const checkIns = useCheckInQueueStore((state) => state.checkIns);
  return checkIns.filter((checkIn) => checkIn.userId === session?.userId);
}

/** The number of the signed-in member's check-ins that are still to be sent. */
export function useQueuedCheckInCount(): number {
  return useQueuedCheckIns().filter((checkIn) => checkIn.refusalMessage === null).length;
}
