import { screen } from 'expo-router/testing-library';

import type { SpotifyLinkStatus } from '@/api/generated';
import { useFakeSpotifyStore } from '@dev/services/fakeSpotifyAuthorization';
import { fakeApi } from '@test/fakeApi';
import { createSpotifyStatus } from '@test/fixtures/moderation';
import { createUser } from '@test/fixtures/users';
import { answerDialog, memberSession, pressButton, renderApp } from '@test/renderApp';

const linkedStatus = createSpotifyStatus({
  state: 'linked',
  artistCount: 2,
  lastSyncedAt: '2026-01-02T12:00:00Z',
});

async function renderSettings(status: SpotifyLinkStatus) {
  fakeApi.respond('GET /me', createUser());
  fakeApi.respond('GET /spotify/link', status);
  fakeApi.respond('GET /dev/spotify/authorize', { code: 'abc' });
  await renderApp({ url: '/settings', session: memberSession });
}

it('sends the code and shows the synced artists after linking', async () => {
  await renderSettings(createSpotifyStatus());
  fakeApi.respond('POST /spotify/link', () => fakeApi.respond('GET /spotify/link', linkedStatus));

  await pressButton('Link Spotify');

  expect(await screen.findByText(/^2 artists/)).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /spotify/link')[0]?.body).toMatchObject({ code: 'abc' });
});

it('sends nothing when the member declines', async () => {
  useFakeSpotifyStore.setState({ consentAnswer: 'decline' });
  await renderSettings(createSpotifyStatus());

  await pressButton('Link Spotify');

  expect(fakeApi.getRequests('POST /spotify/link')).toEqual([]);
});

it('shows why the server refused the link', async () => {
  await renderSettings(createSpotifyStatus());
  fakeApi.reject('POST /spotify/link', 503, 'spotify_unreachable', 'Spotify is down.');

  await pressButton('Link Spotify');

  expect(await screen.findByText('Spotify is down.')).toBeOnTheScreen();
});

it('offers no link when the server has no client ID', async () => {
  await renderSettings(createSpotifyStatus({ state: 'unavailable', clientId: null }));

  expect(await screen.findByText('Spotify is unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Spotify/ })).toBeNull();
});

it.each([
  ['needs_reconnecting', 'Needs reconnecting'],
  ['not_allowed', 'Not allowed yet'],
] as const)('explains the state %s and offers to reconnect', async (state, expectedLabel) => {
  await renderSettings(createSpotifyStatus({ state }));

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reconnect Spotify' })).toBeOnTheScreen();
});

it('unlinks after a confirmation', async () => {
  await renderSettings(linkedStatus);

  await pressButton('Unlink Spotify');
  await answerDialog('Unlink');

  expect(fakeApi.getRequests('DELETE /spotify/link')).toHaveLength(1);
});
