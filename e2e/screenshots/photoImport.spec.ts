import { expect, test } from '../support/test';

test.beforeEach(async ({ api, phone }) => {
  await phone.signIn(await api.createMember());
});

test('Import and Choose photos', async ({ page, phone }) => {
  await phone.open('/import');
  await expect(phone.getButton('Find my concerts')).toBeVisible();
  await phone.captureScreen('import');
  await phone.scrollBy(2000);
  await phone.captureScreen('import-settings');

  await phone.pressButton('Choose photos');
  await page
    .getByRole('checkbox', { name: /^Photo/ })
    .first()
    .click();
  await phone.captureScreen('import-choose-photos');
});

test('Scan, review and suggestions', async ({ page, phone }) => {
  await phone.setFakeState('network', { connection: 'cellular' });
  await phone.setFakeState('mediaLibrary', { readDelayMs: 900 });
  await phone.open('/import');
  await phone.pressButton('Find my concerts');
  await expect(phone.getText(/Found [2-4] shows so far/)).toBeVisible();
  await phone.captureScreen('import-scanning');

  await expect(phone.getButton('Add 5 shows')).toBeVisible();
  await page.getByRole('checkbox').first().click();
  await phone.captureScreen('import-review');

  await phone.pressButton('Add 4 shows');
  await expect(phone.getText('4 shows are back')).toBeVisible();
  await phone.captureScreen('import-finished');
  await phone.scrollBy(2000);
  await phone.captureScreen('import-suggestions');

  await phone.pressButton(/without a location/);
  await phone.captureScreen('import-more-from-that-night');
  await phone.pressButton('Close');
  await phone.pressButton(/Who played/);
  await phone.pressButton('Add to Catalogue');
  await phone.captureScreen('import-forgotten-show');
});

test('Uploads and matched shows', async ({ phone }) => {
  await phone.setFakeState('network', { connection: 'cellular' });
  await phone.setFakeState('mediaLibrary', { readDelayMs: 0 });
  await phone.open('/import');
  await phone.pressButton('Find my concerts');
  await phone.pressButton('Add 5 shows');
  await phone.pressButton('Details');
  await phone.captureScreen('uploads-waiting');

  await phone.setFakeState('network', { connection: 'wifi' });
  await expect(phone.getText(/items added to your gallery/)).toBeVisible({ timeout: 90_000 });
  await phone.captureScreen('uploads-over-limit');

  await phone.open('/import');
  await phone.pressButton(/^Matched shows/);
  await phone.captureScreen('matched-shows');
  await phone.pressButton(/^Options for/);
  await phone.captureScreen('matched-shows-menu');
  await phone.pressButton(/^Never match this venue/);
  await expect(phone.getText('This venue won’t be matched again.')).toBeVisible();
  await phone.open('/excluded-venues');
  await expect(phone.getButton(/^Remove/)).toBeVisible();
  await phone.captureScreen('excluded-venues');
});

test('Import without full permission', async ({ phone }) => {
  await phone.setFakeState('mediaLibrary', { access: 'denied' });
  await phone.open('/import');
  await expect(phone.getText('Houselights can’t see your photos')).toBeVisible();
  await phone.captureScreen('import-denied');

  await phone.setFakeState('mediaLibrary', { access: 'limited', limitedAssetCount: 0 });
  await phone.open('/import');
  await phone.pressButton('Find my concerts');
  await expect(phone.getText('No new shows found')).toBeVisible();
  await phone.captureScreen('import-limited');
});

test('Scan progress in the gallery', async ({ phone }) => {
  await phone.setFakeState('mediaLibrary', { readDelayMs: 3000 });
  await phone.open('/gallery');
  await phone.pressButton('Import');
  await phone.pressButton('Find my concerts');
  await expect(phone.getText(/so far/)).toBeVisible();
  await phone.pressButton('Back');
  await phone.captureScreen('gallery-scanning');
});
