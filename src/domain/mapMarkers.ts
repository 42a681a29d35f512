import { getCheckpointState, type PassageTimesS } from './checkpoints';
import type { Coordinate } from './geo';
import { measureScreenDistance, type Projection } from './projection';

export type MarkerKind = 'start' | 'finish' | 'startAndFinish' | 'numbered' | 'upcoming' | 'missed';

export interface MapMarker {
  order: number;
  kind: MarkerKind;
  coordinate: Coordinate;
}

export interface CheckpointLocation {
  lat: number | null;
  lon: number | null;
}

const MIN_MARKER_SPACING = 24;

export function getMarkerKind(order: number, finishOrder: number, passageTimesS?: PassageTimesS): MarkerKind {
  if (order === 0) return 'start';
  if (order === finishOrder) return 'finish';
  const state = passageTimesS ? getCheckpointState(order, passageTimesS) : 'passed';
  if (state === 'passed') return 'numbered';
  return state === 'missed' ? 'missed' : 'upcoming';
}

export function buildCheckpointMarkers(checkpoints: CheckpointLocation[], passageTimesS?: PassageTimesS): MapMarker[] {
  return checkpoints.flatMap(({ lat, lon }, order) => {
    if (lat === null || lon === null) return [];
    return { order, kind: getMarkerKind(order, checkpoints.length - 1, passageTimesS), coordinate: { lat, lon } };
  });
}

/** Drops each marker that an earlier one would cover, as on laps. The start and finish win, and merge when they overlap. */
export function removeOverlappingMarkers(markers: MapMarker[], project: Projection): MapMarker[] {
  const endMarkers = markers.filter(({ kind }) => kind === 'start' || kind === 'finish');
  const otherMarkers = markers.filter((marker) => !endMarkers.includes(marker));
  const visibleMarkers: MapMarker[] = [];
  for (const marker of [...endMarkers, ...otherMarkers]) {
    const point = project(marker.coordinate);
    const overlapped = visibleMarkers.find(
      ({ coordinate }) => measureScreenDistance(project(coordinate), point) < MIN_MARKER_SPACING,
    );
    if (!overlapped) visibleMarkers.push({ ...marker });
    else if (marker.kind === 'finish') overlapped.kind = 'startAndFinish';
  }
  return visibleMarkers;
}
