"""Tells every worker that a race's ranking changed."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

RANKING_CHANNEL = "ranking_changed"

NOTIFY = select(func.pg_notify(RANKING_CHANNEL, bindparam("payload")))


class RankingEvent(NamedTuple):
    race_id: UUID
    registration_id: UUID | None


async def notify_ranking_changed(
    db: AsyncSession | AsyncConnection, race_id: UUID, registration_id: UUID | None = None
) -> None:
    """Call in any transaction that changes what a ranking shows. PostgreSQL delivers the event on commit.

    With registration_id, workers reload that one row. Without it, they reload the race and all its rows.
    """
    await db.execute(NOTIFY, {"payload": encode_ranking_event(race_id, registration_id)})


def encode_ranking_event(race_id: UUID, registration_id: UUID | None) -> str:
    return f"{race_id}:{registration_id or ''}"


def parse_ranking_event(payload: str) -> RankingEvent:
    race_id, _, registration_id = payload.partition(":")
    return RankingEvent(UUID(race_id), UUID(registration_id) if registration_id else None)
