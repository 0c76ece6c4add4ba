import { sharePhotos, uploadPhotos } from '../support/mediaApi';
import { expect, test } from '../support/test';

const LONG_TITLE = 'The Extraordinarily Long-Named Philharmonic Orchestra of Tokyo';

test('Private gallery of a long-time member', async ({ api, page, phone }) => {
  await phone.signIn(await api.getDemoAccount(/ten years/i));
  await phone.open('/gallery');
  await expect(phone.getButton(/^Photo,/).first()).toBeVisible();
  await phone.captureScreen('gallery');

  await phone.pressButton(/^Photo,/);
  await expect(phone.getButton('Delete')).toBeVisible();
  await phone.captureScreen('viewer-own');
  await phone.pressButton('Change event');
  await expect(phone.getText('Suggested')).toBeVisible();
  await phone.captureScreen('assign-media');
  await page.goBack();
  await phone.pressButton('Close');

  await phone.pressButton('Videos');
  await phone.pressButton(/^Video,/);
  await expect(page.locator('video')).toBeVisible();
  await phone.captureScreen('viewer-video');
});

test('Private gallery with Unmatched items and a long title', async ({ api, phone, request }) => {
  const account = await api.createMember();
  const event = await api.createEvent({ title: LONG_TITLE });
  await uploadPhotos(request, account, 2, event);
  await uploadPhotos(request, account, 4);
  await phone.signIn(account);
  await phone.open('/gallery');

  await phone.pressButton('Choose event');
  await expect(phone.getText('2 selected')).toBeVisible();
  await phone.captureScreen('gallery-selection');

  await phone.pressButton('Done');
  await phone.getButton('Photo, Unmatched').first().click({ delay: 800 });
  await expect(phone.getButton('Save original to phone')).toBeVisible();
  await phone.captureScreen('gallery-menu');
});

test('Private gallery of a new member', async ({ api, phone }) => {
  await phone.signIn(await api.createMember());
  await phone.open('/gallery');
  await expect(phone.getButton('Import photos')).toBeVisible();
  await phone.captureScreen('gallery-empty');
});

test('Media of an event', async ({ api, page, phone, request }) => {
  const account = await api.createMember();
  const event = await api.createEvent();
  await sharePhotos(request, await api.createMember({ displayName: 'Noor' }), 8, event);
  await uploadPhotos(request, account, 5, event);
  await phone.signIn(account);
  await phone.open(`/events/${event.id}`);
  await expect(phone.getText('Only you can see these')).toBeVisible();
  await phone.scrollBy(420);
  await phone.captureScreen('event-media');

  await phone.pressButton('Photo, by Noor');
  await expect(phone.getButton('Report')).toBeVisible();
  await phone.captureScreen('viewer-public');
  await phone.pressButton('Same moment');
  await expect(phone.getText('No one else caught this moment')).toBeVisible();
  await phone.captureScreen('viewer-same-moment-empty');
  await page.goBack();
  await page.goBack();

  await phone.pressButton('Share media');
  await page.getByRole('checkbox').first().click();
  await phone.captureScreen('share-media');
});

test('Share media with an empty gallery', async ({ api, phone }) => {
  const event = await api.createEvent();
  await phone.signIn(await api.createMember());
  await phone.open(`/events/${event.id}`);
  await phone.pressButton('Share media');
  await expect(phone.getText('Nothing to share yet')).toBeVisible();
  await phone.captureScreen('share-media-empty');
});
