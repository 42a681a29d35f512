import { screen } from '@testing-library/react-native';

import { ApiRefusal } from '../../../dev/inMemoryApi/inMemoryApi';
import { buildRace, buildRegistration } from '../../../tests/builders';
import { createRaceEnvironment } from '../../../tests/raceEnvironment';
import { pressButton, renderApp } from '../../../tests/renderApp';
import type { OwnRegistration, RaceDetail } from '../../api/generated';

async function openRace(overrides: Partial<RaceDetail>) {
  const environment = await createRaceEnvironment([buildRace(overrides)]);
  await renderApp(environment, 'RaceDetail', { raceId: 'race-1' });
  return environment;
}

test.each<[string, Partial<RaceDetail>]>([
  ['This race is full', { registrationCount: 50 }],
  ['Registration is over', { windowEnd: '2026-10-10T08:05:00Z' }],
  ['This race is closed', { status: 'closed' }],
  ['This race is a draft', { status: 'draft', isOrganizer: true }],
])('shows "%s" instead of Register', async (expectedTitle, overrides) => {
  await openRace(overrides);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Register' })).toBeNull();
});

test.each<[string, Partial<OwnRegistration>]>([
  ['24:10', { status: 'finished', raceTimeS: 1450 }],
  ['4:50 /km', { status: 'finished', raceTimeS: 1450 }],
  ['Under review', { status: 'finished', raceTimeS: 1450, isUnderReview: true }],
  ['The organizer entered this time.', { status: 'finished', raceTimeS: 1450, isManual: true }],
  ['Did not finish', { status: 'dnf' }],
  ['The organizer’s reason: Cut the second lap', { status: 'dq', dqReason: 'Cut the second lap' }],
])('shows "%s" for the athlete’s own result', async (expectedText, overrides) => {
  await openRace({ registration: buildRegistration(overrides) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows the window in the race’s time zone and names that zone', async () => {
  await openRace({
    timeZone: 'America/New_York',
    windowStart: '2026-10-10T09:00:00-04:00',
    windowEnd: '2026-10-10T09:30:00-04:00',
  });

  expect(await screen.findByLabelText('Start window 9:00–9:30')).toBeOnTheScreen();
  expect(screen.getByText('Dates and times are in New York time.')).toBeOnTheScreen();
});

test('shows the distance of a virtual race without a course', async () => {
  await openRace({ mode: 'virtual', course: null });

  expect(await screen.findByLabelText('5.00 km')).toBeOnTheScreen();
});

test('tells the organizer that a raised limit is unpaid', async () => {
  await openRace({ isOrganizer: true, athleteLimit: 120 });

  expect(await screen.findByText('Pay to raise the limit to 120')).toBeOnTheScreen();
});

test('hides the organizer’s actions from other users', async () => {
  await openRace({ athleteLimit: 120 });

  await screen.findByRole('button', { name: 'Register' });

  expect(screen.queryByText('You organize this race')).toBeNull();
});

test('offers Register again after a confirmed withdrawal', async () => {
  await openRace({ registration: buildRegistration() });

  await pressButton('Withdraw from race');
  await pressButton('Withdraw');

  expect(await screen.findByRole('button', { name: 'Register' })).toBeOnTheScreen();
});

test('explains a refused withdrawal', async () => {
  const { api } = await openRace({ registration: buildRegistration() });
  api.addRoute('DELETE', '/races/{race_id}/register', () =>
    Promise.reject(new ApiRefusal(422, 'withdrawal_after_close')),
  );

  await pressButton('Withdraw from race');
  await pressButton('Withdraw');

  expect(await screen.findByText('This race is closed, so you can no longer withdraw.')).toBeOnTheScreen();
});
