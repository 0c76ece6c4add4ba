import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { emitServerMessage } from '@dev/services/fakeWebSocket';
import { createPage, fakeApi } from '@test/fakeApi';
import { createEvent } from '@test/fixtures/events';
import { advanceTime, renderApp } from '@test/renderApp';

const MEDIA_ROUTE = 'GET /events/event-1/media';
const eventId = 'event-1';

beforeEach(async () => {
  fakeApi.respond('GET /events/event-1', createEvent({ checkinCount: 5 }));
  fakeApi.respond(MEDIA_ROUTE, createPage([]));
  await renderApp({ url: '/events/event-1' });
  await screen.findByText('5 fans checked in');
  await act(async () => emitServerMessage({ type: 'subscribed', eventId }));
});

it('shows a new check-in count without a request', async () => {
  await act(async () =>
    emitServerMessage({ type: 'event_counts', eventId, checkinCount: 6, mediaCount: 0 }),
  );

  expect(await screen.findByText('6 fans checked in')).toBeOnTheScreen();
  expect(fakeApi.getRequests('GET /events/event-1')).toHaveLength(1);
});

it('refetches the media twice for a burst of changes', async () => {
  fakeApi.requests = [];

  for (let index = 0; index < 20; index++) {
    await act(async () => emitServerMessage({ type: 'event_media_changed', eventId }));
    await advanceTime(100);
  }
  await advanceTime(10_000);

  expect(fakeApi.getRequests(MEDIA_ROUTE)).toHaveLength(2);
});

it('refetches what it missed after a reconnect', async () => {
  fakeApi.respond('GET /events/event-1', createEvent({ checkinCount: 40 }));

  await act(async () => emitServerMessage({ type: 'subscribed', eventId }));

  expect(await screen.findByText('40 fans checked in')).toBeOnTheScreen();
});

it('refetches what it missed while a sheet covered the screen', async () => {
  await act(async () => router.push('/points'));
  fakeApi.respond('GET /events/event-1', createEvent({ checkinCount: 40 }));

  await act(async () => router.back());
  await act(async () => emitServerMessage({ type: 'subscribed', eventId }));

  expect(await screen.findByText('40 fans checked in')).toBeOnTheScreen();
});
