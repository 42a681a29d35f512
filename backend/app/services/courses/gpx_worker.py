"""The subprocess of gpx_import: reads a GPX file from stdin and writes the course or the refusal as JSON."""

import json
import sys

from app.services.courses.gpx_parsing import InvalidGpxError, parse_gpx
from app.timing.outline import simplify_outline


def build_output(data: bytes) -> dict[str, object]:
    try:
        points = parse_gpx(data)
    except InvalidGpxError as error:
        return {"cause": error.cause, "message": error.message, "value": error.value, "limit": error.limit}
    return {"points": points, "outline": simplify_outline(points)}


if __name__ == "__main__":
    sys.stdout.write(json.dumps(build_output(sys.stdin.buffer.read())))
