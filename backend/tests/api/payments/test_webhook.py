import asyncio
from datetime import timedelta
from itertools import permutations

import pytest

from dev.fake_payment import encode_event
from tests.run_client import get_error

EVENTS = {
    "paid": ("checkout.session.completed", {"status": "complete", "payment_status": "paid"}),
    "processing": ("checkout.session.completed", {"status": "complete"}),
    "settled": ("checkout.session.async_payment_succeeded", {"status": "complete", "payment_status": "paid"}),
    "failed": ("checkout.session.async_payment_failed", {"status": "complete"}),
    "expired": ("checkout.session.expired", {"status": "expired"}),
    "unrelated": ("charge.succeeded", {"payment_status": "paid"}),
}


@pytest.fixture
def build_event(checkout):
    def build_event(name, **overrides):
        event_type, session_fields = EVENTS[name]
        return encode_event(event_type, checkout.session.model_copy(update=session_fields | overrides))

    return build_event


@pytest.fixture
def post_event(client, gateways, clock):
    def post_event(body, headers=None):
        headers = gateways.payment.sign_event(body, clock.now) if headers is None else headers
        return client.post("/payments/webhook", content=body, headers=headers)

    return post_event


async def test_paid_event_marks_the_race_paid(build_event, post_event, is_race_paid):
    response = await post_event(build_event("paid"))

    assert response.status_code == 204
    assert await is_race_paid()


@pytest.mark.parametrize(
    ("event_name", "expected_status", "expected_is_expired"),
    [
        ("processing", "pending", False),
        ("settled", "paid", False),
        ("failed", "failed", False),
        ("expired", "failed", True),
    ],
)
async def test_event_sets_the_status_and_removes_the_link(
    build_event, post_event, get_payment, event_name, expected_status, expected_is_expired
):
    await post_event(build_event(event_name))

    payment = await get_payment()
    assert (payment["status"], payment["isExpired"]) == (expected_status, expected_is_expired)
    assert payment["checkoutUrl"] is None


async def test_unsigned_event_is_refused(build_event, post_event, is_race_paid):
    response = await post_event(build_event("paid"), headers={})

    assert get_error(response) == (400, "invalid_webhook")
    assert not await is_race_paid()


async def test_event_with_the_signature_of_another_body_is_refused(
    build_event, post_event, is_race_paid, gateways, clock
):
    headers = gateways.payment.sign_event(build_event("expired"), clock.now)

    response = await post_event(build_event("paid"), headers)

    assert get_error(response) == (400, "invalid_webhook")
    assert not await is_race_paid()


async def test_stale_event_is_refused(build_event, post_event, is_race_paid, gateways, clock):
    body = build_event("paid")

    response = await post_event(body, gateways.payment.sign_event(body, clock.now - timedelta(seconds=301)))

    assert get_error(response) == (400, "invalid_webhook")
    assert not await is_race_paid()


async def test_signed_body_that_is_not_an_event_is_refused(post_event):
    assert get_error(await post_event(b"\xff")) == (400, "invalid_webhook")


@pytest.mark.parametrize("overrides", [{"amount_total": 2899}, {"currency": "jpy"}, {"id": "cs_other"}])
async def test_paid_event_that_does_not_match_the_payment_is_ignored(build_event, post_event, get_payment, overrides):
    response = await post_event(build_event("paid", **overrides))

    assert response.status_code == 204
    assert (await get_payment())["status"] == "pending"


async def test_event_of_another_type_is_ignored(build_event, post_event, get_payment):
    response = await post_event(build_event("unrelated"))

    assert response.status_code == 204
    assert (await get_payment())["status"] == "pending"


async def test_repeated_concurrent_events_leave_the_payment_paid(build_event, post_event, get_payment):
    responses = await asyncio.gather(*(post_event(build_event(name)) for name in ["paid", "expired"] * 4))

    assert {response.status_code for response in responses} == {204}
    assert (await get_payment())["status"] == "paid"


@pytest.mark.parametrize("event_names", list(permutations(["processing", "settled", "failed"])), ids="-".join)
async def test_paid_is_final_in_any_event_order(build_event, post_event, get_payment, event_names):
    for name in event_names:
        await post_event(build_event(name))

    assert (await get_payment())["status"] == "paid"


async def test_late_completion_does_not_reopen_a_failed_payment(build_event, post_event, get_payment):
    await post_event(build_event("failed"))

    await post_event(build_event("processing"))

    assert (await get_payment())["status"] == "failed"


async def test_event_of_a_replaced_checkout_does_not_fail_the_retry(
    race, start_checkout, build_event, post_event, get_payment
):
    await post_event(build_event("expired"))
    await start_checkout(race)

    await post_event(build_event("expired"))

    assert (await get_payment())["status"] == "pending"


async def test_payment_that_belongs_to_no_race_is_logged(build_event, post_event, caplog):
    await post_event(build_event("settled", id="cs_other"))

    assert "Paid checkout id=cs_other belongs to no race, and may need a refund" in caplog.messages
