import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  createPhone,
  listRunStorageKeys,
  type Phone,
  RACE_TARGET,
  repairStorage,
} from '../../../tests/recordingEnvironment';
import {
  buildRaceProgress,
  collectFixes,
  finishAndSummarize,
  finishRun,
  flushPromises,
  moveRunner,
  runDistance,
  startRun,
  takeStep,
} from '../../../tests/runner';

const HOUR_S = 3600;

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

  test('fixes that the system held until the app was opened fill the gap', async () => {
    phone.adapters.connectivity.setOnline(false);
    await startRun(phone);
    await moveRunner(phone, 60, 3);
    const heldFixes = collectFixes(phone, 600, 3);

    await phone.relaunchApp(0);
    await Promise.all(heldFixes.map((fix) => phone.adapters.location.deliverFixes([fix])));

    expect(await finishAndSummarize(phone)).toMatchObject({ movingTimeS: 660, distanceM: expect.closeTo(1980, 0) });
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

  test('an unanswered permission dialog does not block fixes', async () => {
    await startRun(phone);
    await moveRunner(phone, 10, 3);
    phone.adapters.location.store.setState({ isInForeground: false });
    await phone.relaunchApp(0);
    jest.spyOn(phone.adapters.location, 'startUpdates').mockRejectedValueOnce(new Error('Not authorized'));
    jest.spyOn(phone.adapters.location, 'requestForegroundPermission').mockReturnValue(new Promise(() => {}));
    phone.adapters.location.store.setState({ isInForeground: true });
    await flushPromises();

    void phone.adapters.location.deliverFixes(takeStep(phone, 3));
    await phone.services.session.restoreSession();
    await flushPromises();

    expect(phone.getState().activeRun?.distanceM).toBeCloseTo(33, 0);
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
