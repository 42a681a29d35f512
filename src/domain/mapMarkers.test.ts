import type { Coordinate } from './geo';
import { buildCheckpointMarkers, removeOverlappingMarkers } from './mapMarkers';

function listVisibleKinds(longitudes: number[]) {
  const markers = buildCheckpointMarkers(longitudes.map((lon) => ({ lat: 0, lon })));
  return removeOverlappingMarkers(markers, ({ lon }: Coordinate) => ({ x: lon, y: 0 })).map(({ kind }) => kind);
}

function listMarkedOrders(lapIndexes: number[], passageTimesS?: number[]) {
  const checkpoints = lapIndexes.map((lapIndex) => ({ lat: 0, lon: 0, lapIndex }));
  return buildCheckpointMarkers(checkpoints, passageTimesS).map(({ order }) => order);
}

test('marks the first lap and the finish of a lapped course', () => {
  expect(listMarkedOrders([0, 0, 1, 1, 2, 2])).toEqual([0, 1, 5]);
});

test('marks the lap of the next checkpoint during a run', () => {
  expect(listMarkedOrders([0, 0, 1, 1, 2, 2], [0, 290])).toEqual([0, 2, 3, 5]);
});

test('marks the first lap after the finish', () => {
  expect(listMarkedOrders([0, 0, 1, 1], [0, 290, 580, 870])).toEqual([0, 1, 3]);
});

test('merges the start and finish of a loop', () => {
  expect(listVisibleKinds([0, 100, 1])).toEqual(['startAndFinish', 'numbered']);
});

test('keeps the finish when a numbered marker overlaps it', () => {
  expect(listVisibleKinds([0, 99, 100])).toEqual(['start', 'finish']);
});
