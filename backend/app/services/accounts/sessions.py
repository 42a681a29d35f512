"""Issues and verifies bearer tokens."""

from datetime import datetime, timedelta
from functools import cache, lru_cache
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from app.core.errors import UnauthenticatedError
from app.core.settings import Settings
from app.models.user import AuthSession, User
from app.schemas.user import Profile, SignInResult

SESSION_LIFETIME = timedelta(days=180)
RENEWAL_INTERVAL = timedelta(days=1)
MAX_CACHED_TOKEN_COUNT = 10_000

SELECT_SESSION_USER_ID = select(AuthSession.user_id).where(
    AuthSession.id == bindparam("session_id"), AuthSession.expires_at > bindparam("now")
)


@cache
def load_signing_key(secret_key: str) -> jwt.Key:
    return jwt.Key.load(secret_key, "HS256")


async def create_session(
    db: AsyncSession, user: User, settings: Settings, now: datetime, *, is_new_account: bool = False
) -> SignInResult:
    session = AuthSession(user_id=user.id, expires_at=now + SESSION_LIFETIME)
    db.add(session)
    await db.flush()
    claims = {"sub": str(user.id), "sid": str(session.id)}
    token = jwt.encode(claims, load_signing_key(settings.secret_key.get_secret_value()))
    return SignInResult(token=token, user=Profile.model_validate(user), is_new_account=is_new_account)


def decode_session_id(token: str, settings: Settings) -> UUID:
    return _verify_token(token, settings.secret_key.get_secret_value())


@lru_cache(MAX_CACHED_TOKEN_COUNT)
def _verify_token(token: str, secret_key: str) -> UUID:
    """Caching is safe because a token holds no expiry: each request checks that in the session's row."""
    try:
        claims = jwt.decode(token, load_signing_key(secret_key), options={"require": ["sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("unauthenticated", "The bearer token is invalid") from error
    return UUID(claims["sid"])


async def load_session_user_id(db: AsyncSession | AsyncConnection, session_id: UUID, now: datetime) -> UUID:
    rows = await db.execute(SELECT_SESSION_USER_ID, {"session_id": session_id, "now": now})
    session = rows.one_or_none()
    if session is None:
        raise UnauthenticatedError("unauthenticated", "The session is expired or revoked")
    user_id: UUID | None = session.user_id
    if user_id is None:
        raise UnauthenticatedError("account_deleted", "The session's account is deleted")
    return user_id


async def renew_session(db: AsyncSession, session_id: UUID, now: datetime) -> None:
    """Restart the lifetime of a valid session, at most once per RENEWAL_INTERVAL."""
    expires_at = now + SESSION_LIFETIME
    await db.execute(
        update(AuthSession)
        .where(AuthSession.id == session_id, AuthSession.expires_at.between(now, expires_at - RENEWAL_INTERVAL))
        .values(expires_at=expires_at)
    )


async def revoke_session(db: AsyncSession, session_id: UUID) -> None:
    await db.execute(delete(AuthSession).where(AuthSession.id == session_id))


async def revoke_user_sessions(db: AsyncSession, user_id: UUID) -> None:
    await db.execute(delete(AuthSession).where(AuthSession.user_id == user_id))
