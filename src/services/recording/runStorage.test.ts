import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  createPhone,
  failStorageWrites,
  listRunStorageKeys,
  listUploadedTimesS,
  type Phone,
  RACE_TARGET,
  repairStorage,
} from '../../../tests/recordingEnvironment';
import {
  advanceClock,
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

  test('a race keeps uploading', async () => {
    await startRun(phone, RACE_TARGET);

    failStorageWrites();
    await moveRunner(phone, 61, 3);

    expect(phone.server.runs[0]?.points).toHaveLength(62);
  });

  test('after a kill, new points follow those that only the server has', async () => {
    await startRun(phone, RACE_TARGET);
    await moveRunner(phone, 11, 3);
    failStorageWrites();
    await moveRunner(phone, 50, 3);

    await phone.relaunchApp(0);
    await moveRunner(phone, 20, 3);
    await finishRun(phone);

    expect(listUploadedTimesS(phone)).toEqual([...Array(82).keys()]);
  });

  test('a pause that a kill would lose is not uploaded while it is open', async () => {
    await startRun(phone, RACE_TARGET);
    await moveRunner(phone, 11, 3);
    failStorageWrites();

    await phone.services.recorder.pauseRun();
    await moveRunner(phone, 20, 0);

    expect(phone.server.runs[0]?.pauseIntervals).toEqual([]);
  });

  test('an uploaded run whose end was never stored does not keep recording after a relaunch', async () => {
    await startRun(phone);
    await moveRunner(phone, 30, 3);
    failStorageWrites();
    jest.mocked(AsyncStorage.multiRemove).mockRejectedValue(new Error('database or disk is full'));
    await finishRun(phone);

    repairStorage();
    await phone.relaunchApp(600);
    await moveRunner(phone, 1, 0);

    expect(phone.adapters.location.store.getState().isRegistered).toBe(false);
    expect(await listRunStorageKeys()).toEqual([]);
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

  test('a missing chunk costs only its own 100 points', async () => {
    await startRun(phone);
    await moveRunner(phone, 349, 3);
    await AsyncStorage.removeItem(`run:v1:user-1:${phone.getState().activeRun?.id}:points:1`);

    await phone.relaunchApp(10);

    expect(phone.getState().activeRun?.distanceM).toBeCloseTo(744, 0);
  });

  test('a corrupt record leaves no track behind', async () => {
    await startRun(phone);
    await moveRunner(phone, 10, 3);
    await AsyncStorage.setItem(`run:v1:user-1:${phone.getState().activeRun?.id}:record`, '{"startedAt');

    await phone.relaunchApp(10);

    expect(await listRunStorageKeys()).toEqual([]);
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
