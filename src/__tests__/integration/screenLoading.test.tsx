import { act, screen } from 'expo-router/testing-library';

import { createPage, fakeApi } from '@test/fakeApi';
import { createCatalogueEntry, createCatalogueSummary } from '@test/fixtures/catalogue';
import { createFanLeaderboard } from '@test/fixtures/checkins';
import { createNearbyEvent, createVenuePin } from '@test/fixtures/discovery';
import { createArtist, createEvent, createVenue, createViewerState } from '@test/fixtures/events';
import { createGalleryItem, createPublicItem } from '@test/fixtures/media';
import { createStats } from '@test/fixtures/stats';
import { createUser } from '@test/fixtures/users';
import { advanceTime, memberSession, renderApp, restartApp } from '@test/renderApp';

const MAX_ROUND_TRIP_COUNT = 2;

const event = createEvent({ viewer: createViewerState() });
const artist = createArtist();
const shareUrl = 'https://houselights.test/link';

const RESPONSES = {
  '/artists': createPage([artist]),
  '/artists/artist-1': { ...artist, trendScore: 0, rank: null, shareUrl, viewer: null },
  '/artists/artist-1/events': createPage([event]),
  '/artists/artist-1/media': createPage([createPublicItem()]),
  '/catalogue': createPage([createCatalogueEntry()]),
  '/catalogue/anniversaries': createPage([]),
  '/catalogue/stats': createStats(2020, [3, 4]),
  '/catalogue/summary': createCatalogueSummary(),
  '/events': createPage([event]),
  '/events/event-1': event,
  '/events/event-1/media': createPage([createPublicItem()]),
  '/leaderboards/artists': createPage([{ rank: 1, checkinCount: 4, artist }]),
  '/leaderboards/fans': createFanLeaderboard(),
  '/me': createUser(),
  '/me/followed-artists': createPage([{ ...artist, source: 'manual', upcomingEventCount: 1 }]),
  '/me/missed-events': createPage([event]),
  '/me/notification-settings': { disabledKinds: [] },
  '/me/notifications/summary': { unreadCount: 0 },
  '/me/saved-events': createPage([event]),
  '/media': createPage([createGalleryItem()]),
  '/media/counts': { all: 1, shared: 0, private: 1, videos: 0, unmatched: 0 },
  '/nearby/events': createPage([createNearbyEvent()]),
  '/nearby/map': { eventCount: 1, venues: [createVenuePin()] },
  '/venues/venue-1': { ...createVenue(), countryName: 'Germany', picture: null, shareUrl },
  '/venues/venue-1/events': createPage([event]),
};

/** Each screen, with a text that only a response supplies. */
const SCREENS: [string, string][] = [
  ['/', 'Velvet Static'],
  ['/discover', 'Velvet Static'],
  ['/search', 'Velvet Static'],
  ['/leaderboards', 'Velvet Static'],
  ['/leaderboards?artistId=artist-1', 'Velvet Static'],
  ['/profile', 'Sam Rivera'],
  ['/events/event-1', 'Velvet Static'],
  ['/artists/artist-1', 'Velvet Static'],
  ['/venues/venue-1', 'Astra'],
  ['/catalogue', 'Velvet Static'],
  ['/gallery', createGalleryItem().event.title],
  ['/saved', 'Velvet Static'],
  ['/stats', 'Velvet Static'],
];

let pendingResponses: (() => void)[] = [];

/** Answers every request in flight, until the answers cause no new one. Counts those rounds. */
async function answerRequests() {
  let roundTripCount = 0;
  await advanceTime(1000);
  while (pendingResponses.length > 0) {
    roundTripCount += 1;
    await act(() => pendingResponses.splice(0).forEach((respond) => respond()));
    await advanceTime(1000);
  }
  return roundTripCount;
}

function listUnansweredRoutes() {
  const routes = fakeApi.requests.map(({ route }) => route);
  return routes.filter((route) => !(route.replace('GET ', '') in RESPONSES));
}

beforeEach(() => {
  pendingResponses = [];
  for (const [path, body] of Object.entries(RESPONSES)) {
    fakeApi.respond(
      `GET ${path}`,
      () => new Promise((resolve) => pendingResponses.push(() => resolve(body))),
    );
  }
});

describe.each(SCREENS)('%s', (url, text) => {
  it(`loads in at most ${MAX_ROUND_TRIP_COUNT} sequential requests`, async () => {
    await renderApp({ url, session: memberSession });

    const roundTripCount = await answerRequests();

    expect(listUnansweredRoutes()).toEqual([]);
    expect(screen.getAllByText(text)).not.toHaveLength(0);
    expect(roundTripCount).toBeLessThanOrEqual(MAX_ROUND_TRIP_COUNT);
  });

  it('renders from the cache after a restart, before any response', async () => {
    await renderApp({ url, session: memberSession });
    await answerRequests();

    await restartApp(url);

    expect(screen.getAllByText(text)).not.toHaveLength(0);
  });
});

it('opens a saved event from the cache although no screen has shown it', async () => {
  await renderApp({ url: '/profile', session: memberSession });
  await answerRequests();

  await restartApp('/events/event-1');

  expect(screen.getAllByText('Velvet Static')).not.toHaveLength(0);
});
