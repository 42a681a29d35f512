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
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
