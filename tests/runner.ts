/** Moves the fake location along the course of buildRace, with one fix a second. */

import { setImmediate } from 'node:timers/promises';

import type { RaceProgress } from '../src/api/generated';
import { calculateDistanceM } from '../src/domain/geo';
import type { RunTarget } from '../src/domain/runTarget';
import { buildProfile, locateOnCourse } from './builders';
import type { TestEnvironment } from './testEnvironment';

type Device = Pick<TestEnvironment, 'adapters' | 'services'>;

/** Resolves once storage and the in-memory API, which use promises only, have nothing left to do. */
export async function flushPromises() {
  await setImmediate();
}

export function buildRaceProgress(overrides: Partial<RaceProgress> = {}): RaceProgress {
  return {
    status: 'started',
    isCounted: true,
    isUnderReview: false,
    isManual: false,
    raceTimeS: null,
    passageTimesS: [0],
    position: 11,
    athleteCount: 42,
    nextCheckpointOrder: 1,
    progressM: 0,
    ...overrides,
  };
}

/** Moves the clock without delivering a fix. */
export async function advanceClock({ adapters: { clock } }: Device, durationS: number) {
  clock.setTimeMs(clock.getTimeMs() + durationS * 1000);
  await flushPromises();
}

/** Advances the clock by a second and the runner by `stepM`. Returns the fix there, without delivering it. */
export function takeStep({ adapters: { clock, location } }: Device, stepM: number) {
  const coveredM = calculateDistanceM(locateOnCourse(0), location.store.getState().position);
  location.store.setState({ position: locateOnCourse(coveredM + stepM) });
  clock.setTimeMs(clock.getTimeMs() + 1000);
  const fix = location.buildFix();
  return fix ? [fix] : [];
}

/** Moves the runner for `durationS`, and returns the fixes on the way without delivering them. */
export function collectFixes(device: Device, durationS: number, speedMps: number) {
  return Array.from({ length: durationS }, () => takeStep(device, speedMps)).flat();
}

/** Delivers one fix a second for `durationS`. A speed of 0 stands still. */
export async function moveRunner(device: Device, durationS: number, speedMps: number) {
  for (let second = 0; second < durationS; second++) {
    await device.adapters.location.deliverFixes(takeStep(device, speedMps));
    await flushPromises();
  }
}

// Covers the rounding of stored coordinates, so that a run of 1000 m never reads 0.99 km.
const DISTANCE_MARGIN_M = 0.02;

export async function runDistance(device: Device, distanceM: number, paceSPerKm = 300) {
  const durationS = Math.ceil((distanceM * paceSPerKm) / 1000);
  await moveRunner(device, durationS, (distanceM + DISTANCE_MARGIN_M) / durationS);
}

/** Starts a run and delivers its first fix. */
export async function startRun(device: Device, target: RunTarget = { kind: 'free' }, profile = buildProfile()) {
  const { location } = device.adapters;
  await device.services.recorder.startRun(profile, target);
  const fix = location.buildFix();
  await location.deliverFixes(fix ? [fix] : []);
  await flushPromises();
}

/** Finishes the run, lets its upload go as far as it can, and returns its id. */
export async function finishRun({ services }: Device) {
  const runId = await services.recorder.finishRun();
  if (runId === null) throw new Error('finishRun was called without a run in progress');
  await flushPromises();
  return runId;
}

/** Returns the phone's own figures for the run. The device must be offline, or the run would leave it. */
export async function finishAndSummarize(device: Device) {
  await finishRun(device);
  return device.services.runStore.getState().unsentRuns[0]!.summary;
}
