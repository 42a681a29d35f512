"""Loads a race on behalf of a user, and checks that its status permits a change."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from app.core.errors import ForbiddenError, MissingResourceError, RuleViolationError
from app.models.race import Race


class MissingRaceError(MissingResourceError):
    """Also raised for another user's draft, so that a response does not reveal that it exists."""

    def __init__(self, race_id: UUID) -> None:
        super().__init__("race_not_found", f"No race with id={race_id}")


class ClosedRaceError(RuleViolationError):
    def __init__(self, race_id: UUID) -> None:
        super().__init__("race_closed", f"Race id={race_id} is closed")


def select_races() -> Select[Race]:
    """Select races with their course outline, checkpoints and categories."""
    return select(Race).options(
        selectinload(Race.course), selectinload(Race.checkpoints), selectinload(Race.categories)
    )


async def load_visible_race(db: AsyncSession, race_id: UUID, user_id: UUID, *, lock: bool = False) -> Race:
    """Return a published race, or a draft that user_id organizes. `lock` serializes changes to the race."""
    statement = select_races().where(Race.id == race_id)
    if lock:
        # FOR NO KEY UPDATE does not block inserts that reference the race.
        statement = statement.with_for_update(key_share=True).execution_options(populate_existing=True)
    race = await db.scalar(statement)
    if race is None or not race.is_visible_to(user_id):
        raise MissingRaceError(race_id)
    return race


async def load_organized_race(db: AsyncSession, race_id: UUID, user_id: UUID, *, lock: bool = False) -> Race:
    race = await load_visible_race(db, race_id, user_id, lock=lock)
    if race.organizer_id != user_id:
        raise ForbiddenError("not_organizer", f"The caller does not organize race id={race_id}")
    return race


def validate_published(race: Race) -> None:
    if race.published_at is None:
        raise RuleViolationError("race_is_draft", f"Race id={race.id} is not published")


def validate_not_closed(race: Race, now: datetime) -> None:
    if race.is_closed(now):
        raise ClosedRaceError(race.id)
