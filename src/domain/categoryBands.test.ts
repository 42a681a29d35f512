import type { CategoryBand, CategorySex } from '../api/generated';
import { findGaps, findOverlaps } from './categoryBands';

function buildBand(name: string, sex: CategorySex, minAge = 0, maxAge = 120): CategoryBand {
  return { name, sex, minAge, maxAge };
}

describe('findOverlaps', () => {
  test('names the ages that two bands share', () => {
    expect(findOverlaps([buildBand('Seniors', 'F', 18, 40), buildBand('Masters', 'any', 40, 59)])).toEqual([
      { firstName: 'Seniors', secondName: 'Masters', minAge: 40, maxAge: 40 },
    ]);
  });

  test('ignores adjacent bands', () => {
    expect(findOverlaps([buildBand('Seniors', 'F', 18, 39), buildBand('Masters', 'F', 40, 59)])).toEqual([]);
  });

  test('ignores bands of different sexes', () => {
    expect(findOverlaps([buildBand('Women', 'F', 18, 39), buildBand('Men', 'M', 18, 39)])).toEqual([]);
  });

  test('ignores an all-ages fallback band', () => {
    expect(
      findOverlaps([buildBand('Seniors', 'F', 18, 39), buildBand('Women', 'F'), buildBand('Open', 'any')]),
    ).toEqual([]);
  });

  test('reports two identical all-ages bands', () => {
    expect(findOverlaps([buildBand('Open', 'any'), buildBand('Walkers', 'any')])).toHaveLength(1);
  });
});

describe('findGaps', () => {
  test('finds none beside a band for everyone', () => {
    expect(findGaps([buildBand('Seniors', 'F', 18, 39), buildBand('Open', 'any')])).toEqual([]);
  });

  test('lists a gap that every sex shares once', () => {
    expect(findGaps([buildBand('Masters', 'any', 45), buildBand('Seniors', 'any', 18, 39)])).toEqual([
      { sex: 'any', minAge: 0, maxAge: 17 },
      { sex: 'any', minAge: 40, maxAge: 44 },
    ]);
  });

  test('names each sex that has no band', () => {
    expect(findGaps([buildBand('Women', 'F')])).toEqual([
      { sex: 'M', minAge: 0, maxAge: 120 },
      { sex: 'X', minAge: 0, maxAge: 120 },
    ]);
  });
});
