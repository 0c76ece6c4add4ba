import axios from 'axios';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import type { SessionResponse } from '@/api/generated';
import { endSession, startSession, useSession } from '@/stores/sessionStore';

import { API_BASE_URL } from '../apiBaseUrl';
import { PanelSection } from './controls';

interface TestLogin {
  label: string;
  email: string;
  password: string;
}

interface InboxMessage {
  to: string;
  code: string;
}

const POLL_INTERVAL_MS = 2000;
const VISIBLE_MESSAGE_COUNT = 3;

// Separate from the app's client, so that the panel works while the fake network is offline.
const devApi = axios.create({ baseURL: API_BASE_URL });

/** Polls `path`, and returns undefined while the API is unreachable. */
function usePolledData<Data>(path: string): Data | undefined {
  const [data, setData] = useState<Data>();

  useEffect(() => {
    function loadData(): void {
      devApi.get<Data>(path).then(
        (response) => setData(response.data),
        () => setData(undefined),
      );
    }
    loadData();
    const timer = setInterval(loadData, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);

  return data;
}

async function signIn({ email, password }: TestLogin): Promise<void> {
  const { data } = await devApi.post<SessionResponse>('/auth/password', { email, password });
  startSession({ token: data.token, userId: data.user.id });
}

function openLink({ to, code }: InboxMessage): void {
  router.navigate({ pathname: '/sign-in', params: { email: to, code } });
}

export function AccountsSection(): ReactNode {
  const session = useSession();
  const logins = usePolledData<TestLogin[]>('/dev/logins');
  const messages = usePolledData<InboxMessage[]>('/dev/inbox') ?? [];

  return (
    <>
      <PanelSection title="Test logins">
        {!logins && <p>Waiting for the API at {API_BASE_URL}.</p>}
        {logins?.map((login) => (
          <div key={login.email}>
            <button onClick={() => void signIn(login)}>{login.label}</button>
            <p>
              {login.email} / {login.password}
            </p>
          </div>
        ))}
        {session && <button onClick={endSession}>Become a guest</button>}
      </PanelSection>
      <PanelSection title="E-mail inbox">
        {messages.length === 0 && <p>Sign-in codes appear here.</p>}
        {messages.slice(0, VISIBLE_MESSAGE_COUNT).map((message) => (
          <div key={message.code}>
            <p>
              {message.to}: <code>{message.code}</code>
            </p>
            <button onClick={() => openLink(message)}>Open the link</button>
          </div>
        ))}
      </PanelSection>
    </>
  );
}
