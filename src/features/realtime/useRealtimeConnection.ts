import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { realtimeClient } from '@/api/realtimeClient';
import { useServices } from '@/services';
import { expireSession } from '@/stores/sessionStore';

function subscribeToForeground(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

/** Lets the WebSocket connect while the app is online and in the foreground. */
export function useRealtimeConnection(): void {
  const { http, webSocket } = useServices();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(subscribeToForeground, () =>
    focusManager.isFocused(),
  );

  useEffect(() => {
    if (!isOnline || !isInForeground) {
      return;
    }
    return realtimeClient.start({
      transport: webSocket,
      baseUrl: http.baseUrl,
      onUnauthorized: expireSession,
    });
  }, [http, webSocket, isOnline, isInForeground]);
}
