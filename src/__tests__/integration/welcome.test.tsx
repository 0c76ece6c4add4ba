import { screen } from 'expo-router/testing-library';

import { createPage, fakeApi } from '@test/fakeApi';
import { createArtist } from '@test/fixtures/events';
import { memberSession, pressButton, renderApp, user } from '@test/renderApp';

async function renderStep(step) {
  await renderApp({ url: '/welcome', session: memberSession });
  for (let skipCount = 1; skipCount < step; skipCount++) {
    await pressButton('Skip');
  }
}

it('follows a trending artist', async () => {
  fakeApi.respond('GET /artists', createPage([createArtist()]));
  await renderStep(1);

  await pressButton('Follow Velvet Static');

  expect(fakeApi.getRequests('PUT /artists/artist-1/follow')).toHaveLength(1);
});

it('finds an artist by name', async () => {
  fakeApi.respond('GET /search/artists', createPage([createArtist({ name: 'Björk' })]));
  await renderStep(1);

  await user.type(screen.getByLabelText('Search artists'), 'bjork');

  expect(await screen.findByRole('button', { name: 'Follow Björk' })).toBeOnTheScreen();
});

it('stores the chosen home city', async () => {
  const city = { name: 'Lisbon', lat: 38.7, lng: -9.1 };
  fakeApi.respond(
    'GET /cities',
    createPage([{ ...city, id: 1, region: null, countryName: 'Portugal' }]),
  );
  await renderStep(2);
  await pressButton('Choose your city');
  await user.type(screen.getByLabelText('City name'), 'lis');

  await pressButton('Lisbon, Portugal');

  expect(fakeApi.getRequests('PATCH /me')[0].body).toEqual({ homeCity: city });
});

it('opens the scan from the last step', async () => {
  await renderStep(3);

  await pressButton(/^Find my concerts/);

  expect(screen).toHavePathname('/import');
});

it('closes after the last step', async () => {
  await renderStep(3);

  await pressButton('Maybe later');

  expect(screen).toHavePathname('/');
});
