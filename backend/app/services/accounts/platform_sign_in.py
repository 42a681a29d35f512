"""Sign in with Apple and with Google. An account is keyed by the provider's subject, not by its address."""

import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.context import AppContext
from app.gateways.identity import InvalidIdentityError, VerifiedIdentity
from app.models.user import (
    EmailVerification,
    IdentityProvider,
    PlatformIdentity,
    SignInNonce,
    User,
    VerificationPurpose,
)
from app.schemas.auth import AppleSignIn, GoogleSignIn, PendingVerification
from app.schemas.user import SignInResult
from app.services.accounts.accounts import Account, find_or_create_account, link_identity
from app.services.accounts.email_codes import start_verification
from app.services.accounts.secret_hashing import create_token_cipher
from app.services.accounts.sessions import create_session

NONCE_LIFETIME = timedelta(minutes=10)


def issue_nonce(db: AsyncSession, now: datetime) -> str:
    nonce = SignInNonce(value=secrets.token_urlsafe(), expires_at=now + NONCE_LIFETIME)
    db.add(nonce)
    return nonce.value


async def authenticate_apple_token(context: AppContext, request: AppleSignIn) -> SignInResult:
    identity = await context.gateways.identity.verify_token(IdentityProvider.APPLE, request.identity_token)
    await _consume_nonce(context, identity.nonce)
    # Revocation needs a refresh token, and the authorization code that yields one expires in 5 minutes.
    refresh_token = await context.gateways.identity.exchange_apple_code(request.authorization_code)
    encrypted_refresh_token = create_token_cipher(context.settings).encrypt(refresh_token.encode()).decode()
    return await _create_identity_session(context, identity, request.display_name, encrypted_refresh_token)


async def authenticate_google_token(context: AppContext, request: GoogleSignIn) -> SignInResult | PendingVerification:
    """An address that Google does not host is confirmed by a code first: it may have changed owner."""
    identity = await context.gateways.identity.verify_token(IdentityProvider.GOOGLE, request.identity_token)
    async with context.session_factory() as db:
        is_linked = await _find_linked_user(db, identity) is not None
    if is_linked or identity.email is None or identity.is_email_verified:
        return await _create_identity_session(context, identity, request.display_name)
    verification = EmailVerification(
        email=identity.email,
        purpose=VerificationPurpose.GOOGLE_LINK,
        display_name=request.display_name,
        google_subject=identity.subject,
    )
    return await start_verification(context, verification)


async def _consume_nonce(context: AppContext, nonce: str | None) -> None:
    async with context.engine.begin() as connection:
        result = await connection.execute(
            delete(SignInNonce).where(SignInNonce.value == nonce, SignInNonce.expires_at > context.get_time())
        )
    if result.rowcount == 0:
        raise InvalidIdentityError("The nonce claim is unknown, used or expired")


async def _find_linked_user(db: AsyncSession, identity: VerifiedIdentity) -> User | None:
    users = await db.scalars(
        select(User)
        .join(PlatformIdentity)
        .where(PlatformIdentity.provider == identity.provider, PlatformIdentity.subject == identity.subject)
    )
    return users.one_or_none()


async def _create_identity_session(
    context: AppContext,
    identity: VerifiedIdentity,
    display_name: str | None,
    encrypted_refresh_token: str | None = None,
) -> SignInResult:
    now = context.get_time()
    async with context.session_factory.begin() as db:
        # Two concurrent first sign-ins must not create two accounts.
        await db.execute(select(func.pg_advisory_xact_lock(func.hashtext(identity.subject))))
        if user := await _find_linked_user(db, identity):
            account = Account(user, is_new=False)
        else:
            email = identity.email if identity.is_email_verified else None
            account = await find_or_create_account(db, email, display_name, now)
        await link_identity(db, account.user.id, identity.provider, identity.subject, encrypted_refresh_token)
        return await create_session(db, account.user, context.settings, now, is_new_account=account.is_new)
