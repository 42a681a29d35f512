"""Times a live race: follows the runner along the course and records checkpoint passages."""

from dataclasses import replace

from app.timing.checkpoints import CourseCheckpoint
from app.timing.course_matching import START_HYPOTHESES
from app.timing.course_progress import advance_progress
from app.timing.geo import METERS_PER_DEGREE, calculate_distance_m
from app.timing.moving_time import MovingClock
from app.timing.odometer import is_step_due, start_odometer
from app.timing.prepared_course import LiveCourse, Visit
from app.timing.race_state import RaceState
from app.timing.review_flags import check_leg_speed, check_shortfall
from app.timing.track_filter import TrackPoint

START_INDEX = 0
MIN_FIRST_LEG_RATIO = 0.5
MAX_START_OFFSET_M = 100
MAX_LATE_START_OFFSET_M = 500


def advance_live_race(
    state: RaceState, course: LiveCourse, point: TrackPoint, clock: MovingClock, *, is_continuous: bool
) -> None:
    """Apply an accepted point to state. is_continuous is False for the first point of a segment."""
    passed_index = _find_passed_checkpoint(state, course, point, clock, is_continuous=is_continuous)
    if passed_index is not None or not is_continuous or is_step_due(state.odometer, point):
        advance_progress(state, course.index, point, clock, is_continuous=is_continuous)
    if passed_index == START_INDEX:
        _record_start(state, point, clock.calculate_moving_time_ms(point.time_ms))
    elif passed_index is not None:
        _record_passage(state, course, passed_index, clock.calculate_moving_time_ms(point.time_ms))


def _find_passed_checkpoint(
    state: RaceState, course: LiveCourse, point: TrackPoint, clock: MovingClock, *, is_continuous: bool
) -> int | None:
    for index in _list_passable_indexes(state):
        if index < len(course.visits) and _is_inside_radius(course.visits[index].checkpoint, point):
            # Progress advances on a copy, because a step at every point inside a radius would add up jitter.
            state_at_point = replace(state)
            advance_progress(state_at_point, course.index, point, clock, is_continuous=is_continuous)
            if _is_own_visit(state_at_point, course.visits[index], index):
                return index
    return None


def _list_passable_indexes(state: RaceState) -> tuple[int, ...]:
    next_index = state.next_checkpoint_index
    # A warm-up can cross the first checkpoint on its way to the start.
    if next_index == 2 and state.passage_times_ms[START_INDEX] is None:
        return (next_index, next_index + 1, START_INDEX)
    return (next_index, next_index + 1)


def _is_inside_radius(checkpoint: CourseCheckpoint, point: TrackPoint) -> bool:
    # The latitude test rules out most points at a fraction of the cost of a haversine.
    if abs(point.lat - checkpoint.lat) * METERS_PER_DEGREE > checkpoint.radius_m:
        return False
    return calculate_distance_m(checkpoint, point) <= checkpoint.radius_m


def _is_own_visit(state: RaceState, visit: Visit, index: int) -> bool:
    is_in_range = visit.min_progress_m <= state.hypotheses[0].progress_m <= visit.max_progress_m
    if index == START_INDEX:
        return is_in_range or _is_warming_up(state)
    if not state.passage_times_ms and state.leg_distance_m < MIN_FIRST_LEG_RATIO * visit.entry_progress_m:
        # The recording began near this checkpoint, so the runner has yet to go to the start.
        return False
    return is_in_range


def _is_warming_up(state: RaceState) -> bool:
    """Tell a runner on the way to the start from one who missed the start passage and is completing a lap."""
    max_offset_m = MAX_LATE_START_OFFSET_M if state.passage_times_ms else MAX_START_OFFSET_M
    return state.start_offset_m is None or state.start_offset_m > max_offset_m


def _record_start(state: RaceState, point: TrackPoint, moving_time_ms: int) -> None:
    """Begin the race at point, dropping everything that the warm-up recorded."""
    state.passage_times_ms = (moving_time_ms,)
    state.flags = ()
    state.odometer = start_odometer(point, moving_time_ms)
    state.leg_distance_m = state.leg_paused_distance_m = 0
    state.hypotheses = START_HYPOTHESES
    state.last_matched_point = point


def _record_passage(state: RaceState, course: LiveCourse, index: int, moving_time_ms: int) -> None:
    start_index = state.leg_start_index
    entry_progress_m = course.visits[index].entry_progress_m
    course_leg_m = entry_progress_m - course.visits[start_index].entry_progress_m
    # A shortcut often bypasses a checkpoint, which must not double the tolerated shortfall.
    leg_count = index - start_index
    state.add_flag(check_shortfall(round(course_leg_m - state.leg_distance_m), course_leg_m / leg_count, start_index))
    timed_distance_m = min(course_leg_m, state.leg_distance_m) - state.leg_paused_distance_m
    state.add_flag(check_leg_speed(timed_distance_m, moving_time_ms - state.leg_start_time_ms, start_index))

    missed_passages = (None,) * (index - state.next_checkpoint_index)
    state.passage_times_ms = (*state.passage_times_ms, *missed_passages, moving_time_ms)
    state.leg_distance_m = state.leg_paused_distance_m = 0
    state.hypotheses = (min(state.hypotheses, key=lambda hypothesis: abs(hypothesis.progress_m - entry_progress_m)),)
