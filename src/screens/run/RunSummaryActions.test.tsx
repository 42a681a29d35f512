import { act, screen, waitFor } from '@testing-library/react-native';

import { ApiRefusal } from '../../../dev/inMemoryApi/inMemoryApi';
import { addRunRoutes } from '../../../dev/inMemoryApi/runRoutes';
import { failStorageWrites } from '../../../tests/recordingEnvironment';
import { pressButton, renderApp } from '../../../tests/renderApp';
import { flushPromises, runDistance, startRun } from '../../../tests/runner';
import {
  activateFinish,
  buildRegisteredRace,
  buildRunDetail,
  buildRunRace,
  createRunEnvironment,
} from '../../../tests/runScreens';
import type { TestEnvironment } from '../../../tests/testEnvironment';
import type { CreateRunData, RunDetail, SubmitRunData } from '../../api/generated';
import { buildRaceTarget, type RunTarget } from '../../domain/runTarget';

const RACE = buildRegisteredRace();
const LATER_RACE = buildRegisteredRace({ id: 'race-2', name: 'Autumn 10K', windowStart: '2026-10-10T09:00:00Z' });
const RACE_TARGET = buildRaceTarget(RACE, 27);

/** Records 100 m and finishes on Live run. */
async function renderAfterRun({ target = { kind: 'free' } as RunTarget, isOnline = true, isStorageFull = false } = {}) {
  const environment = await createRunEnvironment({ races: [RACE, LATER_RACE] });
  environment.server.raceDetail = buildRunRace();
  environment.adapters.connectivity.setOnline(isOnline);
  if (isStorageFull) failStorageWrites();
  await startRun(environment, target);
  await runDistance(environment, 100);
  await renderApp(environment);
  await activateFinish();
  await screen.findByRole('button', { name: 'Save' });
  return environment;
}

async function restoreConnection({ adapters }: TestEnvironment) {
  await act(async () => {
    adapters.connectivity.setOnline(true);
    await flushPromises();
  });
}

async function renderRefusedRun() {
  const environment = await renderAfterRun({ target: RACE_TARGET, isOnline: false });
  environment.api.addRoute<CreateRunData, never>('POST', '/runs', () => {
    throw new ApiRefusal(422, 'outside_window');
  });
  await restoreConnection(environment);
  await screen.findByText('It started outside the race window.');
  return environment;
}

test('Save keeps the run and returns to Run setup', async () => {
  const { server } = await renderAfterRun();

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Start run' })).toBeVisible();
  expect(server.runs).toMatchObject([{ state: 'finished' }]);
});

test('Discard deletes the run after a confirmation', async () => {
  const { server } = await renderAfterRun();

  await pressButton('Discard');
  await pressButton('Discard run');

  expect(await screen.findByRole('button', { name: 'Start run' })).toBeVisible();
  expect(server.runs).toMatchObject([{ state: 'discarded' }]);
});

describe('Submit to race', () => {
  test('confirms a race run and opens its result', async () => {
    const { server } = await renderAfterRun({ target: RACE_TARGET });

    await pressButton('Submit to race');

    expect(await screen.findByText('Athlete splits')).toBeVisible();
    expect(server.runs).toMatchObject([{ state: 'submitted' }]);
  });

  test('offers a free run the races whose window holds its start', async () => {
    await renderAfterRun();

    await pressButton('Submit to race');

    expect(await screen.findByRole('radio', { name: /Canal 5K/ })).toBeChecked();
    expect(screen.queryByRole('radio', { name: /Autumn 10K/ })).toBeNull();
  });

  test('replaces a finish only after a confirmation that shows both times', async () => {
    const { api } = await renderAfterRun();
    api.addRoute<SubmitRunData, RunDetail>('POST', '/runs/{run_id}/submit', ({ body }) => {
      if (!body.replaceFinish) throw new ApiRefusal(422, 'finish_exists', { raceTimeS: 1500, newRaceTimeS: 1452 });
      return buildRunDetail({ race: buildRunRace() });
    });

    await pressButton('Submit to race');
    await pressButton('Submit run');
    await screen.findByLabelText('Current result 25:00');
    await screen.findByLabelText('This run 24:12');
    await pressButton('Replace result');

    expect(await screen.findByText('Athlete splits')).toBeVisible();
  });

  test('shows why the server refused it', async () => {
    const { api } = await renderAfterRun({ target: RACE_TARGET });
    api.addRoute<SubmitRunData, never>('POST', '/runs/{run_id}/submit', () => {
      throw new ApiRefusal(422, 'race_closed');
    });

    await pressButton('Submit to race');

    expect(await screen.findByText('This race is closed.')).toBeVisible();
  });
});

describe('a run that is only on the phone', () => {
  test('shows its race result once it has uploaded after reconnecting', async () => {
    const environment = await renderAfterRun({ target: RACE_TARGET, isOnline: false });
    await screen.findByText('Result pending · Canal 5K');

    await restoreConnection(environment);

    expect(await screen.findByText('Finished · Canal 5K')).toBeVisible();
    expect(screen.queryByText('Waiting to upload')).toBeNull();
  });

  test('is submitted after reconnecting', async () => {
    const environment = await renderAfterRun({ target: RACE_TARGET, isOnline: false });
    await pressButton('Submit to race');
    await screen.findByText('Waiting to submit');

    await restoreConnection(environment);

    expect(await screen.findByRole('button', { name: 'View result' })).toBeVisible();
  });

  test('loses the notice of a refused submission after Dismiss', async () => {
    const environment = await renderAfterRun({ target: RACE_TARGET, isOnline: false });
    environment.api.addRoute<SubmitRunData, never>('POST', '/runs/{run_id}/submit', () => {
      throw new ApiRefusal(422, 'race_closed');
    });
    await pressButton('Submit to race');
    await screen.findByText('Waiting to submit');
    await restoreConnection(environment);

    await pressButton('Dismiss');

    expect(screen.queryByText('This race is closed.')).toBeNull();
  });

  test('is not called safe while storage is full', async () => {
    await renderAfterRun({ isOnline: false, isStorageFull: true });

    expect(screen.getByText('Can’t save to this phone')).toBeVisible();
  });

  test('warns before Discard that it will not count in its race', async () => {
    await renderAfterRun({ target: RACE_TARGET, isOnline: false });

    await pressButton('Discard');

    expect(screen.getByText('You get no result from it in Canal 5K.')).toBeVisible();
  });

  test('is never uploaded after Discard', async () => {
    const environment = await renderAfterRun({ isOnline: false });

    await pressButton('Discard');
    await pressButton('Discard run');
    await screen.findByRole('button', { name: 'Start run' });
    await restoreConnection(environment);

    expect(environment.server.runs).toEqual([]);
  });

  test.each([
    ['Retry', 'race'],
    ['Save as a free run', 'free'],
  ])('after a refusal, %s uploads it as a %s run', async (action, kind) => {
    const { api } = await renderRefusedRun();
    const acceptingServer = addRunRoutes(api);

    await pressButton(action);

    await waitFor(() => expect(acceptingServer.runs).toMatchObject([{ kind, state: 'finished' }]));
    expect(screen.queryByText('Run saved, but not submitted')).toBeNull();
  });
});
