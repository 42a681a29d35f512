import { buildRace } from '../../tests/builders';
import { buildRaceTarget, type RunTarget } from '../../src/domain/runTarget';
import { chooseStartTimeMs } from './startTime';

// The window is 8:00 to 10:00.
const RACE_TARGET = buildRaceTarget(buildRace(), 27);

function parseTimeMs(time: string) {
  return Date.parse(`2026-10-10T${time}:00Z`);
}

test.each<{ name: string; target: RunTarget; used: [string, string]; expected: string }>([
  { name: 'now, when earlier runs are in the past', target: RACE_TARGET, used: ['08:00', '08:30'], expected: '09:00' },
  { name: 'after a fast-forwarded run', target: { kind: 'free' }, used: ['08:59', '09:24'], expected: '09:24' },
  { name: 'a few minutes ahead in a race', target: RACE_TARGET, used: ['08:59', '09:05'], expected: '09:05' },
  {
    name: 'before the earlier runs when a race cannot wait',
    target: RACE_TARGET,
    used: ['08:59', '09:24'],
    expected: '08:29',
  },
  { name: 'no earlier than the race’s window', target: RACE_TARGET, used: ['08:10', '09:24'], expected: '08:00' },
])('a run starts $name', ({ target, used: [start, end], expected }) => {
  const usedSpan = { startMs: parseTimeMs(start), endMs: parseTimeMs(end) };

  expect(chooseStartTimeMs(target, usedSpan, parseTimeMs('09:00'))).toBe(parseTimeMs(expected));
});
