import { act, screen } from '@testing-library/react-native';

import { addRaceRoutes } from '../../../dev/inMemoryApi/raceRoutes';
import { addAthleteSplitsRoute } from '../../../dev/inMemoryApi/rankingRoutes';
import { buildRace } from '../../../tests/builders';
import { getLatestSocket } from '../../../tests/fakeWebSocket';
import { buildAthleteSplits, buildRankingRow, buildRankingView } from '../../../tests/rankingBuilders';
import { renderApp } from '../../../tests/renderApp';
import { createTestEnvironment } from '../../../tests/testEnvironment';
import type { AthleteSplits } from '../../api/generated';

async function renderSplits(athletes: AthleteSplits[]) {
  const environment = await createTestEnvironment();
  addRaceRoutes(environment.api, [buildRace()]);
  addAthleteSplitsRoute(environment.api, athletes);
  await renderApp(environment, 'AthleteSplits', { raceId: 'race-1', bib: 8 });
}

test('shows the gap to the winner', async () => {
  await renderSplits([buildAthleteSplits({ row: buildRankingRow({ position: 3, gapS: 58 }) })]);

  expect(await screen.findByText('+0:58 to the winner')).toBeVisible();
});

test('shows the position at a checkpoint', async () => {
  await renderSplits([buildAthleteSplits({ passagePositions: [null, 5, 4, 3, 2, 1] })]);

  expect(await screen.findByLabelText('Km 2, 8 minutes, 4th')).toBeVisible();
});

test('names the checkpoint of a time that is not a finish time', async () => {
  const row = buildRankingRow({ section: 'onCourse', lastCheckpointOrder: 2, timeS: 480 });
  await renderSplits([buildAthleteSplits({ row, passageTimesS: [0, 240, 480] })]);

  expect(await screen.findByLabelText('At Km 2 8:00')).toBeVisible();
});

test('explains a manual time', async () => {
  await renderSplits([buildAthleteSplits({ row: buildRankingRow({ isManual: true }), source: 'manual' })]);

  expect(await screen.findByText('Timed by the organizer')).toBeVisible();
});

test('says when the athlete has left the race', async () => {
  await renderSplits([]);

  expect(await screen.findByText('This athlete is no longer in the race.')).toBeVisible();
});

test('reloads the splits after a pushed passage', async () => {
  const runningRow = buildRankingRow({ section: 'onCourse', lastCheckpointOrder: 2, timeS: 480 });
  const splits = buildAthleteSplits({ row: runningRow });
  await renderSplits([splits]);
  await screen.findByLabelText('At Km 2 8:00');
  await act(async () => getLatestSocket().receiveMessage({ ...buildRankingView([]), pinnedRow: runningRow }));

  splits.row = { ...runningRow, lastCheckpointOrder: 3, timeS: 720 };
  getLatestSocket().receiveMessage({ pinnedRow: splits.row });

  expect(await screen.findByLabelText('At Km 3 12:00')).toBeVisible();
});

test('hides the splits of an athlete who is removed while they are open', async () => {
  const athletes = [buildAthleteSplits()];
  await renderSplits(athletes);
  await screen.findByText('Teo Mercado');

  athletes.pop();
  getLatestSocket().receiveMessage(buildRankingView([]));

  expect(await screen.findByText('This athlete is no longer in the race.')).toBeVisible();
  expect(screen.queryByText('Teo Mercado')).toBeNull();
});
