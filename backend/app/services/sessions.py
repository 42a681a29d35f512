"""Issues and verifies bearer tokens."""

from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from app.core.errors import UnauthenticatedError
from app.core.settings import Settings
from app.models.user import AuthSession, User
from app.schemas.user import Profile, SignInResult

SESSION_LIFETIME = timedelta(days=180)

SELECT_SESSION_USER_ID = select(AuthSession.user_id).where(
    AuthSession.id == bindparam("session_id"), AuthSession.expires_at > bindparam("now")
)


@cache
def load_signing_key(secret_key: str) -> jwt.Key:
    return jwt.Key.load(secret_key, "HS256")


async def create_session(db: AsyncSession, user: User, settings: Settings, now: datetime) -> SignInResult:
    session = AuthSession(user_id=user.id, expires_at=now + SESSION_LIFETIME)
    db.add(session)
    await db.flush()
    claims = {"sub": str(user.id), "sid": str(session.id)}
    token = jwt.encode(claims, load_signing_key(settings.secret_key.get_secret_value()))
    return SignInResult(token=token, user=Profile.model_validate(user))


def decode_session_id(token: str, settings: Settings) -> UUID:
    try:
        claims = jwt.decode(
            token, load_signing_key(settings.secret_key.get_secret_value()), options={"require": ["sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("unauthenticated", "The bearer token is invalid") from error
    return UUID(claims["sid"])


async def load_session_user_id(db: AsyncSession | AsyncConnection, session_id: UUID, now: datetime) -> UUID:
    user_id: UUID | None = await db.scalar(SELECT_SESSION_USER_ID, {"session_id": session_id, "now": now})
    if user_id is None:
        raise UnauthenticatedError("unauthenticated", "The session is expired or revoked")
    return user_id
