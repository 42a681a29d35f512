import { buildProfile } from '../../../tests/builders';
import { createPhone, type Phone } from '../../../tests/recordingEnvironment';
import { advanceClock, finishRun, flushPromises, moveRunner, runDistance, startRun } from '../../../tests/runner';

let phone: Phone;

beforeEach(async () => {
  phone = await createPhone();
});

function getNotification() {
  return phone.adapters.runNotification.store.getState().content;
}

test('500 m with the screen locked are recorded without a timer, and the notification shows them', async () => {
  await startRun(phone);
  jest.spyOn(phone.adapters.clock, 'scheduleCallback').mockReturnValue(() => {});

  phone.adapters.location.store.setState({ isInForeground: false });
  await runDistance(phone, 500);
  expect(getNotification()).toEqual({ title: 'Recording your run', body: '2:30 · 0.50 km' });

  phone.adapters.location.store.setState({ isInForeground: true });
  await flushPromises();
  expect(phone.getState().activeRun?.distanceM).toBeCloseTo(500, 0);
});

test('shows the distance in the runner’s units', async () => {
  await startRun(phone, { kind: 'free' }, buildProfile({ units: 'mi' }));

  await runDistance(phone, 500);

  expect(getNotification()?.body).toBe('2:30 · 0.31 mi');
});

test('waits for the platform’s interval between routine updates', async () => {
  phone.adapters.runNotification.updateIntervalMs = 30_000;
  await startRun(phone);

  await moveRunner(phone, 59, 3.5);

  expect(getNotification()?.body).toBe('0:30 · 0.10 km');
});

test('shows a pause at once', async () => {
  phone.adapters.runNotification.updateIntervalMs = 30_000;
  await startRun(phone);

  await phone.services.recorder.pauseRun();
  await flushPromises();

  expect(getNotification()?.title).toBe('Run paused');
});

test('keeps counting, and reports the loss, while no fix arrives', async () => {
  await startRun(phone);
  phone.adapters.location.store.setState({ gpsQuality: 'none' });

  await moveRunner(phone, 40, 3);

  expect(getNotification()).toEqual({ title: 'GPS signal lost', body: '0:40 · 0.00 km' });
});

test('is removed on Finish', async () => {
  await startRun(phone);

  await finishRun(phone);

  expect(getNotification()).toBeNull();
});

test('removes an update that the system posts after Finish', async () => {
  await startRun(phone);
  const content = getNotification();
  await finishRun(phone);

  phone.adapters.runNotification.store.setState({ content });
  await advanceClock(phone, 2);

  expect(getNotification()).toBeNull();
});
