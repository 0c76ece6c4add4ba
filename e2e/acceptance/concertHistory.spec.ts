import { chooseHistoryFile } from '../support/historyFiles';
import { expect, test } from '../support/test';

const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 24 * 60;
const SEATTLE = { lat: 47.6062, lng: -122.3321 };
const HAMBURG = { lat: 53.5511, lng: 9.9937 };

function createEveningAssets(startTime: string, position: object, count: number) {
  return Array.from({ length: count }, (_, index) => ({
    id: `${startTime}-${index}`,
    takenAt: Date.parse(startTime) + index * 10 * MINUTE_MS,
    position,
  }));
}

test('a spreadsheet, a scan and forgotten shows give a correct Catalogue, stats and points', async ({
  api,
  page,
  phone,
}) => {
  test.slow();
  const startsInMinutes = -10 * MINUTES_PER_DAY;
  const event = await api.createEvent({ artists: ['The Night Ferries'], startsInMinutes });
  const eventTime = new Date(Date.now() + (startsInMinutes + 30) * MINUTE_MS).toISOString();
  const account = await api.createMember();
  await phone.signIn(account);
  await phone.setFakeState('mediaLibrary', {
    readDelayMs: 0,
    assets: [
      ...createEveningAssets(eventTime, { lat: event.lat, lng: event.lng }, 1),
      ...createEveningAssets('2015-05-29T20:00-07:00', SEATTLE, 6),
      ...createEveningAssets('2016-05-12T20:00+02:00', HAMBURG, 5),
    ],
  });

  await test.step('import two shows from a spreadsheet', async () => {
    await phone.open('/history-import');
    await chooseHistoryFile(page, 'band_columns.csv');
    await phone.pressButton('Add 2 shows');
    await expect(phone.getText('2 shows added')).toBeVisible();
  });

  await test.step('scan the library and add the show that it finds', async () => {
    await phone.pressButton('Find shows in your photos');
    await phone.pressButton('Find my concerts');
    await phone.pressButton('Add 1 show');
  });

  await test.step('pair one night with an imported show', async () => {
    await phone.pressButton(/^6 photos on/);
    await phone.pressButton('Add to Catalogue');
    await expect(phone.getButton('Add to Catalogue')).toBeHidden();
  });

  await test.step('name the artist of a forgotten show', async () => {
    await phone.pressButton(/^5 photos on/);
    await page.getByRole('textbox', { name: 'Artist' }).fill('Harbour Lights');
    await phone.pressButton('Add to Catalogue');
    await expect
      .poll(() => api.send('GET', '/media/counts', { account }), { timeout: 60_000 })
      .toMatchObject({ all: 12, unmatched: 0 });
  });

  await test.step('see each show once in the Catalogue', async () => {
    await phone.pressTab('Profile');
    await phone.pressButton(/^Catalogue/);
    await expect(phone.getText(/^4 shows · 6 artists/)).toBeVisible();
    await expect(phone.getButton(/^The Night Ferries, Verified, .*1 photo$/)).toBeVisible();
    await expect(phone.getButton(/^Harbour Lights, 12 May.*5 photos$/)).toBeVisible();
    await expect(phone.getButton(/^Velvet Static, 29 May.*6 photos$/)).toBeAttached();
    await expect(phone.getButton(/^Northern Arcade, FIRST SHOW · 7 Mar/)).toBeAttached();
  });

  await test.step('see the stats, and points for the verified show only', async () => {
    await phone.open('/stats');
    await expect(phone.getText('2015 was your biggest year')).toBeVisible();
    await expect(page.getByLabel(/^Seattle.*2 shows/)).toBeAttached();
    expect(await api.send('GET', '/me', { account })).toMatchObject({
      points: 10,
      checkinCount: 1,
    });
  });
});

test('undoing an import empties the Catalogue again', async ({ api, page, phone }) => {
  await phone.signIn(await api.createMember());
  await phone.open('/history-import');
  await chooseHistoryFile(page, 'ambiguous_dates.csv');
  await phone.pressButton(/^Day first/);
  await phone.pressButton('Add 2 shows');

  await phone.pressButton('Undo import');
  await page.getByTestId('dialog').getByRole('button', { name: 'Undo import' }).click();

  await expect(phone.getText('Import undone: 2 shows removed')).toBeVisible();
  await phone.open('/catalogue');
  await expect(phone.getText('No events yet — check in at your next show')).toBeVisible();
});
