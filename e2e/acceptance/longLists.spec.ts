import type { Page } from '@playwright/test';

import { createCatalogueEntry } from '../../test/fixtures/catalogue';
import { createEvent } from '../../test/fixtures/events';
import { apiUrl } from '../support/addresses';
import { expect, test } from '../support/test';

const ITEM_COUNT = 10_000;
/** About three screens of rows. */
const MAX_MOUNTED_ROW_COUNT = 40;
const ROW_NAME = /^Band \d+/;

const events = Array.from({ length: ITEM_COUNT }, (_, index) =>
  createEvent({ id: `event-${index}`, title: `Band ${index}` }),
);

const LISTS = [
  { screenPath: '/', apiPath: '/events', items: events },
  {
    screenPath: '/catalogue',
    apiPath: '/catalogue',
    items: events.map((event) => createCatalogueEntry({ event })),
  },
];

async function respondWithItems(page: Page, apiPath: string, items: object[]) {
  await page.route(
    (url) => url.origin === apiUrl && url.pathname === apiPath,
    (route) => route.fulfill({ json: { items, nextCursor: null } }),
  );
}

for (const { screenPath, apiPath, items } of LISTS) {
  test.describe(`${screenPath} with ${ITEM_COUNT} items`, () => {
    test.beforeEach(async ({ phone, page, api }) => {
      const account = await api.createMember();
      await api.importHistory(account, 'Date,Artist\n2024-03-09,Juno Park\n');
      await phone.signIn(account);
      await respondWithItems(page, apiPath, items);
      await phone.open(screenPath);
      await expect(phone.getText('Band 0').first()).toBeVisible();
    });

    test('mounts only the rows near the top', async ({ phone }) => {
      expect(await phone.getButton(ROW_NAME).count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
    });

    test('unmounts the rows that a long scroll has passed', async ({ phone }) => {
      await phone.scrollBy(400_000);

      await expect(phone.getButton(/^Band \d{4}/).first()).toBeAttached();
      expect(await phone.getButton(ROW_NAME).count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
    });
  });
}
