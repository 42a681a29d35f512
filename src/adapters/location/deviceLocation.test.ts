import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, type AppStateStatus, Platform } from 'react-native';

import { createLocationAdapter } from './deviceLocation';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

// The native defaults, which differ from the documented ones in pausesUpdatesAutomatically.
const NATIVE_DEFAULTS = {
  accuracy: Location.Accuracy.Balanced,
  distanceInterval: 100,
  pausesUpdatesAutomatically: true,
};

const registrations = new Map<string, Location.LocationTaskOptions>();
const adapter = createLocationAdapter();

function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
}

beforeEach(() => {
  jest.clearAllMocks();
  registrations.clear();
  setAppState('active');
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(buildLocation(8));
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockImplementation(async (name) => registrations.has(name));
  jest.mocked(Location.startLocationUpdatesAsync).mockImplementation(async (name, options) => {
    if (Platform.OS === 'android' && options?.foregroundService && AppState.currentState !== 'active') {
      throw new Error('Foreground service cannot be started when the application is in the background');
    }
    registrations.set(name, { ...NATIVE_DEFAULTS, ...options });
  });
  jest.mocked(Location.stopLocationUpdatesAsync).mockImplementation(async (name) => {
    if (!registrations.delete(name)) throw new Error(`Task '${name}' not found`);
  });
});

function buildLocation(accuracy: number | null, fields: Partial<Location.LocationObject> = {}) {
  return {
    timestamp: 1_791_619_800_000,
    coords: { latitude: 52, longitude: 5, accuracy },
    ...fields,
  } as Location.LocationObject;
}

/** Runs the task's executor, and returns the fixes that its handler received. */
async function emitTaskEvent(data: unknown, error: { code: number; message: string } | null = null) {
  const handler = jest.fn();
  adapter.setFixHandler(handler);
  const [taskName, executor] = jest.mocked(defineTask).mock.lastCall!;
  await executor({ data, error, executionInfo: { eventId: 'event-1', taskName } });
  return handler.mock.lastCall[0];
}

test('registers for a fix a second at the highest accuracy, without automatic pauses', async () => {
  await adapter.startUpdates();

  expect(registrations.get('run-location')).toMatchObject({
    accuracy: Location.Accuracy.BestForNavigation,
    activityType: Location.ActivityType.Fitness,
    timeInterval: 1000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    deferredUpdatesInterval: Platform.select({ android: 3000, ios: 0 }),
  });
});

test('keeps the service running after the app is swiped away', async () => {
  await adapter.startUpdates();

  expect(registrations.get('run-location')?.foregroundService).toMatchObject({
    notificationTitle: 'Chipless is timing your run',
    killServiceOnDestroy: false,
  });
});

test('defines the task that it registers', async () => {
  adapter.setFixHandler(jest.fn());

  expect(defineTask).toHaveBeenCalledWith('run-location', expect.any(Function));
});

test('starts only once the app is active again after a dialog', async () => {
  setAppState('background');

  const start = adapter.startUpdates();
  await Promise.resolve();
  expect(registrations.size).toBe(0);

  setAppState('active');
  await start;
  expect(registrations.size).toBe(1);
});

test('stopping twice does not throw', async () => {
  await adapter.startUpdates();

  await adapter.stopUpdates();
  await adapter.stopUpdates();

  expect(registrations.size).toBe(0);
});

test('rounds a fractional timestamp', async () => {
  expect(await emitTaskEvent({ locations: [buildLocation(4.7, { timestamp: 1_791_619_800_000.62 })] })).toEqual([
    { timestampMs: 1_791_619_800_001, lat: 52, lon: 5, accuracyM: 4.7, isMocked: false },
  ]);
});

test('corrects a date that a GPS week rollover moved 1,024 weeks back', async () => {
  const [fix] = await emitTaskEvent({
    locations: [buildLocation(5, { timestamp: Date.parse('2007-02-24T08:10:00Z') })],
  });

  expect(new Date(fix.timestampMs).toISOString()).toBe('2026-10-10T08:10:00.000Z');
});

test('keeps the flag of a mock location', async () => {
  expect(await emitTaskEvent({ locations: [buildLocation(5, { mocked: true })] })).toMatchObject([{ isMocked: true }]);
});

test.each([-1, 0, null])('treats an accuracy of %s as unknown', async (accuracy) => {
  expect(await emitTaskEvent({ locations: [buildLocation(accuracy)] })).toMatchObject([{ accuracyM: null }]);
});

test.each([null, {}])('treats an error event with the data %j as an empty batch', async (data) => {
  expect(await emitTaskEvent(data, { code: 0, message: 'kCLErrorLocationUnknown' })).toEqual([]);
});

test('takes a single reading without registering for updates', async () => {
  expect(await adapter.readFix()).toMatchObject({ accuracyM: 8 });
  expect(registrations.size).toBe(0);
});

test('asks a single reading for an accuracy that iOS can reach before its timeout', async () => {
  await adapter.readFix();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ accuracy: Location.Accuracy.High }),
  );
});

test('reports that fixes use the device clock on iOS only', () => {
  expect(adapter.usesDeviceClock).toBe(Platform.select({ ios: true, android: false }));
});

test.each([
  { granted: true, android: 'fine', ios: 'full', expected: 'precise' },
  { granted: true, android: 'coarse', ios: 'reduced', expected: 'approximate' },
  { granted: false, android: 'none', ios: 'full', expected: 'denied' },
])('reports the foreground permission as $expected', async ({ granted, android, ios, expected }) => {
  const response = { granted, [Platform.OS]: { accuracy: Platform.select({ android, ios }) } };
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(response as never);

  expect(await adapter.requestForegroundPermission()).toBe(expected);
});
