import trackCases from '../../tests/fixtures/trackCases.json';
import { calculateMovingTimeMs } from './movingTime';
import { advanceTrack, buildRouteSegments, INITIAL_TRACK_STATE } from './trackFilter';

type PointRow = [timeMs: number, lat: number, lon: number, accuracyM: number | null];

describe.each(trackCases)('$name', ({ pauses, points: rows, expected }) => {
  const points = (rows as PointRow[]).map(([timeMs, lat, lon, accuracyM]) => ({ timeMs, lat, lon, accuracyM }));

  test('distance and splits, with the state stored as JSON after each point', () => {
    let state = INITIAL_TRACK_STATE;
    for (const point of points) {
      state = JSON.parse(JSON.stringify(advanceTrack(state, point, pauses).state));
    }

    expect(state).toMatchObject({
      distanceM: expect.closeTo(expected.distanceM),
      kmTimesMs: expected.kmTimesMs,
      mileTimesMs: expected.mileTimesMs,
    });
  });

  test('route segments', () => {
    const segments = buildRouteSegments(points, pauses);

    expect(segments.map((segment) => segment.length)).toEqual(expected.segmentPointCounts);
  });

  test('moving time at the last point', () => {
    expect(calculateMovingTimeMs(pauses, points.at(-1)!.timeMs)).toBe(expected.movingTimeMs);
  });
});
