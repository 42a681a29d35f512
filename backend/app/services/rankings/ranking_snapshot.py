"""A race and its ranking at one moment."""

from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass, field
from functools import cached_property
from uuid import UUID

from app.core.errors import MissingResourceError
from app.models.race import Race, RaceStatus
from app.services.rankings.athlete_search import SearchIndex, map_names_by_bib
from app.services.rankings.checkpoint_ranking import CheckpointRanking
from app.services.rankings.ranking import (
    SECTIONS_WITH_POSITION,
    Athlete,
    Ranking,
    build_rank_key,
    derive_section,
    list_category_members,
    rank_athletes,
)
from app.services.results.derivation import Result


@dataclass(frozen=True, eq=False)
class RankingSnapshot:
    # Detached from its session, with the relationships of select_races.
    race: Race
    status: RaceStatus
    ranking: Ranking
    athletes_by_id: dict[UUID, Athlete]
    search_index: SearchIndex
    _checkpoint_rankings: dict[UUID | None, CheckpointRanking] = field(default_factory=dict, init=False)

    @cached_property
    def athletes_by_bib(self) -> dict[int, Athlete]:
        return {athlete.bib: athlete for athlete in self.athletes_by_id.values()}

    @cached_property
    def category_names(self) -> dict[UUID | None, str]:
        return {category.id: category.name for category in self.race.categories}

    @cached_property
    def published_slug(self) -> str | None:
        return None if self.status is RaceStatus.DRAFT else self.race.public_slug

    @property
    def athlete_count(self) -> int:
        return len(self.athletes_by_id)

    def get_ranking(self, category_id: UUID | None) -> Ranking:
        """Return a category's ranking, or the overall ranking for None."""
        if category_id is None:
            return self.ranking
        if category_id not in self.category_names:
            raise MissingResourceError("category_not_found", f"The race has no category with id={category_id}")
        return self.ranking.filter_by_category(category_id)

    def get_checkpoint_ranking(self, category_id: UUID | None) -> CheckpointRanking:
        if category_id not in self._checkpoint_rankings:
            self._checkpoint_rankings[category_id] = CheckpointRanking(self.get_ranking(category_id))
        return self._checkpoint_rankings[category_id]

    def find_position(self, registration_id: UUID, result: Result, passage_times_s: Sequence[int | None]) -> int | None:
        """Return, in O(log n), the overall position of a result that may be newer than this snapshot."""
        if derive_section(result) not in SECTIONS_WITH_POSITION:
            return None
        rank_key = build_rank_key(result, passage_times_s)
        ahead_count = self.ranking.count_athletes_ahead(rank_key)
        own_athlete = self.athletes_by_id.get(registration_id)
        # A withdrawn passage or a slower replacement leaves the athlete's own stale row ahead.
        if own_athlete is not None and own_athlete.rank_key < rank_key:
            ahead_count -= 1
        return ahead_count + 1

    def replace_athletes(self, registration_ids: Iterable[UUID], athletes: Collection[Athlete]) -> "RankingSnapshot":
        """Return a snapshot with `athletes` in place of registration_ids. An id without an athlete is removed."""
        athletes_by_id = self.athletes_by_id.copy()
        known_ids = [registration_id for registration_id in registration_ids if registration_id in athletes_by_id]
        removed_athletes = [athletes_by_id.pop(registration_id) for registration_id in known_ids]
        athletes_by_id |= _index_by_id(athletes)
        ranking = self.ranking.replace_athletes(removed_athletes, athletes)
        has_same_names = map_names_by_bib(removed_athletes) == map_names_by_bib(athletes)
        search_index = self.search_index if has_same_names else SearchIndex(map_names_by_bib(ranking.athletes))
        snapshot = RankingSnapshot(self.race, self.status, ranking, athletes_by_id, search_index)
        for category_id, checkpoint_ranking in self._checkpoint_rankings.items():
            snapshot._checkpoint_rankings[category_id] = checkpoint_ranking.replace_athletes(
                snapshot.get_ranking(category_id),
                list_category_members(removed_athletes, category_id),
                list_category_members(athletes, category_id),
            )
        return snapshot


def build_snapshot(race: Race, status: RaceStatus, athletes: Collection[Athlete]) -> RankingSnapshot:
    search_index = SearchIndex(map_names_by_bib(athletes))
    return RankingSnapshot(race, status, rank_athletes(athletes), _index_by_id(athletes), search_index)


def _index_by_id(athletes: Iterable[Athlete]) -> dict[UUID, Athlete]:
    return {athlete.registration_id: athlete for athlete in athletes}
