export interface PushMessage {
  title: string;
  body: string;
  eventId: string | null;
}

export interface PushService {
  /** Starts delivery to this device for the session. Returns the function that ends it. */
  register(sessionToken: string): () => void;
  /** Returns the function that unsubscribes `listener`. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
