"""Builds the RaceDetail and RaceSummary responses for a viewer."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Row, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from app.models.race import Course, Race, RaceStatus
from app.models.registration import HAS_STARTED, Registration
from app.schemas.base import Coordinate
from app.schemas.race import (
    OwnRegistration,
    RaceCategory,
    RaceCheckpoint,
    RaceCourse,
    RaceDetail,
    RaceHeader,
    RaceOverview,
    RaceSummary,
)
from app.services.results.derivation import derive_result, select_result_rows
from app.timing import geo
from app.timing.course import downsample_points, is_loop
from app.timing.outline import MAX_THUMBNAIL_POINT_COUNT, OUTLINE_DECIMAL_COUNT


async def build_race_detail(db: AsyncSession, race: Race, viewer_id: UUID, now: datetime) -> RaceDetail:
    (detail,) = await build_race_details(db, [race], viewer_id, now)
    return detail


async def build_race_details(
    db: AsyncSession, races: Sequence[Race], viewer_id: UUID, now: datetime
) -> list[RaceDetail]:
    """`races` must come from select_races."""
    overviews = await _build_overviews(db, races, viewer_id, now)
    return [
        RaceDetail(
            **vars(overview),
            paid=race.paid,
            is_listed=race.is_listed,
            join_code=race.join_code,
            public_slug=race.public_slug,
            course=_build_course(race.course, is_organizer=overview.is_organizer) if race.course else None,
            checkpoints=[RaceCheckpoint.model_validate(checkpoint) for checkpoint in race.checkpoints],
            categories=[RaceCategory.model_validate(category) for category in race.categories],
        )
        for race, overview in zip(races, overviews, strict=True)
    ]


async def load_race_summaries(
    db: AsyncSession, statement: Select[Race], viewer_id: UUID, now: datetime
) -> list[RaceSummary]:
    races = (await db.scalars(statement.options(selectinload(Race.course)))).all()
    overviews = await _build_overviews(db, races, viewer_id, now)
    return [
        RaceSummary(**vars(overview), thumbnail=_build_thumbnail(race.course) if race.course else [])
        for race, overview in zip(races, overviews, strict=True)
    ]


async def _build_overviews(
    db: AsyncSession, races: Sequence[Race], viewer_id: UUID, now: datetime
) -> list[RaceOverview]:
    """The query count does not depend on len(races)."""
    race_ids = [race.id for race in races]
    count_rows = await db.execute(
        select(Race.id, func.count(Registration.id).label("total"), func.count().filter(HAS_STARTED).label("started"))
        .outerjoin(Registration, Registration.race_id == Race.id)
        .where(Race.id.in_(race_ids))
        .group_by(Race.id)
    )
    counts = {row.id: row for row in count_rows}
    own_rows = await db.execute(
        select_result_rows()
        .add_columns(Registration.race_id)
        .where(Registration.user_id == viewer_id, Registration.race_id.in_(race_ids))
    )
    closed_race_ids = {race.id for race in races if race.is_closed(now)}
    registrations = {row.race_id: build_own_registration(row, row.race_id in closed_race_ids) for row in own_rows}

    return [
        RaceOverview(
            **vars(build_race_header(race, race.get_status(now))),
            id=race.id,
            course_distance_m=race.course_distance_m,
            athlete_limit=race.athlete_limit,
            effective_athlete_limit=race.effective_athlete_limit,
            registration_count=counts[race.id].total,
            is_organizer=race.organizer_id == viewer_id,
            has_started_athlete=counts[race.id].started > 0,
            registration=registrations.get(race.id),
        )
        for race in races
    ]


def build_race_header(race: Race, status: RaceStatus) -> RaceHeader:
    return RaceHeader(
        name=race.name,
        date=race.date,
        time_zone=race.time_zone,
        # The race's UTC offset lets a phone show local race times without a time zone database.
        window_start=race.window_start.astimezone(ZoneInfo(race.time_zone)),
        window_end=race.window_end.astimezone(ZoneInfo(race.time_zone)),
        mode=race.mode,
        status=status,
    )


def _build_course(course: Course, *, is_organizer: bool) -> RaceCourse:
    return RaceCourse(
        file_name=course.file_name if is_organizer else "",
        point_count=course.point_count,
        lap_count=course.lap_count,
        is_loop=is_loop(_read_outline(course)),
        outline=[Coordinate(lat=lat, lon=lon) for lat, lon in course.outline],
    )


def _read_outline(course: Course) -> list[geo.Coordinate]:
    return [geo.Coordinate(lat, lon) for lat, lon in course.outline]


def _build_thumbnail(course: Course) -> list[Coordinate]:
    points = downsample_points(_read_outline(course), MAX_THUMBNAIL_POINT_COUNT)
    return [
        Coordinate(lat=round(lat, OUTLINE_DECIMAL_COUNT), lon=round(lon, OUTLINE_DECIMAL_COUNT)) for lat, lon in points
    ]


def build_own_registration(row: Row[*tuple[Any, ...]], is_race_closed: bool) -> OwnRegistration:
    result = derive_result(row, is_race_closed)
    return OwnRegistration(
        id=row.id,
        bib=row.bib,
        category_id=row.category_id,
        status=result.status,
        is_under_review=result.is_under_review,
        is_manual=result.is_manual,
        race_time_s=result.race_time_s,
        dq_reason=row.dq_reason,
        run_id=row.run_id,
    )
