import { calculateDistanceM, type Coordinate } from './geo';

interface Polyline {
  lengthM: number;
  /** Returns the last point for any distance beyond `lengthM`. */
  findPosition(distanceM: number): Coordinate;
}

export function measurePolyline(points: Coordinate[]): Polyline {
  const lastPoint = points.at(-1);
  if (!lastPoint) throw new Error('points is empty');
  const segments = points.map((end, index) => {
    const start = points[index - 1] ?? end;
    return { start, end, lengthM: calculateDistanceM(start, end) };
  });

  return {
    lengthM: segments.reduce((sumM, { lengthM }) => sumM + lengthM, 0),
    findPosition(distanceM) {
      let remainingM = distanceM;
      for (const { start, end, lengthM } of segments) {
        if (remainingM < lengthM) {
          const fraction = remainingM / lengthM;
          return {
            lat: start.lat + (end.lat - start.lat) * fraction,
            lon: start.lon + (end.lon - start.lon) * fraction,
          };
        }
        remainingM -= lengthM;
      }
      return lastPoint;
    },
  };
}
