"""The timing engine's entry points: load the state, advance it by a batch, read the result and dump the state."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field, replace
from typing import Any

from pydantic import TypeAdapter

from app.timing.live_race import advance_live_race
from app.timing.moving_time import MovingClock, Pause
from app.timing.prepared_course import LiveCourse, PreparedCourse
from app.timing.race_state import RaceState
from app.timing.review_flags import ReviewFlag, ReviewFlagKind, is_reportable
from app.timing.track_filter import TrackPoint, TrackState, TrackStep, advance_track
from app.timing.virtual_race import advance_virtual_race


@dataclass(slots=True)
class TimingState:
    track: TrackState = field(default_factory=TrackState)
    race: RaceState = field(default_factory=RaceState)
    # The race state before the current segment, kept while the track filter may still retract that segment.
    race_snapshot: RaceState | None = None
    mocked_point_count: int = 0


@dataclass(frozen=True, slots=True)
class RaceTiming:
    # The run's moving time at each checkpoint; None where it is missed or not reached yet.
    passage_times_s: list[int | None]
    # The moving time from which race time and splits count.
    origin_time_s: int
    # None until the finish is passed.
    race_time_s: int | None
    next_checkpoint_index: int | None
    progress_m: float
    review_flags: list[ReviewFlag]


_STATE_ADAPTER = TypeAdapter(TimingState)


def load_timing_state(data: Mapping[str, Any] | None) -> TimingState:
    """Return the state that dump_timing_state wrote, or the initial state if data is None or empty."""
    return _STATE_ADAPTER.validate_python(data or {})


def dump_timing_state(state: TimingState) -> dict[str, Any]:
    data: dict[str, Any] = _STATE_ADAPTER.dump_python(state, mode="json")
    return data


def advance_timing(
    state: TimingState, course: PreparedCourse | None, points: Iterable[TrackPoint], pauses: Iterable[Pause]
) -> None:
    """Apply a batch to state in place. course is None outside a race. pauses holds all of the run's pauses so far."""
    clock = MovingClock(pauses)
    for point in points:
        step = advance_track(state.track, point, clock)
        if course is not None and step.accepted_points and not _is_finished(state.race, course):
            _update_snapshot(state, step)
            _advance_race(state, course, step, clock)


def summarize_race(state: TimingState, course: PreparedCourse) -> RaceTiming:
    race = state.race
    is_finished = _is_finished(race, course)
    times_s = [None if time_ms is None else time_ms // 1000 for time_ms in race.passage_times_ms]
    times_s += [None] * (len(course.checkpoint_distances_m) - len(times_s))
    origin_time_s = times_s[0] or 0
    flags = [flag for flag in race.flags if is_reportable(flag)]
    if state.mocked_point_count > 0:
        flags.append(ReviewFlag(ReviewFlagKind.MOCK_LOCATION, point_count=state.mocked_point_count))
    return RaceTiming(
        passage_times_s=times_s,
        origin_time_s=origin_time_s,
        race_time_s=None if times_s[-1] is None else times_s[-1] - origin_time_s,
        next_checkpoint_index=None if is_finished else race.next_checkpoint_index,
        progress_m=_calculate_progress_m(race, course),
        review_flags=flags,
    )


def _is_finished(race: RaceState, course: PreparedCourse) -> bool:
    return len(race.passage_times_ms) >= len(course.checkpoint_distances_m)


def _update_snapshot(state: TimingState, step: TrackStep) -> None:
    if step.outcome == "starts_segment":
        state.race_snapshot = replace(state.race)
    if state.race_snapshot is None:
        return
    if step.outcome == "replaces_segment":
        state.race = replace(state.race_snapshot)
    if state.track.is_segment_confirmed:
        state.race_snapshot = None


def _advance_race(state: TimingState, course: PreparedCourse, step: TrackStep, clock: MovingClock) -> None:
    is_continuous = step.outcome == "continues_segment"
    for point in step.accepted_points:
        if isinstance(course, LiveCourse):
            advance_live_race(state.race, course, point, clock, is_continuous=is_continuous)
        else:
            advance_virtual_race(state.race, course, point, clock, is_continuous=is_continuous)
        state.race.last_point = point
        if point.is_mocked:
            state.mocked_point_count += 1
        if _is_finished(state.race, course):
            return
        is_continuous = True


def _calculate_progress_m(race: RaceState, course: PreparedCourse) -> float:
    course_distance_m = course.checkpoint_distances_m[-1]
    if not race.passage_times_ms:
        return 0
    if _is_finished(race, course):
        return course_distance_m
    if isinstance(course, LiveCourse):
        return min(race.hypotheses[0].progress_m, course_distance_m)
    return course.checkpoint_distances_m[race.leg_start_index] + race.leg_distance_m
