import { createStore, type StoreApi } from 'zustand';

import type { ApiFailure } from '../api/apiFailure';
import type { RunDetail, RunSubmission } from '../api/generated';
import type { NextCheckpoint, RaceStanding } from '../domain/checkpointEstimate';
import type { Coordinate } from '../domain/geo';
import type { RunTarget } from '../domain/runTarget';
import type { RunTimeline } from '../domain/runTimeline';

export interface Acquisition {
  target: RunTarget;
  /** Device time. */
  startedAtMs: number;
  /** The clock of the fixes minus the device clock. Null until it has been measured. */
  clockOffsetMs: number | null;
  /** Null without a recent reading. */
  accuracyM: number | null;
  /** The latest reading is accurate enough to start. */
  isReady: boolean;
  /** Null outside a live race, and without a recent reading. */
  startLineDistanceM: number | null;
}

/** Pass it with the device time to calculateMovingTimeS and isGpsLost. */
export interface ActiveRun extends RunTimeline {
  id: string;
  target: RunTarget;
  isPaused: boolean;
  distanceM: number;
  /** Over the last 200 m. Null before 50 m and while paused. */
  currentPaceSPerKm: number | null;
  /** Of the latest fix, even one that is too inaccurate to count. */
  accuracyM: number | null;
  position: Coordinate | null;
  /** A bounded, thinned route. The array keeps its identity until the drawing changes. */
  segments: Coordinate[][];
  /** Null outside a race and until the server has answered. */
  standing: RaceStanding | null;
  /** Null outside a race and after the finish passage. */
  nextCheckpoint: NextCheckpoint | null;
  /** The registration was deleted in mid-run, so the server keeps the run as a free run. */
  isRemovedFromRace: boolean;
  /** Why the server refused the run. Recording continues. */
  refusal: ApiFailure | null;
}

/** A finished run that the server has not confirmed in full. */
export interface UnsentRun {
  /** Computed on the phone, so `race` is null. */
  summary: RunDetail;
  target: RunTarget;
  standing: RaceStanding | null;
  /** Null while the run is waiting to upload. */
  refusal: ApiFailure | null;
}

/** A Discard or a Submit that has not reached the server, or a queued Submit that it refused. */
export type QueuedAction = { userId: string; runId: string; refusal: ApiFailure | null } & (
  { type: 'discard' } | { type: 'submit'; submission: RunSubmission }
);

/** Runs and actions are those of the signed-in account only. */
export interface RunStoreState {
  /** False until the stored runs have been read. */
  isRestored: boolean;
  acquisition: Acquisition | null;
  activeRun: ActiveRun | null;
  /** A run is recording or paused. Unlike `activeRun`, this holds while its account is signed out. */
  isRecording: boolean;
  /** Oldest first. */
  unsentRuns: UnsentRun[];
  queuedActions: QueuedAction[];
  /** Storage cannot be read or written. New points are held in memory, and the write is retried. */
  hasStorageError: boolean;
  /** The latest upload failed and will be retried, so a rank is out of date. */
  isUploadFailing: boolean;
}

export type RunStore = StoreApi<RunStoreState>;

export function createRunStore(): RunStore {
  return createStore<RunStoreState>(() => ({
    isRestored: false,
    acquisition: null,
    activeRun: null,
    isRecording: false,
    unsentRuns: [],
    queuedActions: [],
    hasStorageError: false,
    isUploadFailing: false,
  }));
}
