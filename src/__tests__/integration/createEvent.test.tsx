import { screen } from 'expo-router/testing-library';

import { DEFAULT_POSITION, useFakeLocationStore } from '@dev/services/fakeLocation';
import { useFakeMediaLibraryStore } from '@dev/services/fakeMediaLibrary';
import { createPage, fakeApi } from '@test/fakeApi';
import { createArtist, createEvent, createVenue } from '@test/fixtures/events';
import { chooseInPicker } from '@test/pickers';
import { answerDialog, memberSession, pressButton, renderApp } from '@test/renderApp';
import { typeInto } from '@test/typeInto';

const proposal = createEvent({ id: 'proposal-1', status: 'pending' });

beforeEach(() => {
  fakeApi.respond('GET /search/artists', createPage([createArtist()]));
  fakeApi.respond('GET /search/venues', createPage([createVenue()]));
  fakeApi.respond('POST /proposals/duplicates', { events: [] });
  fakeApi.respond('POST /events', proposal);
});

async function renderForm(url = '/create-event') {
  await renderApp({ url, session: memberSession });
}

async function addArtist(text: string, rowName: RegExp) {
  await pressButton(/^Add (the headliner|another artist)/);
  await typeInto('Artist name', text);
  await pressButton(rowName);
}

async function chooseVenue(text: string, rowName: RegExp) {
  await pressButton('Choose a venue');
  await typeInto('Venue or city', text);
  await pressButton(rowName);
}

async function fillLineUpAndDate() {
  await addArtist('velvet', /^Velvet Static/);
  await pressButton(/^Date/);
  await chooseInPicker();
}

async function renderCompleteForm() {
  await renderForm();
  await fillLineUpAndDate();
  await chooseVenue('astra', /^Astra/);
}

async function renderFormWithNewVenue() {
  await renderForm();
  await fillLineUpAndDate();
  await chooseVenue('Lido', /^Add “Lido”/);
}

function getSentProposal() {
  return fakeApi.getRequests('POST /events')[0]?.body;
}

it('sends a listed artist and venue with the local time, and opens the proposal', async () => {
  await renderCompleteForm();
  await pressButton(/^Starts/);
  await chooseInPicker('Hour 21');

  await pressButton('Send for approval');

  expect(getSentProposal()).toMatchObject({
    type: 'concert',
    artists: [{ id: 'artist-1' }],
    venue: { id: 'venue-1' },
    startTime: '21:00',
    endTime: null,
  });
  expect(screen).toHavePathname('/events/proposal-1');
});

it('sends a new artist that was moved up as the headliner', async () => {
  await renderCompleteForm();
  await addArtist('Juno Park', /^Add “Juno Park”/);

  await pressButton('Move Juno Park up');
  await pressButton('Send for approval');

  expect(getSentProposal()).toMatchObject({ artists: [{ name: 'Juno Park' }, { id: 'artist-1' }] });
});

it('names each missing field instead of sending', async () => {
  await renderForm();

  await pressButton('Send for approval');

  expect(await screen.findByText('Add at least one artist.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a venue, or add a new one.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a date.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /proposals/duplicates')).toEqual([]);
});

it('places a new venue at the position of the device', async () => {
  await renderFormWithNewVenue();

  await pressButton('I’m at the venue now');
  await pressButton('Send for approval');

  expect(getSentProposal()).toMatchObject({ venue: { name: 'Lido', ...DEFAULT_POSITION } });
});

it('offers Settings when location is denied', async () => {
  useFakeLocationStore.setState({ permission: 'denied' });
  await renderFormWithNewVenue();

  await pressButton('I’m at the venue now');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('places a new venue at the position of a photo', async () => {
  const position = { lat: 48.1, lng: 11.6 };
  useFakeMediaLibraryStore.setState({
    assets: [{ id: 'asset-1', takenAt: Date.now(), position }],
    readDelayMs: 0,
  });
  await renderFormWithNewVenue();

  await pressButton('Use a photo taken there');
  await pressButton(/^Photo from/);
  await screen.findByText(/move the pin/);
  await pressButton('Send for approval');

  expect(getSentProposal()).toMatchObject({ venue: position });
});

it('says so when the chosen photo has no position', async () => {
  useFakeMediaLibraryStore.setState({
    assets: [{ id: 'asset-1', takenAt: Date.now(), position: null }],
    readDelayMs: 0,
  });
  await renderFormWithNewVenue();

  await pressButton('Use a photo taken there');
  await pressButton(/^Photo from/);

  expect(await screen.findByText(/That photo has no position/)).toBeOnTheScreen();
});

describe('with a likely duplicate', () => {
  beforeEach(async () => {
    fakeApi.respond('POST /proposals/duplicates', { events: [createEvent()] });
    await renderCompleteForm();
    await pressButton('Send for approval');
  });

  it('warns before sending', async () => {
    expect(await screen.findByText('Is it this show?')).toBeOnTheScreen();
    expect(getSentProposal()).toBeUndefined();
  });

  it('sends when the member insists', async () => {
    await pressButton('No, send mine for approval');

    expect(getSentProposal()).toMatchObject({ venue: { id: 'venue-1' } });
  });

  it('returns to the filled form', async () => {
    await pressButton('Keep editing');

    expect(await screen.findByRole('button', { name: 'Remove Velvet Static' })).toBeOnTheScreen();
  });

  it('opens the listed event after a confirmation', async () => {
    await pressButton(/^Velvet Static/);
    await answerDialog('Open it');

    expect(screen).toHavePathname('/events/event-1');
  });
});

it('keeps the form and shows the error when sending fails', async () => {
  fakeApi.reject('POST /events', 422, 'invalid_schedule', 'The end must be after the start.');
  await renderCompleteForm();

  await pressButton('Send for approval');

  expect(await screen.findByRole('alert')).toHaveTextContent('The end must be after the start.');
  expect(screen.getByRole('button', { name: 'Remove Velvet Static' })).toBeOnTheScreen();
});

it('proposes a private show with its own details', async () => {
  fakeApi.respond('GET /events/private-1', createEvent({ id: 'private-1', status: 'private' }));
  await renderForm('/create-event?privateEventId=private-1');

  await pressButton('Send for approval');

  expect(getSentProposal()).toMatchObject({
    privateEventId: 'private-1',
    artists: [{ id: 'artist-1' }],
    venue: { name: 'Astra' },
  });
});

it('lists a rejected proposal with its reason', async () => {
  const rejected = { ...proposal, status: 'rejected', rejectionReason: 'No such show' };
  fakeApi.respond('GET /me/proposals', createPage([rejected]));

  await renderForm('/proposals');

  expect(await screen.findByText('Not approved')).toBeOnTheScreen();
  expect(screen.getByText('No such show')).toBeOnTheScreen();
});
