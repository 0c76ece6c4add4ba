import { webSocketPush } from '@/api/webSocketPush';
import { webSocketTransport } from '@/api/webSocketTransport';
import type { RealtimeServices } from '@/services/groups/realtime';

import { deviceReminders } from '../reminders';

export const realtimeAdapters: RealtimeServices = {
  push: webSocketPush,
  reminders: deviceReminders,
  webSocket: webSocketTransport,
};
