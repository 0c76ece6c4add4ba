import type { Page, TestInfo } from '@playwright/test';

import type { Account } from './devApi';

/** Drives the preview as one phone. */
export class Phone {
  constructor(
    private readonly page: Page,
    private readonly testInfo: TestInfo,
  ) {}

  /** Stores a session, so that the app starts signed in. Call it before `open`. */
  async signIn(account: Account) {
    const state = { session: { token: account.token, userId: account.user.id }, hasExpired: false };
    await this.page.addInitScript(
      (value) => localStorage.setItem('session', localStorage.getItem('session') ?? value),
      JSON.stringify({ state, version: 1 }),
    );
  }

  /** Changes the state of the fake named `name`, now and after every reload. */
  async setFakeState(name: string, state: object) {
    const applyState = ([storeName, nextState]: readonly [string, object]) => {
      const states = globalThis.initialFakeStates ?? {};
      globalThis.initialFakeStates = {
        ...states,
        [storeName]: { ...states[storeName], ...nextState },
      };
      globalThis.fakeStores?.[storeName]?.setState(nextState);
    };
    await this.page.addInitScript(applyState, [name, state] as const);
    await this.page.evaluate(applyState, [name, state] as const);
  }

  async open(path: string) {
    await this.page.goto(path);
  }

  /** Screens below the current one stay in the document, so this matches visible text only. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).first().click();
  }

  async pressTab(name: string) {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async scrollBy(distance: number) {
    await this.page.mouse.move(160, 420);
    await this.page.mouse.wheel(0, distance);
  }

  /** Saves screenshots/<project>/<name>.png once the images and their fade-in have finished. */
  async captureScreen(name: string) {
    await this.page.waitForFunction(() =>
      [...document.images].every((image) => {
        image.loading = 'eager';
        return image.complete;
      }),
    );
    await this.page.waitForTimeout(700);
    const directory = this.testInfo.project.name.replace('screenshots-', '');
    await this.page.screenshot({ path: `screenshots/${directory}/${name}.png` });
  }
}
