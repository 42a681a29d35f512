"""Builds ranking rows and pages as JSON objects. A large race pushes thousands of rows each second."""

from dataclasses import dataclass
from uuid import UUID
from weakref import WeakKeyDictionary

from app.db.base import JsonObject
from app.schemas.ranking import RankingPage, RankingRow, SectionCounts
from app.services.rankings.ranking import Athlete, list_category_members, rank_athletes
from app.services.rankings.ranking_snapshot import RankingSnapshot
from app.timing.track_filter import METERS_PER_KM

PACE_DECIMAL_COUNT = 2

# Any change to an athlete or to their race creates a new Athlete, so an entry is never stale.
_unranked_rows: WeakKeyDictionary[Athlete, JsonObject] = WeakKeyDictionary()


@dataclass(frozen=True, eq=False)
class Page:
    """A RankingPage. It is hashed by identity, so it can be a cache key."""

    header_fields: JsonObject
    rows: list[JsonObject]


def build_page(snapshot: RankingSnapshot, category_id: UUID | None, search: str, offset: int, limit: int) -> Page:
    matches = snapshot.get_ranking(category_id)
    if search.strip():
        athletes = (snapshot.athletes_by_bib[bib] for bib in snapshot.search_index.find_bibs(search))
        matches = rank_athletes(list_category_members(athletes, category_id))
    section_counts = SectionCounts.model_validate(matches.section_counts)
    header = RankingPage(offset=offset, total_count=len(matches.athletes), section_counts=section_counts, rows=[])
    rows = build_rows(snapshot, category_id, matches.athletes[offset : offset + limit])
    return Page(header.model_dump(exclude={"rows"}), rows)


def build_pinned_row(snapshot: RankingSnapshot, category_id: UUID | None, bib: int | None) -> JsonObject | None:
    athlete = None if bib is None else snapshot.athletes_by_bib.get(bib)
    if athlete is None or category_id not in (None, athlete.category_id):
        return None
    (row,) = build_rows(snapshot, category_id, [athlete])
    return row


def build_rows(snapshot: RankingSnapshot, category_id: UUID | None, athletes: list[Athlete]) -> list[JsonObject]:
    """Return a RankingRow for each athlete. Only the fields that depend on other athletes are computed each time."""
    ranking = snapshot.get_ranking(category_id)
    checkpoint_ranking = snapshot.get_checkpoint_ranking(category_id)
    return [
        {
            **_get_unranked_row(snapshot, athlete),
            "position": ranking.find_position(athlete),
            "positionChange": checkpoint_ranking.calculate_position_change(athlete),
            "gapS": checkpoint_ranking.calculate_gap_s(athlete),
        }
        for athlete in athletes
    ]


def _get_unranked_row(snapshot: RankingSnapshot, athlete: Athlete) -> JsonObject:
    row = _unranked_rows.get(athlete)
    if row is None:
        row = _unranked_rows[athlete] = _build_unranked_row(snapshot, athlete).model_dump(mode="json")
    return row


def _build_unranked_row(snapshot: RankingSnapshot, athlete: Athlete) -> RankingRow:
    times_s = athlete.passage_times_s
    untimed_orders = [order for order, time_s in enumerate(times_s) if time_s is None]
    return RankingRow(
        bib=athlete.bib,
        name=athlete.name,
        category_name=snapshot.category_names.get(athlete.category_id),
        section=athlete.section,
        position=None,
        position_change=0,
        last_checkpoint_order=len(times_s) - 1 if times_s else None,
        # An athlete with a manual time was not tracked, which is not the same as missing a checkpoint.
        missed_checkpoint_orders=[] if athlete.result.is_manual else untimed_orders,
        time_s=times_s[-1] if times_s else None,
        pace_s_per_km=_calculate_pace_s_per_km(snapshot, athlete),
        gap_s=None,
        is_manual=athlete.result.is_manual,
    )


def _calculate_pace_s_per_km(snapshot: RankingSnapshot, athlete: Athlete) -> float | None:
    times_s = athlete.passage_times_s
    if not times_s or times_s[-1] is None:
        return None
    distance_m = snapshot.race.checkpoints[len(times_s) - 1].distance_from_start_m
    return round(times_s[-1] * METERS_PER_KM / distance_m, PACE_DECIMAL_COUNT) if distance_m > 0 else None
