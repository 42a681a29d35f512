import { buildProfile, locateOnCourse, TEST_TIME_MS } from '../../../tests/builders';
import { createPhone, type Phone } from '../../../tests/recordingEnvironment';
import {
  advanceClock,
  collectFixes,
  finishAndSummarize,
  finishRun,
  moveRunner,
  runDistance,
  startRun,
  takeStep,
} from '../../../tests/runner';
import { formatDistanceValue, formatPaceValue } from '../../domain/format';

let phone: Phone;

// Offline, a finished run stays on the phone with the phone's own figures.
beforeEach(async () => {
  phone = await createPhone();
  phone.adapters.connectivity.setOnline(false);
});

describe('starting and stopping', () => {
  test('registers for location only while recording or paused', async () => {
    const isRegistered = () => phone.adapters.location.store.getState().isRegistered;
    const registrations = [isRegistered()];

    await startRun(phone);
    registrations.push(isRegistered());
    await phone.services.recorder.pauseRun();
    registrations.push(isRegistered());
    await finishRun(phone);
    registrations.push(isRegistered());

    expect(registrations).toEqual([false, true, true, false]);
  });

  test('refuses to start without consent', async () => {
    await expect(startRun(phone, { kind: 'free' }, buildProfile({ consentAt: null }))).rejects.toThrow('consent');

    expect(phone.adapters.location.store.getState().isRegistered).toBe(false);
  });

  test('creates no run when location updates cannot start', async () => {
    jest.spyOn(phone.adapters.location, 'startUpdates').mockRejectedValue(new Error('Not authorized'));

    await expect(startRun(phone)).rejects.toThrow('Not authorized');

    expect(phone.getState().activeRun).toBeNull();
  });

  test('starts one run for two taps on Start', async () => {
    await Promise.all([startRun(phone), startRun(phone)]);
    await finishRun(phone);

    expect(phone.getState()).toMatchObject({ activeRun: null, unsentRuns: [{}] });
  });

  test('finishRun resolves to null without a run', async () => {
    expect(await phone.services.recorder.finishRun()).toBeNull();
  });
});

describe('distance and pace', () => {
  test('updates distance within the first 10 m, while pace reads "--"', async () => {
    await startRun(phone);

    await runDistance(phone, 10);

    const run = phone.getState().activeRun!;
    expect(formatDistanceValue(run.distanceM, 'km')).toBe('0.01');
    expect(formatPaceValue(run.currentPaceSPerKm, 'km')).toBe('--');
  });

  test('takes current pace from the last 200 m', async () => {
    await startRun(phone);

    await runDistance(phone, 400, 360);
    await runDistance(phone, 225, 240);

    expect(formatPaceValue(phone.getState().activeRun?.currentPaceSPerKm, 'km')).toBe('4:00');
  });

  test('measures 1 km after a first fix that is 2 km away', async () => {
    await phone.services.recorder.startRun(buildProfile(), { kind: 'free' });
    const falseFix = { ...locateOnCourse(-2000), timestampMs: TEST_TIME_MS, accuracyM: 10, isMocked: false };

    await phone.adapters.location.deliverFixes([falseFix]);
    await moveRunner(phone, 1, 0);
    await runDistance(phone, 1000);

    expect(formatDistanceValue((await finishAndSummarize(phone)).distanceM, 'km')).toBe('1.00');
  });

  test.each([0, 10])(
    'a fix at 0, 0 between a gap and %d more fixes is not measured or drawn',
    async (laterFixCount) => {
      await startRun(phone);
      await runDistance(phone, 500);
      await advanceClock(phone, 60);

      await phone.adapters.location.deliverFixes(takeStep(phone, 0).map((fix) => ({ ...fix, lat: 0, lon: 0 })));
      await moveRunner(phone, laterFixCount, 0);

      const { distanceM, segments } = await finishAndSummarize(phone);
      expect(formatDistanceValue(distanceM, 'km')).toBe('0.50');
      expect(new Set(segments.flat().map((point) => point.lon))).toEqual(new Set([5]));
    },
  );

  test('adds no distance while the signal is too weak', async () => {
    await startRun(phone);
    await runDistance(phone, 100);

    phone.adapters.location.store.setState({ gpsQuality: 'weak' });
    await runDistance(phone, 200);

    expect(phone.getState().activeRun).toMatchObject({ distanceM: expect.closeTo(100, 0), accuracyM: 64 });
  });
});

