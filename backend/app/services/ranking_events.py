"""Tells every worker that a race's ranking changed."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

RANKING_CHANNEL = "ranking_changed"


async def notify_ranking_changed(db: AsyncSession | AsyncConnection, race_id: UUID) -> None:
    """Call in any transaction that changes what a ranking shows. PostgreSQL delivers the event on commit."""
    await db.execute(select(func.pg_notify(RANKING_CHANNEL, str(race_id))))
