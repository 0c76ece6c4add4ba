import { expect, type Page, type Request, type TestInfo } from '@playwright/test';

import type { Account } from './devApi';

const RENDITION_URL_PATTERN = /\/media\/[^/]+\/(thumbnail|display)/;
const TRANSITION_DURATION_MS = 400;

/** Drives the preview as one phone. */
export class Phone {
  private readonly pendingImageRequests = new Set<Request>();

  constructor(
    private readonly page: Page,
    private readonly testInfo: TestInfo,
  ) {
    page.on('request', (request) => {
      if (RENDITION_URL_PATTERN.test(request.url())) {
        this.pendingImageRequests.add(request);
      }
    });
    page.on('requestfinished', (request) => this.pendingImageRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingImageRequests.delete(request));
  }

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
    // Requests that the previous document left unfinished emit no further event.
    this.pendingImageRequests.clear();
  }

  /** Goes to `path` without a page load, so the app keeps its state. Call it after `open`. */
  async navigate(path: string) {
    await this.page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    await this.page.waitForTimeout(TRANSITION_DURATION_MS);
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

  async waitForContent() {
    await this.page.waitForTimeout(TRANSITION_DURATION_MS);
    await expect(this.page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  }

  /** Saves screenshots/<project>/<name>.png once the images and their fade-in have finished. */
  async captureScreen(name: string) {
    await this.page.waitForTimeout(TRANSITION_DURATION_MS);
    // A private image is fetched with a header, so it has no element until its response arrives.
    await expect.poll(() => this.pendingImageRequests.size).toBe(0);
    await this.page.waitForFunction(() =>
      [...document.images].every((image) => {
        image.loading = 'eager';
        return image.complete;
      }),
    );
    await this.page.waitForTimeout(TRANSITION_DURATION_MS);
    const directory = this.testInfo.project.name.replace('screenshots-', '');
    await this.page.screenshot({ path: `screenshots/${directory}/${name}.png` });
  }
}
