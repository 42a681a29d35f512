import { buildRunListItem } from '../../tests/activityBuilders';
import { buildRegistration, TEST_TIME_MS } from '../../tests/builders';
import { buildRunRace } from '../../tests/runScreens';
import { buildVirtualRace, buildWorkout } from '../../tests/workoutImport';
import { measureWorkout } from './workout';
import { findDefaultImportRace, findIneligibility, listImportRaces } from './workoutEligibility';

const finishedRegistration = buildRegistration({ status: 'finished' });

describe('listImportRaces', () => {
  test.each([
    ['whose window opens now', { windowStart: '2026-10-10T08:10:00Z' }],
    ['whose window ended 14 days ago', { windowStart: '2026-09-20T00:00:00Z', windowEnd: '2026-09-26T08:10:00Z' }],
    ['that closed without a finish', { status: 'closed' as const }],
  ])('offers a race %s', (_description, overrides) => {
    expect(listImportRaces([buildVirtualRace(overrides)], TEST_TIME_MS)).toHaveLength(1);
  });

  test.each([
    ['whose window has not opened', { windowStart: '2026-10-10T08:10:01Z' }],
    ['whose window ended earlier', { windowStart: '2026-09-20T00:00:00Z', windowEnd: '2026-09-26T08:09:59Z' }],
    ['that closed with a finish', { status: 'closed' as const, registration: finishedRegistration }],
  ])('omits a race %s', (_description, overrides) => {
    expect(listImportRaces([buildVirtualRace(overrides)], TEST_TIME_MS)).toEqual([]);
  });
});

test('the default race is the first that is neither closed nor finished', () => {
  const races = [
    buildVirtualRace({ id: 'closed', status: 'closed' }),
    buildVirtualRace({ id: 'finished', registration: finishedRegistration }),
    buildVirtualRace({ id: 'pending' }),
  ];

  expect(findDefaultImportRace(races, TEST_TIME_MS)?.id).toBe('pending');
});

describe('findIneligibility', () => {
  const race = buildVirtualRace();
  const workout = { ...measureWorkout(buildWorkout()), distanceM: 10_000 };
  const importedRun = buildRunListItem({ source: 'import', startedAt: '2026-10-09T07:00:00Z' });

  test('accepts a workout of exactly the race distance', () => {
    expect(findIneligibility(workout, race, [])).toBeNull();
  });

  test('gives the missing distance in a virtual race', () => {
    expect(findIneligibility({ ...workout, distanceM: 9970 }, race, [])).toEqual({
      reason: 'tooShort',
      courseDistanceM: 10_000,
      missingDistanceM: 30,
    });
  });

  test('applies no minimum distance in a live race', () => {
    expect(findIneligibility({ ...workout, distanceM: 9970 }, { ...race, mode: 'live' }, [])).toBeNull();
  });

  test('refuses a start one second before the window', () => {
    const laterRace = buildVirtualRace({ windowStart: '2026-10-09T07:00:01Z' });

    expect(findIneligibility(workout, laterRace, [])).toEqual({ reason: 'outsideWindow' });
  });

  test('refuses a workout without a route for history too', () => {
    expect(findIneligibility(measureWorkout(buildWorkout({ points: [] })), null, [])).toEqual({ reason: 'noRoute' });
  });

  test('does not judge the distance of a withheld route', () => {
    expect(findIneligibility(measureWorkout(buildWorkout({ points: null })), race, [])).toBeNull();
  });

  test('refuses a second import to history', () => {
    expect(findIneligibility(workout, null, [importedRun])).toEqual({ reason: 'alreadyImported' });
  });

  test('accepts a workout from history for a race', () => {
    expect(findIneligibility(workout, race, [importedRun])).toBeNull();
  });

  test('names the race in which the workout already counts', () => {
    const countedRun = { ...importedRun, race: buildRunRace({ name: 'Canal 5K' }) };

    expect(findIneligibility(workout, race, [countedRun])).toEqual({
      reason: 'alreadySubmitted',
      raceName: 'Canal 5K',
    });
  });

  test('ignores a phone run with the same start', () => {
    expect(findIneligibility(workout, null, [{ ...importedRun, source: 'phone' }])).toBeNull();
  });
});
