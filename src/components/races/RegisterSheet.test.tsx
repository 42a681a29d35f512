import { screen, userEvent } from '@testing-library/react-native';

import { ApiRefusal } from '../../../dev/inMemoryApi/inMemoryApi';
import { buildProfile, buildRace } from '../../../tests/builders';
import { createRaceEnvironment } from '../../../tests/raceEnvironment';
import { pickDateTime, pressButton, renderApp } from '../../../tests/renderApp';
import type { CategoryPreview, PreviewCategoryData, Profile } from '../../api/generated';

const RETURNING_ATHLETE = buildProfile({ birthDate: '1996-10-11', sex: 'F' });

async function openRegisterSheet(profile: Profile) {
  const race = buildRace();
  const environment = await createRaceEnvironment([race], profile);
  environment.api.addRoute<PreviewCategoryData, CategoryPreview>(
    'POST',
    '/races/{race_id}/category-preview',
    ({ body }) => {
      if (body.birthDate.startsWith('2026'))
        throw new ApiRefusal(422, 'implausible_birth_date', { minAge: 1, maxAge: 120 });
      return { age: 29, category: race.categories.find(({ sex }) => sex === body.sex) ?? null };
    },
  );
  await renderApp(environment, 'RaceDetail', { raceId: 'race-1' });
  await pressButton('Register');
  return { ...environment, race };
}

test('sends the chosen birth date and sex, then shows the bib', async () => {
  const { api } = await openRegisterSheet(buildProfile());

  await pickDateTime('Birth date', '1996-10-11');
  await userEvent.press(screen.getByRole('radio', { name: 'Female' }));
  await pressButton('Register and get my bib');

  expect(await screen.findByLabelText('Bib 27, Ada Brandt, F 18–29')).toBeOnTheScreen();
  expect(api.requests).toContainEqual({
    method: 'POST',
    path: '/races/race-1/register',
    body: { birthDate: '1996-10-11', sex: 'F' },
  });
});

test('previews the category from the profile’s birth date and sex', async () => {
  await openRegisterSheet(RETURNING_ATHLETE);

  expect(await screen.findByText('You are 29 on race day')).toBeOnTheScreen();
});

test('says when the athlete matches no category', async () => {
  await openRegisterSheet(RETURNING_ATHLETE);

  await userEvent.press(screen.getByRole('radio', { name: 'X' }));

  expect(await screen.findByText('Overall only')).toBeOnTheScreen();
});

test('asks for each missing value at its field', async () => {
  await openRegisterSheet(buildProfile());

  await pressButton('Register and get my bib');

  expect(await screen.findByText('Choose a birth date.')).toBeOnTheScreen();
  expect(screen.getByText('Choose Female, Male or X.')).toBeOnTheScreen();
});

test('reports an implausible birth date before submitting', async () => {
  await openRegisterSheet(RETURNING_ATHLETE);

  await pickDateTime('Birth date', '2026-03-01');

  expect(await screen.findByText('Check the year. The age on race day must be 1 to 120.')).toBeOnTheScreen();
});

test('says that the race is full when the last slot was taken after loading', async () => {
  const { race } = await openRegisterSheet(RETURNING_ATHLETE);
  race.registrationCount = 50;

  await pressButton('Register and get my bib');

  expect(await screen.findAllByText('This race is full')).not.toHaveLength(0);
  expect(screen.getByRole('button', { name: 'Register and get my bib' })).toBeDisabled();
});

test('keeps the values when the request fails', async () => {
  const { api } = await openRegisterSheet(RETURNING_ATHLETE);
  api.addRoute('POST', '/races/{race_id}/register', () => Promise.reject(new ApiRefusal(503, 'unavailable')));

  await pickDateTime('Birth date', '1997-02-03');
  await pressButton('Register and get my bib');

  expect(await screen.findByText('Couldn’t register')).toBeOnTheScreen();
  expect(screen.getByText('3 February 1997')).toBeOnTheScreen();
});

test('asks before discarding a chosen birth date', async () => {
  await openRegisterSheet(buildProfile());
  await pickDateTime('Birth date', '1996-10-11');

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});
