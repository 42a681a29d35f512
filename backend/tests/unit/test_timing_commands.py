import json

import pytest

from dev import inspect_course, replay
from dev.synthetic_tracks import build_gpx, build_straight_course, simulate_run


@pytest.fixture
def input_path(tmp_path, monkeypatch):
    monkeypatch.setenv("INIT_CWD", str(tmp_path))
    monkeypatch.setattr("sys.argv", ["command", "input"])
    return tmp_path / "input"


def test_inspect_course_prints_six_checkpoints_for_5_km(input_path, capsys):
    input_path.write_bytes(build_gpx(build_straight_course(5000)))

    inspect_course.main()

    assert json.loads(capsys.readouterr().out) == {"courseDistanceM": 5000, "checkpointCount": 6}


def test_inspect_course_exits_with_refusal(input_path):
    input_path.write_bytes(b"")

    with pytest.raises(SystemExit, match="Course file invalid: file is empty"):
        inspect_course.main()


def test_replay_prints_result_of_scenario(input_path, capsys):
    course = build_straight_course(2000)
    points = [[point.time_ms / 1000, point.lat, point.lon, None] for point in simulate_run(course, 250)]
    input_path.write_text(json.dumps({"course": course, "pauseIntervalsS": [], "points": points}))

    replay.main()

    expected = {"status": "finished", "raceTimeS": 493, "passageTimesS": [0, 243, 493], "reviewFlags": []}
    assert json.loads(capsys.readouterr().out) == expected
