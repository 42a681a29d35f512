"""The payment of a race above the free limit. Every change to a payment holds its race's row lock."""

import logging
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.context import AppContext
from app.core.errors import RuleViolationError
from app.core.limits import FREE_ATHLETE_LIMIT
from app.gateways.payment import Checkout, CheckoutRequest, CheckoutStatus, PaymentGateway, ProcessorUnavailableError
from app.models.payment import Payment, PaymentStatus
from app.models.race import Race
from app.schemas.payment import RacePayment
from app.services.races.race_access import load_organized_race
from app.services.rankings.ranking_events import notify_ranking_changed

logger = logging.getLogger(__name__)


async def load_race_payment(db: AsyncSession, context: AppContext, race_id: UUID, user_id: UUID) -> RacePayment:
    """Reconcile a pending payment with the processor first, in case its webhook was lost."""
    await load_organized_race(db, race_id, user_id)
    payment = await _find_payment(db, race_id)
    if payment is not None and payment.status is PaymentStatus.PENDING:
        # The app polls this, so the connection returns to the pool while the processor answers.
        await db.commit()
        try:
            await record_checkout(db, await context.gateways.payment.retrieve_checkout(payment.provider_ref))
        except ProcessorUnavailableError:
            logger.warning("Payment id=%s stays pending: its checkout could not be retrieved", payment.id)
    return _build_race_payment(context, payment)


async def open_checkout(db: AsyncSession, context: AppContext, race_id: UUID, user_id: UUID) -> RacePayment:
    """Create a checkout only if the race has none that is paid or can still be paid."""
    race = await load_organized_race(db, race_id, user_id, lock=True)
    if race.athlete_limit <= FREE_ATHLETE_LIMIT:
        raise RuleViolationError("payment_not_needed", f"athleteLimit={race.athlete_limit} is free")
    if race.is_closed(context.get_time()):
        raise RuleViolationError("payment_not_needed", f"Race id={race_id} is closed")

    payment = await _find_payment(db, race_id)
    if payment is not None and payment.status is PaymentStatus.PENDING:
        checkout = await context.gateways.payment.retrieve_checkout(payment.provider_ref)
        await _apply_checkout(db, race, payment, checkout)
    if payment is None or payment.status is PaymentStatus.FAILED:
        payment_id = payment.id if payment else uuid4()
        payment = await db.merge(await _create_pending_payment(context, race, payment_id))
    return _build_race_payment(context, payment)


async def expire_open_checkout(db: AsyncSession, gateway: PaymentGateway, race: Race) -> CheckoutStatus | None:
    """Prevent a payment that is no longer needed. `race` must be locked.

    Return the checkout's resulting status, or None if no payment was pending.
    """
    payment = await _find_payment(db, race.id)
    if payment is None or payment.status is not PaymentStatus.PENDING:
        return None
    checkout = await gateway.retrieve_checkout(payment.provider_ref)
    if checkout.status is CheckoutStatus.OPEN:
        checkout = await gateway.expire_checkout(checkout.id)
    await _apply_checkout(db, race, payment, checkout)
    return checkout.status


async def expire_checkout_if_reachable(db: AsyncSession, gateway: PaymentGateway, race: Race) -> None:
    """Like expire_open_checkout, for a change that must not depend on the card processor."""
    try:
        await expire_open_checkout(db, gateway, race)
    except ProcessorUnavailableError:
        logger.error("The unneeded checkout of race id=%s stays open until it expires", race.id)


async def record_checkout(db: AsyncSession, checkout: Checkout) -> None:
    """Store what the processor reported. A checkout that is not the latest of any payment is ignored."""
    race = await db.scalar(
        select(Race).join(Payment).where(Payment.provider_ref == checkout.id).with_for_update(of=Race, key_share=True)
    )
    # A separate statement sees what the previous holder of the lock committed.
    payment = await _find_payment(db, race.id) if race else None
    if race and payment and payment.provider_ref == checkout.id:
        await _apply_checkout(db, race, payment, checkout)
    elif checkout.status is CheckoutStatus.PAID:
        logger.error("Paid checkout id=%s belongs to no race, and may need a refund", checkout.id)


async def _apply_checkout(db: AsyncSession, race: Race, payment: Payment, checkout: Checkout) -> None:
    """Reports repeat and arrive in any order, so the status only advances: pending, failed, paid."""
    if payment.status is PaymentStatus.PAID or checkout.status is CheckoutStatus.OPEN:
        return
    if checkout.status is CheckoutStatus.PAID:
        if (checkout.amount, checkout.currency) != (payment.amount, payment.currency):
            logger.error("Payment id=%s does not match amount=%s %s", payment.id, checkout.amount, checkout.currency)
            return
        payment.status = PaymentStatus.PAID
        payment.is_expired = False
        race.paid = True
        await notify_ranking_changed(db, race.id)
    elif checkout.status in (CheckoutStatus.FAILED, CheckoutStatus.EXPIRED):
        payment.status = PaymentStatus.FAILED
        payment.is_expired = checkout.status is CheckoutStatus.EXPIRED
    payment.checkout_url = None


async def _find_payment(db: AsyncSession, race_id: UUID) -> Payment | None:
    payments = await db.scalars(
        select(Payment).where(Payment.race_id == race_id).execution_options(populate_existing=True)
    )
    return payments.one_or_none()


async def _create_pending_payment(context: AppContext, race: Race, payment_id: UUID) -> Payment:
    request = CheckoutRequest(
        payment_id=payment_id,
        amount=context.settings.race_price_minor_units,
        currency=context.settings.race_price_currency.upper(),
        description=f"Chipless race timing: {race.name}",
        return_url=f"{context.settings.public_url}/races/{race.id}/checkout/return",
    )
    checkout = await context.gateways.payment.create_checkout(request)
    return Payment(
        id=payment_id,
        race_id=race.id,
        amount=request.amount,
        currency=request.currency,
        status=PaymentStatus.PENDING,
        provider_ref=checkout.id,
        checkout_url=checkout.url,
        is_expired=False,
    )


def _build_race_payment(context: AppContext, payment: Payment | None) -> RacePayment:
    # A retry is charged the current price, which may differ from that of the failed checkout.
    if payment is None or payment.status is PaymentStatus.FAILED:
        amount, currency = context.settings.race_price_minor_units, context.settings.race_price_currency.upper()
    else:
        amount, currency = payment.amount, payment.currency
    return RacePayment(
        status=payment.status if payment else None,
        is_expired=payment.is_expired if payment else False,
        checkout_url=payment.checkout_url if payment else None,
        price=context.gateways.payment.convert_to_major_units(amount, currency),
        currency=currency,
        free_athlete_limit=FREE_ATHLETE_LIMIT,
    )
