import { act, fireEvent, screen } from '@testing-library/react-native';

import { addChallengeRoutes, addProgressRoutes } from '../../../dev/inMemoryApi/activityRoutes';
import { buildChallenge, buildWeeks } from '../../../tests/activityBuilders';
import { buildProfile, buildRegistration } from '../../../tests/builders';
import { pressButton, renderApp, selectOption } from '../../../tests/renderApp';
import { finishRun, flushPromises, moveRunner, startRun } from '../../../tests/runner';
import { activateFinish, buildRegisteredRace, createRunEnvironment } from '../../../tests/runScreens';

const VIRTUAL_RACE = buildRegisteredRace({
  id: 'race-2',
  name: 'Open Road 10K',
  mode: 'virtual',
  course: null,
  windowEnd: '2026-10-11T20:00:00Z',
});

/** Also covers the permission requests and the first GPS reading, which settle after a user event has ended. */
async function pressStartRun() {
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Start run' }));
    await flushPromises();
  });
}

describe('Start run', () => {
  test('asks for consent and makes no location request after consent was declined', async () => {
    const environment = await createRunEnvironment({ profile: buildProfile({ consentAt: null }) });
    await renderApp(environment);

    await pressStartRun();

    expect(await screen.findByRole('button', { name: 'Accept and continue' })).toBeVisible();
    expect(environment.adapters.location.store.getState()).toMatchObject({
      permissionRequestCount: 0,
      readingCount: 0,
      isRegistered: false,
    });
  });

  test.each([
    ['servicesOff', 'Turn on location services', 'location'],
    ['denied', 'Allow location to run', 'app'],
    ['approximate', 'Turn on precise location', 'app'],
  ] as const)('is blocked with a link to the settings when location is %s', async (permission, title, page) => {
    const environment = await createRunEnvironment();
    const { location, systemSettings } = environment.adapters;
    location.store.setState({ permission });
    await renderApp(environment);

    await pressStartRun();
    await screen.findByText(title);
    await pressButton('Open settings');

    expect(systemSettings.openedPages).toEqual([page]);
    expect(location.store.getState().readingCount).toBe(0);
  });

  test('goes on after a warning each for background location and notifications', async () => {
    const environment = await createRunEnvironment();
    environment.adapters.location.store.setState({ permission: 'whileInUse' });
    environment.adapters.runNotification.store.setState({ isAllowed: false });
    await renderApp(environment);

    await pressStartRun();
    await screen.findByText('Allow location all the time');
    await pressButton('Continue without it');
    await screen.findByText('Allow notifications');
    await pressButton('Continue without it');

    expect(await screen.findByText('Timing can stop if you lock the screen')).toBeVisible();
  });

  test('does not repeat a warning that the runner has continued past', async () => {
    const environment = await createRunEnvironment();
    environment.adapters.runNotification.store.setState({ isAllowed: false });
    await renderApp(environment);
    await pressStartRun();
    await pressButton('Continue without it');
    await pressButton('Close');

    await pressStartRun();

    expect(await screen.findByText('GPS is ready')).toBeVisible();
  });
});

