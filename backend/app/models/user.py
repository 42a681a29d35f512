from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Base


class Sex(StrEnum):
    FEMALE = "F"
    MALE = "M"
    OTHER = "X"


class Units(StrEnum):
    KILOMETERS = "km"
    MILES = "mi"


class IdentityProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class VerificationPurpose(StrEnum):
    SIGN_UP = "sign_up"
    SIGN_IN = "sign_in"
    PASSWORD_RESET = "password_reset"
    GOOGLE_LINK = "google_link"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    display_name: Mapped[str]
    # Lower case. None for a platform account that shares no address.
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    birth_date: Mapped[date | None]
    sex: Mapped[Sex | None]
    units: Mapped[Units] = mapped_column(default=Units.KILOMETERS)
    # None while consent is not given.
    consent_at: Mapped[datetime | None]
    # A run that started before this instant may still upload.
    consent_withdrawn_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its bearer token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # None after account deletion. The row then tells its device to delete what it still stores.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    expires_at: Mapped[datetime]


class PlatformIdentity(Base):
    """An Apple or Google account that signs in as a user."""

    __tablename__ = "platform_identities"

    provider: Mapped[IdentityProvider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Apple only. Account deletion revokes it.
    encrypted_refresh_token: Mapped[str | None]


class EmailVerification(Base):
    """A code that was mailed. Only the client that requested it knows the id, and confirmation needs both."""

    __tablename__ = "email_verifications"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(index=True)
    purpose: Mapped[VerificationPurpose]
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
    # The account to create, if the address has none at confirmation.
    display_name: Mapped[str | None]
    password_hash: Mapped[str | None]
    # The identity to link, for GOOGLE_LINK.
    google_subject: Mapped[str | None]


class SignInNonce(Base):
    """Binds one Apple identity token to one sign-in."""

    __tablename__ = "sign_in_nonces"

    value: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class AttemptCounter(Base):
    """The attempts at one action for one e-mail address, until expires_at."""

    __tablename__ = "attempt_counters"

    # A keyed hash of the limit's name and the address.
    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
