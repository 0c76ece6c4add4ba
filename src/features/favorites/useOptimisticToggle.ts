import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useMemberAction } from '@/features/auth/useMemberAction';
import { playSelectionHaptic } from '@/utils/haptics';

interface ToggleOptions {
  /** Requests with the same key run one after another, so the last press wins. */
  key: string;
  serverValue: boolean;
  sendValue: (value: boolean) => Promise<unknown>;
}

/** Returns a member's on/off value, which changes at once and rolls back on failure, and its toggle. */
export function useOptimisticToggle({
  key,
  serverValue,
  sendValue,
}: ToggleOptions): [boolean, () => void] {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    scope: { id: key },
    mutationFn: sendValue,
    // Staying pending until the refetch ends keeps `serverValue` from showing its old value.
    onSuccess: () => queryClient.invalidateQueries(undefined, { cancelRefetch: false }),
  });
  const value = mutation.isPending ? mutation.variables : serverValue;
  const setValue = useMemberAction((nextValue: boolean) => {
    playSelectionHaptic();
    mutation.mutate(nextValue);
  });

  return [value, () => setValue(!value)];
}
