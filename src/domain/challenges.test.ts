import { buildChallenge } from '../../tests/activityBuilders';
import {
  calculateCompletedFraction,
  calculateDailyDistanceM,
  getChallengeStatus,
  isChallengeOpen,
  sortChallenges,
} from './challenges';

test.each([
  ['2026-09-30', 0, 'upcoming'],
  ['2026-10-01', 0, 'active'],
  ['2026-10-31', 99.99, 'active'],
  ['2026-11-01', 99.99, 'ended'],
  ['2026-10-20', 100, 'completed'],
  ['2026-11-01', 100, 'completed'],
])('on %s, %d km in October’s 100 km challenge is %s', (today, accumulatedKm, expectedStatus) => {
  expect(getChallengeStatus(buildChallenge({ accumulatedKm }), today)).toBe(expectedStatus);
});

test('limits the completed fraction to 1', () => {
  expect(calculateCompletedFraction({ targetKm: 60, accumulatedKm: 65.5 })).toBe(1);
});

test.each([
  ['2026-08-01', 2000],
  ['2026-10-11', 3100],
  ['2026-10-31', 62_000],
])('on %s, 62 km in October take %d m a day', (today, expectedDistanceM) => {
  expect(calculateDailyDistanceM(buildChallenge({ accumulatedKm: 38 }), today)).toBe(expectedDistanceM);
});

test('lists the active challenge that ends first, then upcoming and past ones', () => {
  const challenges = [
    buildChallenge({ id: 'ended', endDate: '2026-10-09' }),
    buildChallenge({ id: 'completed', accumulatedKm: 100 }),
    buildChallenge({ id: 'upcoming', startDate: '2026-10-11' }),
    buildChallenge({ id: 'active-late', endDate: '2026-11-29' }),
    buildChallenge({ id: 'active-early' }),
  ];

  const ids = sortChallenges(challenges, '2026-10-10').map(({ id }) => id);

  expect(ids).toEqual(['active-early', 'active-late', 'upcoming', 'completed', 'ended']);
});

test.each([
  ['2026-09-30', false],
  ['2026-10-01', true],
  ['2026-10-31', true],
  ['2026-11-01', false],
])('a run on %s counts toward October’s challenge: %s', (today, expected) => {
  expect(isChallengeOpen(buildChallenge(), today)).toBe(expected);
});
