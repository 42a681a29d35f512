import { act, screen } from '@testing-library/react-native';

import { addChallengeRoutes } from '../../../dev/inMemoryApi/activityRoutes';
import { buildProfile } from '../../../tests/builders';
import { fillField, pickDateTime, pressButton, renderApp } from '../../../tests/renderApp';
import { createTestEnvironment } from '../../../tests/testEnvironment';
import type { Units } from '../../api/generated';

async function renderFilledForm(targetText: string, units: Units = 'km') {
  const environment = await createTestEnvironment(buildProfile({ units }));
  addChallengeRoutes(environment.api, []);
  await renderApp(environment, 'CreateChallenge');
  await fillField('Challenge name', 'Harbor Club');
  await fillField(`Target distance (${units})`, targetText);
  return environment;
}

test('creates a challenge with a target in miles, and opens it', async () => {
  const { api } = await renderFilledForm('1,000', 'mi');
  await pickDateTime('Last day', '2027-03-31');

  await pressButton('Create challenge');

  expect(await screen.findByText('of 1000 mi')).toBeOnTheScreen();
  expect(api.requests).toContainEqual({
    method: 'POST',
    path: '/challenges',
    body: { name: 'Harbor Club', targetKm: 1609.344, startDate: '2026-10-10', endDate: '2027-03-31' },
  });
});

test('previews the daily distance', async () => {
  await renderFilledForm('100');

  expect(screen.getByText('100 km in 30 days')).toBeOnTheScreen();
  expect(screen.getByText(/about 3.4 km a day/)).toBeOnTheScreen();
});

test('states the range of the target in the user’s units', async () => {
  await renderFilledForm('0', 'mi');

  await pressButton('Create challenge');

  expect(await screen.findByText('Enter a distance from 0.7 mi to 6213.7 mi.')).toBeOnTheScreen();
});

test('refuses a last day in the past', async () => {
  await renderFilledForm('100');
  await pickDateTime('First day', '2026-10-01');
  await pickDateTime('Last day', '2026-10-09');

  await pressButton('Create challenge');

  expect(await screen.findByText('The last day can’t be in the past.')).toBeOnTheScreen();
});

test('keeps the input when saving fails', async () => {
  const { adapters } = await renderFilledForm('100');
  await act(async () => adapters.connectivity.setOnline(false));

  await pressButton('Create challenge');

  expect(await screen.findByText('Couldn’t create the challenge')).toBeOnTheScreen();
  expect(screen.getByLabelText('Challenge name')).toHaveDisplayValue('Harbor Club');
});

test('goes back with unsaved input only after a confirmation', async () => {
  await renderFilledForm('100');

  await pressButton('Back');
  await pressButton(/^Discard/);

  expect(screen.queryByText('New challenge')).toBeNull();
});
