import type { CategoryBand, Units } from '../api/generated';
import { type AgeRange, type AthleteGroup, includesAllAges, MAX_AGE } from '../domain/categoryBands';
import { formatShortDistance, joinDetails } from '../domain/format';
import { formatSmallUnitDistance } from '../domain/nearDistance';
import { MAX_GPX_SIZE_MB } from '../domain/raceEditing';
import { METERS_PER_UNIT } from '../domain/units';
import { t } from '.';

function classifyAgeRange(range: AgeRange): 'all' | 'from' | 'under' | 'single' | 'range' {
  if (includesAllAges(range)) return 'all';
  if (range.maxAge === MAX_AGE) return 'from';
  if (range.minAge === 0) return 'under';
  return range.minAge === range.maxAge ? 'single' : 'range';
}

/** Formats "18 to 39", "40 and over", "under 18" or "all ages". */
export function formatAgeRange({ minAge, maxAge }: AgeRange): string {
  return t(`raceEditor.categories.ages.${classifyAgeRange({ minAge, maxAge })}`, {
    minAge,
    maxAge,
    nextAge: maxAge + 1,
  });
}

export function formatAthleteGroup(group: AthleteGroup): string {
  return joinDetails(t(`raceEditor.categories.sexes.${group.sex}`), formatAgeRange(group));
}

/** Returns a name in the style of the presets: "F 18–39", "M 40+", "U18" or "Open". */
export function suggestBandName({ sex, minAge, maxAge }: Omit<CategoryBand, 'name'>): string {
  const kind = classifyAgeRange({ minAge, maxAge });
  if (kind === 'all') return t(`raceEditor.band.allAgesNames.${sex}`);
  const ageName = t(`raceEditor.band.ageNames.${kind}`, { minAge, maxAge, nextAge: maxAge + 1 });
  return sex === 'any' ? ageName : `${sex} ${ageName}`;
}

function formatCourseLength(distanceM: number, units: Units): string {
  return distanceM < METERS_PER_UNIT.km
    ? formatSmallUnitDistance(distanceM, units)
    : formatShortDistance(distanceM, units);
}

/** Words the `details` of a course_file_invalid error. */
export function formatCourseFileCause({ cause, value, limit }: Record<string, string | number>, units: Units): string {
  return t(`raceEditor.upload.causes.${cause}`, {
    defaultValue: t('raceEditor.upload.requirements', { maxSizeMb: MAX_GPX_SIZE_MB }),
    replace: {
      value,
      limit,
      valueDistance: formatCourseLength(Number(value), units),
      limitDistance: formatCourseLength(Number(limit), units),
      maxSizeMb: MAX_GPX_SIZE_MB,
    },
  });
}
