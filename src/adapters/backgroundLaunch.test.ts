/** Loads the production entry with its device adapters, as a launch by the location task does. */

import { defineTask } from 'expo-task-manager';

import { locateOnCourse, TEST_TIME_MS } from '../../tests/builders';
import { createPhone } from '../../tests/recordingEnvironment';
import { moveRunner, startRun } from '../../tests/runner';
import { readRuns } from '../services/recording/runStorage';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
// As on an iPhone before its first unlock. Without a token, no request is sent.
jest.mock('expo-secure-store', () => ({
  getItemAsync: () => Promise.reject(new Error('User interaction is not allowed')),
}));
jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: () => 'chipless://' }));
jest.mock('expo-notifications', () => ({ scheduleNotificationAsync: jest.fn(), setNotificationHandler: jest.fn() }));
// A launch calls none of these, and each needs its native module on import.
jest.mock('@kingstinct/react-native-healthkit', () => ({ WorkoutActivityType: {} }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-media-library', () => ({}));
jest.mock('react-native-maps', () => ({}));

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://chipless.example';
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.useFakeTimers({ now: TEST_TIME_MS + 40_000 });
});

test('a fix is appended to the stored run with no component, no timer and an unreadable secure store', async () => {
  const killedProcess = await createPhone();
  await startRun(killedProcess);
  await moveRunner(killedProcess, 2, 3);
  const { lat, lon } = locateOnCourse(120);
  const location = { timestamp: TEST_TIME_MS + 40_000, coords: { latitude: lat, longitude: lon, accuracy: 5 } };

  jest.requireActual('../../index');
  const [taskName, executor] = jest.mocked(defineTask).mock.lastCall!;
  await executor({ data: { locations: [location] }, error: null, executionInfo: { eventId: 'event-1', taskName } });

  const [run] = await readRuns();
  expect(run?.points.map((point) => point.timeMs)).toEqual([0, 1000, 2000, 40_000]);
});
