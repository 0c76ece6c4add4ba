import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useSession } from '@/stores/sessionStore';

/**
 * Wraps a personal action. For a guest it opens sign-in, and runs `action` when this screen is
 * focused again with a session. Closing sign-in without one drops the action.
 */
export function useMemberAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => void,
): (...actionArguments: Arguments) => void {
  const router = useRouter();
  const session = useSession();
  const isFocused = useIsFocused();
  const pendingArguments = useRef<Arguments | null>(null);
  const hasOpenedSignIn = useRef(false);

  const resumeAction = useEffectEvent(() => {
    const actionArguments = pendingArguments.current;
    pendingArguments.current = null;
    if (actionArguments && session) {
      action(...actionArguments);
    }
  });

  useEffect(() => {
    // A menu runs its action as it closes, so the screen can gain focus before sign-in opens.
    if (isFocused && hasOpenedSignIn.current) {
      resumeAction();
    }
    hasOpenedSignIn.current = !isFocused && pendingArguments.current !== null;
  }, [isFocused]);

  return (...actionArguments) => {
    if (session) {
      action(...actionArguments);
    } else {
      pendingArguments.current = actionArguments;
      router.push('/sign-in');
    }
  };
}