describe('the race choice', () => {
  test('is preselected while a live race is open', async () => {
    await renderApp(await createRunEnvironment({ races: [VIRTUAL_RACE, buildRegisteredRace()] }));

    expect(await screen.findByRole('radio', { name: 'Canal 5K, Start by 10:00 · 6 checkpoints' })).toBeChecked();
  });

  test('is preselected again after a warm-up', async () => {
    await renderApp(await createRunEnvironment({ races: [buildRegisteredRace()] }));
    await selectOption('Free run');
    await pressStartRun();
    await pressButton('Start');
    await screen.findByRole('button', { name: 'Pause' });

    await activateFinish();
    await pressButton('Save');

    expect(await screen.findByRole('radio', { name: 'Race' })).toBeChecked();
  });

  test('gives the time of a deadline after midnight', async () => {
    const races = [buildRegisteredRace({ windowEnd: '2026-10-11T00:30:00Z' })];

    await renderApp(await createRunEnvironment({ races }));

    expect(await screen.findByText('Start by 0:30 · 6 checkpoints')).toBeVisible();
  });

  test('follows the raceId parameter', async () => {
    const environment = await createRunEnvironment({ races: [buildRegisteredRace(), VIRTUAL_RACE] });

    await renderApp(environment, 'Home', { screen: 'Run', params: { raceId: 'race-2' } });

    expect(await screen.findByRole('radio', { name: 'Open Road 10K, Run anywhere · until Sun 11 Oct' })).toBeChecked();
  });

  test('starts a stored race while offline', async () => {
    const environment = await createRunEnvironment({ races: [buildRegisteredRace()] });
    await renderApp(environment);
    await screen.findByText('Canal 5K');
    act(() => environment.adapters.connectivity.setOnline(false));

    await pressStartRun();
    await screen.findByText('Bib 27 · F 18–29');
    await pressButton('Start');

    expect(await screen.findByLabelText('Rank offline')).toBeVisible();
  });

  test('says that an earlier finish stands', async () => {
    const registration = buildRegistration({ status: 'finished', raceTimeS: 1452 });
    await renderApp(await createRunEnvironment({ races: [buildRegisteredRace({ registration })] }));

    await selectOption('Race');

    expect(await screen.findByText('Your 24:12 stands unless you submit the new run.')).toBeVisible();
  });

  test('names the next race and disables Start run when none is open', async () => {
    const race = buildRegisteredRace({ windowStart: '2026-10-17T09:00:00Z', windowEnd: '2026-10-17T10:00:00Z' });
    await renderApp(await createRunEnvironment({ races: [race] }));

    await selectOption('Race');

    expect(await screen.findByText('Canal 5K opens on Sat 17 Oct at 9:00.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Start run' })).toBeDisabled();
  });

  test('leads to the Races tab when the runner has no race', async () => {
    await renderApp(await createRunEnvironment());
    await selectOption('Race');

    await pressButton('Find a race');

    expect(await screen.findByLabelText('Search by name or race code')).toBeVisible();
  });
});

describe('the challenge choice', () => {
  test('starts a run for the challenge of the challengeId parameter', async () => {
    const environment = await createRunEnvironment();
    addChallengeRoutes(environment.api, [buildChallenge(), buildChallenge({ id: 'challenge-2', name: 'Club 50' })]);
    await renderApp(environment, 'Home', { screen: 'Run', params: { challengeId: 'challenge-2' } });
    await screen.findByText('Club 50');

    await pressStartRun();
    await pressButton('Start');
    await act(() => moveRunner(environment, 5, 3));

    expect(environment.server.runs).toMatchObject([{ kind: 'challenge', challengeId: 'challenge-2' }]);
  });

  test('does not round the distance covered up to the target', async () => {
    const environment = await createRunEnvironment();
    addChallengeRoutes(environment.api, [buildChallenge({ accumulatedKm: 99.96 })]);
    await renderApp(environment);

    await selectOption('Challenge');

    expect(await screen.findByText('99.9 of 100 km · ends 31 Oct')).toBeVisible();
  });

  test('does not offer a challenge that has ended', async () => {
    const environment = await createRunEnvironment();
    addChallengeRoutes(environment.api, [buildChallenge({ endDate: '2026-10-09' })]);
    await renderApp(environment);

    await selectOption('Challenge');

    expect(await screen.findByText('No active challenge')).toBeVisible();
  });
});

test('starting a run refetches nothing, because a whole field starts at once', async () => {
  const environment = await createRunEnvironment({ races: [buildRegisteredRace()] });
  await renderApp(environment);
  await screen.findByText('Canal 5K');
  const previousRequestCount = environment.api.requests.length;

  await pressStartRun();
  await pressButton('Start');
  await screen.findByRole('button', { name: 'Pause' });

  expect(environment.api.requests.slice(previousRequestCount).filter(({ method }) => method === 'GET')).toEqual([]);
});

test('shows the distance of this week', async () => {
  const environment = await createRunEnvironment();
  addProgressRoutes(environment.api, buildWeeks([30, 19.6]));

  await renderApp(environment);

  expect(await screen.findByText('19.6 km this week')).toBeVisible();
});

test('counts the runs that are waiting to upload', async () => {
  const environment = await createRunEnvironment();
  environment.adapters.connectivity.setOnline(false);
  await startRun(environment);
  await finishRun(environment);

  await renderApp(environment);

  expect(await screen.findByText('1 run is waiting to upload')).toBeVisible();
});
