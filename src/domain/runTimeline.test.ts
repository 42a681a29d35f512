import { calculateMovingTimeS, closePauses, isGpsLost, type RunTimeline } from './runTimeline';

const TIMELINE: RunTimeline = { startedAtMs: 1_000_000, clockOffsetMs: 0, pauses: [], lastPointTimeMs: 10_000 };

test('moving time stands still during an open pause', () => {
  expect(calculateMovingTimeS({ ...TIMELINE, pauses: [{ startMs: 60_000, endMs: null }] }, 1_200_000)).toBe(60);
});

test('moving time never falls behind the last point when the device clock is set back', () => {
  expect(calculateMovingTimeS(TIMELINE, 400_000)).toBe(10);
});

test.each([
  { deviceTimeMs: 1_040_000, expected: false },
  { deviceTimeMs: 1_040_001, expected: true },
])('the signal is lost only after more than 30 s without a point ($expected)', ({ deviceTimeMs, expected }) => {
  expect(isGpsLost(TIMELINE, deviceTimeMs)).toBe(expected);
});

test('closePauses cuts the pause that holds the end and drops later ones', () => {
  const pauses = [
    { startMs: 10, endMs: 20 },
    { startMs: 30, endMs: 50 },
    { startMs: 60, endMs: null },
  ];

  expect(closePauses(pauses, 40)).toEqual([
    { startMs: 10, endMs: 20 },
    { startMs: 30, endMs: 40 },
  ]);
});
