import { useState } from 'react';

interface ManualRefresh {
  refreshing: boolean;
  onRefresh: (() => void) | undefined;
}

/** Returns pull-to-refresh props whose indicator ignores background refetches. */
export function useManualRefresh(refetch: (() => Promise<unknown>) | undefined): ManualRefresh {
  const [refreshing, setRefreshing] = useState(false);

  if (!refetch) {
    return { refreshing, onRefresh: undefined };
  }
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void refetch().finally(() => setRefreshing(false));
    },
  };
}
