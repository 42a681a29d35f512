"""Limits per e-mail address, shared by all workers. They apply whether or not the address has an account."""

from dataclasses import dataclass
from datetime import timedelta
from math import ceil

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.context import AppContext
from app.core.errors import RateLimitError
from app.core.settings import Settings
from app.models.user import AttemptCounter
from app.services.accounts.secret_hashing import calculate_keyed_hash


@dataclass(frozen=True)
class AttemptLimit:
    error_code: str
    max_attempt_count: int
    window: timedelta

    def build_key(self, settings: Settings, email: str) -> str:
        return calculate_keyed_hash(settings, self.error_code, email)


PASSWORD_LIMIT = AttemptLimit("too_many_passwords", 10, timedelta(minutes=15))
CODE_LIMIT = AttemptLimit("too_many_codes", 5, timedelta(minutes=15))
# With 5 attempts per code, this allows 100 guesses a day among a million codes.
DAILY_CODE_LIMIT = AttemptLimit("too_many_codes_today", 20, timedelta(days=1))


async def record_attempt(context: AppContext, limit: AttemptLimit, email: str) -> None:
    """Count an attempt before its outcome is known, and raise RateLimitError above the limit.

    The count has its own transaction, so it stays when the request is refused.
    """
    now = context.get_time()
    key = limit.build_key(context.settings, email)
    async with context.engine.begin() as connection:
        await connection.execute(
            delete(AttemptCounter).where(AttemptCounter.key == key, AttemptCounter.expires_at <= now)
        )
        rows = await connection.execute(
            insert(AttemptCounter)
            .values(key=key, attempt_count=1, expires_at=now + limit.window)
            .on_conflict_do_update(
                index_elements=[AttemptCounter.key], set_={"attempt_count": AttemptCounter.attempt_count + 1}
            )
            .returning(AttemptCounter.attempt_count, AttemptCounter.expires_at)
        )
        attempt_count, expires_at = rows.one()
    if attempt_count > limit.max_attempt_count:
        message = f"The limit is {limit.max_attempt_count} attempts in {limit.window}"
        raise RateLimitError(limit.error_code, message, ceil((expires_at - now).total_seconds()))


async def undo_attempt(context: AppContext, email: str, *limits: AttemptLimit) -> None:
    """Reverse record_attempt for a request that the server could not process."""
    keys = [limit.build_key(context.settings, email) for limit in limits]
    async with context.engine.begin() as connection:
        await connection.execute(
            update(AttemptCounter)
            .where(AttemptCounter.key.in_(keys), AttemptCounter.attempt_count > 0)
            .values(attempt_count=AttemptCounter.attempt_count - 1)
        )


async def clear_attempts(db: AsyncSession, settings: Settings, email: str, *limits: AttemptLimit) -> None:
    keys = [limit.build_key(settings, email) for limit in limits]
    await db.execute(delete(AttemptCounter).where(AttemptCounter.key.in_(keys)))
