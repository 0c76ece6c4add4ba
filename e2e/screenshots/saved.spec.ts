import { expect, test } from '../support/test';

test('Saved', async ({ phone, api }) => {
  await phone.signIn(await api.getDemoAccount(/ten years/));
  await phone.open('/saved');
  await expect(phone.getButton('Velvet Static')).toBeVisible();
  await phone.captureScreen('saved');

  await phone.scrollBy(900);
  await phone.captureScreen('saved-missed');

  await phone.pressButton('See all shows you missed');
  await expect(phone.getText(/Past shows by artists/)).toBeVisible();
  await phone.captureScreen('missed-shows');
});

test('Followed artists', async ({ phone, api }) => {
  await phone.signIn(await api.getDemoAccount(/ten years/));
  await phone.open('/followed-artists');
  await expect(phone.getText('Velvet Static')).toBeVisible();
  await phone.captureScreen('followed-artists');
});

test('Saved for a new member', async ({ phone, api }) => {
  await phone.signIn(await api.createMember());
  await phone.open('/saved');
  await expect(phone.getText('Trending artists')).toBeVisible();
  await phone.captureScreen('saved-empty');
});
