import { buildProfile, buildRace, TEST_TIME_MS } from '../../../tests/builders';
import {
  createPhone,
  listRunStorageKeys,
  type NetworkFault,
  type Phone,
  RACE_TARGET,
} from '../../../tests/recordingEnvironment';
import {
  advanceClock,
  buildRaceProgress,
  finishRun,
  flushPromises,
  moveRunner,
  runDistance,
  startRun,
} from '../../../tests/runner';
import type { RunRaceDetail, UploadPointsData, UploadStatus } from '../../api/generated';
import { getRunQueryKey, listRunsQueryKey } from '../../api/generated/@tanstack/react-query.gen';
import { buildRaceTarget, type RunTarget } from '../../domain/runTarget';

const OTHER_PROFILE = buildProfile({ id: 'user-2' });

let phone: Phone;

beforeEach(async () => {
  phone = await createPhone();
});

function listUploadedTimesS() {
  return phone.server.runs[0]?.points.map((point) => (point.t - TEST_TIME_MS) / 1000) ?? [];
}

async function setOnline(isOnline: boolean) {
  phone.adapters.connectivity.setOnline(isOnline);
  await flushPromises();
}

async function recordOfflineRun(target?: RunTarget, durationS = 30) {
  await setOnline(false);
  await startRun(phone, target);
  await moveRunner(phone, durationS, 3);
  return finishRun(phone);
}

describe('cadence', () => {
  test.each([
    { name: 'a race run every 10 s', target: RACE_TARGET, lastTimeS: 81 },
    { name: 'a free run once a minute', target: undefined, lastTimeS: 61 },
  ])('uploads $name', async ({ target, lastTimeS }) => {
    await startRun(phone, target);

    await moveRunner(phone, 90, 3);

    expect(listUploadedTimesS().at(-1)).toBe(lastTimeS);
  });

  test.each([
    { mode: 'live', checkpointTimeS: 324 },
    { mode: 'virtual', checkpointTimeS: 334 },
  ] as const)('uploads at once on reaching a checkpoint of a $mode race', async ({ mode, checkpointTimeS }) => {
    await startRun(phone, buildRaceTarget(buildRace({ mode }), 27));

    await moveRunner(phone, checkpointTimeS + 2, 3);

    expect(listUploadedTimesS().at(-1)).toBe(checkpointTimeS);
  });

  test('uploads a pause at once', async () => {
    await startRun(phone);
    await moveRunner(phone, 20, 3);

    await phone.services.recorder.pauseRun();
    await flushPromises();

    expect(phone.server.runs[0]?.pauseIntervals).toEqual([{ startMs: TEST_TIME_MS + 20_000, endMs: null }]);
  });

  test('keeps recording, and sends nothing more, while a request is unanswered', async () => {
    phone.api.addRoute<UploadPointsData, UploadStatus>('POST', '/runs/{run_id}/points', () => new Promise(() => {}));
    await startRun(phone, RACE_TARGET);

    await runDistance(phone, 200);

    expect(phone.getState().activeRun?.distanceM).toBeCloseTo(200, 0);
    expect(phone.api.requests.filter((request) => request.path.endsWith('/points'))).toHaveLength(1);
  });
});

describe('responses', () => {
  test('publishes the position and the positions gained', async () => {
    phone.server.raceProgress = buildRaceProgress({ position: 13 });
    await startRun(phone, RACE_TARGET);
    await moveRunner(phone, 5, 3);

    phone.server.raceProgress = buildRaceProgress({ position: 11 });
    await moveRunner(phone, 30, 3);

    expect(phone.getState().activeRun?.standing).toMatchObject({ position: 11, athleteCount: 42, positionGain: 2 });
  });

  test('deletes the phone’s copy once the server has confirmed the whole run', async () => {
    await recordOfflineRun();

    await setOnline(true);

    expect(await listRunStorageKeys()).toEqual([]);
  });

  test('invalidates queries after an upload completes', async () => {
    const { queryClient } = phone.services;
    queryClient.setQueryData(listRunsQueryKey(), { items: [], nextCursor: null });
    await recordOfflineRun();

    await setOnline(true);

    expect(queryClient.getQueryState(listRunsQueryKey())?.isInvalidated).toBe(true);
  });
});

