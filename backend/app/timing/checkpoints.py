"""Generates the default checkpoints: the start, each whole kilometer and the finish."""

from math import ceil
from typing import NamedTuple

from app.timing.course import Course, find_position
from app.timing.track_filter import METERS_PER_KM

DEFAULT_RADIUS_M = 30
MIN_FINISH_LEG_M = 150


class CourseCheckpoint(NamedTuple):
    distance_from_start_m: float
    lat: float
    lon: float
    radius_m: float


def generate_checkpoint_distances_m(course_distance_m: float) -> list[float]:
    """Return each checkpoint's distance from the start, which is all that a virtual race needs."""
    km_marks_m = range(METERS_PER_KM, ceil(course_distance_m - MIN_FINISH_LEG_M), METERS_PER_KM)
    return [0, *km_marks_m, course_distance_m]


def build_checkpoint(course: Course, distance_m: float, radius_m: float = DEFAULT_RADIUS_M) -> CourseCheckpoint:
    position = find_position(course, distance_m)
    return CourseCheckpoint(distance_m, position.lat, position.lon, radius_m)


def generate_checkpoints(course: Course) -> list[CourseCheckpoint]:
    return [build_checkpoint(course, distance_m) for distance_m in generate_checkpoint_distances_m(course.distance_m)]
