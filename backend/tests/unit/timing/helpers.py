"""Runners here move at 4 m/s with one point a second, so they enter the 30 m radius at d meters at (d - 28) / 4 s."""

from app.timing.checkpoints import generate_checkpoints
from app.timing.course import measure_course, repeat_laps
from app.timing.engine import TimingState, advance_timing, summarize_race
from app.timing.prepared_course import prepare_live_course
from dev.synthetic_tracks import build_circular_loop, build_polyline, simulate_run

PACE_S_PER_KM = 250


def prepare_course(points):
    return prepare_live_course(points, generate_checkpoints(measure_course(points)))


TRACK_LAP = build_circular_loop(400)
TRACK_2K_POINTS = repeat_laps(TRACK_LAP, 5)
TRACK_2K = prepare_course(TRACK_2K_POINTS)


def time_run(course, points, pauses=()):
    state = TimingState()
    advance_timing(state, course, points, pauses)
    return summarize_race(state, course)


def run_path(path, pace_s_per_km=PACE_S_PER_KM, **options):
    return simulate_run(path, pace_s_per_km, **options)


def run_meridian(*north_offsets_m, **options):
    """Run through each offset on the line that the straight and out-and-back courses follow."""
    return run_path(build_polyline((0, north_m) for north_m in north_offsets_m), **options)


def remove_points(points, start_s, end_s):
    return [point for point in points if not start_s * 1000 <= point.time_ms < end_s * 1000]


def delay_points(points, start_s, delay_s):
    return [
        point._replace(time_ms=point.time_ms + delay_s * 1000) if point.time_ms > start_s * 1000 else point
        for point in points
    ]
