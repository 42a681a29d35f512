import { formatChallengeDates, formatRequiredDistance } from './challengeLabels';

test.each([
  ['2026-10-01', '2026-10-31', '1–31 Oct'],
  ['2025-09-07', '2025-11-29', '7 Sep – 29 Nov 2025'],
  ['2025-12-30', '2026-12-24', '30 Dec 2025 – 24 Dec 2026'],
])('in 2026, formats %s to %s as "%s"', (startDate, endDate, expectedText) => {
  expect(formatChallengeDates({ startDate, endDate }, '2026-10-10')).toBe(expectedText);
});

test.each([
  [4, '0.1 km'],
  [57_800.000_000_1, '57.8 km'],
  [57_801, '57.9 km'],
])('rounds a required distance of %d m up to %s', (distanceM, expectedText) => {
  expect(formatRequiredDistance(distanceM, 'km')).toBe(expectedText);
});
