import type { Coordinate } from './geo';
import { MAX_ACCURACY_M, type TrackPoint } from './trackFilter';

// The precision at which the server stores coordinates, so that both sides measure the same track.
export const COORDINATE_DECIMAL_COUNT = 7;
export const ACCURACY_DECIMAL_COUNT = 1;

/** One position reading of the phone. */
export interface Fix extends Coordinate {
  /** Integer Unix time on the receiver's clock, which can differ from the device clock. */
  timestampMs: number;
  /** Null when the reading has no valid accuracy. */
  accuracyM: number | null;
  isMocked: boolean;
}

export interface AccurateFix extends Fix {
  accuracyM: number;
}

export interface RecordedPoint extends TrackPoint {
  accuracyM: number;
  isMocked: boolean;
}

export function isAccurateFix(fix: Fix): fix is AccurateFix {
  const isValidCoordinate = Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180;
  return isValidCoordinate && fix.accuracyM !== null && fix.accuracyM <= MAX_ACCURACY_M;
}

export function convertToPoint(fix: AccurateFix, startedAtMs: number): RecordedPoint {
  return {
    timeMs: fix.timestampMs - startedAtMs,
    lat: Number(fix.lat.toFixed(COORDINATE_DECIMAL_COUNT)),
    lon: Number(fix.lon.toFixed(COORDINATE_DECIMAL_COUNT)),
    accuracyM: Number(fix.accuracyM.toFixed(ACCURACY_DECIMAL_COUNT)),
    isMocked: fix.isMocked,
  };
}
