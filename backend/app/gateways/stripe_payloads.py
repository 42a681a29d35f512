"""Reads Stripe's Checkout Session and Event objects. Both parsers raise pydantic's ValidationError."""

from typing import Any

from pydantic import BaseModel

from app.gateways.payment import Checkout, CheckoutStatus

PAYMENT_FAILED_EVENT_TYPE = "checkout.session.async_payment_failed"
CHECKOUT_EVENT_TYPES = {
    "checkout.session.completed",
    "checkout.session.async_payment_succeeded",
    "checkout.session.expired",
    PAYMENT_FAILED_EVENT_TYPE,
}
FAILED_PAYMENT_INTENT_STATUSES = {"requires_payment_method", "canceled"}


class PaymentIntent(BaseModel):
    status: str


class CheckoutSession(BaseModel):
    id: str
    status: str | None
    payment_status: str
    amount_total: int | None = None
    currency: str | None = None
    url: str | None = None
    # An id, unless the request expanded it.
    payment_intent: PaymentIntent | str | None = None


class EventData(BaseModel):
    object: dict[str, Any]


class Event(BaseModel):
    type: str
    data: EventData


def parse_session(body: bytes) -> Checkout:
    session = CheckoutSession.model_validate_json(body)
    intent = session.payment_intent
    has_failed = isinstance(intent, PaymentIntent) and intent.status in FAILED_PAYMENT_INTENT_STATUSES
    return _build_checkout(session, has_failed)


def parse_event(body: bytes) -> Checkout | None:
    event = Event.model_validate_json(body)
    if event.type not in CHECKOUT_EVENT_TYPES:
        return None
    session = CheckoutSession.model_validate(event.data.object)
    return _build_checkout(session, has_failed=event.type == PAYMENT_FAILED_EVENT_TYPE)


def _build_checkout(session: CheckoutSession, has_failed: bool) -> Checkout:
    return Checkout(
        id=session.id,
        status=_derive_status(session, has_failed),
        amount=session.amount_total,
        currency=session.currency.upper() if session.currency else None,
        url=session.url,
    )


def _derive_status(session: CheckoutSession, has_failed: bool) -> CheckoutStatus:
    """A session stays complete and unpaid after its delayed payment fails, so has_failed comes from outside it."""
    if session.payment_status == "paid":
        return CheckoutStatus.PAID
    if session.status == "open":
        return CheckoutStatus.OPEN
    if session.status == "expired":
        return CheckoutStatus.EXPIRED
    return CheckoutStatus.FAILED if has_failed else CheckoutStatus.PROCESSING
