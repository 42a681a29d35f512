"""Deletes what has outlived its retention period."""

from sqlalchemy import delete, func, select

from app.context import AppContext
from app.models.user import AttemptCounter, AuthSession, EmailVerification, SignInNonce
from app.services.track_retention import delete_expired_tracks, end_abandoned_runs

# Outside the 32-bit range of hashtext, from which other advisory locks take their keys.
CLEANUP_LOCK_KEY = 2**32


async def run_nightly_cleanup(context: AppContext) -> None:
    """Every worker calls this. The advisory lock admits one at a time, and a repeated run changes nothing."""
    now = context.get_time()
    async with context.session_factory.begin() as db:
        if not await db.scalar(select(func.pg_try_advisory_xact_lock(CLEANUP_LOCK_KEY))):
            return
        await end_abandoned_runs(db, now)
        await delete_expired_tracks(db, now)
        for model in (AuthSession, EmailVerification, SignInNonce, AttemptCounter):
            await db.execute(delete(model).where(model.expires_at <= now))
