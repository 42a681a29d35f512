from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Request
from fastapi.responses import HTMLResponse

from app.api.dependencies import Context, CurrentUserId, Database, Now
from app.api.templates import templates
from app.schemas.payment import RacePayment
from app.services.races.payments import load_race_payment, open_checkout, record_checkout

router = APIRouter(tags=["payments"])


@router.get("/races/{race_id}/payment")
async def get_payment(race_id: UUID, user_id: CurrentUserId, db: Database, context: Context) -> RacePayment:
    return await load_race_payment(db, context, race_id, user_id)


@router.post("/races/{race_id}/checkout")
async def start_checkout(race_id: UUID, user_id: CurrentUserId, db: Database, context: Context) -> RacePayment:
    return await open_checkout(db, context, race_id, user_id)


@router.get("/races/{race_id}/checkout/return", include_in_schema=False)
async def get_checkout_return_page(race_id: UUID, request: Request) -> HTMLResponse:
    """Anyone can open this address, so it neither reads nor changes the payment."""
    return templates.TemplateResponse(request, "checkout_return.html", {"race_id": race_id})


@router.post("/payments/webhook", status_code=HTTPStatus.NO_CONTENT, include_in_schema=False)
async def receive_payment_event(
    request: Request, db: Database, context: Context, now: Now, stripe_signature: Annotated[str, Header()] = ""
) -> None:
    checkout = context.gateways.payment.parse_webhook(await request.body(), stripe_signature, now)
    if checkout is not None:
        await record_checkout(db, checkout)
