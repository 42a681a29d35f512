import { fireEvent, screen } from '@testing-library/react-native';

import { ApiRefusal } from '../../../dev/inMemoryApi/inMemoryApi';
import { addRaceRoutes } from '../../../dev/inMemoryApi/raceRoutes';
import { buildRace } from '../../../tests/builders';
import { renderApp } from '../../../tests/renderApp';
import { createTestEnvironment } from '../../../tests/testEnvironment';
import type { Awards, AwardWinner, GetAwardsData, UpdateAwardSettingsData } from '../../api/generated';

const WINNER: AwardWinner = { position: 1, bib: 3, name: 'Lena Aldana', raceTimeS: 1200, isManual: false };

async function renderAwards(overrides: Partial<Awards> = {}, isOrganizer = true) {
  const environment = await createTestEnvironment();
  const awards: Awards = {
    hasOnePrizePerAthlete: false,
    isFinal: true,
    onCourseCount: 0,
    underReviewCount: 0,
    overall: [{ sex: 'F', winners: [WINNER] }],
    categories: [],
    ...overrides,
  };
  addRaceRoutes(environment.api, [buildRace({ isOrganizer })]);
  environment.api.addRoute<GetAwardsData, Awards>('GET', '/races/{race_id}/awards', () => awards);
  await renderApp(environment, 'Awards', { raceId: 'race-1' });
  return { api: environment.api, awards };
}

test('a tie and a manual time are marked', async () => {
  const tiedWinner = { ...WINNER, bib: 9, name: 'Edith Moor', isManual: true };
  await renderAwards({ overall: [{ sex: 'F', winners: [WINNER, tiedWinner] }] });

  expect(await screen.findByLabelText('1st, Edith Moor, Bib 9 · Tie · Manual, 20 minutes')).toBeOnTheScreen();
});

test('undecided results are counted above the awards', async () => {
  await renderAwards({ isFinal: false, onCourseCount: 2, underReviewCount: 1 });

  expect(await screen.findByText('2 on the course · 1 under review')).toBeOnTheScreen();
});

test('a race without a finisher has no winners yet', async () => {
  await renderAwards({ overall: [] });

  expect(await screen.findByText('No winners yet')).toBeOnTheScreen();
});

test('the one-prize switch is saved and reloads the winners', async () => {
  const { api, awards } = await renderAwards();
  api.addRoute<UpdateAwardSettingsData, void>('PUT', '/races/{race_id}/award-settings', ({ body }) => {
    const winners = [{ ...WINNER, name: 'Nora Vasik' }];
    Object.assign(awards, body, { categories: [{ categoryId: 'category-1', name: 'F 18–29', winners }] });
  });

  fireEvent(await screen.findByRole('switch'), 'valueChange', true);

  expect(await screen.findByText('Nora Vasik')).toBeOnTheScreen();
  expect(awards.hasOnePrizePerAthlete).toBe(true);
});

test('the switch returns to its stored value when the save fails', async () => {
  const { api } = await renderAwards();
  api.addRoute<UpdateAwardSettingsData, never>('PUT', '/races/{race_id}/award-settings', () => {
    throw new ApiRefusal(503, 'unavailable');
  });

  fireEvent(await screen.findByRole('switch'), 'valueChange', true);

  expect(await screen.findByText('Couldn’t save the setting')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a runner reads the one-prize rule without a switch', async () => {
  await renderAwards({ hasOnePrizePerAthlete: true }, false);

  await screen.findByText('One prize a person');

  expect(screen.queryByRole('switch')).toBeNull();
});
