import { buildRace } from '../../../tests/builders';
import { createPhone, type Phone } from '../../../tests/recordingEnvironment';
import { advanceClock, finishAndSummarize, flushPromises, moveRunner, startRun } from '../../../tests/runner';
import { getAcquisitionState } from '../../domain/acquisitionState';
import { buildRaceTarget, type RunTarget } from '../../domain/runTarget';

let phone: Phone;

beforeEach(async () => {
  phone = await createPhone();
  phone.adapters.connectivity.setOnline(false);
});

async function acquireGps(target: RunTarget = { kind: 'free' }) {
  phone.services.gpsAcquisition.startAcquisition(target);
  await flushPromises();
  await moveRunner(phone, 2, 0);
}

describe.each([
  { clockOffsetMs: 300_000, startedAt: '2026-10-10T08:15:02.000Z' },
  { clockOffsetMs: -300_000, startedAt: '2026-10-10T08:05:02.000Z' },
])('with the clock of the fixes $clockOffsetMs ms from the device clock', ({ clockOffsetMs, startedAt }) => {
  async function runWithPause() {
    await moveRunner(phone, 60, 3);
    await phone.services.recorder.pauseRun();
    await moveRunner(phone, 40, 1);
    await phone.services.recorder.resumeRun();
    await moveRunner(phone, 60, 3);
    return finishAndSummarize(phone);
  }

  test('moving time is right after GPS acquisition', async () => {
    phone.adapters.location.store.setState({ clockOffsetMs });
    await acquireGps();

    await startRun(phone);

    expect(await runWithPause()).toMatchObject({ startedAt, movingTimeS: 120, distanceM: expect.closeTo(360, 1) });
  });

  test('moving time is right after "Start anyway"', async () => {
    phone.adapters.location.store.setState({ clockOffsetMs });
    await advanceClock(phone, 2);

    await startRun(phone);

    expect(await runWithPause()).toMatchObject({ startedAt, movingTimeS: 120, distanceM: expect.closeTo(360, 1) });
  });

  test('moving time is right when the device clock is corrected in mid-run', async () => {
    phone.adapters.location.store.setState({ clockOffsetMs });
    await advanceClock(phone, 2);
    await startRun(phone);
    await moveRunner(phone, 30, 3);

    phone.adapters.clock.setTimeMs(phone.adapters.clock.getTimeMs() + clockOffsetMs);
    phone.adapters.location.store.setState({ clockOffsetMs: 0 });

    expect(await runWithPause()).toMatchObject({ startedAt, movingTimeS: 150, distanceM: expect.closeTo(450, 1) });
  });
});

test.each([
  { cause: 'each reading was 9 s old', acquisitionOffsetMs: -9000, runOffsetMs: 0 },
  { cause: 'the fixes are 5 minutes behind after all', acquisitionOffsetMs: -300_000, runOffsetMs: -300_000 },
])(
  'where fixes use the device clock, moving time is right when $cause',
  async ({ acquisitionOffsetMs, runOffsetMs }) => {
    const { location } = phone.adapters;
    location.usesDeviceClock = true;
    location.store.setState({ clockOffsetMs: acquisitionOffsetMs });
    await acquireGps();

    location.store.setState({ clockOffsetMs: runOffsetMs });
    await startRun(phone);
    await moveRunner(phone, 60, 3);

    expect((await finishAndSummarize(phone)).movingTimeS).toBe(60);
  },
);

test('a race can start on time when the device clock is 5 minutes slow', async () => {
  phone.adapters.location.store.setState({ clockOffsetMs: 300_000 });

  await acquireGps(buildRaceTarget(buildRace({ windowStart: '2026-10-10T08:15:00Z' }), 27));

  expect(getAcquisitionState(phone.getState().acquisition!, phone.adapters.clock.getTimeMs())).toBe('ready');
});

describe('when the clock that stamps the fixes is set back by an hour', () => {
  beforeEach(async () => {
    await startRun(phone);
    await moveRunner(phone, 60, 3);
    await advanceClock(phone, -3600);
  });

  test('distance and moving time continue', async () => {
    await moveRunner(phone, 60, 3);

    expect(await finishAndSummarize(phone)).toMatchObject({ movingTimeS: 120, distanceM: expect.closeTo(360, 1) });
  });

  test('the correction outlasts a kill', async () => {
    await moveRunner(phone, 30, 3);

    await phone.relaunchApp(0);
    await moveRunner(phone, 30, 3);

    expect(await finishAndSummarize(phone)).toMatchObject({ movingTimeS: 120, distanceM: expect.closeTo(360, 1) });
  });
});
