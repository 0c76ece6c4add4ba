import type { Page } from '@playwright/test';

const HISTORY_DIRECTORY = 'server/tests/catalogue/histories';

/** Presses the button named `buttonName` and chooses one of the sample history files. */
export async function chooseHistoryFile(
  page: Page,
  fileName: string,
  buttonName = 'Choose a file',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(`${HISTORY_DIRECTORY}/${fileName}`);
}
