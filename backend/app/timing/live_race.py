"""Times a live race: follows the runner along the course and records checkpoint passages."""

from dataclasses import replace

from app.timing.checkpoints import CourseCheckpoint
from app.timing.course_index import is_same_location
from app.timing.course_matching import START_HYPOTHESES
from app.timing.course_progress import MAX_HIDDEN_TURN_M, advance_progress
from app.timing.geo import METERS_PER_DEGREE, calculate_distance_m
from app.timing.moving_time import MovingClock
from app.timing.odometer import is_step_due, start_odometer
from app.timing.prepared_course import LiveCourse, Visit
from app.timing.race_state import RaceState
from app.timing.review_flags import ReviewFlag, ReviewFlagKind, check_leg_speed, check_shortfall
from app.timing.track_filter import TrackPoint

START_INDEX = 0
MIN_FIRST_LEG_RATIO = 0.5
# A run that begins further along the course is a warm-up until it reaches the start.
MAX_START_OFFSET_M = 100
# The same bound once the run has passed a checkpoint.
MAX_LATE_START_OFFSET_M = 500
MAX_WARM_UP_LAP_M = 2000
MAX_AMBIGUOUS_COST_M = 70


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
        if index >= len(course.visits):
            continue
        visit = course.visits[index]
        if not _is_inside_radius(visit.checkpoint, point) or (is_continuous and _is_earlier_pass(state, visit)):
            continue
        # Progress advances on a copy, because a step at every point inside a radius would add up jitter.
        state_at_point = replace(state)
        advance_progress(state_at_point, course.index, point, clock, is_continuous=is_continuous)
        if _is_own_visit(state_at_point, visit, index):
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


def _is_earlier_pass(state: RaceState, visit: Visit) -> bool:
    """Return whether visit is more than one step away, which spares matching every point of an earlier lap."""
    is_on_course = state.odometer is not None and state.odometer.point == state.last_matched_point
    return is_on_course and state.hypotheses[0].progress_m + MAX_HIDDEN_TURN_M < visit.min_progress_m


def _is_own_visit(state: RaceState, visit: Visit, index: int) -> bool:
    best = state.hypotheses[0]
    is_in_range = visit.min_progress_m <= best.progress_m <= visit.max_progress_m
    if index == START_INDEX:
        return is_in_range or _is_warming_up(state)
    if not state.passage_times_ms and best.leg_distance_m < MIN_FIRST_LEG_RATIO * visit.entry_progress_m:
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
    state.leg_paused_distance_m = 0
    state.hypotheses = START_HYPOTHESES
    state.last_matched_point = point


def _record_passage(state: RaceState, course: LiveCourse, index: int, moving_time_ms: int) -> None:
    _check_leg(state, course, index, moving_time_ms)
    missed_passages = (None,) * (index - state.next_checkpoint_index)
    state.passage_times_ms = (*state.passage_times_ms, *missed_passages, moving_time_ms)
    entry_progress_m = course.visits[index].entry_progress_m
    nearest = min(state.hypotheses, key=lambda hypothesis: abs(hypothesis.progress_m - entry_progress_m))
    state.hypotheses = (nearest._replace(leg_distance_m=0),)
    state.leg_paused_distance_m = 0


def _check_leg(state: RaceState, course: LiveCourse, end_index: int, moving_time_ms: int) -> None:
    start_index = state.leg_start_index
    course_distance_m = course.visits[end_index].entry_progress_m - course.visits[start_index].entry_progress_m
    run_distance_m = state.hypotheses[0].leg_distance_m
    shortfall_m = course_distance_m - run_distance_m - state.leg_paused_distance_m
    # A shortcut often bypasses a checkpoint, which must not double the tolerated shortfall.
    mean_leg_m = course_distance_m / (end_index - start_index)
    state.add_flag(
        check_shortfall(shortfall_m, mean_leg_m, start_index)
        or check_shortfall(_measure_ambiguous_laps_m(state, course), mean_leg_m, start_index)
        or _check_first_lap(state, course)
    )
    duration_ms = moving_time_ms - state.leg_start_time_ms
    state.add_flag(check_leg_speed(min(course_distance_m, run_distance_m), duration_ms, start_index))


def _measure_ambiguous_laps_m(state: RaceState, course: LiveCourse) -> float:
    """Return the length of the laps without which the track fits almost as well, such as one inside a signal gap."""
    best = state.hypotheses[0]
    return max(
        best.progress_m - other.progress_m
        for other in state.hypotheses
        if other.cost_m - best.cost_m <= MAX_AMBIGUOUS_COST_M
        and is_same_location(course.index, best.progress_m, other.progress_m)
    )


def _check_first_lap(state: RaceState, course: LiveCourse) -> ReviewFlag | None:
    """Flag any late start on a short lap, because a warm-up lap that begins past the line gives the same track."""
    is_short_lap = course.visits[START_INDEX].max_progress_m <= MAX_WARM_UP_LAP_M / 2
    if state.passage_times_ms or not state.start_offset_m or not is_short_lap:
        return None
    return ReviewFlag(
        ReviewFlagKind.SHORT_DISTANCE, distance_m=round(state.start_offset_m), after_checkpoint_index=START_INDEX
    )
