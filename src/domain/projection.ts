/** Fits coordinates into a rectangle. */

import { convertToRadians, type Coordinate } from './geo';

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Viewport {
  width: number;
  height: number;
  padding: number;
}

/** Spans are in degrees. */
export interface MapArea {
  center: Coordinate;
  latSpan: number;
  lonSpan: number;
}

export type Projection = (coordinate: Coordinate) => ScreenPoint;

// About 220 m: the first meters of a run must not fill the viewport.
const MIN_SPAN_DEGREES = 0.002;

function measureRange(values: number[]): { center: number; span: number } {
  const minimum = values.reduce((first, second) => Math.min(first, second), 0);
  const maximum = values.reduce((first, second) => Math.max(first, second), 0);
  return { center: (minimum + maximum) / 2, span: Math.max(maximum - minimum, MIN_SPAN_DEGREES) };
}

/** Wraps to ±180°, so that a route across the antimeridian stays continuous. */
function wrapLongitude(lon: number): number {
  return ((lon + 540) % 360) - 180;
}

/** Returns the smallest area with the shape of `viewport` that shows `coordinates` inside its padding. */
export function fitMapArea(coordinates: Coordinate[], { width, height, padding }: Viewport): MapArea {
  const origin = coordinates[0] ?? { lat: 0, lon: 0 };
  const lonScale = Math.cos(convertToRadians(origin.lat));
  const eastRange = measureRange(coordinates.map(({ lon }) => wrapLongitude(lon - origin.lon) * lonScale));
  const northRange = measureRange(coordinates.map(({ lat }) => lat - origin.lat));
  const degreesPerPoint = Math.max(eastRange.span / (width - 2 * padding), northRange.span / (height - 2 * padding));
  return {
    center: { lat: origin.lat + northRange.center, lon: wrapLongitude(origin.lon + eastRange.center / lonScale) },
    latSpan: height * degreesPerPoint,
    lonSpan: (width * degreesPerPoint) / lonScale,
  };
}

/** Returns an equirectangular projection that centers `coordinates` in `viewport`. */
export function createProjection(coordinates: Coordinate[], viewport: Viewport): Projection {
  const { center, latSpan, lonSpan } = fitMapArea(coordinates, viewport);
  return ({ lat, lon }) => ({
    x: viewport.width * (0.5 + wrapLongitude(lon - center.lon) / lonSpan),
    y: viewport.height * (0.5 - (lat - center.lat) / latSpan),
  });
}

/** Builds SVG path data with one subpath per segment. */
export function buildPathData(segments: Coordinate[][], project: Projection): string {
  return segments
    .flatMap((segment) =>
      segment.map(project).map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`),
    )
    .join('');
}

export function measureScreenDistance(first: ScreenPoint, second: ScreenPoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}
