import trackCases from '../../tests/fixtures/trackCases.json';
import { replayLiveTrack } from './liveTrack';
import { calculateMovingTimeMs } from './movingTime';
import { advanceTrack, INITIAL_TRACK_STATE } from './trackFilter';
import { summarizeTrack } from './trackSummary';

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

  // The phone thins its route for drawing, so its segments can have fewer points than the server's.
  test('count of route segments', () => {
    const { segments } = summarizeTrack(replayLiveTrack(points, pauses), pauses, points.at(-1)!.timeMs);

    expect(segments).toHaveLength(expected.segmentPointCounts.length);
  });

  test('moving time at the last point', () => {
    expect(calculateMovingTimeMs(pauses, points.at(-1)!.timeMs)).toBe(expected.movingTimeMs);
  });
});
