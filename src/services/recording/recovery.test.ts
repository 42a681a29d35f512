import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  createPhone,
  failStorageWrites,
  listRunStorageKeys,
  type Phone,
  RACE_TARGET,
  repairStorage,
} from '../../../tests/recordingEnvironment';
import {
  advanceClock,
  buildRaceProgress,
  collectFixes,
  finishRun,
  flushPromises,
  moveRunner,
  runDistance,
  startRun,
} from '../../../tests/runner';

const HOUR_S = 3600;
const DAY_S = 24 * HOUR_S;

let phone: Phone;

beforeEach(async () => {
  phone = await createPhone();
});

describe('after the process is killed', () => {
  test('the same run continues with its 2 km', async () => {
    await startRun(phone);
    await runDistance(phone, 2000);
    const { id } = phone.getState().activeRun!;

    await phone.relaunchApp(40);
    await moveRunner(phone, 1, 0);
    await runDistance(phone, 100);

    expect(phone.getState().activeRun).toMatchObject({ id, distanceM: expect.closeTo(2100, 0) });
  });

  test('a paused run is still paused', async () => {
    await startRun(phone);
    await phone.services.recorder.pauseRun();

    await phone.relaunchApp(40);

    expect(phone.getState().activeRun?.isPaused).toBe(true);
  });

  test('the race and its passages are known offline', async () => {
    phone.server.raceProgress = buildRaceProgress({ passageTimesS: [0, 300] });
    await startRun(phone, RACE_TARGET);
    await runDistance(phone, 100);
    phone.adapters.connectivity.setOnline(false);

    await phone.relaunchApp(40);

    expect(phone.getState().activeRun).toMatchObject({ target: RACE_TARGET, standing: { passageTimesS: [0, 300] } });
  });

  test('a background launch records and uploads with no session restored and no timer', async () => {
    await startRun(phone, RACE_TARGET);
    await moveRunner(phone, 5, 3);
    phone.adapters.location.store.setState({ isInForeground: false });

    await phone.relaunchApp(10);
    jest.spyOn(phone.adapters.clock, 'scheduleCallback').mockReturnValue(() => {});
    await moveRunner(phone, 20, 3);

    expect(phone.server.runs[0]?.points).toHaveLength(26);
  });

  test('a return to the foreground renews the location registration', async () => {
    await startRun(phone);
    phone.adapters.location.store.setState({ isInForeground: false, isRegistered: false });
    await phone.relaunchApp(10);

    phone.adapters.location.store.setState({ isInForeground: true });
    await flushPromises();

    expect(phone.adapters.location.store.getState().isRegistered).toBe(true);
  });

  test('a one-time location permission is requested again', async () => {
    await startRun(phone);
    phone.adapters.location.store.setState({ isInForeground: false, isRegistered: false });
    await phone.relaunchApp(10);
    jest.spyOn(phone.adapters.location, 'startUpdates').mockRejectedValueOnce(new Error('Not authorized'));

    phone.adapters.location.store.setState({ isInForeground: true });
    await flushPromises();

    expect(phone.adapters.location.store.getState()).toMatchObject({ permissionRequestCount: 1, isRegistered: true });
  });

  test('a launch without a run stops location updates and removes the notification', async () => {
    phone.adapters.location.store.setState({ isRegistered: true });
    phone.adapters.runNotification.store.setState({ content: { title: 'Recording your run', body: '0:10' } });

    await phone.relaunchApp(10);

    expect(phone.adapters.location.store.getState().isRegistered).toBe(false);
    expect(phone.adapters.runNotification.store.getState().content).toBeNull();
  });

  test('a run with no point for 12 hours ends at its last point', async () => {
    await startRun(phone);
    await moveRunner(phone, 90, 3);

    await phone.relaunchApp(12 * HOUR_S);

    expect(phone.server.runs[0]?.endedAt).toBe('2026-10-10T08:11:30.000Z');
    expect(phone.adapters.location.store.getState().isRegistered).toBe(false);
  });

  test('what an interrupted deletion left is removed', async () => {
    await startRun(phone);
    await runDistance(phone, 100);
    jest.mocked(AsyncStorage.removeItem).mockImplementationOnce(async (key) => {
      await AsyncStorage.multiRemove([key]);
      jest.mocked(AsyncStorage.multiRemove).mockRejectedValue(new Error('killed'));
    });
    await finishRun(phone);
    expect(await listRunStorageKeys()).toHaveLength(2);

    repairStorage();
    await phone.relaunchApp(10);

    expect(await listRunStorageKeys()).toEqual([]);
  });
});

