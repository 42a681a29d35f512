import { ApiRefusal } from '../../../dev/inMemoryApi/inMemoryApi';
import { createPhone, listRunStorageKeys, type Phone, RACE_TARGET } from '../../../tests/recordingEnvironment';
import { finishRun, flushPromises, moveRunner, startRun } from '../../../tests/runner';
import type { SubmitRunData } from '../../api/generated';

const SUBMISSION = { raceId: 'race-1' };

let phone: Phone;

beforeEach(async () => {
  phone = await createPhone();
});

async function recordRaceRun({ isOnline }: { isOnline: boolean }) {
  phone.adapters.connectivity.setOnline(isOnline);
  await startRun(phone, RACE_TARGET);
  await moveRunner(phone, 30, 3);
  return finishRun(phone);
}

async function relaunchAndReconnect() {
  await flushPromises();
  await phone.relaunchApp(60);
  phone.adapters.connectivity.setOnline(true);
  await flushPromises();
}

function refuseSubmissions(code: string) {
  phone.api.addRoute<SubmitRunData, never>('POST', '/runs/{run_id}/submit', () => {
    throw new ApiRefusal(422, code);
  });
}

describe('discardRun', () => {
  test('deletes an unsent run at once and never uploads it', async () => {
    const runId = await recordRaceRun({ isOnline: false });

    await phone.services.runActions.discardRun(runId);
    expect(await listRunStorageKeys()).toEqual(['run-actions:v1']);

    await relaunchAndReconnect();
    expect(phone.server.runs).toEqual([]);
  });

  test('queues the discard of an uploaded run while offline', async () => {
    const runId = await recordRaceRun({ isOnline: true });
    phone.adapters.connectivity.setOnline(false);

    await phone.services.runActions.discardRun(runId);
    await relaunchAndReconnect();

    expect(phone.server.runs[0]?.state).toBe('discarded');
    expect(phone.getState().queuedActions).toEqual([]);
  });
});

describe('submitRun', () => {
  test('resolves to the submitted run when online', async () => {
    const runId = await recordRaceRun({ isOnline: true });

    expect(await phone.services.runActions.submitRun(runId, SUBMISSION)).toMatchObject({ state: 'submitted' });
  });

  test('rejects when the server refuses', async () => {
    const runId = await recordRaceRun({ isOnline: true });
    refuseSubmissions('finish_exists');

    await expect(phone.services.runActions.submitRun(runId, SUBMISSION)).rejects.toThrow('finish_exists');
  });

  test('queues a submission while offline and sends it after the run', async () => {
    const runId = await recordRaceRun({ isOnline: false });

    expect(await phone.services.runActions.submitRun(runId, SUBMISSION)).toBeNull();
    await relaunchAndReconnect();

    expect(phone.server.runs[0]?.state).toBe('submitted');
  });

  test('keeps the reason when a queued submission is refused', async () => {
    const runId = await recordRaceRun({ isOnline: false });
    refuseSubmissions('outside_window');

    await phone.services.runActions.submitRun(runId, SUBMISSION);
    await relaunchAndReconnect();

    expect(phone.getState().queuedActions).toMatchObject([{ runId, refusal: { code: 'outside_window' } }]);
  });
});

describe('a refused run', () => {
  async function recordRefusedRun() {
    const runId = await recordRaceRun({ isOnline: false });
    phone.faults.push({ type: 'status', status: 422, code: 'outside_window' });
    phone.adapters.connectivity.setOnline(true);
    await flushPromises();
    return runId;
  }

  test('uploads on retry', async () => {
    const runId = await recordRefusedRun();

    await phone.services.runActions.retryUpload(runId);

    expect(phone.server.runs).toMatchObject([{ id: runId, kind: 'race', state: 'finished' }]);
  });

  test('can be saved as a free run', async () => {
    const runId = await recordRefusedRun();

    await phone.services.runActions.saveAsFreeRun(runId);

    expect(phone.server.runs).toMatchObject([{ id: runId, kind: 'free', raceId: null, points: { length: 31 } }]);
  });

  test('is saved under a new id when the server has ended the old one', async () => {
    await startRun(phone, RACE_TARGET);
    await moveRunner(phone, 5, 3);
    phone.server.runs[0]!.endedAt = '2026-10-10T08:10:01Z';
    const runId = await finishRun(phone);

    const newRunId = await phone.services.runActions.saveAsFreeRun(runId);

    expect(phone.server.runs[1]).toMatchObject({ id: newRunId, kind: 'free', points: { length: 6 } });
  });
});

describe('deleteUserRuns', () => {
  test('stops recording and leaves nothing of the user in storage', async () => {
    await phone.services.runActions.submitRun(await recordRaceRun({ isOnline: false }), SUBMISSION);
    await startRun(phone);

    await phone.services.runActions.deleteUserRuns('user-1');
    await flushPromises();

    expect(await listRunStorageKeys()).toEqual([]);
    expect(phone.adapters.location.store.getState().isRegistered).toBe(false);
  });

  test('keeps the runs of another account', async () => {
    await recordRaceRun({ isOnline: false });

    await phone.services.runActions.deleteUserRuns('user-2');
    await phone.relaunchApp(10);

    expect(phone.getState().unsentRuns).toHaveLength(1);
  });
});
