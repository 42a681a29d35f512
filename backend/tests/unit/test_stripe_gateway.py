import json
from datetime import UTC, datetime, timedelta
from urllib.parse import parse_qsl
from uuid import UUID

import httpx
import pytest

from app.gateways.payment import (
    Checkout,
    CheckoutRequest,
    CheckoutStatus,
    InvalidWebhookError,
    ProcessorUnavailableError,
)
from app.gateways.stripe import StripePaymentGateway
from app.gateways.stripe_signature import verify_signature
from dev.settings import create_dev_settings

CHECKOUT_REQUEST = CheckoutRequest(
    payment_id=UUID(int=1),
    amount=2900,
    currency="USD",
    description="Église & Park 5K",
    return_url="https://chipless.example/return",
)
OPEN_SESSION = {
    "id": "cs_1",
    "object": "checkout.session",
    "status": "open",
    "payment_status": "unpaid",
    "amount_total": 2900,
    "currency": "usd",
    "url": "https://checkout.example/cs_1",
    "payment_intent": None,
}
SIGNED_AT = datetime.fromtimestamp(1_800_000_000, UTC)
# printf '1800000000.{}' | openssl dgst -sha256 -hmac whsec_example
SIGNATURE = "2e9b747c359160ea3af44ff2315b370ab5ef53d7f62a811ff45bc3bb4944d47f"


class MockStripe:
    """Answers each request with the next of `responses`, or raises it."""

    def __init__(self, *responses):
        self.responses = list(responses)
        self.requests = []
        http_client = httpx.AsyncClient(transport=httpx.MockTransport(self.handle_request))
        self.gateway = StripePaymentGateway(create_dev_settings("postgresql://unused"), http_client, retry_delay_s=0)

    def handle_request(self, request):
        self.requests.append(request)
        response = self.responses.pop(0)
        if isinstance(response, Exception):
            raise response
        return response


def build_response(**session_fields):
    return httpx.Response(200, json=OPEN_SESSION | session_fields)


async def test_create_checkout_posts_a_form_with_indexed_keys():
    stripe = MockStripe(build_response())

    await stripe.gateway.create_checkout(CHECKOUT_REQUEST)

    (request,) = stripe.requests
    assert (request.method, request.url) == ("POST", "https://api.stripe.com/v1/checkout/sessions")
    assert request.headers["Content-Type"] == "application/x-www-form-urlencoded"
    assert dict(parse_qsl(request.content.decode())) == {
        "mode": "payment",
        "client_reference_id": "00000000-0000-0000-0000-000000000001",
        "success_url": "https://chipless.example/return",
        "cancel_url": "https://chipless.example/return",
        "line_items[0][quantity]": "1",
        "line_items[0][price_data][currency]": "usd",
        "line_items[0][price_data][unit_amount]": "2900",
        "line_items[0][price_data][product_data][name]": "Église & Park 5K",
    }


async def test_create_checkout_returns_the_open_checkout():
    checkout = await MockStripe(build_response()).gateway.create_checkout(CHECKOUT_REQUEST)

    assert checkout == Checkout("cs_1", CheckoutStatus.OPEN, 2900, "USD", "https://checkout.example/cs_1")


async def test_request_carries_the_secret_key_and_the_pinned_version():
    stripe = MockStripe(build_response())

    await stripe.gateway.retrieve_checkout("cs_1")

    assert stripe.requests[0].headers["Authorization"] == "Bearer sk_test_development"
    assert stripe.requests[0].headers["Stripe-Version"] == "2026-12-16.endive"


async def test_retrieve_checkout_expands_the_payment_intent():
    stripe = MockStripe(build_response())

    await stripe.gateway.retrieve_checkout("cs_1")

    (request,) = stripe.requests
    assert (request.method, request.url.path) == ("GET", "/v1/checkout/sessions/cs_1")
    assert dict(request.url.params) == {"expand[0]": "payment_intent"}


async def test_expire_checkout_posts_to_the_expire_path():
    stripe = MockStripe(build_response(status="expired"))

    await stripe.gateway.expire_checkout("cs_1")

    assert (stripe.requests[0].method, stripe.requests[0].url.path) == ("POST", "/v1/checkout/sessions/cs_1/expire")


