"""Sign-up, sign-in and password reset by e-mail address.

Each step opens its own short transaction, so that no connection is held during hashing or mail delivery.
"""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.context import AppContext
from app.core.errors import RuleViolationError, UnavailableError
from app.models.user import EmailVerification, IdentityProvider, User, VerificationPurpose
from app.schemas.auth import CodeConfirmation, CodeRequest, PasswordReset, PasswordSignIn, PendingVerification, SignUp
from app.schemas.user import SignInResult
from app.services.accounts.accounts import Account, find_or_create_account, link_identity
from app.services.accounts.attempt_limits import PASSWORD_LIMIT, clear_attempts, record_attempt, undo_attempt
from app.services.accounts.email_codes import (
    ExpiredCodeError,
    consume_verification,
    delete_verifications,
    start_verification,
    validate_code,
)
from app.services.accounts.sessions import create_session, revoke_user_sessions

SIGN_IN_PURPOSES = (VerificationPurpose.SIGN_UP, VerificationPurpose.SIGN_IN, VerificationPurpose.GOOGLE_LINK)


class InvalidCredentialsError(RuleViolationError):
    """Not status 401, which the app reads as the end of its session."""

    def __init__(self) -> None:
        super().__init__("invalid_credentials", "No account matches the e-mail address and password")


async def authenticate_password(context: AppContext, request: PasswordSignIn) -> SignInResult:
    await record_attempt(context, PASSWORD_LIMIT, request.email)
    async with context.session_factory() as db:
        password_hash = await db.scalar(select(User.password_hash).where(User.email == request.email))
    try:
        is_password_correct = await context.password_hasher.verify_password(request.password, password_hash)
    except UnavailableError:
        await undo_attempt(context, request.email, PASSWORD_LIMIT)
        raise
    if not is_password_correct:
        raise InvalidCredentialsError

    async with context.session_factory.begin() as db:
        # The password may have been reset, or the account deleted, during verification.
        user = await db.scalar(
            select(User)
            .where(User.email == request.email, User.password_hash == password_hash)
            .with_for_update(read=True)
        )
        if user is None:
            raise InvalidCredentialsError
        await clear_attempts(db, context.settings, request.email, PASSWORD_LIMIT)
        return await create_session(db, user, context.settings, context.get_time())


async def send_sign_up_code(context: AppContext, request: SignUp) -> PendingVerification:
    verification = EmailVerification(
        email=request.email,
        purpose=VerificationPurpose.SIGN_UP,
        display_name=request.display_name,
        password_hash=await context.password_hasher.hash_password(request.password),
    )
    return await start_verification(context, verification)


async def send_account_code(context: AppContext, request: CodeRequest) -> PendingVerification:
    return await start_verification(context, EmailVerification(email=request.email, purpose=request.purpose))


async def authenticate_code(context: AppContext, confirmation: CodeConfirmation) -> SignInResult:
    await validate_code(context, confirmation, *SIGN_IN_PURPOSES)
    now = context.get_time()
    async with context.session_factory.begin() as db:
        verification = await consume_verification(db, confirmation.verification_id)
        if verification.purpose is VerificationPurpose.SIGN_IN:
            account = Account(await _lock_user(db, verification.email), is_new=False)
        else:
            account = await find_or_create_account(
                db, verification.email, verification.display_name, now, verification.password_hash
            )
        if verification.google_subject is not None:
            await link_identity(db, account.user.id, IdentityProvider.GOOGLE, verification.google_subject)
        return await create_session(db, account.user, context.settings, now, is_new_account=account.is_new)


async def replace_password(context: AppContext, request: PasswordReset) -> SignInResult:
    """Also revokes every earlier session and code of the account."""
    await validate_code(context, request, VerificationPurpose.PASSWORD_RESET)
    password_hash = await context.password_hasher.hash_password(request.password)
    async with context.session_factory.begin() as db:
        verification = await consume_verification(db, request.verification_id)
        user = await _lock_user(db, verification.email)
        user.password_hash = password_hash
        await revoke_user_sessions(db, user.id)
        await delete_verifications(db, verification.email)
        await clear_attempts(db, context.settings, verification.email, PASSWORD_LIMIT)
        return await create_session(db, user, context.settings, context.get_time())


async def _lock_user(db: AsyncSession, email: str) -> User:
    user = await db.scalar(select(User).where(User.email == email).with_for_update(key_share=True))
    if user is None:
        raise ExpiredCodeError
    return user
