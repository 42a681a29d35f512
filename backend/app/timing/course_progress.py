"""Advances a runner's progress along a live course by one odometer step."""

from app.timing.course_index import CourseIndex
from app.timing.course_matching import Movement, match_position
from app.timing.geo import calculate_distance_m
from app.timing.moving_time import MovingClock
from app.timing.odometer import DEFAULT_SPEED_MPS, MIN_STEP_M, advance_odometer, start_odometer
from app.timing.race_state import RaceState
from app.timing.review_flags import MAX_LEG_SPEED_MPS, check_pause, check_window_speed
from app.timing.track_filter import TrackPoint

# In this time a runner can round a turn, so the straight line between two points understates the distance.
MIN_BRIDGED_GAP_MS = 8000
MAX_GAP_SPEED_RATIO = 1.25
# A runner can go out and back by one step plus the GPS error without ending the step.
MAX_HIDDEN_TURN_M = 3.5 * MIN_STEP_M


def advance_progress(
    state: RaceState, course_index: CourseIndex, point: TrackPoint, clock: MovingClock, *, is_continuous: bool
) -> None:
    moving_time_ms = clock.calculate_moving_time_ms(point.time_ms)
    odometer, last_point = state.odometer, state.last_point
    if odometer is None or last_point is None:
        _start_progress(state, course_index, point, moving_time_ms)
        return

    interval_ms = moving_time_ms - clock.calculate_moving_time_ms(last_point.time_ms)
    step_m = calculate_distance_m(odometer.point, point)
    estimate_m = odometer.estimate_distance_m(moving_time_ms)
    displacement_m = calculate_distance_m(state.last_matched_point or course_index.origin, point)
    if interval_ms >= MIN_BRIDGED_GAP_MS:
        max_distance_m = MAX_GAP_SPEED_RATIO * estimate_m
        movement = Movement(displacement_m, estimate_m, gap_displacement_m=calculate_distance_m(last_point, point))
    else:
        has_stopped = estimate_m > step_m + MAX_HIDDEN_TURN_M
        max_distance_m = step_m if has_stopped else estimate_m
        movement = Movement(displacement_m, max_distance_m, gap_displacement_m=None)

    advance_m = _match_course(state, course_index, point, movement)
    state.leg_distance_m += max(step_m, min(advance_m, max_distance_m))
    state.odometer = advance_odometer(odometer, point, moving_time_ms, is_continuous=is_continuous)
    state.add_flag(check_window_speed(state.odometer, state.leg_start_index))
    if clock.has_pause_between(last_point.time_ms, point.time_ms):
        state.leg_paused_distance_m += step_m
        state.add_flag(check_pause(last_point, point, interval_ms, odometer.speed_mps, state.leg_start_index))


def _start_progress(state: RaceState, course_index: CourseIndex, point: TrackPoint, moving_time_ms: int) -> None:
    """Treat the time before the first point as a signal gap that began at the start line."""
    displacement_m = calculate_distance_m(course_index.origin, point)
    movement = Movement(displacement_m, DEFAULT_SPEED_MPS * moving_time_ms / 1000, gap_displacement_m=displacement_m)
    progress_m = _match_course(state, course_index, point, movement)
    reachable_m = MAX_LEG_SPEED_MPS * moving_time_ms / 1000
    if state.last_matched_point is not None:
        state.start_offset_m = max(0, progress_m - reachable_m)
    state.leg_distance_m = min(progress_m, reachable_m)
    state.odometer = start_odometer(point, moving_time_ms)


def _match_course(state: RaceState, course_index: CourseIndex, point: TrackPoint, movement: Movement) -> float:
    """Update the hypotheses and return the progress gained. Running off the course gains none."""
    hypotheses = match_position(course_index, state.hypotheses, point, movement)
    if not hypotheses:
        return 0
    advance_m = hypotheses[0].progress_m - state.hypotheses[0].progress_m
    state.hypotheses = hypotheses
    state.last_matched_point = point
    return advance_m
