import { fireEvent, screen } from 'expo-router/testing-library';

import { createPage, fakeApi } from '@test/fakeApi';
import { createArtist, createVenue } from '@test/fixtures/events';
import { renderApp } from '@test/renderApp';

it('loads the next page of artists at the end of the list', async () => {
  fakeApi.respond('GET /search/artists', ({ query }) =>
    query.cursor === 'page-2'
      ? createPage([createArtist({ id: 'artist-2', name: 'Velvet Morning' })])
      : createPage([createArtist()], 'page-2'),
  );
  await renderApp({ url: '/search-results?q=velvet&group=artists' });

  await fireEvent(await screen.findByText('Velvet Static'), 'endReached');

  expect(await screen.findByText('Velvet Morning')).toBeOnTheScreen();
});

it('lists venues of one name with their cities', async () => {
  const venues = ['Passaic', 'Port Chester'].map((city) =>
    createVenue({ id: city, name: 'Capitol Theatre', city, region: null, country: 'US' }),
  );
  fakeApi.respond('GET /search/venues', createPage(venues));

  await renderApp({ url: '/search-results?q=capitol&group=venues' });

  expect(await screen.findByText('Passaic · US')).toBeOnTheScreen();
  expect(screen.getByText('Port Chester · US')).toBeOnTheScreen();
});

it('ignores the invalid parameters of a link', async () => {
  await renderApp({ url: '/search-results?q=kiss&group=albums&type=opera&dateFrom=2027-13-45' });

  expect(fakeApi.getRequests('GET /search/events')[0].query).toEqual({ q: 'kiss' });
});