@pytest.mark.parametrize(
    ("session_fields", "expected_status"),
    [
        ({"payment_intent": {"status": "requires_payment_method"}}, CheckoutStatus.OPEN),
        ({"status": "complete", "payment_status": "paid"}, CheckoutStatus.PAID),
        ({"status": "complete", "payment_status": "no_payment_required"}, CheckoutStatus.PROCESSING),
        ({"status": "complete", "payment_intent": {"status": "processing"}}, CheckoutStatus.PROCESSING),
        ({"status": "complete", "payment_intent": {"status": "requires_payment_method"}}, CheckoutStatus.FAILED),
        ({"status": "expired", "payment_intent": {"status": "canceled"}}, CheckoutStatus.EXPIRED),
    ],
)
async def test_status_follows_the_session_and_its_payment_intent(session_fields, expected_status):
    checkout = await MockStripe(build_response(**session_fields)).gateway.retrieve_checkout("cs_1")

    assert checkout.status is expected_status


@pytest.mark.parametrize(
    "failure",
    [
        httpx.ReadTimeout("timed out"),
        httpx.Response(409),
        httpx.Response(503),
        httpx.Response(429, headers={"Stripe-Should-Retry": "true"}),
    ],
)
async def test_transient_failure_is_retried_with_the_same_idempotency_key(failure):
    stripe = MockStripe(failure, build_response())

    await stripe.gateway.create_checkout(CHECKOUT_REQUEST)

    first_request, retry = stripe.requests
    assert retry.headers["Idempotency-Key"] == first_request.headers["Idempotency-Key"]


@pytest.mark.parametrize(
    "failure",
    [
        httpx.Response(401),
        httpx.Response(500, headers={"Stripe-Should-Retry": "false"}),
        httpx.Response(200, text="<html>"),
    ],
)
async def test_permanent_failure_raises_without_a_retry(failure):
    stripe = MockStripe(failure)

    with pytest.raises(ProcessorUnavailableError):
        await stripe.gateway.create_checkout(CHECKOUT_REQUEST)

    assert len(stripe.requests) == 1


async def test_failed_retry_raises():
    stripe = MockStripe(httpx.ConnectError("refused"), httpx.ConnectError("refused"))

    with pytest.raises(ProcessorUnavailableError):
        await stripe.gateway.retrieve_checkout("cs_1")


async def test_log_names_the_request_id_and_omits_the_response_body(caplog):
    body = json.dumps({"error": {"message": "payer@example.com"}})
    stripe = MockStripe(httpx.Response(400, text=body, headers={"Request-Id": "req_1"}))

    with pytest.raises(ProcessorUnavailableError):
        await stripe.gateway.create_checkout(CHECKOUT_REQUEST)

    assert caplog.messages[-1] == "Stripe request POST /v1/checkout/sessions failed: status=400, Request-Id=req_1"


@pytest.mark.parametrize(("currency", "expected_price"), [("USD", 29), ("JPY", 2900), ("ISK", 29), ("KWD", 2.9)])
def test_minor_units_follow_the_currency(currency, expected_price):
    assert MockStripe().gateway.convert_to_major_units(2900, currency) == expected_price


@pytest.mark.parametrize(
    ("header", "age_s"),
    [
        (f"t=1800000000,v1={SIGNATURE}", 300),
        (f"t=1800000000,v1=0123,v1={SIGNATURE},v0=4567", 0),
    ],
)
def test_matching_signature_is_accepted(header, age_s):
    assert verify_signature(b"{}", header, "whsec_example", SIGNED_AT + timedelta(seconds=age_s)) is None


@pytest.mark.parametrize("age_s", [301, -301])
def test_signature_outside_the_tolerance_is_refused(age_s):
    with pytest.raises(InvalidWebhookError, match="from server time"):
        verify_signature(b"{}", f"t=1800000000,v1={SIGNATURE}", "whsec_example", SIGNED_AT + timedelta(seconds=age_s))


@pytest.mark.parametrize(
    "header",
    [
        "",
        f"v1={SIGNATURE}",
        f"t=now,v1={SIGNATURE}",
        f"t=1800000001,v1={SIGNATURE}",
        f"t=1800000000,v0={SIGNATURE}",
        "t=1800000000,v1=é",
        pytest.param(f"t={'9' * 5000},v1={SIGNATURE}", id="huge timestamp"),
    ],
)
def test_malformed_or_mismatched_signature_is_refused(header):
    with pytest.raises(InvalidWebhookError, match="Stripe-Signature has no"):
        verify_signature(b"{}", header, "whsec_example", SIGNED_AT)
