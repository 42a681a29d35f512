import { buildRace } from '../../tests/builders';
import { getAcquisitionState } from './acquisitionState';
import { buildRaceTarget } from './runTarget';

// The window is 8:00 to 10:00.
const PROGRESS = { target: buildRaceTarget(buildRace(), 27), startedAtMs: 0, clockOffsetMs: null, isReady: true };

test.each([
  ['07:57:59', 'beforeWindow'],
  ['07:58:00', 'ready'],
  ['10:02:00', 'ready'],
  ['10:02:01', 'afterWindow'],
])('at %s, the state with an accurate fix is %s', (time, expected) => {
  expect(getAcquisitionState(PROGRESS, Date.parse(`2026-10-10T${time}Z`))).toBe(expected);
});

test('compares the window with the clock of the fixes', () => {
  const progress = { ...PROGRESS, clockOffsetMs: 10 * 60_000 };

  expect(getAcquisitionState(progress, Date.parse('2026-10-10T07:50:00Z'))).toBe('ready');
});
