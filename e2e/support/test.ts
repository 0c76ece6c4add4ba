import { test as baseTest, expect } from '@playwright/test';

import { DevApi } from './devApi';
import { Phone } from './phone';

// Chromium logs every refused or failed request, which tests cause on purpose.
const EXPECTED_MESSAGES = /Failed to load resource|WebSocket/;

export const test = baseTest.extend<{ api: DevApi; phone: Phone }>({
  api: async ({ request }, provide) => provide(new DevApi(request)),

  phone: async ({ page }, provide, testInfo) => {
    const consoleErrors: string[] = [];
    page.on('pageerror', (error) => consoleErrors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !EXPECTED_MESSAGES.test(message.text())) {
        consoleErrors.push(message.text());
      }
    });

    await provide(new Phone(page, testInfo));

    expect(consoleErrors).toEqual([]);
  },
});

export { expect };
