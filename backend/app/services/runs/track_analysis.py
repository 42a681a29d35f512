"""Times and summarizes a whole track, outside the event loop."""

from collections.abc import Sequence
from functools import partial
from typing import NamedTuple

from app.core.offloading import offload_computation
from app.models.run import Segments
from app.services.runs.track_storage import PackedBatch, count_points, unpack_points
from app.timing.course import downsample_points
from app.timing.engine import TimingState, advance_timing
from app.timing.geo import Coordinate
from app.timing.moving_time import Pause
from app.timing.outline import (
    MAX_OUTLINE_POINT_COUNT,
    MAX_THUMBNAIL_POINT_COUNT,
    OUTLINE_DECIMAL_COUNT,
    simplify_outline,
)
from app.timing.prepared_course import PreparedCourse
from app.timing.track_filter import TrackState, build_route_segments

# Simplification costs more per point than timing does, so it reads a multiple of its output size only.
SIMPLIFICATION_INPUT_RATIO = 3
MIN_MEAN_SEGMENT_POINT_COUNT = 4


class TrackSummary(NamedTuple):
    """The columns of a Run that are derived from its whole track."""

    distance_m: float
    km_times_s: list[int]
    mile_times_s: list[int]
    route: Segments
    thumbnail: Segments


async def replay_track(batches: list[PackedBatch], pauses: list[Pause], course: PreparedCourse) -> TimingState:
    return await offload_computation(partial(_replay_track, batches, pauses, course), count_points(batches))


async def summarize_track(batches: list[PackedBatch], pauses: list[Pause]) -> TrackSummary:
    return await offload_computation(partial(_summarize_track, batches, pauses), count_points(batches))


def _replay_track(batches: list[PackedBatch], pauses: list[Pause], course: PreparedCourse) -> TimingState:
    state = TimingState()
    advance_timing(state, course, unpack_points(batches), pauses)
    return state


def _summarize_track(batches: list[PackedBatch], pauses: list[Pause]) -> TrackSummary:
    state = TrackState()
    segments = build_route_segments(unpack_points(batches), pauses, state)
    lines = [[Coordinate(point.lat, point.lon) for point in segment] for segment in segments]
    route = _simplify_segments(lines, MAX_OUTLINE_POINT_COUNT)
    return TrackSummary(
        distance_m=state.distance_m,
        km_times_s=[time_ms // 1000 for time_ms in state.km_times_ms],
        mile_times_s=[time_ms // 1000 for time_ms in state.mile_times_ms],
        route=_round_segments(route),
        thumbnail=_round_segments(_simplify_segments(route, MAX_THUMBNAIL_POINT_COUNT)),
    )


def _simplify_segments(segments: Sequence[list[Coordinate]], target_point_count: int) -> list[list[Coordinate]]:
    """Divide target_point_count among the segments by size. A fragmented track keeps only its largest segments."""
    indexes_by_size = sorted(range(len(segments)), key=lambda index: len(segments[index]), reverse=True)
    max_segment_count = target_point_count // MIN_MEAN_SEGMENT_POINT_COUNT
    kept_segments = [segments[index] for index in sorted(indexes_by_size[:max_segment_count])]
    total_point_count = sum(len(segment) for segment in kept_segments)
    outlines = []
    for segment in kept_segments:
        point_count = max(2, target_point_count * len(segment) // total_point_count)
        samples = downsample_points(segment, SIMPLIFICATION_INPUT_RATIO * point_count)
        outlines.append(simplify_outline(samples, point_count))
    return outlines


def _round_segments(segments: Sequence[list[Coordinate]]) -> Segments:
    return [
        [[round(lat, OUTLINE_DECIMAL_COUNT), round(lon, OUTLINE_DECIMAL_COUNT)] for lat, lon in segment]
        for segment in segments
    ]
