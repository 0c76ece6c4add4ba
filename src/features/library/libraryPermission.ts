import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/services';
import type { LibraryPermission } from '@/services/mediaLibrary';

interface LibraryPermissionControls {
  /** Undefined until the system has answered. */
  permission: LibraryPermission | undefined;
  /** Shows the system's prompt if it has not been answered yet, and returns the result. */
  ensurePermission: () => Promise<LibraryPermission>;
  /** Shows the system's prompt if it still can, and opens the system settings otherwise. */
  requestAccess: () => Promise<void>;
}

export function canReadLibrary(permission: LibraryPermission | undefined): boolean {
  return permission?.access === 'full' || permission?.access === 'limited';
}

export function useLibraryPermission(): LibraryPermissionControls {
  const { mediaLibrary, system } = useServices();
  const queryClient = useQueryClient();
  // With no stale time, the permission is read again when the member returns from Settings.
  const options = queryOptions({
    queryKey: ['library-permission'],
    queryFn: () => mediaLibrary.getPermission(),
    staleTime: 0,
    meta: { isTransient: true },
  });
  const { data: permission } = useQuery(options);

  async function showSystemPrompt(): Promise<LibraryPermission> {
    const result = await mediaLibrary.requestPermission();
    queryClient.setQueryData(options.queryKey, result);
    return result;
  }

  async function ensurePermission(): Promise<LibraryPermission> {
    const current = await mediaLibrary.getPermission();
    return current.access === 'undetermined' ? showSystemPrompt() : current;
  }

  async function requestAccess(): Promise<void> {
    if (permission?.canAskAgain && !canReadLibrary(permission)) {
      await showSystemPrompt();
    } else if (permission?.canReadPositions === false && permission.canAskAgain) {
      const { canReadPositions } = await showSystemPrompt();
      if (!canReadPositions) {
        await system.openSettings();
      }
    } else {
      await system.openSettings();
    }
  }

  return { permission, ensurePermission, requestAccess };
}
