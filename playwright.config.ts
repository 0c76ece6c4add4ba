import { execFileSync } from 'node:child_process';

import { defineConfig, type Project } from '@playwright/test';

import {
  apiPort,
  apiUrl,
  databaseUrl,
  previewPort,
  previewUrl,
  usesDevServers,
} from './e2e/support/addresses';

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

const screenshotProjects: Project[] = VIEWPORTS.flatMap((viewport) =>
  (['dark', 'light'] as const).map((colorScheme) => ({
    name: `screenshots-${colorScheme}-${viewport.width}`,
    testDir: 'e2e/screenshots',
    use: { viewport, colorScheme, deviceScaleFactor: 2 },
  })),
);

export default defineConfig({
  projects: [{ name: 'acceptance', testDir: 'e2e/acceptance' }, ...screenshotProjects],
  globalSetup: './e2e/support/waitForBundle.ts',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  retries: process.env.CI ? 2 : 0,
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: previewUrl,
    viewport: VIEWPORTS[0],
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath },
  },
  webServer: {
    command: 'npm run dev -- --reset',
    env: {
      API_PORT: String(apiPort),
      PREVIEW_PORT: String(previewPort),
      DATABASE_URL: databaseUrl,
    },
    url: `${apiUrl}/ready`,
    reuseExistingServer: usesDevServers,
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
});
