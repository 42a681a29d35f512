"""Deterministic courses, GPX files and runner tracks for tests, demo data and benchmarks."""

from collections.abc import Iterable, Sequence
from itertools import pairwise
from math import ceil, cos, dist, radians, sin, sqrt, tau
from random import Random

from app.timing.course import find_position, measure_course
from app.timing.geo import METERS_PER_DEGREE, Coordinate, Position, wrap_longitude
from app.timing.track_filter import TrackPoint

DEFAULT_ORIGIN = Coordinate(45.5152, -122.6784)
NOISE_CORRELATION_PER_S = 0.97
STREET_CORNER_COUNT = 11
CORNER_ROUNDING_RATIO = 0.15

# Meters east and north of an origin.
Offset = tuple[float, float]


def offset_position(origin: Position, east_m: float, north_m: float) -> Coordinate:
    lon = origin.lon + east_m / (METERS_PER_DEGREE * cos(radians(origin.lat)))
    return Coordinate(origin.lat + north_m / METERS_PER_DEGREE, wrap_longitude(lon))


def build_polyline(offsets_m: Iterable[Offset], origin: Coordinate = DEFAULT_ORIGIN) -> list[Coordinate]:
    return [offset_position(origin, east_m, north_m) for east_m, north_m in offsets_m]


def build_straight_course(distance_m: float, origin: Coordinate = DEFAULT_ORIGIN) -> list[Coordinate]:
    """Return a line due north from origin."""
    return build_polyline([(0, 0), (0, distance_m)], origin)


def build_out_and_back_course(distance_m: float, origin: Coordinate = DEFAULT_ORIGIN) -> list[Coordinate]:
    return build_polyline([(0, 0), (0, distance_m / 2), (0, 0)], origin)


def build_circular_loop(distance_m: float, origin: Coordinate = DEFAULT_ORIGIN) -> list[Coordinate]:
    angles = [radians(degrees) for degrees in range(0, 360, 5)]
    return _build_loop([(cos(angle), sin(angle)) for angle in angles], distance_m, origin)


def build_street_loop(distance_m: float, origin: Coordinate = DEFAULT_ORIGIN, seed: int = 0) -> list[Coordinate]:
    """Return a loop of city blocks and diagonal streets with rounded corners. Each seed gives another shape."""
    random = Random(seed)
    corners = []
    for index in range(STREET_CORNER_COUNT):
        angle = tau * (index + random.uniform(-0.3, 0.3)) / STREET_CORNER_COUNT
        radius = random.uniform(0.65, 1)
        corners.append((1.3 * radius * cos(angle), radius * sin(angle)))
    streets = []
    for start, end in pairwise([*corners, corners[0]]):
        streets.append(start)
        if random.random() < 0.6:
            block_corners = [(start[0], end[1]), (end[0], start[1])]
            streets.append(max(block_corners, key=lambda corner: dist(corner, (0, 0))))
    return _build_loop(_round_corners(_round_corners(streets)), distance_m, origin)


def build_gpx(points: Iterable[Position]) -> bytes:
    track_points = "".join(f'<trkpt lat="{point.lat:.8f}" lon="{point.lon:.8f}"/>\n' for point in points)
    return (
        '<?xml version="1.0" encoding="UTF-8"?>\n'
        '<gpx version="1.1" creator="Chipless" xmlns="http://www.topografix.com/GPX/1/1">\n'
        f"<trk><trkseg>\n{track_points}</trkseg></trk>\n</gpx>\n"
    ).encode()


def simulate_run(
    path: Sequence[Coordinate],
    pace_s_per_km: float = 300,
    *,
    start_time_ms: int = 0,
    interval_ms: int = 1000,
    accuracy_m: float | None = 5,
    noise_m: float = 0,
    seed: int = 0,
) -> list[TrackPoint]:
    """Return the points of a runner who follows path to its end. noise_m is the deviation of a drifting GPS error."""
    course = measure_course(path)
    random = Random(seed)
    step_m = interval_ms / pace_s_per_km
    correlation = NOISE_CORRELATION_PER_S ** (interval_ms / 1000)
    drift_m = noise_m * sqrt(1 - correlation**2)
    east_error_m = north_error_m = 0.0
    points = []
    for index in range(ceil(round(course.distance_m / step_m, 3)) + 1):
        position = offset_position(find_position(course, index * step_m), east_error_m, north_error_m)
        points.append(TrackPoint(start_time_ms + index * interval_ms, position.lat, position.lon, accuracy_m))
        east_error_m = correlation * east_error_m + random.gauss(0, drift_m)
        north_error_m = correlation * north_error_m + random.gauss(0, drift_m)
    return points


def _round_corners(corners: Sequence[Offset]) -> list[Offset]:
    """Apply one pass of Chaikin's corner cutting to a closed polygon."""
    return [
        (start_x + (end_x - start_x) * fraction, start_y + (end_y - start_y) * fraction)
        for (start_x, start_y), (end_x, end_y) in pairwise([*corners, corners[0]])
        for fraction in (CORNER_ROUNDING_RATIO, 1 - CORNER_ROUNDING_RATIO)
    ]


def _build_loop(corners: Sequence[Offset], distance_m: float, origin: Coordinate) -> list[Coordinate]:
    """Close the polygon, scale it to distance_m and move its first corner to origin."""
    closed = [*corners, corners[0]]
    scale = distance_m / sum(dist(start, end) for start, end in pairwise(closed))
    first_x, first_y = corners[0]
    return build_polyline([((x - first_x) * scale, (y - first_y) * scale) for x, y in closed], origin)
