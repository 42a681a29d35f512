import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addProgressRoutes } from '../../../dev/inMemoryApi/activityRoutes';
import { ApiRefusal } from '../../../dev/inMemoryApi/inMemoryApi';
import { buildRunListItem, buildWeeks } from '../../../tests/activityBuilders';
import { buildProfile } from '../../../tests/builders';
import { pressButton, renderApp } from '../../../tests/renderApp';
import {
  advanceClock,
  buildRaceProgress,
  finishRun,
  flushPromises,
  runDistance,
  startRun,
} from '../../../tests/runner';
import { createTestEnvironment, type TestEnvironment } from '../../../tests/testEnvironment';
import type { RunRace } from '../../api/generated';
import { RouteOutline } from '../../components/map/RouteOutline';

const FINISHED_RACE: RunRace = {
  ...buildRaceProgress({ status: 'finished', raceTimeS: 1452, position: 11, athleteCount: 40 }),
  id: 'race-1',
  name: 'Canal 5K',
  mode: 'live',
  raceStatus: 'closed',
  courseDistanceM: 5000,
  registrationId: 'registration-1',
  bib: 27,
};

const CHART_PAGE_X = 36;

const TWO_PAGES_OF_RUNS = Array.from({ length: 21 }, (_, index) => buildRunListItem({ id: `run-${index}` }));

async function createEnvironment({
  weeks = buildWeeks([6.4]),
  runs = [buildRunListItem()],
  profile = buildProfile(),
} = {}) {
  const environment = await createTestEnvironment(profile);
  addProgressRoutes(environment.api, weeks, runs);
  return environment;
}

async function renderProgress(environment: TestEnvironment) {
  await renderApp(environment, 'Home', { screen: 'Progress' });
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
}

async function disconnectPhone({ adapters }: TestEnvironment) {
  await act(async () => adapters.connectivity.setOnline(false));
}

/** Touches the chart at `startX` and moves to `endX`. Week 0 spans x = 32 to 52, and week 11 x = 252 to 272. */
function touchChart(startX: number, endX = startX) {
  fireEvent(screen.getByTestId('weekly-plots'), 'layout', { nativeEvent: { layout: { width: 272, height: 280 } } });
  const chart = screen.getByRole('adjustable');
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: startX, pageX: CHART_PAGE_X + startX } });
  fireEvent(chart, 'responderMove', { nativeEvent: { pageX: CHART_PAGE_X + endX } });
  fireEvent(chart, 'responderRelease', { nativeEvent: { pageX: CHART_PAGE_X + endX } });
}

