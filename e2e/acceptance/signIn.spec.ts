import { randomUUID } from 'node:crypto';

import type { DevApi } from '../support/devApi';
import { expect, test } from '../support/test';

async function readLatestEmail(
  api: DevApi,
  email: string,
): Promise<{ code: string; link: string }> {
  const [message] = await api.send('GET', `/dev/inbox?to=${encodeURIComponent(email)}`);
  return message;
}

test('check 1: a guest who taps Check in gets the sign-in screen', async ({ api, phone, page }) => {
  const event = await api.createEvent();
  await phone.open(`/events/${event.id}`);

  await phone.pressButton('Check in');

  await expect(page).toHaveURL(/\/sign-in$/);
  await expect(phone.getButton('E-mail me a link')).toBeVisible();
});

test('the check-in resumes after a password sign-in', async ({ api, phone, page }) => {
  const [account, event] = await Promise.all([api.createMember(), api.createEvent()]);
  await phone.setFakeState('location', { lat: event.lat, lng: event.lng });
  await phone.open(`/events/${event.id}`);
  await phone.pressButton('Check in');

  await phone.pressButton('Use a password');
  await page.getByLabel('E-mail address').fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await page.keyboard.press('Enter');

  await expect.poll(() => api.send('GET', '/me', { account })).toMatchObject({ points: 10 });
});

test('a new member signs up with a typed code and a display name', async ({ api, phone, page }) => {
  const email = `${randomUUID()}@example.com`;
  await phone.open('/sign-in');
  await page.getByLabel('E-mail address').fill(email);
  await phone.pressButton('E-mail me a link');
  await expect(phone.getText('Check your e-mail')).toBeVisible();

  await page.getByLabel('Code', { exact: true }).fill((await readLatestEmail(api, email)).code);
  await page.keyboard.press('Enter');
  await page.getByLabel('Display name', { exact: true }).fill('Noor Haddad');
  await phone.pressButton('Agree and continue');
  await expect(page).not.toHaveURL(/sign-in/);

  await phone.open('/settings');
  await expect(phone.getButton('Display name, Noor Haddad')).toBeVisible();
});

test('the e-mailed link signs in from a cold start', async ({ api, phone, page }) => {
  const { email } = await api.createMember();
  await api.send('POST', '/auth/magic', { data: { email } });
  const { pathname, search } = new URL((await readLatestEmail(api, email)).link);

  await phone.open(pathname + search);
  await phone.pressButton('Sign in');
  await expect(page).not.toHaveURL(/sign-in/);

  await phone.open('/settings');
  await expect(phone.getText(email)).toBeVisible();
});
