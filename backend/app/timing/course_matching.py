"""Estimates progress along the course with an incremental Viterbi search.

One position fits several passes on laps, out-and-backs and hairpins. Each pass is a hypothesis whose cost sums, in
meters, how far the track disagrees with having followed the course to it.
"""

from collections.abc import Sequence
from typing import NamedTuple

from app.timing.course_index import SAMPLE_SPACING_M, CourseIndex, Projection, find_projections
from app.timing.geo import Position

MAX_HYPOTHESIS_COUNT = 4
SEARCH_RANGE_M = 1200
FREE_OFFSET_M = 15
OFFSET_WEIGHT = 0.5
GAP_STOP_COST_M = 100
GAP_ESTIMATE_WEIGHT = 0.05


class Hypothesis(NamedTuple):
    cost_m: float
    progress_m: float


START_HYPOTHESES = (Hypothesis(cost_m=0, progress_m=0),)


class Movement(NamedTuple):
    """The runner's movement since the last position that matched the course."""

    displacement_m: float
    # The distance at the runner's recent speed, when the signal was lost; otherwise None.
    gap_estimate_m: float | None


def match_position(
    course_index: CourseIndex, hypotheses: Sequence[Hypothesis], position: Position, movement: Movement
) -> tuple[Hypothesis, ...]:
    """Return the hypotheses after moving to position, best first, or none if position is off the course."""
    progress_m = hypotheses[0].progress_m
    range_m = SEARCH_RANGE_M + movement.displacement_m
    projections = find_projections(
        course_index, position, progress_m - range_m, progress_m + range_m + (movement.gap_estimate_m or 0)
    ) or find_projections(course_index, position)
    matches = sorted([_extend_best_hypothesis(hypotheses, projection, movement) for projection in projections])
    return tuple(matches[:MAX_HYPOTHESIS_COUNT])


def _extend_best_hypothesis(hypotheses: Sequence[Hypothesis], projection: Projection, movement: Movement) -> Hypothesis:
    path_cost_m = min(
        hypothesis.cost_m + _calculate_advance_cost_m(projection.progress_m - hypothesis.progress_m, movement)
        for hypothesis in hypotheses
    )
    offset_cost_m = OFFSET_WEIGHT * max(0, projection.offset_m - FREE_OFFSET_M)
    return Hypothesis(path_cost_m + offset_cost_m, projection.progress_m)


def _calculate_advance_cost_m(advance_m: float, movement: Movement) -> float:
    if movement.gap_estimate_m is None:
        return max(0, abs(advance_m - movement.displacement_m) - SAMPLE_SPACING_M)
    # During a gap the runner either kept running or stood still, which stops some devices from reporting.
    running_cost_m = abs(advance_m - movement.gap_estimate_m) + GAP_ESTIMATE_WEIGHT * movement.gap_estimate_m
    return min(running_cost_m, GAP_STOP_COST_M + abs(advance_m))
