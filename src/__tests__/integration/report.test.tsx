import { screen } from 'expo-router/testing-library';

import { fakeApi } from '@test/fakeApi';
import { answerDialog, memberSession, pressButton, renderApp } from '@test/renderApp';
import { typeInto } from '@test/typeInto';

const REPORT_URL = '/report?mediaId=media-1&ownerId=owner-1&ownerName=Noor';
const REPORT_ROUTE = 'POST /media/media-1/report';

async function renderReportSheet() {
  await renderApp({ url: REPORT_URL, session: memberSession });
}

it('sends the chosen reason and thanks the member', async () => {
  fakeApi.respond(REPORT_ROUTE, { id: 'report-1' });
  await renderReportSheet();

  await pressButton('Spam or advertising');
  await pressButton('Send report');

  expect(await screen.findByText('Thanks for telling us')).toBeOnTheScreen();
  expect(fakeApi.getRequests(REPORT_ROUTE)[0]?.body).toEqual({ reason: 'Spam or advertising' });
});

it('needs text for another reason', async () => {
  await renderReportSheet();

  await pressButton('Something else');

  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

it('keeps the typed reason and shows the error when sending fails', async () => {
  fakeApi.reject(REPORT_ROUTE, 429, 'rate_limited', 'Too many tries.');
  await renderReportSheet();
  await pressButton('Something else');
  await typeInto('Tell the moderators what’s wrong', 'It shows my ticket');

  await pressButton('Send report');

  expect(await screen.findByRole('alert')).toHaveTextContent('Too many tries.');
  expect(screen.getByDisplayValue('It shows my ticket')).toBeOnTheScreen();
});

it('treats a repeated report as sent', async () => {
  fakeApi.reject(REPORT_ROUTE, 409, 'already_reported');
  await renderReportSheet();

  await pressButton('Not from this show');
  await pressButton('Send report');

  expect(await screen.findByText('Thanks for telling us')).toBeOnTheScreen();
});

it('blocks the owner after a confirmation', async () => {
  fakeApi.respond('PUT /me/blocks/owner-1');
  await renderReportSheet();

  await pressButton('Block Noor');
  await answerDialog('Block');

  expect(await screen.findByText('Noor is blocked')).toBeOnTheScreen();
});

it('asks a guest to sign in', async () => {
  await renderApp({ url: REPORT_URL });

  expect(await screen.findByText('Sign in to report this')).toBeOnTheScreen();
});
