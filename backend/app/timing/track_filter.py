"""Decides which track points count, and sums distance and splits. Mirrors src/domain/trackFilter.ts."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from itertools import pairwise
from typing import Literal, NamedTuple

from app.timing.geo import calculate_distance_m
from app.timing.moving_time import MovingClock, Pause

MAX_ACCURACY_M = 30
MAX_SPEED_MPS = 12
MAX_GAP_MS = 30_000
CONFIRMED_SEGMENT_DISTANCE_M = 50
MAX_CANDIDATE_COUNT = 10
METERS_PER_KM = 1000
METERS_PER_MILE = 1609.344


class TrackPoint(NamedTuple):
    """time_ms is the offset from the run's start. accuracy_m is None when the source reports none."""

    time_ms: int
    lat: float
    lon: float
    accuracy_m: float | None = None
    is_mocked: bool = False


@dataclass(slots=True)
class TrackState:
    distance_m: float = 0
    # Moving time at each whole kilometer and mile.
    km_times_ms: list[int] = field(default_factory=list)
    mile_times_ms: list[int] = field(default_factory=list)
    last_point: TrackPoint | None = None
    segment_distance_m: float = 0
    segment_point_count: int = 0
    # Consecutive points that are reachable from each other but not from last_point.
    candidates: list[TrackPoint] = field(default_factory=list)

    @property
    def is_segment_confirmed(self) -> bool:
        """A confirmed segment can no longer be retracted."""
        return self.segment_distance_m >= CONFIRMED_SEGMENT_DISTANCE_M


@dataclass(slots=True)
class TrackStep:
    """`replaces_segment` retracts the current segment as a false anchor and starts a new one.

    accepted_points ends with the given point, after any earlier candidates that it confirms.
    """

    outcome: Literal["rejected", "continues_segment", "starts_segment", "replaces_segment"]
    accepted_points: Sequence[TrackPoint]


_REJECTED_STEP = TrackStep("rejected", ())


def advance_track(state: TrackState, point: TrackPoint, clock: MovingClock) -> TrackStep:
    """Apply point to state in place."""
    if not _is_usable(state, point, clock):
        return _REJECTED_STEP
    last_point = state.last_point
    if last_point is not None:
        step_m = calculate_distance_m(last_point, point)
        if not _is_reachable(step_m, point.time_ms - last_point.time_ms):
            return _add_candidate(state, last_point, point, clock)
        if _is_continuous(last_point, point, clock):
            _extend_segment(state, last_point, point, step_m, clock)
            return TrackStep("continues_segment", (point,))
    _start_segment(state, [point], clock)
    return TrackStep("starts_segment", (point,))


def build_route_segments(
    points: Iterable[TrackPoint], pauses: Iterable[Pause], state: TrackState | None = None
) -> list[list[TrackPoint]]:
    """Return the lines to draw for a whole track. Segments without length are left out.

    A given state is advanced in place, which yields distance and splits from the same pass.
    """
    state = state or TrackState()
    clock = MovingClock(pauses)
    segments: list[list[TrackPoint]] = []
    for point in points:
        step = advance_track(state, point, clock)
        if step.outcome == "continues_segment":
            segments[-1].extend(step.accepted_points)
        elif step.outcome == "starts_segment":
            segments.append(list(step.accepted_points))
        elif step.outcome == "replaces_segment":
            segments[-1] = list(step.accepted_points)
    return [segment for segment in segments if any(calculate_distance_m(segment[0], point) > 0 for point in segment)]


def _is_usable(state: TrackState, point: TrackPoint, clock: MovingClock) -> bool:
    latest_point = state.candidates[-1] if state.candidates else state.last_point
    is_in_order = point.time_ms >= 0 if latest_point is None else point.time_ms > latest_point.time_ms
    is_accurate = point.accuracy_m is None or 0 <= point.accuracy_m <= MAX_ACCURACY_M
    return is_in_order and is_accurate and not clock.is_paused(point.time_ms)


def _is_reachable(distance_m: float, duration_ms: int) -> bool:
    return distance_m <= MAX_SPEED_MPS * duration_ms / 1000


def _is_continuous(start: TrackPoint, end: TrackPoint, clock: MovingClock) -> bool:
    return end.time_ms - start.time_ms <= MAX_GAP_MS and not clock.has_pause_between(start.time_ms, end.time_ms)


def _add_candidate(state: TrackState, last_point: TrackPoint, point: TrackPoint, clock: MovingClock) -> TrackStep:
    """Hold an unreachable point, and move the track to the candidates once they outnumber the segment's points."""
    if state.candidates:
        previous = state.candidates[-1]
        is_reachable = _is_reachable(calculate_distance_m(previous, point), point.time_ms - previous.time_ms)
        if not (is_reachable and _is_continuous(previous, point, clock)):
            state.candidates = []
    candidates = state.candidates = [*state.candidates, point][-MAX_CANDIDATE_COUNT:]
    if len(candidates) < min(state.segment_point_count + 1, MAX_CANDIDATE_COUNT):
        return _REJECTED_STEP
    if not state.is_segment_confirmed:
        _retract_segment(state)
        _start_segment(state, candidates, clock)
        return TrackStep("replaces_segment", candidates)
    if point.time_ms - last_point.time_ms <= MAX_GAP_MS:
        return _REJECTED_STEP
    _start_segment(state, candidates, clock)
    return TrackStep("starts_segment", candidates)


def _retract_segment(state: TrackState) -> None:
    state.distance_m = max(0, state.distance_m - state.segment_distance_m)
    del state.km_times_ms[int(state.distance_m / METERS_PER_KM) :]
    del state.mile_times_ms[int(state.distance_m / METERS_PER_MILE) :]


def _start_segment(state: TrackState, points: Sequence[TrackPoint], clock: MovingClock) -> None:
    state.last_point = points[0]
    state.segment_distance_m = 0
    state.segment_point_count = 1
    state.candidates = []
    for start, end in pairwise(points):
        _extend_segment(state, start, end, calculate_distance_m(start, end), clock)


def _extend_segment(state: TrackState, start: TrackPoint, end: TrackPoint, step_m: float, clock: MovingClock) -> None:
    state.distance_m += step_m
    state.last_point = end
    state.segment_distance_m += step_m
    state.segment_point_count += 1
    state.candidates = []
    km_excess_m = state.distance_m - (len(state.km_times_ms) + 1) * METERS_PER_KM
    if km_excess_m >= 0:
        state.km_times_ms.append(interpolate_moving_time_ms(start, end, km_excess_m, clock))
    mile_excess_m = state.distance_m - (len(state.mile_times_ms) + 1) * METERS_PER_MILE
    if mile_excess_m >= 0:
        state.mile_times_ms.append(interpolate_moving_time_ms(start, end, mile_excess_m, clock))


def interpolate_moving_time_ms(start: TrackPoint, end: TrackPoint, excess_m: float, clock: MovingClock) -> int:
    """Return the moving time excess_m before end, between two consecutive points of a segment."""
    step_m = calculate_distance_m(start, end)
    excess_ms = (end.time_ms - start.time_ms) * excess_m / step_m if step_m > 0 else 0
    return round(clock.calculate_moving_time_ms(end.time_ms) - excess_ms)
