import type { PushService } from '@/services/push';

import { realtimeClient } from './realtimeClient';

/** There is no push vendor: messages arrive while the app is open, and the inbox keeps them. */
export const webSocketPush: PushService = {
  register(sessionToken) {
    realtimeClient.setToken(sessionToken);
    return () => realtimeClient.setToken(null);
  },
  onMessage: (listener) =>
    realtimeClient.addListener((message) => {
      if (message.type === 'notification') {
        listener(message.notification);
      }
    }),
};
