import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { HealthCondition } from '../../../dev/fakes/fakeHealthStore';
import { ApiRefusal } from '../../../dev/inMemoryApi/inMemoryApi';
import { buildRunListItem } from '../../../tests/activityBuilders';
import { buildProfile, buildRegistration } from '../../../tests/builders';
import { pressButton, renderApp, selectOption } from '../../../tests/renderApp';
import { buildRunDetail } from '../../../tests/runScreens';
import { buildVirtualRace, buildWorkout, createImportEnvironment } from '../../../tests/workoutImport';
import type { ImportWorkoutData, RunDetail } from '../../api/generated';
import { client } from '../../api/generated/client.gen';

const LONG_RUN = /Outdoor run, 12\.10 km/;
const WITHHELD_ROUTE = /Tap to allow access to this route/;
const finishedRace = buildVirtualRace({ registration: buildRegistration({ status: 'finished', raceTimeS: 3400 }) });

async function renderImport(
  options?: Parameters<typeof createImportEnvironment>[0],
  condition: HealthCondition = 'granted',
) {
  const environment = await createImportEnvironment(options);
  environment.adapters.healthStore.store.setState({ condition });
  await renderApp(environment, 'ImportWorkout');
  return environment;
}

async function submitLongRun() {
  await selectOption(LONG_RUN);
  await pressButton('Submit to race');
}

describe('list', () => {
  test.each([
    /Indoor run, 4\.00 km.*Workout has no route; cannot be submitted/,
    /9\.75 km.*24[67] m short of the 10 km race/,
    /5\.50 km.*Started outside the race window/,
  ])('shows %s without a radio button', async (name) => {
    await renderImport();

    expect(await screen.findByLabelText(name)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name })).toBeNull();
  });

  test('shows distance and pace in miles', async () => {
    await renderImport({ profile: buildProfile({ units: 'mi' }) });

    expect(await screen.findByText('7.52 mi')).toBeOnTheScreen();
    expect(screen.getByText('1:06:09 · 8:48 /mi')).toBeOnTheScreen();
  });

  test('marks a workout whose import is on the second page of history', async () => {
    const laterRuns = Array.from({ length: 20 }, (_, index) =>
      buildRunListItem({ id: `later-${index}`, startedAt: '2026-10-10T06:00:00Z' }),
    );
    const importedRun = buildRunListItem({ source: 'import', startedAt: '2026-10-09T09:00:00Z' });

    await renderImport({ races: [], runs: [...laterRuns, importedRun] });

    expect(await screen.findByLabelText(/12\.10 km.*Already imported/)).toBeOnTheScreen();
  });

  test('preselects the race of the route', async () => {
    const races = [buildVirtualRace(), buildVirtualRace({ id: 'race-2', name: 'Open Road 10K' })];

    await renderApp(await createImportEnvironment({ races }), 'ImportWorkout', { raceId: 'race-2' });

    expect(await screen.findByRole('button', { name: 'Submit to: Open Road 10K, Window: 7–13 Oct' })).toBeOnTheScreen();
  });

  test('disables Submit when another race makes the selected workout ineligible', async () => {
    await renderImport({
      races: [buildVirtualRace(), buildVirtualRace({ id: 'race-2', name: 'Autumn 15K', courseDistanceM: 15_000 })],
    });
    await selectOption(LONG_RUN);

    await pressButton(/^Submit to:/);
    await selectOption(/^Autumn 15K/);

    expect(screen.getByRole('button', { name: 'Submit to race' })).toBeDisabled();
  });

  test('measures and selects a workout once its route is released', async () => {
    await renderImport();

    await selectOption(WITHHELD_ROUTE);

    expect(await screen.findByRole('radio', { name: /10\.30 km/ })).toBeChecked();
  });

  test('explains a refused route', async () => {
    const { adapters } = await renderImport();
    jest.spyOn(adapters.healthStore, 'requestRoute').mockResolvedValue(null);

    await selectOption(WITHHELD_ROUTE);

    expect(await screen.findByText('Route not shared')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit to race' })).toBeDisabled();
  });
});

