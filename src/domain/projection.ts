/** Fits coordinates into a rectangle, for drawing without map tiles. */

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

export type Projection = (coordinate: Coordinate) => ScreenPoint;

// About 220 m: the first meters of a run must not fill the viewport.
const MIN_SPAN_DEGREES = 0.002;

function measureRange(values: number[]): { center: number; span: number } {
  const minimum = values.reduce((first, second) => Math.min(first, second), 0);
  const maximum = values.reduce((first, second) => Math.max(first, second), 0);
  return { center: (minimum + maximum) / 2, span: Math.max(maximum - minimum, MIN_SPAN_DEGREES) };
}

/** Returns an equirectangular projection that centers `coordinates` in `viewport`. */
export function createProjection(coordinates: Coordinate[], { width, height, padding }: Viewport): Projection {
  const origin = coordinates[0] ?? { lat: 0, lon: 0 };
  const lonScale = Math.cos(convertToRadians(origin.lat));

  function measureOffset({ lat, lon }: Coordinate): ScreenPoint {
    // Wrapped to ±180°, so that a route across the antimeridian stays continuous.
    const lonOffset = ((lon - origin.lon + 540) % 360) - 180;
    return { x: lonOffset * lonScale, y: origin.lat - lat };
  }

  const offsets = coordinates.map(measureOffset);
  const xRange = measureRange(offsets.map((offset) => offset.x));
  const yRange = measureRange(offsets.map((offset) => offset.y));
  const scale = Math.min((width - 2 * padding) / xRange.span, (height - 2 * padding) / yRange.span);

  return (coordinate) => {
    const { x, y } = measureOffset(coordinate);
    return { x: width / 2 + (x - xRange.center) * scale, y: height / 2 + (y - yRange.center) * scale };
  };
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
