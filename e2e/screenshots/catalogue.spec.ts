import { expect, test } from '../support/test';

test.describe('with a long history', () => {
  test.beforeEach(async ({ api, phone }) => {
    await phone.signIn(await api.getDemoAccount(/ten years/i));
    await phone.open('/catalogue');
    await expect(phone.getText(/shows · \d+ artists/)).toBeVisible();
  });

  test('Catalogue by year', async ({ phone }) => {
    await phone.captureScreen('catalogue');

    await phone.scrollBy(900);
    await phone.captureScreen('catalogue-scrolled');
  });

  test('Catalogue filters and search', async ({ phone, page }) => {
    await phone.pressButton('Show filters');
    await phone.pressButton('With photos');
    await phone.captureScreen('catalogue-filters');

    await page.getByPlaceholder('Artist, venue, city or note').fill('no such band');
    await expect(phone.getText('Nothing matches')).toBeVisible();
    await phone.captureScreen('catalogue-no-matches');
  });

  test('Catalogue by artist', async ({ phone }) => {
    await phone.pressTab('Artists');
    await expect(phone.getButton(/, \d+ shows$/).first()).toBeVisible();
    await phone.captureScreen('catalogue-artists');

    await phone.pressButton(/, \d+ shows$/);
    await expect(phone.getButton('Artist page')).toBeVisible();
    await phone.captureScreen('catalogue-artist-shows');
  });

  test('Catalogue by city', async ({ phone }) => {
    await phone.pressTab('Cities');
    await expect(phone.getButton(/on the map/).first()).toBeVisible();
    await phone.captureScreen('catalogue-cities');
  });
});

test('Empty Catalogue', async ({ api, phone }) => {
  await phone.signIn(await api.createMember());
  await phone.open('/catalogue');
  await expect(phone.getText('No events yet')).toBeVisible();
  await phone.captureScreen('catalogue-empty');

  await phone.pressButton('Add past shows');
  await phone.captureScreen('catalogue-add-menu');
});
