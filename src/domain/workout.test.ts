import { array, assert, integer, property, tuple } from 'fast-check';

import { buildWorkout, buildWorkoutPause, buildWorkoutPoints, getWorkoutTimeMs } from '../../tests/workoutImport';
import { measureWorkout } from './workout';

describe('figures', () => {
  test('takes the distance from the route instead of the total of the watch', () => {
    expect(measureWorkout(buildWorkout({ reportedDistanceM: 2500 })).distanceM).toBeCloseTo(2400, 1);
  });

  test('excludes the time and distance of a pause', () => {
    const { distanceM, movingTimeS } = measureWorkout(buildWorkout({ pauses: [buildWorkoutPause(100, 200)] }));

    expect(movingTimeS).toBe(500);
    expect(distanceM).toBeCloseTo(2000, 1);
  });

  test('adds no distance across a gap of more than 30 s', () => {
    const points = [...buildWorkoutPoints(0, 300), ...buildWorkoutPoints(350, 600)];

    expect(measureWorkout(buildWorkout({ points })).distanceM).toBeCloseTo(2200, 1);
  });

  test('counts points without accuracy', () => {
    const points = buildWorkoutPoints(0, 600).map((point) => ({ ...point, accuracyM: null }));

    expect(measureWorkout(buildWorkout({ points })).distanceM).toBeCloseTo(2400, 1);
  });

  test('reports the total of the watch for a workout without a route', () => {
    const workout = measureWorkout(buildWorkout({ points: [], reportedDistanceM: 4000 }));

    expect(workout).toMatchObject({ routeStatus: 'missing', distanceM: 4000 });
  });

  test('treats a single point as no route', () => {
    expect(measureWorkout(buildWorkout({ points: buildWorkoutPoints(0, 0) })).routeStatus).toBe('missing');
  });

  test('distinguishes a withheld route from a missing one', () => {
    expect(measureWorkout(buildWorkout({ points: null })).routeStatus).toBe('consentRequired');
  });
});

describe('uploaded points', () => {
  test('orders the parts of a route by time', () => {
    const points = [...buildWorkoutPoints(10, 15), ...buildWorkoutPoints(0, 5)];

    const { upload } = measureWorkout(buildWorkout({ points }));

    expect(upload.points.map((point) => point.t)).toEqual([0, 5, 10, 15].map(getWorkoutTimeMs));
  });

  test.each([
    ['a latitude of NaN', { lat: NaN }],
    ['a longitude beyond 180', { lon: 181 }],
    ['an accuracy worse than 30 m', { accuracyM: 30.5 }],
    ['a time before the start', { timestampMs: getWorkoutTimeMs(-1) }],
    ['a time after the end', { timestampMs: getWorkoutTimeMs(601) }],
  ])('drops a point with %s', (_description, overrides) => {
    const points = buildWorkoutPoints(0, 0).map((point) => ({ ...point, ...overrides }));

    expect(measureWorkout(buildWorkout({ points })).upload.points).toEqual([]);
  });

  test('keeps every second point of a route with over 200,000', () => {
    const workout = buildWorkout({ points: buildWorkoutPoints(0, 1_000_000), endedAtMs: getWorkoutTimeMs(1_000_000) });

    expect(measureWorkout(workout).upload.points).toHaveLength(100_001);
  });
});

describe('uploaded pauses', () => {
  test('merges overlapping pauses', () => {
    const pauses = [buildWorkoutPause(150, 250), buildWorkoutPause(100, 200), buildWorkoutPause(160, 170)];

    expect(measureWorkout(buildWorkout({ pauses })).upload.pauseIntervals).toEqual([buildWorkoutPause(100, 250)]);
  });

  test('clips a pause to the end of the workout', () => {
    const pauses = [buildWorkoutPause(590, 700)];

    expect(measureWorkout(buildWorkout({ pauses })).upload.pauseIntervals).toEqual([buildWorkoutPause(590, 600)]);
  });

  test('drops the shortest of 1,001 pauses', () => {
    const longPauses = Array.from({ length: 1000 }, (_, index) => buildWorkoutPause(index * 5 + 2, index * 5 + 4));
    const workout = buildWorkout({
      pauses: [buildWorkoutPause(0, 1), ...longPauses],
      endedAtMs: getWorkoutTimeMs(5000),
    });

    expect(measureWorkout(workout).upload.pauseIntervals).toEqual(longPauses);
  });

  test('has ascending boundaries for any input', () => {
    const offsetS = integer({ min: -100, max: 700 });
    const pause = tuple(offsetS, offsetS).map(([startS, endS]) => buildWorkoutPause(startS, endS));

    assert(
      property(array(pause), (pauses) => {
        const { pauseIntervals } = measureWorkout(buildWorkout({ pauses, points: [] })).upload;
        const boundariesMs = pauseIntervals.flatMap(({ startMs, endMs }) => [startMs, endMs!]);

        expect(boundariesMs).toEqual([...boundariesMs].sort((first, second) => first - second));
      }),
    );
  });
});

test.each([
  [540, 540],
  [null, -180],
  [1080, -180],
])('uploads a stored UTC offset of %p as %p on a phone in UTC-3', (utcOffsetMinutes, expectedOffsetMinutes) => {
  const offsetSpy = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(180);

  const { upload } = measureWorkout(buildWorkout({ utcOffsetMinutes }));
  offsetSpy.mockRestore();

  expect(upload.utcOffsetMinutes).toBe(expectedOffsetMinutes);
});
