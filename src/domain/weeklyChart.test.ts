import { buildWeeks } from '../../tests/activityBuilders';
import { buildDistancePlot, buildPacePlot } from './weeklyChart';

describe('distance plot', () => {
  test('has empty bars on a finite axis with no runs', () => {
    expect(buildDistancePlot(buildWeeks(), 'km')).toEqual({ tickLabels: ['2', '1', '0'], heights: Array(12).fill(0) });
  });

  test('has one bar with one run', () => {
    expect(buildDistancePlot(buildWeeks([7]), 'km')).toEqual({
      tickLabels: ['8', '4', '0'],
      heights: [...Array(11).fill(0), 0.875],
    });
  });

  test('fits a 200 km week', () => {
    const { tickLabels, heights } = buildDistancePlot(buildWeeks([200, 0, 20]), 'km');

    expect(tickLabels).toEqual(['200', '100', '0']);
    expect(heights.slice(-3)).toEqual([1, 0, 0.1]);
  });

  test('labels the axis in miles', () => {
    expect(buildDistancePlot(buildWeeks([200]), 'mi').tickLabels).toEqual(['160', '80', '0']);
  });
});

describe('pace plot', () => {
  test('has no points with no runs', () => {
    expect(buildPacePlot(buildWeeks(), 'km').heights).toEqual(Array(12).fill(null));
  });

  test('centers the point of one run', () => {
    expect(buildPacePlot(buildWeeks([5], [300]), 'km')).toEqual({
      tickLabels: ['4:50', '5:00', '5:10'],
      heights: [...Array(11).fill(null), 0.5],
    });
  });

  test('draws a faster week higher, and no point for an empty week', () => {
    const { tickLabels, heights } = buildPacePlot(buildWeeks([10, 0, 10], [355, 0, 315]), 'km');

    expect(tickLabels).toEqual(['5:15', '5:35', '5:55']);
    expect(heights.slice(-3)).toEqual([0, null, 1]);
  });

  test('labels the axis in minutes per mile', () => {
    expect(buildPacePlot(buildWeeks([5], [300]), 'mi').tickLabels).toEqual(['7:55', '8:05', '8:15']);
  });
});
