import { expect, test } from '../support/test';

test('5: auto-archive tags a new photo to its event and checks the member in', async ({
  api,
  page,
  phone,
}) => {
  const event = await api.createEvent({ artists: ['Paper Lanterns'] });
  const account = await api.createMember();
  await phone.signIn(account);
  await phone.setFakeState('mediaLibrary', { assets: [] });
  await phone.open('/import');
  await page.getByRole('switch', { name: 'Auto-archive' }).click();

  const position = { lat: event.lat, lng: event.lng };
  await phone.setFakeState('mediaLibrary', {
    assets: [{ id: 'new', takenAt: Date.now(), position }],
  });

  await expect(phone.getText('Added to Paper Lanterns.')).toBeVisible();
  const gallery = await api.send('GET', '/media', { account });
  const { viewer } = await api.send('GET', `/events/${event.id}`, { account });
  expect(gallery.items).toMatchObject([{ eventId: event.id, visibility: 'private' }]);
  expect(viewer.checkinMethod).toBe('media');
});

test('a chosen photo from a show puts the show in the Catalogue', async ({ api, page, phone }) => {
  const event = await api.createEvent({ artists: ['Quiet Engines'] });
  const account = await api.createMember();
  const position = { lat: event.lat, lng: event.lng };
  await phone.signIn(account);
  await phone.setFakeState('mediaLibrary', {
    assets: [{ id: 'photo', takenAt: Date.now(), position }],
  });
  await phone.open('/import');

  await phone.pressButton('Choose photos');
  await page.getByRole('checkbox', { name: /^Photo/ }).click();
  await phone.pressButton('Add 1 photo');

  await expect(phone.getText('Added to Quiet Engines.')).toBeVisible();
  const catalogue = await api.send('GET', '/catalogue/dates', { account });
  expect(catalogue.items).toMatchObject([{ eventId: event.id, mediaCount: 1 }]);
});

test('a scan of the sample library uploads its concert photos and nothing else', async ({
  api,
  phone,
}) => {
  const account = await api.createMember();
  await phone.signIn(account);
  await phone.setFakeState('mediaLibrary', { readDelayMs: 0 });
  await phone.open('/import');

  await phone.pressButton('Find my concerts');
  await phone.pressButton('Add 5 shows');

  await expect(phone.getText(/items added to your gallery/)).toBeVisible({ timeout: 90_000 });
  expect(await api.send('GET', '/media/counts', { account })).toMatchObject({
    all: 21,
    videos: 1,
    unmatched: 0,
    shared: 0,
  });
});

test('a confirmed forgotten show joins the Catalogue with its photos and earns no points', async ({
  api,
  page,
  phone,
}) => {
  const account = await api.createMember();
  const assets = Array.from({ length: 5 }, (_, index) => ({
    id: `photo-${index}`,
    takenAt: Date.parse('2016-05-12T20:00+02:00') + index * 600_000,
    position: { lat: 53.5511, lng: 9.9937 },
  }));
  await phone.signIn(account);
  await phone.setFakeState('mediaLibrary', { assets });
  await phone.open('/import');
  await phone.pressButton('Find my concerts');

  await phone.pressButton(/^5 photos on 12 May 2016/);
  await page.getByRole('textbox', { name: 'Artist' }).fill('Harbour Lights');
  await phone.pressButton('Add to Catalogue');

  await expect(phone.getText('5 items added to Harbour Lights.')).toBeVisible();
  const catalogue = await api.send('GET', '/catalogue/dates', { account });
  expect(catalogue.items).toMatchObject([{ startDate: '2016-05-12', mediaCount: 5 }]);
  expect(await api.send('GET', '/me', { account })).toMatchObject({ points: 0 });
});
