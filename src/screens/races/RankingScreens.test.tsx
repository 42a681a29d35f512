import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { ApiRefusal } from '../../../dev/inMemoryApi/inMemoryApi';
import { addRaceRoutes } from '../../../dev/inMemoryApi/raceRoutes';
import { addAthleteSplitsRoute, addRankingRoute } from '../../../dev/inMemoryApi/rankingRoutes';
import { buildRace, buildRegistration } from '../../../tests/builders';
import { FakeWebSocket, getLatestSocket } from '../../../tests/fakeWebSocket';
import { buildAthleteSplits, buildRankingRow, buildRankingView } from '../../../tests/rankingBuilders';
import { pressButton, renderApp } from '../../../tests/renderApp';
import { createTestEnvironment } from '../../../tests/testEnvironment';

const winner = buildRankingRow();
const ownRow = buildRankingRow({
  bib: 27,
  name: 'Ada Brandt',
  section: 'onCourse',
  position: 2,
  positionChange: 1,
  lastCheckpointOrder: 3,
  timeS: 879,
});
const overallView = buildRankingView([winner, ownRow]);

async function renderRanking(
  name: 'LiveRanking' | 'Results',
  getView: Parameters<typeof addRankingRoute>[1] = () => overallView,
) {
  const environment = await createTestEnvironment();
  addRaceRoutes(environment.api, [buildRace({ registration: buildRegistration({ bib: 27 }) })]);
  addRankingRoute(environment.api, getView);
  addAthleteSplitsRoute(environment.api, [buildAthleteSplits()]);
  await renderApp(environment, name, { raceId: 'race-1' });
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  return environment;
}

// The list renders further rows from a timer, which would otherwise fire outside act().
jest.useFakeTimers();

afterEach(() => focusManager.setFocused(undefined));

test('pins the row of the signed-in athlete', async () => {
  await renderRanking('LiveRanking');

  const name = 'Your position: 2nd, bib 27, Ada Brandt, Km 3, 14 minutes 39 seconds, up 1';
  expect(await screen.findByRole('button', { name })).toBeVisible();
});

test('shows a pushed ranking', async () => {
  await renderRanking('LiveRanking');
  await screen.findByText('1 running · 1 finished');

  getLatestSocket().receiveMessage(buildRankingView([winner, { ...ownRow, section: 'finished' }]));

  expect(await screen.findByText('0 running · 2 finished')).toBeVisible();
});

test('holds a socket only in the foreground', async () => {
  await renderRanking('LiveRanking');

  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));

  expect(FakeWebSocket.instances.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('shows the positions of the selected category', async () => {
  await renderRanking('LiveRanking', ({ categoryId }) =>
    categoryId === 'category-1' ? buildRankingView([{ ...ownRow, position: 1 }]) : overallView,
  );

  await userEvent.press(await screen.findByRole('radio', { name: 'F 18–29' }));

  expect(await screen.findByRole('button', { name: /^1st, bib 27/ })).toBeVisible();
});

test('returns to the overall ranking when the organizer has removed the selected category', async () => {
  const { api } = await renderRanking('LiveRanking', ({ categoryId }) => {
    if (categoryId) throw new ApiRefusal(404, 'category_not_found');
    return overallView;
  });
  const chip = await screen.findByRole('radio', { name: 'F 18–29' });
  addRaceRoutes(api, [buildRace({ categories: [] })]);

  await userEvent.press(chip);

  expect(await screen.findByRole('radio', { name: 'Overall', checked: true })).toBeVisible();
});

test('stops calling the ranking live once nobody is on the course', async () => {
  await renderRanking('LiveRanking', () => buildRankingView([winner]));

  expect(await screen.findByText('Provisional')).toBeVisible();
});

test('says when a search matches no athlete', async () => {
  await renderRanking('LiveRanking', ({ search }) =>
    search === 'Zed' ? buildRankingView([], { athleteCount: 2 }) : overallView,
  );

  await pressButton('Search athletes');
  await userEvent.paste(screen.getByLabelText('Search by name or bib'), 'Zed ');

  expect(await screen.findByText('No athlete found')).toBeVisible();
});

test('follows the page around the visible rows of 10,000 athletes', async () => {
  const rows = Array.from({ length: 10_000 }, (_, index) => buildRankingRow({ bib: index + 1, position: index + 1 }));
  await renderRanking('LiveRanking', () => buildRankingView(rows));

  // A row is 56 points high, so row 3,000 starts at 168,000.
  fireEvent.scroll(await screen.findByRole('button', { name: /^1st/ }), {
    nativeEvent: {
      contentOffset: { x: 0, y: 168_000 },
      contentSize: { width: 390, height: 560_000 },
      layoutMeasurement: { width: 390, height: 560 },
    },
  });

  await waitFor(() => expect(getLatestSocket().url).toContain('offset=2980&limit=60'));
});

test('keeps the last ranking while offline', async () => {
  const { adapters, services } = await renderRanking('LiveRanking');
  await screen.findByText('Teo Mercado');

  await act(async () => {
    adapters.connectivity.setOnline(false);
    await services.queryClient.refetchQueries();
  });

  expect(await screen.findByText('You’re offline')).toBeVisible();
  expect(screen.getByText('Teo Mercado')).toBeVisible();
});

test('loads the ranking on Try again', async () => {
  const getView = jest.fn(() => overallView);
  getView.mockImplementationOnce(() => {
    throw new Error('The first request fails');
  });
  await renderRanking('LiveRanking', getView);

  await pressButton('Try again');

  expect(await screen.findByText('Teo Mercado')).toBeVisible();
});

test('opens the splits of an athlete on the podium', async () => {
  await renderRanking('Results');

  await userEvent.press(await screen.findByText('TM'));

  expect(await screen.findByText('1st in M 18–29 · Phone GPS')).toBeVisible();
});

test.each([
  { status: 'running', expected: 'Provisional' },
  { status: 'closed', expected: 'Final' },
] as const)('labels the results of a $status race $expected', async ({ status, expected }) => {
  await renderRanking('Results', () => buildRankingView([winner], { status }));

  expect(await screen.findByText(expected)).toBeVisible();
});

test.each([
  { section: 'underReview', expected: 'Under review' },
  { section: 'dnf', expected: 'Did not finish' },
  { section: 'dq', expected: 'Disqualified' },
  { section: 'notStarted', expected: 'Not started' },
] as const)('lists $section athletes under their own heading', async ({ section, expected }) => {
  await renderRanking('Results', () => buildRankingView([winner, { ...ownRow, section, position: null }]));

  expect(await screen.findByRole('heading', { name: expected })).toBeVisible();
});

test('marks a manual time', async () => {
  await renderRanking('Results', () => buildRankingView([{ ...winner, isManual: true }]));

  expect(await screen.findByText('Bib 8 · Manual')).toBeVisible();
});

test('has no results before the first finisher', async () => {
  await renderRanking('Results', () => buildRankingView([ownRow]));

  expect(await screen.findByText('No finishers yet')).toBeVisible();
});
