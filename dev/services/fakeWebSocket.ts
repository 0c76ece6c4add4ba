import type { ServerMessage } from '@/api/realtimeClient';
import type { WebSocketHandlers, WebSocketTransport } from '@/services/webSocket';

import { createFakeStore } from './createFakeStore';

interface FakeConnection {
  url: string;
  handlers: WebSocketHandlers;
  sentCommands: unknown[];
  isClosed: boolean;
}

export const useFakeWebSocketStore = createFakeStore<{ connections: FakeConnection[] }>(
  'webSocket',
  { connections: [] },
);

/** Records connections and opens none. The test plays the server through `handlers`. */
export const fakeWebSocket: WebSocketTransport = {
  connect(url, handlers) {
    const connection: FakeConnection = { url, handlers, sentCommands: [], isClosed: false };
    useFakeWebSocketStore.setState(({ connections }) => ({
      connections: [...connections, connection],
    }));
    return {
      send: (text) => connection.sentCommands.push(JSON.parse(text)),
      close() {
        connection.isClosed = true;
      },
    };
  },
};

export function getLatestConnection(): FakeConnection {
  const connection = useFakeWebSocketStore.getState().connections.at(-1);
  if (!connection) {
    throw new Error('fakeWebSocket.connect has not been called');
  }
  return connection;
}

export function emitServerMessage(message: ServerMessage): void {
  getLatestConnection().handlers.onMessage(JSON.stringify(message));
}