describe('submission', () => {
  test('saves to history without a race', async () => {
    const { uploads } = await renderImport();

    await pressButton(/^Submit to:/);
    await selectOption(/^History only/);
    await selectOption(/5\.50 km/);
    await pressButton('Save to history');

    expect(await screen.findByText('Run summary')).toBeOnTheScreen();
    expect(uploads).toMatchObject([{ raceId: null, startedAt: '2026-10-04T12:00:00.000Z' }]);
  });

  test('allows the upload three minutes', async () => {
    await renderImport();
    const recordRequest = jest.fn((config) => config);
    client.getConfig().axios?.interceptors.request.use(recordRequest);

    await submitLongRun();

    await screen.findByText('Run summary');
    expect(recordRequest).toHaveBeenCalledWith(expect.objectContaining({ method: 'post', timeout: 180_000 }));
  });

  test('replaces a finish after a confirmation', async () => {
    const { uploads } = await renderImport({ races: [finishedRace] });
    await pressButton(/^Submit to:/);
    await selectOption(/^Anywhere 10K/);
    await submitLongRun();

    await pressButton('Replace result');

    expect(await screen.findByText('Run summary')).toBeOnTheScreen();
    expect(uploads).toMatchObject([{ raceId: 'race-1', replaceFinish: true }]);
  });

  test('keeps a finish when the confirmation is declined', async () => {
    const environment = await createImportEnvironment({ races: [finishedRace] });
    await renderApp(environment, 'ImportWorkout', { raceId: 'race-1' });
    await submitLongRun();

    await pressButton('Keep current result');

    await waitFor(() => expect(screen.queryByText('Replace your result?')).toBeNull());
    expect(environment.uploads).toEqual([]);
  });

  test('asks for consent before it sends a route', async () => {
    const { uploads } = await renderImport({ profile: buildProfile({ consentAt: null }) });

    await submitLongRun();

    expect(await screen.findByRole('button', { name: 'Accept and continue' })).toBeOnTheScreen();
    expect(uploads).toEqual([]);
  });

  test('shows the reason of a refusal', async () => {
    const { api } = await renderImport();
    api.addRoute<ImportWorkoutData, never>('POST', '/runs/import', () =>
      Promise.reject(new ApiRefusal(422, 'race_closed')),
    );

    await submitLongRun();

    expect(await screen.findByText('This race is closed.')).toBeOnTheScreen();
  });

  test('announces an import that completes after the user has left, without opening it', async () => {
    const { api } = await renderImport();
    let sendResponse: (run: RunDetail) => void;
    const response = new Promise<RunDetail>((resolve) => (sendResponse = resolve));
    api.addRoute<ImportWorkoutData, RunDetail>('POST', '/runs/import', () => response);
    await submitLongRun();
    await pressButton('Back');

    await act(async () => sendResponse(buildRunDetail()));

    await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Workout imported'));
    expect(screen.queryByText('Run summary')).toBeNull();
  });

  test('keeps the selection for a retry after a network failure', async () => {
    const { adapters } = await renderImport();
    await selectOption(LONG_RUN);
    await act(async () => adapters.connectivity.setOnline(false));
    await pressButton('Submit to race');
    await screen.findByText('Workout not imported');

    await act(async () => adapters.connectivity.setOnline(true));
    await pressButton('Submit to race');

    expect(await screen.findByText('Finished · Anywhere 10K')).toBeOnTheScreen();
  });
});

describe('health access', () => {
  test('is not requested outside this screen', async () => {
    const environment = await createImportEnvironment();
    const requestAccess = jest.spyOn(environment.adapters.healthStore, 'requestAccess');

    await renderApp(environment, 'Home', { screen: 'Progress' });

    await screen.findByText('Start your first run');
    expect(requestAccess).not.toHaveBeenCalled();
  });

  test.each([
    ['empty', /check the permissions for Chipless in Health Connect/],
    ['denied', 'Allow access to workouts'],
    ['installRequired', 'Get Health Connect'],
    ['unsupported', 'Import isn’t available'],
    ['failing', 'Couldn’t read your workouts'],
  ] as const)('explains the condition %s', async (condition, expectedText) => {
    await renderImport({}, condition);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('mentions route access when no workout has a route', async () => {
    const environment = await createImportEnvironment();
    const workouts = [buildWorkout({ points: [] })];
    jest.spyOn(environment.adapters.healthStore, 'readWorkouts').mockResolvedValue({ access: 'granted', workouts });

    await renderApp(environment, 'ImportWorkout');

    expect(await screen.findByText('Missing your routes?')).toBeOnTheScreen();
  });

  test('leads to the health app after a refusal', async () => {
    const { adapters } = await renderImport({}, 'denied');
    const openHealthApp = jest.spyOn(adapters.healthStore, 'openHealthApp').mockResolvedValue();

    await pressButton('Open Health Connect');

    expect(openHealthApp).toHaveBeenCalledTimes(1);
  });

  test('reads again on a return to the app, without another dialog', async () => {
    const { healthStore } = (await renderImport({}, 'denied')).adapters;
    await screen.findByText('Allow access to workouts');
    const requestAccess = jest.spyOn(healthStore, 'requestAccess');

    await act(async () => focusManager.setFocused(false));
    healthStore.store.setState({ condition: 'granted' });
    await act(async () => focusManager.setFocused(true));

    expect(await screen.findByRole('radio', { name: LONG_RUN })).toBeOnTheScreen();
    expect(requestAccess).not.toHaveBeenCalled();
  });

  test('retries a failed read', async () => {
    const { adapters } = await renderImport({}, 'failing');
    await screen.findByText('Couldn’t read your workouts');
    adapters.healthStore.store.setState({ condition: 'granted' });

    await pressButton('Try again');

    expect(await screen.findByRole('radio', { name: LONG_RUN })).toBeOnTheScreen();
  });
});
