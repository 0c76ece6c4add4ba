import { expect, test } from '../support/test';

test('9. Linking Spotify adds its two follows, and unlinking keeps the manual one', async ({
  api,
  phone,
}) => {
  const account = await api.createMember();
  const event = await api.createEvent({ artists: ['Manual Favourite'] });
  await api.send('PUT', `/artists/${event.artistIds[0]}/follow`, { account });
  async function getFollowSources() {
    const { items } = await api.send('GET', '/me/followed-artists', { account });
    return items.map(({ source }: { source: string }) => source).sort();
  }
  await phone.signIn(account);
  await phone.open('/settings');

  await phone.pressButton('Link Spotify');

  await expect(phone.getText(/^2 artists/)).toBeVisible();
  expect(await getFollowSources()).toEqual(['manual', 'spotify', 'spotify']);

  await phone.pressButton('Unlink Spotify');
  await phone.pressButton('Unlink');

  await expect(phone.getButton('Link Spotify')).toBeVisible();
  expect(await getFollowSources()).toEqual(['manual']);
});
