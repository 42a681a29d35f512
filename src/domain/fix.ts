import type { Coordinate } from './geo';
import { MAX_ACCURACY_M, type TrackPoint } from './trackFilter';

// The precision at which the server stores coordinates, so that both sides measure the same track.
const COORDINATE_DECIMAL_COUNT = 7;
const ACCURACY_DECIMAL_COUNT = 1;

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

export function isValidCoordinate({ lat, lon }: Coordinate): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

export function roundCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat: Number(lat.toFixed(COORDINATE_DECIMAL_COUNT)), lon: Number(lon.toFixed(COORDINATE_DECIMAL_COUNT)) };
}

export function roundAccuracyM(accuracyM: number): number {
  return Number(accuracyM.toFixed(ACCURACY_DECIMAL_COUNT));
}

export function isAccurateFix(fix: Fix): fix is AccurateFix {
  return isValidCoordinate(fix) && fix.accuracyM !== null && fix.accuracyM <= MAX_ACCURACY_M;
}

export function convertToPoint(fix: AccurateFix, startedAtMs: number): RecordedPoint {
  return {
    timeMs: fix.timestampMs - startedAtMs,
    ...roundCoordinate(fix),
    accuracyM: roundAccuracyM(fix.accuracyM),
    isMocked: fix.isMocked,
  };
}
