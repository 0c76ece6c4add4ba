import { expect, test } from '../support/test';

const MINUTES_PER_DAY = 24 * 60;

test('I was there, the note and the acts seen', async ({ api, phone, page }) => {
  const event = await api.createEvent({
    title: 'Harbour Days',
    type: 'festival',
    artists: ['Salt & Pine', 'Rain, Steam & Speed', '東京残響', 'The Low Tides'],
    startsInMinutes: -30 * MINUTES_PER_DAY,
  });
  await phone.signIn(await api.createMember());
  await phone.open(`/events/${event.id}`);
  await expect(phone.getButton('I was there')).toBeVisible();
  await phone.captureScreen('attendance-prompt');

  await phone.pressButton('I was there');
  await phone.pressButton(/^Acts you saw/);
  await page.getByRole('checkbox', { name: 'The Low Tides' }).click();
  await phone.captureScreen('attendance-acts');

  await phone.pressButton('Save');
  await phone.pressButton('Add a private note');
  await page.getByRole('textbox').fill('With Ana and Jo. The rain stopped for the last song.');
  await phone.captureScreen('attendance-note');

  await phone.pressButton('Save');
  await expect(phone.getButton(/^Private note, With Ana/)).toBeVisible();
  await phone.scrollBy(200);
  await phone.captureScreen('attendance-recorded');
});

test('Private show', async ({ api, phone }) => {
  const account = await api.createMember();
  const event = await api.send('POST', '/private-events', {
    account,
    data: {
      date: '2019-07-19',
      endDate: '2019-07-21',
      type: 'festival',
      title: 'The Very Long Weekend of Unusually Loud Music by the Harbour',
      artistNames: ['Salt & Pine', 'The Low Tides'],
      venueName: 'Pier Fields',
      location: 'Lisbon',
    },
  });
  await phone.signIn(account);
  await phone.open(`/events/${event.id}`);
  await expect(phone.getButton(/^Your private show/)).toBeVisible();
  await phone.captureScreen('private-show');

  await phone.pressButton(/^Your private show/);
  await phone.captureScreen('private-show-menu');

  await phone.pressButton('Edit show');
  await expect(phone.getText('First day')).toBeVisible();
  await phone.captureScreen('private-show-edit');
});

test('Private show form with errors', async ({ api, phone }) => {
  await phone.signIn(await api.createMember());
  await phone.open('/private-show');
  await phone.pressButton('Save');
  await expect(phone.getText('Enter who played.')).toBeVisible();
  await phone.captureScreen('private-show-errors');
});
