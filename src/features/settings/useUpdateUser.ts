import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { getMeQueryKey, updateMe, type UserResponse, type UserUpdate } from '@/api/generated';
import { getSession } from '@/stores/sessionStore';

/** Saves changes to the member, and puts the result into the cache before any refetch. */
export function useUpdateUser({ hasInlineError = false } = {}): UseMutationResult<
  UserResponse,
  Error,
  UserUpdate
> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (body: UserUpdate) => (await updateMe({ body })).data,
    onSuccess(user) {
      // The response can arrive after a sign-out.
      if (getSession()?.userId === user.id) {
        queryClient.setQueryData(getMeQueryKey(), user);
      }
    },
    // One scope sends quick successive changes in order.
    scope: { id: 'update-user' },
    meta: { hasInlineError },
  });
}
