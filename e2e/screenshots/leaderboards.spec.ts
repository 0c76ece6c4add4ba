import { expect, test } from '../support/test';

test('Leaderboards', async ({ api, phone, page }) => {
  await phone.signIn(await api.getDemoAccount(/ten years/i));
  await phone.open('/leaderboards');
  await expect(phone.getButton(/^Rank 4,|^Rank 5,|^Rank 6,/).first()).toBeVisible();
  await phone.captureScreen('leaderboards-artists');

  await phone.pressTab('Fans');
  await expect(phone.getText(/^\d+ points$/).first()).toBeVisible();
  await phone.captureScreen('leaderboards-fans');

  await phone.pressButton(/^Artist, /);
  await expect(page.getByRole('radio', { name: 'Other artist…' })).toBeVisible();
  await phone.captureScreen('leaderboards-picker');
  await phone.pressButton('Done');

  await phone.pressButton('How points work');
  await expect(phone.getButton('Got it')).toBeVisible();
  await phone.captureScreen('leaderboards-points');
});

test('Leaderboards as a guest', async ({ phone }) => {
  await phone.open('/leaderboards?segment=fans');
  await expect(phone.getText('Where do you rank?')).toBeVisible();
  await phone.captureScreen('leaderboards-guest');
});

test('Inbox', async ({ api, phone }) => {
  await phone.signIn(await api.getDemoAccount(/ten years/i));
  await phone.open('/inbox');
  await expect(phone.getButton(/See what you missed|New show near you/).first()).toBeVisible();
  await phone.captureScreen('inbox');

  await phone.pressButton('Notification settings');
  await expect(phone.getText('New shows nearby')).toBeVisible();
  await phone.captureScreen('notification-switches');
});
