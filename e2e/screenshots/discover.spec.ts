import { expect, test } from '../support/test';

test('Discover', async ({ phone, page }) => {
  await phone.open('/discover');
  await expect(phone.getText(/\d+ shows near you/)).toBeVisible();
  await phone.captureScreen('discover');

  await phone.pressButton(/^Search radius/);
  await page.getByRole('radio', { name: '10 km' }).click();
  await phone.captureScreen('discover-radius');
  await phone.pressButton('Done');

  await phone.pressButton(/shows at \d+ venues/);
  await phone.captureScreen('discover-zoomed');

  await page.getByRole('heading', { name: /near you/ }).click();
  await phone.captureScreen('discover-expanded');
});

test('Discover without location', async ({ phone, page }) => {
  await phone.setFakeState('location', { permission: 'denied' });
  await phone.open('/discover');
  await expect(phone.getText('Where should we look?')).toBeVisible();
  await phone.captureScreen('discover-denied');

  await phone.pressButton('Choose a city');
  await phone.captureScreen('city-picker');

  await page.getByRole('textbox', { name: 'City name' }).fill('Portland');
  await expect(phone.getButton(/^Portland, Maine/)).toBeVisible();
  await phone.captureScreen('city-picker-results');

  await phone.pressButton(/^Portland, Maine/);
  await expect(phone.getText('No shows within 25 km')).toBeVisible();
  await phone.captureScreen('discover-empty');
});
