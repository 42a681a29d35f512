/** Measures how far the clock of the fixes is ahead of the device clock. Android stamps fixes with satellite time. */

const MAX_SAMPLE_COUNT = 8;
const MAX_STEADY_SPREAD_MS = 2000;

export interface ClockSample {
  fixTimeMs: number;
  /** The device time at which the fix was delivered. */
  deviceTimeMs: number;
}

/** Returns the most recent samples. A sample whose fix time does not advance is a cached fix, and is ignored. */
export function addClockSample(samples: ClockSample[], sample: ClockSample): ClockSample[] {
  const isAdvancing = sample.fixTimeMs > (samples.at(-1)?.fixTimeMs ?? -Infinity);
  return isAdvancing ? [...samples, sample].slice(-MAX_SAMPLE_COUNT) : samples;
}

function listOffsetsMs(samples: ClockSample[]): number[] {
  return samples.map((sample) => sample.fixTimeMs - sample.deviceTimeMs);
}

/** Returns the offset of the least delayed sample. Null for a single sample, which can be an old cached fix. */
export function estimateClockOffsetMs(samples: ClockSample[]): number | null {
  return samples.length < 2 ? null : Math.max(...listOffsetsMs(samples));
}

/** Returns the offset only when a full window of samples agrees on it, which a backlog of late fixes never does. */
export function findSteadyClockOffsetMs(samples: ClockSample[]): number | null {
  const offsetsMs = listOffsetsMs(samples);
  const maxOffsetMs = Math.max(...offsetsMs);
  const isSteady = samples.length === MAX_SAMPLE_COUNT && maxOffsetMs - Math.min(...offsetsMs) <= MAX_STEADY_SPREAD_MS;
  return isSteady ? maxOffsetMs : null;
}
