from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Base


class PaymentStatus(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"


class Payment(Base):
    """The one payment of a race. A retry after a failure replaces its checkout."""

    __tablename__ = "payments"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    race_id: Mapped[UUID] = mapped_column(ForeignKey("races.id", ondelete="CASCADE"), unique=True)
    # In minor units of `currency`.
    amount: Mapped[int]
    currency: Mapped[str]
    status: Mapped[PaymentStatus]
    # The processor's id of the latest checkout.
    provider_ref: Mapped[str] = mapped_column(unique=True)
    # None unless that checkout is open.
    checkout_url: Mapped[str | None]
    # Whether the payment failed because that checkout expired.
    is_expired: Mapped[bool] = mapped_column(default=False)
