import { RealtimeClient } from '@/api/realtimeClient';
import {
  emitServerMessage,
  fakeWebSocket,
  getLatestConnection,
  useFakeWebSocketStore,
} from '@dev/services/fakeWebSocket';

const ABNORMAL_CLOSE_CODE = 1006;

function startClient() {
  const client = new RealtimeClient();
  const onUnauthorized = jest.fn();
  const stop = client.start({
    transport: fakeWebSocket,
    baseUrl: 'https://api.test',
    onUnauthorized,
  });
  return { client, onUnauthorized, stop };
}

function getConnectionCount() {
  return useFakeWebSocketStore.getState().connections.length;
}

function measureReconnectDelayMs() {
  const closedAt = Date.now();
  getLatestConnection().handlers.onClose(ABNORMAL_CLOSE_CODE);
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it('opens no connection for a guest without subscriptions', () => {
  startClient();

  expect(getConnectionCount()).toBe(0);
});

it('sends the token in a message and not in the URL', () => {
  startClient().client.setToken('secret');

  getLatestConnection().handlers.onOpen();

  expect(getLatestConnection()).toMatchObject({
    url: 'wss://api.test/ws',
    sentCommands: [{ type: 'authenticate', token: 'secret' }],
  });
});

it('subscribes again after a reconnect', () => {
  startClient().client.subscribeToEvent('event-1', jest.fn());
  measureReconnectDelayMs();

  getLatestConnection().handlers.onOpen();

  expect(getConnectionCount()).toBe(2);
  expect(getLatestConnection().sentCommands).toEqual([{ type: 'subscribe', eventId: 'event-1' }]);
});

it('doubles the reconnect delay up to 30 s', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  startClient().client.setToken('secret');

  const delaysMs = Array.from({ length: 7 }, measureReconnectDelayMs);

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('gives a listener only the messages of its event', () => {
  const listener = jest.fn();
  startClient().client.subscribeToEvent('event-1', listener);

  emitServerMessage({ type: 'event_media_changed', eventId: 'event-2' });
  emitServerMessage({ type: 'event_media_changed', eventId: 'event-1' });

  expect(listener.mock.calls).toEqual([[{ type: 'event_media_changed', eventId: 'event-1' }]]);
});

it('stays connected until the last subscriber leaves', () => {
  const { client } = startClient();
  const unsubscribeFirst = client.subscribeToEvent('event-1', jest.fn());
  const unsubscribeSecond = client.subscribeToEvent('event-1', jest.fn());

  unsubscribeFirst();
  expect(getLatestConnection().isClosed).toBe(false);
  unsubscribeSecond();

  expect(getLatestConnection().isClosed).toBe(true);
});

it('reports a refused token and does not send it again', () => {
  const { client, onUnauthorized } = startClient();
  client.setToken('revoked');

  getLatestConnection().handlers.onClose(4401);
  jest.runAllTimers();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(getConnectionCount()).toBe(1);
});

it('does not reconnect after it is stopped', () => {
  const { client, stop } = startClient();
  client.setToken('secret');
  getLatestConnection().handlers.onClose(ABNORMAL_CLOSE_CODE);

  stop();
  jest.runAllTimers();

  expect(getConnectionCount()).toBe(1);
});
