import type { DevApi } from '../support/devApi';
import type { Phone } from '../support/phone';
import { expect, test } from '../support/test';

const METRES_PER_DEGREE = 111_195;

async function openLiveEvent(api: DevApi, phone: Phone, distanceM: number) {
  const account = await api.createMember();
  const event = await api.createEvent({ artists: ['Harbour Signals'] });
  await phone.signIn(account);
  await phone.setFakeState('location', {
    lat: event.lat + distanceM / METRES_PER_DEGREE,
    lng: event.lng,
  });
  await phone.open(`/events/${event.id}`);
  await expect(phone.getButton('Check in')).toBeVisible();
  return { event, fetchProfile: () => api.send('GET', '/me', { account }) };
}

test('2. a check-in 300 m away earns 10 points and appears in the Catalogue', async ({
  api,
  phone,
}) => {
  const { fetchProfile } = await openLiveEvent(api, phone, 300);

  await phone.pressButton('Check in');

  await expect(phone.getText('You’re checked in')).toBeVisible();
  expect(await fetchProfile()).toMatchObject({ points: 10, checkinCount: 1 });
  await phone.open('/catalogue');
  await expect(phone.getText('Harbour Signals')).toBeVisible();
});

test('3. a second press says "Already checked in" and changes nothing', async ({ api, phone }) => {
  const { fetchProfile } = await openLiveEvent(api, phone, 300);
  await phone.pressButton('Check in');
  await phone.pressButton('Done');

  await phone.pressButton('Checked in');

  await expect(phone.getText('Already checked in')).toBeVisible();
  expect(await fetchProfile()).toMatchObject({ points: 10, checkinCount: 1 });
});

test('4. a check-in 2 km away is refused and nothing is saved', async ({ api, phone }) => {
  const { fetchProfile } = await openLiveEvent(api, phone, 2000);

  await phone.pressButton('Check in');

  await expect(phone.getText('You need to be at the venue during the event')).toBeVisible();
  expect(await fetchProfile()).toMatchObject({ points: 0, checkinCount: 0 });
});

test('11. an offline check-in is queued, and recorded after reconnecting', async ({
  api,
  phone,
}) => {
  const { fetchProfile } = await openLiveEvent(api, phone, 0);
  await phone.setFakeState('network', { connection: 'offline' });
  await phone.pressButton('Check in');
  await expect(phone.getText(/Check-in queued/)).toBeVisible();
  expect(await fetchProfile()).toMatchObject({ checkinCount: 0 });

  await phone.setFakeState('network', { connection: 'wifi' });

  await expect(phone.getButton('Checked in')).toBeVisible();
  expect(await fetchProfile()).toMatchObject({ points: 10, checkinCount: 1 });
});

test('another member’s check-in updates the open event live', async ({ api, phone, page }) => {
  const frames: string[] = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => frames.push(String(payload))),
  );
  const { event } = await openLiveEvent(api, phone, 0);
  await expect.poll(() => frames.join()).toContain('"subscribed"');
  const account = await api.createMember();

  await api.send('POST', `/events/${event.id}/checkin`, {
    account,
    data: { lat: event.lat, lng: event.lng, capturedAt: new Date().toISOString() },
  });

  await expect(phone.getText('1 fan checked in')).toBeVisible();
});
