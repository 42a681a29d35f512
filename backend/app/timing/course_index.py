"""A grid over evenly spaced course samples, for finding where the course comes near a position."""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from itertools import product
from math import ceil, dist, inf
from typing import NamedTuple

from app.timing.course import Course, find_position
from app.timing.geo import Coordinate, PlanePoint, Position, project_to_plane

SAMPLE_SPACING_M = 10
MAX_OFFSET_M = 50
CELL_SIZE_M = 2 * MAX_OFFSET_M


@dataclass(frozen=True, slots=True)
class CourseIndex:
    origin: Coordinate
    # Sample i lies i * SAMPLE_SPACING_M from the start.
    samples: Sequence[PlanePoint]
    # For each cell, the ascending indexes of the samples within MAX_OFFSET_M of it.
    cells: Mapping[tuple[int, int], Sequence[int]]


class Projection(NamedTuple):
    progress_m: float
    offset_m: float


def build_course_index(course: Course) -> CourseIndex:
    origin = course.points[0]
    sample_count = ceil(course.distance_m / SAMPLE_SPACING_M) + 1
    positions = (find_position(course, index * SAMPLE_SPACING_M) for index in range(sample_count))
    samples = [project_to_plane(origin, position) for position in positions]
    cells = defaultdict(list)
    for index, sample in enumerate(samples):
        column, row = _find_cell(sample.east_m - MAX_OFFSET_M, sample.north_m - MAX_OFFSET_M)
        for cell in product((column, column + 1), (row, row + 1)):
            cells[cell].append(index)
    return CourseIndex(origin, samples, dict(cells))


def find_projections(
    course_index: CourseIndex, position: Position, min_progress_m: float, max_progress_m: float
) -> list[Projection]:
    """Return the nearest point of each pass of the course within MAX_OFFSET_M of position."""
    point = project_to_plane(course_index.origin, position)
    indexes = course_index.cells.get(_find_cell(point.east_m, point.north_m), ())
    start = bisect_left(indexes, min_progress_m / SAMPLE_SPACING_M)
    end = bisect_right(indexes, max_progress_m / SAMPLE_SPACING_M)
    offsets_m = {index: dist(point, course_index.samples[index]) for index in indexes[start:end]}
    return [
        Projection(_interpolate_minimum_index(offsets_m, index) * SAMPLE_SPACING_M, offset_m)
        for index, offset_m in offsets_m.items()
        if offset_m <= MAX_OFFSET_M and offsets_m.get(index - 1, inf) > offset_m <= offsets_m.get(index + 1, inf)
    ]


def is_same_location(course_index: CourseIndex, first_progress_m: float, second_progress_m: float) -> bool:
    first = course_index.samples[round(first_progress_m / SAMPLE_SPACING_M)]
    second = course_index.samples[round(second_progress_m / SAMPLE_SPACING_M)]
    return dist(first, second) <= MAX_OFFSET_M


def _interpolate_minimum_index(offsets_m: Mapping[int, float], index: int) -> float:
    """Return the vertex of the parabola through the squared offsets around the local minimum at index."""
    if index - 1 not in offsets_m or index + 1 not in offsets_m:
        return index
    before, minimum, after = offsets_m[index - 1] ** 2, offsets_m[index] ** 2, offsets_m[index + 1] ** 2
    return index + (before - after) / (2 * ((before - minimum) + (after - minimum)))


def _find_cell(east_m: float, north_m: float) -> tuple[int, int]:
    return int(east_m // CELL_SIZE_M), int(north_m // CELL_SIZE_M)
