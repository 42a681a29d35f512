"""Builds the ranking responses from a snapshot."""

from collections import Counter
from uuid import UUID

from app.core.errors import MissingResourceError
from app.schemas.base import Coordinate
from app.schemas.race import RaceCategory, RaceCheckpoint
from app.schemas.ranking import (
    AthleteSplits,
    PublicRace,
    RankingPage,
    RankingRow,
    RankingSummary,
    SectionCounts,
)
from app.services.ranking import Athlete, rank_athletes
from app.services.ranking_snapshot import RankingSnapshot
from app.timing.track_filter import METERS_PER_KM

PACE_DECIMAL_COUNT = 2


def build_summary(snapshot: RankingSnapshot) -> RankingSummary:
    ranked_athletes = snapshot.ranking.athletes[: snapshot.ranking.ranked_count]
    last_order_counts = Counter([len(athlete.passage_times_s) - 1 for athlete in ranked_athletes])
    return RankingSummary(
        status=snapshot.status,
        athlete_count=snapshot.athlete_count,
        section_counts=SectionCounts.model_validate(snapshot.ranking.section_counts),
        last_checkpoint_counts=[last_order_counts[checkpoint.order] for checkpoint in snapshot.race.checkpoints],
    )


def build_page(
    snapshot: RankingSnapshot, category_id: UUID | None, search: str, offset: int, limit: int
) -> RankingPage:
    matches = snapshot.get_ranking(category_id)
    if search.strip():
        athletes = (snapshot.athletes_by_bib[bib] for bib in snapshot.search_index.find_bibs(search))
        matches = rank_athletes(athlete for athlete in athletes if _is_in_category(athlete, category_id))
    return RankingPage(
        offset=offset,
        total_count=len(matches.athletes),
        section_counts=SectionCounts.model_validate(matches.section_counts),
        rows=[_build_row(snapshot, category_id, athlete) for athlete in matches.athletes[offset : offset + limit]],
    )


def build_pinned_row(snapshot: RankingSnapshot, category_id: UUID | None, bib: int | None) -> RankingRow | None:
    athlete = None if bib is None else snapshot.athletes_by_bib.get(bib)
    if athlete is None or not _is_in_category(athlete, category_id):
        return None
    return _build_row(snapshot, category_id, athlete)


def build_athlete_splits(snapshot: RankingSnapshot, bib: int) -> AthleteSplits:
    athlete = snapshot.athletes_by_bib.get(bib)
    if athlete is None:
        raise MissingResourceError("athlete_not_found", f"The race has no athlete with bib={bib}")
    checkpoint_ranking = snapshot.get_checkpoint_ranking(None)
    passed_orders = range(len(athlete.passage_times_s))
    return AthleteSplits(
        row=_build_row(snapshot, None, athlete),
        category_position=snapshot.ranking.find_category_position(athlete),
        ranked_count=snapshot.ranking.ranked_count,
        source=athlete.source,
        passage_times_s=list(athlete.passage_times_s),
        passage_positions=[checkpoint_ranking.find_position(athlete, order) for order in passed_orders],
    )


def build_public_race(snapshot: RankingSnapshot) -> PublicRace:
    race = snapshot.race
    return PublicRace(
        name=race.name,
        date=race.date,
        time_zone=race.time_zone,
        window_start=race.convert_to_local_time(race.window_start),
        window_end=race.convert_to_local_time(race.window_end),
        mode=race.mode,
        status=snapshot.status,
        join_code=race.join_code,
        athlete_limit=race.effective_athlete_limit,
        course_distance_m=race.course_distance_m,
        lap_count=race.course.lap_count if race.course else 1,
        outline=[Coordinate(lat=lat, lon=lon) for lat, lon in race.course.outline] if race.course else [],
        checkpoints=[RaceCheckpoint.model_validate(checkpoint) for checkpoint in race.checkpoints],
        categories=[RaceCategory.model_validate(category) for category in race.categories],
    )


def _is_in_category(athlete: Athlete, category_id: UUID | None) -> bool:
    return category_id is None or athlete.category_id == category_id


def _build_row(snapshot: RankingSnapshot, category_id: UUID | None, athlete: Athlete) -> RankingRow:
    times_s = athlete.passage_times_s
    checkpoint_ranking = snapshot.get_checkpoint_ranking(category_id)
    untimed_orders = [order for order, time_s in enumerate(times_s) if time_s is None]
    return RankingRow(
        bib=athlete.bib,
        name=athlete.name,
        category_name=snapshot.category_names.get(athlete.category_id),
        section=athlete.section,
        position=snapshot.get_ranking(category_id).find_position(athlete),
        position_change=checkpoint_ranking.calculate_position_change(athlete),
        last_checkpoint_order=len(times_s) - 1 if times_s else None,
        # An athlete with a manual time was not tracked, which is not the same as missing a checkpoint.
        missed_checkpoint_orders=[] if athlete.result.is_manual else untimed_orders,
        time_s=times_s[-1] if times_s else None,
        pace_s_per_km=_calculate_pace_s_per_km(snapshot, athlete),
        gap_s=checkpoint_ranking.calculate_gap_s(athlete),
        is_manual=athlete.result.is_manual,
    )


def _calculate_pace_s_per_km(snapshot: RankingSnapshot, athlete: Athlete) -> float | None:
    times_s = athlete.passage_times_s
    if not times_s or times_s[-1] is None:
        return None
    distance_m = snapshot.race.checkpoints[len(times_s) - 1].distance_from_start_m
    return round(times_s[-1] * METERS_PER_KM / distance_m, PACE_DECIMAL_COUNT) if distance_m > 0 else None
