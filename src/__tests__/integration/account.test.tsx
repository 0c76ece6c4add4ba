import { screen, waitFor } from 'expo-router/testing-library';

import type { FileDownloader } from '@/services/fileDownloader';
import { saveQueuedCheckIn, useCheckInQueueStore } from '@/stores/checkInQueueStore';
import { getSession } from '@/stores/sessionStore';
import { useFakeNetworkStore } from '@dev/services/fakeNetwork';
import { useFakeSystemStore } from '@dev/services/fakeSystem';
import { fakeApi } from '@test/fakeApi';
import { createUser } from '@test/fixtures/users';
import { answerDialog, memberSession, pressButton, renderApp } from '@test/renderApp';

function queueCheckIn() {
  const requests = [{ lat: 52.5, lng: 13.4, capturedAt: new Date().toISOString() }];
  saveQueuedCheckIn({
    userId: memberSession.userId,
    eventId: 'event-1',
    eventTitle: 'Velvet Static',
    requests,
    refusalMessage: null,
  });
}

beforeEach(() => fakeApi.respond('GET /me', createUser()));

describe('sign-out', () => {
  async function signOut(rowName: string, answer = 'Sign out') {
    await renderApp({ url: '/settings', session: memberSession });
    await pressButton(rowName);
    await answerDialog(answer);
  }

  it('revokes the token that it deletes', async () => {
    await signOut('Sign out');

    expect(getSession()).toBeNull();
    expect(fakeApi.getRequests('DELETE /auth/session')).toMatchObject([
      { authorization: 'Bearer member-token' },
    ]);
  });

  it('warns about a check-in that has not been sent', async () => {
    queueCheckIn();
    await renderApp({ url: '/settings', session: memberSession });

    await pressButton('Sign out');

    expect(await screen.findByText(/^1 check-in hasn’t been sent yet/)).toBeOnTheScreen();
  });

  it('works offline', async () => {
    useFakeNetworkStore.setState({ connection: 'offline' });

    await signOut('Sign out');

    expect(getSession()).toBeNull();
  });

  it('keeps the session on Cancel', async () => {
    await signOut('Sign out', 'Cancel');

    expect(getSession()).toEqual(memberSession);
  });

  it('signs out everywhere', async () => {
    fakeApi.respond('DELETE /auth/sessions');

    await signOut('Sign out everywhere');

    await waitFor(() => expect(getSession()).toBeNull());
  });

  it('keeps the session when signing out everywhere fails, so that it can be retried', async () => {
    fakeApi.reject('DELETE /auth/sessions', 503);

    await signOut('Sign out everywhere');

    expect(await screen.findByText('The request failed.')).toBeOnTheScreen();
    expect(getSession()).toEqual(memberSession);
  });
});

describe('export', () => {
  async function startExport(downloadFile: FileDownloader['downloadFile']) {
    const fileDownloader = { downloadFile, deleteDownloads: jest.fn() };
    await renderApp({
      url: '/settings/export',
      session: memberSession,
      services: { fileDownloader },
    });
    await pressButton('Download and save');
  }

  it('downloads with the member’s token', async () => {
    const downloadFile = jest.fn().mockResolvedValue('file:///export.zip');

    await startExport(downloadFile);

    expect(downloadFile).toHaveBeenCalledWith(
      expect.objectContaining({
        url: 'http://api.test/me/export',
        headers: { Authorization: 'Bearer member-token' },
      }),
    );
  });

  it('offers the file in the share sheet', async () => {
    await startExport(async () => 'file:///export.zip');

    expect(useFakeSystemStore.getState().calls).toEqual([
      { method: 'shareFile', argument: 'file:///export.zip' },
    ]);
  });

  it('shows how much has been downloaded', async () => {
    await startExport(({ onProgress }) => new Promise(() => onProgress(42_500_000)));

    expect(await screen.findByText('Downloaded 42 MB')).toBeOnTheScreen();
  });

  it('aborts the download on Cancel without an error', async () => {
    const handleAbort = jest.fn((reject) => reject(new Error('aborted')));
    await startExport(
      ({ signal }) =>
        new Promise((_, reject) => signal.addEventListener('abort', () => handleAbort(reject))),
    );

    await pressButton('Cancel');

    expect(handleAbort).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('explains a failed download', async () => {
    await startExport(() => Promise.reject(new Error('disk full')));

    expect(await screen.findByText(/The download didn’t finish/)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  async function deleteAccount(answer = 'Delete') {
    await renderApp({ url: '/settings/delete-account', session: memberSession });
    await pressButton('Delete my account');
    await answerDialog(answer);
  }

  it('signs out and returns to Profile', async () => {
    fakeApi.respond('DELETE /me');

    await deleteAccount();

    await waitFor(() => expect(screen).toHavePathname('/profile'));
    expect(getSession()).toBeNull();
  });

  it('discards the account’s queued check-ins', async () => {
    queueCheckIn();
    fakeApi.respond('DELETE /me');

    await deleteAccount();

    await waitFor(() => expect(useCheckInQueueStore.getState().checkIns).toEqual([]));
  });

  it('sends nothing on Cancel', async () => {
    await deleteAccount('Cancel');

    expect(fakeApi.getRequests('DELETE /me')).toEqual([]);
  });

  it('stays signed in and shows the error when it fails', async () => {
    fakeApi.reject('DELETE /me', 503);

    await deleteAccount();

    expect(await screen.findByText('The request failed.')).toBeOnTheScreen();
    expect(getSession()).toEqual(memberSession);
  });
});
