import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ApiRefusal } from '../../../dev/inMemoryApi/inMemoryApi';
import { buildProfile, buildRace } from '../../../tests/builders';
import { failStorageWrites } from '../../../tests/recordingEnvironment';
import { pressButton, renderApp } from '../../../tests/renderApp';
import { advanceClock, buildRaceProgress, finishRun, moveRunner, runDistance, startRun } from '../../../tests/runner';
import { activateFinish, createRunEnvironment } from '../../../tests/runScreens';
import type { CreateRunData } from '../../api/generated';
import { CourseMap } from '../../components/map/CourseMap';
import { buildRaceTarget, type RunTarget } from '../../domain/runTarget';

const RACE_TARGET = buildRaceTarget(buildRace(), 27);

/** Opens the app during a run, as a relaunch does. */
async function renderLiveRun(target: RunTarget = { kind: 'free' }, profile = buildProfile()) {
  const environment = await createRunEnvironment({ profile });
  environment.server.raceProgress = buildRaceProgress();
  await startRun(environment, target, profile);
  await renderApp(environment);
  await screen.findByRole('button', { name: 'Pause' });
  return environment;
}

beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

describe('metrics', () => {
  test('shows distance from the first meters, and no pace before 50 m', async () => {
    const environment = await renderLiveRun();

    await act(() => runDistance(environment, 10));

    expect(screen.getByLabelText('Distance 0.01 km')).toBeVisible();
    expect(screen.getByLabelText('Current pace -- min/km')).toBeVisible();
    expect(screen.getByLabelText('Avg pace -- min/km')).toBeVisible();
  });

  test('excludes a two-minute pause from moving time', async () => {
    const environment = await renderLiveRun();
    await act(() => moveRunner(environment, 30, 3));

    await pressButton('Pause');
    await act(() => moveRunner(environment, 120, 0));
    await pressButton('Resume');
    await act(() => moveRunner(environment, 15, 3));

    expect(screen.getByText('0:45')).toBeVisible();
  });

  test('keeps the clock running between fixes', async () => {
    const environment = await renderLiveRun();

    await act(() => advanceClock(environment, 3));

    expect(screen.getByText('0:03')).toBeVisible();
  });

  test('uses miles when the runner prefers them', async () => {
    const environment = await renderLiveRun({ kind: 'free' }, buildProfile({ units: 'mi' }));

    await act(() => runDistance(environment, 170));

    expect(screen.getByLabelText('Distance 0.10 mi')).toBeVisible();
    expect(screen.getByLabelText('Avg pace 8:03 min/mi')).toBeVisible();
  });
});

describe('notices', () => {
  test.each([
    [30, 0],
    [31, 1],
  ])('after %d s without a fix, shows %d notice of a lost signal', async (durationS, expectedCount) => {
    const environment = await renderLiveRun();

    await act(() => advanceClock(environment, durationS));

    expect(screen.queryAllByText('GPS signal lost')).toHaveLength(expectedCount);
  });

  test('warns when a point cannot be written', async () => {
    const environment = await renderLiveRun();
    failStorageWrites();

    await act(() => moveRunner(environment, 1, 3));

    expect(screen.getByText('Can’t save to this phone')).toBeVisible();
  });

  test('gives the reason when the server refuses the run', async () => {
    const environment = await createRunEnvironment();
    environment.api.addRoute<CreateRunData, never>('POST', '/runs', () => {
      throw new ApiRefusal(422, 'outside_window');
    });
    await startRun(environment, RACE_TARGET);
    await moveRunner(environment, 5, 3);

    await renderApp(environment);

    expect(await screen.findByText('It started outside the race window.')).toBeVisible();
  });

  test('says when the organizer has removed the runner from the race', async () => {
    const environment = await renderLiveRun(RACE_TARGET);
    environment.server.raceProgress = null;

    await act(() => moveRunner(environment, 10, 3));

    expect(screen.getByText('You’re no longer in this race')).toBeVisible();
    expect(screen.getByText('Free run')).toBeVisible();
  });

  test('announces a passage, a pause and a lost signal, but never the clock', async () => {
    const environment = await renderLiveRun(RACE_TARGET);
    environment.server.raceProgress = buildRaceProgress({ passageTimesS: [0, 298], nextCheckpointOrder: 2 });

    await act(() => moveRunner(environment, 10, 3));
    await pressButton('Pause');
    await act(() => advanceClock(environment, 31));

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat()).toEqual([
      'Km 1 passed in 4 minutes 58 seconds',
      'Run paused',
      'GPS signal lost',
    ]);
  });
});

