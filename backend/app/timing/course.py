"""Course geometry: length, positions along the course and laps."""

from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate, pairwise
from math import ceil

from app.timing.geo import Coordinate, calculate_distance_m, interpolate_position

MIN_COURSE_DISTANCE_M = 100
MAX_COURSE_DISTANCE_M = 250_000
MAX_COURSE_POINT_COUNT = 25_000
MAX_LOOP_OPENING_M = 100


@dataclass(frozen=True, slots=True)
class Course:
    points: Sequence[Coordinate]
    # Distance from the start to each point.
    point_distances_m: Sequence[float]

    @property
    def distance_m(self) -> float:
        return self.point_distances_m[-1]


def measure_course(points: Sequence[Coordinate]) -> Course:
    steps_m = (calculate_distance_m(start, end) for start, end in pairwise(points))
    return Course(points, list(accumulate(steps_m, initial=0.0)))


def find_position(course: Course, distance_m: float) -> Coordinate:
    """Return the position distance_m from the start, clamped to the course's ends."""
    if distance_m <= 0:
        return course.points[0]
    if distance_m >= course.distance_m:
        return course.points[-1]
    index = bisect_right(course.point_distances_m, distance_m)
    start_m, end_m = course.point_distances_m[index - 1], course.point_distances_m[index]
    fraction = (distance_m - start_m) / (end_m - start_m)
    return interpolate_position(course.points[index - 1], course.points[index], fraction)


def is_loop(points: Sequence[Coordinate]) -> bool:
    return calculate_distance_m(points[0], points[-1]) <= MAX_LOOP_OPENING_M


def repeat_laps(lap_points: Sequence[Coordinate], lap_count: int) -> list[Coordinate]:
    """Return lap_count laps of a loop. A straight line joins each lap's end to the next lap's start."""
    return downsample_points(lap_points, max(2, MAX_COURSE_POINT_COUNT // lap_count)) * lap_count


def downsample_points(points: Sequence[Coordinate], max_point_count: int) -> list[Coordinate]:
    """Return at most max_point_count evenly spaced points, including the first and the last."""
    if len(points) <= max_point_count:
        return list(points)
    stride = ceil((len(points) - 1) / (max_point_count - 1))
    return [*points[:-1:stride], points[-1]]
