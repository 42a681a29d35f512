"""Deletes what has outlived its retention period."""

import logging
from datetime import datetime

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.context import AppContext
from app.models.user import AttemptCounter, AuthSession, EmailVerification, SignInNonce
from app.services.runs.track_retention import delete_expired_tracks, end_abandoned_runs

# Outside the 32-bit range of hashtext, from which other advisory locks take their keys.
CLEANUP_LOCK_KEY = 2**32

logger = logging.getLogger(__name__)


async def run_nightly_cleanup(context: AppContext) -> None:
    """Every worker calls this. The advisory lock admits one at a time, and a repeated run changes nothing.

    Each step has its own transaction, so a failure in another step cannot keep an expired track.
    """
    now = context.get_time()
    for run_step in (end_abandoned_runs, delete_expired_tracks, _delete_expired_sign_in_rows):
        try:
            async with context.session_factory.begin() as db:
                if not await db.scalar(select(func.pg_try_advisory_xact_lock(CLEANUP_LOCK_KEY))):
                    return
                await run_step(db, now)
        except Exception:
            logger.exception("Cleanup step %s failed", run_step.__name__)


async def _delete_expired_sign_in_rows(db: AsyncSession, now: datetime) -> None:
    for model in (AuthSession, EmailVerification, SignInNonce, AttemptCounter):
        await db.execute(delete(model).where(model.expires_at <= now))
