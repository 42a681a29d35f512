"""Print the length and checkpoint count of a GPX course, or the reason that it is refused."""

import json
import sys

from app.services.courses.gpx_parsing import InvalidGpxError, parse_gpx
from app.timing.checkpoints import generate_checkpoints
from app.timing.course import measure_course
from dev.file_argument import parse_file_argument


def main() -> None:
    path = parse_file_argument("course:inspect", __doc__)
    try:
        course = measure_course(parse_gpx(path.read_bytes()))
    except InvalidGpxError as error:
        sys.exit(f"Course file invalid: {error.message}")
    checkpoint_count = len(generate_checkpoints(course))
    print(json.dumps({"courseDistanceM": round(course.distance_m), "checkpointCount": checkpoint_count}))


if __name__ == "__main__":
    main()
