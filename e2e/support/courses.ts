import { moveCoordinate } from '../../dev/simulator/simulatedRoute';
import type { Coordinate } from '../../src/domain/geo';
import { measurePolyline } from '../../src/domain/polyline';

const ORIGIN: Coordinate = { lat: 45.5152, lon: -122.6784 };
const POINT_COUNT_PER_STREET = 8;
// Displayed distances are truncated, so a course must not be shorter than requested.
const DISTANCE_MARGIN_M = 0.05;

/** The corners of a loop through city blocks and along a river, as [east, north] in arbitrary units. */
// prettier-ignore
const STREET_CORNERS: [number, number][] = [
  [0, 0], [-6, 25], [-4, 28], [34, 36], [37, 34], [39, 25], [42, 23], [63, 28], [65, 31], [63, 42], [65, 45],
  [100, 53], [132, 37], [136, 33], [144, -4], [141, -11], [124, -32], [112, -37], [94, -39], [64, -47],
  [44, -53], [16, -55], [11, -51], [0, 0],
];

function buildLoop(metersPerUnit: number): Coordinate[] {
  const offsets = STREET_CORNERS.flatMap(([east, north], index) => {
    const nextCorner = STREET_CORNERS[index + 1];
    if (!nextCorner) return [{ east, north }];
    return Array.from({ length: POINT_COUNT_PER_STREET }, (_, step) => ({
      east: east + ((nextCorner[0] - east) * step) / POINT_COUNT_PER_STREET,
      north: north + ((nextCorner[1] - north) * step) / POINT_COUNT_PER_STREET,
    }));
  });
  return offsets.map(({ east, north }) => moveCoordinate(ORIGIN, north * metersPerUnit, east * metersPerUnit));
}

/** Returns a closed street loop of `distanceM`. */
export function buildStreetLoop(distanceM: number): Coordinate[] {
  const estimatedScale = distanceM / measurePolyline(buildLoop(1)).lengthM;
  // A second pass corrects for the Earth's curvature.
  return buildLoop(
    (estimatedScale * (distanceM + DISTANCE_MARGIN_M)) / measurePolyline(buildLoop(estimatedScale)).lengthM,
  );
}

export function buildGpx(points: Coordinate[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Chipless" xmlns="http://www.topografix.com/GPX/1/1">',
    '<trk><trkseg>',
    ...points.map(({ lat, lon }) => `<trkpt lat="${lat.toFixed(8)}" lon="${lon.toFixed(8)}"/>`),
    '</trkseg></trk>',
    '</gpx>\n',
  ].join('\n');
}
