"""Advances a runner's progress along a live course by one odometer step."""

from app.timing.course_index import CourseIndex
from app.timing.course_matching import Movement, match_position
from app.timing.geo import calculate_distance_m
from app.timing.moving_time import MovingClock
from app.timing.odometer import DEFAULT_SPEED_MPS, MIN_STEP_M, Odometer, advance_odometer, start_odometer
from app.timing.race_state import RaceState
from app.timing.review_flags import MAX_LEG_SPEED_MPS, ReviewFlag, check_pause, check_window_speed, is_reportable
from app.timing.track_filter import TrackPoint

# A step that cuts across a bend counts as the course distance, up to this multiple of the recent speed.
MAX_SPEED_RATIO = 1.25
# A runner can go out and back by one step plus the GPS error without ending the step.
MAX_HIDDEN_TURN_M = 3.5 * MIN_STEP_M


def advance_progress(
    state: RaceState, course_index: CourseIndex, point: TrackPoint, clock: MovingClock, *, is_continuous: bool
) -> None:
    """is_continuous is False for the first point of a segment."""
    odometer, last_point = state.odometer, state.last_point
    if odometer is None or last_point is None:
        _start_progress(state, course_index, point, clock.calculate_moving_time_ms(point.time_ms))
        return
    if not is_continuous:
        # The step in progress ends with its segment, so that the pause or signal gap is a step of its own.
        odometer = _apply_step(state, course_index, odometer, last_point, clock, is_continuous=True)
    state.odometer = _apply_step(state, course_index, odometer, point, clock, is_continuous=is_continuous)
    if not is_continuous and clock.has_pause_between(last_point.time_ms, point.time_ms):
        _add_pause_flag(state, check_pause(last_point, point, clock, odometer.speed_mps, state.leg_start_index))


def _add_pause_flag(state: RaceState, flag: ReviewFlag | None) -> None:
    state.add_flag(flag)
    if flag is not None and is_reportable(flag):
        state.leg_paused_distance_m += flag.distance_m or 0


def _apply_step(
    state: RaceState,
    course_index: CourseIndex,
    odometer: Odometer,
    point: TrackPoint,
    clock: MovingClock,
    *,
    is_continuous: bool,
) -> Odometer:
    """Match the step from odometer.point to point, and return the odometer after it."""
    moving_time_ms = clock.calculate_moving_time_ms(point.time_ms)
    step_m = odometer.measure_step_m(point, moving_time_ms)
    estimate_m = odometer.estimate_distance_m(moving_time_ms)
    if is_continuous:
        estimate_m = min(estimate_m, step_m + MAX_HIDDEN_TURN_M)
    movement = Movement(
        is_continuous=is_continuous,
        displacement_m=calculate_distance_m(state.last_matched_point or course_index.origin, point),
        estimated_distance_m=estimate_m,
        min_distance_m=step_m,
        max_distance_m=MAX_SPEED_RATIO * estimate_m,
    )
    advance_m = _match_course(state, course_index, point, movement)
    if not is_continuous and not clock.has_pause_between(odometer.point.time_ms, point.time_ms):
        # On a winding course, the straight line across a signal gap would hide a vehicle's speed.
        step_m = max(step_m, advance_m)
    odometer = advance_odometer(odometer, point, moving_time_ms, step_m, is_continuous=is_continuous)
    state.add_flag(check_window_speed(odometer, state.leg_start_index))
    return odometer


def _start_progress(state: RaceState, course_index: CourseIndex, point: TrackPoint, moving_time_ms: int) -> None:
    """Treat the time before the first point as a signal gap that began at the start line."""
    reachable_m = MAX_LEG_SPEED_MPS * moving_time_ms / 1000
    movement = Movement(
        is_continuous=False,
        displacement_m=calculate_distance_m(course_index.origin, point),
        estimated_distance_m=DEFAULT_SPEED_MPS * moving_time_ms / 1000,
        min_distance_m=0,
        max_distance_m=reachable_m,
    )
    progress_m = _match_course(state, course_index, point, movement)
    if state.last_matched_point is not None:
        offset_m = max(progress_m, movement.displacement_m)
        state.start_offset_m = max(0, offset_m - reachable_m - (point.accuracy_m or 0))
    state.odometer = start_odometer(point, moving_time_ms)


def _match_course(state: RaceState, course_index: CourseIndex, point: TrackPoint, movement: Movement) -> float:
    """Update the hypotheses and return the progress gained. Running off the course gains none."""
    hypotheses = match_position(course_index, state.hypotheses, point, movement)
    if not hypotheses:
        state.hypotheses = tuple(hypothesis.extend_off_course(movement) for hypothesis in state.hypotheses)
        return 0
    advance_m = hypotheses[0].progress_m - state.hypotheses[0].progress_m
    state.hypotheses = hypotheses
    state.last_matched_point = point
    return advance_m
