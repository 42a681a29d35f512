"""Lists the races that a user is registered for or organizes."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from app.models.race import IS_PUBLISHED, RACE_CLOSES_AT, Race
from app.models.registration import Registration
from app.schemas.race import MyRaces, RaceDetail, RacePage
from app.services.races.race_access import select_races
from app.services.races.race_details import build_race_details, load_race_summaries

# The app stores MyRaces in one AsyncStorage value, which must stay under 1 MB.
# A summary is at most about 2 kB, and the detail of a 250 km course about 60 kB.
MAX_SUMMARY_COUNT = 60
MAX_DETAIL_COUNT = 8
# Equals the age of the oldest workout that the app offers for import.
RECENT_RACE_PERIOD = timedelta(days=14)
PAST_RACE_PAGE_SIZE = 10


def build_registered_filter(user_id: UUID) -> ColumnElement[bool]:
    return Race.id.in_(select(Registration.race_id).where(Registration.user_id == user_id))


def build_closed_filter(instant: datetime) -> ColumnElement[bool]:
    return and_(IS_PUBLISHED, instant >= RACE_CLOSES_AT)


async def load_my_races(db: AsyncSession, user_id: UUID, now: datetime) -> MyRaces:
    races = select(Race).order_by(Race.window_start, Race.id).limit(MAX_SUMMARY_COUNT)
    registered = races.where(build_registered_filter(user_id), ~build_closed_filter(now - RECENT_RACE_PERIOD))
    organized = races.where(Race.organizer_id == user_id, ~build_closed_filter(now))
    return MyRaces(
        registered=await load_race_summaries(db, registered, user_id, now),
        organized=await load_race_summaries(db, organized, user_id, now),
        details=await _load_next_race_details(db, user_id, now),
    )


async def load_past_races(db: AsyncSession, user_id: UUID, offset: int, now: datetime) -> RacePage:
    """Return closed races, newest first."""
    own_race_ids = union(
        select(Registration.race_id).where(Registration.user_id == user_id),
        select(Race.id).where(Race.organizer_id == user_id),
    )
    statement = (
        select(Race)
        .where(Race.id.in_(own_race_ids), build_closed_filter(now))
        .order_by(Race.window_start.desc(), Race.id)
        .offset(offset)
        .limit(PAST_RACE_PAGE_SIZE + 1)
    )
    summaries = await load_race_summaries(db, statement, user_id, now)
    next_offset = offset + PAST_RACE_PAGE_SIZE if len(summaries) > PAST_RACE_PAGE_SIZE else None
    return RacePage(items=summaries[:PAST_RACE_PAGE_SIZE], next_offset=next_offset)


async def _load_next_race_details(db: AsyncSession, user_id: UUID, now: datetime) -> list[RaceDetail]:
    has_window_ended = Race.window_end < now
    races = await db.scalars(
        select_races()
        .where(build_registered_filter(user_id), ~build_closed_filter(now))
        .order_by(has_window_ended, Race.window_start, Race.id)
        .limit(MAX_DETAIL_COUNT)
    )
    return await build_race_details(db, races.all(), user_id, now)
