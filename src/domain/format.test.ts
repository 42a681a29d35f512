import { formatDistanceValue, formatElapsedTime, formatInitials, formatPaceValue, formatShortDistance } from './format';
import { calculatePaceSPerKm } from './units';

test.each([
  [0, '0:00'],
  [1452, '24:12'],
  [3599.6, '59:59'],
  [3969, '1:06:09'],
  [36_061, '10:01:01'],
])('formats %d s as %s', (durationS, expected) => {
  expect(formatElapsedTime(durationS)).toBe(expected);
});

test('carries a rounded pace into the minutes', () => {
  expect(formatPaceValue(299.6, 'km')).toBe('5:00');
});

test('converts a pace to minutes per mile', () => {
  expect(formatPaceValue(300, 'mi')).toBe('8:03');
});

test.each([
  [49, '--'],
  [50, '5:00'],
])('shows the pace of %d m in 15 s as %s', (distanceM, expected) => {
  expect(formatPaceValue(calculatePaceSPerKm(15, distanceM), 'km')).toBe(expected);
});

test('truncates a distance instead of rounding it up', () => {
  expect(formatDistanceValue(4996, 'km')).toBe('4.99');
});

test('does not truncate floating-point error', () => {
  expect(formatDistanceValue(4999.9999999, 'km')).toBe('5.00');
});

test('converts a distance to miles', () => {
  expect(formatDistanceValue(5000, 'mi')).toBe('3.10');
});

test('omits a zero decimal from a short distance', () => {
  expect(formatShortDistance(10_020, 'km')).toBe('10 km');
});

test.each([
  [21_097.5, 'km', '21.1 km'],
  [42_195, 'km', '42.2 km'],
  [42_195, 'mi', '26.2 mi'],
  [16_093, 'mi', '10 mi'],
] as const)('rounds a course of %d m in %s to %s', (distanceM, units, expectedText) => {
  expect(formatShortDistance(distanceM, units)).toBe(expectedText);
});

test.each([
  ['Ada de Vries', 'AV'],
  ['élan', 'É'],
])('abbreviates %s to %s', (name, expected) => {
  expect(formatInitials(name)).toBe(expected);
});
