import { screen } from 'expo-router/testing-library';

import type { PrivateEvent } from '@/api/generated';
import { formatWallClock } from '@/utils/wallClock';
import { fakeApi } from '@test/fakeApi';
import { createPrivateEvent } from '@test/fixtures/catalogue';
import { chooseInPicker } from '@test/pickers';
import { memberSession, pressButton, renderApp, user } from '@test/renderApp';

async function openForm() {
  await renderApp({ url: '/private-show', session: memberSession });
}

async function fillRequiredFields() {
  await openForm();
  await user.type(await screen.findByLabelText('Artist'), ' Juno Park ');
  await pressButton('Date, Choose a date');
  await chooseInPicker();
}

async function openEditor(overrides: Partial<PrivateEvent> = {}) {
  fakeApi.respond('GET /private-events/event-1', createPrivateEvent(overrides));
  await renderApp({ url: '/private-show?eventId=event-1', session: memberSession });
}

function getUpdateBody() {
  return fakeApi.getRequests('PUT /private-events/event-1')[0]?.body;
}

it('needs a date and an artist', async () => {
  await openForm();

  await pressButton('Save');

  expect(await screen.findByText('Enter who played.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the date of the show.')).toBeOnTheScreen();
});

it('adds a show with only a date and an artist', async () => {
  fakeApi.respond('POST /private-events', createPrivateEvent());
  await fillRequiredFields();

  await pressButton('Save');

  expect(await screen.findByText('Added to your Catalogue')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /private-events')[0]?.body).toMatchObject({
    date: formatWallClock(new Date(), 'date'),
    artistNames: ['Juno Park'],
  });
});

it('keeps the values when saving fails', async () => {
  fakeApi.reject('POST /private-events', 422, 'error', 'That did not save.');
  await fillRequiredFields();

  await pressButton('Save');

  expect(await screen.findByText('That did not save.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(/Juno Park/)).toBeOnTheScreen();
});

it('adds an act to an existing show', async () => {
  await openEditor();
  await pressButton('Add another act');
  await user.type(await screen.findByLabelText('Act 2'), 'MØ');

  await pressButton('Save');

  expect(getUpdateBody()).toMatchObject({ artistNames: ['Juno Park', 'MØ'], venueName: 'Lido' });
});

it('drops the last day when a festival becomes a concert', async () => {
  await openEditor({ type: 'festival', endDate: '2019-05-14' });
  await user.press(await screen.findByRole('tab', { name: 'Concert' }));

  await pressButton('Save');

  expect(getUpdateBody()).toMatchObject({ type: 'concert', endDate: null });
});

it('refuses a last day before the first', async () => {
  await openEditor({ type: 'festival', endDate: '2019-05-14' });
  await pressButton(/^First day/);
  await chooseInPicker('2019-05-20');

  await pressButton('Save');

  expect(await screen.findByText('The last day can’t be before the first.')).toBeOnTheScreen();
});
