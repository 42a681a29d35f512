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
  /** Defaults to the first lap. */
  lapIndex?: number;
}

const MIN_MARKER_SPACING = 24;

function isCourseEnd(kind: MarkerKind): boolean {
  return kind === 'start' || kind === 'finish';
}

export function getMarkerKind(order: number, finishOrder: number, passageTimesS?: PassageTimesS): MarkerKind {
  if (order === 0) return 'start';
  if (order === finishOrder) return 'finish';
  const state = passageTimesS ? getCheckpointState(order, passageTimesS) : 'passed';
  if (state === 'passed') return 'numbered';
  return state === 'missed' ? 'missed' : 'upcoming';
}

/**
 * Marks the start, the finish and one lap, because the numbers of several laps would interleave.
 * That lap is the one of the next checkpoint, or the first if no checkpoint is next.
 */
export function buildCheckpointMarkers(checkpoints: CheckpointLocation[], passageTimesS?: PassageTimesS): MapMarker[] {
  const markedLapIndex = checkpoints[passageTimesS?.length ?? 0]?.lapIndex ?? 0;
  return checkpoints.flatMap(({ lat, lon, lapIndex = 0 }, order) => {
    const kind = getMarkerKind(order, checkpoints.length - 1, passageTimesS);
    const isMarked = lapIndex === markedLapIndex || isCourseEnd(kind);
    return isMarked && lat !== null && lon !== null ? { order, kind, coordinate: { lat, lon } } : [];
  });
}

/** Drops each marker that an earlier one would cover. The start and finish win, and merge when they overlap. */
export function removeOverlappingMarkers(markers: MapMarker[], project: Projection): MapMarker[] {
  const endMarkers = markers.filter(({ kind }) => isCourseEnd(kind));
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
