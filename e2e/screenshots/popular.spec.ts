import { expect, test } from '../support/test';

test('Popular', async ({ phone }) => {
  await phone.open('/');
  await expect(phone.getText('Trending now')).toBeVisible();
  await phone.captureScreen('popular');

  await phone.pressTab('Past');
  await expect(phone.getText('From trending artists')).toBeVisible();
  await phone.captureScreen('popular-past');
});

test('Event detail', async ({ phone, page }) => {
  await phone.open('/');
  await phone
    .getButton(/Live now/)
    .first()
    .click({ delay: 800 });
  await phone.captureScreen('event-menu');
  await page.getByLabel('Dismiss sheet').click({ position: { x: 20, y: 20 } });

  await phone.pressButton(/Live now/);
  await expect(phone.getText('Line-up')).toBeVisible();
  await phone.captureScreen('event-live');
});
