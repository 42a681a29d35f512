"""The immutable form of a race's course that the engine reads. Build it once per race and cache it."""

from collections.abc import Sequence
from dataclasses import dataclass
from math import dist, inf
from typing import Literal

from app.timing.checkpoints import CourseCheckpoint
from app.timing.course import measure_course
from app.timing.course_index import MAX_OFFSET_M, SAMPLE_SPACING_M, CourseIndex, build_course_index
from app.timing.geo import Coordinate, project_to_plane

Direction = Literal[-1, 1]


@dataclass(frozen=True, slots=True)
class Visit:
    """A checkpoint's own pass of the course, among all passes through its radius."""

    checkpoint: CourseCheckpoint
    # Where the course enters the radius.
    entry_progress_m: float
    # Midway to the neighboring passes, or infinite where there is none.
    min_progress_m: float
    max_progress_m: float


@dataclass(frozen=True, slots=True)
class LiveCourse:
    checkpoint_distances_m: Sequence[float]
    visits: Sequence[Visit]
    index: CourseIndex


@dataclass(frozen=True, slots=True)
class VirtualCourse:
    checkpoint_distances_m: Sequence[float]


PreparedCourse = LiveCourse | VirtualCourse


def prepare_live_course(points: Sequence[Coordinate], checkpoints: Sequence[CourseCheckpoint]) -> LiveCourse:
    """points covers every lap. checkpoints is ordered from the start to the finish."""
    course_index = build_course_index(measure_course(points))
    return LiveCourse(
        checkpoint_distances_m=tuple(checkpoint.distance_from_start_m for checkpoint in checkpoints),
        visits=tuple(_build_visit(course_index, checkpoint) for checkpoint in checkpoints),
        index=course_index,
    )


def prepare_virtual_course(checkpoint_distances_m: Sequence[float]) -> VirtualCourse:
    """checkpoint_distances_m ascends from 0 to the race distance."""
    return VirtualCourse(tuple(checkpoint_distances_m))


def _build_visit(course_index: CourseIndex, checkpoint: CourseCheckpoint) -> Visit:
    entry_index = _find_radius_edge(course_index, checkpoint, -1)
    exit_index = _find_radius_edge(course_index, checkpoint, 1)
    previous_pass_m = _find_neighboring_pass_m(course_index, checkpoint, entry_index, -1)
    next_pass_m = _find_neighboring_pass_m(course_index, checkpoint, exit_index, 1)
    entry_m, exit_m = entry_index * SAMPLE_SPACING_M, exit_index * SAMPLE_SPACING_M
    return Visit(checkpoint, entry_m, (previous_pass_m + entry_m) / 2, (exit_m + next_pass_m) / 2)


def _find_radius_edge(course_index: CourseIndex, checkpoint: CourseCheckpoint, direction: Direction) -> int:
    """Return the index of the last sample inside the radius, going from the checkpoint in direction."""
    samples = course_index.samples
    center = project_to_plane(course_index.origin, checkpoint)
    index = min(round(checkpoint.distance_from_start_m / SAMPLE_SPACING_M), len(samples) - 1)
    while 0 <= index + direction < len(samples) and dist(center, samples[index + direction]) <= checkpoint.radius_m:
        index += direction
    return index


def _find_neighboring_pass_m(
    course_index: CourseIndex, checkpoint: CourseCheckpoint, edge_index: int, direction: Direction
) -> float:
    """Return the progress at which the course comes back near enough for a runner to be inside the radius."""
    samples = course_index.samples
    center = project_to_plane(course_index.origin, checkpoint)
    index = edge_index + direction
    while 0 <= index < len(samples):
        distance_m = dist(center, samples[index])
        clearance_m = distance_m - checkpoint.radius_m - MAX_OFFSET_M
        if clearance_m <= 0 and distance_m < dist(center, samples[index - direction]):
            return index * SAMPLE_SPACING_M
        # The course needs at least clearance_m to come back, so the samples before that are skipped.
        index += direction * max(1, int(clearance_m / SAMPLE_SPACING_M))
    return direction * inf
