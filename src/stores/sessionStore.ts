import { createPersistedStore } from './createPersistedStore';

export interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  session: Session | null;
  /** True from a 401 until the sign-in screen has been opened. */
  hasExpired: boolean;
}

export const useSessionStore = createPersistedStore<SessionState>(
  { name: 'session', version: 1 },
  { session: null, hasExpired: false },
);

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function useSession(): Session | null {
  return useSessionStore((state) => state.session);
}

export function startSession(session: Session): void {
  useSessionStore.setState({ session, hasExpired: false });
}

export function endSession(): void {
  useSessionStore.setState({ session: null, hasExpired: false });
}

export function expireSession(): void {
  useSessionStore.setState({ session: null, hasExpired: true });
}
