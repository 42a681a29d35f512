import { locateOnCourse } from '../../tests/builders';
import { replayLiveTrack } from './liveTrack';
import { summarizeTrack } from './trackSummary';

const SIX_HOURS_S = 21_600;

function buildPoints(durationS: number, speedMps: number) {
  return Array.from({ length: durationS + 1 }, (_, timeS) => ({
    ...locateOnCourse(timeS * speedMps),
    timeMs: timeS * 1000,
    accuracyM: 5,
  }));
}

test('the route of a six-hour run has at most 500 points and still begins at the start', () => {
  const routePoints = replayLiveTrack(buildPoints(SIX_HOURS_S, 3), []).route.segments.flat();

  expect(routePoints.length).toBeLessThanOrEqual(500);
  expect(routePoints[0]).toEqual({ lat: 52, lon: 5 });
});

test('the route stays bounded with 1,000 pauses', () => {
  const pauses = Array.from({ length: 1000 }, (_, index) => ({
    startMs: index * 20_000,
    endMs: index * 20_000 + 5000,
  }));

  const { route } = replayLiveTrack(buildPoints(20_000, 3), pauses);

  expect(route.segments.flat().length).toBeLessThanOrEqual(500);
});

test('the pace window does not grow while the runner stands still', () => {
  expect(replayLiveTrack(buildPoints(3600, 0), []).paceWindow).toHaveLength(1);
});

test('a summary has whole splits and a shorter last one', () => {
  const { kmSplits, mileSplits } = summarizeTrack(replayLiveTrack(buildPoints(700, 3), []), [], 700_000);

  expect(kmSplits.map((split) => split.durationS)).toEqual([333, 333, 34]);
  expect(mileSplits.map((split) => split.durationS)).toEqual([536, 164]);
});

test('a summary has no split for a remainder under 50 m', () => {
  expect(summarizeTrack(replayLiveTrack(buildPoints(345, 3), []), [], 345_000).kmSplits).toHaveLength(1);
});

test('a summary’s route ends at the last point', () => {
  const { segments } = summarizeTrack(replayLiveTrack(buildPoints(100, 3), []), [], 100_000);

  expect(segments.flat().at(-1)).toEqual(locateOnCourse(300));
});
