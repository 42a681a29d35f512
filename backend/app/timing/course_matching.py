"""Estimates progress along the course with an incremental Viterbi search.

One position fits several passes on laps, out-and-backs and hairpins. Each pass is a hypothesis whose cost sums, in
meters, how far the track disagrees with having followed the course to it.
"""

from collections.abc import Sequence
from math import inf
from typing import NamedTuple

from app.timing.course_index import SAMPLE_SPACING_M, CourseIndex, Projection, find_projections
from app.timing.geo import Position

MAX_HYPOTHESIS_COUNT = 4
NARROW_SEARCH_RANGE_M = 100
WIDE_SEARCH_RANGE_M = 1200
MAX_NARROW_SEARCH_COST_M = 10
FREE_OFFSET_M = 20
OFFSET_WEIGHT = 3
OFF_COURSE_COST_M = 75
GAP_STOP_COST_M = 30
GAP_STOP_DISPLACEMENT_WEIGHT = 2
GAP_ESTIMATE_WEIGHT = 0.07


class Hypothesis(NamedTuple):
    cost_m: float
    progress_m: float


START_HYPOTHESES = (Hypothesis(cost_m=0, progress_m=0),)


class Movement(NamedTuple):
    # The straight line from the last position that matched the course.
    displacement_m: float
    # The length of this step at the runner's recent speed.
    estimated_distance_m: float
    # The straight line across the signal gap in this step, or None if there was no gap.
    gap_displacement_m: float | None


def match_position(
    course_index: CourseIndex, hypotheses: Sequence[Hypothesis], position: Position, movement: Movement
) -> tuple[Hypothesis, ...]:
    """Return the hypotheses after moving to position, best first, or none if position is off the course."""
    best = hypotheses[0]

    def match_within(range_m: float) -> list[Hypothesis]:
        projections = find_projections(course_index, position, best.progress_m - range_m, best.progress_m + range_m)
        return [_extend_best_hypothesis(hypotheses, projection, movement) for projection in projections]

    matches = match_within(NARROW_SEARCH_RANGE_M)
    if matches and min(matches).cost_m - best.cost_m <= MAX_NARROW_SEARCH_COST_M:
        return _select_best(matches)
    wide_range_m = WIDE_SEARCH_RANGE_M + movement.displacement_m + movement.estimated_distance_m
    matches = match_within(wide_range_m) or match_within(inf)
    if matches and movement.gap_displacement_m is None:
        # A wrong turn can cross a distant part of the course, so being off the course remains a hypothesis.
        matches.append(Hypothesis(best.cost_m + OFF_COURSE_COST_M, best.progress_m))
    return _select_best(matches)


def _select_best(hypotheses: list[Hypothesis]) -> tuple[Hypothesis, ...]:
    return tuple(sorted(hypotheses)[:MAX_HYPOTHESIS_COUNT])


def _extend_best_hypothesis(hypotheses: Sequence[Hypothesis], projection: Projection, movement: Movement) -> Hypothesis:
    path_cost_m = min(
        hypothesis.cost_m + _calculate_advance_cost_m(projection.progress_m - hypothesis.progress_m, movement)
        for hypothesis in hypotheses
    )
    offset_cost_m = OFFSET_WEIGHT * max(0, projection.offset_m - FREE_OFFSET_M)
    return Hypothesis(path_cost_m + offset_cost_m, projection.progress_m)


def _calculate_advance_cost_m(advance_m: float, movement: Movement) -> float:
    estimate_error_m = abs(advance_m - movement.estimated_distance_m)
    if movement.gap_displacement_m is None:
        # The estimate fits a step around a turn, and the displacement fits a change of speed.
        return max(0, min(estimate_error_m, abs(advance_m - movement.displacement_m)) - SAMPLE_SPACING_M)
    # During a gap the runner either kept running or stood still, which stops some devices from reporting.
    running_cost_m = estimate_error_m + GAP_ESTIMATE_WEIGHT * movement.estimated_distance_m
    stop_cost_m = GAP_STOP_COST_M + GAP_STOP_DISPLACEMENT_WEIGHT * movement.gap_displacement_m
    return min(running_cost_m, stop_cost_m + abs(advance_m - movement.displacement_m))
