import type { UseQueryResult } from '@tanstack/react-query';

import { getMeOptions, type UserResponse } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { useSession } from '@/stores/sessionStore';

/** The signed-in member. The query has no data for a guest. */
export function useCurrentUser(): UseQueryResult<UserResponse, unknown> {
  const session = useSession();
  return useScreenQuery({ ...getMeOptions(), enabled: session !== null });
}
