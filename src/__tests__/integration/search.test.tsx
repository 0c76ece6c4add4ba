import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createPage, fakeApi } from '@test/fakeApi';
import { createSearchResults } from '@test/fixtures/discovery';
import { createArtist, createEvent, createVenue } from '@test/fixtures/events';
import { chooseInPicker } from '@test/pickers';
import { advanceTime, pressButton, renderApp, restartApp } from '@test/renderApp';

// The search bar's `setText` is a command to a native view, which Jest does not have.
jest.mock('react-native-screens/src/fabric/SearchBarNativeComponent', () => ({
  __esModule: true,
  default: 'RNSSearchBar',
  Commands: { setText: jest.fn() },
}));

const url = '/search';
const results = createSearchResults({
  artists: [createArtist({ name: 'Nirvana', disambiguation: 'US grunge band' })],
  events: [createEvent({ title: 'Nevermind Tour' })],
  venues: [
    createVenue({ name: 'Capitol Theatre', city: 'Passaic', region: 'New Jersey', country: 'US' }),
  ],
  hasMoreEvents: true,
});

async function typeText(text: string) {
  if (Platform.OS === 'android') {
    await fireEvent.changeText(screen.getByLabelText('Artists, shows and venues'), text);
    return;
  }
  const [searchBar] = screen.container.queryAll((element) => element.type === 'RNSSearchBar');
  await fireEvent(searchBar, 'changeText', { nativeEvent: { text } });
}

async function searchFor(text: string) {
  await typeText(text);
  await advanceTime(300);
}

function getLastQuery(route = 'GET /search') {
  return fakeApi.getRequests(route).at(-1)?.query;
}

beforeEach(async () => {
  fakeApi.respond('GET /search', results);
  await renderApp({ url });
});

it('sends one trimmed request after typing pauses', async () => {
  await typeText('n');
  await typeText('nir');

  await searchFor(' nirvana ');

  expect(fakeApi.getRequests('GET /search').map(({ query }) => query.q)).toEqual(['nirvana']);
});

it.each([
  ['Nirvana, US grunge band', '/artists/artist-1'],
  [/^Nevermind Tour/, '/events/event-1'],
  ['Capitol Theatre, Passaic · New Jersey · US', '/venues/venue-1'],
])('opens the result %s', async (name, expectedPath) => {
  await searchFor('nirvana');

  await pressButton(name);

  expect(screen).toHavePathname(expectedPath);
});

it('does not let a slow response replace a newer one', async () => {
  fakeApi.respond('GET /search', async ({ query }) => {
    await new Promise((resolve) => setTimeout(resolve, query.q === 'slow' ? 5000 : 0));
    return createSearchResults({ artists: [createArtist({ name: `Result for ${query.q}` })] });
  });
  await searchFor('slow');
  await searchFor('fast');

  await advanceTime(6000);

  expect(screen.getByText('Result for fast')).toBeOnTheScreen();
});

it('filters events by type', async () => {
  await searchFor('nirvana');

  await pressButton('Festivals');

  expect(getLastQuery()).toEqual({ q: 'nirvana', type: 'festival' });
});

it('filters events by a date range', async () => {
  jest.setSystemTime(new Date(2027, 2, 10));
  await searchFor('nirvana');

  await pressButton('Shows from');
  await chooseInPicker('2027-03-05');
  await pressButton('Shows until');
  await chooseInPicker('2027-03-20');

  expect(getLastQuery()).toEqual({ q: 'nirvana', dateFrom: '2027-03-05', dateTo: '2027-03-20' });
});

it('offers to clear filters that leave no events', async () => {
  fakeApi.respond('GET /search', ({ query }) => (query.type ? createSearchResults() : results));
  await searchFor('nirvana');
  await pressButton('Festivals');

  await pressButton('Clear filters');

  expect(await screen.findByText('Nevermind Tour')).toBeOnTheScreen();
});

it('keeps the query and the filters on "See all"', async () => {
  fakeApi.respond('GET /search/events', createPage([createEvent({ title: 'In Utero Tour' })]));
  await searchFor('100% & more');
  await pressButton('Concerts');

  await pressButton('See all events');

  expect(await screen.findByText('In Utero Tour')).toBeOnTheScreen();
  expect(getLastQuery('GET /search/events')).toEqual({ q: '100% & more', type: 'concert' });
});

it('names the query when nothing matches', async () => {
  fakeApi.respond('GET /search', createSearchResults());

  await searchFor('zzz');

  expect(await screen.findByText('Nothing for “zzz”')).toBeOnTheScreen();
});

it('searches again on Retry after a server error', async () => {
  fakeApi.reject('GET /search', 500);
  await searchFor('nirvana');
  await screen.findByText('That didn’t load');
  fakeApi.respond('GET /search', results);

  await pressButton('Retry');

  expect(await screen.findByText('Nevermind Tour')).toBeOnTheScreen();
});

describe('recent searches', () => {
  beforeEach(async () => {
    await searchFor('nirvana');
    await pressButton(/^Nevermind Tour/);
    await restartApp(url);
  });

  it('repeats a search that led to a result', async () => {
    await pressButton('nirvana');

    expect(await screen.findByText('Nevermind Tour')).toBeOnTheScreen();
  });

  it('removes one search', async () => {
    await pressButton('Remove nirvana from recent searches');

    expect(screen.queryByText('nirvana')).not.toBeOnTheScreen();
  });
});
