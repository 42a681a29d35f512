import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiRefusal } from '../../../dev/inMemoryApi/inMemoryApi';
import { openRaceEditor } from '../../../tests/raceEditor';
import { fillField, pressButton, selectOption } from '../../../tests/renderApp';
import type { SetCategoriesData, SetRegistrationSettingsData } from '../../api/generated';

test('a band without a typed name is named by its sex and ages', async () => {
  await openRaceEditor('categories');

  await pressButton('Add band');
  await selectOption('Female');
  await fillField('From age', '30');
  await pressButton('Save');

  expect(await screen.findByText('F 30+')).toBeOnTheScreen();
});

test('the suggested name of a band follows its ages', async () => {
  await openRaceEditor('categories');

  await pressButton(/^Edit M 18–29/);
  await fillField('To age', '34');
  await pressButton('Save');

  expect(await screen.findByText('M 18–34')).toBeOnTheScreen();
});

test('refuses a band whose ages are reversed', async () => {
  await openRaceEditor('categories');

  await pressButton(/^Edit M 18–29/);
  await fillField('To age', '12');
  await pressButton('Save');

  expect(await screen.findByText('Can’t be below “From age”.')).toBeOnTheScreen();
});

test('asks before closing a band sheet with unsaved text', async () => {
  await openRaceEditor('categories');
  await pressButton('Add band');
  await fillField('Band name', 'Walkers');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('names the limit when there are too many bands', async () => {
  const { api } = await openRaceEditor('categories');
  const refusal = new ApiRefusal(422, 'too_many_categories', { limit: 40 });
  api.addRoute<SetCategoriesData, never>('PUT', '/races/{race_id}/categories', () => Promise.reject(refusal));

  await pressButton('Add band');
  await pressButton('Save');

  expect(await screen.findByText(/^A race can have up to 40 category bands/)).toBeOnTheScreen();
});

test('removes a band', async () => {
  await openRaceEditor('categories');

  await pressButton(/^Edit M 18–29/);
  await pressButton('Remove band');

  await waitFor(() => expect(screen.queryByText('Edit band')).not.toBeOnTheScreen());
  expect(screen.queryByText('M 18–29')).toBeNull();
});

test('names the athletes that have no band', async () => {
  await openRaceEditor('categories');

  expect(screen.getByText(/Female: 30 and over/)).toBeOnTheScreen();
});

test('a preset replaces the bands', async () => {
  await openRaceEditor('categories');

  await pressButton('Presets');
  await selectOption(/Women and men/);
  await pressButton('Use these bands');

  expect(await screen.findByText('Women')).toBeOnTheScreen();
  expect(screen.queryByText('F 18–29')).toBeNull();
});

test('publishes an unlisted race at the free limit', async () => {
  const { race } = await openRaceEditor('categories');

  fireEvent(screen.getByRole('switch', { name: 'Show in search' }), 'valueChange', false);
  await pressButton('Publish race');

  await waitFor(() => expect(screen.queryByText('Category bands')).not.toBeOnTheScreen());
  expect(race).toMatchObject({ status: 'open', athleteLimit: 50, isListed: false });
});

test('a limit of 51 leads to payment instead of publishing', async () => {
  await openRaceEditor('categories');

  await pressButton('Increase athlete limit');

  expect(screen.getByRole('button', { name: 'Continue to payment' })).toBeOnTheScreen();
  expect(screen.queryByText('Publish race')).toBeNull();
});

test('a paid draft can be published above the free limit', async () => {
  await openRaceEditor('categories', { athleteLimit: 120, paid: true });

  expect(screen.getByRole('button', { name: 'Publish race' })).toBeOnTheScreen();
});

test('names the range of the limit at its field', async () => {
  await openRaceEditor('categories');

  await fillField('Athlete limit', '10,001');
  await pressButton('Continue to payment');

  expect(await screen.findByText('Enter a whole number from 1 to 10,000.')).toBeOnTheScreen();
});

test('explains a limit below the registration count', async () => {
  const { api } = await openRaceEditor('categories', { status: 'open' });
  const refusal = new ApiRefusal(422, 'limit_below_registrations', { registrationCount: 26 });
  api.addRoute<SetRegistrationSettingsData, never>('PUT', '/races/{race_id}/registration-settings', () =>
    Promise.reject(refusal),
  );

  await fillField('Athlete limit', '20');
  await pressButton('Save changes');

  expect(await screen.findByText(/26 athletes have registered/)).toBeOnTheScreen();
});
