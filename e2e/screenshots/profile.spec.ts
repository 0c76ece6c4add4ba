import { expect, test } from '../support/test';

test('Profile of a guest', async ({ phone }) => {
  await phone.open('/profile');
  await expect(phone.getButton('Sign in or create an account')).toBeVisible();
  await phone.captureScreen('profile-guest');
});

test('Profile and Stats of a long-time member', async ({ phone, api }) => {
  await phone.signIn(await api.getDemoAccount(/ten years/i));
  await phone.open('/profile');
  await expect(phone.getText('First show in')).toBeVisible();
  await phone.captureScreen('profile');

  await phone.pressButton('Stats');
  await expect(phone.getText('Shows per year')).toBeVisible();
  await phone.captureScreen('stats');
  await phone.scrollBy(640);
  await phone.captureScreen('stats-artists');
  await phone.scrollBy(2000);
  await phone.captureScreen('stats-locations');

  await phone.pressButton(/in review/);
  await expect(phone.getButton('Share as image')).toBeVisible();
  await phone.captureScreen('year-review');
});

test('Profile and Stats of a new member', async ({ phone, api }) => {
  await phone.signIn(await api.createMember({ displayName: 'Maximiliane Featherstonehaugh' }));
  await phone.open('/profile');
  await expect(phone.getText('Bring in your past shows')).toBeVisible();
  await phone.captureScreen('profile-new');

  await phone.pressButton('Stats');
  await expect(phone.getText('Your stats start with one show')).toBeVisible();
  await phone.captureScreen('stats-empty');
});

for (const showCount of [1, 3000]) {
  test(`Stats of ${showCount} shows`, async ({ phone, api }) => {
    const account = await api.createMember();
    const rows = Array.from({ length: showCount }, (_, index) => {
      const date = new Date(Date.UTC(2024, 5, 1 - Math.round(index ** 1.22)))
        .toISOString()
        .slice(0, 10);
      return `${date},Band ${(index * index) % 211},Hall ${Math.round(Math.sqrt(index)) % 40},Berlin`;
    });
    await api.importHistory(account, ['date,artist,venue,city', ...rows].join('\n'));
    await phone.signIn(account);

    await phone.open('/stats');
    await expect(phone.getText('Shows per year')).toBeVisible();
    await phone.scrollBy(230);
    await phone.captureScreen(`stats-${showCount}-shows`);
  });
}

test('First run', async ({ phone, api }) => {
  await phone.signIn(await api.createMember());
  await phone.open('/welcome');
  await phone.pressButton(/^Follow /);
  await phone.captureScreen('welcome-artists');

  await phone.pressButton('Continue');
  await phone.captureScreen('welcome-city');

  await phone.pressButton('Continue');
  await phone.captureScreen('welcome-history');
});
