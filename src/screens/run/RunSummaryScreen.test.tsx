import { act, screen } from '@testing-library/react-native';

import { addProgressRoutes } from '../../../dev/inMemoryApi/activityRoutes';
import { buildRunListItem, buildWeeks } from '../../../tests/activityBuilders';
import { buildProfile } from '../../../tests/builders';
import { pressButton, renderApp } from '../../../tests/renderApp';
import { buildRunDetail, buildRunRace, createRunEnvironment, serveRun } from '../../../tests/runScreens';
import type { RunDetail } from '../../api/generated';

const DNF = { status: 'dnf', raceTimeS: null, position: null } as const;

async function renderSummary(overrides: Partial<RunDetail> = {}, profile = buildProfile()) {
  const environment = await createRunEnvironment({ profile });
  serveRun(environment, buildRunDetail(overrides));
  await renderApp(environment, 'RunSummary', { runId: 'run-1' });
  await screen.findByText('Splits');
}

test('shows the result and "Track expired" for a run whose track has expired', async () => {
  await renderSummary({ isTrackExpired: true, segments: [], race: buildRunRace() });

  expect(screen.getByLabelText('Finish, 24 minutes 12 seconds')).toBeVisible();
  expect(screen.getByText('Track expired')).toBeVisible();
});

test('shows the figures from history offline, although Progress was never opened online', async () => {
  const environment = await createRunEnvironment();
  addProgressRoutes(environment.api, buildWeeks([6.4]), [buildRunListItem()]);
  await renderApp(environment);
  await screen.findByText('6.4 km this week');
  act(() => environment.adapters.connectivity.setOnline(false));

  await pressButton(/this week/);
  await pressButton(/Free run/);

  expect(await screen.findByText('Route and splits need a connection')).toBeVisible();
  expect(screen.getByLabelText('Time 34:46')).toBeVisible();
});

test('shows the start in the time zone of the run', async () => {
  await renderSummary({ utcOffsetMinutes: -600 });

  expect(screen.getByText('Fri 9 Oct 2026 · 22:00')).toBeVisible();
});

test('shows splits in miles when the runner prefers them', async () => {
  await renderSummary({}, buildProfile({ units: 'mi' }));

  expect(screen.getByLabelText('Mi 1, 7:57 /mi')).toBeVisible();
  expect(screen.getByLabelText('Mi 1.55, 7:19 /mi')).toBeVisible();
});

test('shows the position of a finish', async () => {
  await renderSummary({ race: buildRunRace() });

  expect(screen.getByText('Race time · 11th of 42 · Bib 27')).toBeVisible();
});

test('says that a finish with a missed checkpoint counts', async () => {
  await renderSummary({ race: buildRunRace() });

  expect(screen.getByText('5 of 6 passed')).toBeVisible();
  expect(screen.getByText('Km 2 has no passage. Your result still counts.')).toBeVisible();
});

test('says why a finish is under review', async () => {
  await renderSummary({ race: buildRunRace({ isUnderReview: true, reviewFlags: [{ kind: 'moved_while_paused' }] }) });

  expect(screen.getByText('Under review · Canal 5K')).toBeVisible();
  expect(screen.getByText('Your position changed during a pause.')).toBeVisible();
});

test('says how much of a virtual race was missing', async () => {
  await renderSummary({ race: buildRunRace({ ...DNF, mode: 'virtual', missingDistanceM: 30 }) });

  expect(screen.getByText('30 m short of the finish')).toBeVisible();
});

test('names the last checkpoint of a dnf in a live race', async () => {
  await renderSummary({ race: buildRunRace({ ...DNF, passageTimesS: [0, 298, 590] }) });

  expect(screen.getByText('Your last checkpoint was Km 2. The finish was 3.00 km further on.')).toBeVisible();
});

test('gives the reason for a disqualification', async () => {
  await renderSummary({ race: buildRunRace({ status: 'dq', raceTimeS: null, dqReason: 'Rode a bicycle' }) });

  expect(screen.getByText('Rode a bicycle')).toBeVisible();
});

test.each([
  ['running', 'Your result is withdrawn'],
  ['closed', 'Your race result stays'],
] as const)('the Discard confirmation in a %s race says "%s"', async (raceStatus, expected) => {
  await renderSummary({ race: buildRunRace({ raceStatus }) });

  await pressButton('Discard');

  expect(screen.getByText(expected)).toBeVisible();
});
