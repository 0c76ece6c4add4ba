import { screen } from 'expo-router/testing-library';

import type { HistoryPreview } from '@/api/generated';
import { useFakeDocumentStore } from '@dev/services/fakeDocumentPicker';
import { createPage, fakeApi } from '@test/fakeApi';
import { createHistoryPreview } from '@test/fixtures/catalogue';
import { chooseInPicker } from '@test/pickers';
import { answerDialog, memberSession, pressButton, renderApp, user } from '@test/renderApp';

const PREVIEW_ROUTE = 'POST /history-imports';
const COMMIT_ROUTE = 'POST /history-imports/commit';

async function chooseFile(sizeBytes = 100) {
  const formPart = { uri: 'file:///shows.csv', name: 'shows.csv', type: 'text/csv' };
  useFakeDocumentStore.setState({ document: { name: 'shows.csv', sizeBytes, formPart } });
  await renderApp({ url: '/history-import', session: memberSession });
  await pressButton('Choose a file');
}

async function openPreview(overrides: Partial<HistoryPreview> = {}) {
  fakeApi.respond(PREVIEW_ROUTE, createHistoryPreview(overrides));
  await chooseFile();
}

async function openSection(name: string) {
  await user.press(await screen.findByRole('tab', { name }));
}

function getFormValues(route: string, name: string) {
  return (fakeApi.getRequests(route).at(-1)?.body as FormData).getAll(name);
}

it('sends nothing when the picker is cancelled', async () => {
  await renderApp({ url: '/history-import', session: memberSession });

  await pressButton('Choose a file');

  expect(fakeApi.getRequests(PREVIEW_ROUTE)).toHaveLength(0);
});

it('refuses a file above 5 MB without sending it', async () => {
  await chooseFile(5 * 1024 * 1024 + 1);

  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
  expect(fakeApi.getRequests(PREVIEW_ROUTE)).toHaveLength(0);
});

it('shows why the server cannot read a file', async () => {
  fakeApi.reject(PREVIEW_ROUTE, 422, 'invalid_history_file', 'The file is empty.');

  await chooseFile();

  expect(await screen.findByText('The file is empty.')).toBeOnTheScreen();
});

it('shows the rows that match a known event', async () => {
  await openPreview();

  expect(await screen.findByText('1 matched to the archive')).toBeOnTheScreen();
  expect(screen.getByText('Lido · Berlin, Germany')).toBeOnTheScreen();
});

it('shows a skipped row with its number and reason', async () => {
  await openPreview();

  await openSection('Skipped');

  expect(await screen.findByText('Row 3')).toBeOnTheScreen();
  expect(screen.getByText('The row has no date.')).toBeOnTheScreen();
});

it('names the columns that are not imported', async () => {
  await openPreview();

  expect(await screen.findByText('Column not imported: Hall')).toBeOnTheScreen();
});

it('previews again with a corrected column', async () => {
  await openPreview();
  await openSection('Columns');
  await pressButton(/^Hall, Not imported/);

  await chooseInPicker('Venue');

  expect(getFormValues(PREVIEW_ROUTE, 'columnRoles')).toEqual(['date', 'artists', 'venue']);
});

it('takes the date role from the column that had it', async () => {
  await openPreview();
  await openSection('Columns');
  await pressButton(/^Hall, Not imported/);

  await chooseInPicker('Date');

  expect(getFormValues(PREVIEW_ROUTE, 'columnRoles')).toEqual(['ignored', 'artists', 'date']);
});

it('commits with the date order that the member chose', async () => {
  await openPreview({ missingInput: 'date_order', dateOrder: null, ambiguousDate: '03/04/2019' });
  await screen.findByText('Which date is 03/04/2019?');
  fakeApi.respond(PREVIEW_ROUTE, createHistoryPreview());
  await pressButton(/^Month first/);

  await pressButton('Add 1 show');

  expect(getFormValues(COMMIT_ROUTE, 'dateOrder')).toEqual(['month_first']);
});

it('has nothing to add for a file that was already imported', async () => {
  await openPreview({ addedEventCount: 0 });

  expect(await screen.findByRole('button', { name: 'Nothing new to add' })).toBeDisabled();
});

it('confirms the import', async () => {
  fakeApi.respond(COMMIT_ROUTE, { id: 'import-1', addedEventCount: 1 });
  await openPreview();

  await pressButton('Add 1 show');

  expect(await screen.findByText('1 show added')).toBeOnTheScreen();
});

it('opens the Catalogue after the import', async () => {
  fakeApi.respond(COMMIT_ROUTE, { id: 'import-1', addedEventCount: 1 });
  await openPreview();
  await pressButton('Add 1 show');

  await pressButton('Open Catalogue');

  expect(fakeApi.getRequests('GET /catalogue')).toHaveLength(1);
});

it('keeps the preview when the commit fails', async () => {
  fakeApi.reject(COMMIT_ROUTE, 429, 'rate_limited', 'Too many tries.');
  await openPreview();

  await pressButton('Add 1 show');

  expect(await screen.findByText('Too many tries.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 1 show' })).toBeEnabled();
});

it('undoes a past import', async () => {
  const createdAt = '2026-01-01T12:00:00Z';
  const pastImport = { id: 'import-1', fileName: 'shows.csv', addedEventCount: 9, createdAt };
  fakeApi.respond('GET /history-imports', createPage([pastImport]));
  fakeApi.respond('DELETE /history-imports/import-1', { removedEventCount: 9 });
  await renderApp({ url: '/history-import', session: memberSession });
  await pressButton('Undo the import of shows.csv');

  await answerDialog('Undo import');

  expect(await screen.findByText('Import undone: 9 shows removed')).toBeOnTheScreen();
});
