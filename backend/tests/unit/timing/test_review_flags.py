from datetime import UTC, datetime, timedelta

import pytest

from app.timing.course import repeat_laps
from app.timing.moving_time import Pause
from app.timing.review_flags import ReviewFlag, check_late_upload, check_shortfall
from dev.synthetic_tracks import (
    build_circular_loop,
    build_out_and_back_course,
    build_polyline,
    build_straight_course,
    build_street_loop,
)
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

COURSE = prepare_course(build_straight_course(3000))
CLOSED_AT = datetime(2026, 10, 10, 12, tzinfo=UTC)


def test_moving_while_paused_is_flagged_with_distance_and_duration():
    timing = time_run(COURSE, run_meridian(0, 3000), [Pause(300_000, 420_000)])

    assert timing.review_flags == [
        ReviewFlag("moved_while_paused", distance_m=480, duration_s=120, after_checkpoint_index=1)
    ]


def test_running_over_half_a_lap_while_paused_keeps_lap_count():
    timing = time_run(TRACK_2K, run_path(TRACK_2K_POINTS), [Pause(300_000, 360_000)])

    assert (timing.race_time_s, timing.review_flags[0].kind) == (433, "moved_while_paused")


@pytest.mark.parametrize(("pause_end_ms", "expected_kinds"), [(315_000, []), (316_000, ["moved_while_paused"])])
def test_runner_may_move_60_m_while_paused(pause_end_ms, expected_kinds):
    timing = time_run(COURSE, run_meridian(0, 3000), [Pause(300_000, pause_end_ms)])

    assert [flag.kind for flag in timing.review_flags] == expected_kinds


def test_displacement_adds_up_over_pauses():
    [flag] = time_run(COURSE, run_meridian(0, 3000), [Pause(100_000, 112_000), Pause(300_000, 312_000)]).review_flags

    assert (flag.kind, flag.distance_m) == ("moved_while_paused", 96)


def test_early_turn_is_flagged_with_missing_distance():
    timing = time_run(prepare_course(build_out_and_back_course(5000)), run_meridian(0, 2300, 0))

    assert timing.race_time_s == 1143
    assert timing.review_flags == [
        ReviewFlag("short_distance", distance_m=pytest.approx(400, abs=50), after_checkpoint_index=2)
    ]


def test_shortcut_that_bypasses_checkpoint_is_flagged():
    timing = time_run(prepare_course(build_out_and_back_course(4000)), run_meridian(0, 1870, 0))

    assert [flag.kind for flag in timing.review_flags] == ["short_distance"]


def test_late_start_on_laps_is_flagged_with_missing_distance():
    points = repeat_laps(build_circular_loop(1800), 2)
    from_300_m = points[12:]

    [flag] = time_run(prepare_course(points), run_path(from_300_m)).review_flags

    assert (flag.kind, flag.distance_m) == ("short_distance", pytest.approx(300, abs=20))


@pytest.mark.parametrize(("turn_m", "expected_kinds"), [(2440, []), (2400, ["short_distance"])])
def test_leg_may_be_short_by_150_m(turn_m, expected_kinds):
    timing = time_run(prepare_course(build_out_and_back_course(5000)), run_meridian(0, turn_m, 0))

    assert [flag.kind for flag in timing.review_flags] == expected_kinds


@pytest.mark.parametrize(("shortfall_m", "expected_is_flagged"), [(449, False), (451, True)])
def test_long_leg_may_be_short_by_15_percent(shortfall_m, expected_is_flagged):
    flag = check_shortfall(shortfall_m, course_leg_m=3000, checkpoint_index=0)

    assert (flag is not None) is expected_is_flagged


def test_cut_corner_is_flagged_with_missing_distance():
    course = prepare_course(build_polyline([(0, 0), (0, 1500), (1500, 1500)]))
    path = build_polyline([(0, 0), (0, 1200), (400, 1500), (1500, 1500)])

    [flag] = time_run(course, run_path(path)).review_flags

    assert (flag.kind, flag.distance_m) == ("short_distance", pytest.approx(200, abs=25))


