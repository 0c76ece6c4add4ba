import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/services';
import { useSession } from '@/stores/sessionStore';

import type { ImportContext } from './importContext';

/** Returns null for a guest. The value keeps its identity until the account changes. */
export function useImportContext(): ImportContext | null {
  const services = useServices();
  const queryClient = useQueryClient();
  const userId = useSession()?.userId;
  return useMemo(
    () => (userId === undefined ? null : { services, queryClient, userId }),
    [services, queryClient, userId],
  );
}
