import json
from itertools import pairwise

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from app.timing.course import repeat_laps
from app.timing.engine import TimingState, advance_timing, dump_timing_state, load_timing_state
from app.timing.moving_time import Pause
from app.timing.prepared_course import prepare_virtual_course
from dev.synthetic_tracks import build_street_loop
from tests.unit.timing.helpers import prepare_course, remove_points, run_path

COURSE_POINTS = repeat_laps(build_street_loop(700), 3)
times_s = st.integers(0, 500)
durations_s = st.integers(0, 90)
point_indexes = st.integers(0, 260)


@st.composite
def generate_track(draw):
    points = run_path(COURSE_POINTS, interval_ms=2000, noise_m=6, seed=draw(st.integers(0, 1000)))
    first_outlier_index = draw(point_indexes)
    outliers = slice(first_outlier_index, first_outlier_index + draw(st.integers(0, 20)))
    points[outliers] = [point._replace(lat=point.lat + 0.02, is_mocked=True) for point in points[outliers]]
    gap_start_s = draw(times_s)
    return remove_points(points, gap_start_s, gap_start_s + draw(durations_s))


def list_pauses_known_at(pauses, time_ms):
    started_pauses = [pause for pause in pauses if pause.start_ms <= time_ms]
    return [pause if pause.end_ms <= time_ms else Pause(pause.start_ms, None) for pause in started_pauses]


@pytest.mark.parametrize(
    "course", [prepare_course(COURSE_POINTS), prepare_virtual_course([0, 1000, 1500])], ids=["live", "virtual"]
)
@seed(1)
@settings(max_examples=60, deadline=None, database=None)
@given(
    points=generate_track(),
    pause_intervals_s=st.lists(st.tuples(times_s, durations_s), max_size=3),
    split_indexes=st.sets(point_indexes, min_size=1, max_size=60),
    send_count=st.integers(1, 2),
)
def test_state_is_independent_of_batch_boundaries_and_repeats(
    course, points, pause_intervals_s, split_indexes, send_count
):
    pauses = [Pause(start_s * 1000, (start_s + duration_s) * 1000) for start_s, duration_s in pause_intervals_s]
    expected_state = TimingState()
    advance_timing(expected_state, course, points, pauses)

    state = TimingState()
    boundaries = sorted({0, len(points)} | {index for index in split_indexes if index < len(points)})
    for start, end in pairwise(boundaries):
        for _ in range(send_count):
            advance_timing(state, course, points[start:end], list_pauses_known_at(pauses, points[end - 1].time_ms))
            state = load_timing_state(json.loads(json.dumps(dump_timing_state(state), allow_nan=False)))

    assert state == expected_state
