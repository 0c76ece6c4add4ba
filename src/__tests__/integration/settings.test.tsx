import { screen, waitFor } from 'expo-router/testing-library';

import { getSession } from '@/stores/sessionStore';
import { useFakeSystemStore } from '@dev/services/fakeSystem';
import { createPage, fakeApi } from '@test/fakeApi';
import { createUser } from '@test/fixtures/users';
import { memberSession, pressButton, renderApp, user } from '@test/renderApp';
import { typeInto } from '@test/typeInto';

function renderSettings(path = '') {
  return renderApp({ url: `/settings${path}`, session: memberSession });
}

beforeEach(() => {
  let member = createUser();
  fakeApi.respond('GET /me', () => member);
  fakeApi.respond('PATCH /me', ({ body }) => (member = { ...member, ...(body as object) }));
});

it('offers a guest sign-in and the data credits', async () => {
  await renderApp({ url: '/settings' });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Data credits' })).toBeOnTheScreen();
});

it('keeps Sign out available when the account fails to load', async () => {
  fakeApi.reject('GET /me', 500);

  await renderSettings();

  expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

it('shows the new display name after saving it', async () => {
  await renderSettings();
  await pressButton(/^Display name/);

  await typeInto('Display name', 'Sam R');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Display name, Sam R' })).toBeOnTheScreen();
});

it('keeps the typed name when saving fails', async () => {
  fakeApi.reject('PATCH /me', 503, 'service_unavailable', 'Try again.');
  await renderSettings('/name');

  await typeInto('Display name', 'Sam R');
  await pressButton('Save');

  expect(await screen.findByText('Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Sam R');
});

it('saves a home city with its position', async () => {
  const city = { id: 1, name: 'Köln', region: null, countryName: 'Germany', lat: 50.9, lng: 6.9 };
  fakeApi.respond('GET /cities', createPage([city]));
  fakeApi.respond('PATCH /me', createUser({ homeCity: 'Köln' }));
  await renderSettings();
  await pressButton(/^Home city/);

  await typeInto('City name', 'koln');
  await pressButton(/^Köln/);

  expect(fakeApi.getRequests('PATCH /me')).toMatchObject([
    { body: { homeCity: { name: 'Köln', lat: 50.9, lng: 6.9 } } },
  ]);
});

it('removes the home city', async () => {
  fakeApi.respond('GET /me', createUser({ homeCity: 'Köln' }));
  await renderSettings();
  await pressButton(/^Home city/);

  await pressButton('Remove home city');

  expect(fakeApi.getRequests('PATCH /me')).toMatchObject([{ body: { homeCity: null } }]);
});

it('leaves the rankings', async () => {
  await renderSettings();

  await user.press(await screen.findByRole('switch', { name: 'Appear in rankings' }));

  expect(fakeApi.getRequests('PATCH /me')).toMatchObject([{ body: { appearsInRankings: false } }]);
});

it('turns the rankings switch back when saving fails', async () => {
  fakeApi.reject('PATCH /me', 500);
  await renderSettings();

  await user.press(await screen.findByRole('switch', { name: 'Appear in rankings' }));

  await screen.findByText('The request failed.');
  expect(screen.getByRole('switch', { name: 'Appear in rankings' })).toBeChecked();
});

it('stays signed in with the new token after a password change', async () => {
  fakeApi.respond('POST /auth/magic');
  fakeApi.respond('POST /auth/verify', { token: 'new-token', user: createUser() });
  await renderSettings('/password');
  await pressButton('E-mail me a code');

  await typeInto('Code', 'ABCD2345');
  await typeInto('New password', 'battery staple');
  await pressButton('Save password');

  await waitFor(() => expect(getSession()?.token).toBe('new-token'));
});

it('removes an unblocked member from the list', async () => {
  let blockedMembers = [{ id: 'user-2', displayName: 'Noor', blockedAt: '2026-01-01T12:00:00Z' }];
  fakeApi.respond('GET /me/blocks', () => createPage(blockedMembers));
  fakeApi.respond('DELETE /me/blocks/user-2', () => (blockedMembers = []));
  await renderSettings('/blocked');

  await pressButton('Unblock Noor');

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

it('links to the source of the city data', async () => {
  await renderSettings('/credits');

  await pressButton(/^GeoNames.*CC BY 4.0/);

  expect(useFakeSystemStore.getState().calls).toEqual([
    { method: 'openUrl', argument: 'https://www.geonames.org' },
  ]);
});
