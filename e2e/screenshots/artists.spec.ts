import type { DevApi } from '../support/devApi';
import { expect, test } from '../support/test';

async function findId(api: DevApi, kind: 'artists' | 'venues', name: string): Promise<string> {
  const results = await api.send('GET', `/search?q=${encodeURIComponent(name)}`);
  return results[kind][0].id;
}

test('Artist detail', async ({ phone, api }) => {
  await phone.signIn(await api.getDemoAccount(/ten years/));
  await phone.open(`/artists/${await findId(api, 'artists', 'Northern Arcade')}`);
  await expect(phone.getButton('See all fans')).toBeVisible();
  await phone.captureScreen('artist');

  await phone.scrollBy(600);
  await phone.captureScreen('artist-past');
});

test('Artist detail with a long name', async ({ phone, api }) => {
  await phone.open(`/artists/${await findId(api, 'artists', 'The Midnight Cartographers')}`);
  await expect(phone.getText('Top fans')).toBeVisible();
  await phone.captureScreen('artist-long-name');
});

test('Artist detail without photos or fans', async ({ phone, api }) => {
  const event = await api.createEvent({ artists: ['Harbour Lights'], startsInMinutes: -9000 });
  await phone.open(`/artists/${event.artistIds[0]}`);
  await expect(phone.getText('No upcoming shows yet.')).toBeVisible();
  await phone.captureScreen('artist-new');
});

test('Venue detail', async ({ phone, api }) => {
  await phone.signIn(await api.getDemoAccount(/ten years/));
  await phone.open(`/venues/${await findId(api, 'venues', 'Lido')}`);
  await expect(phone.getButton('Open in Maps')).toBeVisible();
  await phone.captureScreen('venue');
});
