/** Everything that the phone derives from a run's points. Adding a point costs the same at any length of run. */

import { advancePaceWindow, type PaceStep } from './currentPace';
import { closeOpenSegment, discardOpenSegment, EMPTY_ROUTE, extendRoute, type LiveRoute } from './liveRoute';
import type { Pause } from './movingTime';
import { advanceTrack, INITIAL_TRACK_STATE, type TrackPoint, type TrackState } from './trackFilter';

export interface LiveTrack {
  state: TrackState;
  route: LiveRoute;
  paceWindow: PaceStep[];
}

export const EMPTY_LIVE_TRACK: LiveTrack = { state: INITIAL_TRACK_STATE, route: EMPTY_ROUTE, paceWindow: [] };

export function advanceLiveTrack(track: LiveTrack, point: TrackPoint, pauses: Pause[]): LiveTrack {
  const { state, outcome, acceptedPoints } = advanceTrack(track.state, point, pauses);
  const previousPoint = track.state.lastPoint;

  switch (outcome) {
    case 'rejected':
      return { ...track, state };
    case 'starts_segment':
      return {
        ...track,
        state,
        route: acceptedPoints.reduce(extendRoute, closeOpenSegment(track.route, previousPoint)),
      };
    case 'replaces_segment':
      return { state, route: acceptedPoints.reduce(extendRoute, discardOpenSegment(track.route)), paceWindow: [] };
    case 'continues_segment':
      return {
        state,
        route: extendRoute(track.route, point),
        paceWindow: advancePaceWindow(track.paceWindow, {
          distanceM: state.distanceM - track.state.distanceM,
          durationMs: point.timeMs - (previousPoint ?? point).timeMs,
        }),
      };
  }
}

export function replayLiveTrack(points: TrackPoint[], pauses: Pause[]): LiveTrack {
  return points.reduce((track, point) => advanceLiveTrack(track, point, pauses), EMPTY_LIVE_TRACK);
}
