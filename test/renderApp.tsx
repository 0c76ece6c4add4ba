import { userEvent } from '@testing-library/react-native';
import { act, renderRouter, screen, within } from 'expo-router/testing-library';

import { AppProviders } from '@/AppProviders';
import type { Services } from '@/services';
import { deviceNavigation } from '@/services/adapters/navigation';
import { startApp, type AppRuntime } from '@/startApp';
import { hydrateStore } from '@/stores/createPersistedStore';
import { startSession, useSessionStore, type Session } from '@/stores/sessionStore';
import { fakeServices } from '@dev/services';
import { FakeDialogHost } from '@dev/services/fakeDialogs';
import { applyFakeNetwork } from '@dev/services/fakeNetwork';

import { FAKE_API_URL, fakeApi } from './fakeApi';
import { createMemoryStorage } from './memoryStorage';
import { resetStores } from './storeRegistry';

export const memberSession: Session = { token: 'member-token', userId: 'member-id' };

export const user = userEvent.setup({
  advanceTimers: (delayMs) => jest.advanceTimersByTime(delayMs),
});

interface RenderAppOptions {
  url?: string;
  /** Starts signed in. */
  session?: Session;
  services?: Partial<Services>;
}

let runningApp: { services: Services; runtime: AppRuntime } | undefined;

function stopApp() {
  runningApp?.runtime.stop();
  runningApp?.runtime.queryClient.clear();
  runningApp = undefined;
}

afterEach(stopApp);

async function mountApp(services: Services, url: string) {
  jest.useFakeTimers({ now: Date.now() });
  const runtime = await startApp(services);
  runningApp = { services, runtime };

  await renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={services} queryClient={runtime.queryClient}>
        {children}
        <FakeDialogHost />
      </AppProviders>
    ),
  });
}

/** Renders the real routes with the native navigators, fake services and `fakeApi`. */
export async function renderApp({ url = '/', session, services }: RenderAppOptions = {}) {
  const secureStorage = createMemoryStorage();
  if (session) {
    await hydrateStore(useSessionStore, secureStorage);
    startSession(session);
  }
  await mountApp(
    {
      ...fakeServices,
      http: { baseUrl: FAKE_API_URL, adapter: applyFakeNetwork(fakeApi.adapter) },
      keyValueStorage: createMemoryStorage(),
      secureStorage,
      navigation: deviceNavigation,
      ...services,
    },
    url,
  );
}

/** Starts the app again with only what it has stored. The fakes keep their state. */
export async function restartApp(url = '/') {
  if (!runningApp) {
    throw new Error('restartApp was called before renderApp');
  }
  const { services } = runningApp;
  // The cache is written at most once a second.
  await advanceTime(2000);
  await screen.unmount();
  stopApp();
  resetStores(Object.values(globalThis.fakeStores ?? {}));
  await mountApp(services, url);
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function answerDialog(buttonName: string) {
  const dialog = within(await screen.findByTestId('dialog'));
  await user.press(dialog.getByRole('button', { name: buttonName }));
}

/** Scopes queries to one tab. Native tabs mount all five. */
export function withinTab(label: string) {
  const [tab] = screen.container.queryAll(
    (element) => element.type.startsWith('RNSTabsScreen') && element.props.title === label,
  );
  return within(tab);
}
