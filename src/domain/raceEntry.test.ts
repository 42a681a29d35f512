import { buildRace, buildRegistration, TEST_TIME_MS } from '../../tests/builders';
import { canImportWorkout, canWithdraw, getPrimaryAction, selectFeaturedRace } from './raceEntry';

/** The window of buildRace is 8:00 to 10:00 on this day. */
function parseRaceDayTime(time: string) {
  return Date.parse(`2026-10-10T${time}:00Z`);
}

test.each([
  ['draft', '07:00', 'resumeDraft'],
  ['open', '07:00', 'register'],
  ['running', '10:00', 'register'],
  ['running', '10:01', 'liveRanking'],
  ['closed', '09:00', 'results'],
] as const)('without a registration, race status %s at %s leads with %s', (status, time, expectedAction) => {
  expect(getPrimaryAction(buildRace({ status }), parseRaceDayTime(time))).toBe(expectedAction);
});

test('an unpaid limit above 50 gives no further slots', () => {
  const race = buildRace({ athleteLimit: 80, effectiveAthleteLimit: 50, registrationCount: 50 });

  expect(getPrimaryAction(race, TEST_TIME_MS)).toBe('liveRanking');
});

test.each([
  ['registered', '07:44', 'liveRanking'],
  ['registered', '07:45', 'run'],
  ['dnf', '09:00', 'run'],
  ['finished', '09:00', 'liveRanking'],
  ['dq', '09:00', 'liveRanking'],
] as const)('registration status %s at %s leads with %s', (status, time, expectedAction) => {
  const race = buildRace({ registration: buildRegistration({ status }) });

  expect(getPrimaryAction(race, parseRaceDayTime(time))).toBe(expectedAction);
});

test.each([
  ['beforeWindow', false],
  ['inWindow', true],
  ['afterWindow', true],
  ['closed', false],
] as const)('import is offered in phase %s: %s', (phase, expected) => {
  expect(canImportWorkout(buildRegistration(), phase)).toBe(expected);
});

test('import is not offered after a manual time', () => {
  expect(canImportWorkout(buildRegistration({ status: 'finished', isManual: true }), 'inWindow')).toBe(false);
});

test.each([
  ['registered', 'inWindow', true],
  ['started', 'inWindow', false],
  ['dq', 'beforeWindow', false],
  ['registered', 'closed', false],
] as const)('status %s in phase %s can withdraw: %s', (status, phase, expected) => {
  expect(canWithdraw(buildRegistration({ status }), phase)).toBe(expected);
});

test('features the race without a result whose window ends next', () => {
  const races = [
    buildRace({ name: 'All week', windowEnd: '2026-10-11T23:59:00Z' }),
    buildRace({ name: 'Ended', windowEnd: '2026-10-09T10:00:00Z' }),
    buildRace({ name: 'Finished', registration: buildRegistration({ status: 'finished' }) }),
    buildRace({ name: 'This morning' }),
  ];

  expect(selectFeaturedRace(races, TEST_TIME_MS)?.name).toBe('This morning');
});