describe('offline', () => {
  test('a race that was finished offline uploads on reconnection, and its result appears', async () => {
    phone.server.raceDetail = { status: 'finished', raceTimeS: 1657 } as RunRaceDetail;
    const runId = await recordOfflineRun(RACE_TARGET, 1670);
    expect(phone.getState().unsentRuns).toMatchObject([{ summary: { id: runId }, refusal: null }]);

    await setOnline(true);

    expect(phone.getState().unsentRuns).toEqual([]);
    expect(phone.services.queryClient.getQueryData(getRunQueryKey({ path: { run_id: runId } }))).toMatchObject({
      distanceM: expect.closeTo(5010, 0),
      race: { status: 'finished', raceTimeS: 1657 },
    });
  });

  test('unsent runs upload oldest first', async () => {
    const runIds = [await recordOfflineRun(), await recordOfflineRun(), await recordOfflineRun()];
    await phone.relaunchApp(60);

    await setOnline(true);

    expect(phone.server.runs.map((run) => run.id)).toEqual(runIds);
  });

  test('the store reports failing uploads until one succeeds', async () => {
    await startRun(phone, RACE_TARGET);

    await setOnline(false);
    await moveRunner(phone, 15, 3);
    expect(phone.getState().isUploadFailing).toBe(true);

    await setOnline(true);
    expect(phone.getState().isUploadFailing).toBe(false);
  });
});

describe('faults', () => {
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

    expect(listUploadedTimesS()).toEqual([...Array(1201).keys()]);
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
    await recordOfflineRun();
    phone.faults.push({ type: 'status', status: 503 });
    await setOnline(true);
    expect(phone.getState().unsentRuns).toHaveLength(1);

    await advanceClock(phone, 2);

    expect(phone.getState().unsentRuns).toEqual([]);
  });

  test('backs off when the server accepts a batch without advancing', async () => {
    await recordOfflineRun();
    const answerBatch = jest.fn(() => ({ nextPointIndex: 0, isComplete: false, race: null }));
    phone.api.addRoute<UploadPointsData, UploadStatus>('POST', '/runs/{run_id}/points', answerBatch);

    await setOnline(true);

    expect(answerBatch).toHaveBeenCalledTimes(1);
  });

  test('a 500 for one run does not hold up the next', async () => {
    await recordOfflineRun();
    const laterRunId = await recordOfflineRun();
    phone.faults.push({ type: 'status', status: 500 });

    await setOnline(true);

    expect(phone.server.runs).toMatchObject([{ id: laterRunId, state: 'finished' }]);
  });

  test('a refusal keeps the run with its reason, and is not retried', async () => {
    await recordOfflineRun(RACE_TARGET);
    phone.faults.push({ type: 'status', status: 422, code: 'outside_window' });

    await setOnline(true);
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
});

describe('accounts', () => {
  async function expireSessionInMidRun() {
    await startRun(phone, RACE_TARGET);
    await moveRunner(phone, 5, 3);
    phone.faults.push({ type: 'status', status: 401 });
    await moveRunner(phone, 55, 3);
    expect(phone.services.session.store.getState().status).toBe('signedOut');
    expect(phone.getState().isRecording).toBe(true);
  }

  test('after a 401 in mid-run, recording continues and the run uploads after sign-in', async () => {
    await expireSessionInMidRun();

    await phone.signIn(buildProfile());

    expect(phone.getState().activeRun?.distanceM).toBeCloseTo(180, 0);
    expect(listUploadedTimesS()).toHaveLength(61);
  });

  test('another account neither sees nor uploads the run', async () => {
    await expireSessionInMidRun();
    phone.api.requests.length = 0;

    await phone.signIn(OTHER_PROFILE);
    await moveRunner(phone, 120, 3);

    expect(phone.getState()).toMatchObject({ activeRun: null, unsentRuns: [] });
    expect(phone.api.requests).toEqual([]);
  });

  test('a run ends when another account signs in, and uploads when its owner returns', async () => {
    await expireSessionInMidRun();
    await phone.signIn(OTHER_PROFILE);
    await moveRunner(phone, 120, 3);

    await phone.services.session.endSession();
    await phone.signIn(buildProfile());

    expect(phone.server.runs).toMatchObject([{ state: 'finished', points: { length: 61 } }]);
  });

  test('a change of account in mid-upload sends no batch with the new token', async () => {
    await recordOfflineRun(undefined, 1500);
    const tokens: unknown[] = [];
    phone.api.addRoute<UploadPointsData, UploadStatus>('POST', '/runs/{run_id}/points', async ({ token }) => {
      tokens.push(token);
      await phone.services.session.endSession();
      await phone.services.session.startSession({ token: 'token-user-2', user: OTHER_PROFILE });
      return { nextPointIndex: 1000, isComplete: false, race: null };
    });

    await setOnline(true);
    await advanceClock(phone, 120);

    expect(tokens).toEqual(['token-user-1']);
  });
});
