import { screen } from '@testing-library/react-native';

import { buildRace } from '../../../tests/builders';
import { createRaceEnvironment } from '../../../tests/raceEnvironment';
import { renderApp } from '../../../tests/renderApp';

test('opens the race of a linked code without a tap', async () => {
  await renderApp(await createRaceEnvironment([buildRace()]), 'JoinRace', { code: 'cana5k' });

  expect(await screen.findByText('Live race · Code CANA5K')).toBeOnTheScreen();
});

test('explains an unknown code and keeps it in the field', async () => {
  await renderApp(await createRaceEnvironment([]), 'JoinRace', { code: 'ZZZZZZ' });

  expect(await screen.findByText('No race has this code. Check it with your organizer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Race code')).toHaveDisplayValue('ZZZZZZ');
});

test('disables Find race while the code is incomplete', async () => {
  await renderApp(await createRaceEnvironment([]), 'JoinRace', { code: 'CANA5' });

  expect(await screen.findByRole('button', { name: 'Find race' })).toBeDisabled();
});
