"""Limits on the requests that compute over a whole track."""

from collections.abc import AsyncIterator

from fastapi import Depends
from limits import RateLimitItemPerMinute

from app.api.dependencies import Context, CurrentSessionId
from app.api.rate_limits import WINDOW_MINUTES, Quota
from app.services.accounts.sessions import load_session_user_id

SUBMISSIONS_PER_USER = RateLimitItemPerMinute(30, WINDOW_MINUTES, namespace="submission")


async def limit_submissions(session_id: CurrentSessionId, context: Context) -> None:
    # CurrentUserId would hold a connection for the whole request.
    async with context.engine.connect() as connection:
        user_id = await load_session_user_id(connection, session_id, context.get_time())
    Quota(context.rate_limiter, SUBMISSIONS_PER_USER, str(user_id)).admit_request()


async def hold_track_slot(_session_id: CurrentSessionId, context: Context) -> AsyncIterator[None]:
    async with context.track_queue.hold_slot():
        yield


SUBMISSION_LIMIT = Depends(limit_submissions)
TRACK_SLOT = Depends(hold_track_slot, scope="function")
