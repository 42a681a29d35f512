"""Estimates progress along the course with an incremental Viterbi search.

One position fits several passes on laps, out-and-backs and hairpins. Each pass is a hypothesis whose cost sums, in
meters, how far the track disagrees with having followed the course to it.
"""

from collections.abc import Sequence
from math import inf
from typing import NamedTuple

from app.timing.course_index import CourseIndex, Projection, find_projections
from app.timing.geo import Position

MAX_HYPOTHESIS_COUNT = 4

# Most steps fit the nearby course, which spares searching every lap and keeping unlikely hypotheses.
NARROW_SEARCH_RANGE_M = 60
WIDE_SEARCH_RANGE_M = 1200
MAX_NARROW_SEARCH_COST_M = 10
MAX_EXCESS_COST_M = 150

# Disagreement within the GPS error costs nothing.
FREE_OFFSET_M = 20
FREE_ADVANCE_ERROR_M = 10
MAX_STOP_DRIFT_M = 16

# At the largest offset that still matches, a step must not cost more than one off the course.
OFFSET_WEIGHT = 1.5
OFF_COURSE_COST_M = 45
GAP_ESTIMATE_WEIGHT = 0.1
# A gap with more displacement is more likely a lap, but the stop stays close enough in cost to raise a flag.
DISPLACED_STOP_COST_M = 45
BACKWARD_GAP_COST_M = 150


class Movement(NamedTuple):
    """What the track shows of one step."""

    # False across a pause or a signal gap.
    is_continuous: bool
    # The straight line from the last position that matched the course.
    displacement_m: float
    # The length of the step at the runner's recent speed.
    estimated_distance_m: float
    # The bounds of the distance that the step adds to the leg.
    min_distance_m: float
    max_distance_m: float


class Hypothesis(NamedTuple):
    cost_m: float
    progress_m: float
    # The distance run since the last passage if this hypothesis is true.
    leg_distance_m: float

    def extend_off_course(self, movement: Movement) -> "Hypothesis":
        return Hypothesis(
            self.cost_m + OFF_COURSE_COST_M, self.progress_m, self.leg_distance_m + movement.min_distance_m
        )


START_HYPOTHESES = (Hypothesis(cost_m=0, progress_m=0, leg_distance_m=0),)


def match_position(
    course_index: CourseIndex, hypotheses: Sequence[Hypothesis], position: Position, movement: Movement
) -> tuple[Hypothesis, ...]:
    """Return the hypotheses after moving to position, best first, or none if position is off the course."""
    best = hypotheses[0]
    progress_values_m = [hypothesis.progress_m for hypothesis in hypotheses]
    min_progress_m, max_progress_m = min(progress_values_m), max(progress_values_m) + movement.max_distance_m

    def match_within(range_m: float) -> list[Hypothesis]:
        projections = find_projections(course_index, position, min_progress_m - range_m, max_progress_m + range_m)
        return [_extend_best_hypothesis(hypotheses, projection, movement) for projection in projections]

    matches = match_within(NARROW_SEARCH_RANGE_M)
    if matches and min(matches).cost_m - best.cost_m <= MAX_NARROW_SEARCH_COST_M:
        return _select_best([match for match in matches if match.cost_m - best.cost_m <= MAX_EXCESS_COST_M])
    matches = match_within(WIDE_SEARCH_RANGE_M + movement.displacement_m) or match_within(inf)
    if matches and movement.is_continuous:
        # A wrong turn can cross a distant part of the course, so being off the course remains a hypothesis.
        matches.append(best.extend_off_course(movement))
    return _select_best(matches)


def _select_best(hypotheses: list[Hypothesis]) -> tuple[Hypothesis, ...]:
    return tuple(sorted(hypotheses)[:MAX_HYPOTHESIS_COUNT])


def _extend_best_hypothesis(hypotheses: Sequence[Hypothesis], projection: Projection, movement: Movement) -> Hypothesis:
    path_cost_m, previous = min(
        (previous.cost_m + _calculate_advance_cost_m(projection.progress_m - previous.progress_m, movement), previous)
        for previous in hypotheses
    )
    offset_cost_m = OFFSET_WEIGHT * max(0, projection.offset_m - FREE_OFFSET_M)
    advance_m = projection.progress_m - previous.progress_m
    distance_m = max(movement.min_distance_m, min(advance_m, movement.max_distance_m))
    return Hypothesis(path_cost_m + offset_cost_m, projection.progress_m, previous.leg_distance_m + distance_m)


def _calculate_advance_cost_m(advance_m: float, movement: Movement) -> float:
    if not movement.is_continuous:
        return _calculate_gap_cost_m(advance_m, movement)
    # The estimate fits a step around a turn, and the displacement fits a change of speed.
    error_m = min(abs(advance_m - movement.estimated_distance_m), abs(advance_m - movement.displacement_m))
    return max(0, error_m - FREE_ADVANCE_ERROR_M)


def _calculate_gap_cost_m(advance_m: float, movement: Movement) -> float:
    """During a gap the runner either kept running or stood still, which stops some devices from reporting."""
    estimate_m, displacement_m = movement.estimated_distance_m, movement.displacement_m
    running_cost_m = abs(advance_m - estimate_m) + GAP_ESTIMATE_WEIGHT * estimate_m
    stop_cost_m = abs(abs(advance_m) - displacement_m)
    if displacement_m <= MAX_STOP_DRIFT_M:
        return min(running_cost_m, stop_cost_m)
    stop_cost_m += DISPLACED_STOP_COST_M + displacement_m
    # A runner who reappears further back has more likely run most of a lap than walked backward.
    is_backward = advance_m < -MAX_STOP_DRIFT_M
    return min(running_cost_m, stop_cost_m) + (BACKWARD_GAP_COST_M if is_backward else 0)
