import { apiUrl } from '../support/addresses';
import { enlargeText } from '../support/layoutChecks';
import { visitScreens } from '../support/routes';
import { test } from '../support/test';

/** The fraction of the screen's height that a keyboard leaves. */
const HEIGHT_ABOVE_KEYBOARD = 0.6;

test.describe.configure({ mode: 'parallel', timeout: 600_000 });

test('Signed out', async ({ api, phone }) => {
  for await (const name of visitScreens(api, phone, 'member')) {
    await phone.captureScreen(`signed-out/${name}`);
  }
});

test.describe('signed in', () => {
  test.beforeEach(async ({ api, phone }) => {
    await phone.signIn(await api.getDemoAccount(/ten years/i));
  });

  test('Loading', async ({ api, page, phone }) => {
    await page.route(`${apiUrl}/**`, () => undefined);
    // A request that timed out would add the offline banner to the remaining screens.
    await page.addInitScript(() => {
      Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => undefined });
    });
    for await (const name of visitScreens(api, phone, 'server')) {
      await phone.captureScreen(`loading/${name}`);
    }
  });

  test('Server error', async ({ api, page, phone }) => {
    await page.route(`${apiUrl}/**`, (route) => route.fulfill({ status: 500 }));
    for await (const name of visitScreens(api, phone, 'server')) {
      await phone.captureScreen(`error/${name}`);
    }
  });

  test('Offline with cached data', async ({ api, phone }) => {
    for await (const name of visitScreens(api, phone, 'server')) {
      await phone.waitForContent();
      await phone.setFakeState('network', { connection: 'offline' });
      await phone.captureScreen(`offline/${name}`);
      await phone.setFakeState('network', { connection: 'wifi' });
    }
  });

  test('Offline without cached data', async ({ api, phone }) => {
    await phone.setFakeState('network', { connection: 'offline' });
    for await (const name of visitScreens(api, phone, 'server')) {
      await phone.captureScreen(`offline-uncached/${name}`);
    }
  });

  test('Largest text size', async ({ api, page, phone }) => {
    for await (const name of visitScreens(api, phone)) {
      await phone.waitForContent();
      await page.evaluate(enlargeText);
      await phone.captureScreen(`large-text/${name}`);
    }
  });

  test('Keyboard open', async ({ api, page, phone, viewport }) => {
    const { width = 0, height = 0 } = viewport ?? {};
    await page.setViewportSize({ width, height: Math.round(height * HEIGHT_ABOVE_KEYBOARD) });
    for await (const name of visitScreens(api, phone, 'form')) {
      await page.getByRole('textbox').or(page.getByRole('searchbox')).last().click();
      await phone.captureScreen(`keyboard/${name}`);
    }
  });
});
