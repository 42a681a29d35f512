/** Scales weekly totals to the two plots of the WeeklyChart. */

import type { Units, WeekTotals } from '../api/generated';
import { formatDistanceValue, formatElapsedTime } from './format';
import { convertPace } from './units';
import { calculateWeekPaceSPerKm } from './weeks';

// Times a power of ten, these are the distances between two grid lines.
const DISTANCE_STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
const PACE_TICK_RESOLUTION_S = 5;
// Keeps a difference of a few seconds from filling the plot.
const MIN_PACE_STEP_S = 10;

export interface Plot<Height> {
  /** The labels of the grid lines, top first. */
  tickLabels: string[];
  /** One per week, from 0 at the bottom grid line to 1 at the top one. */
  heights: Height[];
}

export function buildDistancePlot(weeks: WeekTotals[], units: Units): Plot<number> {
  // The displayed values, so that a week that reads 200.0 has an axis that ends at 200.
  const distances = weeks.map(({ distanceM }) => Number(formatDistanceValue(distanceM, units, 1)));
  const minStep = Math.max(1, Math.max(...distances) / 2);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = (DISTANCE_STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10) * magnitude;
  return {
    tickLabels: [2 * step, step, 0].map(String),
    heights: distances.map((distance) => distance / (2 * step)),
  };
}

/** Returns the pace in whole seconds per unit, as it is displayed. */
function calculateDisplayedPaceS(week: WeekTotals, units: Units): number | null {
  const paceSPerKm = calculateWeekPaceSPerKm(week);
  return paceSPerKm === null ? null : Math.round(convertPace(paceSPerKm, units));
}

/** Faster is higher. A week without a pace has a null height. */
export function buildPacePlot(weeks: WeekTotals[], units: Units): Plot<number | null> {
  const pacesS = weeks.map((week) => calculateDisplayedPaceS(week, units));
  const knownPacesS = pacesS.filter((paceS) => paceS !== null);
  if (knownPacesS.length === 0) return { tickLabels: ['', '', ''], heights: pacesS };

  const fastestS = Math.min(...knownPacesS);
  const slowestS = Math.max(...knownPacesS);
  const middleS = Math.round((fastestS + slowestS) / 2 / PACE_TICK_RESOLUTION_S) * PACE_TICK_RESOLUTION_S;
  const spreadS = Math.max(MIN_PACE_STEP_S, middleS - fastestS, slowestS - middleS);
  const stepS = Math.ceil(spreadS / PACE_TICK_RESOLUTION_S) * PACE_TICK_RESOLUTION_S;
  return {
    tickLabels: [middleS - stepS, middleS, middleS + stepS].map(formatElapsedTime),
    heights: pacesS.map((paceS) => (paceS === null ? null : (middleS + stepS - paceS) / (2 * stepS))),
  };
}

/** Returns the seconds per unit by which `week` was faster, or null unless both weeks have a pace. */
export function calculatePaceGainS(week: WeekTotals, previousWeek: WeekTotals, units: Units): number | null {
  const paceS = calculateDisplayedPaceS(week, units);
  const previousPaceS = calculateDisplayedPaceS(previousWeek, units);
  return paceS === null || previousPaceS === null ? null : previousPaceS - paceS;
}
