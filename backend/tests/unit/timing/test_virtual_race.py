import pytest

from app.timing.checkpoints import generate_checkpoint_distances_m
from app.timing.moving_time import Pause
from app.timing.prepared_course import prepare_virtual_course
from tests.unit.timing.helpers import run_meridian, time_run

VIRTUAL_5K = prepare_virtual_course(generate_checkpoint_distances_m(5000))


def test_5300_m_run_is_timed_at_5000_m():
    timing = time_run(VIRTUAL_5K, run_meridian(0, 5300, interval_ms=7000))

    assert timing.passage_times_s == [0, 250, 500, 750, 1000, 1250]
    assert timing.race_time_s == 1250


def test_4970_m_run_does_not_finish():
    timing = time_run(VIRTUAL_5K, run_meridian(0, 4970))

    assert timing.race_time_s is None
    assert timing.progress_m == pytest.approx(4970)


def test_moving_while_paused_adds_no_distance_and_no_flag():
    timing = time_run(VIRTUAL_5K, run_meridian(0, 5300), [Pause(100_000, 200_000)])

    assert timing.progress_m == pytest.approx(4900)
    assert timing.review_flags == []


def test_cycling_pace_is_flagged():
    [flag] = time_run(VIRTUAL_5K, run_meridian(0, 5300, pace_s_per_km=125)).review_flags

    assert (flag.kind, flag.speed_mps) == ("implausible_pace", 8)
