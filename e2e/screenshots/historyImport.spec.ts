import { chooseHistoryFile } from '../support/historyFiles';
import { expect, test } from '../support/test';

test.beforeEach(async ({ api, phone }) => {
  await phone.signIn(await api.createMember());
  await phone.open('/history-import');
});

test('History import', async ({ phone, page }) => {
  await expect(phone.getText('Bring in every show')).toBeVisible();
  await phone.captureScreen('history-import');

  await chooseHistoryFile(page, 'concert_archives.csv');
  await expect(phone.getText('2 shows found')).toBeVisible();
  await phone.captureScreen('history-import-preview');

  await phone.pressTab('Skipped');
  await phone.captureScreen('history-import-skipped');

  await phone.pressTab('Columns');
  await phone.captureScreen('history-import-columns');

  await phone.pressButton('Add 2 shows');
  await expect(phone.getText('2 shows added')).toBeVisible();
  await phone.captureScreen('history-import-done');

  await phone.open('/history-import');
  await expect(phone.getText('Past imports')).toBeVisible();
  await phone.scrollBy(600);
  await phone.captureScreen('history-import-past');
});

test('History import with ambiguous dates', async ({ phone, page }) => {
  await chooseHistoryFile(page, 'ambiguous_dates.csv');
  await expect(phone.getText('Which date is 03/04/2019?')).toBeVisible();
  await phone.captureScreen('history-import-date-order');
});
