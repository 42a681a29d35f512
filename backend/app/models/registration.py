from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Base
from app.models.user import Sex


class RegistrationStatus(StrEnum):
    REGISTERED = "registered"
    STARTED = "started"
    FINISHED = "finished"
    DNF = "dnf"
    DQ = "dq"


class Registration(Base):
    """An entry in a race.

    The GPS result is stored on the run, and the organizer's decisions are stored here.
    services/results/derivation.py derives the status from both, so each decision can be undone.
    """

    __tablename__ = "registrations"
    __table_args__ = (
        UniqueConstraint("race_id", "bib"),
        UniqueConstraint("user_id", "race_id"),
        CheckConstraint("(user_id IS NULL) <> (guest_name IS NULL)", name="user_or_guest"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    race_id: Mapped[UUID] = mapped_column(ForeignKey("races.id", ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The name of an entrant without an account.
    guest_name: Mapped[str | None]
    bib: Mapped[int]
    birth_date: Mapped[date]
    sex: Mapped[Sex]
    category_id: Mapped[UUID | None] = mapped_column(ForeignKey("categories.id", ondelete="SET NULL"), index=True)
    created_at: Mapped[datetime]

    # The run that supplies the result.
    run_id: Mapped[UUID | None] = mapped_column(ForeignKey("runs.id", ondelete="SET NULL"), unique=True)
    # The run whose review flags the organizer accepted. A replacement run needs its own review.
    accepted_run_id: Mapped[UUID | None]
    dq_reason: Mapped[str | None]
    manual_time_s: Mapped[int | None]
    manual_time_reason: Mapped[str | None]


# An athlete with only a manual time has run the course too.
HAS_STARTED = Registration.run_id.is_not(None) | Registration.manual_time_s.is_not(None)
