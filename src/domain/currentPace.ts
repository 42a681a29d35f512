import { calculatePaceSPerKm } from './units';

const WINDOW_DISTANCE_M = 200;
// Shorter steps are merged, which bounds the window's length while the runner stands still.
const MIN_STEP_DISTANCE_M = 5;

export interface PaceStep {
  distanceM: number;
  durationMs: number;
}

function sumSteps(steps: PaceStep[]): PaceStep {
  return {
    distanceM: steps.reduce((sumM, step) => sumM + step.distanceM, 0),
    durationMs: steps.reduce((sumMs, step) => sumMs + step.durationMs, 0),
  };
}

/** Appends `step`, and drops the oldest steps that are not needed to cover WINDOW_DISTANCE_M. */
export function advancePaceWindow(window: PaceStep[], step: PaceStep): PaceStep[] {
  const lastStep = window.at(-1);
  const steps =
    lastStep && lastStep.distanceM < MIN_STEP_DISTANCE_M
      ? [...window.slice(0, -1), sumSteps([lastStep, step])]
      : [...window, step];
  while (sumSteps(steps.slice(1)).distanceM >= WINDOW_DISTANCE_M) steps.shift();
  return steps;
}

export function calculateCurrentPaceSPerKm(window: PaceStep[]): number | null {
  const { distanceM, durationMs } = sumSteps(window);
  return calculatePaceSPerKm(durationMs / 1000, distanceM);
}
