/** Finds overlaps and gaps between category bands. Only the server assigns athletes to them. */

import type { CategoryBand, Sex } from '../api/generated';
import { zCategoryBand, zSex } from '../api/generated/zod.gen';

export const MAX_AGE = Number(zCategoryBand.shape.maxAge.maxValue);

export type AgeRange = Pick<CategoryBand, 'minAge' | 'maxAge'>;

interface BandOverlap extends AgeRange {
  firstName: string;
  secondName: string;
}

export interface AthleteGroup extends AgeRange {
  sex: Sex | 'any';
}

export function includesAllAges({ minAge, maxAge }: AgeRange): boolean {
  return minAge === 0 && maxAge === MAX_AGE;
}

/** A band such as "Open" is meant for the athletes that no narrower band takes. */
function isFallbackFor(band: CategoryBand, other: CategoryBand): boolean {
  const isIdentical = band.sex === other.sex && includesAllAges(other);
  return includesAllAges(band) && !isIdentical;
}

function findOverlap(first: CategoryBand, second: CategoryBand): BandOverlap | null {
  const sharesSex = first.sex === second.sex || first.sex === 'any' || second.sex === 'any';
  if (!sharesSex || isFallbackFor(first, second) || isFallbackFor(second, first)) return null;
  const minAge = Math.max(first.minAge, second.minAge);
  const maxAge = Math.min(first.maxAge, second.maxAge);
  return minAge <= maxAge ? { firstName: first.name, secondName: second.name, minAge, maxAge } : null;
}

export function findOverlaps(bands: CategoryBand[]): BandOverlap[] {
  return bands.flatMap((first, index) => bands.slice(index + 1).flatMap((second) => findOverlap(first, second) ?? []));
}

function findGapsForSex(bands: CategoryBand[], sex: Sex): AthleteGroup[] {
  const matchingBands = bands.filter((band) => band.sex === sex || band.sex === 'any');
  const gaps: AthleteGroup[] = [];
  let nextAge = 0;
  for (const band of matchingBands.sort((first, second) => first.minAge - second.minAge)) {
    if (band.minAge > nextAge) gaps.push({ sex, minAge: nextAge, maxAge: band.minAge - 1 });
    nextAge = Math.max(nextAge, band.maxAge + 1);
  }
  if (nextAge <= MAX_AGE) gaps.push({ sex, minAge: nextAge, maxAge: MAX_AGE });
  return gaps;
}

/** Returns the athletes that match no band. A gap that every sex shares is listed once, as `any`. */
export function findGaps(bands: CategoryBand[]): AthleteGroup[] {
  const gaps = zSex.options.flatMap((sex) => findGapsForSex(bands, sex));
  return gaps.flatMap((gap) => {
    const equalGaps = gaps.filter(({ minAge, maxAge }) => minAge === gap.minAge && maxAge === gap.maxAge);
    if (equalGaps.length < zSex.options.length) return gap;
    return gap === equalGaps[0] ? { ...gap, sex: 'any' } : [];
  });
}
