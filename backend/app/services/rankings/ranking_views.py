"""Builds the ranking responses from a snapshot."""

from collections import Counter

from app.core.errors import MissingResourceError
from app.schemas.base import Coordinate
from app.schemas.race import RaceCategory, RaceCheckpoint
from app.schemas.ranking import (
    AthleteSplits,
    PublicRace,
    RankingRow,
    RankingSummary,
    SectionCounts,
)
from app.services.races.race_details import build_race_header
from app.services.rankings.ranking_pages import build_rows
from app.services.rankings.ranking_snapshot import RankingSnapshot


def build_summary(snapshot: RankingSnapshot) -> RankingSummary:
    ranked_athletes = snapshot.ranking.athletes[: snapshot.ranking.ranked_count]
    last_order_counts = Counter([len(athlete.passage_times_s) - 1 for athlete in ranked_athletes])
    return RankingSummary(
        status=snapshot.status,
        athlete_count=snapshot.athlete_count,
        section_counts=SectionCounts.model_validate(snapshot.ranking.section_counts),
        last_checkpoint_counts=[last_order_counts[checkpoint.order] for checkpoint in snapshot.race.checkpoints],
    )


def build_athlete_splits(snapshot: RankingSnapshot, bib: int) -> AthleteSplits:
    athlete = snapshot.athletes_by_bib.get(bib)
    if athlete is None:
        raise MissingResourceError("athlete_not_found", f"The race has no athlete with bib={bib}")
    checkpoint_ranking = snapshot.get_checkpoint_ranking(None)
    passed_orders = range(len(athlete.passage_times_s))
    (row,) = build_rows(snapshot, None, [athlete])
    return AthleteSplits(
        row=RankingRow.model_validate(row),
        category_position=snapshot.ranking.find_category_position(athlete),
        athlete_count=snapshot.athlete_count,
        source=athlete.source,
        passage_times_s=list(athlete.passage_times_s),
        passage_positions=[checkpoint_ranking.find_position(athlete, order) for order in passed_orders],
    )


def build_public_race(snapshot: RankingSnapshot) -> PublicRace:
    race = snapshot.race
    return PublicRace(
        **vars(build_race_header(race, snapshot.status)),
        join_code=race.join_code,
        athlete_limit=race.effective_athlete_limit,
        course_distance_m=race.course_distance_m,
        lap_count=race.course.lap_count if race.course else 1,
        outline=[Coordinate(lat=lat, lon=lon) for lat, lon in race.course.outline] if race.course else [],
        checkpoints=[RaceCheckpoint.model_validate(checkpoint) for checkpoint in race.checkpoints],
        categories=[RaceCategory.model_validate(category) for category in race.categories],
    )
