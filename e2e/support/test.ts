import { test as baseTest, expect } from '@playwright/test';

import { DevApi } from './devApi';
import { Phone } from './phone';

const EXPECTED_MESSAGES = [
  // Chromium logs every refused or failed request, which tests cause on purpose.
  'Failed to load resource',
  'WebSocket',
  // LegendList's hint when a screen of short rows needs more containers than it estimated.
  'No unused container available',
  // react-native-root-toast asks for the native animation driver, which a browser lacks.
  '`useNativeDriver` is not supported',
];

export const test = baseTest.extend<{ api: DevApi; phone: Phone }>({
  api: async ({ request }, provide) => provide(new DevApi(request)),

  phone: async ({ page }, provide, testInfo) => {
    const consoleProblems: string[] = [];
    const isScreenshotProject = testInfo.project.name.startsWith('screenshots');
    const problemTypes = isScreenshotProject ? ['error', 'warning'] : ['error'];
    page.on('pageerror', (error) => consoleProblems.push(error.message));
    page.on('console', (message) => {
      const isExpected = EXPECTED_MESSAGES.some((text) => message.text().includes(text));
      if (problemTypes.includes(message.type()) && !isExpected) {
        consoleProblems.push(message.text());
      }
    });

    await provide(new Phone(page, testInfo));

    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
