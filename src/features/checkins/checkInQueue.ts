import { formatBearerHeader } from '@/api/client';
import { getErrorCode, getErrorMessage, getErrorStatus } from '@/api/errors';
import { createCheckin, type CheckInRequest, type CheckInResponse } from '@/api/generated';
import {
  findQueuedCheckIn,
  removeQueuedCheckIn,
  saveQueuedCheckIn,
} from '@/stores/checkInQueueStore';
import { getSession, type Session } from '@/stores/sessionStore';

export type CheckInOutcome =
  | { type: 'created'; response: CheckInResponse }
  | { type: 'duplicate' }
  | { type: 'refused'; message: string }
  | { type: 'queued' };

export const CHECK_IN_MUTATION_OPTIONS = {
  mutationKey: ['check-in'],
  // Mutations in one scope run in turn, so a press and a replay never send the same request.
  scope: { id: 'check-in' },
  // Most outcomes change nothing, so each caller invalidates the cache only after a success.
  meta: { isReadOnly: true },
};

const REFUSAL_STATUSES = [404, 422];

async function sendRequest(
  session: Session,
  eventId: string,
  request: CheckInRequest,
): Promise<CheckInOutcome> {
  try {
    const { data } = await createCheckin({
      path: { event_id: eventId },
      body: request,
      // The account can change while the request is being prepared.
      headers: { Authorization: formatBearerHeader(session.token) },
    });
    return { type: 'created', response: data };
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'already_checked_in') {
      return { type: 'duplicate' };
    }
    // A status without a code comes from a proxy, not from the API.
    const isRefusal = code !== undefined && REFUSAL_STATUSES.includes(getErrorStatus(error) ?? 0);
    return isRefusal ? { type: 'refused', message: getErrorMessage(error) } : { type: 'queued' };
  }
}

/** Stores a request before it is sent, so that closing the app cannot lose it. */
export function enqueueCheckIn(
  session: Session,
  event: { id: string; title: string },
  request: CheckInRequest,
): void {
  const key = { userId: session.userId, eventId: event.id };
  const earlierRequests = findQueuedCheckIn(key)?.requests ?? [];
  saveQueuedCheckIn({
    ...key,
    eventTitle: event.title,
    requests: [...earlierRequests, request],
    refusalMessage: null,
  });
}

/** Sends the event's stored requests until one is accepted. Returns null if there were none. */
export async function sendQueuedCheckIn(
  session: Session,
  eventId: string,
): Promise<CheckInOutcome | null> {
  const key = { userId: session.userId, eventId };
  const request = findQueuedCheckIn(key)?.requests[0];
  if (!request || getSession()?.token !== session.token) {
    return null;
  }

  const outcome = await sendRequest(session, eventId, request);
  // The entry can gain a request, or be cleared, while the response is awaited.
  const checkIn = findQueuedCheckIn(key);
  if (!checkIn || outcome.type === 'queued') {
    return outcome;
  }
  if (outcome.type !== 'refused') {
    removeQueuedCheckIn(key);
    return outcome;
  }
  const requests = checkIn.requests.slice(1);
  saveQueuedCheckIn({
    ...checkIn,
    requests,
    refusalMessage: requests.length === 0 ? outcome.message : null,
  });
  return requests.length === 0 ? outcome : sendQueuedCheckIn(session, eventId);
}
