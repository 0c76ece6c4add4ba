import { expect, test } from '../support/test';

test('Search', async ({ phone, page }) => {
  await phone.open('/search');
  await expect(phone.getText('Trending artists')).toBeVisible();
  await phone.captureScreen('search');

  await page.getByRole('searchbox').fill('velvet');
  await expect(phone.getButton('See all events')).toBeVisible();
  await phone.captureScreen('search-results');

  await phone.pressButton('See all events');
  await phone.pressButton('Shows from');
  await phone.captureScreen('search-date-picker');
  await phone.pressButton('Done');
  await phone.captureScreen('search-all-events');
  await page.goBack();

  await page.getByRole('searchbox').fill('zzzzqq');
  await expect(phone.getText('Nothing for “zzzzqq”')).toBeVisible();
  await phone.captureScreen('search-empty');

  await phone.pressButton('Clear text');
  await expect(phone.getText('Recent searches')).toBeVisible();
  await phone.captureScreen('search-recent');
});