def test_warm_up_lap_begun_just_past_the_line_is_flagged():
    lap_from_61_m = TRACK_LAP[11:]

    [flag] = time_run(TRACK_2K, run_path([*lap_from_61_m, *TRACK_2K_POINTS])).review_flags

    assert (flag.kind, flag.distance_m) == ("short_distance", 56)


def test_start_60_m_late_is_not_flagged_without_laps():
    assert time_run(COURSE, run_meridian(60, 3000)).review_flags == []


def test_lap_that_may_have_been_a_stop_is_flagged():
    points = delay_points(remove_points(run_path(TRACK_2K_POINTS), 301, 315), 300, 100)

    [flag] = time_run(TRACK_2K, points).review_flags

    assert (flag.kind, flag.distance_m) == ("short_distance", 400)


def test_slow_walk_on_short_laps_raises_no_flag():
    points = repeat_laps(build_street_loop(200), 5)

    timing = time_run(prepare_course(points), run_path(points, pace_s_per_km=1500, interval_ms=3000))

    assert (timing.race_time_s, timing.review_flags) == (pytest.approx(1450, abs=15), [])


def test_leg_faster_than_7_mps_is_flagged_with_speed():
    [flag] = time_run(COURSE, run_meridian(0, 3000, pace_s_per_km=135)).review_flags

    assert (flag.kind, flag.speed_mps) == ("implausible_pace", pytest.approx(7.4, abs=0.1))


def test_vehicle_ride_within_a_slow_leg_is_flagged():
    points = [
        *run_meridian(0, 1100),
        *run_meridian(1100, 1900, start_time_ms=275_000, pace_s_per_km=50),
        *run_meridian(1900, 3000, start_time_ms=315_000, pace_s_per_km=1200),
    ]

    [flag] = time_run(COURSE, points).review_flags

    assert (flag.kind, flag.after_checkpoint_index) == ("implausible_pace", 1)


def test_vehicle_ride_around_corner_in_signal_gap_is_flagged():
    course = prepare_course(build_polyline([(0, 0), (0, 1500), (1500, 1500)]))
    points = [*run_meridian(0, 1100), *run_path(build_polyline([(300, 1500), (1500, 1500)]), start_time_ms=335_000)]

    assert [flag.kind for flag in time_run(course, points).review_flags] == ["implausible_pace", "short_distance"]


def test_vehicle_ride_before_start_and_after_finish_is_not_flagged():
    points = [
        *run_meridian(-2000, 0, pace_s_per_km=100),
        *run_meridian(0, 3000, start_time_ms=200_000),
        *run_meridian(3000, 5000, start_time_ms=950_000, pace_s_per_km=100),
    ]

    assert time_run(COURSE, points).review_flags == []


def test_mocked_points_are_flagged_with_count():
    points = [point._replace(is_mocked=point.time_ms < 5000) for point in run_meridian(0, 3000)]

    assert time_run(COURSE, points).review_flags == [ReviewFlag("mock_location", point_count=5)]


def test_retracted_outlier_after_gap_raises_no_flag():
    outlier = run_meridian(-1500, -1496, start_time_ms=230_000)[0]
    points = [*run_meridian(0, 200), outlier, *run_meridian(924, 3000, start_time_ms=231_000)]

    assert time_run(COURSE, points).review_flags == []


@pytest.mark.parametrize("pace_s_per_km", [170, 720])
def test_gps_noise_raises_no_flag(pace_s_per_km):
    timing = time_run(COURSE, run_meridian(0, 3000, pace_s_per_km=pace_s_per_km, noise_m=9))

    assert timing.race_time_s is not None
    assert timing.review_flags == []


def test_upload_after_close_is_flagged_with_delay():
    assert check_late_upload(CLOSED_AT, CLOSED_AT + timedelta(minutes=5)) == ReviewFlag("late_upload", duration_s=300)


@pytest.mark.parametrize("closed_at", [None, CLOSED_AT])
def test_upload_before_close_is_not_flagged(closed_at):
    assert check_late_upload(closed_at, CLOSED_AT - timedelta(seconds=1)) is None
