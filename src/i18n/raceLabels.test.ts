import { TEST_TIME_MS } from '../../tests/builders';
import { formatRaceSchedule } from './raceLabels';

test.each([
  ['Today · 8:00–8:30', '2026-10-10T08:00:00Z', '2026-10-10T08:30:00Z', 'UTC'],
  ['Tomorrow · 8:00–8:30', '2026-10-11T08:00:00Z', '2026-10-11T08:30:00Z', 'UTC'],
  ['Sun 18 Oct · 8:00–8:30', '2026-10-18T08:00:00Z', '2026-10-18T08:30:00Z', 'UTC'],
  ['Fri 1 Jan 2027 · 8:00–8:30', '2027-01-01T08:00:00Z', '2027-01-01T08:30:00Z', 'UTC'],
  ['3–11 Oct', '2026-10-03T00:00:00Z', '2026-10-11T23:59:00Z', 'UTC'],
  ['3 Oct – 29 Nov', '2026-10-03T00:00:00Z', '2026-11-29T23:59:00Z', 'UTC'],
  ['17–18 Oct', '2026-10-17T08:00:00Z', '2026-10-18T08:00:00Z', 'UTC'],
  ['Thu 31 Dec · 23:30–0:30', '2026-12-31T23:30:00Z', '2027-01-01T00:30:00Z', 'UTC'],
  ['Sat 10 Oct · 8:00–8:30 New York', '2026-10-10T08:00:00-04:00', '2026-10-10T08:30:00-04:00', 'America/New_York'],
])('formats the schedule "%s"', (expectedText, windowStart, windowEnd, timeZone) => {
  expect(formatRaceSchedule({ windowStart, windowEnd, timeZone }, TEST_TIME_MS)).toBe(expectedText);
});
