"""Mails and checks the single-use codes that prove ownership of an e-mail address."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import case, delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.context import AppContext
from app.core.errors import RuleViolationError, UnavailableError
from app.core.settings import Settings
from app.models.user import EmailVerification, User, VerificationPurpose
from app.schemas.auth import CODE_LENGTH, CodeConfirmation, PendingVerification
from app.services.accounts.attempt_limits import CODE_LIMIT, DAILY_CODE_LIMIT, record_attempt, undo_attempt
from app.services.accounts.code_messages import CODE_LIFETIME_MINUTES, build_code_message
from app.services.accounts.secret_hashing import calculate_keyed_hash

MAX_CODE_ATTEMPT_COUNT = 5


class ExpiredCodeError(RuleViolationError):
    def __init__(self) -> None:
        super().__init__("code_expired", "The code is expired, used, or out of attempts")


class MissingVerificationError(RuleViolationError):
    def __init__(self) -> None:
        super().__init__("verification_not_found", "verificationId is unknown or already confirmed")


async def start_verification(context: AppContext, verification: EmailVerification) -> PendingVerification:
    """Store a new `verification` and mail its code."""
    await _record_code_request(context, verification.email)
    code = _assign_code(context, verification)
    async with context.session_factory.begin() as db:
        db.add(verification)
    try:
        return await _send_code(context, verification, code)
    except UnavailableError:
        # The caller gets no verificationId, so the uncounted code allows no guess.
        await undo_attempt(context, verification.email, CODE_LIMIT, DAILY_CODE_LIMIT)
        raise


async def restart_verification(context: AppContext, verification_id: UUID) -> PendingVerification:
    """Mail a code that replaces the previous one."""
    async with context.session_factory() as db:
        email = (await _lock_verification(db, verification_id)).email
    await _record_code_request(context, email)
    async with context.session_factory.begin() as db:
        verification = await _lock_verification(db, verification_id)
        code = _assign_code(context, verification)
    return await _send_code(context, verification, code)


async def validate_code(context: AppContext, confirmation: CodeConfirmation, *purposes: VerificationPurpose) -> None:
    """Raise unless the code is correct. A wrong code is counted in its own transaction, which the refusal keeps."""
    is_match = EmailVerification.code_hash == _hash_code(context.settings, confirmation.code)
    async with context.engine.begin() as connection:
        is_correct = await connection.scalar(
            update(EmailVerification)
            .where(
                EmailVerification.id == confirmation.verification_id,
                EmailVerification.purpose.in_(purposes),
                EmailVerification.expires_at > context.get_time(),
                EmailVerification.attempt_count < MAX_CODE_ATTEMPT_COUNT,
            )
            .values(attempt_count=EmailVerification.attempt_count + case((is_match, 0), else_=1))
            .returning(is_match)
        )
    if is_correct is None:
        raise ExpiredCodeError
    if not is_correct:
        raise RuleViolationError("code_incorrect", "The code does not match")


async def consume_verification(db: AsyncSession, verification_id: UUID) -> EmailVerification:
    """Call after validate_code. Of two concurrent confirmations, only one gets the row."""
    verification = await db.scalar(
        delete(EmailVerification).where(EmailVerification.id == verification_id).returning(EmailVerification)
    )
    if verification is None:
        raise ExpiredCodeError
    return verification


async def delete_verifications(db: AsyncSession, email: str) -> None:
    await db.execute(delete(EmailVerification).where(EmailVerification.email == email))


async def _record_code_request(context: AppContext, email: str) -> None:
    await record_attempt(context, CODE_LIMIT, email)
    await record_attempt(context, DAILY_CODE_LIMIT, email)


async def _lock_verification(db: AsyncSession, verification_id: UUID) -> EmailVerification:
    verification = await db.get(EmailVerification, verification_id, with_for_update=True)
    if verification is None:
        raise MissingVerificationError
    return verification


def _hash_code(settings: Settings, code: str) -> str:
    return calculate_keyed_hash(settings, "code", code)


def _assign_code(context: AppContext, verification: EmailVerification) -> str:
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    verification.code_hash = _hash_code(context.settings, code)
    verification.attempt_count = 0
    verification.expires_at = context.get_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    return code


async def _send_code(context: AppContext, verification: EmailVerification, code: str) -> PendingVerification:
    """An address without an account also gets one message, so neither the response nor its duration differs."""
    async with context.session_factory() as db:
        has_account = bool(await db.scalar(select(exists().where(User.email == verification.email))))
    message = build_code_message(verification.purpose, code, has_account=has_account)
    await context.gateways.mail.send_message(verification.email, message.subject, message.body)
    return PendingVerification(verification_id=verification.id, email=verification.email)
