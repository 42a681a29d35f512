"""Route parameters that FastAPI resolves. All are async, because a sync dependency costs a thread switch."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from app.context import AppContext
from app.core.errors import UnauthenticatedError
from app.models.user import User
from app.services.accounts.sessions import decode_session_id, load_session_user_id


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_current_time(context: Context) -> datetime:
    return context.get_time()


Now = Annotated[datetime, Depends(get_current_time)]


async def get_ip_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


IpAddress = Annotated[str, Depends(get_ip_address)]


async def open_transaction(context: Context) -> AsyncIterator[AsyncSession]:
    """Commit when the route returns, and roll back when it raises."""
    async with context.session_factory() as db:
        yield db
        await db.commit()


# scope="function" commits before the response is sent, so a failed commit cannot return 200.
Database = Annotated[AsyncSession, Depends(open_transaction, scope="function")]

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_current_session_id(credentials: BearerCredentials, context: Context) -> UUID:
    """Verify the token's signature only. CurrentUserId also checks expiry and revocation."""
    if credentials is None:
        raise UnauthenticatedError("unauthenticated", "The Authorization header has no bearer token")
    return decode_session_id(credentials.credentials, context.settings)


CurrentSessionId = Annotated[UUID, Depends(get_current_session_id)]


async def get_current_user_id(session_id: CurrentSessionId, db: Database, now: Now) -> UUID:
    return await load_session_user_id(db, session_id, now)


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]


async def get_current_user(user_id: CurrentUserId, db: Database) -> User:
    return await db.get_one(User, user_id)


CurrentUser = Annotated[User, Depends(get_current_user)]
