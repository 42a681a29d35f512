import { screen, userEvent } from '@testing-library/react-native';

import { ApiRefusal } from '../../../dev/inMemoryApi/inMemoryApi';
import { buildRace, buildRegistration } from '../../../tests/builders';
import { createRaceEnvironment } from '../../../tests/raceEnvironment';
import { pressButton, renderApp } from '../../../tests/renderApp';
import type { ListPastRacesData, RaceDetail, RacePage } from '../../api/generated';
import { getMyRacesOptions } from '../../api/generated/@tanstack/react-query.gen';

async function openRacesTab(races: RaceDetail[]) {
  await renderApp(await createRaceEnvironment(races), 'Home', { screen: 'Races' });
}

test('offers Join by code when there are no races', async () => {
  await openRacesTab([buildRace({ isListed: false })]);

  await userEvent.paste(await screen.findByLabelText('Race code'), 'can a5k');
  await pressButton('Find race');

  expect(await screen.findByText('Live race · Code CANA5K')).toBeOnTheScreen();
});

test('features the next registered race with its bib and window', async () => {
  await openRacesTab([buildRace({ registration: buildRegistration() })]);

  expect(await screen.findByRole('button', { name: /Canal 5K/ })).toHaveTextContent(/Live.*Bib 27.*Today · 8:00–10:00/);
});

test.each([
  [/12 left/, { registrationCount: 38 }],
  [/Full/, { registrationCount: 50 }],
  [/Draft/, { isOrganizer: true, status: 'draft' }],
  [/24:12/, { status: 'closed', registration: buildRegistration({ status: 'finished', raceTimeS: 1452 }) }],
] as const)('marks a row with %s', async (expectedText, overrides) => {
  await openRacesTab([buildRace(overrides)]);

  expect(await screen.findByRole('button', { name: /Canal 5K/ })).toHaveTextContent(expectedText);
});

test('shows open races beyond the first three on request', async () => {
  await openRacesTab(['First', 'Second', 'Third', 'Fourth'].map((name) => buildRace({ id: name, name })));

  await pressButton('Show more open races');

  expect(screen.getByText('Fourth')).toBeOnTheScreen();
});

test('loads the next page of past races on request', async () => {
  const environment = await createRaceEnvironment([]);
  environment.api.addRoute<ListPastRacesData, RacePage>('GET', '/me/past-races', ({ query: { offset } }) => ({
    items: [{ ...buildRace({ id: `race-${offset}`, name: `Race at ${offset}`, status: 'closed' }), thumbnail: [] }],
    nextOffset: offset === '0' ? 10 : null,
  }));
  await renderApp(environment, 'Home', { screen: 'Races' });

  await pressButton('Show earlier races');

  expect(await screen.findByText('Race at 10')).toBeOnTheScreen();
});

test('replaces the lists with the matches of the search text', async () => {
  await openRacesTab([buildRace(), buildRace({ id: 'race-2', name: 'Forest 10K' })]);

  await userEvent.paste(screen.getByLabelText('Search by name or race code'), ' forest ');

  expect(await screen.findByText('Forest 10K')).toBeOnTheScreen();
  expect(screen.queryByText('Canal 5K')).toBeNull();
});

test('says when a search has no match', async () => {
  await openRacesTab([buildRace()]);

  await userEvent.paste(screen.getByLabelText('Search by name or race code'), 'marathon');

  expect(await screen.findByText('No race found')).toBeOnTheScreen();
});

test('opens the bib of a stored race while offline', async () => {
  const environment = await createRaceEnvironment([buildRace({ registration: buildRegistration() })]);
  await environment.services.queryClient.prefetchQuery(getMyRacesOptions());
  environment.adapters.connectivity.setOnline(false);
  await renderApp(environment, 'Home', { screen: 'Races' });

  await pressButton(/Canal 5K/);

  expect(await screen.findByLabelText('Bib 27, Ada Brandt, F 18–29')).toBeOnTheScreen();
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test('recovers from a failed first load', async () => {
  const environment = await createRaceEnvironment([buildRace()]);
  const getMyRaces = jest.fn().mockRejectedValueOnce(new ApiRefusal(503, 'unavailable'));
  getMyRaces.mockResolvedValue({ registered: [], organized: [], details: [] });
  environment.api.addRoute('GET', '/me/races', getMyRaces);
  await renderApp(environment, 'Home', { screen: 'Races' });

  await pressButton('Try again');

  expect(await screen.findByText('Canal 5K')).toBeOnTheScreen();
});
