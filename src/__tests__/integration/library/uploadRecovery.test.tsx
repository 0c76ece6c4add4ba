import { AxiosError } from 'axios';
import { act, screen } from 'expo-router/testing-library';

import { endSession, startSession } from '@/stores/sessionStore';
import { fakeRecordStore } from '@dev/services/fakeRecordStore';
import { fakeUploader } from '@dev/services/fakeUploader';
import { fakeApi } from '@test/fakeApi';
import {
  arrangeImportApi,
  createAsset,
  createUploadedItem,
  setLibraryAssets,
} from '@test/fixtures/library';
import { createUser } from '@test/fixtures/users';
import {
  advanceTime,
  answerDialog,
  memberSession,
  pressButton,
  renderApp,
  restartApp,
  user,
} from '@test/renderApp';

const otherSession = { token: 'other-token', userId: 'other-id' };
const storedChecksum = { status: 'stored', mediaId: 'media-1', eventId: 'event-1' };

async function choosePhoto() {
  await renderApp({ url: '/import', session: memberSession });
  await pressButton('Choose photos');
  await user.press(await screen.findByRole('checkbox'));
  await pressButton(/^Add \d/);
  await advanceTime(100);
}

/** Makes the server store the file, and then lose or withhold its response. */
function storeWithoutResponse(getResult: () => Promise<never>) {
  fakeApi.respond('GET /media/media-1', createUploadedItem());
  fakeApi.respond('POST /media', () => {
    fakeApi.respond('POST /media/checksums', { items: [storedChecksum] });
    return getResult();
  });
}

/** Holds the reading of the file until the returned function reports its size. */
function holdFileInspection() {
  let resolveInspection;
  const inspection = new Promise<never>((resolve) => (resolveInspection = resolve));
  jest.spyOn(fakeUploader, 'inspectFile').mockReturnValue(inspection);
  return (sizeBytes: number) => act(async () => resolveInspection({ sizeBytes, sha256: 'abc' }));
}

function listStoredRecords(name: string) {
  return fakeRecordStore.getCollection(`${name}:${memberSession.userId}`).list();
}

beforeEach(() => {
  arrangeImportApi();
  setLibraryAssets([createAsset('photo')]);
});

afterEach(() => jest.restoreAllMocks());

it('reports an upload whose response was lost as added, and sends it once', async () => {
  storeWithoutResponse(() => Promise.reject(new AxiosError('Network Error')));
  await choosePhoto();

  await advanceTime(10_000);

  expect(await screen.findByText('Added to Juno Park.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /media')).toHaveLength(1);
});

it('does not send a stored file again when the app closed during its request', async () => {
  storeWithoutResponse(() => new Promise(() => {}));
  await choosePhoto();

  await restartApp();
  await advanceTime(100);

  expect(fakeApi.getRequests('POST /media')).toHaveLength(1);
  expect(await listStoredRecords('uploads')).toEqual([]);
});

it('keeps an upload for its member when the account changes while its file is read', async () => {
  const finishInspection = holdFileInspection();
  await choosePhoto();
  await act(() => startSession(otherSession));

  await finishInspection(1000);
  await advanceTime(100);

  expect(fakeApi.getRequests('POST /media/checksums')).toEqual([]);
  expect(await listStoredRecords('uploads')).toMatchObject([{ id: 'photo', status: 'pending' }]);
});

it('does not restore a deleted record when its file turns out to be over the limit', async () => {
  const finishInspection = holdFileInspection();
  await choosePhoto();
  await act(() => endSession());
  await fakeRecordStore.getCollection(`uploads:${memberSession.userId}`).clear();

  await finishInspection(1e9);

  expect(await listStoredRecords('uploads')).toEqual([]);
});

it('removes the queue and the asset states when the account is deleted', async () => {
  holdFileInspection();
  fakeApi.respond('GET /me', createUser());
  fakeApi.respond('DELETE /me');
  await choosePhoto();
  await restartApp('/settings/delete-account');

  await pressButton('Delete my account');
  await answerDialog('Delete');
  await advanceTime(100);

  expect(await listStoredRecords('uploads')).toEqual([]);
  expect(await listStoredRecords('asset-states')).toEqual([]);
});
