import { buildRace, TEST_TIME_MS } from '../../tests/builders';
import { getRacePhase, isInStartWindow } from './raceWindow';

test.each([
  ['2026-10-10T07:59:59Z', 'beforeWindow'],
  ['2026-10-10T08:00:00Z', 'inWindow'],
  ['2026-10-10T10:00:00Z', 'inWindow'],
  ['2026-10-10T10:00:01Z', 'afterWindow'],
])('at %s a race stored as open is in phase %s', (instant, expectedPhase) => {
  expect(getRacePhase(buildRace({ status: 'open' }), Date.parse(instant))).toBe(expectedPhase);
});

test.each(['draft', 'closed'] as const)('status %s overrides the window', (status) => {
  expect(getRacePhase(buildRace({ status }), TEST_TIME_MS)).toBe(status);
});

test('applies the UTC offset of the window', () => {
  const race = { windowStart: '2026-10-10T08:00:00+09:00', windowEnd: '2026-10-10T10:00:00+09:00' };

  expect(isInStartWindow(race, Date.parse('2026-10-09T23:30:00Z'))).toBe(true);
});

test.each([
  ['2026-10-10T07:57:59Z', false],
  ['2026-10-10T07:58:00Z', true],
  ['2026-10-10T10:02:00Z', true],
  ['2026-10-10T10:02:01Z', false],
])('a window with a tolerance of 2 minutes holds %s: %s', (instant, expected) => {
  expect(isInStartWindow(buildRace(), Date.parse(instant), 120_000)).toBe(expected);
});
