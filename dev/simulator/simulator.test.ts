import { buildProfile, buildRace, locateOnCourse, TEST_TIME_MS } from '../../tests/builders';
import { createPhone, RACE_TARGET } from '../../tests/recordingEnvironment';
import { finishRun, flushPromises } from '../../tests/runner';
import { buildRaceTarget, type RunTarget } from '../../src/domain/runTarget';
import { createSimulator } from './simulator';
import type { RunnerSpeed } from './types';

async function startSimulation(target: RunTarget, speed: RunnerSpeed) {
  const phone = await createPhone();
  const simulator = createSimulator(phone.adapters, phone.services.runStore, speed);
  let realTimeMs = TEST_TIME_MS;

  async function passRealTime(durationS: number) {
    for (let tick = 0; tick < durationS * 5; tick++) await simulator.advanceTo((realTimeMs += 200));
    await flushPromises();
  }

  await flushPromises();
  phone.services.gpsAcquisition.startAcquisition(target);
  await phone.services.recorder.startRun(buildProfile(), target);
  return { phone, simulator, passRealTime, getRun: () => phone.getState().activeRun! };
}

test('fast-forward covers a 5 km race in a minute, at a pace near 5:00', async () => {
  const { passRealTime, getRun } = await startSimulation(RACE_TARGET, 'fast');

  await passRealTime(60);

  expect(getRun().position?.lat).toBeCloseTo(locateOnCourse(5000).lat, 4);
  expect(getRun().lastPointTimeMs / 60_000).toBeCloseTo(24.5, 0);
});

test('the runner covers every lap and stops at the finish line', async () => {
  const outline = [locateOnCourse(0), locateOnCourse(500), locateOnCourse(0)];
  const race = buildRace({ course: { fileName: 'laps.gpx', pointCount: 3, lapCount: 5, isLoop: true, outline } });
  const { simulator, getRun } = await startSimulation(buildRaceTarget(race, 27), 'still');

  await simulator.runDistance(9000, 300);

  expect(getRun().distanceM / 1000).toBeCloseTo(5, 1);
});

test('the runner stands still while paused', async () => {
  const { phone, passRealTime } = await startSimulation({ kind: 'free' }, 'fast');
  await passRealTime(2);
  await phone.services.recorder.pauseRun();
  const { position } = phone.adapters.location.store.getState();

  await passRealTime(10);

  expect(phone.adapters.location.store.getState().position).toEqual(position);
});

test('the device clock returns to real time after a run', async () => {
  const { phone, passRealTime } = await startSimulation({ kind: 'free' }, 'fast');
  await passRealTime(10);

  await finishRun(phone);

  expect(phone.adapters.clock.getTimeMs()).toBe(TEST_TIME_MS + 10_000);
});
