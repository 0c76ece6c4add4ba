import { useQueryClient } from '@tanstack/react-query';

/** Returns a pull-to-refresh handler for a screen whose sections each have their own query. */
export function useRefreshScreen(): () => Promise<void> {
  const queryClient = useQueryClient();
  // Only the focused screen's queries are active.
  return () => queryClient.refetchQueries({ type: 'active' });
}
