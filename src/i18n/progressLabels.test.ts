import { formatRaceResult } from './progressLabels';

test.each([
  [false, '11th of 40'],
  [true, '11th of 40 · Manual'],
])('a result with isManual=%s reads "%s"', (isManual, expectedText) => {
  const result = { status: 'finished', isUnderReview: false, isManual, position: 11, athleteCount: 40 } as const;

  expect(formatRaceResult(result)).toBe(expectedText);
});
