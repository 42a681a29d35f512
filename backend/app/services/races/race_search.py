"""Finds published races by name or join code."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import MissingResourceError
from app.core.text import fold_text
from app.models.race import AUTOMATIC_CLOSE_DELAY, IS_PUBLISHED, Race
from app.schemas.race import RaceSummary
from app.services.join_codes import GuessQuota, parse_join_code
from app.services.races.own_races import build_registered_filter
from app.services.races.race_details import load_race_summaries

MAX_RESULT_COUNT = 30


async def load_open_races(db: AsyncSession, user_id: UUID, now: datetime) -> list[RaceSummary]:
    """Return the next listed races that take registrations, without the user's own."""
    statement = _select_listed_races(now).where(
        Race.window_end >= now, Race.organizer_id.is_distinct_from(user_id), ~build_registered_filter(user_id)
    )
    return await load_race_summaries(db, statement, user_id, now)


async def load_race_by_code(
    db: AsyncSession, text: str, user_id: UUID, quota: GuessQuota, now: datetime
) -> RaceSummary:
    matches = await _match_join_code(db, text, user_id, quota, now)
    if not matches:
        raise MissingResourceError("race_code_not_found", "No published race has this join code")
    return matches[0]


async def load_matching_races(
    db: AsyncSession, text: str, user_id: UUID, quota: GuessQuota, now: datetime
) -> list[RaceSummary]:
    """Return the race whose join code is `text`, then the listed races whose name contains every word of `text`."""
    # strpos has no wildcards, unlike LIKE.
    word_filters = [func.strpos(Race.folded_name, word) > 0 for word in fold_text(text).split()]
    name_matches = await load_race_summaries(db, _select_listed_races(now).where(*word_filters), user_id, now)
    # A word such as "turkey" is also a valid code, so an exhausted quota must not hide name matches.
    if name_matches and quota.is_exhausted():
        return name_matches
    code_matches = await _match_join_code(db, text, user_id, quota, now)
    return list({race.id: race for race in code_matches + name_matches}.values())


async def _match_join_code(
    db: AsyncSession, text: str, user_id: UUID, quota: GuessQuota, now: datetime
) -> list[RaceSummary]:
    code = parse_join_code(text)
    if code is None:
        return []
    quota.raise_if_exhausted()
    matches = await load_race_summaries(db, select(Race).where(IS_PUBLISHED, Race.join_code == code), user_id, now)
    if not matches:
        quota.record_hit()
    return matches


def _select_listed_races(now: datetime) -> Select[Race]:
    """Select races that are not closed. The filter on window_end uses its index, so old races are never scanned."""
    return (
        select(Race)
        .where(IS_PUBLISHED, Race.is_listed, Race.closed_at.is_(None), Race.window_end > now - AUTOMATIC_CLOSE_DELAY)
        .order_by(Race.window_start, Race.id)
        .limit(MAX_RESULT_COUNT)
    )
