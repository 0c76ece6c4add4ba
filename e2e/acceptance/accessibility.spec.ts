import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import type { DevApi } from '../support/devApi';
import { enlargeText, findClippedTexts, findSmallTargets } from '../support/layoutChecks';
import type { Phone } from '../support/phone';
import { visitScreens } from '../support/routes';
import { expect, test } from '../support/test';

const NAME_AND_ROLE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-roles',
  'aria-toggle-field-name',
  'button-name',
  'label',
  'role-img-alt',
];

test.describe.configure({ mode: 'parallel', timeout: 900_000 });

/** Visits every screen as a member with data, and returns what `findProblems` reports on each. */
async function collectProblems(api: DevApi, phone: Phone, findProblems: () => Promise<string[]>) {
  await phone.signIn(await api.getDemoAccount(/ten years/i));
  const problems: string[] = [];
  for await (const screenName of visitScreens(api, phone)) {
    await phone.waitForContent();
    problems.push(...(await findProblems()).map((problem) => `${screenName}: ${problem}`));
  }
  return problems;
}

async function findAxeViolations(page: Page, rules: string[]) {
  // The legacy mode runs in the page itself, which halves the time. The preview has no frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('[aria-hidden=true]')
    .withRules(rules)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id} ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
  );
}

test('every control has a role and a label', async ({ api, phone, page }) => {
  expect(
    await collectProblems(api, phone, () => findAxeViolations(page, NAME_AND_ROLE_RULES)),
  ).toEqual([]);
});

test('every control is at least 44 pt', async ({ api, phone, page }) => {
  expect(await collectProblems(api, phone, () => page.evaluate(findSmallTargets))).toEqual([]);
});

for (const colorScheme of ['dark', 'light'] as const) {
  test(`text has a contrast of at least 4.5 in the ${colorScheme} theme`, async ({
    api,
    phone,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });

    expect(
      await collectProblems(api, phone, () => findAxeViolations(page, ['color-contrast'])),
    ).toEqual([]);
  });
}

test('no text is cut off at the largest text size', async ({ api, phone, page }) => {
  const problems = await collectProblems(api, phone, async () => {
    await page.evaluate(enlargeText);
    await phone.waitForContent();
    return page.evaluate(findClippedTexts);
  });

  expect(problems).toEqual([]);
});

test("Discover's list moves without an animation when motion is reduced", async ({
  phone,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.open('/');
  await expect(phone.getText('Trending now')).toBeVisible();
  await phone.pressTab('Discover');
  const heading = page.getByRole('heading', { name: /^\d+ shows? near/ });
  const positions = await heading.evaluateHandle(({ parentElement: panel }) => {
    const tops = new Set<string>();
    new MutationObserver(() => tops.add(panel.style.top)).observe(panel, { attributes: true });
    return tops;
  });

  await heading.click();
  await phone.waitForContent();

  expect(await positions.evaluate((tops) => tops.size)).toBe(1);
});
