import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestExerciseRoute,
  requestPermission,
} from 'react-native-health-connect';

import { pressButton, renderApp, selectOption } from '../../../tests/renderApp';
import {
  buildWorkoutPause,
  buildWorkoutPoints,
  createImportEnvironment,
  getWorkoutTimeMs,
  WORKOUT_START_MS,
} from '../../../tests/workoutImport';
import { createHealthStoreAdapter } from './deviceHealthStore';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  openHealthConnectSettings: jest.fn(),
  readRecords: jest.fn(),
  requestExerciseRoute: jest.fn(),
  requestPermission: jest.fn(),
}));

const mockReadRecords = readRecords as jest.Mock;
const mockRequestRoute = requestExerciseRoute as jest.Mock;
const adapter = createHealthStoreAdapter();

function buildNativeError(code: string) {
  return Object.assign(new Error(`Rejected with code=${code}`), { code });
}

function buildInterval(startS: number, endS: number) {
  return {
    startTime: new Date(getWorkoutTimeMs(startS)).toISOString(),
    endTime: new Date(getWorkoutTimeMs(endS)).toISOString(),
  };
}

function buildLocations(endS: number, inMeters: number) {
  return buildWorkoutPoints(0, endS).map(({ timestampMs, lat, lon }) => ({
    time: new Date(timestampMs).toISOString(),
    latitude: lat,
    longitude: lon,
    horizontalAccuracy: { inMeters },
  }));
}

/** An outdoor run of 2,600 s, in the shape of ReactExerciseSessionRecord.kt. */
function buildSession(overrides = {}) {
  return {
    ...buildInterval(0, 2600),
    startZoneOffset: null,
    exerciseType: 56,
    segments: [],
    exerciseRoute: { type: 'NO_DATA', route: [] },
    metadata: { id: 'session-1' },
    ...overrides,
  };
}

function serveSession(overrides: object) {
  mockReadRecords.mockResolvedValue({ records: [buildSession(overrides)], pageToken: null });
}

async function readSession(overrides: object) {
  serveSession(overrides);
  return (await adapter.readWorkouts(0)).workouts[0];
}

async function renderImport() {
  const environment = await createImportEnvironment();
  Object.assign(environment.adapters.healthStore, adapter);
  await renderApp(environment, 'ImportWorkout');
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getSdkStatus).mockResolvedValue(3);
  jest.mocked(getGrantedPermissions).mockImplementation(async () => {
    if (jest.mocked(initialize).mock.calls.length === 0) throw buildNativeError('CLIENT_NOT_INITIALIZED');
    return [{ accessType: 'read', recordType: 'ExerciseSession' }];
  });
});

