import { act, screen } from 'expo-router/testing-library';

import { expireSession, startSession } from '@/stores/sessionStore';
import { useFakeImagePickerStore } from '@dev/services/fakeImagePicker';
import { fakeMediaLibrary, useFakeMediaLibraryStore } from '@dev/services/fakeMediaLibrary';
import { useFakeNetworkStore } from '@dev/services/fakeNetwork';
import { fakeUploader, useFakeUploaderStore } from '@dev/services/fakeUploader';
import { createPage, fakeApi } from '@test/fakeApi';
import {
  arrangeImportApi,
  createAsset,
  createUploadedItem,
  listUploadBodies,
  listUploadedFiles,
  PHOTO_SIZE_MESSAGE,
  setLibraryAssets,
  VIDEO_DURATION_MESSAGE,
} from '@test/fixtures/library';
import {
  advanceTime,
  memberSession,
  pressButton,
  renderApp,
  restartApp,
  user,
} from '@test/renderApp';

async function pickAllAssets() {
  for (const checkbox of await screen.findAllByRole('checkbox')) {
    await user.press(checkbox);
  }
  await pressButton(/^Add \d/);
  await advanceTime(100);
}

async function chooseAllPhotos() {
  await renderApp({ url: '/import', session: memberSession });
  await pressButton('Choose photos');
  await pickAllAssets();
}

async function importScannedEvent() {
  await renderApp({ url: '/import', session: memberSession });
  await pressButton('Find my concerts');
  await pressButton('Add 1 show');
  await advanceTime(1000);
}

async function setConnection(connection: 'wifi' | 'cellular' | 'offline') {
  await act(async () => useFakeNetworkStore.setState({ connection }));
  await advanceTime(5000);
}

beforeEach(() => {
  arrangeImportApi();
  setLibraryAssets([createAsset('photo')]);
});

afterEach(() => jest.restoreAllMocks());

describe('choosing photos', () => {
  it('names the show that a photo was added to', async () => {
    await chooseAllPhotos();

    expect(await screen.findByText('Added to Juno Park.')).toBeOnTheScreen();
  });

  it('uploads a photo without a position and calls it Unmatched', async () => {
    setLibraryAssets([createAsset('photo', { position: null })]);
    fakeApi.respond('POST /media', createUploadedItem(null));

    await chooseAllPhotos();

    expect(await screen.findByText('Added to your gallery as Unmatched.')).toBeOnTheScreen();
  });

  it('sends the event that the picker was opened for', async () => {
    await renderApp({ url: '/choose-photos?eventId=event-7', session: memberSession });

    await pickAllAssets();

    expect(listUploadBodies()).toMatchObject([{ source: 'pick', eventId: 'event-7' }]);
  });

  it('says that a stored photo is already in the gallery', async () => {
    fakeApi.respond('POST /media/checksums', {
      items: [{ status: 'stored', mediaId: 'media-1', eventId: null }],
    });

    await chooseAllPhotos();

    expect(await screen.findByText('Already in your gallery.')).toBeOnTheScreen();
  });

  it('restores a deleted item', async () => {
    fakeApi.respond('POST /media/checksums', {
      items: [{ status: 'deleted', mediaId: null, eventId: null }],
    });

    await chooseAllPhotos();

    expect(listUploadedFiles()).toEqual(['file:photo']);
  });

  it('uses the system picker without library permission, and deletes its copy afterwards', async () => {
    useFakeMediaLibraryStore.setState({ access: 'denied' });
    useFakeImagePickerStore.setState({
      selection: [{ id: 'copy.jpg', kind: 'photo', durationS: null }],
    });
    await renderApp({ url: '/import', session: memberSession });

    await pressButton('Choose photos');
    await advanceTime(100);

    expect(listUploadedFiles()).toEqual(['copy.jpg']);
    expect(useFakeImagePickerStore.getState().deletedFileIds).toEqual(['copy.jpg']);
  });
});

