import { screen } from '@testing-library/react-native';

import { addRaceEditorRoutes } from '../dev/inMemoryApi/raceEditorRoutes';
import { addRaceRoutes } from '../dev/inMemoryApi/raceRoutes';
import type { RaceDetail, Units } from '../src/api/generated';
import type { EditorStep } from '../src/components/raceEditor/StepIndicator';
import { buildProfile, buildRace } from './builders';
import { pressButton, renderApp } from './renderApp';
import { createTestEnvironment } from './testEnvironment';

export const NO_COURSE: Partial<RaceDetail> = { course: null, courseDistanceM: null, checkpoints: [] };

/** Opens the editor for a new race, or at `step` of a draft with `overrides`. */
export async function openRaceEditor(
  step: 'new' | EditorStep,
  overrides: Partial<RaceDetail> = {},
  units: Units = 'km',
) {
  const environment = await createTestEnvironment(buildProfile({ units }));
  const { api } = environment;
  const race = buildRace({ status: 'draft', isOrganizer: true, registrationCount: 0, ...overrides });
  addRaceRoutes(api, [race]);
  addRaceEditorRoutes(api, race, buildRace());

  await renderApp(environment, 'RaceEditor', step === 'new' ? undefined : { raceId: race.id });
  if (step === 'course' || step === 'categories') await pressButton('Next: course');
  if (step === 'categories') await pressButton('Next: categories');
  await screen.findByLabelText(new RegExp(`^Step . of 3: ${step === 'new' ? 'details' : step}`, 'i'));

  function getLastWrite() {
    return api.requests.findLast(({ method }) => method !== 'GET');
  }
  return { ...environment, race, getLastWrite };
}
