"""Compares athletes by their times at a checkpoint."""

from bisect import bisect_left
from collections.abc import Sequence

from app.services.ranking import Athlete, Ranking

START_ORDER = 0


class CheckpointRanking:
    """Only athletes who have a position are compared, so a result under review sets no best time."""

    def __init__(self, ranking: Ranking) -> None:
        self._passage_lists = [athlete.passage_times_s for athlete in ranking.athletes if athlete.has_position]
        self._sorted_times_s: dict[tuple[int, int], list[int]] = {}

    def find_position(self, athlete: Athlete, order: int) -> int | None:
        time_s = _find_compared_time_s(athlete, order)
        return None if time_s is None else bisect_left(self._get_sorted_times_s(order, order), time_s) + 1

    def calculate_gap_s(self, athlete: Athlete) -> int | None:
        """Return the time behind the fastest passage of the athlete's last checkpoint."""
        order = len(athlete.passage_times_s) - 1
        time_s = _find_compared_time_s(athlete, order)
        return None if time_s is None else time_s - self._get_sorted_times_s(order, order)[0]

    def calculate_position_change(self, athlete: Athlete) -> int:
        """Return the positions gained (positive) or lost between the athlete's last two checkpoints."""
        order = len(athlete.passage_times_s) - 1
        previous_order = order - 1
        time_s = _find_compared_time_s(athlete, order)
        previous_time_s = _find_compared_time_s(athlete, previous_order)
        if time_s is None or previous_time_s is None:
            return 0
        previous_ahead_count = bisect_left(self._get_sorted_times_s(previous_order, order), previous_time_s)
        return previous_ahead_count - bisect_left(self._get_sorted_times_s(order, previous_order), time_s)

    def _get_sorted_times_s(self, order: int, compared_order: int) -> list[int]:
        """Return the times at `order`. Athletes who missed compared_order are left out: they would count as passed."""
        key = (order, compared_order)
        if key not in self._sorted_times_s:
            times_s = [
                passage_times_s[order]
                for passage_times_s in self._passage_lists
                if order < len(passage_times_s) and not _is_missed(passage_times_s, compared_order)
            ]
            self._sorted_times_s[key] = sorted(time_s for time_s in times_s if time_s is not None)
        return self._sorted_times_s[key]


def _find_compared_time_s(athlete: Athlete, order: int) -> int | None:
    """The start is not compared, because every race time is 0 there."""
    return athlete.passage_times_s[order] if athlete.has_position and order > START_ORDER else None


def _is_missed(passage_times_s: Sequence[int | None], order: int) -> bool:
    return order < len(passage_times_s) and passage_times_s[order] is None
