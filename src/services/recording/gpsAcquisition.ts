import type { Adapters } from '../../adapters/adapters';
import { addClockSample, type ClockSample, estimateClockOffsetMs } from '../../domain/clockOffset';
import { type Fix, isAccurateFix } from '../../domain/fix';
import { calculateStartLineDistanceM, type RunTarget } from '../../domain/runTarget';
import type { RunStore } from '../../stores/runStore';

const READING_INTERVAL_MS = 1000;
const MAX_READING_AGE_MS = 15_000;

type AcquisitionAdapters = Pick<Adapters, 'clock' | 'location'>;

/** Waits for an accurate fix before a run, with single readings. Progress is in the run store's `acquisition`. */
export interface GpsAcquisition {
  startAcquisition(target: RunTarget): void;
  stopAcquisition(): void;
  /** The clock of the fixes minus the device clock, or null while that is unknown. */
  getClockOffsetMs(): number | null;
}

/** Takes one reading at a time, in the foreground only. Returns the function that stops. */
function pollFixes({ clock, location }: AcquisitionAdapters, onFix: (fix: Fix) => void): () => void {
  let isStopped = false;

  async function takeReading(): Promise<void> {
    if (isStopped) return;
    // A rejection means that there is no signal yet, which the next reading tests again.
    const fix = location.isInForeground() ? await location.readFix().catch(() => null) : null;
    if (isStopped) return;
    if (fix) onFix(fix);
    clock.scheduleCallback(() => void takeReading(), READING_INTERVAL_MS);
  }

  void takeReading();
  return () => {
    isStopped = true;
  };
}

export function createGpsAcquisition(adapters: AcquisitionAdapters, store: RunStore): GpsAcquisition {
  const { clock, location } = adapters;
  let clockSamples: ClockSample[] = [];
  let stopPolling: (() => void) | undefined;
  let cancelExpiry: (() => void) | undefined;

  function getClockOffsetMs(): number | null {
    const measuredOffsetMs = estimateClockOffsetMs(clockSamples);
    // On a shared clock, a small offset is only the age of the readings, and would lengthen the run.
    const isReadingAge = location.usesDeviceClock && Math.abs(measuredOffsetMs ?? 0) <= MAX_READING_AGE_MS;
    return isReadingAge ? 0 : measuredOffsetMs;
  }

  function stopAcquisition(): void {
    stopPolling?.();
    cancelExpiry?.();
    clockSamples = [];
    store.setState({ acquisition: null });
  }

  function startAcquisition(target: RunTarget): void {
    stopAcquisition();
    const startedAtMs = clock.getTimeMs();
    let previousTimestampMs = Infinity;

    function publishReading(fix: Fix | null): void {
      const accuracyM = fix?.accuracyM ?? null;
      const isReady = fix !== null && isAccurateFix(fix);
      const startLineDistanceM = fix && calculateStartLineDistanceM(target, fix);
      const clockOffsetMs = getClockOffsetMs();
      store.setState({ acquisition: { target, startedAtMs, clockOffsetMs, accuracyM, isReady, startLineDistanceM } });
    }

    function handleReading(fix: Fix): void {
      const deviceTimeMs = clock.getTimeMs();
      // On a phone with a wrong clock every reading looks old, but only a cached one fails to advance.
      const isFresh =
        Math.abs(deviceTimeMs - fix.timestampMs) <= MAX_READING_AGE_MS || fix.timestampMs > previousTimestampMs;
      previousTimestampMs = fix.timestampMs;
      if (!isFresh) return;

      if (isAccurateFix(fix)) clockSamples = addClockSample(clockSamples, { fixTimeMs: fix.timestampMs, deviceTimeMs });
      publishReading(fix);
      cancelExpiry?.();
      cancelExpiry = clock.scheduleCallback(() => publishReading(null), MAX_READING_AGE_MS);
    }

    publishReading(null);
    stopPolling = pollFixes(adapters, handleReading);
  }

  return { startAcquisition, stopAcquisition, getClockOffsetMs };
}
