import { expect, test } from '../support/test';

test('signing out revokes the token on the server', async ({ api, phone, page }) => {
  const account = await api.createMember();
  await phone.signIn(account);
  await phone.open('/settings');

  await phone.pressButton('Sign out');
  await page.getByTestId('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(() => expect(api.send('GET', '/me', { account })).rejects.toThrow('401')).toPass();
});

test('the export reaches the share sheet', async ({ api, phone, page }) => {
  await phone.signIn(await api.createMember());
  await phone.open('/settings/export');

  await phone.pressButton('Download and save');

  await expect
    .poll(() => page.evaluate(() => globalThis.fakeStores?.system?.getState()))
    .toMatchObject({ calls: [{ method: 'shareFile' }] });
});

test('a deleted account can no longer sign in', async ({ api, phone, page }) => {
  const account = await api.createMember();
  await phone.signIn(account);
  await phone.open('/settings/delete-account');

  await phone.pressButton('Delete my account');
  await page.getByTestId('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(phone.getText('Your account has been deleted')).toBeVisible();
  const data = { email: account.email, password: account.password };
  await expect(api.send('POST', '/auth/password', { data })).rejects.toThrow('401');
});
