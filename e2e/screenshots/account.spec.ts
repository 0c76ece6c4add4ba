import { expect, test } from '../support/test';

const SUB_SCREENS = [
  { path: 'name', text: /to 30 characters/ },
  { path: 'password', text: 'E-mail me a code' },
  { path: 'notifications', text: 'Notifications' },
  { path: 'rules', text: 'Look after each other' },
  { path: 'credits', text: 'GeoNames' },
  { path: 'export', text: 'Your Catalogue' },
  { path: 'delete-account', text: 'What stays' },
];

test('Settings', async ({ api, phone }) => {
  await phone.signIn(await api.getDemoAccount(/ten years/));
  await phone.open('/settings');
  await expect(phone.getText('Sam Rivera').last()).toBeVisible();
  await phone.captureScreen('settings');

  await phone.scrollBy(420);
  await phone.captureScreen('settings-middle');
  await phone.scrollBy(2000);
  await phone.captureScreen('settings-end');
});

for (const { path, text } of SUB_SCREENS) {
  test(`Settings: ${path}`, async ({ api, phone }) => {
    await phone.signIn(await api.createMember());
    await phone.open(`/settings/${path}`);
    await expect(phone.getText(text).first()).toBeVisible();
    await phone.captureScreen(`settings-${path}`);
  });
}

test('Blocked members', async ({ api, phone }) => {
  const account = await api.createMember();
  const blockedAccount = await api.createMember({ displayName: 'Maximiliane von Langenscheidt' });
  await api.send('PUT', `/me/blocks/${blockedAccount.user.id}`, { account });
  await phone.signIn(account);
  await phone.open('/settings/blocked');
  await expect(phone.getText('Unblock')).toBeVisible();
  await phone.captureScreen('settings-blocked');

  await phone.pressButton(/^Unblock/);
  await expect(phone.getText('You haven’t blocked anyone')).toBeVisible();
  await phone.captureScreen('settings-blocked-empty');
});