describe('chart', () => {
  const weeks = buildWeeks([20, 0, 28.1, 24.6], [340, 0, 326, 318]);

  test('shows the figures of the current week', async () => {
    await renderProgress(await createEnvironment({ weeks }));

    expect(screen.getByLabelText('Distance this week 24.6 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('12-week total 72.7 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average pace 5:18 /km')).toBeOnTheScreen();
    expect(screen.getByText('8 s faster than last week')).toBeOnTheScreen();
  });

  test('shows the figures of a tapped week', async () => {
    await renderProgress(await createEnvironment({ weeks }));

    touchChart(200);

    expect(screen.getByLabelText('14–20 Sep 20.0 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 run 1:53:20')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average pace 5:40 /km')).toBeOnTheScreen();
  });

  test('returns to the total on a second tap', async () => {
    await renderProgress(await createEnvironment({ weeks }));

    touchChart(200);
    touchChart(200, 205);

    expect(screen.getByLabelText('12-week total 72.7 km')).toBeOnTheScreen();
  });

  test.each([
    [200, '14–20 Sep 20.0 km'],
    [-30, '20–26 Jul 0.0 km'],
  ])('follows a drag to x=%d', async (endX, expectedLabel) => {
    await renderProgress(await createEnvironment({ weeks }));

    touchChart(260, endX);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test.each([
    ['decrement', '28 Sep – 4 Oct, 1 run, 28.1 km, 5:26 /km'],
    ['increment', '5–11 Oct, 1 run, 24.6 km, 5:18 /km'],
  ])('applies the screen reader action %s to the current week', async (actionName, expectedText) => {
    await renderProgress(await createEnvironment({ weeks }));

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: expectedText });
  });

  test('breaks the pace line at an empty week', async () => {
    await renderProgress(await createEnvironment({ weeks }));

    expect(screen.getAllByTestId('pace-segment', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('has a text summary', async () => {
    await renderProgress(await createEnvironment({ weeks }));

    expect(screen.getByLabelText(/You ran in 3 of the last 12 weeks. Your biggest week was 28.1 km/)).toBeOnTheScreen();
  });

  test('uses miles', async () => {
    await renderProgress(await createEnvironment({ weeks, profile: buildProfile({ units: 'mi' }) }));

    expect(screen.getByLabelText('Distance this week 15.2 mi')).toBeOnTheScreen();
    expect(screen.getByText('13 s faster than last week')).toBeOnTheScreen();
    expect(screen.queryByText(/km/)).toBeNull();
  });
});

describe('history', () => {
  test('invites a user without runs to start one', async () => {
    await renderProgress(await createEnvironment({ weeks: buildWeeks(), runs: [] }));

    expect(screen.getByText('Start your first run')).toBeOnTheScreen();
  });

  test('shows the position and the official time of a race', async () => {
    await renderProgress(await createEnvironment({ runs: [buildRunListItem({ race: FINISHED_RACE })] }));

    expect(screen.getByText('Thu 8 Oct · 11th of 40 · 24:12')).toBeOnTheScreen();
  });

  test('dates a run where it took place', async () => {
    const run = buildRunListItem({ startedAt: '2026-10-04T15:30:00Z', utcOffsetMinutes: 540 });

    await renderProgress(await createEnvironment({ runs: [run] }));

    expect(screen.getByText('Mon 5 Oct · 34:46')).toBeOnTheScreen();
  });

  test('loads the next page at the end of the list', async () => {
    await renderProgress(await createEnvironment({ runs: TWO_PAGES_OF_RUNS }));

    fireEvent(screen.getByTestId('history-list'), 'endReached');

    await waitFor(() => expect(screen.getByTestId('history-list').props.data).toHaveLength(21));
  });

  test('says so when the next page fails', async () => {
    const environment = await createEnvironment({ runs: TWO_PAGES_OF_RUNS });
    await renderProgress(environment);
    await disconnectPhone(environment);

    await pressButton('Show earlier runs');

    expect(await screen.findByText('Couldn’t load earlier runs')).toBeOnTheScreen();
  });

  test('lists a run that was recorded offline as waiting', async () => {
    const environment = await createEnvironment();
    await disconnectPhone(environment);
    await startRun(environment);
    await runDistance(environment, 100);
    await finishRun(environment);

    await renderProgress(environment);

    expect(screen.getByRole('button', { name: /^Free run, Waiting to upload, Today, 0.10 km/ })).toBeOnTheScreen();
  });

  test('lists a refused run before the uploaded ones', async () => {
    const environment = await createEnvironment();
    environment.api.addRoute('POST', '/runs', () => {
      throw new ApiRefusal(403, 'consent_required');
    });
    await startRun(environment);
    await finishRun(environment);

    await renderProgress(environment);

    const [firstRow, secondRow] = screen.getAllByRole('button', { name: /^Free run/ });
    expect(firstRow).toHaveTextContent(/Not accepted/);
    expect(secondRow).toHaveTextContent(/6.40 km/);
  });

  test('hides a run that was discarded offline', async () => {
    const environment = await createEnvironment();
    await renderProgress(environment);
    await disconnectPhone(environment);

    await act(() => environment.services.runActions.discardRun('run-1'));

    expect(screen.queryByText('6.40 km')).toBeNull();
  });
});

describe('thumbnails', () => {
  test('are drawn, but none of their coordinates reaches storage', async () => {
    await renderProgress(await createEnvironment());
    await act(flushPromises);

    const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

    expect(screen.UNSAFE_queryAllByType(RouteOutline)).toHaveLength(1);
    expect(storedText).toContain('run-1');
    expect(storedText).not.toContain('52.3701');
  });

  test('disappear when the track expires while the phone is offline', async () => {
    const environment = await createEnvironment();
    await renderProgress(environment);
    await disconnectPhone(environment);
    screen.unmount();

    await advanceClock(environment, 90 * 24 * 3600);
    await renderProgress(environment);

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByText('6.40 km')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByType(RouteOutline)).toHaveLength(0);
  });
});
