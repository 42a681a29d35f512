import { ApiRefusal } from '../../../dev/inMemoryApi/inMemoryApi';
import {
  createPhone,
  listUploadedTimesS,
  type NetworkFault,
  type Phone,
  RACE_TARGET,
  recordOfflineRun,
  setOnline,
} from '../../../tests/recordingEnvironment';
import { advanceClock, finishRun, moveRunner, runDistance, startRun } from '../../../tests/runner';
import type { FinishRunData, UploadPointsData, UploadStatus } from '../../api/generated';

let phone: Phone;

beforeEach(async () => {
  phone = await createPhone();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => jest.mocked(console.warn).mockRestore());

test.each<NetworkFault>([
  { type: 'status', status: 503 },
  { type: 'status', status: 408 },
  { type: 'timeout' },
  { type: 'lostResponse' },
  { type: 'captivePortal' },
])('stores every point once and in order after twenty of %j', async (fault) => {
  await startRun(phone, RACE_TARGET);
  await moveRunner(phone, 30, 3);

  phone.faults.push(...Array(20).fill(fault));
  await moveRunner(phone, 1170, 3);
  await finishRun(phone);

  expect(listUploadedTimesS(phone)).toEqual([...Array(1201).keys()]);
});

test('sends nothing before Retry-After has passed', async () => {
  phone.faults.push({ type: 'status', status: 429, retryAfter: '120' });
  await startRun(phone, RACE_TARGET);

  await moveRunner(phone, 120, 3);
  expect(phone.server.runs).toHaveLength(0);

  await moveRunner(phone, 4, 3);
  expect(phone.server.runs).toHaveLength(1);
});

test('retries a finished run on a timer', async () => {
  await recordOfflineRun(phone);
  phone.faults.push({ type: 'status', status: 503 });
  await setOnline(phone, true);
  expect(phone.getState().unsentRuns).toHaveLength(1);

  await advanceClock(phone, 2);

  expect(phone.getState().unsentRuns).toEqual([]);
});

test('backs off when the server accepts a batch without advancing', async () => {
  await recordOfflineRun(phone);
  const answerBatch = jest.fn(() => ({ nextPointIndex: 0, isComplete: false, race: null }));
  phone.api.addRoute<UploadPointsData, UploadStatus>('POST', '/runs/{run_id}/points', answerBatch);

  await setOnline(phone, true);

  expect(answerBatch).toHaveBeenCalledTimes(1);
});

test('a 500 for one run does not hold up the next', async () => {
  await recordOfflineRun(phone);
  const laterRunId = await recordOfflineRun(phone);
  phone.faults.push({ type: 'status', status: 500 });

  await setOnline(phone, true);

  expect(phone.server.runs).toMatchObject([{ id: laterRunId, state: 'finished' }]);
});

test('a run whose cursor does not advance does not hold up the next', async () => {
  const stalledRunId = await recordOfflineRun(phone);
  const laterRunId = await recordOfflineRun(phone);
  const stalledStatus = { nextPointIndex: 0, isComplete: false, race: null };
  phone.api.addRoute<UploadPointsData, UploadStatus>('POST', '/runs/{run_id}/points', () => stalledStatus);

  await setOnline(phone, true);

  expect(phone.server.runs.map((run) => run.id)).toEqual([stalledRunId, laterRunId]);
});

describe('with an earlier run that keeps getting 503', () => {
  beforeEach(async () => {
    await recordOfflineRun(phone);
    phone.api.addRoute<FinishRunData, never>('POST', '/runs/{run_id}/finish', () => {
      throw new ApiRefusal(503, 'unavailable');
    });
    await setOnline(phone, true);
    await startRun(phone, RACE_TARGET);
    await moveRunner(phone, 11, 3);
  });

  test('a race in progress still uploads', () => {
    expect(phone.server.runs[1]?.points).toHaveLength(12);
  });

  test('the rank never reads offline', async () => {
    const failureStates = new Set();
    phone.services.runStore.subscribe((state) => failureStates.add(state.isUploadFailing));

    await moveRunner(phone, 120, 3);

    expect(failureStates).toEqual(new Set([false]));
  });
});

test('Finish uploads without waiting for the backoff', async () => {
  await startRun(phone, RACE_TARGET);
  phone.faults.push({ type: 'timeout' });
  await moveRunner(phone, 1, 3);

  await finishRun(phone);

  expect(phone.server.runs).toMatchObject([{ state: 'finished' }]);
});

test('uploads continue a minute after a refusal in mid-run', async () => {
  phone.faults.push({ type: 'status', status: 404 });
  await startRun(phone, RACE_TARGET);

  await moveRunner(phone, 61, 3);

  expect(listUploadedTimesS(phone)).toHaveLength(62);
  expect(phone.getState().activeRun?.refusal).toBeNull();
});

test('a refusal keeps the run with its reason, and is not retried', async () => {
  await recordOfflineRun(phone, RACE_TARGET);
  phone.faults.push({ type: 'status', status: 422, code: 'outside_window' });

  await setOnline(phone, true);
  await phone.relaunchApp(3600);

  expect(phone.getState().unsentRuns).toMatchObject([{ refusal: { code: 'outside_window' } }]);
});

test('a refusal in mid-run leaves the run recording', async () => {
  phone.faults.push({ type: 'status', status: 422, code: 'not_registered' });
  await startRun(phone, RACE_TARGET);

  await runDistance(phone, 100);

  expect(phone.getState().activeRun).toMatchObject({
    distanceM: expect.closeTo(100, 0),
    refusal: { code: 'not_registered' },
  });
});
