import { locateOnOutline, parseDistanceM, suggestCheckpointDistanceM } from './raceEditing';

describe('parseDistanceM', () => {
  test('reads a decimal comma', () => {
    expect(parseDistanceM('5,5', 'km', [])).toBe(5500);
  });

  test('converts miles', () => {
    expect(parseDistanceM('10', 'mi', [])).toBe(16_093.44);
  });

  test('maps a displayed value back to its exact distance', () => {
    expect(parseDistanceM('0.62', 'mi', [1000])).toBe(1000);
  });

  test('returns null for text that is not a number', () => {
    expect(parseDistanceM('five', 'km', [])).toBeNull();
  });
});

test.each([0.75, 2.75])('locates %d laps at three quarters of the outline', (lapProgress) => {
  const outline = [0, 1, 4].map((lat) => ({ lat, lon: 5 }));

  expect(locateOnOutline(outline, lapProgress)).toEqual({ lat: expect.closeTo(3), lon: 5 });
});

test('suggests the middle of the longest leg for a new checkpoint', () => {
  const checkpoints = [0, 1000, 3000, 3500].map((distanceFromStartM) => ({ distanceFromStartM }));

  expect(suggestCheckpointDistanceM(checkpoints)).toBe(2000);
});