describe('pauses', () => {
  test('excludes a pause of 2 minutes from moving time', async () => {
    await startRun(phone);
    await moveRunner(phone, 60, 3);

    await phone.services.recorder.pauseRun();
    await moveRunner(phone, 120, 0);
    await phone.services.recorder.resumeRun();
    await moveRunner(phone, 30, 3);

    expect((await finishAndSummarize(phone)).movingTimeS).toBe(90);
  });

  test('leaves out the distance moved during a pause, and draws two lines', async () => {
    await startRun(phone);
    await runDistance(phone, 500);

    await phone.services.recorder.pauseRun();
    await runDistance(phone, 300);
    await phone.services.recorder.resumeRun();
    await runDistance(phone, 500);

    const { distanceM, segments } = await finishAndSummarize(phone);
    expect(formatDistanceValue(distanceM, 'km')).toBe('1.00');
    expect(segments).toHaveLength(2);
  });

  test('a run that is finished while paused keeps the moving time of the pause’s start', async () => {
    await startRun(phone);
    await moveRunner(phone, 45, 3);

    await phone.services.recorder.pauseRun();
    await moveRunner(phone, 30, 0);

    expect((await finishAndSummarize(phone)).movingTimeS).toBe(45);
  });
});

describe('delivery of fixes', () => {
  test('180 fixes in one late callback get splits and pauses from their timestamps', async () => {
    await startRun(phone);
    await moveRunner(phone, 200, 3.9);

    const fixes = collectFixes(phone, 30, 3.9);
    await phone.services.recorder.pauseRun();
    fixes.push(...collectFixes(phone, 60, 1));
    await phone.services.recorder.resumeRun();
    fixes.push(...collectFixes(phone, 90, 3.9));
    await advanceClock(phone, 20);
    await phone.adapters.location.deliverFixes(fixes);

    expect(await finishAndSummarize(phone)).toMatchObject({
      distanceM: expect.closeTo(1248, 0),
      movingTimeS: 340,
      segments: { length: 2 },
      kmSplits: [{ distanceM: 1000, durationS: 256 }, {}],
    });
  });

  test('sorts a batch and ignores repeated fixes', async () => {
    await startRun(phone);
    const fixes = collectFixes(phone, 10, 3);

    await phone.adapters.location.deliverFixes([...fixes].reverse());
    await phone.adapters.location.deliverFixes(fixes);

    expect(phone.getState().activeRun?.distanceM).toBeCloseTo(30, 1);
  });

  test('ignores a cached fix from before the start', async () => {
    await phone.services.recorder.startRun(buildProfile(), { kind: 'free' });
    const cachedFix = { ...locateOnCourse(-40), timestampMs: TEST_TIME_MS - 20_000, accuracyM: 5, isMocked: false };

    await phone.adapters.location.deliverFixes([cachedFix]);
    await moveRunner(phone, 11, 3);

    expect(await finishAndSummarize(phone)).toMatchObject({ distanceM: expect.closeTo(30, 1), movingTimeS: 11 });
  });

  test('keeps recording after a fix with a timestamp in the future', async () => {
    await startRun(phone);
    await moveRunner(phone, 10, 3);

    const futureFixes = takeStep(phone, 3).map((fix) => ({ ...fix, timestampMs: fix.timestampMs + 86_400_000 }));
    await phone.adapters.location.deliverFixes(futureFixes);
    await moveRunner(phone, 9, 3);

    expect(await finishAndSummarize(phone)).toMatchObject({ distanceM: expect.closeTo(60, 1), movingTimeS: 20 });
  });
});