describe('a race', () => {
  test('shows the rank and the distance to the next checkpoint', async () => {
    const environment = await renderLiveRun(RACE_TARGET);
    environment.server.raceProgress = buildRaceProgress({ progressM: 420 });

    await act(() => moveRunner(environment, 12, 0));

    expect(screen.getByLabelText('Rank 11 of 42')).toBeVisible();
    expect(screen.getByLabelText('Next checkpoint Km 1, 580 m')).toBeVisible();
  });

  test('estimates the next checkpoint while the rank is offline', async () => {
    const environment = await renderLiveRun(RACE_TARGET);

    act(() => environment.adapters.connectivity.setOnline(false));
    await act(() => runDistance(environment, 1100));

    expect(screen.getByText('offline')).toBeVisible();
    expect(screen.getByLabelText('Next checkpoint Km 2, 900 m')).toBeVisible();
  });

  test('shows the race time after the finish passage', async () => {
    const environment = await renderLiveRun(RACE_TARGET);
    environment.server.raceProgress = buildRaceProgress({
      status: 'finished',
      raceTimeS: 1452,
      nextCheckpointOrder: null,
    });

    await act(() => moveRunner(environment, 10, 3));

    expect(screen.getByText('24:12')).toBeVisible();
    expect(screen.getByText('Your result already counts.')).toBeVisible();
  });

  test('says when the race time is one that the organizer entered', async () => {
    const environment = await renderLiveRun(RACE_TARGET);
    environment.server.raceProgress = buildRaceProgress({ isManual: true, raceTimeS: 1452, nextCheckpointOrder: null });

    await act(() => moveRunner(environment, 10, 3));

    expect(screen.getByText('The organizer entered this time.')).toBeVisible();
  });
});

describe('rendering', () => {
  test('redraws the map every third fix', async () => {
    const environment = await renderLiveRun();
    const drawnPositions = new Set();

    for (let second = 0; second < 8; second++) {
      await act(() => moveRunner(environment, 1, 3));
      drawnPositions.add(screen.UNSAFE_getByType(CourseMap).props.position);
    }

    expect(drawnPositions.size).toBe(3);
  });

  test('renders nothing in the background and catches up in the foreground', async () => {
    const environment = await renderLiveRun();
    const { store } = environment.adapters.location;

    store.setState({ isInForeground: false });
    await act(() => runDistance(environment, 500));
    expect(screen.getByLabelText('Distance 0.00 km')).toBeVisible();

    await act(async () => store.setState({ isInForeground: true }));
    expect(screen.getByLabelText('Distance 0.50 km')).toBeVisible();
  });
});

describe('navigation', () => {
  test('the Finish accessibility action ends the run after a confirmation', async () => {
    const { adapters } = await renderLiveRun();

    await activateFinish();

    expect(await screen.findByText('Run summary')).toBeVisible();
    expect(adapters.location.store.getState().isRegistered).toBe(false);
  });

  test('opens the summary when the run is ended elsewhere', async () => {
    const environment = await renderLiveRun();

    await act(() => finishRun(environment));

    expect(await screen.findByText('Run summary')).toBeVisible();
  });

  test('opens the summary after 12 hours without a point', async () => {
    const environment = await renderLiveRun();

    await act(() => advanceClock(environment, 12 * 3600 + 1));

    expect(await screen.findByText('Run summary')).toBeVisible();
  });

  test('returns to the run after a new sign-in', async () => {
    const environment = await renderLiveRun();
    const { session } = environment.services;
    await act(() => session.endSession());
    await screen.findByRole('button', { name: 'Sign in' });
    await act(() => runDistance(environment, 100));

    await act(() => session.startSession({ token: 'new-token', user: buildProfile() }));

    expect(await screen.findByLabelText('Distance 0.10 km')).toBeVisible();
  });
});
