"""Lets a browser test create a signed-in user without mail or password hashing."""

import secrets

from fastapi import APIRouter

from app.api.dependencies import Context, Database, Now
from app.models.user import Units, User
from app.schemas.base import Name, Schema
from app.schemas.user import SignInResult
from app.services.accounts.sessions import create_session

router = APIRouter()


class NewTestUser(Schema):
    display_name: Name
    has_consent: bool = True
    units: Units = Units.KILOMETERS


@router.post("/dev/users")
async def create_test_user(body: NewTestUser, db: Database, context: Context, now: Now) -> SignInResult:
    user = User(
        display_name=body.display_name,
        email=f"runner.{secrets.token_hex(4)}@example.com",
        units=body.units,
        consent_at=now if body.has_consent else None,
        created_at=now,
    )
    db.add(user)
    await db.flush()
    return await create_session(db, user, context.settings, now)
