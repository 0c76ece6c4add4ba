import { focusManager } from '@tanstack/react-query';
import { act, screen } from 'expo-router/testing-library';

import {
  addFakeAssets,
  fakeMediaLibrary,
  useFakeMediaLibraryStore,
} from '@dev/services/fakeMediaLibrary';
import { useFakeNetworkStore } from '@dev/services/fakeNetwork';
import { useFakeSystemStore } from '@dev/services/fakeSystem';
import { fakeApi } from '@test/fakeApi';
import {
  arrangeImportApi,
  createAsset,
  HOME_POSITION,
  listUploadBodies,
  listUploadedFiles,
  setLibraryAssets,
  SHOW_TIME,
} from '@test/fixtures/library';
import {
  advanceTime,
  memberSession,
  pressButton,
  renderApp,
  restartApp,
  user,
} from '@test/renderApp';

const concertPhoto = createAsset('concert');
const homePhoto = createAsset('home', {
  position: HOME_POSITION,
  takenAt: Date.parse('2024-07-13T19:41:27Z'),
});

function createHomePhotos(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createAsset(`home-${index}`, { position: HOME_POSITION, takenAt: SHOW_TIME - 1 - index }),
  );
}

async function startScan() {
  await renderApp({ url: '/import', session: memberSession });
  await pressButton('Find my concerts');
}

async function importEvent() {
  await startScan();
  await pressButton('Add 1 show');
  await advanceTime(1000);
}

async function scanAgain() {
  await restartApp('/import');
  await pressButton('Find my concerts');
}

beforeEach(() => {
  arrangeImportApi();
  setLibraryAssets([concertPhoto, homePhoto]);
});

afterEach(() => jest.restoreAllMocks());

describe('privacy', () => {
  it('sends no bytes, exact time or exact position of a photo that matches no show', async () => {
    await importEvent();

    const traffic = JSON.stringify(fakeApi.requests);
    expect(listUploadedFiles()).toEqual(['file:concert']);
    for (const secret of ['home', '19:41', String(homePhoto.takenAt), '52.54', '13.41']) {
      expect(traffic).not.toContain(secret);
    }
  });

  it('looks up each pair of date and cell once', async () => {
    setLibraryAssets(createHomePhotos(120));

    await startScan();
    await screen.findByText('No new shows found');

    expect(fakeApi.getRequests('POST /media/geofence-lookup').map(({ body }) => body)).toEqual([
      { cells: [{ date: '2024-07-13', latIndex: 210, lngIndex: 53 }] },
    ]);
  });

  it('opens no file before the review is confirmed', async () => {
    const getFileUri = jest.spyOn(fakeMediaLibrary, 'getFileUri');

    await startScan();
    await screen.findByText('Found 1 show');
    await advanceTime(5000);

    expect(getFileUri).not.toHaveBeenCalled();
  });
});

describe('review', () => {
  it('lists a found show as selected', async () => {
    await startScan();

    expect(await screen.findByRole('checkbox', { name: /^Juno Park, 13 Jul 2024/ })).toBeChecked();
  });

  it('uploads a match with its time and position and leaves the event to the server', async () => {
    await importEvent();

    expect(listUploadBodies()).toEqual([
      {
        file: 'file:concert',
        source: 'scan',
        takenAt: '2024-07-13T19:30:00.000Z',
        lat: '52.4844',
        lng: '13.3925',
      },
    ]);
  });

  it('uploads nothing from a show that is unticked', async () => {
    await startScan();
    await screen.findByText('Found 1 show');

    await user.press(screen.getByRole('checkbox', { name: /^Juno Park/ }));
    await pressButton('Continue without adding');
    await advanceTime(1000);

    expect(listUploadedFiles()).toEqual([]);
  });

  it('drops the shows of a venue that is never to be matched', async () => {
    fakeApi.respond('PUT /media/excluded-venues/venue-1');
    await startScan();

    await pressButton('Options for Juno Park');
    await pressButton(/^Never match this venue/);

    expect(await screen.findByText('Found 0 shows')).toBeOnTheScreen();
  });

  it('does not offer an imported photo again, so a deleted item stays deleted', async () => {
    await importEvent();

    await scanAgain();

    expect(await screen.findByText('No new shows found')).toBeOnTheScreen();
  });

  it('does not upload a match that the member deleted on another phone', async () => {
    fakeApi.respond('POST /media/checksums', {
      items: [{ status: 'deleted', mediaId: null, eventId: null }],
    });

    await importEvent();

    expect(fakeApi.getRequests('POST /media/checksums')).toHaveLength(1);
    expect(listUploadedFiles()).toEqual([]);
  });
});

