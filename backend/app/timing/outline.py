"""Simplifies a course or a route segment for drawing."""

from collections.abc import Sequence

from gpxpy.geo import Location, simplify_polyline

from app.timing.course import downsample_points
from app.timing.geo import Coordinate, Position, calculate_distance_m

MAX_OUTLINE_POINT_COUNT = 500
MAX_THUMBNAIL_POINT_COUNT = 48
# Five decimals of a degree resolve about 1 m.
OUTLINE_DECIMAL_COUNT = 5
MAX_INPUT_POINT_COUNT = 5000
INITIAL_TOLERANCE_M = 2
MAX_TOLERANCE_M = 512
# gpxpy recurses once per retained point in the worst case, so it receives short chunks.
CHUNK_POINT_COUNT = 200


def simplify_outline(points: Sequence[Position], max_point_count: int = MAX_OUTLINE_POINT_COUNT) -> list[Coordinate]:
    """Return at most max_point_count (2 or more) points that keep the shape and both ends of points."""
    outline = downsample_points([Coordinate(point.lat, point.lon) for point in points], MAX_INPUT_POINT_COUNT)
    tolerance_m = INITIAL_TOLERANCE_M
    while tolerance_m <= MAX_TOLERANCE_M:
        outline = _simplify_in_chunks(outline, tolerance_m)
        if len(outline) <= max_point_count:
            return outline
        tolerance_m *= 2
    return downsample_points(outline, max_point_count)


def _simplify_in_chunks(points: list[Coordinate], tolerance_m: float) -> list[Coordinate]:
    outline = points[:1]
    for start_index in range(0, len(points) - 1, CHUNK_POINT_COUNT):
        for part in _split_at_farthest_point(points[start_index : start_index + CHUNK_POINT_COUNT + 1]):
            locations = simplify_polyline([Location(point.lat, point.lon) for point in part], tolerance_m)
            outline.extend(Coordinate(location.latitude, location.longitude) for location in locations[1:])
    return outline


def _split_at_farthest_point(points: list[Coordinate]) -> list[list[Coordinate]]:
    """gpxpy measures offsets from an infinite line, which would drop the turn of a straight out-and-back."""
    distances_m = [calculate_distance_m(points[0], point) for point in points]
    index = distances_m.index(max(distances_m))
    return [points[: index + 1], points[index:]]
