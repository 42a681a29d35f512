"""Compares athletes by their times at a checkpoint."""

from bisect import bisect_left
from collections.abc import Sequence

from app.services.ranking import Athlete, Ranking

START_ORDER = 0


class PassageIndex:
    """Sorts the times at a checkpoint when they are first read."""

    def __init__(self, passage_lists: list[Sequence[int | None]]) -> None:
        self._passage_lists = passage_lists
        self._sorted_times_s: dict[int, list[int]] = {}
        self._missed_indexes: dict[int, PassageIndex] = {}

    def get_sorted_times_s(self, order: int) -> list[int]:
        if order not in self._sorted_times_s:
            times_s = [passages[order] for passages in self._passage_lists if order < len(passages)]
            self._sorted_times_s[order] = sorted([time_s for time_s in times_s if time_s is not None])
        return self._sorted_times_s[order]

    def count_faster_passages(self, order: int, time_s: int) -> int:
        return bisect_left(self.get_sorted_times_s(order), time_s)

    def filter_by_missed_checkpoint(self, order: int) -> "PassageIndex":
        if order not in self._missed_indexes:
            self._missed_indexes[order] = PassageIndex(
                [passages for passages in self._passage_lists if order < len(passages) and passages[order] is None]
            )
        return self._missed_indexes[order]


class CheckpointRanking:
    """Only athletes who have a position are compared, so a result under review sets no best time."""

    def __init__(self, ranking: Ranking) -> None:
        self._index = PassageIndex([athlete.passage_times_s for athlete in ranking.athletes[: ranking.ranked_count]])

    def find_position(self, athlete: Athlete, order: int) -> int | None:
        time_s = _find_compared_time_s(athlete, order)
        return None if time_s is None else self._index.count_faster_passages(order, time_s) + 1

    def calculate_gap_s(self, athlete: Athlete) -> int | None:
        """Return the time behind the fastest passage of the athlete's last checkpoint."""
        order = len(athlete.passage_times_s) - 1
        time_s = _find_compared_time_s(athlete, order)
        return None if time_s is None else time_s - self._index.get_sorted_times_s(order)[0]

    def calculate_position_change(self, athlete: Athlete) -> int:
        """Return the positions gained (positive) or lost between the athlete's last two checkpoints."""
        order = len(athlete.passage_times_s) - 1
        previous_order = order - 1
        time_s = _find_compared_time_s(athlete, order)
        previous_time_s = _find_compared_time_s(athlete, previous_order)
        if time_s is None or previous_time_s is None:
            return 0
        previous_ahead_count = self._count_athletes_ahead(previous_order, previous_time_s, compared_order=order)
        return previous_ahead_count - self._count_athletes_ahead(order, time_s, compared_order=previous_order)

    def _count_athletes_ahead(self, order: int, time_s: int, compared_order: int) -> int:
        """Athletes who missed compared_order are left out, because their absence there would read as overtaking."""
        missed_index = self._index.filter_by_missed_checkpoint(compared_order)
        return self._index.count_faster_passages(order, time_s) - missed_index.count_faster_passages(order, time_s)


def _find_compared_time_s(athlete: Athlete, order: int) -> int | None:
    """The start is not compared, because every race time is 0 there."""
    return athlete.passage_times_s[order] if athlete.has_position and order > START_ORDER else None
