import type { Coordinate } from './geo';
import { buildCheckpointMarkers, removeOverlappingMarkers } from './mapMarkers';

function listVisibleKinds(longitudes: number[]) {
  const markers = buildCheckpointMarkers(longitudes.map((lon) => ({ lat: 0, lon })));
  return removeOverlappingMarkers(markers, ({ lon }: Coordinate) => ({ x: lon, y: 0 })).map(({ kind }) => kind);
}

test('merges the start and finish of a loop', () => {
  expect(listVisibleKinds([0, 100, 1])).toEqual(['startAndFinish', 'numbered']);
});

test('keeps the finish when a numbered marker overlaps it', () => {
  expect(listVisibleKinds([0, 99, 100])).toEqual(['start', 'finish']);
});
