"""Time each run of a JSON Lines file with the production engine. docs/timing.md describes the format."""

import json
import sys

from pydantic import BaseModel, Field, FiniteFloat, ValidationError

from app.timing.checkpoints import generate_checkpoints
from app.timing.course import measure_course
from app.timing.engine import TimingState, advance_timing, dump_timing_state, load_timing_state, summarize_race
from app.timing.geo import Coordinate
from app.timing.moving_time import Pause
from app.timing.prepared_course import prepare_live_course
from app.timing.track_filter import TrackPoint
from dev.file_argument import parse_file_argument

BATCH_POINT_COUNT = 10


class Scenario(BaseModel):
    course: list[Coordinate] = Field(min_length=2)
    pause_intervals_s: list[tuple[FiniteFloat, FiniteFloat | None]] = Field(alias="pauseIntervalsS")
    points: list[tuple[FiniteFloat, FiniteFloat, FiniteFloat, FiniteFloat | None]]


def replay_scenario(scenario: Scenario) -> dict[str, object]:
    course = prepare_live_course(scenario.course, generate_checkpoints(measure_course(scenario.course)))
    points = [
        TrackPoint(round(time_s * 1000), lat, lon, accuracy_m) for time_s, lat, lon, accuracy_m in scenario.points
    ]
    pauses = [
        Pause(round(start_s * 1000), None if end_s is None else round(end_s * 1000))
        for start_s, end_s in scenario.pause_intervals_s
    ]
    state = TimingState()
    for index in range(0, len(points), BATCH_POINT_COUNT):
        advance_timing(state, course, points[index : index + BATCH_POINT_COUNT], pauses)
        state = load_timing_state(dump_timing_state(state))
    timing = summarize_race(state, course)
    return {
        "status": "dnf" if timing.race_time_s is None else "finished",
        "raceTimeS": timing.race_time_s,
        "passageTimesS": timing.passage_times_s,
        "reviewFlags": [flag.kind for flag in timing.review_flags],
    }


def main() -> None:
    with parse_file_argument("replay", __doc__).open("rb") as lines:
        for line_number, line in enumerate(lines, start=1):
            if line.isspace():
                continue
            try:
                scenario = Scenario.model_validate_json(line)
            except ValidationError as error:
                sys.exit(f"line {line_number}: {error}")
            print(json.dumps(replay_scenario(scenario)))


if __name__ == "__main__":
    main()
