/** Keeps a run's times consistent when the device clock differs from the clock of the fixes, or changes. */

import { FIX_INTERVAL_MS } from '../../adapters/location/types';
import { addClockSample, estimateClockOffsetMs, findSteadyClockOffsetMs } from '../../domain/clockOffset';
import type { AccurateFix, Fix } from '../../domain/fix';
import { type LocalRun, updateRecord } from './localRun';

// A smaller change of the clock offset is delivery latency.
const MIN_CLOCK_CHANGE_MS = 5000;

/** Returns how far the device clock and `fix` have moved back together, or 0. iOS stamps fixes with device time. */
function measureClockRollbackMs({ record, clockSamples }: LocalRun, fix: Fix, deviceTimeMs: number): number {
  const previousSample = clockSamples.at(-1);
  const fixTimeMs = fix.timestampMs + record.fixShiftMs;
  if (!previousSample || fixTimeMs >= previousSample.fixTimeMs || record.clockOffsetMs === null) return 0;

  const isDeviceClockSetBack = clockSamples.some((sample) => sample.deviceTimeMs > deviceTimeMs);
  const isOffsetUnchanged = Math.abs(fixTimeMs - deviceTimeMs - record.clockOffsetMs) < MIN_CLOCK_CHANGE_MS;
  return isDeviceClockSetBack && isOffsetUnchanged ? previousSample.fixTimeMs + FIX_INTERVAL_MS - fixTimeMs : 0;
}

/** Returns `fixes` with timestamps that keep increasing after the clock was set back, when they would look old. */
export function compensateClockRollback(run: LocalRun, fixes: Fix[], deviceTimeMs: number): Fix[] {
  const rollbackMs = fixes[0] ? measureClockRollbackMs(run, fixes[0], deviceTimeMs) : 0;
  if (rollbackMs > 0) {
    const { clockOffsetMs, fixShiftMs } = run.record;
    updateRecord(run, { clockOffsetMs: (clockOffsetMs ?? 0) + rollbackMs, fixShiftMs: fixShiftMs + rollbackMs });
    run.clockSamples = [];
  }
  return fixes.map((fix) => ({ ...fix, timestampMs: fix.timestampMs + run.record.fixShiftMs }));
}

/** Moves the start to the clock of the fixes, for a run that started before any accurate reading. */
function initializeClockOffset(run: LocalRun, fixes: AccurateFix[], deviceTimeMs: number): void {
  run.clockSamples = fixes
    .map((fix) => ({ fixTimeMs: fix.timestampMs, deviceTimeMs }))
    .reduce(addClockSample, run.clockSamples);
  const clockOffsetMs = estimateClockOffsetMs(run.clockSamples);
  if (clockOffsetMs !== null) updateRecord(run, { clockOffsetMs, startedAtMs: run.record.startedAtMs + clockOffsetMs });
}

/** Measures the clock offset if it is unknown, and follows a device clock that is adjusted during the run. */
export function updateClockOffset(run: LocalRun, fixes: AccurateFix[], deviceTimeMs: number): void {
  const newestFix = fixes.at(-1);
  if (!newestFix) return;
  if (run.record.clockOffsetMs === null) {
    initializeClockOffset(run, fixes, deviceTimeMs);
    return;
  }
  run.clockSamples = addClockSample(run.clockSamples, { fixTimeMs: newestFix.timestampMs, deviceTimeMs });
  const clockOffsetMs = findSteadyClockOffsetMs(run.clockSamples);
  if (clockOffsetMs !== null && Math.abs(clockOffsetMs - run.record.clockOffsetMs) >= MIN_CLOCK_CHANGE_MS) {
    updateRecord(run, { clockOffsetMs });
  }
}
