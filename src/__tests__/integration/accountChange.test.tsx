import { act, screen } from 'expo-router/testing-library';

import { useDiscoverStore } from '@/stores/discoverStore';
import { addRecentSearch, useRecentSearchesStore } from '@/stores/recentSearchesStore';
import { endSession, expireSession, startSession } from '@/stores/sessionStore';
import { useFakeNetworkStore } from '@dev/services/fakeNetwork';
import { useFakeSystemStore } from '@dev/services/fakeSystem';
import { createPage, fakeApi, FakeHttpError } from '@test/fakeApi';
import { createEvent, createViewerState } from '@test/fixtures/events';
import { createUser } from '@test/fixtures/users';
import { createMemoryStorage } from '@test/memoryStorage';
import {
  advanceTime,
  memberSession,
  pressButton,
  renderApp,
  restartApp,
  user,
} from '@test/renderApp';

const otherSession = { token: 'other-token', userId: 'other-id' };

beforeEach(() =>
  fakeApi.respond('GET /me', ({ authorization }) => {
    if (authorization === undefined) {
      throw new FakeHttpError(401, { code: 'unauthorized', message: '' });
    }
    return createUser();
  }),
);

describe('the end of a session', () => {
  it('cancels a throttled write of the member’s cache', async () => {
    const keyValueStorage = createMemoryStorage();
    const setItem = jest.spyOn(keyValueStorage, 'setItem');
    await renderApp({ url: '/profile', session: memberSession, services: { keyValueStorage } });
    await screen.findByText('Sam Rivera');
    setItem.mockClear();

    await act(() => endSession());
    await advanceTime(3000);

    expect(JSON.stringify(setItem.mock.calls)).not.toContain('Sam Rivera');
  });

  it('removes data that was restored from the stored cache', async () => {
    await renderApp({ url: '/profile', session: memberSession });
    await screen.findByText('Sam Rivera');
    useFakeNetworkStore.setState({ connection: 'wifi-without-internet' });
    await restartApp('/profile');

    await act(() => startSession(otherSession));
    await advanceTime(100);

    expect(screen.queryByText('Sam Rivera')).not.toBeOnTheScreen();
  });

  it('ignores the late response to a change of the member', async () => {
    let finishUpdate;
    fakeApi.respond('PATCH /me', () => new Promise((resolve) => (finishUpdate = resolve)));
    const keyValueStorage = createMemoryStorage();
    await renderApp({ url: '/settings', session: memberSession, services: { keyValueStorage } });
    await user.press(await screen.findByRole('switch', { name: /rankings/i }));
    await act(() => endSession());

    await act(() => finishUpdate(createUser()));
    await advanceTime(3000);

    expect(String(await keyValueStorage.getItem('query-cache'))).not.toContain('Sam Rivera');
  });

  it('removes recent searches and Discover’s position', async () => {
    await renderApp({ session: memberSession });
    await act(() => {
      addRecentSearch('Juno Park');
      useDiscoverStore.setState({ devicePosition: { lat: 52.5, lng: 13.4 } });
    });

    await act(() => endSession());

    expect(useRecentSearchesStore.getState().queries).toEqual([]);
    expect(useDiscoverStore.getState().devicePosition).toBeNull();
  });

  it('removes cached images and the downloaded export, also after a 401', async () => {
    const fileDownloader = { downloadFile: jest.fn(), deleteDownloads: jest.fn() };
    await renderApp({ session: memberSession, services: { fileDownloader } });

    await act(() => expireSession());

    expect(useFakeSystemStore.getState().calls).toContainEqual({ method: 'clearImageCache' });
    expect(fileDownloader.deleteDownloads).toHaveBeenCalled();
  });
});

it('does not send a waiting write with the next member’s token', async () => {
  let finishSave;
  const saveResponse = new Promise((resolve) => (finishSave = resolve));
  const event = createEvent({ startsInHours: 100, viewer: createViewerState() });
  fakeApi.respond('GET /events/event-1', event);
  fakeApi.respond('PUT /events/event-1/save', () => saveResponse);
  await renderApp({ url: '/events/event-1', session: memberSession });
  await pressButton('Save');
  await pressButton('Remove from Saved');
  await act(() => startSession(otherSession));

  await act(() => finishSave({}));
  await advanceTime(100);

  expect(fakeApi.getRequests('DELETE /events/event-1/save')).toEqual([]);
});

it('resumes a guest’s menu action after sign-in', async () => {
  fakeApi.respond('GET /events', createPage([createEvent()]));
  await renderApp();
  await user.longPress(await screen.findByRole('button', { name: /^Velvet Static/ }));
  await pressButton('Save show');
  await advanceTime(100);
  await act(() => startSession(memberSession));

  await pressButton('Close');
  await advanceTime(100);

  expect(fakeApi.getRequests('PUT /events/event-1/save')).toHaveLength(1);
});
