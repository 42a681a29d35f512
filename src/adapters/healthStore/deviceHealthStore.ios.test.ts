import {
  isHealthDataAvailable,
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutEventType,
} from '@kingstinct/react-native-healthkit';
import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, selectOption } from '../../../tests/renderApp';
import {
  buildWorkoutPause,
  buildWorkoutPoints,
  createImportEnvironment,
  getWorkoutTimeMs,
  WORKOUT_START_MS,
} from '../../../tests/workoutImport';
import { createHealthStoreAdapter } from './deviceHealthStore';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  isHealthDataAvailable: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  requestAuthorization: jest.fn(),
  WorkoutActivityType: { hiking: 24, running: 37, walking: 52, wheelchairWalkPace: 70, wheelchairRunPace: 71 },
  WorkoutEventType: { pause: 1, resume: 2, lap: 3, motionPaused: 5, motionResumed: 6 },
}));

const { pause, resume, lap, motionPaused, motionResumed } = WorkoutEventType;
const mockQuery = queryWorkoutSamples as jest.Mock;
const adapter = createHealthStoreAdapter();

function buildRoute(startS: number, endS: number, horizontalAccuracy = 3) {
  const locations = buildWorkoutPoints(startS, endS).map(({ timestampMs, lat, lon }) => ({
    date: new Date(timestampMs),
    latitude: lat,
    longitude: lon,
    horizontalAccuracy,
  }));
  return { locations };
}

function buildEvent(type: WorkoutEventType, offsetS: number) {
  const date = new Date(getWorkoutTimeMs(offsetS));
  return { type, startDate: date, endDate: date };
}

/** An outdoor run of 2,600 s, in the shape of WorkoutProxy.swift. */
function buildSample(overrides = {}) {
  return {
    uuid: 'B0A1C2D3-0000-4000-8000-000000000001',
    workoutActivityType: 37,
    startDate: new Date(WORKOUT_START_MS),
    endDate: new Date(getWorkoutTimeMs(2600)),
    duration: { unit: 's', quantity: 2600 },
    metadata: {},
    getWorkoutRoutes: async () => [],
    ...overrides,
  };
}

async function readSample(overrides: object) {
  mockQuery.mockResolvedValue([buildSample(overrides)]);
  return (await adapter.readWorkouts(0)).workouts[0];
}

beforeEach(() => {
  jest.mocked(requestAuthorization).mockClear();
  jest.mocked(isHealthDataAvailable).mockReturnValue(true);
  mockQuery.mockReset().mockResolvedValue([]);
});

test('asks to read workouts and routes, and to write nothing', async () => {
  await adapter.requestAccess();

  expect(requestAuthorization).toHaveBeenCalledWith({
    toRead: ['HKWorkoutTypeIdentifier', 'HKWorkoutRouteTypeIdentifier'],
  });
});

test('reports a device without HealthKit, and shows no dialog there', async () => {
  jest.mocked(isHealthDataAvailable).mockReturnValue(false);

  await adapter.requestAccess();

  expect(await adapter.readWorkouts(0)).toEqual({ access: 'unsupported', workouts: [] });
  expect(requestAuthorization).not.toHaveBeenCalled();
});

test('queries every workout that started in the period', async () => {
  await adapter.readWorkouts(WORKOUT_START_MS);

  expect(mockQuery).toHaveBeenCalledWith({
    limit: 0,
    filter: { date: { startDate: new Date('2026-10-09T07:00:00Z'), strictStartDate: true } },
  });
});

test('lists a walk', async () => {
  expect(await readSample({ workoutActivityType: 52 })).toMatchObject({ activity: 'walk' });
});

test('does not read the route of a bike ride', async () => {
  const getWorkoutRoutes = jest.fn();

  expect(await readSample({ workoutActivityType: 13, getWorkoutRoutes })).toBeUndefined();
  expect(getWorkoutRoutes).not.toHaveBeenCalled();
});

test('lists an indoor run with the distance of the watch', async () => {
  const workout = await readSample({
    metadata: { HKIndoorWorkout: true },
    totalDistance: { unit: 'meters', quantity: 4000 },
  });

  expect(workout).toMatchObject({ activity: 'indoorRun', reportedDistanceM: 4000, points: [] });
});

test.each([0, -1])('reads an accuracy of %p as unknown', async (accuracyM) => {
  const workout = await readSample({ getWorkoutRoutes: async () => [buildRoute(0, 0, accuracyM)] });

  expect(workout?.points).toEqual([{ timestampMs: WORKOUT_START_MS, lat: 52, lon: 5, accuracyM: null }]);
});

test('pairs a pause with the next resume', async () => {
  const workout = await readSample({ events: [buildEvent(resume, 160), buildEvent(pause, 100), buildEvent(lap, 120)] });

  expect(workout?.pauses).toEqual([buildWorkoutPause(100, 160)]);
});

test('ends an open pause with the workout', async () => {
  const workout = await readSample({ events: [buildEvent(pause, 2590)] });

  expect(workout?.pauses).toEqual([buildWorkoutPause(2590, 2600)]);
});

test('counts a motion pause that the duration excludes', async () => {
  const events = [buildEvent(motionPaused, 100), buildEvent(motionResumed, 140)];

  const workout = await readSample({ events, duration: { unit: 's', quantity: 2560.3 } });

  expect(workout?.pauses).toEqual([buildWorkoutPause(100, 140)]);
});

test('ignores a motion pause that did not stop the timer', async () => {
  const workout = await readSample({ events: [buildEvent(motionPaused, 100), buildEvent(motionResumed, 140)] });

  expect(workout?.pauses).toEqual([]);
});

test('importing and submitting a HealthKit workout with a two-part route gives a result with splits', async () => {
  mockQuery.mockResolvedValue([
    buildSample({ getWorkoutRoutes: async () => [buildRoute(1305, 2600), buildRoute(0, 1300)] }),
  ]);
  const environment = await createImportEnvironment();
  Object.assign(environment.adapters.healthStore, adapter);
  await renderApp(environment, 'ImportWorkout');

  await selectOption(/Fri 9 Oct · Outdoor run/);
  await pressButton('Submit to race');

  expect(await screen.findByText('Finished · Anywhere 10K')).toBeOnTheScreen();
  // Each kilometer takes 4:10, and truncating its two ends can move that by a second.
  expect(screen.getAllByLabelText(/^Km \d+, 4:(09|10|11) \/km$/)).toHaveLength(10);
});
