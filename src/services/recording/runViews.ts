/** Converts local runs to what the screens read from the run store. */

import { shallow } from 'zustand/shallow';

import type { RunDetail } from '../../api/generated';
import { estimateNextCheckpoint } from '../../domain/checkpointEstimate';
import { calculateCurrentPaceSPerKm } from '../../domain/currentPace';
import type { RunTarget } from '../../domain/runTarget';
import { hasOpenPause } from '../../domain/runTimeline';
import { summarizeTrack } from '../../domain/trackSummary';
import type { ActiveRun, QueuedAction, RunStore, UnsentRun } from '../../stores/runStore';
import { formatRunInstant, getTimeline, isActiveRun, type LocalRun, type RunRecord } from './localRun';
import { TRACK_RETENTION_MS } from './trackExpiry';

const FREE_RUN_TARGET: RunTarget = { kind: 'free' };

// A finished run changes only with its record, so it is not summarized again for each fix of a later run.
const unsentRunCache = new WeakMap<RunRecord, UnsentRun>();

function buildActiveRun(run: LocalRun): ActiveRun {
  const { id, track } = run;
  const { pauses, standing, isRemovedFromRace, refusal } = run.record;
  const target = isRemovedFromRace ? FREE_RUN_TARGET : run.target;
  const { distanceM, lastPoint } = track.state;
  const isPaused = hasOpenPause(pauses);
  return {
    ...getTimeline(run),
    id,
    target,
    isPaused,
    distanceM,
    currentPaceSPerKm: isPaused ? null : calculateCurrentPaceSPerKm(track.paceWindow),
    accuracyM: run.latestAccuracyM,
    position: lastPoint,
    segments: track.route.segments,
    standing,
    nextCheckpoint:
      target.kind === 'race' ? estimateNextCheckpoint(target.race.checkpoints, standing, distanceM) : null,
    isRemovedFromRace,
    refusal,
  };
}

function buildSummary(run: LocalRun, endMs: number): RunDetail {
  const { id, target, record } = run;
  const challenge = target.kind === 'challenge' ? target.challenge : null;
  return {
    ...(record.expiredSummary ?? summarizeTrack(run.track, record.pauses, endMs)),
    id,
    kind: target.kind,
    source: 'phone',
    state: 'finished',
    startedAt: formatRunInstant(run, 0),
    endedAt: formatRunInstant(run, endMs),
    utcOffsetMinutes: record.utcOffsetMinutes,
    challengeId: challenge?.id ?? null,
    challengeName: challenge?.name ?? null,
    trackExpiresAt: formatRunInstant(run, endMs + TRACK_RETENTION_MS),
    isTrackExpired: record.expiredSummary !== null,
    race: null,
  };
}

function getUnsentRun(run: LocalRun): UnsentRun | null {
  const { target, record } = run;
  if (record.endMs === null) return null;
  const unsentRun = unsentRunCache.get(record) ?? {
    summary: buildSummary(run, record.endMs),
    target,
    standing: record.standing,
    refusal: record.refusal,
  };
  unsentRunCache.set(record, unsentRun);
  return unsentRun;
}

/** Writes the runs and actions of `userId` to `store`. An unchanged list keeps its identity. */
export function publishRuns(store: RunStore, userId: string | null, runs: LocalRun[], actions: QueuedAction[]): void {
  const ownRuns = runs.filter((run) => run.userId === userId);
  const activeRun = ownRuns.findLast(isActiveRun);
  const unsentRuns = ownRuns.map(getUnsentRun).filter((run) => run !== null);
  const queuedActions = actions.filter((action) => action.userId === userId);

  store.setState((previous) => ({
    isRestored: true,
    activeRun: activeRun ? buildActiveRun(activeRun) : null,
    isRecording: runs.some(isActiveRun),
    unsentRuns: shallow(previous.unsentRuns, unsentRuns) ? previous.unsentRuns : unsentRuns,
    queuedActions: shallow(previous.queuedActions, queuedActions) ? previous.queuedActions : queuedActions,
  }));
}
