import type { Page } from '@playwright/test';

import { apiUrl } from '../support/addresses';
import type { DevApi } from '../support/devApi';
import type { Phone } from '../support/phone';
import { expect, test } from '../support/test';

/** `server`: the screen reads from the API. `member`: it needs a session. `form`: it has a text field. */
type Trait = 'server' | 'member' | 'form';

const SCREENS: [name: string, path: string, ...traits: Trait[]][] = [
  ['popular', '/', 'server'],
  ['discover', '/discover', 'server'],
  ['search', '/search', 'server', 'form'],
  ['leaderboards', '/leaderboards', 'server'],
  ['event', '/(popular)/events/:eventId', 'server'],
  ['artist', '/(popular)/artists/:artistId', 'server'],
  ['venue', '/(popular)/venues/:venueId', 'server'],
  ['profile', '/profile', 'server', 'member'],
  ['catalogue', '/catalogue', 'server', 'member'],
  ['gallery', '/gallery', 'server', 'member'],
  ['saved', '/saved', 'server', 'member'],
  ['followed-artists', '/followed-artists', 'server', 'member'],
  ['missed-shows', '/missed-shows', 'server', 'member'],
  ['stats', '/stats', 'server', 'member'],
  ['inbox', '/inbox', 'server', 'member'],
  ['proposals', '/proposals', 'server', 'member'],
  ['history-import', '/history-import', 'server', 'member'],
  ['import', '/(profile)/import', 'member'],
  ['uploads', '/(profile)/uploads', 'member'],
  ['matched-shows', '/(profile)/matched-shows', 'member'],
  ['excluded-venues', '/(profile)/excluded-venues', 'server', 'member'],
  ['settings', '/settings', 'server', 'member'],
  ['settings-name', '/settings/name', 'server', 'member', 'form'],
  ['settings-notifications', '/settings/notifications', 'server', 'member'],
  ['settings-blocked', '/settings/blocked', 'server', 'member'],
  ['moderation', '/moderation', 'server', 'member'],
  ['year-review', '/year-review?year=2024', 'server', 'member'],
  ['welcome', '/welcome', 'server', 'member'],
  ['create-event', '/create-event', 'member', 'form'],
  ['private-show', '/private-show', 'member', 'form'],
  ['event-note', '/event-note?eventId=:eventId', 'server', 'member', 'form'],
  ['share-media', '/share-media?eventId=:eventId', 'server', 'member'],
  ['viewer', '/viewer?list=event&id=:eventId', 'server'],
  ['points', '/points'],
  ['not-found', '/no-such-page'],
];

/** The fraction of the screen's height that a keyboard leaves. */
const HEIGHT_ABOVE_KEYBOARD = 0.6;

test.describe.configure({ mode: 'parallel', timeout: 600_000 });

/** Loads the app once, then navigates to each screen that has `trait` and yields its name. */
async function* visitScreens(api: DevApi, phone: Phone, trait?: Trait) {
  const { items } = await api.send('GET', '/events?segment=past');
  const { id: eventId, artists, venue } = items[0];
  const ids: Record<string, string> = { eventId, artistId: artists[0].id, venueId: venue.id };

  await phone.open('/settings/rules');
  await expect(phone.getText('Look after each other')).toBeVisible();
  for (const [name, path, ...traits] of SCREENS) {
    if (trait === undefined || traits.includes(trait)) {
      await phone.navigate(path.replace(/:(\w+)/, (_, key: string) => ids[key] ?? ''));
      yield name;
    }
  }
}

async function waitForContent(page: Page) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

/**
 * A browser has no text size setting, so this applies the largest scale that `AppText` allows.
 * It cannot see a text's own `maxFontSizeMultiplier`, and `fontScale` stays 1, so the result is the worst case.
 */
function enlargeText() {
  const texts = document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea');
  for (const text of texts) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(text);
    const hasFixedSize = text.closest('[aria-hidden], [data-testid="system-bar"]') !== null;
    if (fontFamily.includes('Grotesk') && !hasFixedSize && !text.dataset.isEnlarged) {
      const scale = Math.min(2, 56 / parseFloat(fontSize));
      text.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      text.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      text.dataset.isEnlarged = 'true';
    }
  }
}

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

  test('Offline with cached data', async ({ api, page, phone }) => {
    for await (const name of visitScreens(api, phone, 'server')) {
      await waitForContent(page);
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
      await waitForContent(page);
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
