import { act, fireEvent, screen } from 'expo-router/testing-library';

import { useFakeNetworkStore } from '@dev/services/fakeNetwork';
import { createPage, fakeApi } from '@test/fakeApi';
import { createEvent } from '@test/fixtures/events';
import { pressButton, renderApp, restartApp, user, withinTab } from '@test/renderApp';

const liveEvent = createEvent({ mediaCount: 12 });
const upcomingEvent = createEvent({ id: 'event-2', title: 'Juno Park', startsInHours: 100 });
const pastEvent = createEvent({ id: 'event-3', title: 'Glass Harbour', startsInHours: -100 });

it('shows the artist, venue, live state and photo count of an event', async () => {
  fakeApi.respond('GET /events', createPage([liveEvent]));

  await renderApp();

  expect(
    await screen.findByRole('button', {
      name: 'Velvet Static, Astra · Berlin, Live now · 12 photos',
    }),
  ).toBeOnTheScreen();
});

it('opens an event when its row is pressed', async () => {
  fakeApi.respond('GET /events', createPage([liveEvent, upcomingEvent]));
  await renderApp();

  await pressButton(/^Juno Park/);

  expect(fakeApi.getRequests('GET /events/event-2')).toHaveLength(1);
});

it('lists past events on the Past segment', async () => {
  fakeApi.respond('GET /events', ({ query }) =>
    createPage(query.segment === 'past' ? [pastEvent] : [liveEvent]),
  );
  await renderApp();

  await user.press(await screen.findByRole('tab', { name: 'Past' }));

  expect(await screen.findByText('Glass Harbour')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  fakeApi.respond('GET /events', ({ query }) =>
    query.cursor === 'page-2' ? createPage([upcomingEvent]) : createPage([liveEvent], 'page-2'),
  );
  await renderApp();

  await fireEvent(await screen.findByText('Velvet Static'), 'endReached');

  expect(await screen.findByText('Juno Park')).toBeOnTheScreen();
});

it('shows placeholders while the events load', async () => {
  await renderApp();

  expect(withinTab('Popular').getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('offers to add a show when there are none', async () => {
  fakeApi.respond('GET /events', createPage([]));

  await renderApp();

  expect(await screen.findByText('No upcoming shows yet')).toBeOnTheScreen();
});

it('loads the events on Retry after a server error', async () => {
  fakeApi.reject('GET /events', 500);
  await renderApp();
  await screen.findByText('That didn’t load');
  fakeApi.respond('GET /events', createPage([liveEvent]));

  await pressButton('Retry');

  expect(await screen.findByText('Velvet Static')).toBeOnTheScreen();
});

it('shows cached events after a restart without a network', async () => {
  fakeApi.respond('GET /events', createPage([liveEvent]));
  await renderApp();
  await screen.findByText('Velvet Static');
  await act(() => useFakeNetworkStore.setState({ connection: 'offline' }));

  await restartApp();

  expect(screen.getByText('Velvet Static')).toBeOnTheScreen();
});

it('opens the artist from the long-press menu', async () => {
  fakeApi.respond('GET /events', createPage([liveEvent]));
  await renderApp();
  await user.longPress(await screen.findByRole('button', { name: /^Velvet Static/ }));

  await pressButton('Go to Velvet Static');

  expect(screen).toHavePathname('/artists/artist-1');
});
