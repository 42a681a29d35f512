import { addRaceRoutes } from '../dev/inMemoryApi/raceRoutes';
import { addRosterRoutes } from '../dev/inMemoryApi/rosterRoutes';
import type { RaceDetail, RosterEntry } from '../src/api/generated';
import { buildRace } from './builders';
import { renderApp } from './renderApp';
import { createTestEnvironment } from './testEnvironment';

export async function renderRegistrations(entries: RosterEntry[], raceOverrides: Partial<RaceDetail> = {}) {
  const environment = await createTestEnvironment();
  const race = buildRace({ isOrganizer: true, ...raceOverrides });
  addRaceRoutes(environment.api, [race]);
  addRosterRoutes(environment.api, race, entries);
  await renderApp(environment, 'Registrations', { raceId: race.id });
  return environment;
}
