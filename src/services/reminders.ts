export type ReminderPermission = 'undetermined' | 'denied' | 'granted';

export interface Reminder {
  eventId: string;
  title: string;
  body: string;
  /** When to show it, in epoch milliseconds. */
  timestamp: number;
}

/** Local notifications, which the system shows while the app is closed too. */
export interface ReminderService {
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Makes `reminders` the only scheduled ones. */
  replaceAll(reminders: Reminder[]): Promise<void>;
  /** Reports a pressed reminder, also one that launched the app. Returns the unsubscribe function. */
  onPress(listener: (eventId: string) => void): () => void;
}
