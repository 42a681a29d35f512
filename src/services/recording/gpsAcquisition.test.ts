import { locateOnCourse, TEST_TIME_MS } from '../../../tests/builders';
import { createPhone, type Phone, RACE_TARGET } from '../../../tests/recordingEnvironment';
import { flushPromises, moveRunner, startRun } from '../../../tests/runner';
import type { RunTarget } from '../../domain/runTarget';

let phone: Phone;

beforeEach(async () => {
  phone = await createPhone();
});

async function startAcquisition(target: RunTarget = { kind: 'free' }) {
  phone.services.gpsAcquisition.startAcquisition(target);
  await flushPromises();
}

test('is not ready with an accuracy above 30 m', async () => {
  phone.adapters.location.store.setState({ gpsQuality: 'weak' });

  await startAcquisition();

  expect(phone.getState().acquisition).toMatchObject({ accuracyM: 64, isReady: false });
});

test('becomes ready when the signal arrives, without registering for updates', async () => {
  phone.adapters.location.store.setState({ gpsQuality: 'none' });
  await startAcquisition();

  phone.adapters.location.store.setState({ gpsQuality: 'good' });
  await moveRunner(phone, 1, 0);

  expect(phone.getState().acquisition).toMatchObject({ accuracyM: 6, isReady: true });
  expect(phone.adapters.location.store.getState().isRegistered).toBe(false);
});

test('reports the distance to the start line of a live race', async () => {
  phone.adapters.location.store.setState({ position: locateOnCourse(120) });

  await startAcquisition(RACE_TARGET);

  expect(phone.getState().acquisition?.startLineDistanceM).toBeCloseTo(120, 1);
});

test('ignores a cached reading', async () => {
  const cachedFix = { ...locateOnCourse(0), timestampMs: TEST_TIME_MS - 600_000, accuracyM: 5, isMocked: false };
  jest.spyOn(phone.adapters.location, 'readFix').mockResolvedValue(cachedFix);

  await startAcquisition();
  await moveRunner(phone, 5, 0);

  expect(phone.getState().acquisition).toMatchObject({ accuracyM: null, isReady: false });
});

test('stops being ready 15 s after the last reading', async () => {
  await startAcquisition();

  phone.adapters.location.store.setState({ gpsQuality: 'none' });
  await moveRunner(phone, 15, 0);

  expect(phone.getState().acquisition).toMatchObject({ accuracyM: null, isReady: false });
});

test('takes no second reading while one is pending', async () => {
  const readFix = jest.spyOn(phone.adapters.location, 'readFix').mockReturnValue(new Promise(() => {}));

  await startAcquisition();
  await moveRunner(phone, 10, 0);

  expect(readFix).toHaveBeenCalledTimes(1);
});

test.each([
  { event: 'it is left', trigger: () => phone.services.gpsAcquisition.stopAcquisition() },
  { event: 'the run starts', trigger: () => startRun(phone) },
  {
    event: 'the app is in the background',
    trigger: () => phone.adapters.location.store.setState({ isInForeground: false }),
  },
])('takes no more readings once $event', async ({ trigger }) => {
  await startAcquisition();

  await trigger();
  await moveRunner(phone, 10, 0);

  expect(phone.adapters.location.store.getState().readingCount).toBe(1);
});