describe('network', () => {
  it('sends at most two files at a time', async () => {
    setLibraryAssets(['a', 'b', 'c'].map((id) => createAsset(id)));
    fakeApi.respond('POST /media', () => new Promise(() => {}));

    await chooseAllPhotos();

    expect(listUploadedFiles()).toEqual(['file:a', 'file:b']);
  });

  it('shows the progress of an item', async () => {
    jest
      .spyOn(fakeUploader, 'upload')
      .mockImplementation(({ onProgress }) => new Promise(() => onProgress(0.4)));
    await chooseAllPhotos();

    await pressButton('Details');

    expect(await screen.findByText('Uploading · 40%')).toBeOnTheScreen();
  });

  it('holds a scan’s uploads until there is Wi-Fi', async () => {
    useFakeNetworkStore.setState({ connection: 'cellular' });
    await importScannedEvent();
    expect(listUploadedFiles()).toEqual([]);

    await setConnection('wifi');

    expect(listUploadedFiles()).toEqual(['file:photo']);
  });

  it('sends held uploads on Upload now', async () => {
    useFakeNetworkStore.setState({ connection: 'cellular' });
    await importScannedEvent();

    await pressButton('Upload now');
    await advanceTime(100);

    expect(listUploadedFiles()).toEqual(['file:photo']);
  });

  it('sends a chosen photo over mobile data', async () => {
    useFakeNetworkStore.setState({ connection: 'cellular' });

    await chooseAllPhotos();

    expect(listUploadedFiles()).toEqual(['file:photo']);
  });

  it('resumes after a restart and a reconnect', async () => {
    useFakeNetworkStore.setState({ connection: 'offline' });
    await chooseAllPhotos();

    await restartApp();
    await setConnection('wifi');

    expect(listUploadedFiles()).toEqual(['file:photo']);
  });

  it('sends the file again after a captive portal’s page', async () => {
    jest
      .spyOn(fakeUploader, 'upload')
      .mockResolvedValueOnce({ status: 200, body: '<html></html>' });
    await chooseAllPhotos();

    await advanceTime(30_000);

    expect(listUploadedFiles()).toEqual(['file:photo']);
  });
});

describe('accounts', () => {
  beforeEach(async () => {
    useFakeNetworkStore.setState({ connection: 'offline' });
    await chooseAllPhotos();
    await act(async () => expireSession());
  });

  it('never sends one member’s file with another’s token', async () => {
    await act(async () => startSession({ token: 'other-token', userId: 'other-id' }));
    await setConnection('wifi');

    expect(listUploadedFiles()).toEqual([]);
  });

  it('resumes when its member signs in again', async () => {
    await act(async () => startSession({ ...memberSession, token: 'new-token' }));
    await setConnection('wifi');

    expect(fakeApi.getRequests('POST /media')).toMatchObject([
      { authorization: 'Bearer new-token' },
    ]);
  });
});

describe('failures', () => {
  it('doubles the delay after each server error', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(1);
    fakeApi.reject('POST /media', 503);
    await chooseAllPhotos();

    await advanceTime(15_000);

    // At 0, 2, 6 and 14 seconds.
    expect(listUploadedFiles()).toHaveLength(4);
  });

  it('stops after eight server errors', async () => {
    fakeApi.reject('POST /media', 503);
    await chooseAllPhotos();

    await advanceTime(600_000);

    expect(listUploadedFiles()).toHaveLength(8);
    expect(screen.getByText('1 upload failed')).toBeOnTheScreen();
  });

  it('keeps the server’s reason for a refused file over a restart', async () => {
    fakeApi.reject('POST /media', 422, 'unreadable_media', 'This file is damaged.');
    await chooseAllPhotos();
    await advanceTime(10_000);

    await restartApp('/uploads');

    expect(await screen.findByText('This file is damaged.')).toBeOnTheScreen();
    expect(listUploadedFiles()).toHaveLength(1);
  });

  it('uploads a file on Retry once it can be opened', async () => {
    jest.spyOn(fakeMediaLibrary, 'getFileUri').mockRejectedValueOnce(new Error('Not downloaded'));
    await chooseAllPhotos();

    await pressButton('Retry');
    await advanceTime(100);

    expect(listUploadedFiles()).toEqual(['file:photo']);
  });

  it('forgets a removed upload', async () => {
    fakeApi.reject('POST /media', 422);
    await chooseAllPhotos();
    await pressButton('Details');

    await pressButton(/^Remove Photo/);
    await restartApp('/uploads');

    expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
  });
});

describe('limits', () => {
  it.each([
    ['a 90 s video', { kind: 'video', durationS: 90 } as const, VIDEO_DURATION_MESSAGE],
    ['a 26 MiB photo', { fileUri: 'file:large' }, PHOTO_SIZE_MESSAGE],
  ])(
    'keeps %s on the phone, and Share gives the limit',
    async (_description, overrides, message) => {
      fakeApi.respond('GET /media', createPage([]));
      useFakeUploaderStore.setState({ sizeBytesByUri: { 'file:large': 26 * 1024 * 1024 } });
      setLibraryAssets([createAsset('item', overrides)]);
      await chooseAllPhotos();
      await restartApp('/gallery');

      await pressButton(/^Share (Video|Photo)/);

      expect(screen.getByRole('alert')).toHaveTextContent(message);
      expect(listUploadedFiles()).toEqual([]);
    },
  );

  it('uploads a video within the container tolerance', async () => {
    setLibraryAssets([createAsset('video', { kind: 'video', durationS: 60.4 })]);

    await chooseAllPhotos();

    expect(listUploadedFiles()).toEqual(['file:video']);
  });
});
