import { webSocketTransport } from '@/api/webSocketTransport';
import type { WebSocketTransport } from '@/services/webSocket';

import { hasFakeInternet, useFakeNetworkStore } from '../services/fakeNetwork';

const ABNORMAL_CLOSE_CODE = 1006;

/** The real WebSocket, which drops while the fake network has no internet. */
export const previewWebSocket: WebSocketTransport = {
  connect(url, handlers) {
    function dropWithoutInternet(): void {
      if (!hasFakeInternet()) {
        handlers.onClose(ABNORMAL_CLOSE_CODE);
      }
    }

    const connection = webSocketTransport.connect(url, {
      ...handlers,
      onOpen: () => (hasFakeInternet() ? handlers.onOpen() : dropWithoutInternet()),
    });
    const unsubscribe = useFakeNetworkStore.subscribe(dropWithoutInternet);

    return {
      send: connection.send,
      close() {
        unsubscribe();
        connection.close();
      },
    };
  },
};
