"""The order and positions of a race. The app, the public page, awards and the CSV export all use rank_athletes."""

from bisect import bisect_left, bisect_right, insort
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

from app.models.registration import RegistrationStatus
from app.models.user import Sex
from app.schemas.ranking import RankingSection, ResultSource
from app.services.results.derivation import Result

DISPLAY_ORDER = attrgetter("rank_key", "bib")
SECTION_INDEXES = {section: index for index, section in enumerate(RankingSection)}
SECTIONS_WITH_POSITION = (RankingSection.FINISHED, RankingSection.ON_COURSE)
SECTIONS_BY_STATUS = {
    RegistrationStatus.FINISHED: RankingSection.FINISHED,
    RegistrationStatus.STARTED: RankingSection.ON_COURSE,
    RegistrationStatus.DNF: RankingSection.DNF,
    RegistrationStatus.DQ: RankingSection.DQ,
    RegistrationStatus.REGISTERED: RankingSection.NOT_STARTED,
}


class RankKey(NamedTuple):
    """A lower key ranks higher, and equal keys share a position."""

    section_index: int
    negated_checkpoint_count: int
    time_s: int


def derive_section(result: Result) -> RankingSection:
    return RankingSection.UNDER_REVIEW if result.is_under_review else SECTIONS_BY_STATUS[result.status]


def build_rank_key(result: Result, passage_times_s: Sequence[int | None]) -> RankKey:
    section_index = SECTION_INDEXES[derive_section(result)]
    if result.race_time_s is not None:
        return RankKey(section_index, 0, result.race_time_s)
    last_time_s = passage_times_s[-1] if passage_times_s else None
    return RankKey(section_index, -len(passage_times_s), last_time_s or 0)


@dataclass(frozen=True, eq=False)
class Athlete:
    registration_id: UUID
    bib: int
    name: str
    sex: Sex
    category_id: UUID | None
    result: Result
    # Race time at each checkpoint up to the last one passed; None where there is no passage.
    passage_times_s: Sequence[int | None]
    source: ResultSource | None

    @cached_property
    def section(self) -> RankingSection:
        return derive_section(self.result)

    @cached_property
    def rank_key(self) -> RankKey:
        return build_rank_key(self.result, self.passage_times_s)

    @property
    def has_position(self) -> bool:
        return self.section in SECTIONS_WITH_POSITION


class Ranking:
    """Athletes in display order. Everything else is computed on demand, because most rows are never read."""

    def __init__(self, ordered_athletes: list[Athlete]) -> None:
        self.athletes = ordered_athletes
        self._category_rankings: dict[UUID, Ranking] = {}

    @cached_property
    def section_counts(self) -> dict[RankingSection, int]:
        key = attrgetter("rank_key.section_index")
        return {
            section: bisect_right(self.athletes, index, key=key) - bisect_left(self.athletes, index, key=key)
            for section, index in SECTION_INDEXES.items()
        }

    @property
    def ranked_count(self) -> int:
        """The number of athletes who have a position. They come first."""
        return sum(self.section_counts[section] for section in SECTIONS_WITH_POSITION)

    def count_athletes_ahead(self, rank_key: RankKey) -> int:
        return bisect_left(self.athletes, rank_key, key=attrgetter("rank_key"))

    def find_position(self, athlete: Athlete) -> int | None:
        return self.count_athletes_ahead(athlete.rank_key) + 1 if athlete.has_position else None

    def find_category_position(self, athlete: Athlete) -> int | None:
        if athlete.category_id is None:
            return None
        return self.filter_by_category(athlete.category_id).find_position(athlete)

    def filter_by_category(self, category_id: UUID) -> "Ranking":
        if category_id not in self._category_rankings:
            self._category_rankings[category_id] = Ranking(list_category_members(self.athletes, category_id))
        return self._category_rankings[category_id]

    def replace_athletes(self, removed: Collection[Athlete], added: Collection[Athlete]) -> "Ranking":
        """Return the ranking after a change, without sorting or filtering the other athletes again."""
        athletes = self.athletes.copy()
        for athlete in removed:
            del athletes[bisect_left(athletes, DISPLAY_ORDER(athlete), key=DISPLAY_ORDER)]
        for athlete in added:
            insort(athletes, athlete, key=DISPLAY_ORDER)
        ranking = Ranking(athletes)
        for category_id, category_ranking in self._category_rankings.items():
            ranking._category_rankings[category_id] = category_ranking.replace_athletes(
                list_category_members(removed, category_id), list_category_members(added, category_id)
            )
        return ranking


def rank_athletes(athletes: Iterable[Athlete]) -> Ranking:
    return Ranking(sorted(athletes, key=DISPLAY_ORDER))


def list_category_members(athletes: Iterable[Athlete], category_id: UUID | None) -> list[Athlete]:
    """None stands for the overall ranking, which has every athlete."""
    return [athlete for athlete in athletes if category_id is None or athlete.category_id == category_id]
