import { buildRace, buildRegistration, TEST_TIME_MS } from '../../tests/builders';
import { canImportWorkout, canWithdraw, getPrimaryAction, selectFeaturedRace } from './raceEntry';

test.each([
  ['draft', 'resumeDraft'],
  ['beforeWindow', 'register'],
  ['inWindow', 'register'],
  ['afterWindow', 'liveRanking'],
  ['closed', 'results'],
] as const)('without a registration, phase %s leads with %s', (phase, expectedAction) => {
  expect(getPrimaryAction(buildRace(), phase)).toBe(expectedAction);
});

test('an unpaid limit above 50 gives no further slots', () => {
  const race = buildRace({ athleteLimit: 80, effectiveAthleteLimit: 50, registrationCount: 50 });

  expect(getPrimaryAction(race, 'beforeWindow')).toBe('liveRanking');
});

test.each([
  ['registered', 'beforeWindow', 'liveRanking'],
  ['registered', 'inWindow', 'run'],
  ['dnf', 'inWindow', 'run'],
  ['finished', 'inWindow', 'liveRanking'],
  ['dq', 'inWindow', 'liveRanking'],
] as const)('status %s in phase %s leads with %s', (status, phase, expectedAction) => {
  expect(getPrimaryAction(buildRace({ registration: buildRegistration({ status }) }), phase)).toBe(expectedAction);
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
