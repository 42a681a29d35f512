"""Deletes an account at once. An unreachable outside service does not prevent it."""

import logging
from uuid import UUID

from cryptography.fernet import InvalidToken
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.context import AppContext
from app.gateways.identity import InvalidIdentityError, ProviderUnavailableError
from app.gateways.payment import PaymentGateway
from app.models.payment import Payment
from app.models.race import IS_PUBLISHED, Course, Race
from app.models.run import Run
from app.models.user import PlatformIdentity, User
from app.services.accounts.accounts import notify_user_rankings
from app.services.accounts.attempt_limits import CODE_LIMIT, DAILY_CODE_LIMIT, PASSWORD_LIMIT, clear_attempts
from app.services.accounts.email_codes import delete_verifications
from app.services.accounts.secret_hashing import create_token_cipher
from app.services.accounts.sessions import load_session_user_id
from app.services.races.payments import expire_checkout_if_reachable

logger = logging.getLogger(__name__)


async def delete_user(context: AppContext, session_id: UUID) -> None:
    """Foreign keys delete the remaining rows, and leave published races and challenges without an owner."""
    async with context.session_factory.begin() as db:
        user_id = await load_session_user_id(db, session_id, context.get_time())
        identities = list(await db.scalars(select(PlatformIdentity).where(PlatformIdentity.user_id == user_id)))
        await _release_organized_races(db, context.gateways.payment, user_id)
        await notify_user_rankings(db, user_id)
        # An upload locks its run and then its registration. The same order here avoids a deadlock.
        await db.execute(delete(Run).where(Run.user_id == user_id))
        email = await db.scalar(delete(User).where(User.id == user_id).returning(User.email))
        if email is not None:
            await delete_verifications(db, email)
            await clear_attempts(db, context.settings, email, PASSWORD_LIMIT, CODE_LIMIT, DAILY_CODE_LIMIT)

    for identity in identities:
        if identity.encrypted_refresh_token is not None:
            await _revoke_apple_token(context, identity.encrypted_refresh_token)


async def _release_organized_races(db: AsyncSession, payment_gateway: PaymentGateway, user_id: UUID) -> None:
    """Expire open checkouts, delete drafts, and clear course file names, which can hold the user's name."""
    is_organized = Race.organizer_id == user_id
    races_with_payment = select(Race).join(Payment).where(is_organized).with_for_update(of=Race, key_share=True)
    for race in await db.scalars(races_with_payment):
        await expire_checkout_if_reachable(db, payment_gateway, race)
    await db.execute(delete(Race).where(is_organized, ~IS_PUBLISHED))
    await db.execute(update(Course).where(Course.race_id == Race.id, is_organized).values(file_name=""))


async def _revoke_apple_token(context: AppContext, encrypted_refresh_token: str) -> None:
    try:
        refresh_token = create_token_cipher(context.settings).decrypt(encrypted_refresh_token).decode()
        await context.gateways.identity.revoke_apple_token(refresh_token)
    except (InvalidToken, InvalidIdentityError, ProviderUnavailableError) as error:
        logger.error("The Apple token of a deleted account was not revoked: %s", type(error).__name__)
