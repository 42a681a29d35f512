import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildProfile, buildRace } from '../../tests/builders';
import { createRaceEnvironment } from '../../tests/raceEnvironment';
import { pressButton } from '../../tests/renderApp';
import { startRun } from '../../tests/runner';
import type { Profile } from '../api/generated';
import { AppNavigator } from './AppNavigator';
import { AppProviders } from './AppProviders';
import { linking } from './linking';

// The value that createURL('/') has in a build with the scheme "chipless".
jest.mock('expo-linking', () => ({ createURL: () => 'chipless:///' }));

const JOIN_URL = 'chipless://join/CANA5K';
const RACE_SUBTITLE = 'Live race · Code CANA5K';

async function launchApp(profile: Profile | null, initialUrl: string | null) {
  jest.mocked(Linking.addEventListener).mockClear();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  const environment = await createRaceEnvironment([buildRace()], profile);
  const { services } = environment;
  render(
    <AppProviders services={services}>
      <AppNavigator linking={linking} />
    </AppProviders>,
  );
  await screen.findAllByRole('heading');

  return {
    signIn: () => act(() => services.session.startSession({ token: 'token', user: buildProfile() })),
    signOut: () => act(() => services.session.endSession()),
    startFreeRun: () => act(() => startRun(environment)),
  };
}

async function receiveLink(url: string) {
  await act(async () => jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url }));
}

test('a join link opens its race', async () => {
  await launchApp(buildProfile(), JOIN_URL);

  expect(await screen.findByText(RACE_SUBTITLE)).toBeOnTheScreen();
});

test('a link that launches the app while signed out opens after sign-in', async () => {
  const { signIn } = await launchApp(null, JOIN_URL);

  await signIn();

  expect(await screen.findByText(RACE_SUBTITLE)).toBeOnTheScreen();
});

test('a link that arrives on Sign in opens above the tabs after sign-in', async () => {
  const { signIn } = await launchApp(null, null);
  await receiveLink(JOIN_URL);
  await signIn();
  await screen.findByText(RACE_SUBTITLE);

  await pressButton('Back');

  expect(await screen.findByText('Challenges')).toBeOnTheScreen();
});

test('a link does not open again at the next sign-in', async () => {
  const { signIn, signOut } = await launchApp(null, JOIN_URL);
  await signIn();
  await screen.findByText(RACE_SUBTITLE);

  await signOut();
  await signIn();

  expect(await screen.findByText('Challenges')).toBeOnTheScreen();
  expect(screen.queryByText(RACE_SUBTITLE)).toBeNull();
});

test('a link that arrives during a run leads back to the run', async () => {
  const { startFreeRun } = await launchApp(buildProfile(), null);
  await startFreeRun();
  await receiveLink(JOIN_URL);
  await screen.findByText(RACE_SUBTITLE);

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});
