import { expect, request } from '@playwright/test';

import { previewUrl } from './addresses';

const BUNDLE_TIMEOUT_MS = 600_000;

/** Requests the preview's bundle once, so that no test's timeout includes Metro's first build. */
export default async function waitForBundle(): Promise<void> {
  const context = await request.newContext({ baseURL: previewUrl, timeout: BUNDLE_TIMEOUT_MS });
  await expect(() => context.get('/')).toPass({ timeout: BUNDLE_TIMEOUT_MS });

  const html = await (await context.get('/')).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1] ?? '';
  await expect(await context.get(bundlePath.replaceAll('&amp;', '&'))).toBeOK();
  await context.dispose();
}
