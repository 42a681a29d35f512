"""Advances a runner's progress along a live course by one odometer step."""

from app.timing.course_index import CourseIndex
from app.timing.course_matching import Movement, match_position
from app.timing.geo import calculate_distance_m
from app.timing.moving_time import MovingClock
from app.timing.odometer import DEFAULT_SPEED_MPS, advance_odometer, start_odometer
from app.timing.race_state import RaceState
from app.timing.review_flags import (
    MAX_LEG_SPEED_MPS,
    ReviewFlag,
    ReviewFlagKind,
    check_window_speed,
    measure_pause_displacement_m,
)
from app.timing.track_filter import TrackPoint

# In this time a runner can round a turn, so the straight line between two points understates the distance.
MIN_BRIDGED_GAP_MS = 8000
MAX_GAP_SPEED_RATIO = 1.25
START_TOLERANCE_M = 100


def advance_progress(
    state: RaceState, course_index: CourseIndex, point: TrackPoint, clock: MovingClock, *, is_continuous: bool
) -> None:
    moving_time_ms = clock.calculate_moving_time_ms(point.time_ms)
    odometer, last_point = state.odometer, state.last_point
    if odometer is None or last_point is None:
        _start_progress(state, course_index, point, moving_time_ms)
        return

    interval_ms = moving_time_ms - clock.calculate_moving_time_ms(last_point.time_ms)
    gap_estimate_m = odometer.estimate_distance_m(moving_time_ms) if interval_ms >= MIN_BRIDGED_GAP_MS else None
    advance_m = _match_course(state, course_index, point, gap_estimate_m)
    bridged_m = min(advance_m, MAX_GAP_SPEED_RATIO * (gap_estimate_m or 0))
    state.leg_distance_m += max(calculate_distance_m(odometer.point, point), bridged_m)
    state.odometer = advance_odometer(odometer, point, moving_time_ms, is_continuous=is_continuous)
    state.add_flag(check_window_speed(state.odometer, state.leg_start_index))

    paused_ms = point.time_ms - last_point.time_ms - interval_ms
    if paused_ms > 0:
        displacement_m = measure_pause_displacement_m(last_point, point, odometer.speed_mps * interval_ms / 1000)
        _record_pause(state, displacement_m, paused_ms)


def _start_progress(state: RaceState, course_index: CourseIndex, point: TrackPoint, moving_time_ms: int) -> None:
    """Treat the time before the first point as a signal gap that began at the start line."""
    progress_m = _match_course(state, course_index, point, DEFAULT_SPEED_MPS * moving_time_ms / 1000)
    reachable_m = MAX_LEG_SPEED_MPS * moving_time_ms / 1000
    is_on_course = state.last_matched_point is not None
    state.has_begun_at_start = is_on_course and progress_m <= reachable_m + START_TOLERANCE_M
    state.leg_distance_m = min(progress_m, reachable_m)
    state.odometer = start_odometer(point, moving_time_ms)


def _match_course(
    state: RaceState, course_index: CourseIndex, point: TrackPoint, gap_estimate_m: float | None
) -> float:
    """Update the hypotheses and return the progress gained. Running off the course gains none."""
    displacement_m = calculate_distance_m(state.last_matched_point or course_index.origin, point)
    hypotheses = match_position(course_index, state.hypotheses, point, Movement(displacement_m, gap_estimate_m))
    if not hypotheses:
        return 0
    advance_m = hypotheses[0].progress_m - state.hypotheses[0].progress_m
    state.hypotheses = hypotheses
    state.last_matched_point = point
    return advance_m


def _record_pause(state: RaceState, displacement_m: float, paused_ms: int) -> None:
    if displacement_m == 0:
        return
    state.add_flag(
        ReviewFlag(
            ReviewFlagKind.MOVED_WHILE_PAUSED,
            distance_m=round(displacement_m),
            duration_s=round(paused_ms / 1000),
            after_checkpoint_index=state.leg_start_index,
        )
    )
