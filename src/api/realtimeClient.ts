import type { WebSocketConnection, WebSocketTransport } from '@/services/webSocket';

import type { InboxNotification } from './generated';

// OpenAPI does not describe WebSockets. These mirror the server's notifications/messages.py.
export type EventMessage =
  | { type: 'subscribed'; eventId: string }
  | { type: 'event_counts'; eventId: string; checkinCount: number; mediaCount: number }
  | { type: 'event_media_changed'; eventId: string };

export type ServerMessage =
  | EventMessage
  | { type: 'authenticated' }
  | { type: 'notification'; notification: InboxNotification };

type Command =
  { type: 'authenticate'; token: string } | { type: 'subscribe' | 'unsubscribe'; eventId: string };

interface RealtimeOptions {
  transport: WebSocketTransport;
  baseUrl: string;
  /** Called when the server refuses the token. */
  onUnauthorized: () => void;
}

const UNAUTHORIZED_CLOSE_CODE = 4401;
const BASE_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** One WebSocket for the whole app. It is open only while there is a token or a subscription. */
export class RealtimeClient {
  private options: RealtimeOptions | null = null;
  private token: string | null = null;
  private connection: WebSocketConnection | null = null;
  private isOpen = false;
  private failureCount = 0;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<(message: ServerMessage) => void>();
  private readonly subscriberCounts = new Map<string, number>();

  /** Allows connections until the returned function is called. Subscriptions outlast that. */
  start(options: RealtimeOptions): () => void {
    this.options = options;
    this.failureCount = 0;
    this.reconnect();
    return () => {
      this.options = null;
      this.disconnect();
    };
  }

  /** A connection belongs to one session, so a new token opens a new connection. */
  setToken(token: string | null): void {
    this.token = token;
    this.reconnect();
  }

  addListener(listener: (message: ServerMessage) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** `listener` gets a `subscribed` message on every connection. Returns the unsubscribe function. */
  subscribeToEvent(eventId: string, listener: (message: EventMessage) => void): () => void {
    const removeListener = this.addListener((message) => {
      if ('eventId' in message && message.eventId === eventId) {
        listener(message);
      }
    });
    this.subscriberCounts.set(eventId, (this.subscriberCounts.get(eventId) ?? 0) + 1);
    if (this.connection) {
      this.send({ type: 'subscribe', eventId });
    } else {
      this.reconnect();
    }

    return () => {
      removeListener();
      this.removeSubscriber(eventId);
    };
  }

  private get isNeeded(): boolean {
    return this.token !== null || this.subscriberCounts.size > 0;
  }

  private removeSubscriber(eventId: string): void {
    const remainingCount = (this.subscriberCounts.get(eventId) ?? 1) - 1;
    if (remainingCount > 0) {
      this.subscriberCounts.set(eventId, remainingCount);
      return;
    }
    this.subscriberCounts.delete(eventId);
    this.send({ type: 'unsubscribe', eventId });
    if (!this.isNeeded) {
      this.disconnect();
    }
  }

  private send(command: Command): void {
    if (this.isOpen) {
      this.connection?.send(JSON.stringify(command));
    }
  }

  private disconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.connection?.close();
    this.connection = null;
    this.isOpen = false;
  }

  private reconnect(): void {
    this.disconnect();
    if (!this.options || !this.isNeeded) {
      return;
    }
    const url = `${this.options.baseUrl.replace(/^http/, 'ws')}/ws`;
    this.connection = this.options.transport.connect(url, {
      onOpen: () => this.handleOpen(),
      onMessage: (text) => this.handleMessage(JSON.parse(text) as ServerMessage),
      onClose: (code) => this.handleClose(code),
    });
  }

  private handleOpen(): void {
    this.isOpen = true;
    if (this.token !== null) {
      this.send({ type: 'authenticate', token: this.token });
    }
    for (const eventId of this.subscriberCounts.keys()) {
      this.send({ type: 'subscribe', eventId });
    }
  }

  private handleMessage(message: ServerMessage): void {
    // An open socket proves nothing: a server without its database accepts and then closes.
    this.failureCount = 0;
    this.listeners.forEach((listener) => listener(message));
  }

  private handleClose(code: number): void {
    this.disconnect();
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      this.setToken(null);
      this.options?.onUnauthorized();
      return;
    }
    // The jitter keeps a whole venue from reconnecting in the same instant.
    const maxDelayMs = Math.min(
      MAX_RECONNECT_DELAY_MS,
      BASE_RECONNECT_DELAY_MS * 2 ** this.failureCount,
    );
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(
      () => this.reconnect(),
      maxDelayMs * (0.5 + Math.random() / 2),
    );
  }
}

export const realtimeClient = new RealtimeClient();
