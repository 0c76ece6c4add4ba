import type { RealtimeServices } from '@/services/groups/realtime';

import { fakePush } from '../fakePush';
import { fakeReminders } from '../fakeReminders';
import { fakeWebSocket } from '../fakeWebSocket';

export const realtimeFakes: RealtimeServices = {
  push: fakePush,
  reminders: fakeReminders,
  webSocket: fakeWebSocket,
};
