import { AxiosError } from 'axios';
import { act, screen } from 'expo-router/testing-library';

import type { CheckInRequest } from '@/api/generated';
import { useCheckInQueueStore } from '@/stores/checkInQueueStore';
import { startSession } from '@/stores/sessionStore';
import { useFakeLocationStore } from '@dev/services/fakeLocation';
import { useFakeNetworkStore } from '@dev/services/fakeNetwork';
import { fakeApi, FakeHttpError } from '@test/fakeApi';
import { createCheckInResponse } from '@test/fixtures/checkins';
import { createEvent, createViewerState } from '@test/fixtures/events';
import {
  advanceTime,
  memberSession,
  pressButton,
  renderApp,
  restartApp,
  user,
} from '@test/renderApp';

const EVENT_URL = '/events/event-1';
const CHECK_IN_ROUTE = 'POST /events/event-1/checkin';
const QUEUED_TEXT = 'Check-in queued: Velvet Static';
const SENT_TEXT = 'You’re checked in to Velvet Static';

async function setConnection(connection: 'wifi' | 'wifi-without-internet' | 'offline') {
  await act(async () => useFakeNetworkStore.setState({ connection }));
}

async function openEvent() {
  fakeApi.respond('GET /events/event-1', createEvent({ viewer: createViewerState() }));
  await renderApp({ url: EVENT_URL, session: memberSession });
  await screen.findByRole('button', { name: 'Check in' });
}

async function queueCheckIn() {
  await openEvent();
  await setConnection('offline');
  await pressButton('Check in');
  await screen.findAllByText(QUEUED_TEXT);
}

function getSentTokens() {
  return fakeApi.getRequests(CHECK_IN_ROUTE).map((request) => request.authorization);
}

beforeEach(() => fakeApi.respond(CHECK_IN_ROUTE, createCheckInResponse()));

it('sends the captured position and time after reconnecting', async () => {
  await queueCheckIn();
  const queuedAt = Date.now();
  useFakeLocationStore.setState({ lat: 0 });
  await advanceTime(60_000);

  await setConnection('wifi');
  await screen.findByText(SENT_TEXT);

  const [body] = fakeApi.getRequests(CHECK_IN_ROUTE).map(({ body }) => body as CheckInRequest);
  expect(body.lat).toBe(52.5075);
  expect(Date.parse(body.capturedAt)).toBeLessThanOrEqual(queuedAt);
});

it('queues on Wi-Fi without internet', async () => {
  await openEvent();
  await setConnection('wifi-without-internet');

  await pressButton('Check in');

  expect(await screen.findAllByText(QUEUED_TEXT)).not.toHaveLength(0);
});

it('sends a queued check-in once after a restart', async () => {
  await queueCheckIn();
  await restartApp();

  await setConnection('wifi');
  await advanceTime(60_000);

  expect(getSentTokens()).toEqual(['Bearer member-token']);
});

it('sends a check-in again when the app closed during its request', async () => {
  fakeApi.respond(CHECK_IN_ROUTE, () => new Promise(() => {}));
  await openEvent();
  await pressButton('Check in');
  fakeApi.respond(CHECK_IN_ROUTE, createCheckInResponse());

  await restartApp();

  expect(await screen.findByText(SENT_TEXT)).toBeOnTheScreen();
});

it('keeps a check-in through a 401 and sends it after the next sign-in', async () => {
  await queueCheckIn();
  fakeApi.reject(CHECK_IN_ROUTE, 401, 'unauthorized');
  await setConnection('wifi');
  await advanceTime(1000);
  fakeApi.respond(CHECK_IN_ROUTE, createCheckInResponse());

  await act(async () => startSession({ ...memberSession, token: 'new-token' }));
  await advanceTime(1000);

  expect(getSentTokens()).toEqual(['Bearer member-token', 'Bearer new-token']);
});

it('sends a check-in only under the account that queued it', async () => {
  await queueCheckIn();
  await act(async () => startSession({ userId: 'other-id', token: 'other-token' }));
  await setConnection('wifi');
  await advanceTime(60_000);
  expect(screen.queryByText(QUEUED_TEXT)).not.toBeOnTheScreen();

  await act(async () => startSession(memberSession));
  await advanceTime(1000);

  expect(getSentTokens()).toEqual(['Bearer member-token']);
});

it('counts a duplicate as success after a lost response', async () => {
  fakeApi.respond(CHECK_IN_ROUTE, () => {
    fakeApi.reject(CHECK_IN_ROUTE, 409, 'already_checked_in');
    throw new AxiosError('timeout', AxiosError.ECONNABORTED);
  });
  await openEvent();

  await pressButton('Check in');

  expect(
    await screen.findByText(SENT_TEXT, {}, { timeout: 30_000, interval: 1000 }),
  ).toBeOnTheScreen();
  expect(useCheckInQueueStore.getState().checkIns).toEqual([]);
});

it('retries after a server error', async () => {
  fakeApi.reject(CHECK_IN_ROUTE, 503, 'service_unavailable');
  await openEvent();
  await pressButton('Check in');
  await screen.findAllByText(QUEUED_TEXT);
  fakeApi.respond(CHECK_IN_ROUTE, createCheckInResponse());

  await advanceTime(16_000);

  expect(screen.getByText(SENT_TEXT)).toBeOnTheScreen();
});

it('tries a later position when the first queued one is refused', async () => {
  fakeApi.respond(CHECK_IN_ROUTE, ({ body }) => {
    if ((body as CheckInRequest).lat !== 53) {
      throw new FakeHttpError(422, { code: 'outside_geofence', message: 'Too far away' });
    }
    return createCheckInResponse();
  });
  await queueCheckIn();
  useFakeLocationStore.setState({ lat: 53 });
  await pressButton('Check in');

  await setConnection('wifi');

  expect(await screen.findByText(SENT_TEXT)).toBeOnTheScreen();
});

describe('a late refusal', () => {
  beforeEach(async () => {
    await queueCheckIn();
    fakeApi.reject(CHECK_IN_ROUTE, 422, 'outside_geofence', 'Too far away');
    await setConnection('wifi');
    await screen.findAllByText('Too far away');
  });

  it('is still shown on Profile after a restart', async () => {
    await restartApp('/profile');

    expect(await screen.findByText('Too far away')).toBeOnTheScreen();
  });

  it('can be dismissed', async () => {
    await user.press(screen.getAllByRole('button', { name: 'Dismiss' })[0]);

    expect(screen.queryByText('Too far away')).not.toBeOnTheScreen();
  });
});
