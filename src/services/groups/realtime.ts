import type { PushService } from '../push';
import type { ReminderService } from '../reminders';
import type { WebSocketTransport } from '../webSocket';

export interface RealtimeServices {
  push: PushService;
  reminders: ReminderService;
  webSocket: WebSocketTransport;
}
