import type { Page } from '@playwright/test';

import { sharePhotos, uploadPhotos } from '../support/mediaApi';
import { expect, test } from '../support/test';

test('6: a photo without GPS appears as Unmatched, and Share is disabled', async ({
  api,
  page,
  phone,
}) => {
  await phone.signIn(await api.createMember());
  await phone.setFakeState('mediaLibrary', {
    assets: [{ id: 'no-gps', takenAt: Date.now(), position: null }],
  });
  await phone.open('/gallery');
  await phone.pressButton('Import');
  await phone.pressButton('Choose photos');
  await page.getByRole('checkbox', { name: /^Photo/ }).click();
  await phone.pressButton('Add 1 photo');
  await phone.pressButton('Back');

  await phone.pressButton('Photo, Unmatched');

  await expect(phone.getButton('Share')).toBeDisabled();
  await expect(phone.getText('Choose an event first')).toBeVisible();
});

test('7: sharing 6 photos to one event raises the points by 10', async ({
  api,
  phone,
  request,
}) => {
  const event = await api.createEvent();
  const account = await api.createMember();
  await uploadPhotos(request, account, 6, event);
  const { points } = await api.send('GET', '/me', { account });
  await phone.signIn(account);
  await phone.open(`/events/${event.id}`);

  await phone.pressButton('Share media');
  await phone.pressButton('Select all');
  await phone.pressButton('Share 6 items');

  await expect(phone.getText('Fan photos · 6')).toBeVisible();
  expect(await api.send('GET', '/me', { account })).toMatchObject({ points: points + 10 });
});

test('8: sharing a 90 s video is rejected with the length limit message', async ({
  api,
  page,
  phone,
}) => {
  const event = await api.createEvent();
  const account = await api.createMember();
  const video = { kind: 'video', durationS: 90, fileUri: '/sample-clip-90s.mp4' };
  await phone.signIn(account);
  await phone.setFakeState('mediaLibrary', {
    assets: [{ id: 'encore', takenAt: Date.now(), position: null, ...video }],
  });
  await phone.open(`/events/${event.id}`);
  await phone.pressButton('Share media');
  await phone.pressButton('Add from phone');
  await page.getByRole('checkbox', { name: /^Video/ }).click();
  await phone.pressButton('Add 1 video');

  await phone.pressButton(/^Share Video/);

  await expect(page.getByRole('dialog').getByText(/60 seconds/)).toBeVisible();
  expect(await api.send('GET', '/media/counts', { account })).toMatchObject({ all: 0 });
});

test('a photo that another member shares appears on the open event page', async ({
  api,
  phone,
  request,
}) => {
  const event = await api.createEvent();
  await phone.open(`/events/${event.id}`);
  await expect(phone.getText('No fan photos yet')).toBeVisible();

  await sharePhotos(request, await api.createMember({ displayName: 'Noor' }), 1, event);

  await expect(phone.getButton('Photo, by Noor')).toBeVisible();
});

test.describe('the viewer', () => {
  async function drag(page: Page, distanceX: number, distanceY: number) {
    await page.mouse.move(300, 400);
    await page.mouse.down();
    await page.mouse.move(300 + distanceX, 400 + distanceY, { steps: 10 });
    await page.mouse.up();
  }

  test.beforeEach(async ({ api, phone, request }) => {
    const event = await api.createEvent();
    await sharePhotos(request, await api.createMember({ displayName: 'Noor' }), 2, event);
    await phone.open(`/viewer?list=event&id=${event.id}`);
    await expect(phone.getText('1 of 2')).toBeVisible();
  });

  test('moves to the next item on a swipe to the left', async ({ page, phone }) => {
    await drag(page, -250, 0);

    await expect(phone.getText('2 of 2')).toBeVisible();
  });

  test('closes on a swipe down', async ({ page, phone }) => {
    await drag(page, 0, 300);

    await expect(phone.getText('1 of 2')).toBeHidden();
  });

  test('zooms on a double tap', async ({ page }) => {
    await page.mouse.dblclick(195, 420, { delay: 30 });

    const image = page.locator('img[src$="/display"]').filter({ visible: true });
    const getWidths = () =>
      image.evaluateAll((images) => images.map((each) => each.getBoundingClientRect().width));
    await expect.poll(getWidths).toContain(390 * 2.5);
  });
});
