import { render } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { DeviceVideoPlayer } from '@/services/adapters/videoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

const url = 'https://houselights.test/media/1/video';
const onError = jest.fn();
const player = {
  play: jest.fn(),
  pause: jest.fn(),
  addListener: jest.fn().mockReturnValue({ remove() {} }),
};

function emitStatus(status: string) {
  const [, listener] = player.addListener.mock.calls.find(([name]) => name === 'statusChange');
  listener({ status });
}

beforeEach(() => {
  jest.clearAllMocks();
  (useVideoPlayer as jest.Mock).mockReturnValue(player);
});

it('passes the request headers to the player', async () => {
  const headers = { Authorization: 'Bearer token' };

  await render(<DeviceVideoPlayer url={url} headers={headers} isActive onError={onError} />);

  expect(jest.mocked(useVideoPlayer).mock.calls[0]?.[0]).toMatchObject({ uri: url, headers });
});

it('plays while it is active', async () => {
  await render(<DeviceVideoPlayer url={url} isActive onError={onError} />);

  expect(player.play).toHaveBeenCalledTimes(1);
});

it('pauses when it becomes inactive', async () => {
  const { rerender } = await render(<DeviceVideoPlayer url={url} isActive onError={onError} />);

  await rerender(<DeviceVideoPlayer url={url} isActive={false} onError={onError} />);

  expect(player.pause).toHaveBeenCalledTimes(1);
});

it.each([
  ['error', 1],
  ['readyToPlay', 0],
])('reports status=%s as %i errors', async (status, expectedCount) => {
  await render(<DeviceVideoPlayer url={url} isActive onError={onError} />);

  emitStatus(status);

  expect(onError).toHaveBeenCalledTimes(expectedCount);
});
