import { buildRegistration, TEST_TIME_MS } from '../../tests/builders';
import { buildRegisteredRace } from '../../tests/runScreens';
import { hasLiveRaceToRun, listRacesForSubmission, listRacesToRun } from './raceChoices';

// The window is 8:00 to 10:00.
const RACE = { ...buildRegisteredRace(), thumbnail: [] };

test.each([
  ['07:44:59', 0],
  ['07:45:00', 1],
  ['10:00:00', 1],
  ['10:00:01', 0],
])('at %s, %d race can be chosen', (time, expectedCount) => {
  expect(listRacesToRun([RACE], Date.parse(`2026-10-10T${time}Z`))).toHaveLength(expectedCount);
});

test('a disqualified runner cannot choose the race', () => {
  const race = buildRegisteredRace({ registration: buildRegistration({ status: 'dq' }) });

  expect(listRacesToRun([race], TEST_TIME_MS)).toEqual([]);
});

test.each([
  ['phone', '07:58:00', 1],
  ['phone', '07:57:59', 0],
  ['import', '07:59:59', 0],
] as const)('a %s run from %s can be submitted to %d race', (source, time, expectedCount) => {
  expect(listRacesForSubmission([RACE], { source, startedAt: `2026-10-10T${time}Z` })).toHaveLength(expectedCount);
});

test.each([
  ['live', 'dnf', true],
  ['live', 'finished', false],
  ['virtual', 'registered', false],
] as const)('a %s race with status %s expects the runner at a start line: %s', (mode, status, expected) => {
  expect(hasLiveRaceToRun([buildRegisteredRace({ mode, registration: buildRegistration({ status }) })])).toBe(expected);
});
