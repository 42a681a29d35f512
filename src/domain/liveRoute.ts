/** A route of bounded size for drawing. Its point spacing doubles each time it outgrows MAX_POINT_COUNT. */

import { calculateDistanceM, type Coordinate } from './geo';

const MAX_POINT_COUNT = 500;
const INITIAL_SPACING_M = 8;

export interface LiveRoute {
  /** The lines to draw. The array keeps its identity until a point is added. */
  segments: Coordinate[][];
  closedSegments: Coordinate[][];
  openSegment: Coordinate[];
  spacingM: number;
}

function buildRoute(closedSegments: Coordinate[][], openSegment: Coordinate[], spacingM: number): LiveRoute {
  const segments = openSegment.length > 1 ? [...closedSegments, openSegment] : closedSegments;
  return { segments, closedSegments, openSegment, spacingM };
}

export const EMPTY_ROUTE = buildRoute([], [], INITIAL_SPACING_M);

/** Keeps every second point and both ends. */
function halveSegment(segment: Coordinate[]): Coordinate[] {
  return segment.filter((_, index) => index % 2 === 0 || index === segment.length - 1);
}

function limitRoute(route: LiveRoute): LiveRoute {
  const pointCount = route.segments.reduce((count, segment) => count + segment.length, 0);
  if (pointCount <= MAX_POINT_COUNT) return route;
  // A two-point segment cannot be halved, and is too short to see at this scale.
  const closedSegments = route.closedSegments.filter((segment) => segment.length > 2).map(halveSegment);
  return buildRoute(closedSegments, halveSegment(route.openSegment), route.spacingM * 2);
}

export function extendRoute(route: LiveRoute, { lat, lon }: Coordinate): LiveRoute {
  const lastPoint = route.openSegment.at(-1);
  if (lastPoint && calculateDistanceM(lastPoint, { lat, lon }) < route.spacingM) return route;
  return limitRoute(buildRoute(route.closedSegments, [...route.openSegment, { lat, lon }], route.spacingM));
}

export function discardOpenSegment(route: LiveRoute): LiveRoute {
  return buildRoute(route.closedSegments, [], route.spacingM);
}

/** Ends the open segment at `endPoint`, which the spacing may have left out. */
export function closeOpenSegment(route: LiveRoute, endPoint: Coordinate | null): LiveRoute {
  const lastPoint = route.openSegment.at(-1);
  if (!lastPoint || !endPoint || calculateDistanceM(lastPoint, endPoint) === 0) {
    return buildRoute(route.segments, [], route.spacingM);
  }
  const segment = [...route.openSegment, { lat: endPoint.lat, lon: endPoint.lon }];
  return buildRoute([...route.closedSegments, segment], [], route.spacingM);
}
