import type { DevApi } from '../support/devApi';
import type { Phone } from '../support/phone';
import { expect, test } from '../support/test';

async function openEvent(api: DevApi, phone: Phone, startsInMinutes = -30) {
  const event = await api.createEvent({
    artists: ['Paper Lanterns'],
    venue: 'The Granada',
    city: 'Lawrence',
    startsInMinutes,
  });
  await phone.signIn(await api.createMember({ displayName: 'Robin Vale' }));
  await phone.setFakeState('location', { lat: event.lat, lng: event.lng });
  await phone.open(`/events/${event.id}`);
  await expect(phone.getButton(/^Check in/)).toBeVisible();
}

test('Check-in', async ({ api, phone }) => {
  await openEvent(api, phone);
  await phone.pressButton('Check in');
  await expect(phone.getText('You’re checked in')).toBeVisible();
  await phone.captureScreen('check-in-success');

  await phone.pressButton('Done');
  await expect(phone.getButton('Checked in')).toBeVisible();
  await phone.captureScreen('check-in-done');
});

test('Check-in without permission', async ({ api, phone }) => {
  await phone.setFakeState('location', { permission: 'denied' });
  await openEvent(api, phone);
  await phone.pressButton('Check in');
  await expect(phone.getText('Allow location to check in')).toBeVisible();
  await phone.captureScreen('check-in-denied');
});

test('Check-in queued, then refused', async ({ api, phone }) => {
  await openEvent(api, phone);
  await phone.setFakeState('location', { lat: 10 });
  await phone.setFakeState('network', { connection: 'offline' });
  await phone.pressButton('Check in');
  await expect(phone.getText(/Check-in queued/)).toBeVisible();
  await phone.captureScreen('check-in-queued');

  await phone.setFakeState('network', { connection: 'wifi' });
  await expect(phone.getButton('Dismiss')).toBeVisible();
  await phone.captureScreen('check-in-refused');
});

test('Check-in before the window', async ({ api, phone }) => {
  await openEvent(api, phone, 3 * 24 * 60);
  await phone.captureScreen('check-in-early');
});

test('Check-in after the window', async ({ api, phone }) => {
  await openEvent(api, phone, -3 * 24 * 60);
  await phone.captureScreen('check-in-closed');
});
