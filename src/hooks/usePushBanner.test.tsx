import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildRace } from '../../tests/builders';
import { createRaceEnvironment } from '../../tests/raceEnvironment';
import { renderApp } from '../../tests/renderApp';

beforeEach(async () => {
  const environment = await createRaceEnvironment([buildRace()]);
  await renderApp(environment, 'Home', { screen: 'Profile' });
  act(() => environment.adapters.push.emitMessage({ type: 'result', raceId: 'race-1', raceName: 'Canal 5K' }));
});

test('a pushed result shows a banner that opens the race', async () => {
  await userEvent.press(await screen.findByText('Your result is in'));

  expect(await screen.findByRole('button', { name: 'Register' })).toBeVisible();
});

test('a banner announces its title and its message', () => {
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Your result is in. Tap to open Canal 5K.',
  );
});
