"""Compares athletes by their times at a checkpoint."""

from bisect import bisect_left, insort
from collections.abc import Collection, Sequence
from functools import cached_property

from app.services.rankings.ranking import Athlete, Ranking

START_ORDER = 0

PassageLists = list[Sequence[int | None]]


class CheckpointRanking:
    """Only athletes who have a position are compared, so a result under review sets no best time."""

    def __init__(self, ranking: Ranking) -> None:
        self._ranking = ranking
        # The results of _get_sorted_times_s, by its arguments.
        self._sorted_times_s: dict[tuple[int, int | None], list[int]] = {}

    def replace_athletes(
        self, ranking: Ranking, removed: Collection[Athlete], added: Collection[Athlete]
    ) -> "CheckpointRanking":
        """`ranking` already holds the change. The times that are sorted so far are updated, not sorted again."""
        checkpoint_ranking = CheckpointRanking(ranking)
        removed_passages = [athlete.passage_times_s for athlete in removed if athlete.has_position]
        added_passages = [athlete.passage_times_s for athlete in added if athlete.has_position]
        for orders, times_s in self._sorted_times_s.items():
            checkpoint_ranking._sorted_times_s[orders] = _replace_times_s(
                times_s, _list_times_s(removed_passages, *orders), _list_times_s(added_passages, *orders)
            )
        return checkpoint_ranking

    def find_position(self, athlete: Athlete, order: int) -> int | None:
        time_s = _find_compared_time_s(athlete, order)
        return None if time_s is None else bisect_left(self._get_sorted_times_s(order), time_s) + 1

    def calculate_gap_s(self, athlete: Athlete) -> int | None:
        """Return the time behind the fastest passage of the athlete's last checkpoint."""
        order = len(athlete.passage_times_s) - 1
        time_s = _find_compared_time_s(athlete, order)
        return None if time_s is None else time_s - self._get_sorted_times_s(order)[0]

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
        faster_count = bisect_left(self._get_sorted_times_s(order), time_s)
        return faster_count - bisect_left(self._get_sorted_times_s(order, missed_order=compared_order), time_s)

    def _get_sorted_times_s(self, order: int, missed_order: int | None = None) -> list[int]:
        if (order, missed_order) not in self._sorted_times_s:
            self._sorted_times_s[order, missed_order] = _list_times_s(self._passage_lists, order, missed_order)
        return self._sorted_times_s[order, missed_order]

    @cached_property
    def _passage_lists(self) -> PassageLists:
        return [athlete.passage_times_s for athlete in self._ranking.athletes[: self._ranking.ranked_count]]


def _list_times_s(passage_lists: PassageLists, order: int, missed_order: int | None) -> list[int]:
    """Return the sorted times at checkpoint `order`. With missed_order, only of athletes who missed that checkpoint."""
    if missed_order is not None:
        passage_lists = [
            passages for passages in passage_lists if missed_order < len(passages) and passages[missed_order] is None
        ]
    times_s = [passages[order] for passages in passage_lists if order < len(passages)]
    return sorted([time_s for time_s in times_s if time_s is not None])


def _replace_times_s(sorted_times_s: list[int], removed_times_s: list[int], added_times_s: list[int]) -> list[int]:
    if removed_times_s == added_times_s:
        return sorted_times_s
    times_s = sorted_times_s.copy()
    for time_s in removed_times_s:
        del times_s[bisect_left(times_s, time_s)]
    for time_s in added_times_s:
        insort(times_s, time_s)
    return times_s


def _find_compared_time_s(athlete: Athlete, order: int) -> int | None:
    """The start is not compared, because every race time is 0 there."""
    return athlete.passage_times_s[order] if athlete.has_position and order > START_ORDER else None
