import { act, screen } from '@testing-library/react-native';

import { addChallengeRoutes } from '../../../dev/inMemoryApi/activityRoutes';
import { buildChallenge } from '../../../tests/activityBuilders';
import { buildProfile } from '../../../tests/builders';
import { fillField, pressButton, renderApp } from '../../../tests/renderApp';
import { createTestEnvironment } from '../../../tests/testEnvironment';

// createURL reads the scheme from the app manifest, which Jest does not have.
jest.mock('expo-linking', () => ({ createURL: (path: string) => `chipless://${path}` }));

async function renderChallenges(challenge = buildChallenge(), profile = buildProfile()) {
  const environment = await createTestEnvironment(profile);
  addChallengeRoutes(environment.api, [challenge]);
  await renderApp(environment, 'Home', { screen: 'Challenges' });
  await screen.findByText(challenge.name);
  return environment;
}

async function renderJoinScreen(code?: string) {
  const environment = await createTestEnvironment();
  addChallengeRoutes(environment.api, [], [buildChallenge()]);
  await renderApp(environment, 'JoinChallenge', { code });
  return environment;
}

describe('list', () => {
  test('shows the distance that an active challenge still needs', async () => {
    await renderChallenges();

    expect(screen.getByText('57.8 km to go')).toBeOnTheScreen();
    expect(screen.getByText('About 2.8 km a day')).toBeOnTheScreen();
  });

  test('uses miles', async () => {
    await renderChallenges(buildChallenge(), buildProfile({ units: 'mi' }));

    expect(screen.getByLabelText('26.2 of 62.1 mi')).toBeOnTheScreen();
    expect(screen.queryByText(/km/)).toBeNull();
  });

  test.each([
    ['21 days left', {}],
    ['Last day', { endDate: '2026-10-10' }],
    ['In 5 days', { startDate: '2026-10-15', accumulatedKm: 0 }],
    ['Completed', { accumulatedKm: 100 }],
    ['Ended', { endDate: '2026-10-09' }],
  ])('tags a challenge "%s"', async (expectedTag, fields) => {
    await renderChallenges(buildChallenge(fields));

    expect(screen.getByText(expectedTag)).toBeOnTheScreen();
  });

  test('does not round a missed target up to 100%', async () => {
    await renderChallenges(buildChallenge({ endDate: '2026-10-09', accumulatedKm: 99.98 }));

    expect(screen.getByText('99%')).toBeOnTheScreen();
  });
});

describe('join', () => {
  test('opens the challenge of a typed code', async () => {
    await renderJoinScreen();

    await fillField('Challenge code', 'run-234');
    await pressButton('Join challenge');

    expect(await screen.findByText('Leaderboard')).toBeOnTheScreen();
  });

  test('does not join from a link without a tap', async () => {
    const { api } = await renderJoinScreen('RUN234');

    expect(screen.getByRole('button', { name: 'Join challenge' })).toBeEnabled();
    expect(api.requests.filter(({ method }) => method === 'POST')).toEqual([]);
  });

  test('explains an unknown code', async () => {
    await renderJoinScreen('ZZZZZZ');

    await pressButton('Join challenge');

    expect(await screen.findByText(/No challenge has this code/)).toBeOnTheScreen();
  });
});

describe('detail', () => {
  const leaderboard = [1, 2, 3, 4, 5, 6, 7].map((position) => ({
    position,
    name: `Runner ${position}`,
    accumulatedKm: 50 - position,
    isOwn: position === 7,
  }));

  test('shows the own row under the first five', async () => {
    await renderChallenges(buildChallenge({ leaderboard }));

    await pressButton(/Leaf Fall 100/);

    expect(await screen.findByLabelText('7th, Runner 7, You, 43.00 km')).toBeOnTheScreen();
    expect(screen.queryByText('Runner 6')).toBeNull();
  });

  test('shows the remaining rows on request', async () => {
    await renderChallenges(buildChallenge({ leaderboard }));
    await pressButton(/Leaf Fall 100/);

    await pressButton('Show more');

    expect(screen.getByText('Runner 6')).toBeOnTheScreen();
  });

  test('shares the code and the link', async () => {
    const { adapters } = await renderChallenges();
    await pressButton(/Leaf Fall 100/);

    await pressButton('Invite');

    expect(adapters.sharing.messages).toEqual([
      'Join me in Leaf Fall 100 on Chipless: 100 km, 1–31 Oct. Use the code RUN234 or open chipless://join-challenge/RUN234',
    ]);
  });

  test('shows the progress and the code offline', async () => {
    const { adapters } = await renderChallenges();
    await act(async () => adapters.connectivity.setOnline(false));

    await pressButton(/Leaf Fall 100/);

    expect(await screen.findByText('Load the leaderboard')).toBeOnTheScreen();
    expect(screen.getByText('57.8 km to go')).toBeOnTheScreen();
    expect(screen.getByText('RUN234')).toBeOnTheScreen();
  });

  test('returns to a list without the challenge after leaving', async () => {
    await renderChallenges();
    await pressButton(/Leaf Fall 100/);

    await pressButton('Leave challenge');
    await pressButton('Leave');

    expect(await screen.findByText('Take on a challenge')).toBeOnTheScreen();
  });
});

test('hides a loaded challenge that the user has left on another phone', async () => {
  const environment = await createTestEnvironment();
  addChallengeRoutes(environment.api, [buildChallenge()]);
  await renderApp(environment, 'ChallengeDetail', { challengeId: 'challenge-1' });
  await screen.findByText('Leaderboard');

  addChallengeRoutes(environment.api, []);
  await act(() => environment.services.queryClient.refetchQueries());

  expect(await screen.findByText('You’re not in this challenge')).toBeOnTheScreen();
});
