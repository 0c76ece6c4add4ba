import { render, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { AppStartup } from '@/AppStartup';
import type { Services } from '@/services';
import { fakeServices } from '@dev/services';
import { FAKE_API_URL, fakeApi } from '@test/fakeApi';
import { createMemoryStorage } from '@test/memoryStorage';
import { user } from '@test/renderApp';

async function renderStartup(keyValueStorage = createMemoryStorage()) {
  const services = {
    ...fakeServices,
    http: { baseUrl: FAKE_API_URL, adapter: fakeApi.adapter },
    keyValueStorage,
    secureStorage: createMemoryStorage(),
  };
  await render(
    <AppStartup services={services as Services}>
      <Text>Started</Text>
    </AppStartup>,
  );
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.restoreAllMocks());

it('starts again on Retry after a failure', async () => {
  const fonts = jest.requireMock('@/theme/fonts');
  jest.spyOn(fonts, 'loadFonts').mockRejectedValueOnce(new Error('unreadable font'));
  await renderStartup();

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Started')).toBeOnTheScreen();
});

it('starts when the stored state is corrupt', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});

  await renderStartup({ ...createMemoryStorage(), getItem: async () => '{"truncated' });

  expect(await screen.findByText('Started')).toBeOnTheScreen();
});