describe('when writes fail', () => {
  test('recording continues and the store reports the error', async () => {
    await startRun(phone);

    failStorageWrites();
    await runDistance(phone, 500);

    expect(phone.getState()).toMatchObject({ hasStorageError: true, activeRun: { distanceM: expect.closeTo(500, 0) } });
  });

  test('the points held in memory are written once storage works again', async () => {
    await startRun(phone);
    failStorageWrites();
    await runDistance(phone, 500);

    repairStorage();
    await moveRunner(phone, 1, 0);
    await phone.relaunchApp(10);

    expect(phone.getState()).toMatchObject({
      hasStorageError: false,
      activeRun: { distanceM: expect.closeTo(500, 0) },
    });
  });

  test('a finished run uploads from memory', async () => {
    failStorageWrites();
    await startRun(phone);
    await moveRunner(phone, 150, 3);

    await finishRun(phone);

    expect(phone.server.runs).toMatchObject([{ state: 'finished', points: { length: 151 } }]);
  });

  test('a finished run that cannot upload is written later', async () => {
    await startRun(phone);
    await runDistance(phone, 100);
    await phone.services.session.endSession();
    failStorageWrites();
    await finishRun(phone);

    repairStorage();
    await advanceClock(phone, 5);

    expect(phone.getState().hasStorageError).toBe(false);
  });
});

describe('when storage cannot be read', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.warn).mockRestore());

  test('location stays registered and the fixes are kept', async () => {
    await startRun(phone);
    await runDistance(phone, 100);
    phone.adapters.location.store.setState({ isInForeground: false });

    jest.mocked(AsyncStorage.getItem).mockRejectedValue(new Error('database is locked'));
    await phone.relaunchApp(0);
    await runDistance(phone, 200);
    repairStorage();
    await runDistance(phone, 100);
    await phone.services.session.restoreSession();

    expect(phone.getState().activeRun?.distanceM).toBeCloseTo(400, 0);
  });

  test('a corrupt chunk costs only its own 100 points', async () => {
    await startRun(phone);
    await moveRunner(phone, 299, 3);
    await AsyncStorage.setItem(`run:v1:user-1:${phone.getState().activeRun?.id}:points:1`, '[[100000,52.0');

    await phone.relaunchApp(10);

    expect(phone.getState().activeRun?.distanceM).toBeCloseTo(594, 0);
  });
});

describe('storage use', () => {
  test('a fix rewrites only the last chunk', async () => {
    await startRun(phone, RACE_TARGET);
    await moveRunner(phone, 104, 3);
    jest.mocked(AsyncStorage.setItem).mockClear();

    await moveRunner(phone, 1, 3);

    expect(jest.mocked(AsyncStorage.setItem).mock.calls).toEqual([
      [expect.stringMatching(/:points:1$/), expect.any(String)],
    ]);
  });

  test('six hours offline upload in full from storage that cannot read a value over 2 MB', async () => {
    jest.mocked(AsyncStorage.getItem).mockImplementation(async (key) => {
      const value = (await AsyncStorage.multiGet([key]))[0]?.[1] ?? null;
      if (value && value.length > 2 * 1024 * 1024) throw new Error('Row too big to fit into CursorWindow');
      return value;
    });
    phone.adapters.connectivity.setOnline(false);
    await startRun(phone);
    for (let second = 0; second < 6 * HOUR_S; second += 10) {
      await phone.adapters.location.deliverFixes(collectFixes(phone, 10, 3));
    }
    await finishRun(phone);

    await phone.relaunchApp(60);
    phone.adapters.connectivity.setOnline(true);
    await flushPromises();

    expect(phone.server.runs[0]?.points.length).toBe(21_601);
    expect(await listRunStorageKeys()).toEqual([]);
  });

  test('an unsent run loses its points after 90 days and keeps its figures', async () => {
    phone.adapters.connectivity.setOnline(false);
    await startRun(phone);
    await runDistance(phone, 1000);
    await finishRun(phone);

    await phone.relaunchApp(91 * DAY_S);
    await phone.relaunchApp(10);

    expect(phone.getState().unsentRuns).toMatchObject([
      { summary: { isTrackExpired: true, segments: [], movingTimeS: 300, distanceM: expect.closeTo(1000, 0) } },
    ]);
    expect(await listRunStorageKeys()).not.toContainEqual(expect.stringContaining(':points:'));
  });
});
