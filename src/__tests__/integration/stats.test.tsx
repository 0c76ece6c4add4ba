import { screen } from 'expo-router/testing-library';

import { useFakeSystemStore } from '@dev/services/fakeSystem';
import { fakeApi } from '@test/fakeApi';
import { createStats, createYearReview } from '@test/fixtures/stats';
import { memberSession, pressButton, renderApp } from '@test/renderApp';

async function renderStats(stats, url = '/stats') {
  fakeApi.respond('GET /catalogue/stats', stats);
  await renderApp({ url, session: memberSession });
}

it('offers ways to add shows when there are none', async () => {
  await renderStats(createStats(2021, []));

  expect(await screen.findByRole('button', { name: /^Import a spreadsheet/ })).toBeOnTheScreen();
});

it('gives the year chart a text alternative', async () => {
  await renderStats(createStats(2019, [1, 0, 3]));

  expect(
    await screen.findByLabelText('2019: 1 show, 2020: 0 shows, 2021: 3 shows'),
  ).toBeOnTheScreen();
});

it('names the busiest weekday', async () => {
  await renderStats(createStats(2019, [4]));

  expect(await screen.findByText('Friday is your night')).toBeOnTheScreen();
});

it('draws no artist lines for a single year', async () => {
  await renderStats(createStats(2019, [1]));
  await screen.findByText('Velvet Static');

  expect(screen.queryByLabelText(/added up from/)).not.toBeOnTheScreen();
});

it('opens the review of the latest year', async () => {
  await renderStats(createStats(2019, [1, 0, 3]));

  await pressButton(/in review/);

  expect(screen).toHavePathnameWithParams('/year-review?year=2021');
});

it('loads the review of another year', async () => {
  await renderStats(createStats(2019, [1, 0, 3]), '/year-review?year=2021');

  await pressButton('2019');

  expect(fakeApi.getRequests('GET /catalogue/years/2019')).toHaveLength(1);
});

it('shares the review as an image', async () => {
  fakeApi.respond('GET /catalogue/years/2021', createYearReview());
  await renderStats(createStats(2021, [3]), '/year-review?year=2021');

  await pressButton('Share as image');

  expect(useFakeSystemStore.getState().calls).toEqual([{ method: 'shareViewAsImage' }]);
});

it('asks a guest to sign in', async () => {
  await renderApp({ url: '/stats' });

  expect(screen.getByText('Sign in to see this')).toBeOnTheScreen();
});
