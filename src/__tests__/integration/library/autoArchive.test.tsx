import { focusManager } from '@tanstack/react-query';
import { act, screen } from 'expo-router/testing-library';

import {
  addFakeAssets,
  fakeMediaLibrary,
  useFakeMediaLibraryStore,
} from '@dev/services/fakeMediaLibrary';
import { useFakeNetworkStore } from '@dev/services/fakeNetwork';
import { createPage, fakeApi } from '@test/fakeApi';
import {
  arrangeImportApi,
  createAsset,
  HOME_POSITION,
  listUploadedFiles,
  setLibraryAssets,
} from '@test/fixtures/library';
import {
  advanceTime,
  memberSession,
  pressButton,
  renderApp,
  restartApp,
  user,
} from '@test/renderApp';

// Without change events, only the return to the foreground can start a run.
const mediaLibrary = { ...fakeMediaLibrary, subscribe: () => () => {} };

async function enableAutoArchive(services = { mediaLibrary }) {
  await renderApp({ url: '/import', session: memberSession, services });
  await user.press(await screen.findByRole('switch', { name: 'Auto-archive' }));
  await advanceTime(1000);
}

async function changeInBackground(changePhone: () => void) {
  await act(async () => {
    focusManager.setFocused(false);
    changePhone();
    focusManager.setFocused(true);
  });
  await advanceTime(2000);
}

const addConcertPhoto = () => addFakeAssets([createAsset('new')]);

beforeEach(() => {
  arrangeImportApi();
  setLibraryAssets([]);
});

it('is off until the member turns it on', async () => {
  await renderApp({ url: '/import', session: memberSession });

  await changeInBackground(addConcertPhoto);

  expect(fakeApi.getRequests('POST /media/geofence-lookup')).toEqual([]);
});

it('uploads a photo added today with an old capture time, on foreground', async () => {
  await enableAutoArchive();

  await changeInBackground(addConcertPhoto);

  expect(listUploadedFiles()).toEqual(['file:new']);
});

it('uploads a photo that arrives while the app is open', async () => {
  await enableAutoArchive({ mediaLibrary: fakeMediaLibrary });

  addConcertPhoto();
  await advanceTime(2000);

  expect(listUploadedFiles()).toEqual(['file:new']);
});

it('uploads a photo that arrived while the app was closed', async () => {
  await enableAutoArchive();
  addConcertPhoto();

  await restartApp();
  await advanceTime(2000);

  expect(listUploadedFiles()).toEqual(['file:new']);
});

it('leaves the photos from before it was turned on to a reviewed scan', async () => {
  setLibraryAssets([createAsset('old')]);
  await enableAutoArchive();

  await changeInBackground(addConcertPhoto);

  expect(listUploadedFiles()).toEqual(['file:new']);
});

it('checks a photo from home once and does not upload it', async () => {
  await enableAutoArchive();

  await changeInBackground(() => addFakeAssets([createAsset('home', { position: HOME_POSITION })]));
  await changeInBackground(() => {});

  expect(fakeApi.getRequests('POST /media/geofence-lookup')).toHaveLength(1);
  expect(listUploadedFiles()).toEqual([]);
});

it('uploads an asset again when its bytes change', async () => {
  await enableAutoArchive();
  await changeInBackground(addConcertPhoto);

  await changeInBackground(() =>
    setLibraryAssets([createAsset('new', { fileUri: 'file:edited', modifiedAt: 1 })]),
  );

  expect(listUploadedFiles()).toEqual(['file:new', 'file:edited']);
});

it('does not upload the same bytes under a new asset ID', async () => {
  fakeApi.respond('POST /media/checksums', {
    items: [{ status: 'stored', mediaId: 'media-1', eventId: 'event-1' }],
  });
  await enableAutoArchive();

  await changeInBackground(addConcertPhoto);

  expect(fakeApi.getRequests('POST /media/checksums')).toMatchObject([
    { body: { checksums: ['sha256:file:new'] } },
  ]);
  expect(listUploadedFiles()).toEqual([]);
});

it('archives a photo taken offline after the reconnect', async () => {
  await enableAutoArchive();
  await changeInBackground(() => {
    useFakeNetworkStore.setState({ connection: 'offline' });
    addConcertPhoto();
  });

  await act(async () => useFakeNetworkStore.setState({ connection: 'wifi' }));
  await advanceTime(2000);

  expect(listUploadedFiles()).toEqual(['file:new']);
});

it('prompts in the gallery when the permission is denied', async () => {
  useFakeMediaLibraryStore.setState({ access: 'denied' });
  fakeApi.respond('GET /media', createPage([]));
  await enableAutoArchive();

  await restartApp('/gallery');

  expect(await screen.findByText('Houselights can’t see your photos')).toBeOnTheScreen();
});

describe('a matched show', () => {
  beforeEach(async () => {
    fakeApi.respond('DELETE /media/matches/event-1');
    await enableAutoArchive();
    await changeInBackground(addConcertPhoto);
    await pressButton(/^Matched shows/);
    await pressButton('Options for Juno Park');
  });

  it('can be undone', async () => {
    await pressButton(/^Undo match/);

    expect(await screen.findByText('No matched shows')).toBeOnTheScreen();
    expect(fakeApi.getRequests('DELETE /media/matches/event-1')).toHaveLength(1);
  });

  it('can have its venue excluded', async () => {
    fakeApi.respond('GET /events/event-1', { venue: { id: 'venue-1' } });
    fakeApi.respond('PUT /media/excluded-venues/venue-1');

    await pressButton(/^Never match this venue/);

    expect(await screen.findByText('No matched shows')).toBeOnTheScreen();
    expect(fakeApi.getRequests('PUT /media/excluded-venues/venue-1')).toHaveLength(1);
  });
});

it('takes a venue off the excluded list', async () => {
  const venue = { id: 'venue-1', name: 'Lido', city: 'Berlin', region: null };
  fakeApi.respond('GET /media/excluded-venues', createPage([venue]));
  fakeApi.respond('DELETE /media/excluded-venues/venue-1', () =>
    fakeApi.respond('GET /media/excluded-venues', createPage([])),
  );
  await renderApp({ url: '/excluded-venues', session: memberSession });

  await pressButton('Remove Lido');

  expect(await screen.findByText('No excluded venues')).toBeOnTheScreen();
});
