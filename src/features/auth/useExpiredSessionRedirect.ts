import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { endSession, useSessionStore } from '@/stores/sessionStore';

/** Opens sign-in once after the server has refused the session. */
export function useExpiredSessionRedirect(): void {
  const router = useRouter();
  const hasExpired = useSessionStore((state) => state.hasExpired);

  useEffect(() => {
    if (hasExpired) {
      endSession();
      router.push('/sign-in');
    }
  }, [hasExpired, router]);
}
