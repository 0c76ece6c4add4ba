import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { CatalogueEntry } from '@/api/generated';
import { useFakeNetworkStore } from '@dev/services/fakeNetwork';
import { createPage, fakeApi } from '@test/fakeApi';
import {
  createCatalogueArtist,
  createCatalogueCity,
  createCatalogueEntry,
  createCatalogueSummary,
} from '@test/fixtures/catalogue';
import { createEvent } from '@test/fixtures/events';
import { chooseInPicker } from '@test/pickers';
import {
  advanceTime,
  memberSession,
  pressButton,
  renderApp,
  restartApp,
  user,
} from '@test/renderApp';

async function openCatalogue(entries: CatalogueEntry[] = [createCatalogueEntry()]) {
  fakeApi.respond('GET /catalogue', ({ query }) => createPage(query.q ? [] : entries));
  fakeApi.respond('GET /catalogue/summary', createCatalogueSummary({ eventCount: entries.length }));
  await renderApp({ url: '/catalogue', session: memberSession });
}

async function openView(name: string) {
  // Leaderboards is mounted too, and also has an Artists tab.
  const tabs = await screen.findAllByRole('tab', { name });
  await user.press(tabs.at(-1)!);
}

async function typeSearch(text: string) {
  await screen.findByRole('tab', { name: 'Years' });
  const [searchBar] = screen.container.queryAll(
    ({ type, props }) =>
      type === 'RNSSearchBar' && props.placeholder === 'Artist, venue, city or note',
  );
  await fireEvent(searchBar!, 'changeText', { nativeEvent: { text } });
  await advanceTime(500);
}

function getLastQuery() {
  return fakeApi.getRequests('GET /catalogue').at(-1)?.query;
}

it('asks a guest to sign in', async () => {
  await renderApp({ url: '/catalogue' });

  expect(await screen.findByText('Sign in to see this')).toBeOnTheScreen();
});

it('tells a new member to check in', async () => {
  await openCatalogue([]);

  expect(await screen.findByText('No events yet — check in at your next show')).toBeOnTheScreen();
});

it('shows the totals', async () => {
  await openCatalogue();

  expect(await screen.findByText('1 show · 3 artists · 1 country')).toBeOnTheScreen();
});

it('describes the month dots of a year to screen readers', async () => {
  await openCatalogue();

  expect(await screen.findByLabelText('2024, 2 shows, March: 2')).toBeOnTheScreen();
});

it('gives each year one heading when time zones interleave them', async () => {
  await openCatalogue(
    [2024, 2023, 2024].map((year, index) =>
      createCatalogueEntry({ year, event: createEvent({ id: `event-${index}` }) }),
    ),
  );

  expect(await screen.findAllByText('2024')).toHaveLength(1);
});

it('shows the date in the time zone of the venue', async () => {
  const event = createEvent({ startsAt: '2023-12-31T15:30:00Z', timeZone: 'Asia/Tokyo' });

  await openCatalogue([createCatalogueEntry({ event })]);

  expect(await screen.findByText(/^(1 Jan|Jan 1)$/)).toBeOnTheScreen();
});

it('marks a check-in as verified', async () => {
  await openCatalogue([createCatalogueEntry({ isVerified: true })]);

  expect(await screen.findByRole('button', { name: /^Velvet Static, Verified/ })).toBeOnTheScreen();
});

it.each([
  [1, null, /^FIRST SHOW · /],
  [50, null, /^50TH SHOW · /],
  [10, 'Velvet Static', /^10TH TIME · /],
  [5, 'Juno Park', /^5TH TIME SEEING JUNO PARK · /],
])('labels milestone %i of artist %s', async (ordinal, artistName, expectedText) => {
  await openCatalogue([createCatalogueEntry({ milestones: [{ ordinal, artistName }] })]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens an event when its entry is pressed', async () => {
  await openCatalogue();

  await pressButton(/^Velvet Static/);

  expect(fakeApi.getRequests('GET /events/event-1')).toHaveLength(1);
});

it('filters by verified entries', async () => {
  await openCatalogue();
  await pressButton('Show filters');

  await pressButton('Verified');

  expect(getLastQuery()).toEqual({ isVerified: 'true' });
});

it('filters by year', async () => {
  await openCatalogue();
  await pressButton('Show filters');
  await pressButton('All years');

  await chooseInPicker('2024');

  expect(getLastQuery()).toEqual({ year: '2024' });
});

it('restores the list when a search without results is cleared', async () => {
  await openCatalogue();
  await typeSearch('no such band');

  await pressButton('Clear search and filters');

  expect(await screen.findByText('Velvet Static')).toBeOnTheScreen();
});

it('lists the shows of an artist from the grid', async () => {
  fakeApi.respond('GET /catalogue/artists', createPage([createCatalogueArtist()]));
  await openCatalogue();
  await openView('Artists');

  await pressButton('Velvet Static, 4 shows');

  expect(getLastQuery()).toEqual({ artistId: 'artist-1' });
});

it('lists the shows of a city from its pin', async () => {
  fakeApi.respond('GET /catalogue/cities', createPage([createCatalogueCity()]));
  await openCatalogue();
  await openView('Cities');

  await pressButton('Köln on the map, 3 shows');

  expect(getLastQuery()).toEqual({ cityId: 'city-1' });
});

it('lists a city that has no position', async () => {
  const city = createCatalogueCity({ lat: null, lng: null });
  fakeApi.respond('GET /catalogue/cities', createPage([city]));
  await openCatalogue();

  await openView('Cities');

  expect(await screen.findByRole('button', { name: /^Köln, .*3 shows/ })).toBeOnTheScreen();
});

it('offers Retry when the list fails to load', async () => {
  fakeApi.reject('GET /catalogue', 500);

  await renderApp({ url: '/catalogue', session: memberSession });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('shows the stored entries after an offline restart', async () => {
  await openCatalogue();
  await screen.findByText('Velvet Static');
  await act(async () => useFakeNetworkStore.setState({ connection: 'offline' }));

  await restartApp('/catalogue');

  expect(await screen.findByText('Velvet Static')).toBeOnTheScreen();
});
