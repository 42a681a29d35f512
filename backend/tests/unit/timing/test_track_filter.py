"""The cases are shared with src/domain/trackFilter.test.ts."""

import json
from pathlib import Path

import pytest

from app.timing.engine import TimingState, advance_timing, dump_timing_state, load_timing_state
from app.timing.moving_time import MovingClock, Pause
from app.timing.track_filter import TrackPoint, build_route_segments

CASES = json.loads((Path(__file__).parents[4] / "tests/fixtures/trackCases.json").read_bytes())

pytestmark = pytest.mark.parametrize(
    ("points", "pauses", "expected"),
    [
        pytest.param(
            [TrackPoint(*row) for row in case["points"]],
            [Pause(pause["startMs"], pause["endMs"]) for pause in case["pauses"]],
            case["expected"],
            id=case["name"],
        )
        for case in CASES
    ],
)


def test_distance_and_splits(points, pauses, expected):
    state = TimingState()
    for point in points:
        advance_timing(state, None, [point], pauses)
        state = load_timing_state(dump_timing_state(state))

    assert state.track.distance_m == pytest.approx(expected["distanceM"], abs=0.005)
    assert state.track.km_times_ms == expected["kmTimesMs"]
    assert state.track.mile_times_ms == expected["mileTimesMs"]


def test_route_segments(points, pauses, expected):
    segments = build_route_segments(points, pauses)

    assert [len(segment) for segment in segments] == expected["segmentPointCounts"]


def test_moving_time_at_last_point(points, pauses, expected):
    assert MovingClock(pauses).calculate_moving_time_ms(points[-1].time_ms) == expected["movingTimeMs"]
