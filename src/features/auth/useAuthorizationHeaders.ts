import { formatBearerHeader } from '@/api/client';
import { useSession } from '@/stores/sessionStore';

/** Returns the headers that an image or video request for a private file needs. */
export function useAuthorizationHeaders(): Record<string, string> | undefined {
  const session = useSession();
  return session ? { Authorization: formatBearerHeader(session.token) } : undefined;
}
