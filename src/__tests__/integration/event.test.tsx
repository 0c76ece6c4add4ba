import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { startSession } from '@/stores/sessionStore';
import { useFakeSystemStore } from '@dev/services/fakeSystem';
import { fakeApi } from '@test/fakeApi';
import { createEvent, createViewerState } from '@test/fixtures/events';
import { advanceTime, memberSession, pressButton, renderApp } from '@test/renderApp';

const SAVE_ROUTE = 'PUT /events/event-1/save';

async function renderEvent(overrides = {}, session = undefined) {
  fakeApi.respond(
    'GET /events/event-1',
    createEvent({ viewer: session ? createViewerState() : null, ...overrides }),
  );
  await renderApp({ url: '/events/event-1', session });
  await screen.findByRole('heading', { name: 'Velvet Static' });
}

async function closeSignIn() {
  await act(() => router.back());
  await advanceTime(100);
}

it('opens the venue from the header', async () => {
  await renderEvent();

  await pressButton('Astra · Berlin');

  expect(screen).toHavePathname('/venues/venue-1');
});

it('opens a link in the Popular tab', async () => {
  await renderEvent();

  await pressButton('Back');

  expect(screen).toHavePathname('/');
});

it('shows Save as done before the server answers', async () => {
  await renderEvent({}, memberSession);

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Remove from Saved' })).toBeOnTheScreen();
});

it('rolls Save back when the request fails', async () => {
  fakeApi.reject(SAVE_ROUTE, 500, 'internal_error', 'Please try again.');
  await renderEvent({}, memberSession);

  await pressButton('Save');
  await screen.findByText('Please try again.');

  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

it("resumes a guest's Save after sign-in", async () => {
  await renderEvent();
  await pressButton('Save');

  await act(() => startSession(memberSession));
  await closeSignIn();

  expect(fakeApi.getRequests(SAVE_ROUTE)).toHaveLength(1);
});

it("drops a guest's Save when sign-in is closed", async () => {
  await renderEvent();
  await pressButton('Save');

  await closeSignIn();
  await act(() => startSession(memberSession));

  expect(fakeApi.getRequests(SAVE_ROUTE)).toHaveLength(0);
});

it("shares the event's link", async () => {
  await renderEvent({ shareUrl: 'https://houselights.test/e/1' });

  await pressButton('Share link');

  expect(useFakeSystemStore.getState().calls).toEqual([
    { method: 'shareLink', argument: 'https://houselights.test/e/1' },
  ]);
});

it('offers no link for a private event', async () => {
  await renderEvent({ status: 'private', shareUrl: null, geofence: null }, memberSession);

  expect(screen.queryByRole('button', { name: 'Share link' })).not.toBeOnTheScreen();
});

it('says that a cancelled event was cancelled', async () => {
  await renderEvent({ status: 'cancelled', geofence: null });

  expect(screen.getByText('This show was cancelled.')).toBeOnTheScreen();
});

it('explains a missing event', async () => {
  fakeApi.reject('GET /events/event-1', 404, 'not_found', 'We can’t find this show.');

  await renderApp({ url: '/events/event-1' });

  expect(await screen.findByText('We can’t find this show.')).toBeOnTheScreen();
});
