import { webSocketPush } from '@/api/webSocketPush';
import type { PushMessage, PushService } from '@/services/push';

import { createFakeStore } from './createFakeStore';

export const useFakePushStore = createFakeStore('push', {
  registrations: [] as { sessionToken: string }[],
  lastTestMessage: null as PushMessage | null,
});

export function emitTestPush(message: PushMessage): void {
  useFakePushStore.setState({ lastTestMessage: { ...message } });
}

/** Records registrations and emits test messages. The server's own messages still arrive. */
export const fakePush: PushService = {
  register(sessionToken) {
    useFakePushStore.setState(({ registrations }) => ({
      registrations: [...registrations, { sessionToken }],
    }));
    return webSocketPush.register(sessionToken);
  },
  onMessage(listener) {
    const unsubscribeFromServer = webSocketPush.onMessage(listener);
    const unsubscribeFromTests = useFakePushStore.subscribe(
      ({ lastTestMessage }, previousState) => {
        if (lastTestMessage && lastTestMessage !== previousState.lastTestMessage) {
          listener(lastTestMessage);
        }
      },
    );
    return () => {
      unsubscribeFromServer();
      unsubscribeFromTests();
    };
  },
};
