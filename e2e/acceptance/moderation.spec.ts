import { sharePhotos } from '../support/mediaApi';
import { expect, test } from '../support/test';

test('12. A third report hides an item from the event page and lists it for moderation', async ({
  api,
  page,
  phone,
  request,
}) => {
  const event = await api.createEvent();
  const owner = await api.createMember({ displayName: `Owner ${Date.now()}` });
  const [item] = await sharePhotos(request, owner, 1, event);
  for (const account of [await api.createMember(), await api.createMember()]) {
    await api.send('POST', `/media/${item?.id}/report`, { account, data: { reason: 'Spam' } });
  }
  // A moderator sends the third report, so that one phone sees both results.
  await phone.signIn(await api.createMember({ role: 'moderator' }));
  await phone.open(`/events/${event.id}`);
  const photo = page.getByRole('button', { name: new RegExp(owner.user.displayName) }).first();

  await photo.click();
  await phone.pressButton('Report');
  await phone.pressButton('Spam or advertising');
  await phone.pressButton('Send report');
  await phone.pressButton('Done');

  await expect(phone.getButton('Moderate')).toBeVisible();
  await expect(photo).toBeHidden();
  await phone.pressTab('Profile');
  await phone.pressButton('Moderation');
  await expect(async () => {
    await phone.scrollBy(600);
    await expect(phone.getText(`Shared by ${owner.user.displayName}`)).toBeVisible({
      timeout: 500,
    });
  }).toPass();
});

test('A proposal with a new artist and a venue placed on the map is published on approval', async ({
  api,
  page,
  phone,
}) => {
  const artistName = `Newcomers ${Date.now()}`;
  await phone.signIn(await api.createMember({ role: 'moderator' }));
  await phone.open('/');
  await phone.pressButton('Add a missing show');

  await phone.pressButton('Add the headliner');
  await page.getByLabel('Artist name').fill(artistName);
  await phone.pressButton(/^Add “Newcomers/);
  await phone.pressButton('Choose a venue');
  await page.getByLabel('Venue or city').fill(`The Basement ${Date.now()}`);
  await phone.pressButton(/^Add “The Basement/);
  await phone.pressButton('Choose on a map');
  await page.getByLabel('City name').fill('Lisbon');
  await phone.pressButton(/^Lisbon, .*Portugal/);
  await page.getByTestId('map').last().click();
  await phone.pressButton(/^Date/);
  await phone.pressButton('Done');
  await phone.pressButton('Send for approval');
  await phone.pressButton('Approve');

  await expect(phone.getButton('Share link')).toBeVisible();
  const { events } = await api.send('GET', `/search?q=${encodeURIComponent(artistName)}`);
  expect(events[0]).toMatchObject({ title: artistName, timeZone: 'Europe/Lisbon' });
});

test('Closing a started proposal asks before discarding it', async ({ api, page, phone }) => {
  await phone.signIn(await api.createMember());
  await phone.open('/');
  await phone.pressButton('Add a missing show');
  await page.getByLabel('Title (optional)').fill('Winter Tour');

  await phone.pressButton('Close');
  await phone.pressButton('Keep editing');

  await expect(page.getByLabel('Title (optional)')).toHaveValue('Winter Tour');
});