describe('access', () => {
  test('asks only to read exercise sessions', async () => {
    jest.mocked(getGrantedPermissions).mockResolvedValue([]);

    await adapter.requestAccess();

    expect(requestPermission).toHaveBeenCalledWith([{ accessType: 'read', recordType: 'ExerciseSession' }]);
  });

  test('shows no dialog once access is granted', async () => {
    await adapter.requestAccess();

    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('reports a refused permission without reading', async () => {
    jest.mocked(getGrantedPermissions).mockResolvedValue([]);

    expect(await adapter.readWorkouts(0)).toEqual({ access: 'denied', workouts: [] });
    expect(readRecords).not.toHaveBeenCalled();
  });

  test.each([
    [1, 'unsupported'],
    [2, 'installRequired'],
  ])('reports SDK status %p as %s without initializing', async (status, access) => {
    jest.mocked(getSdkStatus).mockResolvedValue(status);

    await adapter.requestAccess();

    expect(await adapter.readWorkouts(0)).toEqual({ access, workouts: [] });
    expect(initialize).not.toHaveBeenCalled();
  });

  test('is requested on the return from installing Health Connect', async () => {
    jest.mocked(getSdkStatus).mockResolvedValue(2);
    jest.mocked(getGrantedPermissions).mockResolvedValue([]);
    await renderImport();
    await screen.findByText('Get Health Connect');

    await act(async () => focusManager.setFocused(false));
    jest.mocked(getSdkStatus).mockResolvedValue(3);
    await act(async () => focusManager.setFocused(true));

    await screen.findByText('Allow access to workouts');
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('opens the settings of an installed Health Connect', async () => {
    await adapter.openHealthApp();

    expect(openHealthConnectSettings).toHaveBeenCalledTimes(1);
  });

  test('opens the store page of a missing or outdated Health Connect', async () => {
    jest.mocked(getSdkStatus).mockResolvedValue(2);

    await adapter.openHealthApp();

    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata',
    );
  });
});

describe('sessions', () => {
  test('reads every page', async () => {
    mockReadRecords.mockImplementation(async (_recordType, { pageToken = 'page-1' }) => ({
      records: [buildSession({ metadata: { id: `session-of-${pageToken}` } })],
      pageToken: pageToken === 'page-1' ? 'page-2' : '',
    }));

    const { workouts } = await adapter.readWorkouts(0);

    expect(workouts.map(({ id }) => id)).toEqual(['session-of-page-1', 'session-of-page-2']);
  });

  test('lists a treadmill run without a route', async () => {
    expect(await readSession({ exerciseType: 57 })).toMatchObject({ activity: 'indoorRun', points: [] });
  });

  test('omits a bike ride', async () => {
    expect(await readSession({ exerciseType: 8 })).toBeUndefined();
  });

  test('takes the UTC offset from the session', async () => {
    const workout = await readSession({ startZoneOffset: { id: '+05:30', totalSeconds: 19_800 } });

    expect(workout?.utcOffsetMinutes).toBe(330);
  });

  test('truncates nanoseconds to integer milliseconds', async () => {
    const workout = await readSession({ startTime: '2026-10-09T07:00:00.123456789Z' });

    expect(workout?.startedAtMs).toBe(WORKOUT_START_MS + 123);
  });

  test('counts a pause segment but not a rest segment', async () => {
    const segments = [
      { ...buildInterval(100, 160), segmentType: 39 },
      { ...buildInterval(400, 460), segmentType: 44 },
    ];

    expect((await readSession({ segments }))?.pauses).toEqual([buildWorkoutPause(100, 160)]);
  });
});

describe('routes', () => {
  test.each([
    [4.5, 4.5],
    [0, null],
  ])('reads an accuracy of %p m as %p', async (inMeters, accuracyM) => {
    const workout = await readSession({ exerciseRoute: { type: 'DATA', route: buildLocations(0, inMeters) } });

    expect(workout?.points).toEqual([{ timestampMs: WORKOUT_START_MS, lat: 52, lon: 5, accuracyM }]);
  });

  test('lists a withheld route without asking for it', async () => {
    const workout = await readSession({ exerciseRoute: { type: 'CONSENT_REQUIRED', route: [] } });

    expect(workout?.points).toBeNull();
    expect(requestExerciseRoute).not.toHaveBeenCalled();
  });

  test('resolves to null when the user refuses a route', async () => {
    mockRequestRoute.mockRejectedValue(buildNativeError('UNKNOWN_ERROR'));

    expect(await adapter.requestRoute('session-1')).toBeNull();
  });

  test('propagates any other failure of a route request', async () => {
    mockRequestRoute.mockRejectedValue(buildNativeError('CLIENT_NOT_INITIALIZED'));

    await expect(adapter.requestRoute('session-1')).rejects.toThrow('CLIENT_NOT_INITIALIZED');
  });
});

test('importing and submitting a Health Connect workout after route consent gives a result with splits', async () => {
  serveSession({ exerciseRoute: { type: 'CONSENT_REQUIRED', route: [] } });
  mockRequestRoute.mockResolvedValue(buildLocations(2600, 0));
  await renderImport();

  await selectOption(/Tap to allow access to this route/);
  await screen.findByRole('radio', { name: /Outdoor run/, checked: true });
  await pressButton('Submit to race');

  expect(await screen.findByText('Finished · Anywhere 10K')).toBeOnTheScreen();
  // Each kilometer takes 4:10, and truncating its two ends can move that by a second.
  expect(screen.getAllByLabelText(/^Km \d+, 4:(09|10|11) \/km$/)).toHaveLength(10);
});
