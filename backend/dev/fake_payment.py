"""Runs the real Stripe gateway against an in-memory Stripe, and serves a checkout page for it."""

import json
from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from pathlib import Path
from typing import Annotated, Literal
from urllib.parse import parse_qsl
from uuid import uuid4

import httpx
from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse, RedirectResponse
from fastapi.templating import Jinja2Templates

from app.api.dependencies import Now
from app.core.settings import Settings
from app.gateways.stripe import StripePaymentGateway
from app.gateways.stripe_payloads import CheckoutSession, PaymentIntent
from app.gateways.stripe_signature import compute_signature
from dev.asgi_client import create_asgi_client

Outcome = Literal["pay", "decline", "expire"]

EVENT_TYPES: dict[Outcome, str] = {
    "pay": "checkout.session.completed",
    "decline": "checkout.session.async_payment_failed",
    "expire": "checkout.session.expired",
}

templates = Jinja2Templates(Path(__file__).parent / "templates")


@dataclass
class FakeCheckout:
    session: CheckoutSession
    description: str
    price_text: str
    return_url: str

    def apply_outcome(self, outcome: Outcome) -> None:
        self.session.url = None
        self.session.status = "expired" if outcome == "expire" else "complete"
        if outcome == "pay":
            self.session.payment_status = "paid"
        if outcome == "decline":
            self.session.payment_intent = PaymentIntent(status="requires_payment_method")


class FakePaymentGateway(StripePaymentGateway):
    def __init__(self, settings: Settings) -> None:
        http_client = httpx.AsyncClient(transport=httpx.MockTransport(self._handle_request))
        super().__init__(settings, http_client, retry_delay_s=0)
        self.checkouts: dict[str, FakeCheckout] = {}
        self.is_available = True

    def find_open_checkout(self, checkout_id: str) -> FakeCheckout | None:
        checkout = self.checkouts.get(checkout_id)
        return checkout if checkout and checkout.session.status == "open" else None

    def sign_event(self, body: bytes, now: datetime) -> dict[str, str]:
        timestamp_s = int(now.timestamp())
        signature = compute_signature(body, timestamp_s, self.settings.stripe_webhook_secret.get_secret_value())
        return {"Stripe-Signature": f"t={timestamp_s},v1={signature}"}

    def _handle_request(self, request: httpx.Request) -> httpx.Response:
        if not self.is_available:
            return httpx.Response(HTTPStatus.SERVICE_UNAVAILABLE)
        checkout_id, _, action = request.url.path.removeprefix("/v1/checkout/sessions").strip("/").partition("/")
        if not checkout_id:
            checkout_id = self._add_checkout(dict(parse_qsl(request.content.decode())))
        checkout = self.checkouts.get(checkout_id)
        if checkout is None:
            # The database outlives this process, so a checkout from before a restart counts as expired.
            return httpx.Response(
                HTTPStatus.OK, json={"id": checkout_id, "status": "expired", "payment_status": "unpaid"}
            )
        if action == "expire":
            if checkout.session.status != "open":
                return httpx.Response(HTTPStatus.BAD_REQUEST)
            checkout.apply_outcome("expire")
        return httpx.Response(HTTPStatus.OK, json=checkout.session.model_dump())

    def _add_checkout(self, form: dict[str, str]) -> str:
        checkout_id = f"cs_test_{uuid4().hex}"
        amount = int(form["line_items[0][price_data][unit_amount]"])
        currency = form["line_items[0][price_data][currency]"]
        self.checkouts[checkout_id] = FakeCheckout(
            session=CheckoutSession(
                id=checkout_id,
                status="open",
                payment_status="unpaid",
                amount_total=amount,
                currency=currency,
                url=f"{self.settings.public_url}/dev/checkout/{checkout_id}",
            ),
            description=form["line_items[0][price_data][product_data][name]"],
            price_text=f"{self.convert_to_major_units(amount, currency.upper()):,.2f} {currency.upper()}",
            return_url=form["success_url"],
        )
        return checkout_id


def encode_event(event_type: str, session: CheckoutSession) -> bytes:
    return json.dumps({"type": event_type, "data": {"object": session.model_dump()}}).encode()


def create_checkout_router(gateway: FakePaymentGateway) -> APIRouter:
    router = APIRouter()

    @router.get("/dev/checkout/{checkout_id}")
    async def get_checkout_page(checkout_id: str, request: Request) -> HTMLResponse:
        checkout = gateway.find_open_checkout(checkout_id)
        return templates.TemplateResponse(request, "checkout.html", {"checkout": checkout})

    @router.post("/dev/checkout/{checkout_id}")
    async def submit_checkout(
        checkout_id: str, outcome: Annotated[Outcome, Form()], request: Request, now: Now
    ) -> RedirectResponse:
        checkout = gateway.find_open_checkout(checkout_id)
        if checkout is None:
            return RedirectResponse(request.url.path, HTTPStatus.SEE_OTHER)
        checkout.apply_outcome(outcome)
        body = encode_event(EVENT_TYPES[outcome], checkout.session)
        async with create_asgi_client(request.app) as client:
            response = await client.post("/payments/webhook", content=body, headers=gateway.sign_event(body, now))
        response.raise_for_status()
        return RedirectResponse(checkout.return_url, HTTPStatus.SEE_OTHER)

    return router
