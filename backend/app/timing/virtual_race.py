"""Times a virtual race: passages fall where the run's distance reaches each checkpoint's distance."""

from app.timing.geo import calculate_distance_m
from app.timing.moving_time import MovingClock
from app.timing.odometer import advance_odometer, is_step_due, start_odometer
from app.timing.prepared_course import VirtualCourse
from app.timing.race_state import RaceState
from app.timing.review_flags import check_leg_speed, check_window_speed
from app.timing.track_filter import TrackPoint, interpolate_moving_time_ms


def advance_virtual_race(
    state: RaceState, course: VirtualCourse, point: TrackPoint, clock: MovingClock, *, is_continuous: bool
) -> None:
    """Apply an accepted point to state. is_continuous is False for the first point of a segment."""
    if state.odometer is None or state.last_point is None:
        state.odometer = start_odometer(point, clock.calculate_moving_time_ms(point.time_ms))
        state.passage_times_ms = (0,)
        return
    if not is_continuous or is_step_due(state.odometer, point):
        moving_time_ms = clock.calculate_moving_time_ms(point.time_ms)
        step_m = state.odometer.measure_step_m(point, moving_time_ms)
        state.odometer = advance_odometer(state.odometer, point, moving_time_ms, step_m, is_continuous=is_continuous)
        state.add_flag(check_window_speed(state.odometer, state.leg_start_index))
    if is_continuous:
        state.leg_distance_m += calculate_distance_m(state.last_point, point)
        _record_passages(state, course, state.last_point, point, clock)


def _record_passages(
    state: RaceState, course: VirtualCourse, start: TrackPoint, end: TrackPoint, clock: MovingClock
) -> None:
    distances_m = course.checkpoint_distances_m
    for index in range(state.next_checkpoint_index, len(distances_m)):
        course_leg_m = distances_m[index] - distances_m[index - 1]
        if state.leg_distance_m < course_leg_m:
            return
        state.leg_distance_m -= course_leg_m
        moving_time_ms = interpolate_moving_time_ms(start, end, state.leg_distance_m, clock)
        state.add_flag(check_leg_speed(course_leg_m, moving_time_ms - state.leg_start_time_ms, index - 1))
        state.passage_times_ms = (*state.passage_times_ms, moving_time_ms)
