"""Creates accounts, and changes a user's profile."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.models.registration import Registration
from app.models.user import IdentityProvider, PlatformIdentity, User
from app.schemas.user import ProfileUpdate
from app.services.rankings.ranking_events import notify_ranking_changed

# For a platform account that shares no name. The user can change it in Profile.
DEFAULT_DISPLAY_NAME = "Runner"


@dataclass(frozen=True)
class Account:
    user: User
    is_new: bool


async def find_or_create_account(
    db: AsyncSession, email: str | None, display_name: str | None, now: datetime, password_hash: str | None = None
) -> Account:
    """The caller has proof that the user owns `email`. An existing account keeps its name and password."""
    new_user = await db.scalar(
        insert(User)
        .values(
            email=email, display_name=display_name or DEFAULT_DISPLAY_NAME, password_hash=password_hash, created_at=now
        )
        .on_conflict_do_nothing()
        .returning(User)
    )
    if new_user is not None:
        return Account(new_user, is_new=True)
    existing_users = await db.scalars(select(User).where(User.email == email))
    return Account(existing_users.one(), is_new=False)


async def link_identity(
    db: AsyncSession,
    user_id: UUID,
    provider: IdentityProvider,
    subject: str,
    encrypted_refresh_token: str | None = None,
) -> None:
    await db.execute(
        insert(PlatformIdentity)
        .values(provider=provider, subject=subject, user_id=user_id, encrypted_refresh_token=encrypted_refresh_token)
        .on_conflict_do_update(
            index_elements=[PlatformIdentity.provider, PlatformIdentity.subject],
            set_={"encrypted_refresh_token": encrypted_refresh_token},
        )
    )


async def apply_profile_update(db: AsyncSession, user: User, profile_update: ProfileUpdate) -> None:
    if profile_update.units is not None:
        user.units = profile_update.units
    if profile_update.display_name is not None:
        user.display_name = profile_update.display_name
        await notify_user_rankings(db, user.id)


async def notify_user_rankings(db: AsyncSession, user_id: UUID) -> None:
    for race_id in await db.scalars(select(Registration.race_id).where(Registration.user_id == user_id)):
        await notify_ranking_changed(db, race_id)
