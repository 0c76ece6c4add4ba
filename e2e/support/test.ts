import { test as baseTest, expect } from '@playwright/test';

import { DevApi } from './devApi';
import { Phone } from './phone';

// Chromium logs every refused or failed request, which tests cause on purpose. LegendList
// warns in development when a screen of short rows needs more containers than it estimated.
const EXPECTED_MESSAGES = /Failed to load resource|WebSocket|No unused container available/;

export const test = baseTest.extend<{ api: DevApi; phone: Phone }>({
  api: async ({ request }, provide) => provide(new DevApi(request)),

  phone: async ({ page }, provide, testInfo) => {
    const consoleProblems: string[] = [];
    const isScreenshotProject = testInfo.project.name.startsWith('screenshots');
    const problemTypes = isScreenshotProject ? ['error', 'warning'] : ['error'];
    page.on('pageerror', (error) => consoleProblems.push(error.message));
    page.on('console', (message) => {
      if (problemTypes.includes(message.type()) && !EXPECTED_MESSAGES.test(message.text())) {
        consoleProblems.push(message.text());
      }
    });

    await provide(new Phone(page, testInfo));

    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
