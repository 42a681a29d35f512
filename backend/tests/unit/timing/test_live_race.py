import pytest

from app.timing.checkpoints import build_checkpoint
from app.timing.course import measure_course, repeat_laps
from app.timing.moving_time import Pause
from app.timing.prepared_course import prepare_live_course
from dev.synthetic_tracks import build_circular_loop, build_out_and_back_course, build_polyline, build_straight_course
from tests.unit.timing.helpers import (
    TRACK_2K,
    TRACK_2K_POINTS,
    TRACK_LAP,
    delay_points,
    prepare_course,
    remove_points,
    run_meridian,
    run_path,
    time_run,
)

STRAIGHT_3K = prepare_course(build_straight_course(3000))


def test_passage_is_first_point_inside_radius():
    timing = time_run(STRAIGHT_3K, run_meridian(0, 3000))

    assert timing.passage_times_s == [0, 243, 493, 743]
    assert timing.race_time_s == 743


def test_unfinished_run_reports_next_checkpoint_and_progress():
    timing = time_run(STRAIGHT_3K, run_meridian(0, 1500))

    assert (timing.race_time_s, timing.next_checkpoint_index) == (None, 2)
    assert timing.progress_m == pytest.approx(1500, abs=30)


@pytest.mark.parametrize(("lap_m", "lap_count"), [(1500, 2), (1000, 3), (600, 5), (200, 15)])
def test_checkpoint_counts_only_on_its_own_lap(lap_m, lap_count):
    points = repeat_laps(build_circular_loop(lap_m), lap_count)

    timing = time_run(prepare_course(points), run_path(points))

    assert timing.passage_times_s == [0, 243, 493, 743]


def test_run_one_lap_short_does_not_finish():
    assert time_run(TRACK_2K, run_path(repeat_laps(TRACK_LAP, 4))).race_time_s is None


def test_out_and_back_counts_return_checkpoints_on_the_way_back():
    timing = time_run(prepare_course(build_out_and_back_course(5000)), run_meridian(0, 2500, 0))

    assert timing.passage_times_s == [0, 243, 493, 743, 993, 1243]


def test_checkpoint_just_after_hairpin_counts_after_the_turn():
    timing = time_run(prepare_course(build_out_and_back_course(1880)), run_meridian(0, 940, 0))

    assert timing.passage_times_s == [0, 243, 463]


def test_gap_over_checkpoint_marks_it_missed():
    timing = time_run(STRAIGHT_3K, remove_points(run_meridian(0, 3000), 220, 280))

    assert timing.passage_times_s == [0, None, 493, 743]
    assert timing.review_flags == []


def test_two_consecutive_missed_checkpoints_prevent_finish():
    timing = time_run(STRAIGHT_3K, remove_points(run_meridian(0, 3000), 220, 520))

    assert timing.passage_times_s == [0, None, None, None]


def test_gap_longer_than_a_lap_keeps_lap_count():
    assert time_run(TRACK_2K, remove_points(run_path(TRACK_2K_POINTS), 270, 400)).race_time_s == 493


@pytest.mark.parametrize(("stop_s", "expected_time_s"), [(20, 513), (100, 593), (120, 613), (200, 693)])
def test_standing_still_without_fixes_gains_no_lap(stop_s, expected_time_s):
    timing = time_run(TRACK_2K, delay_points(run_path(TRACK_2K_POINTS), 300, stop_s))

    assert (timing.race_time_s, timing.review_flags) == (expected_time_s, [])


def test_gap_just_short_of_a_lap_is_not_a_stop():
    timing = time_run(TRACK_2K, remove_points(run_path(TRACK_2K_POINTS), 300, 392))

    assert (timing.race_time_s, timing.review_flags) == (493, [])


def test_gap_that_ends_20_m_past_a_whole_lap_counts_the_lap():
    assert time_run(TRACK_2K, remove_points(run_path(TRACK_2K_POINTS), 300, 404)).race_time_s == 493


def test_gap_around_turnaround_is_not_a_stop():
    points = remove_points(run_meridian(0, 2500, 0), 590, 660)

    timing = time_run(prepare_course(build_out_and_back_course(5000)), points)

    assert (timing.race_time_s, timing.review_flags) == (1243, [])


def test_wrong_turn_as_long_as_a_lap_gains_no_lap():
    path = [*TRACK_LAP, *build_polyline([(200, 0)]), *repeat_laps(TRACK_LAP, 4)]

    assert time_run(TRACK_2K, run_path(path)).passage_times_s == [0, 343, 593]


def test_pause_is_excluded_from_passage_times():
    points = delay_points(run_meridian(0, 3000), 300, 120)

    timing = time_run(STRAIGHT_3K, points, [Pause(300_000, 420_000)])

    assert timing.passage_times_s == [0, 243, 493, 743]
    assert timing.review_flags == []


def test_race_time_excludes_warm_up_and_cool_down():
    timing = time_run(STRAIGHT_3K, run_meridian(-400, 3400))

    assert (timing.origin_time_s, timing.race_time_s) == (93, 750)


def test_warm_up_along_lap_is_not_a_lap():
    half_lap = TRACK_LAP[len(TRACK_LAP) // 2 :]

    assert time_run(TRACK_2K, run_path([*half_lap, *TRACK_2K_POINTS])).passage_times_s == [43, 293, 543]


def test_warm_up_through_first_checkpoint_is_not_a_passage():
    assert time_run(STRAIGHT_3K, run_meridian(1400, 0, 3000)).passage_times_s == [343, 593, 843, 1093]


def test_warm_up_from_finish_line_is_not_a_finish():
    timing = time_run(prepare_course(build_straight_course(800)), run_meridian(800, 0, 800))

    assert timing.passage_times_s == [193, 393]


def test_missed_start_counts_race_time_from_run_start():
    timing = time_run(TRACK_2K, remove_points(run_path(TRACK_2K_POINTS), 0, 40))

    assert timing.passage_times_s == [None, 243, 493]
    assert timing.race_time_s == 493


def test_stale_fix_on_start_line_is_not_a_start_passage():
    stale_fix = run_meridian(0, 4)[0]

    timing = time_run(STRAIGHT_3K, [stale_fix, *run_meridian(-400, 3000, start_time_ms=1000)])

    assert timing.origin_time_s == 94


def test_edited_checkpoints_use_their_own_position_and_radius():
    course = measure_course(TRACK_2K_POINTS)
    checkpoints = [build_checkpoint(course, 0), build_checkpoint(course, 1300, 14), build_checkpoint(course, 2000, 49)]

    timing = time_run(prepare_live_course(TRACK_2K_POINTS, checkpoints), run_path(TRACK_2K_POINTS))

    assert timing.passage_times_s == [0, 322, 488]
