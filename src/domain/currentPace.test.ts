import { advancePaceWindow, calculateCurrentPaceSPerKm } from './currentPace';

test('current pace covers the last 200 m', () => {
  const steps = [60_000, 30_000, 10_000, 10_000, 10_000].map((durationMs) => ({ distanceM: 50, durationMs }));

  expect(calculateCurrentPaceSPerKm(steps.reduce(advancePaceWindow, []))).toBe(300);
});
