import { expect, test } from '../support/test';

// No demo event and no other test is near these cities.
const HOBART = { city: 'Hobart', lat: -42.88, lng: 147.33 };
const DUNEDIN = { city: 'Dunedin', lat: -45.87, lng: 170.5 };

test.beforeEach(({ phone }) => phone.setFakeState('location', { permission: 'denied' }));

async function enterCity(phone, page, city: string) {
  await phone.open('/discover');
  await phone.pressButton('Choose a city');
  await page.getByRole('textbox', { name: 'City name' }).fill(city);
  await phone.pressButton(new RegExp(`^${city}, (Tasmania|Otago)`));
}

test('10: with location denied, a typed city lists the events near it', async ({
  phone,
  page,
  api,
}) => {
  await api.createEvent({ ...HOBART, artists: ['Derwent Drift'], startsInMinutes: 600 });

  await enterCity(phone, page, HOBART.city);

  await expect(phone.getButton(/^Derwent Drift, .* km$/).first()).toBeVisible();
});

test('10: Favourites only narrows the list to saved artists', async ({ phone, page, api }) => {
  const account = await api.createMember();
  const favorite = await api.createEvent({ ...DUNEDIN, artists: ['Otago Lights'] });
  await api.createEvent({ ...DUNEDIN, artists: ['Taieri Plain'] });
  await api.send('PUT', `/artists/${favorite.artistIds[0]}/follow`, { account });
  await phone.signIn(account);
  await enterCity(phone, page, DUNEDIN.city);
  await expect(phone.getButton(/^Taieri Plain, /).first()).toBeVisible();

  await phone.pressButton('Favourites only');

  await expect(phone.getButton(/^Taieri Plain, /)).toHaveCount(0);
  await expect(phone.getButton(/^Otago Lights, /).first()).toBeVisible();
});
