"""Builds the RaceDetail response for a viewer."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Row, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.models.race import Course, Race, RaceStatus
from app.models.registration import Registration
from app.schemas.base import Coordinate
from app.schemas.race import OwnRegistration, RaceCategory, RaceCheckpoint, RaceCourse, RaceDetail
from app.services.results import derive_result, select_result_rows


async def build_race_detail(db: AsyncSession, race: Race, viewer_id: UUID, now: datetime) -> RaceDetail:
    (detail,) = await build_race_details(db, [race], viewer_id, now)
    return detail


async def build_race_details(
    db: AsyncSession, races: Sequence[Race], viewer_id: UUID, now: datetime
) -> list[RaceDetail]:
    """`races` must come from select_races. The query count does not depend on len(races)."""
    race_ids = [race.id for race in races]
    count_rows = await db.execute(
        select(Race.id, func.count(Registration.id).label("total"), func.count(Registration.run_id).label("started"))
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
    registrations = {row.race_id: row for row in own_rows}

    return [
        RaceDetail(
            id=race.id,
            name=race.name,
            date=race.date,
            time_zone=race.time_zone,
            # The race's UTC offset lets a phone show local race times without a time zone database.
            window_start=race.window_start.astimezone(ZoneInfo(race.time_zone)),
            window_end=race.window_end.astimezone(ZoneInfo(race.time_zone)),
            mode=race.mode,
            status=race.get_status(now),
            course_distance_m=race.course_distance_m,
            athlete_limit=race.athlete_limit,
            effective_athlete_limit=race.effective_athlete_limit,
            registration_count=counts[race.id].total,
            paid=race.paid,
            is_listed=race.is_listed,
            is_organizer=race.organizer_id == viewer_id,
            has_started_athlete=counts[race.id].started > 0,
            join_code=race.join_code,
            public_slug=race.public_slug,
            course=build_race_course(race.course) if race.course else None,
            checkpoints=[RaceCheckpoint.model_validate(checkpoint) for checkpoint in race.checkpoints],
            categories=[RaceCategory.model_validate(category) for category in race.categories],
            registration=build_own_registration(registrations.get(race.id), race.get_status(now)),
        )
        for race in races
    ]


def build_race_course(course: Course) -> RaceCourse:
    return RaceCourse(
        file_name=course.file_name,
        point_count=course.point_count,
        lap_count=course.lap_count,
        outline=[Coordinate(lat=lat, lon=lon) for lat, lon in course.outline],
    )


def build_own_registration(row: Row[*tuple[Any, ...]] | None, race_status: RaceStatus) -> OwnRegistration | None:
    if row is None:
        return None
    result = derive_result(row, is_race_closed=race_status is RaceStatus.CLOSED)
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
