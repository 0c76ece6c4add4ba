import { act, screen } from 'expo-router/testing-library';

import type { FollowedArtist, ViewerEventCard } from '@/api/generated';
import { useFakeNetworkStore } from '@dev/services/fakeNetwork';
import { createPage, fakeApi } from '@test/fakeApi';
import { createArtist, createEvent } from '@test/fixtures/events';
import { advanceTime, memberSession, pressButton, renderApp, restartApp } from '@test/renderApp';

const followedArtist: FollowedArtist = {
  ...createArtist({ id: 'artist-2', name: 'Juno Park' }),
  source: 'spotify',
  upcomingEventCount: 2,
};
const missedEvent = createEvent({ startsInHours: -100, mediaCount: 12 });

function renderAsMember(url = '/saved') {
  return renderApp({ url, session: memberSession });
}

function respondWithUpcomingEvent(event: ViewerEventCard) {
  fakeApi.respond('GET /me/saved-events', ({ query }) =>
    createPage(query.segment === 'upcoming' ? [event] : []),
  );
}

describe('Saved', () => {
  it('asks a guest to sign in', async () => {
    await renderApp({ url: '/saved' });

    expect(await screen.findByText('Sign in to see this')).toBeOnTheScreen();
  });

  it('prompts a new member to follow artists', async () => {
    fakeApi.respond('GET /me/followed-artists', createPage([]));

    await renderAsMember();

    expect(await screen.findByText('Follow your favourite artists')).toBeOnTheScreen();
  });

  it('keeps the suggestions after the first follow', async () => {
    fakeApi.respond('GET /me/followed-artists', createPage([]));
    fakeApi.respond('GET /artists', createPage([{ ...followedArtist, isFollowed: false }]));
    fakeApi.respond('PUT /artists/artist-2/follow', () => {
      fakeApi.respond('GET /me/followed-artists', createPage([followedArtist]));
      return null;
    });
    await renderAsMember();

    await pressButton('Follow Juno Park');
    await advanceTime(100);

    expect(screen.getByText('Trending artists')).toBeOnTheScreen();
  });

  it('opens a followed artist', async () => {
    fakeApi.respond('GET /me/followed-artists', createPage([followedArtist]));
    await renderAsMember();

    await pressButton('Juno Park');

    expect(fakeApi.getRequests('GET /artists/artist-2')).toHaveLength(1);
  });

  it('labels a cancelled show', async () => {
    respondWithUpcomingEvent(createEvent({ startsInHours: 100, status: 'cancelled' }));

    await renderAsMember();

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('shows a missed show with its photo count', async () => {
    fakeApi.respond('GET /me/missed-events', createPage([missedEvent]));

    await renderAsMember();

    expect(await screen.findByText('Berlin · 12 photos')).toBeOnTheScreen();
  });

  it('opens a saved show offline without having visited it', async () => {
    const event = createEvent({ startsInHours: 100, checkinCount: 3 });
    respondWithUpcomingEvent(event);
    fakeApi.respond('GET /events/event-1', event);
    await renderAsMember();
    await screen.findByText('Velvet Static');
    await advanceTime(100);
    await act(() => useFakeNetworkStore.setState({ connection: 'offline' }));

    await restartApp('/events/event-1');

    expect(await screen.findByText('3 fans checked in')).toBeOnTheScreen();
  });

  it('loads the lists on Retry after a server error', async () => {
    fakeApi.reject('GET /me/saved-events', 500);
    await renderAsMember();
    await screen.findByText('That didn’t load');
    respondWithUpcomingEvent(createEvent());

    await pressButton('Retry');

    expect(await screen.findByText('Velvet Static')).toBeOnTheScreen();
  });
});

describe('Following', () => {
  it('shows an artist’s upcoming shows and the source of the follow', async () => {
    fakeApi.respond('GET /me/followed-artists', createPage([followedArtist]));

    await renderAsMember('/followed-artists');

    expect(await screen.findByText('2 upcoming shows · From Spotify')).toBeOnTheScreen();
  });
});

describe('Shows you missed', () => {
  it('lists each show with its photo count', async () => {
    fakeApi.respond('GET /me/missed-events', createPage([missedEvent]));

    await renderAsMember('/missed-shows');

    expect(await screen.findByRole('button', { name: /^Velvet.*12 photos$/ })).toBeOnTheScreen();
  });

  it('explains an empty list', async () => {
    fakeApi.respond('GET /me/missed-events', createPage([]));

    await renderAsMember('/missed-shows');

    expect(await screen.findByText('You haven’t missed a thing')).toBeOnTheScreen();
  });
});
