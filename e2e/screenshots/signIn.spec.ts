import { randomUUID } from 'node:crypto';

import { apiUrl } from '../support/addresses';
import { expect, test } from '../support/test';

test('Sign-up', async ({ api, phone, page }) => {
  const email = `noor.${randomUUID().slice(0, 6)}@example.com`;
  await phone.open('/sign-in');
  await page.getByLabel('E-mail address').fill(email);
  await phone.captureScreen('sign-in');

  await phone.pressButton('E-mail me a link');
  await page.getByLabel('Code', { exact: true }).fill('WRNG2345');
  await page.keyboard.press('Enter');
  await expect(phone.getText(/That code is wrong/)).toBeVisible();
  await phone.captureScreen('sign-in-code');

  const [{ code }] = await api.send('GET', `/dev/inbox?to=${email}`);
  await page.getByLabel('Code', { exact: true }).fill(code);
  await page.keyboard.press('Enter');
  await expect(phone.getText('Community rules')).toBeVisible();
  await phone.captureScreen('sign-in-name');
});

test('Password sign-in', async ({ phone, page }) => {
  await phone.open('/sign-in');
  await phone.pressButton('Use a password');
  await page.getByLabel('Password', { exact: true }).fill('short');
  await page.keyboard.press('Enter');
  await expect(phone.getText(/at least 8 characters/)).toBeVisible();
  await phone.captureScreen('sign-in-password');
});

test('Web pages', async ({ phone, page }) => {
  await page.goto(`${apiUrl}/sign-in?email=noor%40example.com&code=K7QM2XRD`);
  await expect(phone.getText('Open Houselights')).toBeVisible();
  await phone.captureScreen('web-sign-in');

  await page.goto(`${apiUrl}/delete-account`);
  await phone.captureScreen('web-delete-account');
});
