import { useRouter } from 'expo-router';

import { endSession } from '@/stores/sessionStore';

/** Returns a function that ends the session on this phone and returns to the Profile tab's root. */
export function useLeaveAccount(): () => void {
  const router = useRouter();

  return () => {
    endSession();
    router.dismissTo('/profile');
  };
}
