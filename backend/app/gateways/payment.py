"""The card processor, as the services use it. gateways/stripe.py implements it."""

from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto
from typing import Protocol
from uuid import UUID

from app.core.errors import ServiceError, UnavailableError

PROCESSOR_RETRY_AFTER_S = 5


class CheckoutStatus(Enum):
    OPEN = auto()
    # Completed with a delayed payment method that has not settled yet.
    PROCESSING = auto()
    PAID = auto()
    FAILED = auto()
    EXPIRED = auto()


@dataclass(frozen=True)
class CheckoutRequest:
    payment_id: UUID
    # In minor units of `currency`.
    amount: int
    currency: str
    description: str
    return_url: str


@dataclass(frozen=True)
class Checkout:
    id: str
    status: CheckoutStatus
    amount: int | None
    # An upper-case ISO 4217 code.
    currency: str | None
    # Present only while the checkout is open.
    url: str | None


class ProcessorUnavailableError(UnavailableError):
    def __init__(self, message: str) -> None:
        super().__init__("payment_unavailable", message, PROCESSOR_RETRY_AFTER_S)


class InvalidWebhookError(ServiceError):
    status_code = 400

    def __init__(self, message: str) -> None:
        super().__init__("invalid_webhook", message)


class PaymentGateway(Protocol):
    """The card processor's hosted checkout. The async methods raise ProcessorUnavailableError."""

    async def create_checkout(self, request: CheckoutRequest) -> Checkout: ...

    async def retrieve_checkout(self, checkout_id: str) -> Checkout: ...

    async def expire_checkout(self, checkout_id: str) -> Checkout:
        """The processor refuses this unless the checkout is open."""

    def parse_webhook(self, body: bytes, signature_header: str, now: datetime) -> Checkout | None:
        """Return the checkout that the event reports, or None for another event type. Raises InvalidWebhookError."""

    def convert_to_major_units(self, amount: int, currency: str) -> float:
        """Each processor defines its own minor unit for a currency."""
