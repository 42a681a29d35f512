"""Stripe Checkout, through Stripe's HTTP API."""

import asyncio
import logging
from datetime import datetime
from http import HTTPStatus
from uuid import uuid4

import httpx
from pydantic import ValidationError

from app.core.settings import Settings
from app.gateways.payment import Checkout, CheckoutRequest, InvalidWebhookError, ProcessorUnavailableError
from app.gateways.stripe_payloads import parse_event, parse_session
from app.gateways.stripe_signature import verify_signature

SESSIONS_URL = "https://api.stripe.com/v1/checkout/sessions"
# The webhook endpoint must be created with the same version.
API_VERSION = "2026-12-16.endive"
# Two requests with one retry each stay within the app's request timeout of 20 s.
REQUEST_TIMEOUT_S = 4
RETRY_DELAY_S = 0.5

# Stripe's lists differ from ISO 4217: ISK and UGX have two decimals, and MGA has none.
ZERO_DECIMAL_CURRENCIES = {
    "BIF", "CLP", "DJF", "GNF", "JPY", "KMF", "KRW", "MGA", "PYG", "RWF", "VND", "VUV", "XAF", "XOF", "XPF",
}  # fmt: skip
THREE_DECIMAL_CURRENCIES = {"BHD", "JOD", "KWD", "OMR", "TND"}

logger = logging.getLogger(__name__)


class StripePaymentGateway:
    def __init__(
        self, settings: Settings, http_client: httpx.AsyncClient, retry_delay_s: float = RETRY_DELAY_S
    ) -> None:
        self.settings = settings
        self.http_client = http_client
        self.retry_delay_s = retry_delay_s

    async def create_checkout(self, request: CheckoutRequest) -> Checkout:
        form = {
            "mode": "payment",
            "client_reference_id": str(request.payment_id),
            "success_url": request.return_url,
            "cancel_url": request.return_url,
            "line_items[0][quantity]": "1",
            "line_items[0][price_data][currency]": request.currency.lower(),
            "line_items[0][price_data][unit_amount]": str(request.amount),
            "line_items[0][price_data][product_data][name]": request.description,
        }
        return await self._request_session("POST", SESSIONS_URL, form)

    async def retrieve_checkout(self, checkout_id: str) -> Checkout:
        return await self._request_session("GET", f"{SESSIONS_URL}/{checkout_id}?expand[0]=payment_intent")

    async def expire_checkout(self, checkout_id: str) -> Checkout:
        return await self._request_session("POST", f"{SESSIONS_URL}/{checkout_id}/expire")

    def parse_webhook(self, body: bytes, signature_header: str, now: datetime) -> Checkout | None:
        verify_signature(body, signature_header, self.settings.stripe_webhook_secret.get_secret_value(), now)
        try:
            return parse_event(body)
        except ValidationError:
            raise InvalidWebhookError("The body is not a Stripe event") from None

    def convert_to_major_units(self, amount: int, currency: str) -> float:
        if currency in ZERO_DECIMAL_CURRENCIES:
            return amount
        return amount / (1000 if currency in THREE_DECIMAL_CURRENCIES else 100)

    async def _request_session(self, method: str, url: str, form: dict[str, str] | None = None) -> Checkout:
        headers = {
            "Authorization": f"Bearer {self.settings.stripe_secret_key.get_secret_value()}",
            "Stripe-Version": API_VERSION,
        }
        if method == "POST":
            # The retry repeats this key, so it cannot create a second checkout.
            headers["Idempotency-Key"] = str(uuid4())
        request = self.http_client.build_request(method, url, data=form, headers=headers, timeout=REQUEST_TIMEOUT_S)
        try:
            response = await self._send_with_retry(request)
            return parse_session(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            logger.warning("Stripe request %s %s failed: %s", method, request.url.path, _describe_error(error))
            raise ProcessorUnavailableError("The request to the card processor failed") from None

    async def _send_with_retry(self, request: httpx.Request) -> httpx.Response:
        try:
            response = await self.http_client.send(request)
            if not _is_retryable(response):
                return response
        except httpx.TransportError as error:
            logger.info("Retrying a Stripe request after %s", type(error).__name__)
        await asyncio.sleep(self.retry_delay_s)
        return await self.http_client.send(request)


def _is_retryable(response: httpx.Response) -> bool:
    if "Stripe-Should-Retry" in response.headers:
        return response.headers["Stripe-Should-Retry"] == "true"
    return response.status_code == HTTPStatus.CONFLICT or response.is_server_error


def _describe_error(error: Exception) -> str:
    """Omit the response body, which can hold the payer's e-mail address."""
    if isinstance(error, httpx.HTTPStatusError):
        return f"status={error.response.status_code}, Request-Id={error.response.headers.get('Request-Id')}"
    return type(error).__name__
