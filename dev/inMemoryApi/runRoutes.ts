/** The upload protocol in memory. It times no race: a test sets `raceProgress` and `raceDetail` itself. */

import type {
  CreateRunData,
  DiscardRunData,
  FinishRunData,
  GetRunData,
  NewRun,
  RaceProgress,
  RunDetail,
  RunPause,
  RunPoint,
  RunRaceDetail,
  RunState,
  SubmitRunData,
  UploadPointsData,
  UploadStatus,
} from '../../src/api/generated';
import { replayLiveTrack } from '../../src/domain/liveTrack';
import { summarizeTrack } from '../../src/domain/trackSummary';
import { ApiRefusal, type InMemoryApi } from './inMemoryApi';

interface UploadedRun extends NewRun {
  /** The token that created the run. */
  token: string | undefined;
  state: RunState;
  endedAt: string | null;
  points: RunPoint[];
  pauseIntervals: RunPause[];
}

export interface RunServer {
  /** In order of creation. */
  runs: UploadedRun[];
  /** Answered to each upload of a race run. */
  raceProgress: RaceProgress | null;
  /** Answered as the `race` of a race run or a submitted run. */
  raceDetail: RunRaceDetail | null;
}

function buildRunDetail(run: UploadedRun, race: RunRaceDetail | null): RunDetail {
  const { id, kind, state, startedAt, endedAt, utcOffsetMinutes } = run;
  const originMs = Date.parse(startedAt);
  const points = run.points.map(({ t, lat, lon, accuracyM = null }) => ({ timeMs: t - originMs, lat, lon, accuracyM }));
  const pauses = run.pauseIntervals.map(({ startMs, endMs }) => ({
    startMs: startMs - originMs,
    endMs: endMs === null ? null : endMs - originMs,
  }));
  return {
    ...summarizeTrack(replayLiveTrack(points, pauses), pauses, Date.parse(endedAt ?? startedAt) - originMs),
    id,
    kind,
    state,
    startedAt,
    endedAt,
    utcOffsetMinutes,
    source: 'phone',
    challengeId: run.challengeId ?? null,
    challengeName: null,
    trackExpiresAt: null,
    isTrackExpired: false,
    race: kind === 'race' ? race : null,
  };
}

export function addRunRoutes(api: InMemoryApi): RunServer {
  const server: RunServer = { runs: [], raceProgress: null, raceDetail: null };

  function findRun(runId: string): UploadedRun | undefined {
    return server.runs.find((run) => run.id === runId);
  }

  function getRun(runId: string): UploadedRun {
    const run = findRun(runId);
    if (!run) throw new ApiRefusal(404, 'run_not_found');
    return run;
  }

  function buildStatus({ kind, points, endedAt }: UploadedRun): UploadStatus {
    const race = kind === 'race' ? server.raceProgress : null;
    return { nextPointIndex: points.length, isComplete: endedAt !== null, race };
  }

  api.addRoute<CreateRunData, UploadStatus>('POST', '/runs', ({ body, token }) => {
    if (!findRun(body.id)) {
      server.runs.push({ ...body, token, state: 'recording', endedAt: null, points: [], pauseIntervals: [] });
    }
    return buildStatus(getRun(body.id));
  });
  api.addRoute<UploadPointsData, UploadStatus>('POST', '/runs/{run_id}/points', ({ path, body }) => {
    const run = getRun(path.run_id);
    const knownCount = run.points.length - body.firstPointIndex;
    const newPoints = knownCount < 0 ? [] : body.points.slice(knownCount);
    if (run.endedAt && newPoints.length > 0) throw new ApiRefusal(422, 'run_ended');
    run.points.push(...newPoints);
    run.pauseIntervals = body.pauseIntervals;
    return buildStatus(run);
  });
  api.addRoute<FinishRunData, UploadStatus>('POST', '/runs/{run_id}/finish', ({ path, body }) => {
    const run = getRun(path.run_id);
    const { pointCount, ...end } = body;
    if (!run.endedAt && run.points.length >= pointCount) Object.assign(run, end, { state: 'finished' });
    return buildStatus(run);
  });
  api.addRoute<SubmitRunData, RunDetail>('POST', '/runs/{run_id}/submit', ({ path, body }) => {
    const run = getRun(path.run_id);
    if (!run.endedAt) throw new ApiRefusal(422, 'run_incomplete');
    Object.assign(run, { kind: 'race', raceId: body.raceId, state: 'submitted' });
    return buildRunDetail(run, server.raceDetail);
  });
  api.addRoute<DiscardRunData, void>('DELETE', '/runs/{run_id}', ({ path }) => {
    const run = findRun(path.run_id);
    if (run) run.state = 'discarded';
  });
  api.addRoute<GetRunData, RunDetail>('GET', '/runs/{run_id}', ({ path }) =>
    buildRunDetail(getRun(path.run_id), server.raceDetail),
  );

  return server;
}