describe('progress', () => {
  beforeEach(() => {
    setLibraryAssets([concertPhoto, ...createHomePhotos(149)]);
    useFakeMediaLibraryStore.setState({ readDelayMs: 60_000 });
  });

  async function scanFirstBatch() {
    await startScan();
    await advanceTime(70_000);
  }

  it('shows a show while the rest is still being checked', async () => {
    await scanFirstBatch();

    expect(screen.getByText('Found 1 show so far')).toBeOnTheScreen();
    expect(screen.getByText(/^50 of 150 checked/)).toBeOnTheScreen();
  });

  it('makes no progress while paused', async () => {
    await scanFirstBatch();

    await pressButton('Pause');
    await advanceTime(300_000);

    expect(screen.getByText(/^50 of 150 checked/)).toBeOnTheScreen();
  });

  it('stays paused after a restart', async () => {
    await scanFirstBatch();
    await pressButton('Pause');

    await restartApp('/import');

    expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  it('continues after a restart without reading a position twice', async () => {
    await scanFirstBatch();
    const getPosition = jest.spyOn(fakeMediaLibrary, 'getPosition');

    await restartApp('/import');
    await advanceTime(130_000);

    expect(screen.getByText('Found 1 show')).toBeOnTheScreen();
    expect(getPosition.mock.calls.map(([{ id }]) => id)).not.toContain('concert');
  });
});

describe('scan index', () => {
  it('reads only the new asset on a rescan', async () => {
    await importEvent();
    const getPosition = jest.spyOn(fakeMediaLibrary, 'getPosition');
    addFakeAssets([createAsset('new')]);

    await scanAgain();
    await screen.findByText('Found 1 show');

    expect(getPosition.mock.calls.map(([{ id }]) => id)).toEqual(['new']);
  });

  it('finishes when one asset cannot be read', async () => {
    jest.spyOn(fakeMediaLibrary, 'getPosition').mockRejectedValueOnce(new Error('Asset not found'));

    await startScan();

    expect(await screen.findByText('Found 1 show')).toBeOnTheScreen();
  });

  it.each([
    ['a position of (0, 0)', { position: { lat: 0, lng: 0 } }],
    ['a position of NaN', { position: { lat: NaN, lng: NaN } }],
    ['no capture time', { takenAt: null }],
    ['a capture time in the year 50,000', { takenAt: Date.UTC(50_000, 0) }],
  ])('looks up nothing for an asset with %s', async (_description, overrides) => {
    setLibraryAssets([createAsset('odd', overrides)]);

    await startScan();
    await screen.findByText('No new shows found');

    expect(fakeApi.getRequests('POST /media/geofence-lookup')).toEqual([]);
  });

  it('finishes on Retry after it stopped offline', async () => {
    useFakeNetworkStore.setState({ connection: 'offline' });
    await startScan();
    await screen.findByText('The scan stopped');

    await act(async () => useFakeNetworkStore.setState({ connection: 'wifi' }));
    await pressButton('Retry');

    expect(await screen.findByText('Found 1 show')).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  it('explains a refused permission and offers Settings', async () => {
    useFakeMediaLibraryStore.setState({ access: 'undetermined', promptAnswer: 'denied' });
    await startScan();

    await pressButton('Open Settings');

    expect(useFakeSystemStore.getState().calls).toMatchObject([{ method: 'openSettings' }]);
  });

  it('scans the 3 assets of limited access, with a notice and no system prompt', async () => {
    const requestPermission = jest.spyOn(fakeMediaLibrary, 'requestPermission');
    setLibraryAssets([...createHomePhotos(3), concertPhoto]);
    useFakeMediaLibraryStore.setState({ access: 'limited' });

    await startScan();

    expect(await screen.findByText(/^We checked 3 photos/)).toBeOnTheScreen();
    expect(screen.getByText('Only some photos are visible')).toBeOnTheScreen();
    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('prompts for access when positions are hidden', async () => {
    useFakeMediaLibraryStore.setState({ canReadPositions: false });

    await startScan();
    await screen.findByText('No new shows found');

    expect(screen.getByText('Photo locations are hidden')).toBeOnTheScreen();
  });

  it('scans everything again after access to positions is granted', async () => {
    useFakeMediaLibraryStore.setState({ canReadPositions: false });
    await startScan();
    await screen.findByText('No new shows found');

    await act(async () => {
      focusManager.setFocused(false);
      useFakeMediaLibraryStore.setState({ canReadPositions: true });
      focusManager.setFocused(true);
    });

    expect(await screen.findByText('Found 1 show')).toBeOnTheScreen();
  });

  it('says so when no photo has a position', async () => {
    setLibraryAssets([createAsset('no-gps', { position: null })]);

    await startScan();

    expect(await screen.findByText('None of your photos has a location')).toBeOnTheScreen();
  });

  it('asks a guest to sign in', async () => {
    await renderApp({ url: '/import' });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
