import { formatNearDistance, formatSmallUnitDistance } from './nearDistance';

test.each([
  [0.2, 'km', '1 m'],
  [580, 'km', '580 m'],
  [2000, 'km', '2.00 km'],
  [30, 'mi', '99 ft'],
  [580, 'mi', '0.36 mi'],
] as const)('formats %d m in %s as %s', (distanceM, units, expected) => {
  expect(formatNearDistance(distanceM, units)).toBe(expected);
});

test.each([
  [30, 'km', '30 m'],
  [30, 'mi', '98 ft'],
  [500, 'mi', '1640 ft'],
] as const)('formats %d m in the small unit of %s as %s', (distanceM, units, expected) => {
  expect(formatSmallUnitDistance(distanceM, units)).toBe(expected);
});
