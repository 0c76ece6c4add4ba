import type { Page } from '@playwright/test';

import type { Phone } from '../support/phone';
import { expect, test } from '../support/test';

const LONG_NAME = 'The Extraordinarily Long-Winded Orchestra of Northern Lights';

async function addArtist(page: Page, phone: Phone, name: string, rowName: RegExp) {
  await phone.pressButton(/^Add (the headliner|another artist)/);
  await page.getByLabel('Artist name').fill(name);
  await phone.pressButton(rowName);
}

test('Create event', async ({ api, page, phone }) => {
  await phone.signIn(await api.createMember());
  await phone.open('/create-event');
  await expect(phone.getButton('Add the headliner')).toBeVisible();
  await phone.captureScreen('create-event-empty');

  await phone.pressButton('Send for approval');
  await phone.captureScreen('create-event-errors');

  await addArtist(page, phone, 'Velvet Static', /^Velvet Static/);
  await addArtist(page, phone, LONG_NAME, /^Add “The Extra/);
  await phone.pressButton('Choose a venue');
  await page.getByLabel('Venue or city').fill('The Basement');
  await phone.pressButton(/^Add “The Basement/);
  await phone.scrollBy(-2000);
  await phone.captureScreen('create-event-line-up');

  await phone.pressButton('Use a photo taken there');
  await phone.captureScreen('create-event-photo');
  await page.keyboard.press('Escape');
  await phone.pressButton('I’m at the venue now');
  await expect(phone.getText(/^Near /)).toBeVisible();
  await phone.captureScreen('create-event-venue');
});

test('Create event: a likely duplicate', async ({ api, phone }) => {
  const account = await api.createMember();
  const { items } = await api.send('GET', '/events?segment=past');
  const { artists, venue, startsAt, timeZone } = items[0];
  const date = new Date(startsAt).toLocaleDateString('sv', { timeZone });
  // Another city keeps the private event from being replaced by the published one.
  const data = { date, artistNames: [artists[0].name], venueName: 'Town Hall', location: 'Porto' };
  const privateEvent = await api.send('POST', '/private-events', { account, data });
  await phone.setFakeState('location', { lat: venue.lat, lng: venue.lng });
  await phone.signIn(account);
  await phone.open(`/create-event?privateEventId=${privateEvent.id}`);
  await phone.pressButton('I’m at the venue now');
  await phone.pressButton(/^Starts/);
  await phone.pressButton('Done');
  await phone.scrollBy(2000);
  await phone.captureScreen('create-event-schedule');

  await phone.pressButton('Send for approval');
  await expect(phone.getButton('Keep editing')).toBeVisible();
  await phone.captureScreen('create-event-duplicate');
});

test('My proposals', async ({ api, phone }) => {
  const account = await api.createMember();
  const moderator = await api.createMember({ role: 'moderator' });
  const decisions = { 'Quiet Engines': 'approve', [LONG_NAME]: 'reject' };
  for (const [name, decision] of Object.entries(decisions)) {
    const venue = { name: 'Lido', lat: 52.4993, lng: 13.4449 };
    const data = { artists: [{ name }], venue, startDate: '2019-05-12' };
    const event = await api.send('POST', '/events', { account, data });
    await api.send('POST', `/moderation/events/${event.id}/${decision}`, {
      account: moderator,
      data: { reason: 'We couldn’t find this show on the venue’s programme.' },
    });
  }
  await phone.signIn(account);
  await phone.open('/proposals');
  await expect(phone.getText('Not approved')).toBeVisible();
  await phone.captureScreen('proposals');
});

test('My proposals: empty', async ({ api, phone }) => {
  await phone.signIn(await api.createMember());
  await phone.open('/proposals');
  await expect(phone.getText('No proposals yet')).toBeVisible();
  await phone.captureScreen('proposals-empty');
});

test('Report', async ({ api, phone }) => {
  await phone.signIn(await api.createMember());
  await phone.open('/report?mediaId=any&ownerId=any&ownerName=Noor');
  await expect(phone.getButton('Block Noor')).toBeVisible();
  await phone.captureScreen('report');

  await phone.pressButton('Something else');
  await phone.captureScreen('report-other-reason');
});

test('Moderation queues', async ({ api, phone }) => {
  await phone.signIn(await api.getDemoAccount(/moderator/i));
  await phone.open('/moderation');
  await expect(phone.getButton('Uphold').first()).toBeVisible();
  await phone.captureScreen('moderation-reports');

  await phone.pressButton(/^Events/);
  await expect(phone.getButton('Approve').first()).toBeVisible();
  await phone.captureScreen('moderation-events');
  await phone.pressButton('Reject');
  await phone.captureScreen('moderation-reject');
});

test('Moderation: duplicates', async ({ api, phone }) => {
  await phone.signIn(await api.getDemoAccount(/moderator/i));
  await phone.open('/moderation');
  await phone.pressButton(/^Duplicates/);
  await expect(phone.getButton(/^Keep /).first()).toBeVisible();
  await phone.captureScreen('moderation-duplicates');
});

test('Moderation: members and the audit log', async ({ api, phone }) => {
  const account = await api.getDemoAccount(/moderator/i);
  const { user } = await api.createMember({ displayName: 'Ticket Reseller Berlin 24/7' });
  const data = { reason: 'Advertised tickets in photos after two warnings.' };
  await api.send('POST', `/moderation/members/${user.id}/suspend`, { account, data });
  await phone.signIn(account);

  await phone.open('/moderation/members');
  await expect(phone.getButton(/^Reinstate/).first()).toBeVisible();
  await phone.captureScreen('moderation-members');

  await phone.open('/moderation/log');
  await expect(phone.getText(/^Suspended /).first()).toBeVisible();
  await phone.captureScreen('moderation-log');
});

test('Moderating an event', async ({ api, phone }) => {
  const { items } = await api.send('GET', '/events?segment=past');
  await phone.signIn(await api.getDemoAccount(/moderator/i));
  await phone.open(`/events/${items[0].id}`);

  await phone.pressButton('Moderate');
  await phone.captureScreen('moderation-event-menu');
  await phone.pressButton('Check-ins');
  await expect(phone.getButton(/^Revoke/).first()).toBeVisible();
  await phone.captureScreen('moderation-checkins');

  await phone.open(`/edit-event?eventId=${items[0].id}`);
  await expect(phone.getButton('Correct its name or position')).toBeVisible();
  await phone.captureScreen('moderation-edit-event');
});

test('Spotify', async ({ api, phone }) => {
  await phone.signIn(await api.createMember());
  await phone.open('/settings');
  await phone.pressButton('Link Spotify');
  await expect(phone.getText(/^2 artists/)).toBeVisible();
  await phone.scrollBy(260);
  await phone.captureScreen('settings-spotify');
});
