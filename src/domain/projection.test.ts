import { buildPathData, createProjection } from './projection';

const VIEWPORT = { width: 100, height: 100, padding: 10 };

test('fits a northward line between the paddings, with north at the top', () => {
  const line = [
    { lat: 52, lon: 5 },
    { lat: 52.1, lon: 5 },
  ];

  expect(buildPathData([line], createProjection(line, VIEWPORT))).toBe('M50.0 90.0L50.0 10.0');
});

test('draws an eastward line across the antimeridian from left to right', () => {
  const line = [
    { lat: 0, lon: 179.99 },
    { lat: 0, lon: -179.99 },
  ];

  expect(buildPathData([line], createProjection(line, VIEWPORT))).toBe('M10.0 50.0L90.0 50.0');
});

test('centers a single coordinate', () => {
  const coordinate = { lat: 52, lon: 5 };

  expect(createProjection([coordinate], VIEWPORT)(coordinate)).toEqual({ x: 50, y: 50 });
});
