import { buildProfile, buildRace, TEST_TIME_MS } from '../../../tests/builders';
import {
  createPhone,
  listRunStorageKeys,
  listUploadedTimesS,
  type Phone,
  RACE_TARGET,
  recordOfflineRun,
  setOnline,
} from '../../../tests/recordingEnvironment';
import {
  advanceClock,
  buildRaceProgress,
  flushPromises,
  moveRunner,
  runDistance,
  startRun,
} from '../../../tests/runner';
import type { RunRaceDetail, UploadPointsData, UploadStatus } from '../../api/generated';
import { getRunQueryKey, listRunsQueryKey } from '../../api/generated/@tanstack/react-query.gen';
import { buildRaceTarget } from '../../domain/runTarget';

const OTHER_PROFILE = buildProfile({ id: 'user-2' });

let phone: Phone;

beforeEach(async () => {
  phone = await createPhone();
});

describe('cadence', () => {
  test.each([
    { name: 'a race run every 10 s', target: RACE_TARGET, lastTimeS: 81 },
    { name: 'a free run once a minute', target: undefined, lastTimeS: 61 },
  ])('uploads $name', async ({ target, lastTimeS }) => {
    await startRun(phone, target);

    await moveRunner(phone, 90, 3);

    expect(listUploadedTimesS(phone).at(-1)).toBe(lastTimeS);
  });

  test.each([
    { mode: 'live', checkpointTimeS: 324 },
    { mode: 'virtual', checkpointTimeS: 334 },
  ] as const)('uploads at once on reaching a checkpoint of a $mode race', async ({ mode, checkpointTimeS }) => {
    await startRun(phone, buildRaceTarget(buildRace({ mode }), 27));

    await moveRunner(phone, checkpointTimeS + 2, 3);

    expect(listUploadedTimesS(phone).at(-1)).toBe(checkpointTimeS);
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
    await recordOfflineRun(phone);

    await setOnline(phone, true);

    expect(await listRunStorageKeys()).toEqual([]);
  });

  test('invalidates queries after an upload completes', async () => {
    const { queryClient } = phone.services;
    queryClient.setQueryData(listRunsQueryKey(), { items: [], nextCursor: null });
    await recordOfflineRun(phone);

    await setOnline(phone, true);

    expect(queryClient.getQueryState(listRunsQueryKey())?.isInvalidated).toBe(true);
  });
});

describe('offline', () => {
  test('a race that was finished offline uploads on reconnection, and its result appears', async () => {
    phone.server.raceDetail = { status: 'finished', raceTimeS: 1657 } as RunRaceDetail;
    const runId = await recordOfflineRun(phone, RACE_TARGET, 1670);
    expect(phone.getState().unsentRuns).toMatchObject([{ summary: { id: runId }, refusal: null }]);

    await setOnline(phone, true);

    expect(phone.getState().unsentRuns).toEqual([]);
    expect(phone.services.queryClient.getQueryData(getRunQueryKey({ path: { run_id: runId } }))).toMatchObject({
      distanceM: expect.closeTo(5010, 0),
      race: { status: 'finished', raceTimeS: 1657 },
    });
  });

  test('unsent runs upload oldest first', async () => {
    const runIds = [await recordOfflineRun(phone), await recordOfflineRun(phone), await recordOfflineRun(phone)];
    await phone.relaunchApp(60);

    await setOnline(phone, true);

    expect(phone.server.runs.map((run) => run.id)).toEqual(runIds);
  });

  test('the store reports failing uploads until one succeeds', async () => {
    await startRun(phone, RACE_TARGET);

    await setOnline(phone, false);
    await moveRunner(phone, 15, 3);
    expect(phone.getState().isUploadFailing).toBe(true);

    await setOnline(phone, true);
    expect(phone.getState().isUploadFailing).toBe(false);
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
    expect(listUploadedTimesS(phone)).toHaveLength(61);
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
    await recordOfflineRun(phone, undefined, 1500);
    const tokens: unknown[] = [];
    phone.api.addRoute<UploadPointsData, UploadStatus>('POST', '/runs/{run_id}/points', async ({ token }) => {
      tokens.push(token);
      await phone.services.session.endSession();
      await phone.services.session.startSession({ token: 'token-user-2', user: OTHER_PROFILE });
      return { nextPointIndex: 1000, isComplete: false, race: null };
    });

    await setOnline(phone, true);
    await advanceClock(phone, 120);

    expect(tokens).toEqual(['token-user-1']);
  });
});
