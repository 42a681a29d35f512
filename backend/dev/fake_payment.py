from fastapi import APIRouter

from app.core.settings import Settings


class FakePaymentGateway:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings


def create_checkout_router(gateway: FakePaymentGateway) -> APIRouter:
    return APIRouter()
